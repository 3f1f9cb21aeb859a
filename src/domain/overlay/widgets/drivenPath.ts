import type { Point } from '../../math/geometry';
import { createProjection } from '../../route/projection';
import { hasPosition } from '../../route/route';
import { findSampleAt, type TelemetryTrack } from '../../telemetry/telemetrySample';

const STEP_MS = 500;
const STEP_COUNT = 8;
const MIN_STEP_METERS = 0.5;

/**
 * Recordings hold no planned path, so this is the route of the next seconds in meters to the right
 * (`x`) and ahead (`y`) of the car. It ends where the car stops moving ahead.
 */
export function getDrivenPath(track: TelemetryTrack, eventTimeMs: number): Point[] {
  const origin = findSampleAt(track, eventTimeMs);
  if (!hasPosition(origin)) return [];
  const heading = (origin.headingDeg * Math.PI) / 180;
  const { projectCoordinate } = createProjection(origin);
  const points = [{ x: 0, y: 0 }];
  for (let stepIndex = 1; stepIndex <= STEP_COUNT; stepIndex += 1) {
    const sample = findSampleAt(track, eventTimeMs + stepIndex * STEP_MS);
    if (!hasPosition(sample)) break;
    const { x: east, y: south } = projectCoordinate(sample);
    const ahead = east * Math.sin(heading) - south * Math.cos(heading);
    if (ahead < (points.at(-1) as Point).y + MIN_STEP_METERS) continue;
    points.push({ x: east * Math.cos(heading) + south * Math.sin(heading), y: ahead });
  }
  return points;
}
