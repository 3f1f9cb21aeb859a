/** A half-open range of event time: it contains `startMs` and not `endMs`. */
export type TimeRange = { startMs: number; endMs: number };

export function isTimeInRange(timeMs: number, range: TimeRange): boolean {
  return timeMs >= range.startMs && timeMs < range.endMs;
}

export function doRangesOverlap(firstRange: TimeRange, secondRange: TimeRange): boolean {
  return firstRange.startMs < secondRange.endMs && secondRange.startMs < firstRange.endMs;
}
