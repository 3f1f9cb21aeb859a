import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures, useTapGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { colors } from '../../domain/overlay/colors';
import { convertXToTime } from '../../domain/playback/timeScale';
import { sizes } from '../../ui/tokens';
import type { Playback } from '../playback/playback';
import { Playhead } from './Playhead';
import { useScrubGesture } from './useScrubGesture';
import { useSeekAccessibility } from './useSeekAccessibility';

/** A timeline without curve or markers. It takes the remaining width of a row. */
export function SeekBar({ playback, durationMs }: { playback: Playback; durationMs: number }): ReactNode {
  const [width, setWidth] = useState(0);
  const scale = useMemo(() => ({ range: { startMs: 0, endMs: durationMs }, width }), [durationMs, width]);
  const { seek } = playback;
  const gesture = useCompetingGestures(
    useScrubGesture(playback, scale),
    useTapGesture({ onActivate: (event) => scheduleOnRN(seek, convertXToTime(scale, event.x)) }),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...useSeekAccessibility(playback, scale.range)}
        style={styles.bar}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <View style={styles.track} />
        <Playhead playback={playback} scale={scale} style={styles.playhead} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.track },
  playhead: { top: 6, bottom: 12 },
});
