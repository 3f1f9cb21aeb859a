import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../../domain/overlay/colors';
import { convertTimeToX, type TimeScale } from '../../../domain/playback/timeScale';

const TICK_INTERVALS_MS = [20, 50, 100, 200, 500, 1_000, 2_000, 6_000, 12_000, 60_000, 120_000, 600_000];
const MIN_TICK_SPACING = 5;
const TICKS_PER_LONG_TICK = 5;

/** Replaces the speed curve without telemetry, and shows the zoom. */
export function TimeRuler({ scale, height }: { scale: TimeScale; height: number }): ReactNode {
  const { range, width } = scale;
  const minIntervalMs = ((range.endMs - range.startMs) * MIN_TICK_SPACING) / Math.max(width, 1);
  const intervalMs = TICK_INTERVALS_MS.find((candidateMs) => candidateMs >= minIntervalMs) ?? minIntervalMs;
  let path = '';
  for (let index = Math.ceil(range.startMs / intervalMs); index * intervalMs <= range.endMs; index += 1) {
    const tickHeight = index % TICKS_PER_LONG_TICK === 0 ? 10 : 5;
    path += `M${convertTimeToX(scale, index * intervalMs).toFixed(1)} ${height - 1}v${-tickHeight}`;
  }
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Svg width={width} height={height}>
        <Path d={path} stroke={colors.track} strokeWidth={1.25} />
      </Svg>
    </View>
  );
}
