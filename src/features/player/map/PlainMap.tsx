import { useAtomValue } from 'jotai';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { Playback } from '../../../components/playback/playback';
import { useSeekAccessibility } from '../../../components/timeline/useSeekAccessibility';
import type { Point, Size } from '../../../domain/math/geometry';
import { colors } from '../../../domain/overlay/colors';
import { findNearestRouteSample } from '../../../domain/route/findNearestRouteSample';
import { fitProjection, type Projection } from '../../../domain/route/projection';
import { computeScaleBar } from '../../../domain/route/scaleBar';
import { displayFormatAtom } from '../../../storage/preferences/settings';
import { AppText } from '../../../ui/AppText';
import { sizes, spacing } from '../../../ui/tokens';
import { useLayoutSize } from '../../../ui/useLayoutSize';
import type { MapContent } from './mapContent';
import { RouteLayer, TrailLayer } from './RouteLayers';

type PlainMapProps = { content: MapContent; playback: Playback };

/** The header lies in the top-left corner, and the scale bar and the badge in the bottom corners. */
const ROUTE_INSETS = [
  { left: 32, top: 60, right: 32, bottom: 48 },
  { left: 160, top: 24, right: 100, bottom: 24 },
];
const MAX_SCALE_BAR_WIDTH = 88;

/** Puts the route below the header or beside it, wherever it is larger. */
function fitContent({ route, eventPosition }: MapContent, { width, height }: Size): Projection {
  if (eventPosition) return fitProjection([eventPosition], { width, height }, 0);
  return ROUTE_INSETS.map(({ left, top, right, bottom }) =>
    fitProjection(
      route.flat(),
      { x: left, y: top, width: width - left - right, height: height - top - bottom },
      0,
    ),
  ).reduce((best, projection) => (projection.metersPerPixel < best.metersPerPixel ? projection : best));
}

/** The route on a plain background. It needs no network. */
export function PlainMap({ content, playback }: PlainMapProps): ReactNode {
  const [size, onLayout] = useLayoutSize();
  const projection = useMemo(() => fitContent(content, size), [content, size]);

  return (
    <View style={styles.map} onLayout={onLayout}>
      {size.width > 0 && (
        <>
          <RouteLayer route={content.route} projection={projection} size={size} />
          <TrailLayer content={content} playback={playback} projection={projection} size={size} />
          {content.route.length > 0 && (
            <>
              <ScaleBar metersPerPixel={projection.metersPerPixel} />
              <RouteTapArea content={content} playback={playback} projection={projection} />
            </>
          )}
        </>
      )}
    </View>
  );
}

function RouteTapArea({
  content,
  playback,
  projection,
}: PlainMapProps & { projection: Projection }): ReactNode {
  function seekToPoint(point: Point): void {
    const nearest = findNearestRouteSample(content.route, content.track, projection.unprojectPoint(point));
    if (nearest && nearest.distanceMeters / projection.metersPerPixel <= sizes.touchTarget) {
      playback.seek(nearest.sample.eventTimeMs);
    }
  }

  const gesture = useTapGesture({ onActivate: ({ x, y }) => scheduleOnRN(seekToPoint, { x, y }) });
  const seekProps = useSeekAccessibility(playback, { startMs: 0, endMs: playback.getTimeline().durationMs });
  return (
    <GestureDetector gesture={gesture}>
      <View {...seekProps} aria-label="Position on the route" style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

function ScaleBar({ metersPerPixel }: { metersPerPixel: number }): ReactNode {
  const { label, width } = computeScaleBar(
    metersPerPixel,
    MAX_SCALE_BAR_WIDTH,
    useAtomValue(displayFormatAtom),
  );
  return (
    <View testID="map-scale" style={styles.scale}>
      <View style={[styles.scaleBar, { width }]} />
      <AppText variant="caption" color={colors.textSecondary}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  scale: {
    position: 'absolute',
    left: spacing.cardPadding,
    bottom: spacing.cardPadding,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textSecondary },
});
