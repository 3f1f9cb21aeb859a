import type { Size } from '../../../src/domain/math/geometry';
import { BitWriter } from './bitWriter';
import {
  CELL_PIXELS,
  CODE_CELL_COUNT,
  getBitIndex,
  getCellColor,
  MARKER_COLUMNS,
  type Rgb,
} from './pictureLayout';

// Constrained Baseline H.264 for pictures of flat macroblocks, without any residual. A key frame stores a
// macroblock as I_PCM or copies a neighbor. Other frames skip every macroblock except the changed data cells,
// which copy the code's white or black marker cell from the previous frame.

const NAL_HEADERS = { slice: 0x41, keySlice: 0x65, sps: 0x67, pps: 0x68 };
const SLICE_TYPES = { predicted: 5, intra: 7 };
const MACROBLOCK_TYPES = { inter16x16: 0, intraVertical: 1, intraHorizontal: 2, pcm: 25 };
const CHROMA_MODES = { horizontal: 1, vertical: 2 };
const FRAME_NUMBER_BITS = 4;
const QUARTER_PIXELS_PER_CELL = CELL_PIXELS * 4;

/** Inserts emulation prevention bytes. `payload` ends with its trailing bits. */
export function buildNalUnit(header: number, payload: ArrayLike<number>) {
  const bytes = [header];
  let zeroCount = 0;
  for (let index = 0; index < payload.length; index += 1) {
    const byte = payload[index]!;
    if (zeroCount === 2 && byte <= 3) {
      bytes.push(3);
      zeroCount = 0;
    }
    bytes.push(byte);
    zeroCount = byte === 0 ? zeroCount + 1 : 0;
  }
  return bytes;
}

function finishNalUnit(header: number, writer: BitWriter) {
  return buildNalUnit(header, writer.writeBits(1, 1).finishBytes());
}

export function encodeParameterSets({ width, height }: Size) {
  const sps = new BitWriter().writeBits(0x42c028, 24); // Constrained Baseline, level 4
  sps.writeUnsigned(0).writeUnsigned(FRAME_NUMBER_BITS - 4);
  sps.writeUnsigned(2).writeUnsigned(1).writeBits(0, 1); // Output in decoding order; one reference frame
  sps.writeUnsigned(width / CELL_PIXELS - 1).writeUnsigned(height / CELL_PIXELS - 1);
  sps.writeBits(0b1101, 4); // Frames only, direct inference, no cropping, VUI present
  sps.writeBits(0b001_101_0_1, 8).writeBits(0x010101, 24); // Limited range, BT.709
  sps.writeBits(0b00000_11, 7); // No timing; bitstream restrictions follow
  [0, 0, 15, 15, 0, 1].forEach((value) => sps.writeUnsigned(value)); // No reordering delay

  const pps = new BitWriter().writeUnsigned(0).writeUnsigned(0).writeBits(0, 2); // CAVLC
  pps.writeUnsigned(0).writeUnsigned(0).writeUnsigned(0).writeBits(0, 3);
  pps.writeSigned(0).writeSigned(0).writeSigned(0).writeBits(0b100, 3); // Slices control deblocking
  return { sps: finishNalUnit(NAL_HEADERS.sps, sps), pps: finishNalUnit(NAL_HEADERS.pps, pps) };
}

/** BT.709, limited range. */
function convertToYuv([red, green, blue]: Rgb) {
  const luma = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  const scaleChroma = (chroma: number) => Math.round(128 + (chroma * 224) / 255);
  return [
    Math.round(16 + (luma * 219) / 255),
    scaleChroma((blue - luma) / 1.8556),
    scaleChroma((red - luma) / 1.5748),
  ] as const;
}

function getCellGrid({ width, height }: Size) {
  const [columnCount, rowCount] = [width / CELL_PIXELS, height / CELL_PIXELS];
  const codeColumn = (columnCount - CODE_CELL_COUNT) >> 1;
  return { columnCount, rowCount, codeColumn, codeRow: (rowCount - CODE_CELL_COUNT) >> 1 };
}

