import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { BoxCode, DifferenceReason, ReportDocumentPage } from '@/api/schema';
import { FigureCard } from '@/components/data/figure-card';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { Badge } from '@/components/ui/badge';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import type { Period } from '@/domain/periods';
import { DocumentListScreen, ReportDocumentRow } from '@/features/reports';
import { useTranslation } from '@/i18n';
import type { ServerPagesResult } from '@/sync';

import { BOX_LAYOUTS } from './form-layout';
import { useBoxDocuments, useDifferenceDocuments } from './queries';
import { boxParamsSchema, differenceParamsSchema, periodParamsSchema } from './route-params';

export function VatBoxScreen(): ReactNode {
  const params = boxParamsSchema.safeParse(useLocalSearchParams()).data;
  return params ? <BoxDocuments {...params} /> : <NotFoundScreen />;
}

export function VatLateEntriesScreen(): ReactNode {
  const params = periodParamsSchema.safeParse(useLocalSearchParams()).data;
  return params ? <LateEntries {...params} /> : <NotFoundScreen />;
}

export function VatDifferenceScreen(): ReactNode {
  const params = differenceParamsSchema.safeParse(useLocalSearchParams()).data;
  return params ? <DifferenceDocuments {...params} /> : <NotFoundScreen />;
}

function BoxDocuments({ box, ...period }: Period & { box: BoxCode }): ReactNode {
  const { t, language } = useTranslation();
  const { label, columns } = BOX_LAYOUTS[box];
  const [column, setColumn] = useState(columns[0] ?? 'vat');
  const query = useBoxDocuments({ ...period, box, column });
  const options = columns.map((value) => ({ value, label: t(`vatReturn.column.${value}`) }));
  return (
    <DocumentList
      title={t('vatReturn.boxTitle', { code: box })}
      period={period}
      query={query}
      totalLabel={label[language]}
    >
      {options.length > 1 && (
        <SegmentedControl
          label={t('vatReturn.columns')}
          options={options}
          value={column}
          onChange={setColumn}
        />
      )}
    </DocumentList>
  );
}

function LateEntries(period: Period): ReactNode {
  const { t } = useTranslation();
  const query = useBoxDocuments({ ...period, box: '14', lateOnly: true });
  return (
    <DocumentList
      title={t('vatReturn.late.title')}
      period={period}
      query={query}
      totalLabel={t('vatReturn.documents.effect')}
      hint={t('vatReturn.late.hint')}
    />
  );
}

function DifferenceDocuments(params: Period & { reason: DifferenceReason }): ReactNode {
  const { t } = useTranslation();
  const query = useDifferenceDocuments(params);
  return (
    <DocumentList
      title={t(`vatReturn.differences.${params.reason}.title`)}
      period={params}
      query={query}
      totalLabel={t('vatReturn.documents.effect')}
      hint={t(`vatReturn.differences.${params.reason}.hint`)}
    />
  );
}

interface DocumentListProps {
  title: string;
  period: Period;
  query: ServerPagesResult<ReportDocumentPage>;
  totalLabel: string;
  hint?: string;
  /** Controls below the total. */
  children?: ReactNode;
}

function DocumentList({
  period,
  totalLabel,
  hint,
  children,
  ...props
}: DocumentListProps): ReactNode {
  const { t, formatPeriod } = useTranslation();
  return (
    <DocumentListScreen
      {...props}
      subtitle={formatPeriod(period)}
      renderSummary={({ totalFils, documentCount }) => (
        <FigureCard
          label={totalLabel}
          amountFils={totalFils}
          badge={<Badge label={t('reports.documentCount', { count: documentCount })} />}
        >
          {hint !== undefined && (
            <Text variant="secondary" color="muted">
              {hint}
            </Text>
          )}
          {children}
        </FigureCard>
      )}
      renderRow={(document) => <ReportDocumentRow document={document} />}
      emptyState={{
        icon: 'documents',
        title: t('vatReturn.documents.emptyTitle'),
        message: t('vatReturn.documents.emptyMessage'),
      }}
    />
  );
}
