import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector, useCompetingGestures, useTapGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { convertXToTime, type TimeScale } from '../../domain/playback/timeScale';
import type { Playback } from '../playback/playback';
import { useScrubGesture } from './useScrubGesture';
import { useSeekAccessibility } from './useSeekAccessibility';

type SeekSurfaceProps = ViewProps & { playback: Playback; scale: TimeScale };

/** A view as wide as `scale` that seeks on a tap and scrubs on a drag. Its renders leave `children` alone. */
export function SeekSurface({ playback, scale, ...viewProps }: SeekSurfaceProps): ReactNode {
  const { seek } = playback;
  const gesture = useCompetingGestures(
    useScrubGesture(playback, scale),
    useTapGesture({ onActivate: (event) => scheduleOnRN(seek, convertXToTime(scale, event.x)) }),
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View {...useSeekAccessibility(playback, scale.range)} {...viewProps} />
    </GestureDetector>
  );
}
