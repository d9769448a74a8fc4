import { useMemo } from 'react';

import { useSessionState } from './context';

const KEY_PREFIX = 'values/';

/** JSON values, encrypted and removed at sign-out. Keys are not encrypted. Calls run in order. */
export interface UserStorage {
  getValue<Value>(key: string): Promise<Value | null>;
  setValue(key: string, value: unknown): Promise<void>;
  removeValue(key: string): Promise<void>;
}

/** Signed out, it reads null and stores nothing. */
export function useUserStorage(): UserStorage {
  const storage = useSessionState().engine?.data.storage;
  return useMemo(
    () => ({
      getValue: async <Value>(key: string) => storage?.readValue<Value>(KEY_PREFIX + key) ?? null,
      setValue: async (key, value) => storage?.writeValue(KEY_PREFIX + key, value ?? null),
      removeValue: async (key) => storage?.removeValues([KEY_PREFIX + key]),
    }),
    [storage],
  );
}
