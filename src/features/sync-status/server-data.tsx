import type { ReactNode } from 'react';

import { ErrorState } from '@/components/data/error-state';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n';
import { NetworkError, type ServerQueryResult, useSyncStatus } from '@/sync';

interface ServerDataProps<Data> {
  query: ServerQueryResult<Data>;
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

/** Selects what a server query shows: its skeleton, its error, or its data with their age. */
export function ServerData<Data>({ query, skeleton, children }: ServerDataProps<Data>): ReactNode {
  if (query.data === undefined) {
    return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
  }
  return (
    <>
      <DataAgeNotice query={query} />
      {children(query.data)}
    </>
  );
}

interface DataAgeNoticeProps {
  query: ServerQueryResult<unknown>;
  /** A caption, for a screen that already shows `SyncBanner`. */
  isCompact?: boolean;
}

/** Says how old a stored result is, for as long as it cannot be refreshed. */
export function DataAgeNotice({ query, isCompact = false }: DataAgeNoticeProps): ReactNode {
  const { t, formatAge } = useTranslation();
  const isOffline = !useSyncStatus().isOnline || query.error instanceof NetworkError;
  if (query.updatedAt === null || (!isOffline && !query.error)) return null;
  const offlineKey = isCompact ? 'syncStatus.lastUpdated' : 'syncStatus.dataAge';
  const messageKey = isOffline ? offlineKey : 'syncStatus.staleData';
  const message = t(messageKey, { time: formatAge(query.updatedAt) });
  if (!isCompact) return <Notice icon="time-outline" message={message} />;
  return (
    <Text variant="caption" color="muted">
      {message}
    </Text>
  );
}
