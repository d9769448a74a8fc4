import { buildCustomer, buildIssuedInvoice } from '@test/sync/factories';

import { filterCustomers } from './customer-filters';
import { summarizeReceivables } from './receivables';

const CUSTOMERS = [
  buildCustomer({ id: 'active' }),
  buildCustomer({ id: 'archived-owing', archived: true }),
];
const RECEIVABLES = summarizeReceivables(
  [buildIssuedInvoice({ customerId: 'archived-owing' })],
  '2026-01-20',
);

describe('filterCustomers', () => {
  it.each([
    ['all', ['active']],
    ['owing', ['archived-owing']],
    ['archived', ['archived-owing']],
  ] as const)('with the filter %s gives %j', (filter, expectedIds) => {
    const rows = filterCustomers(CUSTOMERS, filter, RECEIVABLES);

    expect(rows.map(({ id }) => id)).toEqual(expectedIds);
  });
});
