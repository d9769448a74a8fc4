import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { LostDocument } from '../engine/restore-recovery';
import type { SyncStatus } from '../engine/sync-engine';
import { useEngineValue, useSessionState } from './context';
import { SERVER_QUERY_KEY } from './use-server-query';

const NO_DOCUMENTS: readonly LostDocument[] = [];
const SIGNED_OUT_STATUS: SyncStatus = {
  isOnline: true,
  isSyncing: false,
  pendingCount: 0,
  rejectedCount: 0,
  hasCompletedFirstSync: false,
  firstSyncProgress: 0,
  lastError: null,
};

export function useSyncStatus(): SyncStatus {
  return useEngineValue((engine) => engine.getStatus(), SIGNED_OUT_STATUS);
}

/** For pull to refresh: syncs and refetches the server queries in use. It never rejects. */
export function useRefresh(): { refresh(): Promise<void> } {
  const { engine } = useSessionState();
  const queryClient = useQueryClient();
  const refresh = useCallback(async () => {
    await Promise.all([
      engine?.sync(),
      queryClient.invalidateQueries({ queryKey: [SERVER_QUERY_KEY] }),
    ]);
  }, [engine, queryClient]);
  return { refresh };
}

/** The documents that a restore of the server's database lost, until the user dismisses them. */
export function useLostDocuments(): {
  documents: readonly LostDocument[];
  dismiss(): Promise<void>;
} {
  const { engine } = useSessionState();
  const documents = useEngineValue(({ data }) => data.recovery.getLostDocuments(), NO_DOCUMENTS);
  const dismiss = useCallback(async () => engine?.dismissLostDocuments(), [engine]);
  return { documents, dismiss };
}
