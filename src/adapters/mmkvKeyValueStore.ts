import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '../services/keyValueStore';

export function createMmkvKeyValueStore(): KeyValueStore {
  const storage = createMMKV({ id: 'records' });
  return {
    getString: (key) => storage.getString(key),
    setString: (key, value) => storage.set(key, value),
    removeKey: (key) => void storage.remove(key),
    listKeys: () => storage.getAllKeys(),
  };
}
