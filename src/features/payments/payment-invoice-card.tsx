import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { DetailRow } from '@/components/data/detail-row';
import { ListRow } from '@/components/data/list-row';
import { DiscardSheet } from '@/components/layout/use-discard-guard';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { Avatar } from '@/components/ui/tile';
import { useTranslation } from '@/i18n';
import type { InvoiceSummary } from '@/sync';

interface PaymentInvoiceCardProps {
  invoice: InvoiceSummary;
  balanceFils: number;
  hasUnsavedChanges: boolean;
  /** Returns to the invoice picker, which discards the form. */
  onChangeInvoice?(): void;
}

/** The invoice that a payment is for. */
export function PaymentInvoiceCard({
  invoice,
  balanceFils,
  hasUnsavedChanges,
  onChangeInvoice,
}: PaymentInvoiceCardProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Card>
      <ListRow
        leading={<Avatar name={invoice.customerName} />}
        title={invoice.customerName ?? t('common.walkInCustomer')}
        subtitle={invoice.number ?? undefined}
        trailing={
          onChangeInvoice && (
            <Button
              variant="link"
              label={t('common.change')}
              onPress={hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : onChangeInvoice}
            />
          )
        }
      />
      <Divider className="mx-4" />
      <View className="px-4 py-2">
        <DetailRow isEmphasized label={t('payments.stillOwed')} amountFils={balanceFils} />
      </View>
      {isConfirmingDiscard && onChangeInvoice && (
        <DiscardSheet onDiscard={onChangeInvoice} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Card>
  );
}
