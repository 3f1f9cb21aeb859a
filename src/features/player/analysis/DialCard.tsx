import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../domain/overlay/colors';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { maxFontScales, spacing } from '../../../ui/tokens';

export const DIAL_SIZE = 72;

type DialCardProps = {
  title: string;
  /** The text of the figure, or a component that renders only text. */
  value: ReactNode;
  caption: string;
  /** Puts the dial below the figure, for a narrow panel. */
  isStacked: boolean;
  /** `DIAL_SIZE` points square. */
  children: ReactNode;
};

export function DialCard({ title, value, caption, isStacked, children }: DialCardProps): ReactNode {
  return (
    <Card style={[styles.card, isStacked && styles.stackedCard]}>
      <View style={isStacked ? styles.header : styles.text}>
        <AppText
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.control}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText
          variant={isStacked ? 'title' : 'titleLarge'}
          isTabular
          maxFontSizeMultiplier={1}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </AppText>
        {!isStacked && <Caption text={caption} />}
      </View>
      {children}
      {isStacked && <Caption text={caption} />}
    </Card>
  );
}

function Caption({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" color={colors.textSecondary}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 104,
    paddingVertical: spacing.row,
    paddingRight: 10,
    flexDirection: 'row',
    alignItems: 'center',
  },
  stackedCard: {
    flexDirection: 'column',
    gap: 3,
    paddingVertical: spacing.card,
    paddingRight: spacing.cardPadding,
  },
  text: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-between' },
  header: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: 4,
  },
  title: { flexShrink: 1 },
});
