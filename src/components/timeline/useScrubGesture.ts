import { useEffect } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { convertXToTime, type TimeScale } from '../../domain/playback/timeScale';
import type { Playback } from '../playback/playback';

/** A horizontal one-finger drag that scrubs. Attach it to a view whose left edge is the scale's start. */
export function useScrubGesture({ scrub, endScrub }: Playback, scale: TimeScale): PanGesture {
  // A view that unmounts during a drag gets no end event.
  useEffect(() => endScrub, [endScrub]);
  return usePanGesture({
    maxPointers: 1,
    activeOffsetX: [-6, 6],
    onActivate: (event) => scheduleOnRN(scrub, convertXToTime(scale, event.x)),
    onUpdate: (event) => scheduleOnRN(scrub, convertXToTime(scale, event.x)),
    onDeactivate: () => scheduleOnRN(endScrub),
  });
}
