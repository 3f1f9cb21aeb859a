import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../domain/overlay/colors';
import { AppText } from './AppText';
import { radius, spacing } from './tokens';

type ListSectionProps = {
  title?: string;
  footer?: string;
  /** Uses the raised surface color, for a section on a sheet. */
  isOnSurface?: boolean;
  children: ReactNode;
};

/** A card of rows with separators. */
export function ListSection({ title, footer, isOnSurface = false, children }: ListSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title && (
        <AppText role="heading" variant="label" color={colors.textSecondary} style={styles.caption}>
          {title}
        </AppText>
      )}
      <View style={[styles.rows, isOnSurface && styles.rowsOnSurface]}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} style={index > 0 && styles.separated}>
              {row}
            </View>
          ))}
      </View>
      {footer && (
        <AppText variant="footnote" color={colors.textSecondary} style={styles.caption}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  caption: { paddingHorizontal: spacing.cardPadding },
  rows: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.surface },
  rowsOnSurface: { backgroundColor: colors.surfaceRaised },
  separated: { borderTopWidth: 1, borderTopColor: colors.divider },
});
