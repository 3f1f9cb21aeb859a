import { atom, type Getter } from 'jotai';
import { z } from 'zod';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import { getSourceEventIds } from '../../domain/recording/timelineIds';
import { getRecordedRange, trimSnapshots } from '../../domain/vehicleData/eventSnapshots';
import {
  vehicleDataSnapshotSchema,
  type VehicleDataSnapshot,
} from '../../domain/vehicleData/vehicleDataSnapshot';
import { createRecordCollection } from '../records/recordCollection';

/** `id` is a source event's id, so that the cache survives a merge and a split. */
export const snapshotCache = createRecordCollection({
  name: 'vehicleDataSnapshots',
  schema: z.object({ id: z.string(), snapshots: z.array(vehicleDataSnapshotSchema) }),
});

/** Ordered by `epochMs`. Adjacent source events share the snapshots near their boundary. */
export function readCachedSnapshots(get: Getter, timeline: EventTimeline): VehicleDataSnapshot[] {
  const snapshots = getSourceEventIds(timeline).flatMap(
    (id) => get(snapshotCache.getRecordAtom(id))?.snapshots ?? [],
  );
  const snapshotsByTime = new Map(snapshots.map((snapshot) => [snapshot.epochMs, snapshot]));
  return [...snapshotsByTime.values()].sort((first, second) => first.epochMs - second.epochMs);
}

export const cacheSnapshotsAtom = atom(
  null,
  (_get, set, timeline: EventTimeline, snapshots: readonly VehicleDataSnapshot[]) => {
    const records = getSourceEventIds(timeline).map((id) => {
      const segments = timeline.segments.filter(({ sourceEventId }) => sourceEventId === id);
      return { id, snapshots: trimSnapshots(snapshots, getRecordedRange({ ...timeline, segments })) };
    });
    set(snapshotCache.saveRecordsAtom, records);
  },
);

export const clearSnapshotCacheAtom = atom(null, (get, set) => {
  const eventIds = get(snapshotCache.allRecordsAtom).map(({ id }) => id);
  set(snapshotCache.deleteRecordsAtom, eventIds);
});
