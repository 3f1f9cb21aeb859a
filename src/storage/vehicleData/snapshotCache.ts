import { atom } from 'jotai';
import { z } from 'zod';
import { vehicleDataSnapshotSchema } from '../../domain/vehicleData/vehicleDataSnapshot';
import { createRecordCollection } from '../records/recordCollection';

/** `id` is the event's id. */
export const snapshotCache = createRecordCollection({
  name: 'vehicleDataSnapshots',
  schema: z.object({ id: z.string(), snapshots: z.array(vehicleDataSnapshotSchema) }),
});

export const clearSnapshotCacheAtom = atom(null, (get, set) => {
  const eventIds = get(snapshotCache.allRecordsAtom).map(({ id }) => id);
  set(snapshotCache.deleteRecordsAtom, eventIds);
});
