import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../domain/overlay/colors';
import { AppText } from './AppText';
import { spacing } from './tokens';

/** A titled set of chips that wraps. */
export function ChipGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <AppText role="heading" variant="label" color={colors.textSecondary}>
        {title}
      </AppText>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 2, marginBottom: -4 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.card },
});
