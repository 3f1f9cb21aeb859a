import type { VehicleDataField } from '../edit/overlayItem';
import { colors } from './colors';
import type { Color, DrawCommand, Matrix, PathSegment } from './drawCommand';
import { createCirclePath, createMatrix, fillPath, fillRoundedPath, parsePath, strokePath } from './shapes';

// Symbols are centered on the origin. The arrow, wheel and logo are those of assets/artwork.

const TURN_ARROW = parsePath('M9 0 0-8V-3.5H-8V3.5H0V8Z');
const WHEEL_RIM = createCirclePath(13.5);
const WHEEL_SPOKES = parsePath('M-13-2.5Q0-6 13-2.5V1.5L5 2.5Q2.3 4 2 13H-2Q-2.3 4-5 2.5L-13 1.5Z');
const LOGO_RING = parsePath(
  'M-3.09-9.51A10 10 0 0 1 3.09-9.51M6.69-7.43A10 10 0 0 1 9.78-2.08M9.78 2.08A10 10 0 0 1 6.69 7.43' +
    'M3.09 9.51A10 10 0 0 1-3.09 9.51M-6.69 7.43A10 10 0 0 1-9.78 2.08M-9.78-2.08A10 10 0 0 1-6.69-7.43',
);
const LOGO_TRIANGLE = parsePath('M-2.2-3.4 3.8 0-2.2 3.4Z');

export const HEADING_ARROW = parsePath('M0-9 7 9 0 5-7 9Z');

/** Outlines about 20 units high. */
export const VEHICLE_DATA_ICONS: Record<VehicleDataField, PathSegment[]> = {
  battery: parsePath('M-8-6H4Q6-6 6-4V4Q6 6 4 6H-8Q-10 6-10 4V-4Q-10-6-8-6ZM10-2V2M-6-2V2M-2-2V2'),
  range: parsePath(
    'M-3 7H5A3.5 3.5 0 0 0 5 0H-5A3.5 3.5 0 0 1-5-7H3M-9 7A3 3 0 1 0-3 7A3 3 0 1 0-9 7M3-7A3 3 0 1 0 9-7A3 3 0 1 0 3-7',
  ),
  power: parsePath('M2-10-8 2H0L-2 10 8-2H0Z'),
  temperature: parsePath('M2 2.5V-8A2 2 0 0 0-2-8V2.5A4 4 0 1 0 2 2.5Z'),
  odometer: parsePath('M0-9V-6M0 1V9M-8-6H6L10-2.5 6 1H-8Z'),
  version: HEADING_ARROW,
};

export function drawTurnArrow(
  direction: -1 | 1,
  isLit: boolean,
  x: number,
  y: number,
  scale: number,
): DrawCommand {
  const color = isLit ? colors.turnSignal : colors.turnSignalInactive;
  return fillRoundedPath(TURN_ARROW, color, 2, [direction * scale, 0, 0, scale, x, y]);
}

export function drawWheelSymbol(color: Color, matrix: Matrix): DrawCommand[] {
  return [strokePath(WHEEL_RIM, color, 2.6, matrix), fillPath(WHEEL_SPOKES, color, matrix)];
}

export function drawLogo(x: number, y: number, scale: number): DrawCommand[] {
  const matrix = createMatrix(x, y, scale);
  return [
    strokePath(LOGO_RING, colors.textPrimary, 2.6, matrix),
    fillRoundedPath(LOGO_TRIANGLE, colors.textPrimary, 1.4, matrix),
  ];
}
