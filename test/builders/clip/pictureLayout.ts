import type { Camera } from '../../../src/domain/recording/camera';

// A test picture is filled with its camera's color. Its center holds a square code of 7 x 7 cells, each one
// macroblock: a magenta border around 25 data cells. Three cells of the border differ and mark its orientation.
//
//   M F W B M M M      M magenta, F the camera's color, W white, B black
//   M d d d d d M      d one bit, white for 1: the event time, then a checksum
//   ...

export type Rgb = readonly [red: number, green: number, blue: number];

export const CELL_PIXELS = 16;
export const CODE_CELL_COUNT = 7;
const DATA_CELL_COUNT = 5;

/** 1.53:1, as current cars record. The code stays visible in a centered crop from 1:2 to 3:1. */
export const PICTURE_SIZE = { width: 368, height: 240 };

export const CAMERA_FILL_COLORS: Record<Camera, Rgb> = {
  front: [40, 90, 200],
  back: [200, 60, 60],
  leftPillar: [40, 160, 80],
  rightPillar: [210, 170, 40],
  leftRepeater: [150, 70, 190],
  rightRepeater: [40, 170, 180],
};

export type CellColor = 'fill' | 'white' | 'black' | 'magenta';

export const MARKER_COLUMNS = { fill: 1, white: 2, black: 3 };

export const CHECKSUM_BITS = 3;
const MAX_EVENT_TIME_MS = 2 ** (DATA_CELL_COUNT ** 2 - CHECKSUM_BITS) - 1;

export function encodeCodeBits(eventTimeMs: number) {
  if (eventTimeMs < 0 || eventTimeMs > MAX_EVENT_TIME_MS) {
    throw new RangeError(`eventTimeMs ${eventTimeMs} is outside 0 to ${MAX_EVENT_TIME_MS}`);
  }
  return (eventTimeMs << CHECKSUM_BITS) | (eventTimeMs % 7);
}

/** Returns the position of a data cell's bit, or -1 for any other cell. */
export function getBitIndex(column: number, row: number) {
  const isData = column >= 1 && column <= DATA_CELL_COUNT && row >= 1 && row <= DATA_CELL_COUNT;
  return isData ? DATA_CELL_COUNT ** 2 - (row - 1) * DATA_CELL_COUNT - column : -1;
}

/** `column` and `row` count from the top-left cell of the code and can lie outside it. */
export function getCellColor(codeBits: number, column: number, row: number): CellColor {
  if (column < 0 || row < 0 || column >= CODE_CELL_COUNT || row >= CODE_CELL_COUNT) return 'fill';
  const bitIndex = getBitIndex(column, row);
  if (bitIndex >= 0) return (codeBits >> bitIndex) & 1 ? 'white' : 'black';
  if (row > 0) return 'magenta';
  if (column === MARKER_COLUMNS.fill) return 'fill';
  if (column === MARKER_COLUMNS.white) return 'white';
  return column === MARKER_COLUMNS.black ? 'black' : 'magenta';
}
