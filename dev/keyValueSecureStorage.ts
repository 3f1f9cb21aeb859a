import type { KeyValueStore } from '../src/services/keyValueStore';
import type { SecureStorage } from '../src/services/secureStorage';

/** Stores secrets unencrypted, which is acceptable only in development and tests. */
export function createKeyValueSecureStorage(store: KeyValueStore): SecureStorage {
  return {
    getSecret: async (key) => store.getString(`secret/${key}`) ?? null,
    setSecret: async (key, value) => store.setString(`secret/${key}`, value),
    deleteSecret: async (key) => store.removeKey(`secret/${key}`),
  };
}
