import type { Business, Customer } from '@/api/schema';
import { formatDocumentDate, type Label, LABELS, type Report, type TableRow } from '@/documents';

import type { EntryKind, Statement } from './statement';

const STATEMENT_LABELS = {
  title: { en: 'Statement of Account', ar: 'كشف حساب' },
  openingBalance: { en: 'Opening balance', ar: 'الرصيد الافتتاحي' },
  closingBalance: { en: 'Closing balance', ar: 'الرصيد الختامي' },
  debit: { en: 'Debit', ar: 'مدين' },
  credit: { en: 'Credit', ar: 'دائن' },
  balance: { en: 'Balance AED', ar: 'الرصيد' },
} satisfies Record<string, Label>;

const ENTRY_LABELS: Record<EntryKind, Label> = {
  invoice: LABELS.invoice,
  receipt: LABELS.receipt,
  reversal: { en: 'Payment reversed', ar: 'دفعة ملغاة' },
  creditNote: LABELS.creditNote,
  refund: { en: 'Refund', ar: 'مبلغ مسترد' },
};

function buildBalanceRow(label: Label, date: string, fils: number): TableRow {
  return { cells: [formatDocumentDate(date), label, '', '', '', '', { fils }] };
}

function buildEntryRow(entry: Statement['entries'][number]): TableRow {
  const { date, kind, number, invoiceNumber, amountFils, balanceFils } = entry;
  return {
    cells: [
      formatDocumentDate(date),
      ENTRY_LABELS[kind],
      number,
      kind === 'invoice' ? '' : invoiceNumber,
      amountFils > 0 ? { fils: amountFils } : '',
      amountFils < 0 ? { fils: -amountFils } : '',
      { fils: balanceFils },
    ],
  };
}

export function buildStatementReport(
  statement: Statement,
  business: Business,
  customer: Customer,
): Report {
  const { period, openingBalanceFils, entries, closingBalanceFils } = statement;
  const { title, openingBalance, closingBalance, debit, credit, balance } = STATEMENT_LABELS;
  return {
    seller: business,
    title,
    period,
    party: customer,
    figures: [
      { label: openingBalance, fils: openingBalanceFils },
      { label: closingBalance, fils: closingBalanceFils },
    ],
    tables: [
      {
        columns: [
          { label: LABELS.date, kind: 'code' },
          { label: LABELS.description, kind: 'text' },
          { label: LABELS.number, kind: 'code' },
          { label: LABELS.forInvoice, kind: 'code' },
          { label: debit, kind: 'number' },
          { label: credit, kind: 'number' },
          { label: balance, kind: 'number' },
        ],
        rows: [
          buildBalanceRow(openingBalance, period.startDate, openingBalanceFils),
          ...entries.map(buildEntryRow),
          { ...buildBalanceRow(closingBalance, period.endDate, closingBalanceFils), isTotal: true },
        ],
      },
    ],
  };
}
