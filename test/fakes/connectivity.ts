import type { Connectivity } from '@/services/types';

export interface FakeConnectivity extends Connectivity {
  readonly isOnline: boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(isInitiallyOnline = true): FakeConnectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;
  return {
    get isOnline() {
      return isOnline;
    },
    setOnline(value) {
      isOnline = value;
      for (const listener of listeners) listener(isOnline);
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
  };
}
