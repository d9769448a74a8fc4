import { buildIssuedInvoice } from '@test/sync/factories';

import { findVoidCaution, findVoidRefusal } from './void-rules';

const NOTHING_QUEUED = { hasPayment: false, hasCreditNote: false };

describe('findVoidRefusal', () => {
  it.each([
    [{}, null],
    [{ paidFils: 1 }, 'hasPayments'],
    [{ creditedFils: 1 }, 'hasCreditNotes'],
    [{ vatReturnId: 'return-1' }, 'isFiled'],
  ])('gives for %j the refusal %s', (overrides, expectedRefusal) => {
    expect(findVoidRefusal(buildIssuedInvoice(overrides), NOTHING_QUEUED)).toBe(expectedRefusal);
  });

  it('counts a queued payment', () => {
    const queued = { ...NOTHING_QUEUED, hasPayment: true };

    expect(findVoidRefusal(buildIssuedInvoice(), queued)).toBe('hasPayments');
  });
});

describe('findVoidCaution', () => {
  const invoice = buildIssuedInvoice({ issueDate: '2027-01-05', supplyDate: '2027-01-05' });

  it('has none on the last day of the VAT period', () => {
    expect(findVoidCaution(invoice, null, '2027-03-31')).toBeNull();
  });

  it('follows the VAT cycle of the business', () => {
    expect(findVoidCaution(invoice, 'monthly', '2027-02-01')).toBe('hasPeriodEnded');
  });

  it('dates the invoice by an earlier supply date', () => {
    const lateInvoice = { ...invoice, supplyDate: '2026-12-30' };

    expect(findVoidCaution(lateInvoice, null, '2027-01-06')).toBe('hasPeriodEnded');
  });

  it('has no VAT period for an invoice without VAT registration', () => {
    expect(findVoidCaution({ ...invoice, vatRegistered: false }, null, '2028-01-01')).toBeNull();
  });

  it('cautions against voiding a shared invoice', () => {
    const sharedInvoice = { ...invoice, firstSharedAt: '2027-01-05T08:00:00Z' };

    expect(findVoidCaution(sharedInvoice, null, '2027-01-05')).toBe('isShared');
  });
});
