import { clamp } from '../math/clamp';
import type { TimeRange } from '../time/timeRange';

/** Maps `range` linearly onto `width` points. */
export type TimeScale = { range: TimeRange; width: number };

/** At this zoom a frame is about 10 points wide on a phone. */
const MIN_VISIBLE_DURATION_MS = 1_000;
/** Where a running playhead continues after it has left the visible range. */
const PAGE_LEAD_FRACTION = 0.1;

export function convertTimeToX({ range, width }: TimeScale, eventTimeMs: number): number {
  'worklet';
  return ((eventTimeMs - range.startMs) / Math.max(range.endMs - range.startMs, 1)) * width;
}

/** Returns whole milliseconds. */
export function convertXToTime({ range, width }: TimeScale, x: number): number {
  'worklet';
  return Math.round(range.startMs + (x / Math.max(width, 1)) * (range.endMs - range.startMs));
}

/** Returns the range of `spanMs` inside the event that has `anchorMs` at `anchorFraction` of its width. */
export function computeVisibleRange(
  spanMs: number,
  anchorMs: number,
  anchorFraction: number,
  durationMs: number,
): TimeRange {
  const clampedSpanMs = clamp(spanMs, MIN_VISIBLE_DURATION_MS, durationMs);
  const startMs = clamp(anchorMs - anchorFraction * clampedSpanMs, 0, durationMs - clampedSpanMs);
  return { startMs, endMs: startMs + clampedSpanMs };
}

/** Returns `range` itself if it holds the playhead. A drag pushes it along; anything else turns a page. */
export function followPlayhead(
  range: TimeRange,
  eventTimeMs: number,
  isScrubbing: boolean,
  durationMs: number,
): TimeRange {
  if (eventTimeMs >= range.startMs && eventTimeMs <= range.endMs) return range;
  const isAfterEnd = eventTimeMs > range.endMs;
  const pageFraction = isAfterEnd ? PAGE_LEAD_FRACTION : 0.5;
  const anchorFraction = isScrubbing ? Number(isAfterEnd) : pageFraction;
  return computeVisibleRange(range.endMs - range.startMs, eventTimeMs, anchorFraction, durationMs);
}

/** Returns the part of `range` that lies on the scale, or null if there is none. */
export function getVisibleSpan(scale: TimeScale, range: TimeRange): { x: number; width: number } | null {
  const x = Math.max(convertTimeToX(scale, range.startMs), 0);
  const width = Math.min(convertTimeToX(scale, range.endMs), scale.width) - x;
  return width > 0 ? { x, width } : null;
}
