import { z } from 'zod';
import { localTimestampSchema } from '../time/localTimestamp';
import type { TimeRange } from '../time/timeRange';
import { findSegmentAt, type EventTimeline } from './eventTimeline';
import { isVideoEventId } from './sourceEventId';

// A stored time is relative to a segment, because an import, repair or merge changes event times.
const segmentReferenceSchema = z.object({
  sourceEventId: z.string(),
  segmentTimestamp: localTimestampSchema,
});

export const storedTimeSchema = segmentReferenceSchema.extend({ atMs: z.number() });

/** `endMs` counts from the same segment as `startMs` and can pass that segment's end. */
export const storedRangeSchema = segmentReferenceSchema.extend({ startMs: z.number(), endMs: z.number() });

type SegmentReference = z.infer<typeof segmentReferenceSchema>;
export type StoredTime = z.infer<typeof storedTimeSchema>;
export type StoredRange = z.infer<typeof storedRangeSchema>;

export function toStoredTime(timeline: EventTimeline, eventTimeMs: number): StoredTime {
  const { sourceEventId, timestamp, startMs } = findSegmentAt(timeline, eventTimeMs);
  return { sourceEventId, segmentTimestamp: timestamp, atMs: Math.round(eventTimeMs - startMs) };
}

export function toStoredRange(timeline: EventTimeline, range: TimeRange): StoredRange {
  const { atMs, ...segmentReference } = toStoredTime(timeline, range.startMs);
  return { ...segmentReference, startMs: atMs, endMs: atMs + Math.round(range.endMs - range.startMs) };
}

/** Returns null if the referenced segment is not part of `timeline`. */
export function toEventTimeMs(timeline: EventTimeline, storedTime: StoredTime): number | null {
  const segmentStartMs = findSegmentStartMs(timeline, storedTime);
  return segmentStartMs === null ? null : Math.min(segmentStartMs + storedTime.atMs, timeline.durationMs);
}

/** Returns null if the referenced segment is not part of `timeline`. */
export function toEventRange(timeline: EventTimeline, storedRange: StoredRange): TimeRange | null {
  const segmentStartMs = findSegmentStartMs(timeline, storedRange);
  if (segmentStartMs === null) return null;
  return {
    startMs: Math.min(segmentStartMs + storedRange.startMs, timeline.durationMs),
    endMs: Math.min(segmentStartMs + storedRange.endMs, timeline.durationMs),
  };
}

function findSegmentStartMs(timeline: EventTimeline, reference: SegmentReference): number | null {
  // A Photos video is one segment, whose timestamp depends on the time and time zone of its import.
  const isVideo = isVideoEventId(reference.sourceEventId);
  const segment = timeline.segments.find(
    ({ sourceEventId, timestamp }) =>
      sourceEventId === reference.sourceEventId && (isVideo || timestamp === reference.segmentTimestamp),
  );
  return segment?.startMs ?? null;
}
