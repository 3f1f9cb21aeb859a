import type { Point } from '../math/geometry';
import type { TelemetrySample, TelemetryTrack } from '../telemetry/telemetrySample';

const METERS_PER_DEGREE = 111_195;

export type Position = { lat: number; lon: number };

export function hasPosition(
  sample: TelemetrySample | null | undefined,
): sample is TelemetrySample & Position {
  return typeof sample?.lat === 'number';
}

/** Returns meters east (`x`) and south (`y`) of `origin`. */
export function getOffsetMeters(origin: Position, { lat, lon }: Position): Point {
  const lonDifference = ((lon - origin.lon + 540) % 360) - 180;
  return {
    x: lonDifference * METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180),
    y: (origin.lat - lat) * METERS_PER_DEGREE,
  };
}

export function sampleRoute(track: TelemetryTrack, maxCount: number): (TelemetrySample & Position)[] {
  const samples = track.filter(hasPosition);
  const step = Math.ceil(samples.length / maxCount);
  return samples.filter((_sample, index) => index % step === 0 || index === samples.length - 1);
}
