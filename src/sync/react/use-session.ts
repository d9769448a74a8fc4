import { useCallback, useMemo } from 'react';

import { createAuthorizationHeaders, type ApiClient } from '@/api';
import type { Account } from '@/api/schema';
import { useServices } from '@/services/context';
import type { DownloadRequest } from '@/services/types';

import type { SessionStatus } from '../engine/session-manager';
import { useSessionManager, useSessionState } from './context';

export interface Session {
  /** `expired`: the server refused the token. The data and outbox are kept for the same user. */
  status: SessionStatus;
  userId: string | null;
  email: string | null;
  signIn(token: string, account: Pick<Account, 'id' | 'email'>): Promise<void>;
  /** Revokes the token if the server is reachable, and removes the user's data and outbox. */
  signOut(): Promise<void>;
}

export function useSession(): Session {
  const manager = useSessionManager();
  const { status, session } = useSessionState();
  return useMemo(
    () => ({
      status,
      userId: session?.userId ?? null,
      email: session?.email ?? null,
      signIn: (token, account) => manager.signIn(token, account),
      signOut: () => manager.signOut(),
    }),
    [manager, status, session],
  );
}

/** For reads and for the writes that need a connection. Record writes go through the outbox. */
export function useApi(): ApiClient {
  return useSessionState().api;
}

/** Returns a function that gives `files.download` its `url` and `headers` for an API path. */
export function useDownloadSource(): (path: string) => Pick<DownloadRequest, 'url' | 'headers'> {
  const { apiUrl } = useServices();
  const token = useSessionState().session?.token ?? null;
  return useCallback(
    (path) => ({
      url: apiUrl.replace(/\/$/, '') + path,
      headers: createAuthorizationHeaders(token),
    }),
    [apiUrl, token],
  );
}
