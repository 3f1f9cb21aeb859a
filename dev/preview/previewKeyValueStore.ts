import { delMany, entries, setMany } from 'idb-keyval';
import type { KeyValueStore } from '../../src/services/keyValueStore';

const CHECKPOINT_WRITE_COUNT = 200;
/** The value of a removed key. */
const TOMBSTONE = '\0';

/**
 * Local storage is synchronous but holds 5 MB, and IndexedDB is large but asynchronous. Each write therefore
 * goes to `journal`, which is in local storage, and a checkpoint moves the journal's entries to IndexedDB.
 */
export async function openPreviewKeyValueStore(journal: KeyValueStore): Promise<KeyValueStore> {
  const readJournal = (): [string, string][] =>
    journal.listKeys().map((key) => [key, journal.getString(key) ?? TOMBSTONE]);
  const valuesByKey = new Map([...(await entries<string, string>()), ...readJournal()]);
  let writeCount = journal.listKeys().length;
  let isCheckpointRunning = false;

  async function writeCheckpoint(): Promise<void> {
    const journalEntries = readJournal();
    writeCount = 0;
    await setMany(journalEntries);
    await delMany(journalEntries.filter(([, value]) => value === TOMBSTONE).map(([key]) => key));
    for (const [key, value] of journalEntries) {
      if (valuesByKey.get(key) === value) journal.removeKey(key);
    }
  }

  function setString(key: string, value: string): void {
    journal.setString(key, value);
    valuesByKey.set(key, value);
    writeCount += 1;
    if (writeCount < CHECKPOINT_WRITE_COUNT || isCheckpointRunning) return;
    isCheckpointRunning = true;
    void writeCheckpoint().finally(() => (isCheckpointRunning = false));
  }

  function getString(key: string): string | undefined {
    const value = valuesByKey.get(key);
    return value === TOMBSTONE ? undefined : value;
  }

  return {
    getString,
    setString,
    removeKey: (key) => setString(key, TOMBSTONE),
    listKeys: () => [...valuesByKey.keys()].filter((key) => getString(key) !== undefined),
  };
}
