import { findLastIndexAtOrBefore } from '../math/findLastIndexAtOrBefore';
import type { Point } from '../math/geometry';
import { isGapBetween, type TelemetrySample, type TelemetryTrack } from '../telemetry/telemetrySample';
import { createProjection, type Coordinate } from './projection';
import { simplifyLines } from './simplifyLines';

export type RoutePoint = Coordinate & { eventTimeMs: number };

/** Lines in time order. Each has at least two points and no gap; a car at a standstill has two equal ones. */
export type Route = readonly (readonly RoutePoint[])[];

export type PositionedSample = TelemetrySample & Coordinate;

type Vertex = Point & { sample: PositionedSample };

export const MAX_ROUTE_POINT_COUNT = 400;
const MAX_LINE_COUNT = 100;
const MAX_VERTEX_COUNT = 4000;
const TOLERANCE_METERS = 0.5;

/** About 100 m. A receiver that updates once a second moves less between samples; a regained fix moves more. */
const MAX_STEP_DEG = 0.001;

export function hasPosition(sample: TelemetrySample | null | undefined): sample is PositionedSample {
  return typeof sample?.lat === 'number';
}

function isPositionJump(earlier: Coordinate, later: Coordinate): boolean {
  const latStepDeg = later.lat - earlier.lat;
  const lonStepDeg = later.lon - earlier.lon;
  if (latStepDeg * latStepDeg + lonStepDeg * lonStepDeg <= MAX_STEP_DEG * MAX_STEP_DEG) return false;
  return Math.hypot(latStepDeg, lonStepDeg * Math.cos((later.lat * Math.PI) / 180)) > MAX_STEP_DEG;
}

function isContinuousStep(sample: TelemetrySample, nextSample: TelemetrySample | undefined): boolean {
  if (!hasPosition(sample) || !hasPosition(nextSample)) return false;
  return !isGapBetween(sample, nextSample) && !isPositionJump(sample, nextSample);
}

function splitAtPositionGaps(track: TelemetryTrack): PositionedSample[][] {
  const runs: PositionedSample[][] = [];
  let startIndex = 0;
  track.forEach((sample, index) => {
    if (isContinuousStep(sample, track[index + 1])) return;
    // A single sample has no position, or lies between two jumps and is a receiver fault.
    if (index > startIndex) runs.push(track.slice(startIndex, index + 1) as PositionedSample[]);
    startIndex = index + 1;
  });
  return runs;
}

function keepLongestRuns(runs: PositionedSample[][]): PositionedSample[][] {
  const longestRuns = new Set(
    [...runs].sort((first, second) => second.length - first.length).slice(0, MAX_LINE_COUNT),
  );
  return runs.filter((run) => longestRuns.has(run));
}

/** Returns at most `MAX_ROUTE_POINT_COUNT` points for a track of any length, with the corners among them. */
export function buildRoute(track: TelemetryTrack): Route {
  const runs = keepLongestRuns(splitAtPositionGaps(track));
  const origin = runs[0]?.[0];
  if (!origin) return [];
  const { projectCoordinate } = createProjection(origin);
  const stride = Math.ceil(track.length / MAX_VERTEX_COUNT);
  const lines = runs.map((run) =>
    run
      .filter((_, index) => index % stride === 0 || index === run.length - 1)
      .map((sample): Vertex => ({ ...projectCoordinate(sample), sample })),
  );
  return simplifyLines(lines, MAX_ROUTE_POINT_COUNT, TOLERANCE_METERS).map((line) =>
    line.map(({ sample: { lat, lon, eventTimeMs } }) => ({ lat, lon, eventTimeMs })),
  );
}

/** Returns the part of `route` driven until `eventTimeMs`. `position` is where the car is then, if known. */
export function getTrail(route: Route, eventTimeMs: number, position: Coordinate | null): Route {
  return route.flatMap((line) => {
    const lastIndex = findLastIndexAtOrBefore(line, eventTimeMs, (point) => point.eventTimeMs);
    if (lastIndex === line.length - 1) return [line];
    const points = line.slice(0, lastIndex + 1);
    if (position && lastIndex >= 0) points.push({ lat: position.lat, lon: position.lon, eventTimeMs });
    return points.length > 1 ? [points] : [];
  });
}
