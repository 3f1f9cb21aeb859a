import type { ComponentType } from 'react';

export type Coordinate = { lat: number; lon: number };

export type SatelliteMapProps = {
  /** Each element is a run of positions without a gap. The map fits these and `position` when it mounts. */
  routeLines: readonly (readonly Coordinate[])[];
  trailLines: readonly (readonly Coordinate[])[];
  /** A null `headingDeg` is drawn as a dot, any other as an arrow. */
  position: (Coordinate & { headingDeg: number | null }) | null;
  onPressCoordinate: (coordinate: Coordinate) => void;
};

/** Fills its parent. */
export type SatelliteMap = ComponentType<SatelliteMapProps>;
