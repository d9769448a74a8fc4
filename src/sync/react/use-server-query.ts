import { hashKey, useQuery, type QueryKey } from '@tanstack/react-query';

import { unwrapResponse, type ApiClient } from '@/api';
import type { Account } from '@/api/schema';

import { useSessionState } from './context';

export const SERVER_QUERY_KEY = 'server';

export interface ServerQueryResult<Data> {
  /** The latest result, which stays available when a refetch fails. */
  data: Data | undefined;
  /** When `data` was fetched, in milliseconds since the Unix epoch. */
  updatedAt: number | null;
  /** The error of the latest attempt: a `NetworkError` when offline. */
  error: Error | null;
  /** True while there is neither a result nor an error. */
  isLoading: boolean;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

/** A read from the server, stored under `key` and refetched whenever the server's data changes. */
export function useServerQuery<Data>(
  key: QueryKey,
  fetchData: (api: ApiClient) => Promise<Data>,
  { enabled = true }: { enabled?: boolean } = {},
): ServerQueryResult<Data> {
  const { status, session, engine, api } = useSessionState();
  const cache = engine?.data.queryCache;
  const queryHash = hashKey(key);
  const { data, dataUpdatedAt, error, isLoading, isFetching, refetch } = useQuery({
    queryKey: [SERVER_QUERY_KEY, session?.userId, ...key],
    queryFn: async () => {
      const result = { queryHash, data: await fetchData(api), updatedAt: Date.now() };
      // A full disk costs the offline copy, not the result.
      cache?.saveResult(result).catch(() => undefined);
      return result.data;
    },
    enabled: enabled && status === 'signedIn',
    initialData: () => cache?.getResult<Data>(queryHash)?.data,
    initialDataUpdatedAt: () => cache?.getResult(queryHash)?.updatedAt,
  });
  return { data, updatedAt: dataUpdatedAt || null, error, isLoading, isFetching, refetch };
}

export function useAccount(): ServerQueryResult<Account> {
  return useServerQuery(['account'], (api) => unwrapResponse(api.GET('/account')));
}
