import { atom, type WritableAtom } from 'jotai';
import { getServices } from '../../services/services';
import { readRecord, writeRecord, type RecordFormat } from './recordFormat';

/** Returns an atom that is read on first use and stored on every write. A failed write throws. */
export function createRecordAtom<Value>(
  format: RecordFormat<Value>,
  defaultValue: Value,
): WritableAtom<Value, [Value], void> {
  const writtenValueAtom = atom<{ value: Value } | null>(null);
  return atom(
    (get) => {
      const writtenValue = get(writtenValueAtom);
      if (writtenValue) return writtenValue.value;
      const result = readRecord(getServices(get).keyValueStore, format, format.name);
      return result.status === 'ok' ? result.value : defaultValue;
    },
    (get, set, value: Value) => {
      writeRecord(getServices(get).keyValueStore, format, format.name, value);
      set(writtenValueAtom, { value });
    },
  );
}
