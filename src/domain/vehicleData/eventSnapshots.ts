import { findLastIndexAtOrBefore } from '../math/findLastIndexAtOrBefore';
import { getLocalMsAt, type EventTimeline } from '../recording/eventTimeline';
import { convertLocalToEpochMs, toLocalMs } from '../time/localTimestamp';
import {
  findNearestSnapshot,
  MAX_SNAPSHOT_DISTANCE_MS,
  type EpochRange,
  type VehicleDataSnapshot,
} from './vehicleDataSnapshot';

export function findSnapshotAt(
  snapshots: readonly VehicleDataSnapshot[],
  timeline: EventTimeline,
  eventTimeMs: number,
): VehicleDataSnapshot | null {
  const epochMs = convertLocalToEpochMs(getLocalMsAt(timeline, eventTimeMs), timeline.utcOffsetMinutes);
  return findNearestSnapshot(snapshots, epochMs);
}

export function getRecordedRange({
  segments,
  utcOffsetMinutes,
}: Pick<EventTimeline, 'segments' | 'utcOffsetMinutes'>): EpochRange {
  const range = { startEpochMs: Infinity, endEpochMs: -Infinity };
  for (const { timestamp, durationMs } of segments) {
    const startEpochMs = convertLocalToEpochMs(toLocalMs(timestamp), utcOffsetMinutes);
    range.startEpochMs = Math.min(range.startEpochMs, startEpochMs);
    range.endEpochMs = Math.max(range.endEpochMs, Math.ceil(startEpochMs + durationMs));
  }
  return range;
}

/** Returns the range of every snapshot that can match a time in `recordedRange`. */
export function getMatchableRange(recordedRange: EpochRange): EpochRange {
  return {
    startEpochMs: recordedRange.startEpochMs - MAX_SNAPSHOT_DISTANCE_MS,
    endEpochMs: recordedRange.endEpochMs + MAX_SNAPSHOT_DISTANCE_MS,
  };
}

/** Keeps the snapshots within `recordedRange` and the nearest one on each side; no other can match. */
export function trimSnapshots(
  snapshots: readonly VehicleDataSnapshot[],
  recordedRange: EpochRange,
): VehicleDataSnapshot[] {
  const findIndex = (epochMs: number): number =>
    findLastIndexAtOrBefore(snapshots, epochMs, (snapshot) => snapshot.epochMs);
  return snapshots.slice(
    Math.max(findIndex(recordedRange.startEpochMs), 0),
    findIndex(recordedRange.endEpochMs) + 2,
  );
}
