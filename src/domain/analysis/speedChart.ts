import type { DisplayFormat } from '../format/displayFormat';
import { convertKilometers } from '../format/formatMeasurement';
import { convertTimeToX, type TimeScale } from '../playback/timeScale';
import type { TelemetrySample, TelemetryTrack } from '../telemetry/telemetrySample';
import { doRangesOverlap, type TimeRange } from '../time/timeRange';
import { downsampleSpeed } from './downsampleSpeed';

/** `speed` is in the display unit. `stroke` describes the line from this point to the next. */
export type SpeedChartPoint = { x: number; speed: number; stroke: 'normal' | 'braking' | 'none' };

/** gifted-charts mounts views for every point, and each bucket gives two points. */
const BUCKET_COUNT = 70;
const AXIS_STEP = 20;

/** Returns the top of the speed axis in the display unit: a round number whose half is round too. */
export function getSpeedAxisMaximum(topSpeedKph: number, format: DisplayFormat): number {
  return Math.max(Math.ceil(convertKilometers(topSpeedKph, format) / AXIS_STEP), 1) * AXIS_STEP;
}

/** Returns one polyline. It crosses a gap on the axis and without a stroke, so a gap has no line and no area. */
export function buildSpeedChartPoints(
  track: TelemetryTrack,
  brakingRanges: readonly TimeRange[],
  scale: TimeScale,
  format: DisplayFormat,
): SpeedChartPoint[] {
  function getStroke(
    sample: TelemetrySample,
    nextSample: TelemetrySample | undefined,
  ): SpeedChartPoint['stroke'] {
    if (!nextSample) return 'none';
    const range = { startMs: sample.eventTimeMs, endMs: nextSample.eventTimeMs };
    const isSlowing = nextSample.speedKph <= sample.speedKph;
    return isSlowing && brakingRanges.some((braking) => doRangesOverlap(braking, range))
      ? 'braking'
      : 'normal';
  }

  return downsampleSpeed(track, scale.range, BUCKET_COUNT).flatMap((line) => {
    const points = line.map((sample, index) => ({
      x: convertTimeToX(scale, sample.eventTimeMs),
      speed: convertKilometers(sample.speedKph, format),
      stroke: getStroke(sample, line[index + 1]),
    }));
    const dropToAxis = ({ x }: SpeedChartPoint): SpeedChartPoint => ({ x, speed: 0, stroke: 'none' });
    return [...points.slice(0, 1).map(dropToAxis), ...points, ...points.slice(-1).map(dropToAxis)];
  });
}
