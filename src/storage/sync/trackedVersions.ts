import { atom } from 'jotai';
import { z } from 'zod';
import { getRecordKey, isNewerVersion, serializeRecord } from '../../../protocol/syncRecord';
import { correctEditTime, type ClockReadings } from '../../domain/sync/correctEditTime';
import { createRecordCollection } from '../records/recordCollection';
import {
  localRecordsByKeyAtom,
  localRecordSchema,
  saveLocalRecordsAtom,
  type LocalRecord,
} from './syncedCollections';

const trackedVersionSchema = z.object({
  /** The record's key. */
  id: z.string(),
  updatedAt: z.number(),
  /** The serialized record. */
  text: z.string(),
  status: z.enum(['pending', 'accepted', 'rejected']),
});

/**
 * The version of a record that sync saw last. A record that differs from it is an edit, so the queue
 * of edits follows from the records and cannot miss one. A record is always written before its
 * tracked version: a kill between the two writes only repeats work.
 */
export type TrackedVersion = z.infer<typeof trackedVersionSchema>;

export const trackedVersions = createRecordCollection({ name: 'syncVersion', schema: trackedVersionSchema });

const trackedVersionsByKeyAtom = atom(
  (get) => new Map(get(trackedVersions.allRecordsAtom).map((version) => [version.id, version])),
);

function toTrackedVersion(record: LocalRecord, status: TrackedVersion['status']): TrackedVersion {
  return { id: getRecordKey(record), updatedAt: record.updatedAt, text: serializeRecord(record), status };
}

export const editedRecordsAtom = atom((get) => {
  const versionsByKey = get(trackedVersionsByKeyAtom);
  return [...get(localRecordsByKeyAtom)]
    .filter(([key, { text }]) => versionsByKey.get(key)?.text !== text)
    .map(([, { record }]) => record);
});

export const pendingVersionsAtom = atom((get) =>
  get(trackedVersions.allRecordsAtom).filter(({ status }) => status === 'pending'),
);

export const rejectedVersionsAtom = atom((get) =>
  get(trackedVersions.allRecordsAtom).filter(({ status }) => status === 'rejected'),
);

export const unsentRecordCountAtom = atom((get) => {
  const pendingKeys = get(pendingVersionsAtom).map(({ id }) => id);
  return new Set([...pendingKeys, ...get(editedRecordsAtom).map(getRecordKey)]).size;
});

export const markVersionsPendingAtom = atom(null, (_get, set, versions: readonly TrackedVersion[]) =>
  set(
    trackedVersions.saveRecordsAtom,
    versions.map((version) => ({ ...version, status: 'pending' as const })),
  ),
);

/** A deleted record remains as a tombstone, so a tracked record is missing only if it is unreadable. */
export const restoreCorruptRecordsAtom = atom(null, (get, set) => {
  const localRecordsByKey = get(localRecordsByKeyAtom);
  const records = get(trackedVersions.allRecordsAtom)
    .filter(({ id }) => !localRecordsByKey.has(id))
    .flatMap(({ text }) => localRecordSchema.safeParse(JSON.parse(text)).data ?? []);
  set(saveLocalRecordsAtom, records);
});

/** Fixes the `updatedAt` of each edit once, so that every retry pushes the identical version. */
export const stageEditsAtom = atom(null, (get, set, clockReadings: ClockReadings) => {
  const versionsByKey = get(trackedVersionsByKeyAtom);
  const records = get(editedRecordsAtom).map((record) => {
    const previousUpdatedAt = versionsByKey.get(getRecordKey(record))?.updatedAt ?? null;
    return { ...record, updatedAt: correctEditTime(record.updatedAt, previousUpdatedAt, clockReadings) };
  });
  if (records.length === 0) return;
  set(saveLocalRecordsAtom, records);
  set(
    trackedVersions.saveRecordsAtom,
    records.map((record) => toTrackedVersion(record, 'pending')),
  );
});

/** Edits must be staged first. A record that this version of the app cannot read is skipped. */
export const applyPulledRecordsAtom = atom(null, (get, set, values: readonly unknown[]) => {
  const localRecordsByKey = get(localRecordsByKeyAtom);
  const records = values
    .flatMap((value) => localRecordSchema.safeParse(value).data ?? [])
    .filter((record) => {
      const localRecord = localRecordsByKey.get(getRecordKey(record))?.record;
      return !localRecord || !isNewerVersion(localRecord, record);
    });
  if (records.length === 0) return;
  set(saveLocalRecordsAtom, records);
  set(
    trackedVersions.saveRecordsAtom,
    records.map((record) => toTrackedVersion(record, 'accepted')),
  );
});
