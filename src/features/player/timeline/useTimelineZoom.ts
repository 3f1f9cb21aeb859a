import { useStore } from 'jotai';
import { useEffect, useMemo, useState } from 'react';
import { usePinchGesture, type PinchGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Playback } from '../../../components/playback/playback';
import { useKeyboardShortcuts } from '../../../components/playback/useKeyboardShortcuts';
import {
  convertXToTime,
  followPlayhead,
  computeVisibleRange,
  type TimeScale,
} from '../../../domain/playback/timeScale';
import type { TimeRange } from '../../../domain/time/timeRange';

export type TimelineZoom = {
  scale: TimeScale;
  pinchGesture: PinchGesture;
  zoomIn(): void;
  zoomOut(): void;
};

const ZOOM_STEP_FACTOR = 4;

/** The visible part of the timeline. A pinch zooms and moves it, and it follows the playhead. */
export function useTimelineZoom(playback: Playback, durationMs: number, width: number): TimelineZoom {
  const store = useStore();
  // Null shows the whole event, also after its duration changes.
  const [zoomedRange, setZoomedRange] = useState<TimeRange | null>(null);
  const scale = useMemo(
    () => ({ range: zoomedRange ?? { startMs: 0, endMs: durationMs }, width }),
    [zoomedRange, durationMs, width],
  );
  const spanMs = scale.range.endMs - scale.range.startMs;

  const isPinching = useSharedValue(false);
  useEffect(() => {
    if (!zoomedRange) return;
    return store.sub(playback.eventTimeAtom, () => {
      const { isScrubbing } = store.get(playback.stateAtom);
      const range = followPlayhead(zoomedRange, store.get(playback.eventTimeAtom), isScrubbing, durationMs);
      if (range !== zoomedRange && !isPinching.get()) setZoomedRange(range);
    });
  }, [store, playback, zoomedRange, durationMs, isPinching]);

  function showRange(newSpanMs: number, anchorMs: number, anchorFraction: number): void {
    setZoomedRange(
      newSpanMs < durationMs ? computeVisibleRange(newSpanMs, anchorMs, anchorFraction, durationMs) : null,
    );
  }

  const pinchStart = useSharedValue({ spanMs, anchorMs: 0 });
  const pinchGesture = usePinchGesture({
    onActivate: (event) => {
      isPinching.set(true);
      pinchStart.set({ spanMs: spanMs * event.scale, anchorMs: convertXToTime(scale, event.focalX) });
    },
    onUpdate: (event) => {
      // Android reports the remaining finger as the focal point when the other one lifts.
      if (event.numberOfPointers < 2) return;
      const start = pinchStart.get();
      scheduleOnRN(showRange, start.spanMs / event.scale, start.anchorMs, event.focalX / width);
    },
    onFinalize: () => isPinching.set(false),
  });

  const zoomIn = (): void => showRange(spanMs / ZOOM_STEP_FACTOR, playback.getEventTimeMs(), 0.5);
  const zoomOut = (): void => showRange(spanMs * ZOOM_STEP_FACTOR, playback.getEventTimeMs(), 0.5);
  useKeyboardShortcuts({ z: zoomIn, 'Shift+z': zoomOut });
  return { scale, pinchGesture, zoomIn, zoomOut };
}
