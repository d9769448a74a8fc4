import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FigureCard } from '@/components/data/figure-card';
import { Badge } from '@/components/ui/badge';
import { Avatar } from '@/components/ui/tile';
import { DueBadge } from '@/features/customers';
import { useTranslation } from '@/i18n';
import { unwrapResponse, useServerPages } from '@/sync';

import { ageingParamsSchema } from './ageing-buckets';
import { DocumentListScreen } from './document-list-screen';
import { ReportDocumentRow } from './report-document-row';

/** The invoices behind one ageing bucket, or behind all of them. */
export function UnpaidInvoicesScreen(): ReactNode {
  const { t } = useTranslation();
  const bucket = ageingParamsSchema.safeParse(useLocalSearchParams()).data?.bucket;
  const query = useServerPages(['reports', 'unpaidInvoices', bucket], (api, cursor) =>
    unwrapResponse(api.GET('/reports/ageing/documents', { params: { query: { bucket, cursor } } })),
  );
  return (
    <DocumentListScreen
      title={t(bucket ? `reports.ageing.buckets.${bucket}` : 'reports.ageing.outstanding')}
      subtitle={t('reports.ageing.title')}
      query={query}
      renderSummary={({ totalFils, documentCount }) => (
        <FigureCard
          label={t('reports.ageing.outstanding')}
          amountFils={totalFils}
          badge={<Badge label={t('reports.invoiceCount', { count: documentCount })} />}
        />
      )}
      renderRow={(invoice) => (
        <ReportDocumentRow
          document={invoice}
          leading={<Avatar name={invoice.partyName} />}
          subtitle={invoice.number ?? undefined}
          badge={<DueBadge dueDate={invoice.date} />}
        />
      )}
      emptyState={{
        icon: 'checkmark-done',
        tone: 'income',
        title: t('reports.ageing.empty.title'),
        message: t('reports.ageing.empty.message'),
      }}
    />
  );
}
