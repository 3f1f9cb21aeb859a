import { z } from 'zod';
import type { KeyValueStore } from '../../services/keyValueStore';

/** A record is stored as the JSON text `{"version": …, "data": …}`. */
export type RecordFormat<Value> = {
  /** The storage key, or the key prefix of a collection. It never changes. */
  name: string;
  schema: z.ZodType<Value>;
  /** Element `n` converts the data of version `n + 1` to version `n + 2`. */
  migrations?: readonly ((data: unknown) => unknown)[];
};

export type ReadResult<Value> = { status: 'ok'; value: Value } | { status: 'absent' } | { status: 'corrupt' };

const QUARANTINE_KEY_PREFIX = 'quarantine/';

const envelopeSchema = z.compile(z.object({ version: z.int().min(1), data: z.unknown() }));

function getCurrentVersion(format: RecordFormat<unknown>): number {
  return (format.migrations?.length ?? 0) + 1;
}

/** A record that a later app version wrote counts as corrupt, so it is preserved. */
export function readRecord<Value>(
  store: KeyValueStore,
  format: RecordFormat<Value>,
  key: string,
): ReadResult<Value> {
  const text = store.getString(key);
  if (text === undefined) return { status: 'absent' };
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > getCurrentVersion(format)) return { status: 'corrupt' };
    const pendingMigrations = format.migrations?.slice(version - 1) ?? [];
    const migratedData = pendingMigrations.reduce((currentData, migrate) => migrate(currentData), data);
    return { status: 'ok', value: format.schema.parse(migratedData) };
  } catch {
    return { status: 'corrupt' };
  }
}

/** Throws, and stores nothing, if `value` would not be readable again. */
export function writeRecord<Value>(
  store: KeyValueStore,
  format: RecordFormat<Value>,
  key: string,
  value: Value,
): void {
  const text = JSON.stringify({ version: getCurrentVersion(format), data: format.schema.parse(value) });
  quarantineIfCorrupt(store, format, key);
  store.setString(key, text);
}

export function removeRecord<Value>(store: KeyValueStore, format: RecordFormat<Value>, key: string): void {
  quarantineIfCorrupt(store, format, key);
  store.removeKey(key);
}

/** Copies unreadable text to a key that is never reused, so that support can still recover it. */
function quarantineIfCorrupt<Value>(store: KeyValueStore, format: RecordFormat<Value>, key: string): void {
  const text = store.getString(key);
  if (text === undefined || readRecord(store, format, key).status !== 'corrupt') return;
  let copyIndex = 0;
  while (store.getString(`${QUARANTINE_KEY_PREFIX}${key}/${copyIndex}`) !== undefined) copyIndex += 1;
  store.setString(`${QUARANTINE_KEY_PREFIX}${key}/${copyIndex}`, text);
}
