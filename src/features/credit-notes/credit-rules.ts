import type { InvoiceBalanceState } from '@/domain/invoice-status';

export function hasCreditableValue(invoice: InvoiceBalanceState): boolean {
  const isActive = invoice.issuedAt !== null && invoice.voidedAt === null;
  return isActive && invoice.creditedFils < invoice.totalFils;
}
