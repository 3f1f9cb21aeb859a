import { clamp } from '../math/clamp';
import { findLastIndexAtOrBefore } from '../math/findLastIndexAtOrBefore';
import type { TimeRange } from '../time/timeRange';

const MIN_SPEED = 0.25;
const MAX_SPEED = 32;

/** `speed` is event time per output time: above 1 is hyperlapse, below 1 is slow motion. */
export type SpeedRange = TimeRange & { speed: number };

export type TimeSpan = SpeedRange & { outputStartMs: number };

export type TimeMapping = {
  /** Back to back and never empty. They cover the trimmed range of event time. */
  spans: readonly [TimeSpan, ...TimeSpan[]];
  outputDurationMs: number;
};

/** `speedRanges` are clipped to `trimRange`. Where two overlap, the one that starts first applies. */
export function createTimeMapping(trimRange: TimeRange, speedRanges: readonly SpeedRange[]): TimeMapping {
  const spans: TimeSpan[] = [];
  let startMs = trimRange.startMs;
  let outputStartMs = 0;

  function appendSpan(unclippedEndMs: number, speed: number): void {
    const endMs = Math.min(unclippedEndMs, trimRange.endMs);
    if (endMs <= startMs) return;
    spans.push({ startMs, endMs, speed, outputStartMs });
    outputStartMs += (endMs - startMs) / speed;
    startMs = endMs;
  }

  for (const range of [...speedRanges].sort((first, second) => first.startMs - second.startMs)) {
    if (!(range.speed >= MIN_SPEED && range.speed <= MAX_SPEED)) {
      throw new RangeError(`speed ${range.speed} is outside ${MIN_SPEED} to ${MAX_SPEED}`);
    }
    appendSpan(range.startMs, 1);
    appendSpan(range.endMs, range.speed);
  }
  appendSpan(trimRange.endMs, 1);

  const [firstSpan = { startMs, endMs: startMs, speed: 1, outputStartMs }, ...laterSpans] = spans;
  return { spans: [firstSpan, ...laterSpans], outputDurationMs: outputStartMs };
}

/** Times outside the trimmed range give the first or last span. */
export function findSpanAtEventTime({ spans }: TimeMapping, eventTimeMs: number): TimeSpan {
  return spans[findLastIndexAtOrBefore(spans, eventTimeMs, (span) => span.startMs)] ?? spans[0];
}

/** The result is clamped to the trimmed range. */
export function mapOutputToEventTimeMs({ spans }: TimeMapping, outputTimeMs: number): number {
  const span = spans[findLastIndexAtOrBefore(spans, outputTimeMs, (item) => item.outputStartMs)] ?? spans[0];
  return clamp(span.startMs + (outputTimeMs - span.outputStartMs) * span.speed, span.startMs, span.endMs);
}

/** The result is clamped to the output's duration. */
export function mapEventToOutputTimeMs(mapping: TimeMapping, eventTimeMs: number): number {
  const span = findSpanAtEventTime(mapping, eventTimeMs);
  return span.outputStartMs + (clamp(eventTimeMs, span.startMs, span.endMs) - span.startMs) / span.speed;
}
