import { type ReactNode, useMemo } from 'react';

import type { ReportDocument, ReportDocumentPage } from '@/api/schema';
import type { EmptyStateProps } from '@/components/data/empty-state';
import { ErrorState } from '@/components/data/error-state';
import { ListSkeleton } from '@/components/data/skeleton';
import type { HeaderProps } from '@/components/layout/header';
import { ListScreen } from '@/components/layout/list-screen';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { DataAgeNotice } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { type ServerPagesResult, useRefresh } from '@/sync';

type DocumentPages = ServerPagesResult<ReportDocumentPage>;

interface DocumentListScreenProps extends Pick<HeaderProps, 'title' | 'subtitle'> {
  query: DocumentPages;
  emptyState: EmptyStateProps;
  /** The total above the rows. */
  renderSummary(firstPage: ReportDocumentPage): ReactNode;
  renderRow(document: ReportDocument): ReactNode;
}

/** The frame of a drill-down. It loads the next page as the list nears its end. */
export function DocumentListScreen({
  query,
  renderSummary,
  ...listProps
}: DocumentListScreenProps): ReactNode {
  const { refresh } = useRefresh();
  const pages = query.data;
  const groups = useMemo(() => [{ rows: pages?.flatMap((page) => page.documents) ?? [] }], [pages]);
  const firstPage = pages?.[0];
  if (!firstPage && query.error) {
    return (
      <Screen title={listProps.title} subtitle={listProps.subtitle}>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </Screen>
    );
  }
  return (
    <ListScreen
      {...listProps}
      groups={groups}
      getRowKey={(document) => `${document.type}:${document.id}`}
      isLoading={!firstPage}
      listHeader={
        firstPage && (
          <>
            <DataAgeNotice query={query} />
            {firstPage.documentCount > 0 && renderSummary(firstPage)}
          </>
        )
      }
      listFooter={query.hasNextPage ? <NextPageState query={query} /> : undefined}
      onEndReached={() => void query.fetchNextPage()}
      onRefresh={refresh}
    />
  );
}

/** The button covers a list whose end was reached during a refetch, which loads no next page. */
function NextPageState({ query }: { query: DocumentPages }): ReactNode {
  const { t } = useTranslation();
  if (query.isFetching) return <ListSkeleton rowCount={2} />;
  if (!query.error) {
    return <Button variant="link" label={t('reports.loadMore')} onPress={query.fetchNextPage} />;
  }
  return (
    <Notice
      tone="warning"
      message={t('reports.loadMoreFailed')}
      actions={[{ label: t('common.retry'), onPress: query.fetchNextPage }]}
    />
  );
}
