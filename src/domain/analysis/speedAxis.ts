import type { DisplayFormat } from '../format/displayFormat';
import { convertKilometers } from '../format/formatMeasurement';

/** `labels` are in the display unit, from the top of the axis down to 0. */
export type SpeedAxis = { maxSpeedKph: number; labels: number[] };

const AXIS_STEP = 20;

export function computeSpeedAxis(topSpeedKph: number, format: DisplayFormat): SpeedAxis {
  const unitsPerKph = convertKilometers(1, format);
  const maximum = Math.max(Math.ceil((topSpeedKph * unitsPerKph) / AXIS_STEP), 1) * AXIS_STEP;
  return { maxSpeedKph: maximum / unitsPerKph, labels: [maximum, maximum / 2, 0] };
}
