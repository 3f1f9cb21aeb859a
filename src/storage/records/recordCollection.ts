import { atom, type Atom, type WritableAtom } from 'jotai';
import { atomFamily } from 'jotai-family';
import { getServices } from '../../services/services';
import { createRecordCache, type CollectionFormat, type RecordCache } from './recordCache';

export type RecordCollection<Value> = {
  /** Reads one record and no other. The value is null if it is absent or corrupt. */
  getRecordAtom: (id: string) => Atom<Value | null>;
  /** Every readable record, in no particular order. */
  allRecordsAtom: Atom<Value[]>;
  corruptIdsAtom: Atom<string[]>;
  /** A live view of the records. The atom has a new value after each write. */
  indexAtom: Atom<Pick<RecordCache<Value>, 'findRecords' | 'listRecords'>>;
  /** Stores the records in order. A failed write throws and keeps the earlier ones. */
  saveRecordsAtom: WritableAtom<null, [records: readonly Value[]], void>;
  deleteRecordsAtom: WritableAtom<null, [ids: readonly string[]], void>;
};

/** Stores each record under the key `<name>/<id>`, so that one corrupt record affects no other. */
export function createRecordCollection<Value extends { id: string }>(
  format: CollectionFormat<Value>,
): RecordCollection<Value> {
  // The cache is mutated in place and `revisionAtom` signals the change, so a write does not copy it.
  const cacheAtom = atom((get) => createRecordCache(getServices(get).keyValueStore, format));
  const revisionAtom = atom(0);
  const currentCacheAtom = atom((get) => ({ ...get(cacheAtom), revision: get(revisionAtom) }));

  return {
    getRecordAtom: atomFamily((id: string) => atom((get) => get(currentCacheAtom).getRecord(id))),
    allRecordsAtom: atom((get) => get(currentCacheAtom).listRecords()),
    corruptIdsAtom: atom((get) => get(currentCacheAtom).listCorruptIds()),
    indexAtom: currentCacheAtom,
    saveRecordsAtom: atom(null, (get, set, records) => {
      try {
        records.forEach(get(cacheAtom).saveRecord);
      } finally {
        set(revisionAtom, (revision) => revision + 1);
      }
    }),
    deleteRecordsAtom: atom(null, (get, set, ids) => {
      try {
        ids.forEach(get(cacheAtom).deleteRecord);
      } finally {
        set(revisionAtom, (revision) => revision + 1);
      }
    }),
  };
}
