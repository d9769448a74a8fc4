import { type ReactNode, useState } from 'react';

import type { Business, ProfitAndLoss } from '@/api/schema';
import { EmptyState } from '@/components/data/empty-state';
import { ListRow } from '@/components/data/list-row';
import { type Option, OptionSheet } from '@/components/layout/option-sheet';
import { Screen } from '@/components/layout/screen';
import { RowCard } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { Report } from '@/documents';
import {
  buildProfitAndLossReport,
  ExportButton,
  ProfitAndLossView,
  ReportSkeleton,
  useProfitAndLoss,
} from '@/features/reports';
import { ServerData } from '@/features/sync-status';
import { useTranslation } from '@/i18n';
import { getBilingualLabel } from '@/i18n/translator';
import { useBusiness, useRefresh, useToday } from '@/sync';

import { buildMonthStart } from './financial-year';
import { useFinancialYears } from './use-financial-years';
import { useStartMonth } from './use-start-month';

export function YearSummaryScreen(): ReactNode {
  const { t, formatDate, formatPeriod } = useTranslation();
  const business = useBusiness();
  const today = useToday();
  const { refresh } = useRefresh();
  const [startMonth, setStartMonth] = useStartMonth();
  const { years, defaultIndex } = useFinancialYears(startMonth);
  const [chosenIndex, setChosenIndex] = useState<number>();
  const yearIndex = chosenIndex ?? defaultIndex;
  const year = years[yearIndex]!;
  const query = useProfitAndLoss(year);
  const report = query.data;
  const monthOptions = Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: formatDate(buildMonthStart(2000, index + 1), 'monthName'),
  }));
  return (
    <Screen
      title={t('accountant.year.title')}
      subtitle={t('accountant.year.purpose')}
      onRefresh={refresh}
      actions={
        <ExportButton
          buildReport={report && business ? () => buildYearReport(report, business) : undefined}
        />
      }
    >
      <RowCard>
        <OptionListRow
          title={t('accountant.year.label')}
          options={years.map((period, index) => ({ value: index, label: formatPeriod(period) }))}
          value={yearIndex}
          onSelect={setChosenIndex}
        />
        <OptionListRow
          title={t('accountant.year.startMonth')}
          sheetTitle={t('accountant.year.startMonthTitle')}
          options={monthOptions}
          value={startMonth}
          onSelect={setStartMonth}
        />
      </RowCard>
      {year.endDate >= today && (
        <Notice message={t('accountant.year.inProgress', { date: formatDate(year.endDate) })} />
      )}
      <ServerData query={query} skeleton={<ReportSkeleton />}>
        {(figures) => <YearFigures report={figures} />}
      </ServerData>
    </Screen>
  );
}

function YearFigures({ report }: { report: ProfitAndLoss }): ReactNode {
  const { t } = useTranslation();
  if (report.months.every((month) => month.salesFils === 0 && month.expensesFils === 0)) {
    return (
      <EmptyState
        icon="calendar"
        title={t('accountant.year.emptyTitle')}
        message={t('accountant.year.emptyMessage')}
      />
    );
  }
  return (
    <>
      <ProfitAndLossView report={report} />
      <Text variant="secondary" color="muted" className="px-1">
        {t('accountant.year.disclaimer')}
      </Text>
    </>
  );
}

interface OptionListRowProps {
  title: string;
  sheetTitle?: string;
  options: Option<number>[];
  value: number;
  onSelect(value: number): void;
}

function OptionListRow({ title, sheetTitle = title, ...choice }: OptionListRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        hasChevron
        title={title}
        value={choice.options.find((option) => option.value === choice.value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet title={sheetTitle} {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function buildYearReport(figures: ProfitAndLoss, business: Business): Report {
  const report = buildProfitAndLossReport(figures, business);
  return {
    ...report,
    title: getBilingualLabel('accountant.year.pdfTitle'),
    footnotes: [...(report.footnotes ?? []), getBilingualLabel('accountant.year.disclaimer')],
  };
}
