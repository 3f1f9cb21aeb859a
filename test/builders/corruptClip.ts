import * as fc from 'fast-check';
import { buildClip, type ClipOptions } from './buildClip';
import { fragmentClip } from './fragmentClip';

const TARGET_MARKERS =
  'mdat moov mvhd tkhd elst mdhd stsd avcC stts ctts stsc stsz co64 moof tfhd trun BBBi'.split(' ');
const BOUNDARY_VALUES = [0, 1, 7, 0xffff, 900_000, 0x7fffffff, 0x80000000, 0xffffffff];

/** Generates valid clips with a few 32-bit values overwritten near box headers and telemetry, some truncated. */
export async function createCorruptedClipArbitrary() {
  const options: ClipOptions = { durationMs: 500, telemetry: () => ({}) };
  const remuxedLayout: ClipOptions = {
    isMoovFirst: true,
    samplesPerChunk: 4,
    hasLargeOffsets: true,
    getCompositionOffsetMs: (frameIndex) => (frameIndex % 2) * 60,
    edits: [{ mediaStartMs: 30, durationMs: 400 }],
  };
  const clips = [
    buildClip(options),
    buildClip({ ...options, ...remuxedLayout }),
    await fragmentClip(buildClip(options)),
  ];
  const mutation = fc.record({
    marker: fc.constantFrom(...TARGET_MARKERS),
    distance: fc.oneof(fc.constantFrom(-4, 4, 8, 12, 16, 20), fc.integer({ min: -8, max: 100 })),
    value: fc.oneof(fc.constantFrom(...BOUNDARY_VALUES), fc.integer({ min: 0, max: 0xffffffff })),
  });

  return fc
    .tuple(
      fc.constantFrom(...clips),
      fc.array(mutation, { maxLength: 4 }),
      fc.option(fc.nat(12_000), { freq: 2 }),
    )
    .map(([clip, mutations, truncatedLength]) => {
      const bytes = Buffer.from(clip);
      for (const { marker, distance, value } of mutations) {
        const offset = clip.indexOf(marker) + distance;
        if (offset >= 0 && offset + 4 <= bytes.length) bytes.writeUInt32BE(value, offset);
      }
      return bytes.subarray(0, truncatedLength ?? bytes.length);
    });
}
