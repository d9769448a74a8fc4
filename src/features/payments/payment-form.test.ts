import { translators } from '@/i18n/translator';

import { calculateBalanceAfter, createPaymentSchema, getLatestMethod } from './payment-form';

function parsePayment(amount: string) {
  const values = { amount, date: '2027-01-10', method: 'cash', reference: ' ' };
  return createPaymentSchema(translators.en.t, 11000).safeParse(values);
}

describe('createPaymentSchema', () => {
  it('accepts the whole balance in Arabic-Indic digits', () => {
    expect(parsePayment('١١٠').data).toEqual({
      amountFils: 11000,
      date: '2027-01-10',
      method: 'cash',
      reference: null,
    });
  });

  it.each([
    ['110.01', 'That is more than the AED 110.00 still owed.'],
    ['0', 'Enter an amount above zero.'],
    ['ten', 'Enter an amount like 1,234.50.'],
  ])('rejects the amount %s', (amount, expectedMessage) => {
    expect(parsePayment(amount).error?.issues).toMatchObject([
      { path: ['amount'], message: expectedMessage },
    ]);
  });
});

describe('calculateBalanceAfter', () => {
  it.each([
    ['100', 1000],
    ['110', 0],
    ['111', null],
    ['', null],
  ])('leaves after "%s" the balance %s', (amountText, expectedFils) => {
    expect(calculateBalanceAfter(amountText, 11000)).toBe(expectedFils);
  });
});

describe('getLatestMethod', () => {
  it('gives the method of the payment recorded last', () => {
    const payments = [
      { method: 'cheque', createdAt: '2027-01-01T08:00:00Z' },
      { method: 'card', createdAt: '2027-01-03T08:00:00Z' },
      { method: 'other', createdAt: '2027-01-02T08:00:00Z' },
    ] as const;

    expect(getLatestMethod(payments)).toBe('card');
  });

  it('gives cash before the first payment', () => {
    expect(getLatestMethod([])).toBe('cash');
  });
});
