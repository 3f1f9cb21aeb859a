import { lineString } from '@turf/helpers';
import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import { findSampleIndex, type TelemetryTrack } from '../telemetry/telemetrySample';
import { createProjection, type Coordinate } from './projection';
import { hasPosition, type PositionedSample, type Route, type RoutePoint } from './route';

export type NearestRouteSample = { sample: PositionedSample; distanceMeters: number };

/** Returns the sample of `track` on `route` that is nearest to `target`, or null for an empty route. */
export function findNearestRouteSample(
  route: Route,
  track: TelemetryTrack,
  target: Coordinate,
): NearestRouteSample | null {
  const [nearestLine] = route
    .map((line) => {
      const feature = lineString(line.map(({ lat, lon }) => [lon, lat]));
      const { pointDistance, segmentIndex } = nearestPointOnLine(feature, [
        target.lon,
        target.lat,
      ]).properties;
      return { line, pointDistance, startIndex: Math.min(segmentIndex, line.length - 2) };
    })
    .sort((first, second) => first.pointDistance - second.pointDistance);
  if (!nearestLine) return null;

  // The speed varies along a straight part of the route, so the time comes from its samples.
  const [start, end] = nearestLine.line.slice(nearestLine.startIndex) as [RoutePoint, RoutePoint];
  const samples = track.slice(
    findSampleIndex(track, start.eventTimeMs),
    findSampleIndex(track, end.eventTimeMs) + 1,
  );
  const { projectCoordinate } = createProjection(target);
  let nearest: NearestRouteSample | null = null;
  for (const sample of samples.filter(hasPosition)) {
    const { x, y } = projectCoordinate(sample);
    const distanceMeters = Math.hypot(x, y);
    if (!nearest || distanceMeters < nearest.distanceMeters) nearest = { sample, distanceMeters };
  }
  return nearest;
}
