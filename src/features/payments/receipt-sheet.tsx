import type { ReactNode } from 'react';

import type { Invoice, Payment } from '@/api/schema';
import { DetailRow } from '@/components/data/detail-row';
import { SuccessSheet } from '@/components/layout/success-sheet';
import { formatMoney } from '@/domain/money';
import { type InvoiceParties, SuccessActions } from '@/features/sharing';
import { useTranslation } from '@/i18n';

import { buildReceiptShare } from './receipt-share';

interface ReceiptSheetProps {
  payment: Payment;
  invoice: Invoice;
  parties: InvoiceParties;
  onClose(): void;
}

/** Confirms a recorded payment and offers to send its receipt. */
export function ReceiptSheet({ payment, invoice, parties, onClose }: ReceiptSheetProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  return (
    <SuccessSheet
      title={t('payments.receipt.received', { amount: formatMoney(payment.amountFils) })}
      message={t('payments.receipt.ready', { number: payment.receiptNumber })}
      onClose={onClose}
      footer={
        <SuccessActions
          share={buildReceiptShare(payment, invoice, parties, translator)}
          whatsAppLabel={t('payments.receipt.sendOnWhatsApp')}
          onDone={onClose}
        />
      }
    >
      <DetailRow
        label={t('payments.receipt.from')}
        value={parties.customer?.name ?? t('common.walkInCustomer')}
      />
      <DetailRow label={t('payments.receipt.for')} value={invoice.number ?? ''} />
      <DetailRow
        isEmphasized
        label={t('payments.stillOwed')}
        amountFils={payment.balanceAfterFils}
      />
    </SuccessSheet>
  );
}
