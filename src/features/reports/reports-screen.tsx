import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Business } from '@/api/schema';
import { PeriodPicker } from '@/components/form/period-picker';
import { createPeriodSelection, type PeriodSelection } from '@/components/form/period-selection';
import { Screen } from '@/components/layout/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { ServerData } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { useBusiness, useRefresh, useToday } from '@/sync';

import { ExportButton } from './export-button';
import { buildProfitAndLossReport, buildVatSummaryReport } from './printed-reports';
import { ProfitAndLossView } from './profit-and-loss-view';
import { ReportLinks } from './report-links';
import { ReportSkeleton } from './report-skeleton';
import { useAgeing, useProfitAndLoss, useVatSummary } from './use-reports';
import { VatSummaryView } from './vat-summary-view';

export function ReportsScreen(): ReactNode {
  const business = useBusiness();
  if (!business) return null;
  // A new VAT cycle has other periods, so the key resets the chosen one.
  return <BusinessReports key={business.vatCycle} business={business} />;
}

function BusinessReports({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const { refresh } = useRefresh();
  const today = useToday();
  const { vatRegistered } = business;
  const vatCycle = vatRegistered ? business.vatCycle : null;
  // The route parameter is the only state of the choice, so a link changes it on a mounted tab.
  const { report } = useLocalSearchParams<{ report?: string }>();
  const isVatSummary = vatRegistered && report !== 'profit';
  const [chosenSelection, setChosenSelection] = useState<PeriodSelection>();
  const selection = chosenSelection ?? createPeriodSelection('vatPeriod', today, vatCycle);

  // All three load with the tab, so each has recent figures to show offline.
  const vatQuery = useVatSummary(selection.period, vatRegistered);
  const profitQuery = useProfitAndLoss(selection.period);
  useAgeing();
  const { data: vatSummary } = vatQuery;
  const { data: profitAndLoss } = profitQuery;
  const buildReport = isVatSummary
    ? vatSummary && (() => buildVatSummaryReport(vatSummary, business))
    : profitAndLoss && (() => buildProfitAndLossReport(profitAndLoss, business));

  return (
    <Screen
      variant="tab"
      title={t('common.tabs.reports')}
      actions={
        <View className="-me-2.5">
          <ExportButton buildReport={buildReport} />
        </View>
      }
      onRefresh={refresh}
    >
      {!vatRegistered && (
        <Text role="heading" weight="semibold">
          {t('reports.profitAndLoss')}
        </Text>
      )}
      {vatRegistered && (
        <SegmentedControl
          label={t('reports.report')}
          options={[
            { value: 'vat', label: t('reports.vatSummary') },
            { value: 'profit', label: t('reports.profitAndLoss') },
          ]}
          value={isVatSummary ? 'vat' : 'profit'}
          onChange={(value) => router.setParams({ report: value })}
        />
      )}
      <PeriodPicker
        value={selection}
        vatCycle={vatCycle}
        isVatRegistered={vatRegistered}
        onChange={setChosenSelection}
      />
      {isVatSummary ? (
        <ServerData query={vatQuery} skeleton={<ReportSkeleton />}>
          {(summary) => <VatSummaryView summary={summary} />}
        </ServerData>
      ) : (
        <ServerData query={profitQuery} skeleton={<ReportSkeleton />}>
          {(totals) => <ProfitAndLossView report={totals} />}
        </ServerData>
      )}
      <ReportLinks isVatRegistered={vatRegistered} />
    </Screen>
  );
}
