import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { VatSummary } from '@/api/schema';
import { DetailRow } from '@/components/data/detail-row';
import { FigureCard } from '@/components/data/figure-card';
import { Badge } from '@/components/ui/badge';
import { Divider } from '@/components/ui/card';
import { getFilingDueDate, getVatPeriod, type Period } from '@/domain/periods';
import { useTranslation } from '@/i18n';
import { useBusiness, useRecords, useToday } from '@/sync';

import { ChartCard } from './chart-card';
import { getVatPoints } from './chart-points';
import { getDrillDownPath } from './drill-down';
import { describeFigure } from './figure-text';

export function VatSummaryView({ summary }: { summary: VatSummary }): ReactNode {
  const { t } = useTranslation();
  const { labelKey, fils } = describeFigure('net_payable', summary.netPayableFils);
  return (
    <>
      <FigureCard
        label={t(labelKey)}
        amountFils={fils}
        color={summary.netPayableFils < 0 ? 'income' : 'vat'}
        badge={<FilingBadge period={summary} />}
        onPress={() => router.push(getDrillDownPath('net_payable', summary))}
      >
        <View className="-mb-2">
          <Divider className="my-1" />
          <DetailRow
            label={t('reports.outputOnSales')}
            amountFils={summary.outputVatFils}
            onPress={() => router.push(getDrillDownPath('output_vat', summary))}
          />
          <DetailRow
            label={t('reports.inputOnExpenses')}
            amountFils={-summary.inputVatFils}
            onPress={() => router.push(getDrillDownPath('input_vat', summary))}
          />
        </View>
      </FigureCard>
      <ChartCard
        months={getVatPoints(summary)}
        firstName={t('reports.chart.output')}
        secondName={t('reports.chart.input')}
        netFigure="net_payable"
      />
    </>
  );
}

/** For a whole VAT period: that its return is filed, or its deadline until that has passed. */
function FilingBadge({ period }: { period: Period }): ReactNode {
  const { t, formatDate } = useTranslation();
  const today = useToday();
  const vatReturns = useRecords('vatReturns');
  const vatPeriod = getVatPeriod(period.startDate, useBusiness()?.vatCycle);
  const isShownPeriod = ({ startDate, endDate }: Period) =>
    startDate === period.startDate && endDate === period.endDate;
  if (vatReturns.some(isShownPeriod)) {
    return <Badge tone="income" icon="checkmark" label={t('reports.filed')} />;
  }
  const dueDate = getFilingDueDate(period);
  if (!isShownPeriod(vatPeriod) || dueDate < today) return null;
  return (
    <Badge
      tone={period.endDate < today ? 'warning' : 'info'}
      label={t('reports.fileBy', { date: formatDate(dueDate, 'dayMonth') })}
    />
  );
}
