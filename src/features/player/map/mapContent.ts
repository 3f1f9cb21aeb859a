import type { Coordinate } from '../../../domain/route/projection';
import { hasPosition, type Route } from '../../../domain/route/route';
import { findSampleAt, type TelemetryTrack } from '../../../domain/telemetry/telemetrySample';
import type { SatelliteMapProps } from '../../../services/satelliteMap';

export type MapContent = {
  route: Route;
  track: TelemetryTrack;
  /** The position in event.json. Null if there is a route. */
  eventPosition: Coordinate | null;
};

/** Returns null inside a gap in position. */
export function getCarPosition(
  { track, eventPosition }: MapContent,
  eventTimeMs: number,
): SatelliteMapProps['position'] {
  if (eventPosition) return { ...eventPosition, headingDeg: null };
  const sample = findSampleAt(track, eventTimeMs);
  return hasPosition(sample) ? { lat: sample.lat, lon: sample.lon, headingDeg: sample.headingDeg } : null;
}
