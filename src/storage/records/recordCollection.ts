import { atom, type Atom, type WritableAtom } from 'jotai';
import { atomFamily } from 'jotai-family';
import { getServices } from '../../services/services';
import { readRecord, removeRecord, writeRecord, type ReadResult, type RecordFormat } from './recordFormat';

export type RecordCollection<Value> = {
  /** Reads one record and no other. The value is null if it is absent or corrupt. */
  getRecordAtom: (id: string) => Atom<Value | null>;
  /** Every readable record, in no particular order. */
  allRecordsAtom: Atom<Value[]>;
  corruptIdsAtom: Atom<string[]>;
  /** Stores the records in order. A failed write throws and keeps the earlier ones. */
  saveRecordsAtom: WritableAtom<null, [records: readonly Value[]], void>;
  deleteRecordsAtom: WritableAtom<null, [ids: readonly string[]], void>;
};

/** Stores each record under the key `<name>/<id>`, so that one corrupt record affects no other. */
export function createRecordCollection<Value extends { id: string }>(
  format: RecordFormat<Value>,
): RecordCollection<Value> {
  const keyPrefix = `${format.name}/`;
  const revisionAtom = atom(0);

  // The cache is mutated in place and `revisionAtom` signals the change, so a write does not copy it.
  const cacheAtom = atom((get) => {
    const { keyValueStore } = getServices(get);
    const resultsById = new Map<string, ReadResult<Value>>();
    let isComplete = false;

    function readById(id: string): ReadResult<Value> {
      const result = resultsById.get(id) ?? readRecord(keyValueStore, format, keyPrefix + id);
      resultsById.set(id, result);
      return result;
    }

    function readAll(): ReadonlyMap<string, ReadResult<Value>> {
      for (const key of isComplete ? [] : keyValueStore.listKeys()) {
        if (key.startsWith(keyPrefix)) readById(key.slice(keyPrefix.length));
      }
      isComplete = true;
      return resultsById;
    }

    return { keyValueStore, resultsById, readById, readAll };
  });

  const currentCacheAtom = atom((get) => ({ ...get(cacheAtom), revision: get(revisionAtom) }));

  return {
    getRecordAtom: atomFamily((id: string) =>
      atom((get) => {
        const result = get(currentCacheAtom).readById(id);
        return result.status === 'ok' ? result.value : null;
      }),
    ),
    allRecordsAtom: atom((get) => {
      const records: Value[] = [];
      for (const result of get(currentCacheAtom).readAll().values()) {
        if (result.status === 'ok') records.push(result.value);
      }
      return records;
    }),
    corruptIdsAtom: atom((get) =>
      [...get(currentCacheAtom).readAll()]
        .filter(([, result]) => result.status === 'corrupt')
        .map(([id]) => id),
    ),
    saveRecordsAtom: atom(null, (get, set, records) => {
      const { keyValueStore, resultsById } = get(cacheAtom);
      try {
        for (const record of records) {
          writeRecord(keyValueStore, format, keyPrefix + record.id, record);
          resultsById.set(record.id, { status: 'ok', value: record });
        }
      } finally {
        set(revisionAtom, (revision) => revision + 1);
      }
    }),
    deleteRecordsAtom: atom(null, (get, set, ids) => {
      const { keyValueStore, resultsById } = get(cacheAtom);
      try {
        for (const id of ids) {
          removeRecord(keyValueStore, format, keyPrefix + id);
          resultsById.delete(id);
        }
      } finally {
        set(revisionAtom, (revision) => revision + 1);
      }
    }),
  };
}
