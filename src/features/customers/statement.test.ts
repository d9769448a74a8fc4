import fc from 'fast-check';

import type { Invoice, Payment } from '@/api/schema';
import { addDays } from '@/domain/dates';
import { calculateBalance } from '@/domain/invoice-status';
import { assertProperty } from '@test/assert-property';
import { buildIssuedInvoice, buildPayment } from '@test/sync/factories';

import { summarizeReceivables } from './receivables';
import { buildLedger, buildStatement, type LedgerRecords } from './statement';

const FIRST_DATE = '2026-01-01';
const TODAY = '2026-12-31';
const FEBRUARY = { startDate: '2026-02-01', endDate: '2026-02-28' };

type LedgerCreditNote = LedgerRecords['creditNotes'][number];

interface History {
  invoice: Invoice;
  payments: Payment[];
  creditNotes: LedgerCreditNote[];
}

interface Operation {
  type: 'pay' | 'reverse' | 'credit' | 'void';
  amountFils: number;
  date: string;
}

/** Applies `operation` by the server's rules, or skips it where the server would refuse. */
function applyOperation({ invoice, payments, creditNotes }: History, operation: Operation) {
  const { type, date } = operation;
  if (invoice.voidedAt) return;
  const balanceFils = calculateBalance(invoice);
  const activePayment = payments.find(({ reversedOn }) => reversedOn === null);
  if (type === 'pay' && balanceFils > 0) {
    const amountFils = Math.min(operation.amountFils, balanceFils);
    payments.push(buildPayment({ invoiceId: invoice.id, date, amountFils }));
    invoice.paidFils += amountFils;
  } else if (type === 'reverse' && activePayment) {
    activePayment.reversedOn = date > activePayment.date ? date : activePayment.date;
    invoice.paidFils -= activePayment.amountFils;
  } else if (type === 'credit' && invoice.creditedFils < invoice.totalFils) {
    const totalFils = Math.min(operation.amountFils, invoice.totalFils - invoice.creditedFils);
    const refundFils = Math.max(totalFils - balanceFils, 0);
    creditNotes.push({ invoiceId: invoice.id, number: 'CN-00001', date, totalFils, refundFils });
    invoice.creditedFils += totalFils;
    invoice.refundedFils += refundFils;
  } else if (type === 'void' && !activePayment && creditNotes.length === 0) {
    invoice.voidedAt = `${date}T08:00:00Z`;
  }
}

const dateArbitrary = fc.nat(364).map((dayCount) => addDays(FIRST_DATE, dayCount));
const filsArbitrary = fc.integer({ min: 1, max: 100_000 });
const operationArbitrary = fc.record<Operation>({
  type: fc.constantFrom('pay', 'reverse', 'credit', 'void'),
  amountFils: filsArbitrary,
  date: dateArbitrary,
});
const recordsArbitrary = fc
  .array(fc.tuple(dateArbitrary, filsArbitrary, fc.array(operationArbitrary, { maxLength: 6 })), {
    maxLength: 5,
  })
  .map((inputs) => {
    const histories = inputs.map(([issueDate, totalFils, operations], index) => {
      const invoice = buildIssuedInvoice({ id: `invoice-${index}`, issueDate, totalFils });
      const history: History = { invoice, payments: [], creditNotes: [] };
      operations.forEach((operation) => applyOperation(history, operation));
      return history;
    });
    return {
      invoices: histories.map(({ invoice }) => invoice),
      payments: histories.flatMap(({ payments }) => payments),
      creditNotes: histories.flatMap(({ creditNotes }) => creditNotes),
    };
  });

describe('buildStatement', () => {
  it('lists each kind of entry with its running balance', () => {
    const ledger = buildLedger({
      invoices: [buildIssuedInvoice()],
      payments: [
        buildPayment({ date: '2026-02-02', reversedOn: '2026-02-05' }),
        buildPayment({ date: '2026-02-06', amountFils: 21000 }),
      ],
      creditNotes: [
        {
          invoiceId: 'invoice-1',
          number: 'CN-00001',
          date: '2026-02-28',
          totalFils: 5000,
          refundFils: 5000,
        },
      ],
    });

    const statement = buildStatement(ledger, FEBRUARY);

    expect(statement.openingBalanceFils).toBe(21000);
    expect(statement.entries.map(({ kind, balanceFils }) => [kind, balanceFils])).toEqual([
      ['receipt', 11000],
      ['reversal', 21000],
      ['receipt', 0],
      ['creditNote', -5000],
      ['refund', 0],
    ]);
  });

  it("ignores another customer's payment", () => {
    const payments = [buildPayment({ invoiceId: 'other-invoice' })];

    const ledger = buildLedger({ invoices: [buildIssuedInvoice()], payments, creditNotes: [] });

    expect(ledger.map(({ kind }) => kind)).toEqual(['invoice']);
  });

  it("closes today at the customer's balance, whatever the start date", () => {
    assertProperty(
      fc.property(recordsArbitrary, dateArbitrary, (records, startDate) => {
        const statement = buildStatement(buildLedger(records), { startDate, endDate: TODAY });

        const { outstandingFils } = summarizeReceivables(records.invoices, TODAY);
        expect(statement.closingBalanceFils).toBe(outstandingFils);
      }),
    );
  });

  it("opens at the previous period's closing balance", () => {
    assertProperty(
      fc.property(recordsArbitrary, dateArbitrary, (records, endDate) => {
        const ledger = buildLedger(records);

        const earlier = buildStatement(ledger, { startDate: FIRST_DATE, endDate });
        const later = buildStatement(ledger, { startDate: addDays(endDate, 1), endDate: TODAY });

        expect(later.openingBalanceFils).toBe(earlier.closingBalanceFils);
      }),
    );
  });
});
