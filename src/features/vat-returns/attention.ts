import type { Expense, Supplier } from '@/api/schema';
import { addDays } from '@/domain/dates';
import { isInPeriod, type Period } from '@/domain/periods';
import type { InvoiceSummary } from '@/sync';

export interface AttentionRecords {
  drafts: InvoiceSummary[];
  noPhoto: Expense[];
  noTrn: Expense[];
}

export type AttentionKind = keyof AttentionRecords;

export const ATTENTION_KINDS: readonly AttentionKind[] = ['drafts', 'noPhoto', 'noTrn'];

interface Books {
  invoices: readonly InvoiceSummary[];
  expenses: readonly Expense[];
  suppliers: readonly Supplier[];
  vatReturns: readonly Period[];
}

/** What to fix before filing the return of `period`, which is not filed yet. */
export function findAttentionRecords(period: Period, books: Books): AttentionRecords {
  const claimedExpenses = findClaimedExpenses(period, books);
  const registeredSupplierIds = new Set<string | null>(
    books.suppliers.filter((supplier) => supplier.trn !== null).map((supplier) => supplier.id),
  );
  return {
    drafts: books.invoices.filter(
      ({ issuedAt, issueDate, supplyDate }) =>
        issuedAt === null && isInPeriod(supplyDate < issueDate ? supplyDate : issueDate, period),
    ),
    noPhoto: claimedExpenses.filter((expense) => expense.receiptImagePath === null),
    // The supplier of a reverse-charge purchase is abroad and has no TRN.
    noTrn: claimedExpenses.filter(
      ({ vatTreatment, supplierId }) =>
        vatTreatment === 'recoverable' && !registeredSupplierIds.has(supplierId),
    ),
  };
}

function findClaimedExpenses(period: Period, { expenses, vatReturns }: Books): Expense[] {
  const takesLateEntries = vatReturns.some(
    (filing) => addDays(filing.endDate, 1) === period.startDate,
  );
  return expenses.filter(
    ({ date, vatFils, vatTreatment, vatReturnId }) =>
      vatTreatment !== 'blocked' &&
      vatFils > 0 &&
      vatReturnId === null &&
      (takesLateEntries ? date <= period.endDate : isInPeriod(date, period)),
  );
}
