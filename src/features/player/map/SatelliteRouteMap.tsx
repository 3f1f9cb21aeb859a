import type { ReactNode } from 'react';
import type { Playback } from '../../../components/playback/playback';
import { findNearestRouteSample } from '../../../domain/route/findNearestRouteSample';
import { getTrail } from '../../../domain/route/route';
import type { Coordinate, SatelliteMap } from '../../../services/satelliteMap';
import { getCarPosition, type MapContent } from './mapContent';
import { useMapTime } from './useMapTime';

type SatelliteRouteMapProps = { mapView: SatelliteMap; content: MapContent; playback: Playback };

/** The native map rebuilds a polyline on every change, which is too slow for each frame. */
const UPDATE_INTERVAL_MS = 200;

export function SatelliteRouteMap({
  mapView: MapView,
  content,
  playback,
}: SatelliteRouteMapProps): ReactNode {
  const { route, track } = content;
  const eventTimeMs = useMapTime(content, playback, UPDATE_INTERVAL_MS);
  const position = getCarPosition(content, eventTimeMs);

  function seekToCoordinate(coordinate: Coordinate): void {
    const nearest = findNearestRouteSample(route, track, coordinate);
    if (nearest) playback.seek(nearest.sample.eventTimeMs);
  }

  return (
    <MapView
      routeLines={route}
      trailLines={getTrail(route, eventTimeMs, position)}
      position={position}
      onPressCoordinate={seekToCoordinate}
    />
  );
}
