import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CarDiagram } from '../../components/car/CarDiagram';
import { colors } from '../../domain/overlay/colors';
import { AppText } from '../../ui/AppText';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';
import { LibraryNotices } from './LibraryNotices';
import { LibraryTabs } from './LibraryTabs';
import { LibraryTitleBar } from './LibraryTitleBar';
import { SourceTiles } from './SourceTiles';

const MIN_DIAGRAM_SIZE = 90;
const MAX_DIAGRAM_SIZE = 400;

export function EmptyLibrary(): ReactNode {
  const isLandscape = useWindowClass() === 'phoneLandscape';
  const header = (
    <View style={styles.header}>
      <LibraryTitleBar />
      {!isLandscape && <LibraryTabs />}
    </View>
  );
  return (
    <Screen header={header} isFullWidth={isLandscape}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <LibraryNotices />
        <View style={[styles.sections, isLandscape && styles.row]}>
          <View style={[styles.introduction, isLandscape && styles.half]}>
            <FlexibleCarDiagram />
            <AppText role="heading" variant="titleLarge" isCentered>
              No clips yet.
            </AppText>
            <AppText variant="bodyValue" color={colors.textSecondary} isCentered>
              Import from USB, hub, cloud or Photos
            </AppText>
          </View>
          <View style={[styles.sources, isLandscape && styles.half]}>
            <AppText variant="footnote" color={colors.textSecondary} isCentered style={styles.guidance}>
              Your car records to the USB drive in its glovebox. Plug that drive into this phone, then tap USB
              drive.
            </AppText>
            <SourceTiles />
            <View style={styles.privacy}>
              <Lock size={13} color={colors.textSecondary} />
              <AppText variant="footnote" color={colors.textSecondary} style={styles.privacyText}>
                No account. Footage stays on this phone.
              </AppText>
            </View>
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

/** Takes the height that the text and the tiles leave, and is absent if that is too little. */
function FlexibleCarDiagram(): ReactNode {
  const [size, setSize] = useState(0);
  return (
    <View
      style={styles.diagramFrame}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(layout.width, layout.height, MAX_DIAGRAM_SIZE))
      }
    >
      <View style={styles.diagram}>{size >= MIN_DIAGRAM_SIZE && <CarDiagram size={size} isDetailed />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingTop: 4, gap: spacing.card },
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingVertical: spacing.card },
  sections: { flexGrow: 1, gap: 20 },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
  introduction: { flexGrow: 1, gap: 6 },
  diagramFrame: { flexGrow: 1 },
  diagram: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  sources: { justifyContent: 'center', gap: spacing.cardPadding },
  guidance: { maxWidth: 360, alignSelf: 'center' },
  privacy: {
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  privacyText: { flexShrink: 1 },
});
