import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { Business, VatPeriod, VatReturnReport } from '@/api/schema';
import { ListSkeleton, Skeleton } from '@/components/data/skeleton';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { ExportButton } from '@/features/reports';
import { ServerData } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { useBusiness, useRefresh } from '@/sync';

import { AttentionSection } from './attention-section';
import { DifferencesSection } from './differences-section';
import { FileSheet, UndoSheet } from './filing-sheets';
import { LateEntriesSection } from './late-entries-section';
import { usePeriodStatus } from './period-status';
import { findLatestFiled, findOldestUnfiled } from './periods';
import { VatPeriodsScreen } from './periods-screen';
import { useVatPeriods, useVatReturn } from './queries';
import { ReturnForm } from './return-form';
import { buildReturnReport } from './return-report';
import { ReturnSummary } from './return-summary';

export function VatReturnScreen(): ReactNode {
  const { t } = useTranslation();
  const { startDate } = useLocalSearchParams<{ startDate: string }>();
  const business = useBusiness();
  const query = useVatPeriods();
  if (!business) return null;
  const period = query.data?.find((candidate) => candidate.startDate === startDate);
  const needsCycle = business.vatRegistered && business.vatCycle === null;
  // The list asks for the cycle, and is the place to go when startDate starts no period.
  if (needsCycle || (query.data && !period)) return <VatPeriodsScreen />;
  if (query.data && period)
    return <PeriodReturn business={business} period={period} periods={query.data} />;
  return (
    <Screen title={t('vatReturn.listTitle')}>
      <ServerData query={query} skeleton={<ReturnSkeleton />}>
        {() => null}
      </ServerData>
    </Screen>
  );
}

function ReturnSkeleton(): ReactNode {
  return (
    <>
      <Skeleton className="h-36" />
      <ListSkeleton />
    </>
  );
}

interface PeriodReturnProps {
  business: Business;
  period: VatPeriod;
  periods: VatPeriod[];
}

function PeriodReturn({ business, period, periods }: PeriodReturnProps): ReactNode {
  const { t, formatPeriod } = useTranslation();
  const query = useVatReturn(period);
  const { refresh } = useRefresh();
  const status = usePeriodStatus(period);
  // The return as it was when the owner tapped the footer's button.
  const [sheetReport, setSheetReport] = useState<VatReturnReport | null>(null);
  const report = query.data;
  const oldestUnfiled = findOldestUnfiled(periods);
  const canFile = period === oldestUnfiled && status !== 'open';
  const canUndo = period === findLatestFiled(periods);
  const closeSheet = (): void => setSheetReport(null);
  return (
    <Screen
      title={formatPeriod(period)}
      subtitle={t('vatReturn.formName')}
      actions={<ExportButton buildReport={report && (() => buildReturnReport(report, business))} />}
      onRefresh={refresh}
      footer={
        report?.vatReturnId === period.vatReturnId &&
        (canFile || canUndo) && (
          <Button
            label={t(canFile ? 'vatReturn.file.action' : 'vatReturn.undo.action')}
            variant={canFile ? 'primary' : 'secondary'}
            icon={canFile ? 'checkmark' : 'arrow-undo-outline'}
            onPress={() => setSheetReport(report)}
          />
        )
      }
    >
      <ServerData query={query} skeleton={<ReturnSkeleton />}>
        {(loadedReport) => (
          <>
            <ReturnSummary report={loadedReport} oldestUnfiled={oldestUnfiled} />
            {loadedReport.status !== 'filed' && <AttentionSection period={period} />}
            <LateEntriesSection report={loadedReport} />
            <ReturnForm report={loadedReport} />
            <DifferencesSection period={period} />
          </>
        )}
      </ServerData>
      {sheetReport?.vatReturnId === null && <FileSheet report={sheetReport} onClose={closeSheet} />}
      {sheetReport?.vatReturnId && (
        <UndoSheet
          report={sheetReport}
          vatReturnId={sheetReport.vatReturnId}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
