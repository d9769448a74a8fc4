import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DetailRow } from '@/components/data/detail-row';
import { Text } from '@/components/ui/text';
import type { DocumentTotals } from '@/domain/line-totals';
import { formatMoney } from '@/domain/money';
import { useTranslation } from '@/i18n';

interface CreditTotalsBarProps {
  totals: DocumentTotals;
  vatRegistered: boolean;
}

export function CreditTotalsBar({ totals, vatRegistered }: CreditTotalsBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="-mt-1">
      <DetailRow isEmphasized label={t('creditNotes.total')} amountFils={totals.totalFils} />
      {vatRegistered && (
        <Text variant="secondary" color="muted" align="end">
          {t('creditNotes.netAndVat', {
            net: formatMoney(totals.subtotalFils),
            vat: formatMoney(totals.vatFils),
          })}
        </Text>
      )}
    </View>
  );
}
