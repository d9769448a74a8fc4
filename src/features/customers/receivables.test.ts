import { buildDraft, buildIssuedInvoice } from '@test/sync/factories';

import { summarizeReceivables } from './receivables';

const TODAY = '2026-01-20';

describe('summarizeReceivables', () => {
  it('leaves out drafts, void invoices and paid invoices', () => {
    const invoices = [
      buildDraft(),
      buildIssuedInvoice({ voidedAt: '2026-01-06T08:00:00Z' }),
      buildIssuedInvoice({ paidFils: 21000 }),
    ];

    expect(summarizeReceivables(invoices, TODAY)).toEqual({
      outstandingFils: 0,
      overdueFils: 0,
      overdueCount: 0,
      byCustomerId: new Map(),
    });
  });

  it('counts an invoice as overdue from the day after its due date', () => {
    const invoices = [
      buildIssuedInvoice({ dueDate: TODAY }),
      buildIssuedInvoice({ dueDate: '2026-01-19', paidFils: 10000 }),
    ];

    const receivables = summarizeReceivables(invoices, TODAY);

    expect(receivables).toMatchObject({ outstandingFils: 32000, overdueCount: 1 });
    expect(receivables.byCustomerId.get('customer-1')).toMatchObject({
      balanceFils: 32000,
      overdueFils: 11000,
      invoiceCount: 2,
      earliestDueDate: '2026-01-19',
    });
  });

  it('orders customers and walk-in sales by balance, the largest first', () => {
    const invoices = [
      buildIssuedInvoice({ paidFils: 10000 }),
      buildIssuedInvoice({ customerId: null }),
    ];

    const { byCustomerId } = summarizeReceivables(invoices, TODAY);

    expect([...byCustomerId.keys()]).toEqual([null, 'customer-1']);
  });
});
