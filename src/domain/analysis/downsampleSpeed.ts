import {
  findSampleIndex,
  isGapBetween,
  type TelemetrySample,
  type TelemetryTrack,
} from '../telemetry/telemetrySample';
import type { TimeRange } from '../time/timeRange';

/** `runIndex` counts the gaps before the sample. */
type IndexedSample = { sample: TelemetrySample; runIndex: number };

type Bucket = {
  slowest: IndexedSample;
  fastest: IndexedSample;
  /** The first end of a run and the last start of a run in the bucket, so that lines reach their gaps. */
  runEnd?: IndexedSample;
  runStart?: IndexedSample;
  /** The first and the last sample of the whole range. */
  rangeStart?: IndexedSample;
  rangeEnd?: IndexedSample;
};

/** `BLOCK_SAMPLE_COUNT` consecutive samples without a gap among them or after the last one. */
type Block = { slowest: TelemetrySample; fastest: TelemetrySample; endMs: number };

const BLOCK_SAMPLE_COUNT = 64;

// A pinch downsamples the same track for every frame, and an hour has 130,000 samples.
const blocksByTrack = new WeakMap<TelemetryTrack, (Block | null)[]>();

function summarizeBlock(track: TelemetryTrack, startIndex: number): Block | null {
  let slowest = track[startIndex] as TelemetrySample;
  let fastest = slowest;
  let sample = slowest;
  for (let index = startIndex; index < startIndex + BLOCK_SAMPLE_COUNT; index += 1) {
    sample = track[index] as TelemetrySample;
    if (isGapBetween(sample, track[index + 1] as TelemetrySample)) return null;
    if (sample.speedKph < slowest.speedKph) slowest = sample;
    if (sample.speedKph > fastest.speedKph) fastest = sample;
  }
  return { slowest, fastest, endMs: sample.eventTimeMs };
}

function getBlocks(track: TelemetryTrack): (Block | null)[] {
  const length = Math.floor((track.length - 1) / BLOCK_SAMPLE_COUNT);
  const blocks =
    blocksByTrack.get(track) ??
    Array.from({ length }, (_, index) => summarizeBlock(track, index * BLOCK_SAMPLE_COUNT));
  blocksByTrack.set(track, blocks);
  return blocks;
}

/**
 * Returns the speed curve of `range` as lines that end at each gap. Each of `bucketCount` equal parts of the
 * range keeps its slowest and fastest sample, and two more at a gap. The samples next to the range are included.
 */
export function downsampleSpeed(
  track: TelemetryTrack,
  range: TimeRange,
  bucketCount: number,
): TelemetryTrack[] {
  const lines: TelemetrySample[][] = [];
  let previous: IndexedSample | undefined;
  for (const bucket of fillBuckets(track, range, bucketCount)) {
    const keptSamples = Object.values(bucket).sort(
      (first, second) => first.sample.eventTimeMs - second.sample.eventTimeMs,
    );
    for (const current of keptSamples) {
      if (current.runIndex !== previous?.runIndex) lines.push([]);
      if (current.sample !== previous?.sample) lines[lines.length - 1]?.push(current.sample);
      previous = current;
    }
  }
  return lines;
}

function fillBuckets(track: TelemetryTrack, range: TimeRange, bucketCount: number): Bucket[] {
  const firstIndex = Math.max(findSampleIndex(track, range.startMs), 0);
  const lastIndex = Math.min(findSampleIndex(track, range.endMs) + 1, track.length - 1);
  const bucketMs = Math.max((range.endMs - range.startMs) / bucketCount, 1);
  const blocks = getBlocks(track);
  const buckets: Bucket[] = [];
  let bucketEndMs = -Infinity;
  let runIndex = 0;
  let startsRun = false;

  for (let index = firstIndex; index <= lastIndex; index += 1) {
    const sample = track[index] as TelemetrySample;
    if (sample.eventTimeMs >= bucketEndMs) {
      bucketEndMs =
        range.startMs + (Math.floor((sample.eventTimeMs - range.startMs) / bucketMs) + 1) * bucketMs;
      buckets.push({ slowest: { sample, runIndex }, fastest: { sample, runIndex } });
    }
    const bucket = buckets[buckets.length - 1] as Bucket;
    const block = index % BLOCK_SAMPLE_COUNT === 0 ? blocks[index / BLOCK_SAMPLE_COUNT] : null;
    const isWholeBlock = block && block.endMs < bucketEndMs && index + BLOCK_SAMPLE_COUNT <= lastIndex;
    const slowest = isWholeBlock ? block.slowest : sample;
    const fastest = isWholeBlock ? block.fastest : sample;
    if (slowest.speedKph < bucket.slowest.sample.speedKph) bucket.slowest = { sample: slowest, runIndex };
    if (fastest.speedKph > bucket.fastest.sample.speedKph) bucket.fastest = { sample: fastest, runIndex };
    if (startsRun) bucket.runStart = { sample, runIndex };
    if (index === firstIndex) bucket.rangeStart = { sample, runIndex };
    if (index === lastIndex) bucket.rangeEnd = { sample, runIndex };
    startsRun = index < lastIndex && isGapBetween(sample, track[index + 1] as TelemetrySample);
    if (startsRun) {
      bucket.runEnd ??= { sample, runIndex };
      runIndex += 1;
    }
    if (isWholeBlock) index += BLOCK_SAMPLE_COUNT - 1;
  }
  return buckets;
}
