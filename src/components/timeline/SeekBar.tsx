import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../domain/overlay/colors';
import { sizes } from '../../ui/tokens';
import { useLayoutSize } from '../../ui/useLayoutSize';
import type { Playback } from '../playback/playback';
import { Playhead } from './Playhead';
import { SeekSurface } from './SeekSurface';

/** A timeline without curve or markers. It takes the remaining width of a row. */
export function SeekBar({ playback, durationMs }: { playback: Playback; durationMs: number }): ReactNode {
  const [{ width }, onLayout] = useLayoutSize();
  const scale = useMemo(() => ({ range: { startMs: 0, endMs: durationMs }, width }), [durationMs, width]);
  return (
    <SeekSurface playback={playback} scale={scale} style={styles.bar} onLayout={onLayout}>
      <View style={styles.track} />
      <Playhead playback={playback} scale={scale} style={styles.playhead} />
    </SeekSurface>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.track },
  playhead: { top: 6, bottom: 12 },
});
