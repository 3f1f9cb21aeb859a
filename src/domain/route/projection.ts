import { earthRadius } from '@turf/helpers';
import type { Point, Size } from '../math/geometry';

export type Coordinate = { lat: number; lon: number };

/** North is up and both axes have the same scale. */
export type Projection = {
  metersPerPixel: number;
  projectCoordinate: (coordinate: Coordinate) => Point;
  unprojectPoint: (point: Point) => Coordinate;
};

const METERS_PER_DEGREE = (earthRadius * Math.PI) / 180;

/** A parked car or a short route is not magnified until position noise fills the picture. */
const MIN_VISIBLE_METERS = 100;

function wrapLongitude(lon: number): number {
  return lon > 180 ? lon - 360 : lon < -180 ? lon + 360 : lon;
}

/** Returns an equirectangular projection that puts `origin` at `originPoint`. */
export function createProjection(
  origin: Coordinate,
  metersPerPixel = 1,
  originPoint: Point = { x: 0, y: 0 },
): Projection {
  const pixelsPerLat = METERS_PER_DEGREE / metersPerPixel;
  const pixelsPerLon = pixelsPerLat * Math.cos((origin.lat * Math.PI) / 180);
  return {
    metersPerPixel,
    projectCoordinate: ({ lat, lon }) => ({
      x: originPoint.x + wrapLongitude(lon - origin.lon) * pixelsPerLon,
      y: originPoint.y - (lat - origin.lat) * pixelsPerLat,
    }),
    unprojectPoint: ({ x, y }) => ({
      lat: origin.lat - (y - originPoint.y) / pixelsPerLat,
      lon: wrapLongitude(origin.lon + (x - originPoint.x) / pixelsPerLon),
    }),
  };
}

/** Returns the projection that centers `coordinates` in `area`, at least `padding` pixels from its edges. */
export function fitProjection(
  coordinates: readonly Coordinate[],
  area: Size & Partial<Point>,
  padding: number,
): Projection {
  const origin = coordinates[0] ?? { lat: 0, lon: 0 };
  const { projectCoordinate } = createProjection(origin);
  let [left, top, right, bottom] = [0, 0, 0, 0];
  for (const { x, y } of coordinates.map(projectCoordinate)) {
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
  }
  const metersPerPixel = Math.max(
    Math.max(right - left, MIN_VISIBLE_METERS) / Math.max(area.width - 2 * padding, 1),
    Math.max(bottom - top, MIN_VISIBLE_METERS) / Math.max(area.height - 2 * padding, 1),
  );
  return createProjection(origin, metersPerPixel, {
    x: (area.x ?? 0) + (area.width - (left + right) / metersPerPixel) / 2,
    y: (area.y ?? 0) + (area.height - (top + bottom) / metersPerPixel) / 2,
  });
}
