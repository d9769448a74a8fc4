import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { VatPeriod, VatReturnReport } from '@/api/schema';
import { DetailRow } from '@/components/data/detail-row';
import { FigureCard } from '@/components/data/figure-card';
import { Divider } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n';

import { describeNetPayable } from './form-layout';
import { openReturn } from './navigation';
import { StatusBadge, usePeriodStatus } from './period-status';
import { getFilingDate } from './periods';

interface ReturnSummaryProps {
  report: VatReturnReport;
  oldestUnfiled: VatPeriod | undefined;
}

export function ReturnSummary({ report, oldestUnfiled }: ReturnSummaryProps): ReactNode {
  const { t, formatDate, formatPeriod } = useTranslation();
  const status = usePeriodStatus(report);
  const { netPayableFils, filedAt } = report;
  const { labelKey, fils } = describeNetPayable(netPayableFils);
  const hasEnded = status === 'due' || status === 'late';
  return (
    <>
      <FigureCard
        label={t(labelKey)}
        amountFils={fils}
        color={netPayableFils < 0 ? 'income' : 'vat'}
        badge={<StatusBadge status={status} />}
      >
        {hasEnded && netPayableFils === 0 && (
          <Text variant="secondary" color="muted">
            {t('vatReturn.nilReturn')}
          </Text>
        )}
        <Divider />
        <View className="-mb-1.5">
          {filedAt !== null && (
            <DetailRow label={t('vatReturn.filedOn')} value={formatDate(getFilingDate(filedAt))} />
          )}
          <DetailRow
            label={t(filedAt === null ? 'vatReturn.dueDate' : 'vatReturn.paymentDate')}
            value={formatDate(report.dueDate)}
            color={status === 'late' ? 'danger' : undefined}
          />
        </View>
      </FigureCard>
      {status === 'filed' && (
        <Notice tone="income" icon="lock-closed" message={t('vatReturn.frozenNotice')} />
      )}
      {status === 'open' && (
        <Notice message={t('vatReturn.openNotice', { date: formatDate(report.endDate) })} />
      )}
      {hasEnded && oldestUnfiled && oldestUnfiled.startDate < report.startDate && (
        <Notice
          tone="warning"
          message={t('vatReturn.earlierNotice', { period: formatPeriod(oldestUnfiled) })}
          actions={[
            {
              label: t('vatReturn.review', { period: formatPeriod(oldestUnfiled) }),
              onPress: () => openReturn(oldestUnfiled),
            },
          ]}
        />
      )}
    </>
  );
}
