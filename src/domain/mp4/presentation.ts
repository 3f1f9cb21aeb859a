import { findBox, MalformedMp4Error } from './boxes';
import { parseBox } from './parseBox';
import type { SampleTable } from './sampleTable';

/** The frames that a player shows, as parallel arrays in decoding order. */
export type Presentation = {
  /** The player's position at the first frame. It is above 0 only in some remuxed files. */
  firstFrameTimeMs: number;
  /** From the first frame to the end of the last one. */
  durationMs: number;
  /** Indexes into the sample table. */
  sampleIndexes: number[];
  /** Counted from the first frame. */
  clipTimesMs: number[];
};

/** A range of composition time that is shown from the player's position `positionMs` on. */
type Edit = { mediaStartMs: number; mediaEndMs: number; positionMs: number };

const EMPTY_EDIT_MEDIA_TIME = -1;

const MAX_DURATION_MS = 24 * 3_600_000;

/** Bounds the work, which is the product of the edit count and the sample count. */
const MAX_EDIT_SAMPLE_PAIRS = 20_000_000;

function parseEdits(trakBody: Uint8Array, movieTimescale: number, timescale: number): Edit[] {
  const elstBody = findBox(trakBody, 'edts/elst');
  const edits: Edit[] = [];
  let positionMs = 0;
  for (const entry of elstBody ? parseBox('elst', elstBody).entries : []) {
    const durationMs = (entry.segment_duration * 1000) / movieTimescale;
    const mediaStartMs = (entry.media_time * 1000) / timescale;
    if (entry.media_time !== EMPTY_EDIT_MEDIA_TIME) {
      // A duration of 0 means the rest of the media, which a fragmented file does not know in advance.
      edits.push({ mediaStartMs, mediaEndMs: mediaStartMs + (durationMs || Infinity), positionMs });
    }
    positionMs += durationMs;
  }
  return edits.length > 0 ? edits : [{ mediaStartMs: 0, mediaEndMs: Infinity, positionMs: 0 }];
}

/** Applies the edit list of `trakBody`, which hides the frames that a trim without re-encoding left behind. */
export function computePresentation(
  trakBody: Uint8Array,
  { compositionTimes, durations }: SampleTable,
  movieTimescale: number,
  timescale: number,
): Presentation {
  const edits = parseEdits(trakBody, movieTimescale, timescale);
  const sampleCount = compositionTimes.length;
  if (edits.length * sampleCount > MAX_EDIT_SAMPLE_PAIRS) {
    throw new MalformedMp4Error(`edit count ${edits.length} is too high for sample count ${sampleCount}`);
  }

  const sampleIndexes: number[] = [];
  const positionsMs: number[] = [];
  let firstFrameTimeMs = Infinity;
  let endTimeMs = -Infinity;
  for (const { mediaStartMs, mediaEndMs, positionMs } of edits) {
    const shiftMs = positionMs - mediaStartMs;
    for (let index = 0; index < sampleCount && sampleIndexes.length < sampleCount; index += 1) {
      const compositionTime = compositionTimes[index] as number;
      let frameStartMs = (compositionTime * 1000) / timescale;
      let frameEndMs = ((compositionTime + (durations[index] as number)) * 1000) / timescale;
      if (frameEndMs <= mediaStartMs || frameStartMs >= mediaEndMs) continue;
      frameStartMs = (frameStartMs > mediaStartMs ? frameStartMs : mediaStartMs) + shiftMs;
      frameEndMs = (frameEndMs < mediaEndMs ? frameEndMs : mediaEndMs) + shiftMs;
      sampleIndexes.push(index);
      positionsMs.push(frameStartMs);
      if (frameStartMs < firstFrameTimeMs) firstFrameTimeMs = frameStartMs;
      if (frameEndMs > endTimeMs) endTimeMs = frameEndMs;
    }
  }

  const durationMs = endTimeMs - firstFrameTimeMs;
  if (!(durationMs >= 1 && durationMs <= MAX_DURATION_MS)) {
    throw new MalformedMp4Error(
      `durationMs ${durationMs} of ${sampleCount} samples is outside 1 to ${MAX_DURATION_MS}`,
    );
  }
  const clipTimesMs = firstFrameTimeMs === 0 ? positionsMs : positionsMs.map((ms) => ms - firstFrameTimeMs);
  return { firstFrameTimeMs, durationMs, sampleIndexes, clipTimesMs };
}
