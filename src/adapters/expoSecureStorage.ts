import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { SecureStorage } from '../services/secureStorage';

// Background work reads secrets while the phone is locked, and a device token must not move to another phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const expoSecureStorage: SecureStorage = {
  getSecret: (key) => getItemAsync(key, OPTIONS),
  setSecret: (key, value) => setItemAsync(key, value, OPTIONS),
  deleteSecret: (key) => deleteItemAsync(key, OPTIONS),
};
