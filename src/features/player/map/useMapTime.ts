import { useCallback } from 'react';
import type { Playback } from '../../../components/playback/playback';
import { useEventTimeSelector } from '../../../components/playback/useEventTimeSelector';
import type { MapContent } from './mapContent';

/** Returns the event time rounded down to `stepMs`. Without a route nothing moves, so it stays 0. */
export function useMapTime({ route, track }: MapContent, playback: Playback, stepMs: number): number {
  const isMoving = route.length > 0;
  const firstSampleTimeMs = track[0]?.eventTimeMs ?? 0;
  const roundTime = useCallback(
    // Steps count from the first sample, so that rounding does not hide the car at the start.
    (eventTimeMs: number) =>
      isMoving ? firstSampleTimeMs + Math.floor((eventTimeMs - firstSampleTimeMs) / stepMs) * stepMs : 0,
    [isMoving, firstSampleTimeMs, stepMs],
  );
  return useEventTimeSelector(playback, roundTime);
}
