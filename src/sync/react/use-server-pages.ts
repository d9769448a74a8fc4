import { hashKey, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';

import type { ApiClient } from '@/api';

import { useSessionState } from './context';
import { SERVER_QUERY_KEY, type ServerQueryResult } from './use-server-query';

export interface ServerPagesResult<Page> extends ServerQueryResult<Page[]> {
  hasNextPage: boolean;
  /** Does nothing on the last page, or while a request is in flight. */
  fetchNextPage(): Promise<unknown>;
}

/** Like `useServerQuery`, for a paginated list. Only the first page is stored for offline use. */
export function useServerPages<Page extends { nextCursor: string | null }>(
  key: QueryKey,
  fetchPage: (api: ApiClient, cursor: string | null) => Promise<Page>,
): ServerPagesResult<Page> {
  const { status, session, engine, api } = useSessionState();
  const cache = engine?.data.queryCache;
  const queryHash = hashKey(key);
  const query = useInfiniteQuery({
    queryKey: [SERVER_QUERY_KEY, session?.userId, ...key],
    queryFn: async ({ pageParam: cursor }) => {
      const result = { queryHash, data: await fetchPage(api, cursor), updatedAt: Date.now() };
      // A full disk costs the offline copy, not the result.
      if (cursor === null) cache?.saveResult(result).catch(() => undefined);
      return result.data;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: status === 'signedIn',
    initialData: () => {
      const firstPage = cache?.getResult<Page>(queryHash)?.data;
      return firstPage && { pages: [firstPage], pageParams: [null] };
    },
    initialDataUpdatedAt: () => cache?.getResult(queryHash)?.updatedAt,
  });
  return {
    data: query.data?.pages,
    updatedAt: query.dataUpdatedAt || null,
    error: query.error,
    isLoading: query.isLoading,
    isFetching: query.isFetching,
    refetch: query.refetch,
    hasNextPage: query.hasNextPage,
    fetchNextPage: async () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
  };
}
