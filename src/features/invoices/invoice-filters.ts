import type { InvoiceStatus } from '@/domain/enums';
import { deriveInvoiceStatus, type InvoiceState } from '@/domain/invoice-status';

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

const UNPAID_STATUSES: readonly InvoiceStatus[] = ['sent', 'partially_paid', 'overdue'];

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
    if (UNPAID_STATUSES.includes(status)) rowsByFilter.unpaid.push(invoice);
  }
  return rowsByFilter;
}

/** What an invoice adds to a month's total: a draft or void invoice bills nothing. */
export function getBilledFils(invoice: InvoiceState): number {
  return invoice.issuedAt !== null && invoice.voidedAt === null ? invoice.totalFils : 0;
}
