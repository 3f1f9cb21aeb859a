import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../../domain/overlay/colors';
import { AppText } from '../../../ui/AppText';
import { radius, sizes, spacing } from '../../../ui/tokens';
import { useWindowClass } from '../../../ui/useWindowClass';

type PanelFrameProps = {
  title: string;
  headerAccessory?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
};

/** A panel that leaves the canvas visible and usable, which a modal sheet would not. */
export function PanelFrame({ title, headerAccessory, footer, children }: PanelFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isAtBottom = useWindowClass() === 'phonePortrait';
  return (
    <View
      style={[
        styles.panel,
        isAtBottom && [styles.bottomPanel, { paddingBottom: Math.max(insets.bottom, spacing.row) }],
      ]}
    >
      <View style={styles.header}>
        <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {headerAccessory}
      </View>
      <ScrollView
        indicatorStyle="white"
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    paddingVertical: spacing.row,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  bottomPanel: { paddingTop: spacing.screen, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.screen,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
  },
  title: { flexGrow: 1 },
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.row, gap: spacing.screen },
  footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.card },
});
