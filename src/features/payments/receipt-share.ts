import type { Invoice, Payment } from '@/api/schema';
import { renderReceiptHtml } from '@/documents';
import { formatMoney } from '@/domain/money';
import { buildShareMessage, type DocumentShare, type InvoiceParties } from '@/features/sharing';
import type { Translate, Translator } from '@/i18n';

function describeReceipt(payment: Payment, invoice: Invoice, t: Translate): string[] {
  const values = {
    number: payment.receiptNumber,
    invoiceNumber: invoice.number ?? '',
    amount: formatMoney(payment.amountFils),
  };
  if (payment.reversedOn) return [t('payments.share.reversed', values)];
  return [
    t('payments.share.attached', values),
    payment.balanceAfterFils === 0
      ? t('payments.share.settled')
      : t('payments.share.balance', { balance: formatMoney(payment.balanceAfterFils) }),
  ];
}

export function buildReceiptShare(
  payment: Payment,
  invoice: Invoice,
  parties: InvoiceParties,
  translator: Translator,
): DocumentShare {
  const number = payment.receiptNumber;
  const sentences = describeReceipt(payment, invoice, translator.t);
  return {
    ...buildShareMessage(
      { subjectKey: 'payments.share.subject', number, sentences },
      parties,
      translator,
    ),
    document: {
      title: number,
      logoPath: parties.seller.logoPath,
      render: (assets) => renderReceiptHtml({ ...parties, payment, invoice }, assets),
    },
  };
}
