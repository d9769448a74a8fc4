import { buildDraft, buildIssuedInvoice } from '@test/sync/factories';

import { getListedFils, groupByFilter, parseInvoiceFilter } from './invoice-filters';

const TODAY = '2027-01-10';
const VOIDED_AT = '2027-01-09T08:00:00Z';

describe('groupByFilter', () => {
  it('lists sent, partially paid and overdue invoices as unpaid', () => {
    const invoices = [
      buildDraft({ id: 'draft' }),
      buildIssuedInvoice({ id: 'sent', dueDate: TODAY }),
      buildIssuedInvoice({ id: 'partial', dueDate: TODAY, paidFils: 100 }),
      buildIssuedInvoice({ id: 'overdue', dueDate: '2027-01-09' }),
      buildIssuedInvoice({ id: 'paid', paidFils: 21000 }),
      buildIssuedInvoice({ id: 'void', voidedAt: VOIDED_AT }),
    ];

    const { unpaid } = groupByFilter(invoices, TODAY);

    expect(unpaid.map(({ id }) => id)).toEqual(['sent', 'partial', 'overdue']);
  });

  it('ignores the stored status', () => {
    const invoice = buildIssuedInvoice({ status: 'sent', dueDate: '2027-01-09' });

    expect(groupByFilter([invoice], TODAY)).toMatchObject({ sent: [], overdue: [invoice] });
  });
});

describe('parseInvoiceFilter', () => {
  it.each([
    ['unpaid', 'unpaid'],
    ['partially_paid', 'partially_paid'],
    ['unknown', 'all'],
    [undefined, 'all'],
  ])('parses %s as %s', (status, expectedFilter) => {
    expect(parseInvoiceFilter(status)).toBe(expectedFilter);
  });
});

describe('getListedFils', () => {
  it('counts no draft or void invoice in the full list', () => {
    const invoices = [
      buildIssuedInvoice(),
      buildDraft(),
      buildIssuedInvoice({ voidedAt: VOIDED_AT }),
    ];

    expect(invoices.map((invoice) => getListedFils(invoice, 'all'))).toEqual([21000, 0, 0]);
  });

  it.each(['unpaid', 'overdue'] as const)('counts the balance in the %s list', (filter) => {
    expect(getListedFils(buildIssuedInvoice({ paidFils: 10000 }), filter)).toBe(11000);
  });
});
