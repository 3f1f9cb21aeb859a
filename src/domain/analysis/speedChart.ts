import type { DisplayFormat } from '../format/displayFormat';
import { convertKilometers } from '../format/formatMeasurement';

/** `labels` are in the display unit, from the top of the axis down to 0. */
export type SpeedAxis = { maxSpeedKph: number; labels: number[] };

const AXIS_STEP = 20;

/** Returns the top of the axis in the display unit: a round number whose half is round too. */
export function getSpeedAxisMaximum(topSpeedKph: number, format: DisplayFormat): number {
  return Math.max(Math.ceil(convertKilometers(topSpeedKph, format) / AXIS_STEP), 1) * AXIS_STEP;
}

export function computeSpeedAxis(topSpeedKph: number, format: DisplayFormat): SpeedAxis {
  const maximum = getSpeedAxisMaximum(topSpeedKph, format);
  return { maxSpeedKph: maximum / convertKilometers(1, format), labels: [maximum, maximum / 2, 0] };
}
