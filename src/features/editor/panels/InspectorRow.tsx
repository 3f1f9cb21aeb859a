import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../../../domain/overlay/colors';
import { AppText } from '../../../ui/AppText';
import { maxFontScales, sizes, spacing } from '../../../ui/tokens';

export function InspectorRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

export function InspectorChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={[styles.row, styles.chips]}
    >
      {children}
    </ScrollView>
  );
}

export function InspectorHint({ text, rowCount = 1 }: { text: string; rowCount?: number }): ReactNode {
  return (
    <View style={[styles.row, { minHeight: rowCount * sizes.touchTarget }]}>
      <AppText
        variant="footnote"
        color={colors.textSecondary}
        isCentered
        maxFontSizeMultiplier={maxFontScales.control}
        style={styles.hint}
      >
        {text}
      </AppText>
    </View>
  );
}

export function InspectorValue({ text }: { text: string }): ReactNode {
  return (
    <AppText isTabular maxFontSizeMultiplier={maxFontScales.control} style={styles.value}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
  },
  scroller: { flexGrow: 0 },
  chips: { flexGrow: 1, paddingHorizontal: spacing.card, justifyContent: 'center', gap: 4 },
  hint: { flex: 1 },
  value: { minWidth: 42, textAlign: 'right' },
});
