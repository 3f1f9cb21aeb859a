import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useLongPressGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { Playback } from '../../../components/playback/playback';
import { useEventTelemetry } from '../../../components/telemetry/useEventTelemetry';
import { Playhead } from '../../../components/timeline/Playhead';
import { SpeedCurve } from '../../../components/timeline/SpeedCurve';
import { TimeAxis } from '../../../components/timeline/TimeAxis';
import { useScrubGesture } from '../../../components/timeline/useScrubGesture';
import { findCutIndexAt, type DirectorCut } from '../../../domain/edit/directorCuts';
import type { Rect } from '../../../domain/math/geometry';
import { convertXToTime } from '../../../domain/playback/timeScale';
import type { OpenedEvent } from '../../../storage/library/openedEvent';
import { getRectStyle } from '../../../ui/getRectStyle';
import { DirectorTrack } from '../director/DirectorTrack';
import type { Director } from '../director/useDirector';
import { HEIGHTS } from '../layout/playerLayout';
import { BandStrip, BAND_STRIP_HEIGHT } from './BandStrip';
import { MARKER_LANE_HEIGHT, MarkerLane } from './MarkerLane';
import { TimelineSlider } from './TimelineSlider';
import { TimeRuler } from './TimeRuler';
import { useTimelineZoom } from './useTimelineZoom';

type PlayerTimelineProps = {
  event: OpenedEvent;
  playback: Playback;
  rect: Rect;
  cuts: readonly DirectorCut[];
  cutIndex: number;
  /** Set in director mode. */
  director: Director | null;
  onEditAnnotation: (annotationId: string) => void;
};

const AXIS_HEIGHT = 18;
const DIRECTOR_TRACK_HEIGHT = { regular: 58, compact: 44 };
const LANE_GAP = 2;
/** Keeps the curve of a slow drive from filling the height. */
const MIN_CURVE_SPEED_KPH = 30;

/** From the top: markers, the speed curve, the bands and the axis, which a low timeline leaves out. */
function getLaneHeights(
  height: number,
  isDirecting: boolean,
): Record<'markers' | 'curve' | 'bands' | 'axis', number> {
  const isCompact = height <= (isDirecting ? HEIGHTS.compactDirectorTimeline : HEIGHTS.compactTimeline);
  const markers = isDirecting ? LANE_GAP : MARKER_LANE_HEIGHT + LANE_GAP;
  const bands = isDirecting ? DIRECTOR_TRACK_HEIGHT[isCompact ? 'compact' : 'regular'] : BAND_STRIP_HEIGHT;
  const axis = isCompact ? LANE_GAP : AXIS_HEIGHT;
  return { markers, bands, axis, curve: height - markers - bands - axis - LANE_GAP };
}

export function PlayerTimeline(props: PlayerTimelineProps): ReactNode {
  const { event, playback, rect, cuts, cutIndex, director, onEditAnnotation } = props;
  const { timeline } = event;
  const { track, analysis } = useEventTelemetry(timeline);
  const zoom = useTimelineZoom(playback, timeline.durationMs, rect.width);
  const { scale } = zoom;
  const heights = getLaneHeights(rect.height, director !== null);

  function deleteBandAt(x: number, y: number): void {
    const pressedIndex = findCutIndexAt(cuts, convertXToTime(scale, x));
    if (y >= heights.curve && pressedIndex >= 0) director?.deleteCut(pressedIndex);
  }

  const { seek } = playback;
  const dragGesture = useCompetingGestures(zoom.pinchGesture, useScrubGesture(playback, scale));
  const pressGesture = useCompetingGestures(
    useLongPressGesture({
      enabled: director !== null,
      onActivate: ({ x, y }) => scheduleOnRN(deleteBandAt, x, y),
    }),
    useTapGesture({ onActivate: ({ x }) => scheduleOnRN(seek, convertXToTime(scale, x)) }),
  );

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        testID="timeline"
        collapsable={false}
        style={[getRectStyle(rect), { paddingTop: heights.markers }]}
      >
        <GestureDetector gesture={pressGesture}>
          <View collapsable={false} style={styles.lanes}>
            <TimelineSlider playback={playback} zoom={zoom} />
            {analysis ? (
              <SpeedCurve
                playback={playback}
                track={track}
                scale={scale}
                height={heights.curve}
                maxSpeedKph={Math.max(analysis.topSpeed.speedKph, MIN_CURVE_SPEED_KPH)}
                brakingRanges={analysis.hardBrakingMarkers}
              />
            ) : (
              <TimeRuler scale={scale} height={heights.curve} />
            )}
            <View style={styles.bands}>
              {director ? (
                <DirectorTrack
                  timeline={timeline}
                  playback={playback}
                  scale={scale}
                  height={heights.bands}
                  cuts={cuts}
                  cutIndex={cutIndex}
                  director={director}
                />
              ) : (
                <BandStrip cuts={cuts} durationMs={timeline.durationMs} scale={scale} />
              )}
            </View>
            {heights.axis === AXIS_HEIGHT && <TimeAxis range={scale.range} style={styles.axis} />}
          </View>
        </GestureDetector>
        <Playhead
          playback={playback}
          scale={scale}
          style={{ top: director ? 0 : 5, bottom: heights.axis + (director ? 19 : -3) }}
        />
        {!director && (
          <MarkerLane
            event={event}
            playback={playback}
            scale={scale}
            stemHeight={heights.curve + LANE_GAP}
            onEditAnnotation={onEditAnnotation}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  lanes: { flex: 1 },
  bands: { marginTop: LANE_GAP, pointerEvents: 'box-none' },
  axis: { marginTop: 4 },
});
