import type { CreditNote, Payment } from '@/api/schema';
import { isInPeriod, type Period } from '@/domain/periods';
import { sortByKey } from '@/domain/sorting';
import type { InvoiceSummary } from '@/sync';

/** In the order in which the entries of one day are listed. */
export const ENTRY_KINDS = ['invoice', 'receipt', 'reversal', 'creditNote', 'refund'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export interface LedgerEntry {
  kind: EntryKind;
  date: string;
  number: string;
  invoiceNumber: string;
  /** Positive when it raises what the customer owes. */
  amountFils: number;
}

export interface Statement {
  period: Period;
  openingBalanceFils: number;
  entries: (LedgerEntry & { balanceFils: number })[];
  totalFilsByKind: Record<EntryKind, number>;
  closingBalanceFils: number;
}

export interface LedgerRecords {
  /** One customer's invoices. The payments and credit notes of other invoices are ignored. */
  invoices: readonly Pick<
    InvoiceSummary,
    'id' | 'number' | 'issueDate' | 'voidedAt' | 'totalFils'
  >[];
  payments: readonly Pick<
    Payment,
    'invoiceId' | 'receiptNumber' | 'date' | 'amountFils' | 'reversedOn'
  >[];
  creditNotes: readonly Pick<
    CreditNote,
    'invoiceId' | 'number' | 'date' | 'totalFils' | 'refundFils'
  >[];
}

/** Every change to the customer's balance, oldest first. Drafts and void invoices have none. */
export function buildLedger({ invoices, payments, creditNotes }: LedgerRecords): LedgerEntry[] {
  const entries: LedgerEntry[] = [];
  const numberByInvoiceId = new Map<string, string>();

  function addEntry(invoiceId: string, entry: Omit<LedgerEntry, 'invoiceNumber'>): void {
    const invoiceNumber = numberByInvoiceId.get(invoiceId);
    if (invoiceNumber !== undefined) entries.push({ ...entry, invoiceNumber });
  }

  for (const { id, number, issueDate, voidedAt, totalFils } of invoices) {
    if (number === null || voidedAt !== null) continue;
    numberByInvoiceId.set(id, number);
    addEntry(id, { kind: 'invoice', date: issueDate, number, amountFils: totalFils });
  }
  for (const { invoiceId, receiptNumber: number, date, amountFils, reversedOn } of payments) {
    addEntry(invoiceId, { kind: 'receipt', date, number, amountFils: -amountFils });
    if (reversedOn) addEntry(invoiceId, { kind: 'reversal', date: reversedOn, number, amountFils });
  }
  for (const { invoiceId, number, date, totalFils, refundFils } of creditNotes) {
    addEntry(invoiceId, { kind: 'creditNote', date, number, amountFils: -totalFils });
    if (refundFils > 0)
      addEntry(invoiceId, { kind: 'refund', date, number, amountFils: refundFils });
  }
  return sortByKey(entries, ({ date, kind, number }) => date + ENTRY_KINDS.indexOf(kind) + number);
}

export function buildStatement(ledger: readonly LedgerEntry[], period: Period): Statement {
  const openingBalanceFils = ledger
    .filter(({ date }) => date < period.startDate)
    .reduce((sum, { amountFils }) => sum + amountFils, 0);
  const totalFilsByKind = { invoice: 0, receipt: 0, reversal: 0, creditNote: 0, refund: 0 };
  const entries: Statement['entries'] = [];
  let balanceFils = openingBalanceFils;
  for (const entry of ledger.filter(({ date }) => isInPeriod(date, period))) {
    balanceFils += entry.amountFils;
    totalFilsByKind[entry.kind] += entry.amountFils;
    entries.push({ ...entry, balanceFils });
  }
  return { period, openingBalanceFils, entries, totalFilsByKind, closingBalanceFils: balanceFils };
}
