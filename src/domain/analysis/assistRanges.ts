import { sumBy } from '../collections/sumBy';
import type { AssistState, TelemetryTrack } from '../telemetry/telemetrySample';
import type { TimeRange } from '../time/timeRange';

export type AssistRange = TimeRange & { assistState: AssistState };

/** Fractions of the time that has telemetry. */
export type AssistShares = Record<AssistState, number>;

/** `run` holds no gap. */
export function findAssistRanges(run: TelemetryTrack): AssistRange[] {
  const ranges: AssistRange[] = [];
  run.forEach(({ eventTimeMs, assistState }) => {
    const currentRange = ranges[ranges.length - 1];
    if (currentRange) currentRange.endMs = eventTimeMs;
    if (currentRange?.assistState !== assistState) {
      ranges.push({ assistState, startMs: eventTimeMs, endMs: eventTimeMs });
    }
  });
  return ranges.filter((range) => range.endMs > range.startMs);
}

export function sumDurationsMs(ranges: readonly TimeRange[]): number {
  return sumBy(ranges, (range) => range.endMs - range.startMs);
}

export function computeAssistShares(ranges: readonly AssistRange[]): AssistShares {
  const totalMs = sumDurationsMs(ranges);
  const shares: AssistShares = { off: 0, autosteer: 0, selfDriving: 0, cruiseControl: 0 };
  for (const range of ranges) shares[range.assistState] += (range.endMs - range.startMs) / totalMs;
  return shares;
}
