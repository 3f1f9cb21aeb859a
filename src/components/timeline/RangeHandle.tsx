import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { moveRangeEdge, snapHandleTime, type RangeEdge } from '../../domain/edit/editRanges';
import { formatDuration } from '../../domain/format/formatTime';
import { clamp } from '../../domain/math/clamp';
import { colors } from '../../domain/overlay/colors';
import { convertTimeToX, convertXToTime, type TimeScale } from '../../domain/playback/timeScale';
import type { TimeRange } from '../../domain/time/timeRange';
import { radius, sizes } from '../../ui/tokens';
import type { Playback } from '../playback/playback';

export const HANDLE_WIDTH = 14;

const ACCESSIBILITY_STEP_MS = 1000;

type RangeHandleProps = {
  playback: Playback;
  /** Names the range for screen readers. */
  name: string;
  color: string;
  range: TimeRange;
  limits: TimeRange;
  edge: RangeEdge;
  scale: TimeScale;
  /** Called for each step of a drag. */
  onPreview: (range: TimeRange) => void;
  /** Called without `range` at the end of a drag, and with it for a screen reader's step. */
  onCommit: (range?: TimeRange) => void;
};

/** While it is dragged, the preview shows the frame at the handle. */
export function RangeHandle(props: RangeHandleProps): ReactNode {
  const { playback, name, color, range, limits, edge, scale, onPreview, onCommit } = props;
  const { eventTimeValue } = playback;
  const isStart = edge === 'startMs';
  const x = clamp(convertTimeToX(scale, range[edge]), 0, scale.width);
  const dragStart = useSharedValue({ absoluteX: 0, x: 0, playheadMs: 0 });
  const lastTimeMs = useSharedValue(NaN);

  function handleMove(eventTimeMs: number): void {
    // At the end of a zoomed track, the range extends over the trimmed part too, up to its limit.
    const isAtTrackEnd = isStart ? eventTimeMs <= scale.range.startMs : eventTimeMs >= scale.range.endMs;
    const movedRange = moveRangeEdge(range, edge, isAtTrackEnd ? limits[edge] : eventTimeMs, limits);
    onPreview(movedRange);
    playback.scrub(clamp(movedRange[edge], scale.range.startMs, scale.range.endMs));
  }

  function handleRelease(): void {
    onCommit();
    playback.endScrub();
  }

  const gesture = usePanGesture({
    testID: `range-handle-${edge}`,
    minDistance: 2,
    // The handle moves under the finger, so only window coordinates are stable.
    onBegin: ({ absoluteX }) => {
      dragStart.set({ absoluteX, x, playheadMs: eventTimeValue.get() });
      lastTimeMs.set(NaN);
    },
    onUpdate: ({ absoluteX }) => {
      const start = dragStart.get();
      const eventTimeMs = snapHandleTime(
        convertXToTime(scale, start.x + absoluteX - start.absoluteX),
        start.playheadMs,
        scale,
      );
      if (eventTimeMs !== lastTimeMs.get()) scheduleOnRN(handleMove, eventTimeMs);
      lastTimeMs.set(eventTimeMs);
    },
    onDeactivate: () => scheduleOnRN(handleRelease),
  });

  const Chevron = isStart ? ChevronLeft : ChevronRight;
  // The touch target reaches into the range as far as its middle, and outwards for the rest.
  const innerWidth = Math.min(
    (convertTimeToX(scale, range.endMs) - convertTimeToX(scale, range.startMs)) / 2,
    18,
  );
  const left = isStart ? x + innerWidth - sizes.touchTarget : x - innerWidth;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={`${name} ${isStart ? 'start' : 'end'}`}
        aria-valuemin={Math.round(limits.startMs / 1000)}
        aria-valuemax={Math.round(limits.endMs / 1000)}
        aria-valuenow={Math.round(range[edge] / 1000)}
        aria-valuetext={formatDuration(range[edge])}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const stepMs =
            nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP_MS : -ACCESSIBILITY_STEP_MS;
          onCommit(moveRangeEdge(range, edge, range[edge] + stepMs, limits));
        }}
        style={[styles.target, { left }]}
      >
        <View
          style={[
            styles.handle,
            isStart ? [styles.start, { right: innerWidth }] : [styles.end, { left: innerWidth }],
            { backgroundColor: color },
          ]}
        >
          <Chevron size={HANDLE_WIDTH} strokeWidth={3} color={colors.background} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: -2, bottom: -2, width: sizes.touchTarget },
  handle: { position: 'absolute', top: 0, bottom: 0, width: HANDLE_WIDTH, justifyContent: 'center' },
  start: { borderTopLeftRadius: radius.band, borderBottomLeftRadius: radius.band },
  end: { borderTopRightRadius: radius.band, borderBottomRightRadius: radius.band },
});
