import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FigureCard } from '@/components/data/figure-card';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { Badge } from '@/components/ui/badge';
import { useTranslation } from '@/i18n';
import { unwrapResponse, useServerPages } from '@/sync';

import { DocumentListScreen } from './document-list-screen';
import { type DrillDown, drillDownSchema } from './drill-down';
import { ExcludedVatNote } from './excluded-vat-note';
import { describeFigure } from './figure-text';
import { ReportDocumentRow } from './report-document-row';

const PROFIT_FIGURES: DrillDown['figure'][] = ['sales', 'expenses', 'profit'];

export function DrillDownScreen(): ReactNode {
  const { data: drillDown } = drillDownSchema.safeParse(useLocalSearchParams());
  return drillDown ? <FigureDocuments drillDown={drillDown} /> : <NotFoundScreen />;
}

function FigureDocuments({ drillDown }: { drillDown: DrillDown }): ReactNode {
  const { t, formatPeriod } = useTranslation();
  const { figure, category } = drillDown;
  const query = useServerPages(['reports', 'documents', drillDown], (api, cursor) =>
    unwrapResponse(api.GET('/reports/documents', { params: { query: { ...drillDown, cursor } } })),
  );
  const { labelKey, fils } = describeFigure(figure, query.data?.[0]?.totalFils ?? 0);
  return (
    <DocumentListScreen
      title={t(category ? `common.expenseCategory.${category}` : labelKey)}
      subtitle={formatPeriod(drillDown)}
      query={query}
      renderSummary={({ documentCount }) => (
        <FigureCard
          label={t(labelKey)}
          amountFils={fils}
          badge={<Badge label={t('reports.documentCount', { count: documentCount })} />}
        >
          {PROFIT_FIGURES.includes(figure) && <ExcludedVatNote />}
        </FigureCard>
      )}
      renderRow={(document) => <ReportDocumentRow document={document} />}
      emptyState={{
        icon: 'documents',
        title: t('reports.empty.title'),
        message: t('reports.empty.listMessage'),
      }}
    />
  );
}
