import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DetailRow } from '@/components/data/detail-row';
import { ConfirmSheet } from '@/components/layout/confirm-sheet';
import { calculateRefund } from '@/domain/credit-totals';
import { useTranslation } from '@/i18n';

import type { CreditNoteFields } from './credit-note-form';

interface CreditConfirmSheetProps {
  invoiceNumber: string;
  fields: CreditNoteFields;
  totalFils: number;
  /** The invoice's balance before the credit. */
  balanceFils: number;
  onConfirm(): Promise<void>;
  onClose(): void;
}

export function CreditConfirmSheet({
  invoiceNumber,
  fields: { reason, refundMethod },
  totalFils,
  balanceFils,
  ...sheetProps
}: CreditConfirmSheetProps): ReactNode {
  const { t, joinParts } = useTranslation();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('creditNotes.confirmTitle')}
      message={t('creditNotes.confirmMessage', { number: invoiceNumber })}
      confirmLabel={t('creditNotes.issue')}
    >
      <View className="rounded-control bg-background px-4 py-2">
        <DetailRow isEmphasized label={t('creditNotes.total')} amountFils={totalFils} />
        <DetailRow label={t('creditNotes.reason')} value={t(`creditNotes.reasons.${reason}`)} />
        {refundMethod && (
          <DetailRow
            label={joinParts(t('creditNotes.refund'), t(`common.paymentMethod.${refundMethod}`))}
            amountFils={calculateRefund(totalFils, balanceFils)}
          />
        )}
        <DetailRow
          label={t('creditNotes.balanceAfter')}
          amountFils={Math.max(balanceFils - totalFils, 0)}
        />
      </View>
    </ConfirmSheet>
  );
}
