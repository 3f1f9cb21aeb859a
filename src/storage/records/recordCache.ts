import type { KeyValueStore } from '../../services/keyValueStore';
import { readRecord, removeRecord, writeRecord, type RecordFormat } from './recordFormat';

export type CollectionFormat<Value> = RecordFormat<Value> & {
  /** The keys under which `findRecords` finds a record. */
  listIndexKeys?: (record: Value) => readonly string[];
};

export type RecordCache<Value> = {
  getRecord(id: string): Value | null;
  listRecords(): Value[];
  listCorruptIds(): string[];
  findRecords(indexKey: string): readonly Value[];
  saveRecord(record: Value): void;
  deleteRecord(id: string): void;
};

/** Reads each record of a collection at most once. A write takes constant time, the index included. */
export function createRecordCache<Value extends { id: string }>(
  keyValueStore: KeyValueStore,
  format: CollectionFormat<Value>,
): RecordCache<Value> {
  const keyPrefix = `${format.name}/`;
  const recordsById = new Map<string, Value>();
  const recordsByIndexKey = new Map<string, Value[]>();
  const corruptIds = new Set<string>();
  let isComplete = false;

  function addEntry(id: string, record: Value): void {
    recordsById.set(id, record);
    for (const key of format.listIndexKeys?.(record) ?? []) {
      const records = recordsByIndexKey.get(key);
      recordsByIndexKey.set(key, records ? [...records, record] : [record]);
    }
  }

  function removeFromIndex(id: string): void {
    const record = recordsById.get(id);
    for (const key of (record && format.listIndexKeys?.(record)) ?? []) {
      recordsByIndexKey.set(key, recordsByIndexKey.get(key)?.filter((other) => other !== record) ?? []);
    }
  }

  function loadRecord(id: string): void {
    if (recordsById.has(id) || corruptIds.has(id)) return;
    const result = readRecord(keyValueStore, format, keyPrefix + id);
    if (result.status === 'ok') addEntry(id, result.value);
    if (result.status === 'corrupt') corruptIds.add(id);
  }

  function loadAllRecords(): void {
    if (isComplete) return;
    for (const key of keyValueStore.listKeys()) {
      if (key.startsWith(keyPrefix)) loadRecord(key.slice(keyPrefix.length));
    }
    isComplete = true;
  }

  return {
    getRecord(id) {
      if (!isComplete) loadRecord(id);
      return recordsById.get(id) ?? null;
    },
    listRecords() {
      loadAllRecords();
      return Array.from(recordsById.values());
    },
    listCorruptIds() {
      loadAllRecords();
      return [...corruptIds];
    },
    findRecords(indexKey) {
      loadAllRecords();
      return recordsByIndexKey.get(indexKey) ?? [];
    },
    saveRecord(record) {
      writeRecord(keyValueStore, format, keyPrefix + record.id, record);
      corruptIds.delete(record.id);
      removeFromIndex(record.id);
      addEntry(record.id, record);
    },
    deleteRecord(id) {
      removeRecord(keyValueStore, format, keyPrefix + id);
      corruptIds.delete(id);
      removeFromIndex(id);
      recordsById.delete(id);
    },
  };
}
