import { clamp } from '../math/clamp';
import type { Camera } from '../recording/camera';
import type { EventTimeline, TimelineSegment } from '../recording/eventTimeline';
import { doRangesOverlap, type TimeRange } from '../time/timeRange';

export type EvidenceSelection = { range: TimeRange; cameras: readonly Camera[]; hasViewingCopy: boolean };

const DEFAULT_RANGE_MS = 60_000;

/** Returns one minute around `eventTimeMs`, moved as far as it takes to lie inside the event. */
export function getRangeAround({ durationMs }: EventTimeline, eventTimeMs: number): TimeRange {
  const startMs = clamp(eventTimeMs - DEFAULT_RANGE_MS / 2, 0, Math.max(durationMs - DEFAULT_RANGE_MS, 0));
  return { startMs, endMs: Math.min(startMs + DEFAULT_RANGE_MS, durationMs) };
}

/** A segment without a readable clip has no duration, and belongs to every range that touches it. */
export function listSegmentsInRange({ segments }: EventTimeline, range: TimeRange): TimelineSegment[] {
  return segments.filter(({ startMs, durationMs }) =>
    durationMs === 0
      ? startMs >= range.startMs && startMs <= range.endMs
      : doRangesOverlap(range, { startMs, endMs: startMs + durationMs }),
  );
}

/** Probing and repair change durations. Returns the range of `timeline` that covers the same segments. */
export function convertRange(
  range: TimeRange,
  previousTimeline: EventTimeline,
  timeline: EventTimeline,
): TimeRange {
  const previousSegments = listSegmentsInRange(previousTimeline, range);
  const segments = timeline.segments.filter(({ sourceEventId, timestamp }) =>
    previousSegments.some((item) => item.sourceEventId === sourceEventId && item.timestamp === timestamp),
  );
  const [previousFirst, previousLast] = [previousSegments[0], previousSegments.at(-1)];
  const [first, last] = [segments[0], segments.at(-1)];
  if (!previousFirst || !previousLast || !first || !last) {
    throw new RangeError(`timeline has no segment of range ${range.startMs} to ${range.endMs}`);
  }
  const startOffsetMs = range.startMs - previousFirst.startMs;
  const endOffsetMs = range.endMs - previousLast.startMs;
  const isLastSegmentWhole = endOffsetMs >= Math.min(previousLast.durationMs, last.durationMs);
  return {
    startMs: first.startMs + Math.min(startOffsetMs, Math.max(first.durationMs - 1, 0)),
    endMs: last.startMs + (isLastSegmentWhole ? last.durationMs : endOffsetMs),
  };
}
