import type { Coordinate } from './projection';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** `headingDeg` is in [0, 360). */
export function formatCompassPoint(headingDeg: number): string {
  return COMPASS_POINTS[Math.round(headingDeg / 45) % COMPASS_POINTS.length] as string;
}

/** Returns "37.8044° N, 122.2712° W". */
export function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;
}
