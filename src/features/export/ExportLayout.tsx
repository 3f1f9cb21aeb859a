import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Orientation } from '../../domain/edit/layout';
import type { Size } from '../../domain/math/geometry';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';

type ExportLayoutProps = {
  header: ReactNode;
  orientation: Orientation;
  /** `size` is the largest one with the video's aspect ratio that fits. */
  renderVideo: (size: Size, availableWidth: number) => ReactNode;
  /** What `renderVideo` adds to `size`, for an outline or controls. */
  reservedSize?: Partial<Size>;
  footer: ReactNode;
  children: ReactNode;
};

const ASPECT_RATIOS: Record<Orientation, number> = { landscape: 16 / 9, portrait: 9 / 16 };

function VideoArea({ orientation, renderVideo, reservedSize }: ExportLayoutProps): ReactNode {
  const [areaSize, setAreaSize] = useState<Size>({ width: 0, height: 0 });
  const aspectRatio = ASPECT_RATIOS[orientation];
  const width = Math.floor(
    Math.min(
      areaSize.width - (reservedSize?.width ?? 0),
      (areaSize.height - (reservedSize?.height ?? 0)) * aspectRatio,
    ),
  );
  return (
    <View style={styles.videoArea} onLayout={({ nativeEvent }) => setAreaSize(nativeEvent.layout)}>
      <View style={styles.videoCenter}>
        {width > 0 && renderVideo({ width, height: Math.round(width / aspectRatio) }, areaSize.width)}
      </View>
    </View>
  );
}

/** The video above its details, or beside them in a landscape window. */
export function ExportLayout(props: ExportLayoutProps): ReactNode {
  const { header, footer, children } = props;
  const windowClass = useWindowClass();
  const isBeside = windowClass !== 'phonePortrait';
  // One element tree serves both arrangements, so that rotating the phone does not restart a playing video.
  return (
    <Screen header={header} footer={!isBeside && footer} isFullWidth={isBeside}>
      <ScrollView
        alwaysBounceVertical={false}
        indicatorStyle="white"
        contentContainerStyle={[
          styles.content,
          isBeside && styles.row,
          windowClass === 'wide' && styles.wide,
        ]}
      >
        <VideoArea {...props} />
        {isBeside ? (
          <View style={styles.sideColumn}>
            <ScrollView
              alwaysBounceVertical={false}
              indicatorStyle="white"
              style={styles.sideScroll}
              contentContainerStyle={styles.details}
            >
              {children}
            </ScrollView>
            <View style={styles.sideFooter}>{footer}</View>
          </View>
        ) : (
          <View style={styles.details}>{children}</View>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.card,
    gap: spacing.screen,
  },
  row: { flex: 1, flexDirection: 'row' },
  wide: { paddingHorizontal: 40, paddingBottom: 56, gap: 40 },
  videoArea: { flex: 1, minHeight: 140 },
  videoCenter: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  details: { gap: spacing.card },
  sideColumn: { width: 361, maxWidth: '55%', justifyContent: 'center' },
  sideScroll: { flexGrow: 0 },
  sideFooter: { paddingTop: spacing.row, gap: 4 },
});
