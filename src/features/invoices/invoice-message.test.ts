import { translators } from '@/i18n/translator';
import { buildIssuedInvoice } from '@test/sync/factories';

import { describePaymentState } from './invoice-message';

describe('describePaymentState', () => {
  it.each([
    [{}, 'Payment is due by 22 Jan 2027.'],
    [{ paidFils: 10000 }, 'The balance of AED 110.00 is due by 22 Jan 2027.'],
    [{ paidFils: 21000 }, 'It has been paid in full.'],
    [{ voidedAt: '2027-01-09T08:00:00Z' }, 'It has been voided, so there is nothing to pay.'],
    [
      { dueDate: '2027-01-09' },
      'The balance of AED 210.00 was due on 9 Jan 2027. We would be grateful for your payment.',
    ],
  ])('describes an invoice with %j', (overrides, expectedSentence) => {
    const invoice = buildIssuedInvoice({ dueDate: '2027-01-22', ...overrides });

    expect(describePaymentState(invoice, '2027-01-10', translators.en)).toBe(expectedSentence);
  });
});
