import type { CreditNoteLine } from '@/api/schema';
import { translators } from '@/i18n/translator';
import { buildIssuedInvoice } from '@test/sync/factories';

import {
  calculateCreditTotals,
  createCreditNoteSchema,
  type CreditNoteFormValues,
  getCreditNoteFormValues,
  type LineFormValues,
  listOpenLines,
} from './credit-note-form';

const { t } = translators.en;
const DATE = '2027-01-10';
/** One line of 2 × AED 100 plus VAT. */
const invoice = buildIssuedInvoice();
const invoiceLineId = invoice.lines[0]!.id;
const openLines = listOpenLines(invoice, []);
const ONE_UNIT_CREDIT: CreditNoteLine = {
  invoiceLineId,
  description: 'Consultation',
  quantity: '1',
  vatCategory: 'standard',
  netFils: 10000,
  vatFils: 500,
};

function buildWholeValues(): CreditNoteFormValues {
  return getCreditNoteFormValues(openLines, { date: DATE, reason: 'cancelled' });
}

function buildLineValues(line: Partial<LineFormValues>): CreditNoteFormValues {
  const defaults = { isSelected: true, unit: 'quantity', quantity: '1', amount: '' } as const;
  return { ...buildWholeValues(), scope: 'lines', lines: [{ ...defaults, ...line }] };
}

function parseValues(values: CreditNoteFormValues, balanceFils = 21000) {
  return createCreditNoteSchema(t, openLines, balanceFils).safeParse(values);
}

describe('listOpenLines', () => {
  it('subtracts earlier credits', () => {
    expect(listOpenLines(invoice, [{ lines: [ONE_UNIT_CREDIT] }])).toMatchObject([
      { remainingQuantity: '1', remainingAmountFils: 10000 },
    ]);
  });

  it('omits a fully credited line', () => {
    const creditNote = { lines: [ONE_UNIT_CREDIT] };

    expect(listOpenLines(invoice, [creditNote, creditNote])).toEqual([]);
  });
});

describe('createCreditNoteSchema', () => {
  it('credits the whole invoice with null lines', () => {
    expect(parseValues(buildWholeValues()).data).toEqual({
      date: DATE,
      reason: 'cancelled',
      note: null,
      lines: null,
      refundMethod: null,
      expectedTotalFils: 21000,
    });
  });

  it('credits a line by amount and adds its VAT', () => {
    expect(parseValues(buildLineValues({ unit: 'amount', amount: '40' })).data).toMatchObject({
      lines: [{ invoiceLineId, amountFils: 4000 }],
      expectedTotalFils: 4200,
    });
  });

  it('sends the refund method when the credit exceeds the balance', () => {
    expect(parseValues(buildLineValues({}), 10499).data?.refundMethod).toBe('cash');
  });

  it.each<[Partial<LineFormValues>, (string | number)[], string]>([
    [{ quantity: '2.001' }, ['lines', 0, 'quantity'], 'That is more than the 2 left to credit.'],
    [
      { unit: 'amount', amount: '200.01' },
      ['lines', 0, 'amount'],
      'That is more than the AED 200.00 left to credit.',
    ],
    [{ isSelected: false }, ['scope'], 'Choose at least one item to credit.'],
  ])('rejects the line %j', (line, path, message) => {
    expect(parseValues(buildLineValues(line)).error?.issues).toMatchObject([{ path, message }]);
  });

  it('requires a reason', () => {
    const { error } = parseValues({ ...buildWholeValues(), reason: null });

    expect(error?.issues).toMatchObject([{ path: ['reason'], message: 'Choose a reason.' }]);
  });
});

describe('calculateCreditTotals', () => {
  it('counts a line with invalid text as nothing', () => {
    const values = buildLineValues({ quantity: 'two' });

    expect(calculateCreditTotals(values, openLines, t).totalFils).toBe(0);
  });
});

describe('getCreditNoteFormValues', () => {
  it('restores the lines of a rejected credit note', () => {
    const fields = { date: DATE, lines: [{ invoiceLineId, amountFils: 4000 }] };

    expect(getCreditNoteFormValues(openLines, fields)).toMatchObject({
      scope: 'lines',
      lines: [{ isSelected: true, unit: 'amount', amount: '40.00' }],
    });
  });
});
