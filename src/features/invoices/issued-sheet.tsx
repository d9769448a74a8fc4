import { type ReactNode, useState } from 'react';

import type { Invoice, Payment } from '@/api/schema';
import { DetailRow } from '@/components/data/detail-row';
import { SuccessSheet } from '@/components/layout/success-sheet';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { calculateBalance } from '@/domain/invoice-status';
import { buildReceiptShare } from '@/features/payments';
import { type InvoiceParties, SuccessActions } from '@/features/sharing';
import { useTranslation } from '@/i18n';

import { useInvoiceShare } from './use-invoice-share';

interface IssuedSheetProps {
  invoice: Invoice;
  parties: InvoiceParties;
  /** The payment of a sale that was paid as it was issued. */
  payment: Payment | null;
  onClose(): void;
}

/** Confirms an issued invoice and offers to send it, or the receipt of a paid sale. */
export function IssuedSheet({ invoice, parties, payment, onClose }: IssuedSheetProps): ReactNode {
  const translator = useTranslation();
  const { t, formatDate } = translator;
  const [isReceiptSelected, setIsReceiptSelected] = useState(false);
  const invoiceShare = useInvoiceShare(invoice, parties);
  const receiptShare =
    payment && isReceiptSelected ? buildReceiptShare(payment, invoice, parties, translator) : null;
  const number = invoice.number ?? '';
  const balanceFils = calculateBalance(invoice);
  return (
    <SuccessSheet
      title={t('invoices.issued.title', { number })}
      message={
        payment
          ? t('invoices.issued.paidMessage', { number, receiptNumber: payment.receiptNumber })
          : t('invoices.issued.message')
      }
      onClose={onClose}
      footer={
        <>
          {payment && (
            <SegmentedControl
              label={t('invoices.issued.document')}
              options={[
                { value: false, label: t('invoices.invoice') },
                { value: true, label: t('payments.receipt.title') },
              ]}
              value={isReceiptSelected}
              onChange={setIsReceiptSelected}
            />
          )}
          <SuccessActions
            share={receiptShare ?? invoiceShare}
            whatsAppLabel={t(
              receiptShare ? 'payments.receipt.sendOnWhatsApp' : 'invoices.issued.sendOnWhatsApp',
            )}
            onDone={onClose}
          />
        </>
      }
    >
      <DetailRow
        label={t('invoices.details.customer')}
        value={parties.customer?.name ?? t('common.walkInCustomer')}
      />
      {payment && (
        <DetailRow
          label={t('payments.method')}
          value={t(`common.paymentMethod.${payment.method}`)}
        />
      )}
      {balanceFils > 0 && (
        <DetailRow label={t('invoices.details.dueDate')} value={formatDate(invoice.dueDate)} />
      )}
      <DetailRow isEmphasized label={t('invoices.summary.total')} amountFils={invoice.totalFils} />
      {payment && balanceFils > 0 && (
        <DetailRow isEmphasized label={t('payments.stillOwed')} amountFils={balanceFils} />
      )}
    </SuccessSheet>
  );
}
