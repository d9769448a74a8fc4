import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Expense } from '@/api/schema';
import { DetailRow } from '@/components/data/detail-row';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/i18n';

import { AmountSummary } from './amount-summary';

/** The figures that a filed VAT return fixed, and the reason. */
export function FiledFigures({ expense }: { expense: Expense }): ReactNode {
  const { t, formatDate } = useTranslation();
  return (
    <Card className="gap-3 p-4">
      <Notice
        tone="vat"
        icon="lock-closed"
        title={t('expenses.filed.title')}
        message={t('expenses.filed.message')}
      />
      <View className="px-3">
        <DetailRow label={t('fields.date')} value={formatDate(expense.date)} />
        <DetailRow
          label={t('expenses.treatment.label')}
          value={t(`expenses.treatment.${expense.vatTreatment}.label`)}
        />
      </View>
      <AmountSummary amounts={expense} />
    </Card>
  );
}
