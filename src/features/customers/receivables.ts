import { calculateBalance, type InvoiceState } from '@/domain/invoice-status';

/** What one customer owes. Walk-in sales share the `customerId` null. */
export interface Receivable {
  customerId: string | null;
  balanceFils: number;
  overdueFils: number;
  invoiceCount: number;
  earliestDueDate: string;
}

export interface Receivables {
  outstandingFils: number;
  overdueFils: number;
  overdueCount: number;
  /** Only customers with a balance, the largest first. */
  byCustomerId: ReadonlyMap<string | null, Receivable>;
}

export function summarizeReceivables(
  invoices: readonly (InvoiceState & { customerId: string | null })[],
  today: string,
): Receivables {
  const totals = { outstandingFils: 0, overdueFils: 0, overdueCount: 0 };
  const byCustomerId = new Map<string | null, Receivable>();
  for (const invoice of invoices) {
    const balanceFils = calculateBalance(invoice);
    if (balanceFils === 0) continue;
    const { customerId, dueDate } = invoice;
    const receivable = byCustomerId.get(customerId) ?? {
      customerId,
      balanceFils: 0,
      overdueFils: 0,
      invoiceCount: 0,
      earliestDueDate: dueDate,
    };
    byCustomerId.set(customerId, receivable);
    totals.outstandingFils += balanceFils;
    receivable.balanceFils += balanceFils;
    receivable.invoiceCount += 1;
    if (dueDate < receivable.earliestDueDate) receivable.earliestDueDate = dueDate;
    if (dueDate < today) {
      totals.overdueFils += balanceFils;
      totals.overdueCount += 1;
      receivable.overdueFils += balanceFils;
    }
  }
  const entries = [...byCustomerId].sort(
    ([, left], [, right]) => right.balanceFils - left.balanceFils,
  );
  return { ...totals, byCustomerId: new Map(entries) };
}
