import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ReceivablesAgeing } from '@/api/schema';
import { EmptyState } from '@/components/data/empty-state';
import { FigureCard } from '@/components/data/figure-card';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { Badge } from '@/components/ui/badge';
import { Divider, RowCard } from '@/components/ui/card';
import { sortByKey } from '@/domain/sorting';
import { ReceivableRow, useReceivables } from '@/features/customers';
import { ServerData } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { useBusiness, useRefresh } from '@/sync';

import { BUCKET_COLORS } from './ageing-buckets';
import { ExportButton } from './export-button';
import { buildAgeingReport } from './printed-reports';
import { ReportSkeleton } from './report-skeleton';
import { ShareRow } from './share-row';
import { useAgeing } from './use-reports';

const MAX_LATE_CUSTOMER_COUNT = 5;

export function AgeingScreen(): ReactNode {
  const { t, formatDate } = useTranslation();
  const { refresh } = useRefresh();
  const business = useBusiness();
  const query = useAgeing();
  const { data } = query;
  const buildReport = data && business ? () => buildAgeingReport(data, business) : undefined;
  return (
    <Screen
      title={t('reports.ageing.title')}
      subtitle={data && t('reports.ageing.asOf', { date: formatDate(data.asOfDate) })}
      actions={<ExportButton buildReport={buildReport} />}
      onRefresh={refresh}
    >
      <ServerData query={query} skeleton={<ReportSkeleton />}>
        {(ageing) =>
          ageing.outstandingFils > 0 ? (
            <AgeingCard ageing={ageing} />
          ) : (
            <EmptyState
              icon="checkmark-done"
              tone="income"
              title={t('reports.ageing.empty.title')}
              message={t('reports.ageing.empty.message')}
            />
          )
        }
      </ServerData>
      <LateCustomers />
    </Screen>
  );
}

function AgeingCard({ ageing }: { ageing: ReceivablesAgeing }): ReactNode {
  const { t } = useTranslation();
  const { outstandingFils, buckets } = ageing;
  const totalCount = buckets.reduce((sum, { invoiceCount }) => sum + invoiceCount, 0);
  return (
    <FigureCard
      label={t('reports.ageing.outstanding')}
      amountFils={outstandingFils}
      badge={<Badge label={t('reports.invoiceCount', { count: totalCount })} />}
      onPress={() => router.push('/reports/unpaid')}
    >
      <View className="-mb-2">
        <Divider className="my-1" />
        {buckets.map(({ bucket, amountFils, invoiceCount }) => (
          <ShareRow
            key={bucket}
            label={t(`reports.ageing.buckets.${bucket}`)}
            caption={t('reports.invoiceCount', { count: invoiceCount })}
            amountFils={amountFils}
            totalFils={outstandingFils}
            color={BUCKET_COLORS[bucket]}
            onPress={() => router.push(`/reports/unpaid?bucket=${bucket}`)}
          />
        ))}
      </View>
    </FigureCard>
  );
}

/** The customers whose debts are the oldest. A row opens the customer, with its reminder. */
function LateCustomers(): ReactNode {
  const { t } = useTranslation();
  const lateReceivables = [...useReceivables().byCustomerId.values()].filter(
    (receivable) => receivable.overdueFils > 0,
  );
  if (lateReceivables.length === 0) return null;
  const oldestFirst = sortByKey(lateReceivables, (receivable) => receivable.earliestDueDate);
  return (
    <Section title={t('reports.ageing.lateCustomers')}>
      <RowCard>
        {oldestFirst.slice(0, MAX_LATE_CUSTOMER_COUNT).map((receivable) => (
          <ReceivableRow key={receivable.customerId ?? 'walk-in'} receivable={receivable} />
        ))}
      </RowCard>
    </Section>
  );
}
