import type { ReactNode } from 'react';

import type { VatDifferences } from '@/api/schema';
import { DetailRow } from '@/components/data/detail-row';
import { ListSkeleton } from '@/components/data/skeleton';
import { Section } from '@/components/layout/section';
import { Card, Divider } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import type { Period } from '@/domain/periods';
import { useTranslation } from '@/i18n';
import { describeError } from '@/i18n/describe-error';

import { openDifference } from './navigation';
import { useVatDifferences } from './queries';

export function DifferencesSection({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const { data, error, isLoading, refetch } = useVatDifferences(period);
  return (
    <Section title={t('vatReturn.differences.title')}>
      {isLoading && <ListSkeleton rowCount={1} />}
      {data && <Reconciliation period={period} differences={data} />}
      {!data && error && (
        <Notice
          tone="warning"
          message={describeError(error, t)}
          actions={[{ label: t('common.retry'), onPress: refetch }]}
        />
      )}
    </Section>
  );
}

interface ReconciliationProps {
  period: Period;
  differences: VatDifferences;
}

function Reconciliation({ period, differences }: ReconciliationProps): ReactNode {
  const { t } = useTranslation();
  const { summaryNetPayableFils, groups } = differences;
  if (groups.length === 0)
    return (
      <Notice tone="income" icon="checkmark-circle" message={t('vatReturn.differences.none')} />
    );
  return (
    <Card className="px-4 py-2">
      <DetailRow label={t('vatReturn.differences.summary')} amountFils={summaryNetPayableFils} />
      {groups.map(({ reason, totalFils }) => (
        <DetailRow
          key={reason}
          label={t(`vatReturn.differences.${reason}.title`)}
          amountFils={totalFils}
          onPress={() => openDifference(period, reason)}
        />
      ))}
      <Divider className="my-1" />
      <DetailRow
        isEmphasized
        label={t('vatReturn.differences.total')}
        amountFils={groups.reduce((sum, group) => sum + group.totalFils, summaryNetPayableFils)}
      />
    </Card>
  );
}
