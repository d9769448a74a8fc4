import type { Business } from '@/api/schema';
import { calculateBalance, type InvoiceState } from '@/domain/invoice-status';
import { formatMoney } from '@/domain/money';
import { sortByKey } from '@/domain/sorting';
import { getTradeName } from '@/domain/trade-name';
import type { Translator } from '@/i18n/translator';

/** The text travels in a link, so its length is bounded. */
const MAX_LISTED_INVOICE_COUNT = 10;

export interface ReminderInput {
  business: Pick<Business, 'tradeName' | 'tradeNameArabic' | 'iban'>;
  customerName: string;
  invoices: readonly (InvoiceState & { number: string | null })[];
}

function formatTotalBalance(invoices: ReminderInput['invoices']): string {
  return formatMoney(invoices.reduce((sum, invoice) => sum + calculateBalance(invoice), 0));
}

/** A payment reminder that lists the unpaid invoices, the earliest due first. */
export function composeReminder(
  { business, customerName, invoices }: ReminderInput,
  { t, language, formatDate }: Translator,
): { subject: string; text: string } {
  const unpaidInvoices = sortByKey(
    invoices.filter((invoice) => calculateBalance(invoice) > 0),
    ({ dueDate, number }) => dueDate + number,
  );
  const lines = unpaidInvoices.slice(0, MAX_LISTED_INVOICE_COUNT).map((invoice) =>
    t('customers.reminder.invoice', {
      number: invoice.number ?? '',
      amount: formatMoney(calculateBalance(invoice)),
      date: formatDate(invoice.dueDate),
    }),
  );
  const unlistedInvoices = unpaidInvoices.slice(MAX_LISTED_INVOICE_COUNT);
  if (unlistedInvoices.length > 0) {
    const values = { count: unlistedInvoices.length, amount: formatTotalBalance(unlistedInvoices) };
    lines.push(t('customers.reminder.moreInvoices', values));
  }

  const businessName = getTradeName(business, language);
  const paragraphs = [
    t('sharing.greetingWithName', { name: customerName }),
    t('customers.reminder.body', { amount: formatTotalBalance(unpaidInvoices) }),
    lines.join('\n'),
    business.iban && t('customers.reminder.bank', { iban: business.iban }),
    t('customers.reminder.closing'),
    businessName,
  ];
  return {
    subject: t('customers.reminder.subject', { business: businessName }),
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}
