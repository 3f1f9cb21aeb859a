import { createDataView, findBox, MalformedMp4Error, requireBox } from './boxes';
import { parseBox } from './parseBox';

/** Parallel arrays in decoding order. Times are in the track's timescale. */
export type SampleTable = {
  offsets: number[];
  sizes: number[];
  compositionTimes: number[];
  durations: number[];
};

/** More than four hours at 60 frames a second. */
export const MAX_SAMPLE_COUNT = 1_000_000;

const STSZ_HEADER_BYTES = 12;
const STSZ_COUNT_OFFSET = 8;

/** Returns the samples of `stblBody` up to the first one that ends after `fileSizeBytes`. */
export function parseSampleTable(stblBody: Uint8Array, fileSizeBytes: number): SampleTable {
  const sizes = parseSampleSizes(stblBody);
  const offsets = computeSampleOffsets(stblBody, sizes, fileSizeBytes);
  const stts = parseBox('stts', requireBox(stblBody, 'stts'));
  const durations = expandRuns(stts.sample_counts, stts.sample_deltas, offsets.length);
  const cttsBody = findBox(stblBody, 'ctts');
  const ctts = cttsBody && parseBox('ctts', cttsBody);
  const timeOffsets = ctts ? expandRuns(ctts.sample_counts, ctts.sample_offsets, durations.length) : [];

  const compositionTimes: number[] = [];
  for (let index = 0, decodingTime = 0; index < durations.length; index += 1) {
    compositionTimes.push(decodingTime + (timeOffsets[index] ?? 0));
    decodingTime += durations[index] as number;
  }
  const count = durations.length;
  return { offsets: offsets.slice(0, count), sizes: sizes.slice(0, count), compositionTimes, durations };
}

function parseSampleSizes(stblBody: Uint8Array): number[] {
  const type = findBox(stblBody, 'stz2') ? 'stz2' : 'stsz';
  const body = requireBox(stblBody, type);
  // A table of equal sizes has no entries, so its own length does not bound its count.
  const count = body.length < STSZ_HEADER_BYTES ? 0 : createDataView(body).getUint32(STSZ_COUNT_OFFSET);
  if (count > MAX_SAMPLE_COUNT) {
    throw new MalformedMp4Error(`sample count ${count} exceeds MAX_SAMPLE_COUNT ${MAX_SAMPLE_COUNT}`);
  }
  return parseBox(type, body).sample_sizes;
}

function computeSampleOffsets(stblBody: Uint8Array, sizes: number[], fileSizeBytes: number): number[] {
  const type = findBox(stblBody, 'co64') ? 'co64' : 'stco';
  const chunkOffsets = parseBox(type, requireBox(stblBody, type)).chunk_offsets;
  const stsc = parseBox('stsc', requireBox(stblBody, 'stsc'));

  const offsets: number[] = [];
  let runIndex = 0;
  for (let chunkIndex = 0; chunkIndex < chunkOffsets.length; chunkIndex += 1) {
    // `first_chunk` counts from 1.
    if ((stsc.first_chunk[runIndex + 1] ?? Infinity) <= chunkIndex + 1) runIndex += 1;
    const endIndex = Math.min(offsets.length + (stsc.samples_per_chunk[runIndex] ?? 0), sizes.length);
    let offset = chunkOffsets[chunkIndex] as number;
    for (let index = offsets.length; index < endIndex; index += 1) {
      const endOffset = offset + (sizes[index] as number);
      if (endOffset > fileSizeBytes) return offsets;
      offsets.push(offset);
      offset = endOffset;
    }
  }
  return offsets;
}

/** Expands a run-length table to at most `maxCount` values. */
function expandRuns(runLengths: number[], runValues: number[], maxCount: number): number[] {
  const values: number[] = [];
  for (let runIndex = 0, index = 0; runIndex < runLengths.length; runIndex += 1) {
    const value = runValues[runIndex] as number;
    const endIndex = index + (runLengths[runIndex] as number);
    for (; index < endIndex && index < maxCount; index += 1) values[index] = value;
  }
  return values;
}
