import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/context';
import type { Services } from '@/services/types';

import { SessionManager } from '../engine/session-manager';
import { SessionManagerContext } from './context';
import { SERVER_QUERY_KEY } from './use-server-query';

function createSessionManager(services: Services): SessionManager {
  return new SessionManager({
    ...services,
    fetch: (request, init) => fetch(request, init),
    createSocket: (url) => new WebSocket(url),
  });
}

/** Nothing pauses while offline: local work runs, and a request fails with a `NetworkError`. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Empties the query cache when a user leaves, and refetches when the server's data changes. */
function connectQueryClient(manager: SessionManager, queryClient: QueryClient): () => void {
  let userId: string | undefined;
  let unsubscribeFromEngine: (() => void) | undefined;
  const unsubscribeFromManager = manager.changes.subscribe(() => {
    const { session, engine } = manager.getState();
    if (userId && userId !== session?.userId) queryClient.removeQueries();
    userId = session?.userId;
    unsubscribeFromEngine?.();
    unsubscribeFromEngine = engine?.serverChanges.subscribe(
      () => void queryClient.invalidateQueries({ queryKey: [SERVER_QUERY_KEY] }),
    );
  });
  return () => {
    unsubscribeFromManager();
    unsubscribeFromEngine?.();
    queryClient.clear();
  };
}

export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [manager] = useState(() => createSessionManager(services));
  const [queryClient] = useState(createQueryClient);

  useEffect(() => connectQueryClient(manager, queryClient), [manager, queryClient]);

  useEffect(() => {
    void manager.restore();
    return () => void manager.close();
  }, [manager]);

  useEffect(
    () => services.connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [services.connectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      const isForeground = appState !== 'background';
      focusManager.setFocused(isForeground);
      manager.getState().engine?.setForeground(isForeground);
    });
    return () => subscription.remove();
  }, [manager]);

  return (
    <SessionManagerContext value={manager}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionManagerContext>
  );
}
