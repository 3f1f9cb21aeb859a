import type { KeyValueStore } from '../../src/services/keyValueStore';

export function createMemoryKeyValueStore(initialValues: Record<string, string> = {}): KeyValueStore {
  const valuesByKey = new Map(Object.entries(initialValues));
  return {
    getString: (key) => valuesByKey.get(key),
    setString: (key, value) => void valuesByKey.set(key, value),
    removeKey: (key) => void valuesByKey.delete(key),
    listKeys: () => [...valuesByKey.keys()],
  };
}
