import { calculateBalance, deriveInvoiceStatus, type InvoiceState } from '@/domain/invoice-status';
import { getAmountSearchText } from '@/domain/money';
import type { InvoiceSummary } from '@/sync';

export const INVOICE_FILTERS = [
  'all',
  'unpaid',
  'overdue',
  'draft',
  'sent',
  'partially_paid',
  'paid',
  'credited',
  'void',
] as const;
export type InvoiceFilter = (typeof INVOICE_FILTERS)[number];

const UNPAID_FILTERS: readonly InvoiceFilter[] = ['unpaid', 'sent', 'partially_paid', 'overdue'];

/** Whether every invoice that `filter` selects has a balance. */
export function isUnpaidFilter(filter: InvoiceFilter): boolean {
  return UNPAID_FILTERS.includes(filter);
}

/** An absent or unknown `status` route parameter selects every invoice. */
export function parseInvoiceFilter(status: string | undefined): InvoiceFilter {
  return INVOICE_FILTERS.find((filter) => filter === status) ?? 'all';
}

/** The invoices that each filter selects on `today`, in their original order. */
export function groupByFilter<Row extends InvoiceState>(
  invoices: readonly Row[],
  today: string,
): Record<InvoiceFilter, Row[]> {
  const rowsByFilter: Record<InvoiceFilter, Row[]> = {
    all: [...invoices],
    unpaid: [],
    overdue: [],
    draft: [],
    sent: [],
    partially_paid: [],
    paid: [],
    credited: [],
    void: [],
  };
  for (const invoice of invoices) {
    const status = deriveInvoiceStatus(invoice, today);
    rowsByFilter[status].push(invoice);
    if (isUnpaidFilter(status)) rowsByFilter.unpaid.push(invoice);
  }
  return rowsByFilter;
}

/** `walkInName` is the name that the row of a sale without a customer shows. */
export function getInvoiceSearchText(invoice: InvoiceSummary, walkInName: string): string {
  const { number, customerName, totalFils } = invoice;
  return `${number ?? ''} ${customerName ?? walkInName} ${getAmountSearchText(totalFils)}`;
}

/** What an invoice adds to its month's total in the list of `filter`. */
export function getListedFils(invoice: InvoiceState, filter: InvoiceFilter): number {
  if (isUnpaidFilter(filter)) return calculateBalance(invoice);
  const isBilled = invoice.issuedAt !== null && invoice.voidedAt === null;
  return filter === 'all' && !isBilled ? 0 : invoice.totalFils;
}
