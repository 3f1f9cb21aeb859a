import { memo, useId, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { downsampleSpeed } from '../../domain/analysis/downsampleSpeed';
import { colors } from '../../domain/overlay/colors';
import { convertTimeToX, type TimeScale } from '../../domain/playback/timeScale';
import type { TelemetryTrack } from '../../domain/telemetry/telemetrySample';
import { doRangesOverlap, type TimeRange } from '../../domain/time/timeRange';
import type { Playback } from '../playback/playback';

type SpeedCurveProps = {
  playback: Playback;
  track: TelemetryTrack;
  /** Memoize it. */
  scale: TimeScale;
  height: number;
  /** The speed at the top edge. */
  maxSpeedKph: number;
  brakingRanges: readonly TimeRange[];
};

const BUCKET_COUNT = 75;
const STROKE_WIDTH = 1.75;
const MIN_BRAKING_WIDTH = 4;

function buildPaths(
  track: TelemetryTrack,
  scale: TimeScale,
  height: number,
  maxSpeedKph: number,
): { linePath: string; areaPath: string } {
  const plotHeight = height - STROKE_WIDTH;
  const paths = downsampleSpeed(track, scale.range, BUCKET_COUNT).map((samples) => {
    const points = samples.map(({ eventTimeMs, speedKph }) => ({
      x: convertTimeToX(scale, eventTimeMs).toFixed(1),
      y: (STROKE_WIDTH / 2 + plotHeight * (1 - speedKph / maxSpeedKph)).toFixed(1),
    }));
    const line = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
    return { line, area: `${line}V${height}H${points[0]?.x}Z` };
  });
  return {
    linePath: paths.map(({ line }) => line).join(''),
    areaPath: paths.map(({ area }) => area).join(''),
  };
}

/** Speed over time: bright up to the playhead, red while braking hard. It does not render during playback. */
export const SpeedCurve = memo(function SpeedCurve(props: SpeedCurveProps): ReactNode {
  const { playback, track, scale, height, maxSpeedKph, brakingRanges } = props;
  const { eventTimeValue } = playback;
  const { width } = scale;
  const id = useId().replace(/\W/g, '');
  const { linePath, areaPath } = useMemo(
    () => buildPaths(track, scale, height, maxSpeedKph),
    [track, scale, height, maxSpeedKph],
  );
  const visibleBrakingRanges = brakingRanges.filter((range) => doRangesOverlap(range, scale.range));

  // The window and its content move in opposite directions, which clips without a layout pass.
  const hiddenWidth = useDerivedValue(
    () => width - clamp(convertTimeToX(scale, eventTimeValue.get()), 0, width),
  );
  const windowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -hiddenWidth.get() }] }));
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: hiddenWidth.get() }] }));

  return (
    <View aria-hidden style={[styles.curve, { width, height }]}>
      <Svg width={width} height={height}>
        <Defs>
          <FadeGradient id={`${id}area`} color={colors.textPrimary} opacity={0.18} />
        </Defs>
        <Path d={areaPath} fill={`url(#${id}area)`} />
        <CurveLine path={linePath} color={colors.textTertiary} />
      </Svg>
      <Animated.View style={[styles.layer, windowStyle]}>
        <Animated.View style={contentStyle}>
          <Svg width={width} height={height}>
            <CurveLine path={linePath} color={colors.textPrimary} />
          </Svg>
        </Animated.View>
      </Animated.View>
      {visibleBrakingRanges.length > 0 && (
        <Svg width={width} height={height} style={styles.layer}>
          <Defs>
            <FadeGradient id={`${id}braking`} color={colors.alert} opacity={0.6} />
            <ClipPath id={`${id}clip`}>
              {visibleBrakingRanges.map(({ startMs, endMs }) => {
                const x = convertTimeToX(scale, startMs);
                const rangeWidth = Math.max(convertTimeToX(scale, endMs) - x, MIN_BRAKING_WIDTH);
                return <Rect key={startMs} x={x} width={rangeWidth} height={height} />;
              })}
            </ClipPath>
          </Defs>
          <G clipPath={`url(#${id}clip)`}>
            <Path d={areaPath} fill={`url(#${id}braking)`} />
            <CurveLine path={linePath} color={colors.alert} strokeWidth={2.5} />
          </G>
        </Svg>
      )}
    </View>
  );
});

type CurveLineProps = { path: string; color: string; strokeWidth?: number };

function CurveLine({ path, color, strokeWidth = STROKE_WIDTH }: CurveLineProps): ReactNode {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
      strokeLinecap="round"
    />
  );
}

function FadeGradient({ id, color, opacity }: { id: string; color: string; opacity: number }): ReactNode {
  return (
    <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
      <Stop offset={0} stopColor={color} stopOpacity={opacity} />
      <Stop offset={1} stopColor={color} stopOpacity={opacity / 8} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  curve: { overflow: 'hidden', pointerEvents: 'none' },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
