import type { KeyValueStorage, SecureStorage } from '@/services/types';

export interface FakeSecureStorage extends SecureStorage {
  values: Map<string, string>;
}

export interface FakeKeyValueStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** While set, `multiSet` rejects with this error and stores nothing, as on a full disk. */
  writeError: Error | null;
}

const SECURE_KEY_PATTERN = /^[\w.-]+$/;

/** Rejects the same keys as expo-secure-store. */
export function createFakeSecureStorage(): FakeSecureStorage {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(validateSecureKey(key)) ?? null,
    async setItem(key, value) {
      values.set(validateSecureKey(key), value);
    },
    async removeItem(key) {
      values.delete(validateSecureKey(key));
    },
  };
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const values = new Map<string, string>();
  const storage: FakeKeyValueStorage = {
    values,
    writeError: null,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null] as const),
    async multiSet(entries) {
      if (storage.writeError) throw storage.writeError;
      for (const [key, value] of entries) values.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) values.delete(key);
    },
  };
  return storage;
}

function validateSecureKey(key: string): string {
  if (!SECURE_KEY_PATTERN.test(key)) {
    throw new Error(`key=${key} does not match ${SECURE_KEY_PATTERN}`);
  }
  return key;
}
