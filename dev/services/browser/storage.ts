import type { KeyValueStorage, SecureStorage } from '@/services/types';

import { openObjectStore } from './indexed-db';

const SECURE_KEY_PREFIX = 'dirhami.secure.';

/** A browser has no keychain, so these values are stored unprotected. */
export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
};

/** Uses IndexedDB because a large account exceeds the 5 MB limit of localStorage. */
export function createBrowserKeyValueStorage(): KeyValueStorage {
  const runTransaction = openObjectStore('dirhami-key-values');
  return {
    async getAllKeys() {
      const request = await runTransaction('readonly', (store) => store.getAllKeys());
      return request.result.map(String);
    },
    async multiGet(keys) {
      const reads = await runTransaction('readonly', (store) =>
        keys.map((key) => ({ key, request: store.get(key) })),
      );
      return reads.map(({ key, request }) => [key, request.result ?? null] as const);
    },
    multiSet: (entries) =>
      runTransaction('readwrite', (store) => {
        for (const [key, value] of entries) store.put(value, key);
      }),
    multiRemove: (keys) =>
      runTransaction('readwrite', (store) => {
        for (const key of keys) store.delete(key);
      }),
  };
}
