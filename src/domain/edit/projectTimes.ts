import type { Rect } from '../math/geometry';
import type { Camera } from '../recording/camera';
import type { EventTimeline } from '../recording/eventTimeline';
import { toEventTimeMs, toStoredTime, type StoredRange, type StoredTime } from '../recording/storedTime';
import { toLocalMs } from '../time/localTimestamp';
import type { TimeRange } from '../time/timeRange';
import type { Project, StoredMask } from './project';
import { createTimeMapping, type SpeedRange, type TimeMapping } from './timeMapping';

export type TimelineSpeedRange = SpeedRange & { id: string };

export type MaskKeyframe = { eventTimeMs: number; rect: Rect };

/** A privacy mask in event time. */
export type TimelineMask = TimeRange & { id: string; camera: Camera; keyframes: MaskKeyframe[] };

export function resolveTrimRange(project: Project, timeline: EventTimeline): TimeRange {
  const { durationMs } = timeline;
  const startMs = (project.trimStart && toEventTimeMs(timeline, project.trimStart)) ?? 0;
  const endMs = (project.trimEnd && toEventTimeMs(timeline, project.trimEnd)) ?? durationMs;
  return startMs < endMs ? { startMs, endMs } : { startMs: 0, endMs: durationMs };
}

export function setTrimRange(project: Project, timeline: EventTimeline, range: TimeRange): Project {
  const { start, end } = toStoredEnds(timeline, range);
  return { ...project, trimStart: start, trimEnd: end };
}

/** An end of `range` that is also an end of the event becomes null. */
export function toStoredEnds(timeline: EventTimeline, range: TimeRange): Pick<StoredMask, 'start' | 'end'> {
  return {
    start: range.startMs > 0 ? toStoredTime(timeline, range.startMs) : null,
    end: range.endMs < timeline.durationMs ? toStoredTime(timeline, range.endMs) : null,
  };
}

/** Ordered by `startMs`, without overlaps. */
export function resolveSpeedRanges(project: Project, timeline: EventTimeline): TimelineSpeedRange[] {
  const ranges = project.speedRanges
    .flatMap(({ id, speed, ...storedRange }) => {
      const range = locateRange(timeline, storedRange);
      return range ? [{ id, speed, ...range }] : [];
    })
    .sort((first, second) => first.startMs - second.startMs);
  // Ranges of two events can overlap once the events are merged.
  let previousEndMs = 0;
  return ranges.flatMap((range) => {
    const startMs = Math.max(range.startMs, previousEndMs);
    previousEndMs = Math.max(previousEndMs, range.endMs);
    return startMs < range.endMs ? [{ ...range, startMs }] : [];
  });
}

export function getProjectTimeMapping(project: Project, timeline: EventTimeline): TimeMapping {
  return createTimeMapping(resolveTrimRange(project, timeline), resolveSpeedRanges(project, timeline));
}

export function resolveMasks(project: Project, timeline: EventTimeline): TimelineMask[] {
  return project.masks.flatMap((mask) => {
    const { id, camera, keyframes: storedKeyframes } = mask;
    const range = locateMaskRange(timeline, mask);
    const keyframes = storedKeyframes
      .map((keyframe) => ({ eventTimeMs: locateTime(timeline, keyframe), rect: keyframe.rect }))
      .sort((first, second) => first.eventTimeMs - second.eventTimeMs);
    return range ? [{ id, camera, keyframes, ...range }] : [];
  });
}

function clipToTimeline({ durationMs }: EventTimeline, range: TimeRange): TimeRange | null {
  const startMs = Math.max(range.startMs, 0);
  // Stored times are whole milliseconds, and a range that was drawn to the end must include the last frame.
  const endMs = durationMs - range.endMs < 1 ? durationMs : range.endMs;
  return startMs < endMs ? { startMs, endMs } : null;
}

/** Returns the part of `storedRange` that lies in `timeline`, or null. */
export function locateRange(timeline: EventTimeline, storedRange: StoredRange): TimeRange | null {
  const segmentStartMs = locateTime(timeline, { ...storedRange, atMs: 0 });
  return clipToTimeline(timeline, {
    startMs: segmentStartMs + storedRange.startMs,
    endMs: segmentStartMs + storedRange.endMs,
  });
}

/** Returns the part of the mask's range that lies in `timeline`, or null. */
export function locateMaskRange(timeline: EventTimeline, { start, end }: StoredMask): TimeRange | null {
  return clipToTimeline(timeline, {
    startMs: start ? locateTime(timeline, start) : 0,
    endMs: end ? locateTime(timeline, end) : timeline.durationMs,
  });
}

/**
 * A time in a segment that a split removed is located by the wall clock, outside the timeline, so that
 * a mask or speed range that spanned the split still applies to both parts.
 */
export function locateTime(timeline: EventTimeline, storedTime: StoredTime): number {
  const segmentStartMs = toEventTimeMs(timeline, { ...storedTime, atMs: 0 });
  if (segmentStartMs !== null) return segmentStartMs + storedTime.atMs;
  const { segments } = timeline;
  const nearestSegment =
    segments.findLast(({ timestamp }) => timestamp <= storedTime.segmentTimestamp) ?? segments[0];
  if (!nearestSegment) throw new RangeError('timeline has no segment');
  const offsetMs = toLocalMs(storedTime.segmentTimestamp) - toLocalMs(nearestSegment.timestamp);
  return nearestSegment.startMs + offsetMs + storedTime.atMs;
}
