import { parseSps } from './parseSps';
import type { Frame } from './splitFrames';

/** An entry of the record has a 2-byte length. */
function encodeEntry(nalUnit: Uint8Array): number[] {
  return [nalUnit.length >> 8, nalUnit.length & 0xff, ...nalUnit];
}

const MAX_PPS_BYTES = 1024;
const MAX_PPS_COUNT = 255;
/** Reserved bits, 4-byte NAL lengths, more reserved bits and one SPS. */
const LENGTH_SIZE_AND_SPS_COUNT = [0xff, 0xe1];

/** Builds an `avcC` record from the H.264 parameter sets in `frame`. Returns null if it has none. */
export function createInBandConfig({ leadingUnits }: Frame): VideoDecoderConfig | null {
  const sps = leadingUnits.find(({ kind }) => kind === 'sps')?.bytes;
  const ppsUnits = leadingUnits
    .filter(({ kind, bytes }) => kind === 'pps' && bytes.length <= MAX_PPS_BYTES)
    .slice(0, MAX_PPS_COUNT);
  const parameters = sps && parseSps(sps);
  if (!sps || !parameters || ppsUnits.length === 0) return null;

  const { width, height, sampleFormat: format } = parameters;
  const profileAndLevel = [...sps.subarray(1, 4)];
  const description = Uint8Array.from([
    1,
    ...profileAndLevel,
    ...LENGTH_SIZE_AND_SPS_COUNT,
    ...encodeEntry(sps),
    ppsUnits.length,
    ...ppsUnits.flatMap(({ bytes }) => encodeEntry(bytes)),
    ...(format
      ? [0xfc | format.chromaFormat, 0xf8 | format.lumaExtraBits, 0xf8 | format.chromaExtraBits, 0]
      : []),
  ]);
  const codec = `avc1.${profileAndLevel.map((byte) => byte.toString(16).padStart(2, '0')).join('')}`;
  return { codec, codedWidth: width, codedHeight: height, description };
}
