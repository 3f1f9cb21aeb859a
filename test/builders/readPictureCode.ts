import { PNG } from 'pngjs';
import type { Rect } from '../../src/domain/math/geometry';
import { CAMERAS, type Camera } from '../../src/domain/recording/camera';
import {
  CAMERA_FILL_COLORS,
  CHECKSUM_BITS,
  CODE_CELL_COUNT,
  encodeCodeBits,
  getBitIndex,
  getCellColor,
  MARKER_COLUMNS,
  type CellColor,
  type Rgb,
} from './clip/pictureLayout';

/** RGBA rows, as in `ImageData` and pngjs. */
export type RgbaImage = { width: number; height: number; data: ArrayLike<number> };

export type PictureCode = {
  camera: Camera;
  eventTimeMs: number;
  isMirrored: boolean;
  /** Clockwise, applied before the mirroring. */
  rotationDeg: number;
  /** The code in image pixels. It is 112 x 112 source pixels, at the center of the picture. */
  bounds: Rect;
};

const MIN_CODE_PIXELS = CODE_CELL_COUNT * 2;
const MAX_FILL_COLOR_DISTANCE = 70;
const LAST_CELL = CODE_CELL_COUNT - 1;
const CELLS = Array.from({ length: CODE_CELL_COUNT ** 2 }, (_, index) => ({
  column: index % CODE_CELL_COUNT,
  row: Math.floor(index / CODE_CELL_COUNT),
}));

export function getPixel({ width, data }: RgbaImage, x: number, y: number): Rgb {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
  return [data[offset], data[offset + 1], data[offset + 2]];
}

/** Returns the camera whose pictures have this fill color, for a crop that does not show the code. */
export function identifyCamera(color: Rgb): Camera | null {
  const [nearest] = CAMERAS.map((camera) => ({
    camera,
    distance: Math.hypot(...CAMERA_FILL_COLORS[camera].map((value, channel) => value - color[channel])),
  })).sort((first, second) => first.distance - second.distance);
  return nearest.distance <= MAX_FILL_COLOR_DISTANCE ? nearest.camera : null;
}

function isMagenta(red: number, green: number, blue: number) {
  return red - green > 140 && blue - green > 140;
}

/** Chroma has half the resolution and bleeds between small cells, so white and black go by luma. */
function matchesCellColor([red, green, blue]: Rgb, expectedColor: CellColor) {
  const luma = 0.25 * red + 0.65 * green + 0.1 * blue;
  if (expectedColor === 'white') return luma > 175;
  if (expectedColor === 'black') return luma < 60;
  return expectedColor === 'fill' || (red - green > 100 && blue - green > 100);
}

/** Returns the bounds of each connected region of magenta pixels. */
function findMagentaRegions({ width, height, data }: RgbaImage) {
  const isVisited = new Uint8Array(width * height);
  const isUnvisitedMagenta = (index: number) =>
    isMagenta(data[index * 4], data[index * 4 + 1], data[index * 4 + 2]) && !isVisited[index];
  const regions: Rect[] = [];
  for (let seedIndex = 0; seedIndex < isVisited.length; seedIndex += 1) {
    if (!isUnvisitedMagenta(seedIndex)) continue;
    let [left, top, right, bottom] = [width, height, 0, 0];
    for (const pendingIndexes = [seedIndex]; pendingIndexes.length > 0;) {
      const index = pendingIndexes.pop()!;
      if (!isUnvisitedMagenta(index)) continue;
      isVisited[index] = 1;
      const x = index % width;
      const y = (index - x) / width;
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      if (y > bottom) bottom = y;
      pendingIndexes.push(index - width, index + width);
      if (x > 0) pendingIndexes.push(index - 1);
      if (x < width - 1) pendingIndexes.push(index + 1);
    }
    regions.push({ x: left, y: top, width: right - left + 1, height: bottom - top + 1 });
  }
  return regions;
}

function decodeCode(image: RgbaImage, bounds: Rect, rotationDeg: number, isMirrored: boolean) {
  function getCellPixel(column: number, row: number) {
    let [x, y] = [column, row];
    for (let angleDeg = 0; angleDeg < rotationDeg; angleDeg += 90) [x, y] = [LAST_CELL - y, x];
    if (isMirrored) x = LAST_CELL - x;
    const [xFraction, yFraction] = [(x + 0.5) / CODE_CELL_COUNT, (y + 0.5) / CODE_CELL_COUNT];
    return getPixel(image, bounds.x + xFraction * bounds.width, bounds.y + yFraction * bounds.height);
  }

  const cells = CELLS.map((cell) => ({ ...cell, color: getCellPixel(cell.column, cell.row) }));
  const eventTimeMs =
    cells
      .filter(({ column, row, color }) => getBitIndex(column, row) >= 0 && matchesCellColor(color, 'white'))
      .reduce((bits, { column, row }) => bits | (1 << getBitIndex(column, row)), 0) >> CHECKSUM_BITS;
  const codeBits = encodeCodeBits(eventTimeMs);
  const isIntact = cells.every(({ column, row, color }) =>
    matchesCellColor(color, getCellColor(codeBits, column, row)),
  );
  const camera = identifyCamera(getCellPixel(MARKER_COLUMNS.fill, 0));
  return isIntact && camera ? [{ camera, eventTimeMs, isMirrored, rotationDeg, bounds }] : [];
}

/** Scaling blurs the border, so each edge can lie a pixel outside the magenta region. */
function decodeRegion(image: RgbaImage, { x, y, width, height }: Rect): PictureCode[] {
  for (let edgeMask = 0; edgeMask < 16; edgeMask += 1) {
    const [left, top, right, bottom] = [0, 1, 2, 3].map((edgeIndex) => (edgeMask >> edgeIndex) & 1);
    const bounds = { x: x - left, y: y - top, width: width + left + right, height: height + top + bottom };
    const codes = [0, 90, 180, 270].flatMap((rotationDeg) => [
      ...decodeCode(image, bounds, rotationDeg, false),
      ...decodeCode(image, bounds, rotationDeg, true),
    ]);
    if (codes.length > 0) return codes;
  }
  return [];
}

/**
 * Returns every code that is completely visible in a PNG file or in pixels, the largest first. A picture has
 * to be shown at least 100 pixels wide; it can be scaled, cropped, mirrored, rotated and re-encoded.
 */
export function readPictureCodes(pngOrImage: Buffer | RgbaImage): PictureCode[] {
  const image = 'width' in pngOrImage ? pngOrImage : PNG.sync.read(pngOrImage);
  return findMagentaRegions(image)
    .filter(({ width, height }) => width >= MIN_CODE_PIXELS && height >= MIN_CODE_PIXELS)
    .sort((first, second) => second.width * second.height - first.width * first.height)
    .flatMap((bounds) => decodeRegion(image, bounds));
}

/** Returns the largest code, or the largest one whose center lies in `region`. */
export function readPictureCode(pngOrImage: Buffer | RgbaImage, region?: Rect): PictureCode | null {
  const isInRegion = ({ bounds }: PictureCode) =>
    !region ||
    (Math.abs(bounds.x + bounds.width / 2 - region.x - region.width / 2) <= region.width / 2 &&
      Math.abs(bounds.y + bounds.height / 2 - region.y - region.height / 2) <= region.height / 2);
  return readPictureCodes(pngOrImage).find(isInRegion) ?? null;
}
