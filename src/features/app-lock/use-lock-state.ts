import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { wasBackgroundedByExternalActivity } from '@/services/external-activity';

interface LockState {
  /** True from launch, and again whenever the user leaves the app. */
  needsAuthentication: boolean;
  /** How often the user has left the app and come back. */
  returnCount: number;
  markAuthenticated(): void;
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** True in the app switcher, behind a system dialog and in the background. */
export function useIsAppInactive(): boolean {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  return appState === 'inactive' || appState === 'background';
}

export function useLockState(): LockState {
  const [needsAuthentication, setNeedsAuthentication] = useState(true);
  const [returnCount, setReturnCount] = useState(0);

  useEffect(() => {
    let backgroundTimeMs: number | null = null;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') backgroundTimeMs ??= Date.now();
      if (backgroundTimeMs === null) return;
      // Checked on leaving, so that no content is drawn on return, and again on return, because an
      // external activity can outlast its time limit.
      const hasUserLeft = !wasBackgroundedByExternalActivity(backgroundTimeMs);
      if (hasUserLeft) setNeedsAuthentication(true);
      if (appState !== 'active') return;
      backgroundTimeMs = null;
      if (hasUserLeft) setReturnCount((count) => count + 1);
    });
    return () => subscription.remove();
  }, []);

  return {
    needsAuthentication,
    returnCount,
    markAuthenticated: () => setNeedsAuthentication(false),
  };
}
