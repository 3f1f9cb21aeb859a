import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import type { SpeedChartPoint } from '../../../domain/analysis/speedChart';
import { colors } from '../../../domain/overlay/colors';
import { AppText } from '../../../ui/AppText';

type SpeedChartProps = { points: readonly SpeedChartPoint[]; axisMaximum: number; width: number };

type LineSegment = { startIndex: number; endIndex: number; color: string };

export const SPEED_PLOT_HEIGHT = 60;
export const SPEED_AXIS_WIDTH = 26;

const AXIS_FRACTIONS = [1, 0.5, 0];
const STROKE_COLORS = { braking: colors.alert, none: 'transparent' };

/** Returns the parts of the line that differ from its default color. */
function listLineSegments(points: readonly SpeedChartPoint[]): LineSegment[] {
  const segments: LineSegment[] = [];
  points.slice(0, -1).forEach(({ stroke }, index) => {
    if (stroke === 'normal') return;
    const previousSegment = segments[segments.length - 1];
    if (previousSegment && points[index - 1]?.stroke === stroke) previousSegment.endIndex = index + 1;
    else segments.push({ startIndex: index, endIndex: index + 1, color: STROKE_COLORS[stroke] });
  });
  return segments;
}

export const SpeedChart = memo(function SpeedChart({
  points,
  axisMaximum,
  width,
}: SpeedChartProps): ReactNode {
  return (
    <LineChart
      data={points.map(({ x, speed }, index) => ({ value: speed, spacing: (points[index + 1]?.x ?? x) - x }))}
      lineSegments={listLineSegments(points)}
      initialSpacing={points[0]?.x}
      endSpacing={0}
      spacing={0}
      width={width}
      height={SPEED_PLOT_HEIGHT}
      maxValue={axisMaximum}
      color={colors.textPrimary}
      thickness={2}
      strokeLinecap="round"
      areaChart
      startFillColor={colors.textPrimary}
      endFillColor={colors.textPrimary}
      startOpacity={0.22}
      endOpacity={0.02}
      hideAxesAndRules
      hideDataPoints
      disableScroll
      yAxisLabelWidth={0}
      yAxisThickness={0}
      xAxisThickness={0}
    />
  );
});

/** The rules and their labels. The labels lie to the right of the parent. */
export function SpeedAxis({ axisMaximum, top }: { axisMaximum: number; top: number }): ReactNode {
  return AXIS_FRACTIONS.map((fraction) => (
    <View key={fraction} aria-hidden style={[styles.rule, { top: top + (1 - fraction) * SPEED_PLOT_HEIGHT }]}>
      <AppText
        variant="caption"
        color={colors.textTertiary}
        isTabular
        allowFontScaling={false}
        style={styles.label}
      >
        {axisMaximum * fraction}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  rule: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.divider,
    pointerEvents: 'none',
  },
  label: {
    position: 'absolute',
    top: -7,
    right: -SPEED_AXIS_WIDTH,
    width: SPEED_AXIS_WIDTH,
    height: 14,
    textAlign: 'right',
  },
});
