import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../domain/overlay/colors';
import { radius, spacing } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';

type ImportFooterProps = {
  /** The content that the footer belongs to. */
  content: ReactNode;
  /** Without children there is no footer. */
  children: ReactNode;
};

/** Lays a panel out below `content`, or beside it on a phone in landscape. */
export function ImportFooter({ content, children }: ImportFooterProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isLandscape = useWindowClass() === 'phoneLandscape';
  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      <View style={styles.fill}>{content}</View>
      {!!children && (
        <View style={[styles.panel, isLandscape ? styles.sidePanel : styles.bottomPanel]}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.panelContent,
              { paddingBottom: Math.max(insets.bottom, spacing.screen) },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  panel: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  bottomPanel: { maxHeight: '70%', marginTop: spacing.card },
  sidePanel: { width: '45%', marginTop: spacing.card },
  panelContent: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: spacing.screen,
    gap: spacing.screen,
  },
});
