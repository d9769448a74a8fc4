import type { Invoice } from '@/api/schema';
import { calculateBalance, deriveInvoiceStatus } from '@/domain/invoice-status';
import { formatMoney } from '@/domain/money';
import type { Translator } from '@/i18n/translator';

/** The sentence of a share message that tells the customer what is left to pay on `today`. */
export function describePaymentState(
  invoice: Invoice,
  today: string,
  { t, formatDate }: Translator,
): string {
  const status = deriveInvoiceStatus(invoice, today);
  if (status === 'paid' || status === 'credited' || status === 'void') {
    return t(`invoices.share.${status}`);
  }
  const balanceFils = calculateBalance(invoice);
  const values = { balance: formatMoney(balanceFils), date: formatDate(invoice.dueDate) };
  if (status === 'overdue') return t('invoices.share.overdue', values);
  return t(`invoices.share.${balanceFils === invoice.totalFils ? 'due' : 'balanceDue'}`, values);
}
