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
    if (sample.speedKph < bucket.slowest.sample.speedKph) bucket.slowest = { sample, runIndex };
    if (sample.speedKph > bucket.fastest.sample.speedKph) bucket.fastest = { sample, runIndex };
    if (startsRun) bucket.runStart = { sample, runIndex };
    if (index === firstIndex) bucket.rangeStart = { sample, runIndex };
    if (index === lastIndex) bucket.rangeEnd = { sample, runIndex };
    startsRun = index < lastIndex && isGapBetween(sample, track[index + 1] as TelemetrySample);
    if (startsRun) {
      bucket.runEnd ??= { sample, runIndex };
      runIndex += 1;
    }
  }
  return buckets;
}
