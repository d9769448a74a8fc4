import { createContext, use, useSyncExternalStore } from 'react';

import type { SessionManager, SessionState } from '../engine/session-manager';
import type { SyncEngine } from '../engine/sync-engine';

export const SessionManagerContext = createContext<SessionManager | null>(null);

const subscribeToNothing = () => () => undefined;

export function useSessionManager(): SessionManager {
  const manager = use(SessionManagerContext);
  if (!manager) throw new Error('A sync hook was called outside SyncProvider');
  return manager;
}

export function useSessionState(): SessionState {
  const manager = useSessionManager();
  return useSyncExternalStore(manager.changes.subscribe, () => manager.getState());
}

/** `selectValue` must return the same value while unchanged. `fallback` applies when signed out. */
export function useEngineValue<Value>(
  selectValue: (engine: SyncEngine) => Value,
  fallback: Value,
): Value {
  const { engine } = useSessionState();
  return useSyncExternalStore(engine?.changes.subscribe ?? subscribeToNothing, () =>
    engine ? selectValue(engine) : fallback,
  );
}

export function requireEngine(engine: SyncEngine | null): SyncEngine {
  if (!engine) throw new Error('The operation needs a user, and none is signed in');
  return engine;
}
