import { clamp } from '../math/clamp';
import type { TimeScale } from '../playback/timeScale';
import type { EventTimeline } from '../recording/eventTimeline';
import { toStoredRange } from '../recording/storedTime';
import { isTimeInRange, type TimeRange } from '../time/timeRange';
import { SNAP_DISTANCE } from './dragRect';
import type { Project } from './project';
import { resolveSpeedRanges, resolveTrimRange, type TimelineSpeedRange } from './projectTimes';

const MIN_RANGE_DURATION_MS = 500;

const DEFAULT_SPEED = 8;
const DEFAULT_SPEED_RANGE_DURATION_MS = 10_000;

export type RangeEdge = 'startMs' | 'endMs';

/** Snaps a dragged handle to the playhead or to round times: seconds, or tenths where a second is wide. */
export function snapHandleTime(timeMs: number, playheadMs: number, { range, width }: TimeScale): number {
  'worklet';
  const snapDistanceMs = (SNAP_DISTANCE * (range.endMs - range.startMs)) / width;
  if (timeMs <= range.startMs || timeMs >= range.endMs)
    return timeMs <= range.startMs ? range.startMs : range.endMs;
  if (Math.abs(timeMs - playheadMs) <= snapDistanceMs) return playheadMs;
  const stepMs = snapDistanceMs >= 500 ? 1000 : 100;
  return Math.round(timeMs / stepMs) * stepMs;
}

/** Moves one edge within `limits`. It stops `MIN_RANGE_DURATION_MS` before the other edge. */
export function moveRangeEdge(
  range: TimeRange,
  edge: RangeEdge,
  timeMs: number,
  limits: TimeRange,
): TimeRange {
  const { startMs, endMs } = range;
  return edge === 'startMs'
    ? { startMs: Math.max(Math.min(timeMs, endMs - MIN_RANGE_DURATION_MS), limits.startMs), endMs }
    : { startMs, endMs: clamp(timeMs, startMs + MIN_RANGE_DURATION_MS, limits.endMs) };
}

/** Like `moveRangeEdge`, but an edge that is set beyond the other one sends that one to its limit. */
export function setRangeEdge(
  range: TimeRange,
  edge: RangeEdge,
  timeMs: number,
  limits: TimeRange,
): TimeRange {
  const isBeyondOtherEdge = edge === 'startMs' ? timeMs >= range.endMs : timeMs <= range.startMs;
  return moveRangeEdge(isBeyondOtherEdge ? limits : range, edge, timeMs, limits);
}

/** Returns the range around `eventTimeMs` that no speed range except `ignoredId` occupies. */
export function findFreeRange(
  project: Project,
  timeline: EventTimeline,
  eventTimeMs: number,
  ignoredId?: string,
): TimeRange | null {
  const ranges = resolveSpeedRanges(project, timeline).filter(({ id }) => id !== ignoredId);
  if (ranges.some((range) => isTimeInRange(eventTimeMs, range))) return null;
  return {
    startMs: ranges.findLast(({ endMs }) => endMs <= eventTimeMs)?.endMs ?? 0,
    endMs: ranges.find(({ startMs }) => startMs > eventTimeMs)?.startMs ?? timeline.durationMs,
  };
}

/** Returns a range that starts at `eventTimeMs` or as near as the trim allows, or null without room for one. */
export function proposeSpeedRange(
  project: Project,
  timeline: EventTimeline,
  eventTimeMs: number,
  id: string,
): TimelineSpeedRange | null {
  const trimRange = resolveTrimRange(project, timeline);
  const anchorMs = clamp(eventTimeMs, trimRange.startMs, trimRange.endMs - 1);
  const freeRange = findFreeRange(project, timeline, anchorMs);
  if (!freeRange) return null;
  const earliestMs = Math.max(freeRange.startMs, trimRange.startMs);
  const latestMs = Math.min(freeRange.endMs, trimRange.endMs);
  if (latestMs - earliestMs < MIN_RANGE_DURATION_MS) return null;
  const isNearEnd = latestMs - anchorMs < MIN_RANGE_DURATION_MS;
  const startMs = isNearEnd ? Math.max(latestMs - DEFAULT_SPEED_RANGE_DURATION_MS, earliestMs) : anchorMs;
  return {
    id,
    speed: DEFAULT_SPEED,
    startMs,
    endMs: Math.min(startMs + DEFAULT_SPEED_RANGE_DURATION_MS, latestMs),
  };
}

export function removeSpeedRange(project: Project, id: string): Project {
  return { ...project, speedRanges: project.speedRanges.filter((range) => range.id !== id) };
}

/** Adds `range`, or replaces the one with its `id`. */
export function putSpeedRange(project: Project, timeline: EventTimeline, range: TimelineSpeedRange): Project {
  const storedRange = { ...toStoredRange(timeline, range), id: range.id, speed: range.speed };
  return { ...project, speedRanges: [...removeSpeedRange(project, range.id).speedRanges, storedRange] };
}
