import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DetailRow } from '@/components/data/detail-row';
import { useTranslation } from '@/i18n';

import { calculatePaidFils, type ExpenseAmounts } from './expense-amounts';

export function AmountSummary({ amounts }: { amounts: ExpenseAmounts }): ReactNode {
  const { t } = useTranslation();
  const isReverseCharge = amounts.vatTreatment === 'reverse_charge';
  return (
    <View className="rounded-control bg-background px-3 py-1.5">
      <DetailRow label={t('expenses.amountMode.net')} amountFils={amounts.netFils} />
      <DetailRow
        label={t(isReverseCharge ? 'expenses.reverseChargeVat' : 'fields.vatCategory')}
        amountFils={amounts.vatFils}
      />
      <DetailRow
        isEmphasized
        label={t('expenses.totalPaid')}
        amountFils={calculatePaidFils(amounts)}
      />
    </View>
  );
}
