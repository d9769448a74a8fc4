import type { InvoiceStatus } from './enums';

/** The stored fields that determine a balance. `paidFils` excludes reversed payments. */
export interface InvoiceBalanceState {
  issuedAt: string | null;
  voidedAt: string | null;
  totalFils: number;
  paidFils: number;
  creditedFils: number;
  refundedFils: number;
}

export interface InvoiceState extends InvoiceBalanceState {
  dueDate: string;
}

/** What the customer owes, in fils. A draft or void invoice has no balance. */
export function calculateBalance(invoice: InvoiceBalanceState): number {
  if (invoice.issuedAt === null || invoice.voidedAt !== null) return 0;
  const settledFils = invoice.creditedFils + invoice.paidFils - invoice.refundedFils;
  return Math.max(invoice.totalFils - settledFils, 0);
}

/** The status on `today`, a YYYY-MM-DD date in Dubai. */
export function deriveInvoiceStatus(invoice: InvoiceState, today: string): InvoiceStatus {
  if (invoice.issuedAt === null) return 'draft';
  if (invoice.voidedAt !== null) return 'void';
  if (calculateBalance(invoice) === 0) {
    return invoice.creditedFils === invoice.totalFils ? 'credited' : 'paid';
  }
  if (invoice.dueDate < today) return 'overdue';
  if (invoice.paidFils > invoice.refundedFils) return 'partially_paid';
  return 'sent';
}