export function encodeKeyFrame(size: Size, fillColor: Rgb, codeBits: number, keyFrameIndex: number) {
  const { columnCount, rowCount, codeColumn, codeRow } = getCellGrid(size);
  const rgbColors = {
    fill: fillColor,
    white: [255, 255, 255],
    black: [0, 0, 0],
    magenta: [255, 0, 255],
  } as const;
  const getColor = (column: number, row: number) =>
    column < 0 || row < 0 ? null : getCellColor(codeBits, column - codeColumn, row - codeRow);

  const writer = new BitWriter().writeUnsigned(0).writeUnsigned(SLICE_TYPES.intra).writeUnsigned(0);
  writer.writeBits(0, FRAME_NUMBER_BITS).writeUnsigned(keyFrameIndex % 2);
  writer.writeBits(0, 2).writeSigned(0).writeUnsigned(1); // Default reference marking; no deblocking

  const isPcmByColumn: boolean[] = [];
  for (let row = 0; row < rowCount; row += 1) {
    for (let column = 0; column < columnCount; column += 1) {
      const color = getColor(column, row)!;
      const hasPcmNeighbor = isPcmByColumn[column] || (column > 0 && isPcmByColumn[column - 1]);
      const isLikeLeft = color === getColor(column - 1, row);
      isPcmByColumn[column] = !isLikeLeft && color !== getColor(column, row - 1);
      if (isPcmByColumn[column]) {
        const [luma, blueChroma, redChroma] = convertToYuv(rgbColors[color]);
        writer.writeUnsigned(MACROBLOCK_TYPES.pcm).alignToByte();
        writer.repeatByte(luma, 256).repeatByte(blueChroma, 64).repeatByte(redChroma, 64);
      } else {
        writer.writeUnsigned(isLikeLeft ? MACROBLOCK_TYPES.intraHorizontal : MACROBLOCK_TYPES.intraVertical);
        writer.writeUnsigned(isLikeLeft ? CHROMA_MODES.horizontal : CHROMA_MODES.vertical).writeSigned(0);
        // The code for "no coefficients" depends on the neighbors, and I_PCM counts as 16 coefficients.
        writer.writeBits(hasPcmNeighbor ? 0b000011 : 1, hasPcmNeighbor ? 6 : 1);
      }
    }
  }
  return finishNalUnit(NAL_HEADERS.keySlice, writer);
}

function getMedian(first: number, second: number, third: number) {
  if (first > second) return second > third ? second : first > third ? third : first;
  return first > third ? first : second > third ? third : second;
}

/** `frameNumber` counts from the preceding key frame. */
export function encodePredictedFrame(
  size: Size,
  previousBits: number,
  codeBits: number,
  frameNumber: number,
) {
  const { columnCount, rowCount, codeColumn, codeRow } = getCellGrid(size);
  const writer = new BitWriter().writeUnsigned(0).writeUnsigned(SLICE_TYPES.predicted).writeUnsigned(0);
  writer.writeBits(frameNumber % 2 ** FRAME_NUMBER_BITS, FRAME_NUMBER_BITS);
  writer.writeBits(0, 3).writeSigned(0).writeUnsigned(1); // Default reference list and marking; no deblocking

  // Motion vectors in cells, indexed like the code. A moving cell always has a negative vertical component.
  const motionX: number[] = [];
  const motionY: number[] = [];
  const predictMotion = (motion: number[], index: number) =>
    getMedian(motion[index - 1]!, motion[index - CODE_CELL_COUNT]!, motion[index - CODE_CELL_COUNT + 1]!);
  let nextAddress = 0;

  for (let index = 0; index < CODE_CELL_COUNT ** 2; index += 1) {
    const column = index % CODE_CELL_COUNT;
    const row = (index - column) / CODE_CELL_COUNT;
    const bitIndex = getBitIndex(column, row);
    const isChanged = bitIndex >= 0 && ((previousBits ^ codeBits) >> bitIndex) & 1;
    const markerColumn = (codeBits >> bitIndex) & 1 ? MARKER_COLUMNS.white : MARKER_COLUMNS.black;
    motionX.push(isChanged ? markerColumn - column : 0);
    motionY.push(isChanged ? -row : 0);
    // A skipped macroblock inherits motion if both its left and its upper neighbor move.
    const wouldInheritMotion = bitIndex >= 0 && motionY[index - 1] && motionY[index - CODE_CELL_COUNT];
    if (!isChanged && !wouldInheritMotion) continue;

    const address = (codeRow + row) * columnCount + codeColumn + column;
    writer.writeUnsigned(address - nextAddress).writeUnsigned(MACROBLOCK_TYPES.inter16x16);
    writer.writeSigned((motionX[index]! - predictMotion(motionX, index)) * QUARTER_PIXELS_PER_CELL);
    writer.writeSigned((motionY[index]! - predictMotion(motionY, index)) * QUARTER_PIXELS_PER_CELL);
    writer.writeUnsigned(0); // No coded block
    nextAddress = address + 1;
  }
  return finishNalUnit(NAL_HEADERS.slice, writer.writeUnsigned(columnCount * rowCount - nextAddress));
}
