import type { Size } from '../math/geometry';

export type SequenceParameters = Size & {
  /** Null for the profiles whose SPS does not state it. */
  sampleFormat: { chromaFormat: number; lumaExtraBits: number; chromaExtraBits: number } | null;
};

const PROFILES_WITH_SAMPLE_FORMAT = [44, 83, 86, 100, 110, 118, 122, 128, 134, 135, 138, 139, 244];
const CHROMA_FORMATS = { monochrome: 0, yuv420: 1, yuv444: 3 };
const MACROBLOCK_PIXELS = 16;
const MAX_SPS_BYTES = 1024;
const MAX_SIDE_PIXELS = 16_384;

/** Reads the bits of a NAL unit without its emulation prevention bytes. Throws a `RangeError` at the end. */
class BitReader {
  private readonly bytes: Uint8Array;
  private bitOffset = 0;

  constructor(nalUnit: Uint8Array) {
    this.bytes = nalUnit.filter(
      (byte, index) => byte !== 3 || nalUnit[index - 1] !== 0 || nalUnit[index - 2] !== 0,
    );
  }

  readBits(bitCount: number): number {
    let value = 0;
    for (const endOffset = this.bitOffset + bitCount; this.bitOffset < endOffset; this.bitOffset += 1) {
      const byte = this.bytes[this.bitOffset >> 3];
      if (byte === undefined) throw new RangeError(`bitOffset ${this.bitOffset} is past the end`);
      value = value * 2 + ((byte >> (7 - (this.bitOffset & 7))) & 1);
    }
    return value;
  }

  /** Reads an unsigned Exp-Golomb code. It also skips a signed one. */
  readCode(): number {
    let zeroCount = 0;
    while (this.readBits(1) === 0) zeroCount += 1;
    return 2 ** zeroCount - 1 + this.readBits(zeroCount);
  }
}

function skipScalingList(reader: BitReader, entryCount: number): void {
  for (let index = 0, scale = 8; index < entryCount && scale !== 0; index += 1) {
    const code = reader.readCode();
    scale = (scale + (code % 2 === 1 ? (code + 1) / 2 : -code / 2) + 256) % 256;
  }
}

function readSampleFormat(reader: BitReader): SequenceParameters['sampleFormat'] {
  const chromaFormat = reader.readCode();
  if (chromaFormat === CHROMA_FORMATS.yuv444) reader.readBits(1); // separate_colour_plane_flag
  const sampleFormat = { chromaFormat, lumaExtraBits: reader.readCode(), chromaExtraBits: reader.readCode() };
  reader.readBits(1); // qpprime_y_zero_transform_bypass_flag
  const listCount = reader.readBits(1) * (chromaFormat === CHROMA_FORMATS.yuv444 ? 12 : 8);
  for (let index = 0; index < listCount; index += 1) {
    if (reader.readBits(1)) skipScalingList(reader, index < 6 ? 16 : 64);
  }
  return sampleFormat;
}

function skipPictureOrder(reader: BitReader): void {
  const orderType = reader.readCode();
  if (orderType === 0) reader.readCode(); // log2_max_pic_order_cnt_lsb_minus4
  if (orderType !== 1) return;
  reader.readBits(1); // delta_pic_order_always_zero_flag
  reader.readCode(); // offset_for_non_ref_pic
  reader.readCode(); // offset_for_top_to_bottom_field
  for (let count = reader.readCode(); count > 0; count -= 1) reader.readCode();
}

function readSequenceParameters(reader: BitReader): SequenceParameters {
  reader.readBits(8); // NAL header
  const profile = reader.readBits(8);
  reader.readBits(16); // Constraint flags and level
  reader.readCode(); // seq_parameter_set_id
  const sampleFormat = PROFILES_WITH_SAMPLE_FORMAT.includes(profile) ? readSampleFormat(reader) : null;
  reader.readCode(); // log2_max_frame_num_minus4
  skipPictureOrder(reader);
  reader.readCode(); // max_num_ref_frames
  reader.readBits(1); // gaps_in_frame_num_value_allowed_flag
  const columnCount = reader.readCode() + 1;
  const rowCount = reader.readCode() + 1;
  const fieldCount = 2 - reader.readBits(1);
  reader.readBits(fieldCount); // mb_adaptive_frame_field_flag with two fields, direct_8x8_inference_flag
  const isCropped = reader.readBits(1) === 1;
  const croppedColumns = isCropped ? reader.readCode() + reader.readCode() : 0;
  const croppedRows = isCropped ? reader.readCode() + reader.readCode() : 0;

  const chromaFormat = sampleFormat?.chromaFormat ?? CHROMA_FORMATS.yuv420;
  const isChromaFullWidth = [CHROMA_FORMATS.monochrome, CHROMA_FORMATS.yuv444].includes(chromaFormat);
  const cropUnitX = isChromaFullWidth ? 1 : 2;
  const cropUnitY = chromaFormat === CHROMA_FORMATS.yuv420 ? 2 : 1;
  return {
    width: columnCount * MACROBLOCK_PIXELS - croppedColumns * cropUnitX,
    height: (rowCount * MACROBLOCK_PIXELS - croppedRows * cropUnitY) * fieldCount,
    sampleFormat,
  };
}

/** Parses an H.264 sequence parameter set (ITU-T H.264, 7.3.2.1.1). Returns null if it is corrupt. */
export function parseSps(nalUnit: Uint8Array): SequenceParameters | null {
  if (nalUnit.length > MAX_SPS_BYTES) return null;
  try {
    const parameters = readSequenceParameters(new BitReader(nalUnit));
    const sides = [parameters.width, parameters.height];
    return sides.every((side) => side > 0 && side <= MAX_SIDE_PIXELS) ? parameters : null;
  } catch {
    return null;
  }
}
