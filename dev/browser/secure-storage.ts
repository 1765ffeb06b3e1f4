import type { KeyValueStorage, SecureStorage } from '../../src/services/device/storage';

const KEY_PREFIX = 'secure/';

/** Keeps values unencrypted in `storage`, so that the token survives a reload. */
export function createBrowserSecureStorage(storage: KeyValueStorage): SecureStorage {
  return {
    async getItem(key) {
      const [entry] = await storage.multiGet([KEY_PREFIX + key]);
      return entry?.[1] ?? null;
    },
    setItem: (key, value) => storage.multiSet([[KEY_PREFIX + key, value]]),
    removeItem: (key) => storage.multiRemove([KEY_PREFIX + key]),
  };
}
