import { randomUUID } from 'node:crypto';

import type { Invoice } from '@/api/schema';
import type { TestAccount } from '@test/test-account';

import { LONG_NAME } from './overflow-account';

/** Issues AED 22,050,000.00 to a customer with a 60-character name, to reveal clipping. */
export async function issueLargeInvoice(account: TestAccount): Promise<Invoice> {
  const customerId = await account.createCustomer({
    name: LONG_NAME,
  });
  return account.issueInvoice({
    format: 'full',
    customerId,
    lines: [
      { id: randomUUID(), description: 'Villa construction', quantity: '4', unitPriceFils: 5e8 },
      { id: randomUUID(), description: 'Landscaping', quantity: '1', unitPriceFils: 1e8 },
    ],
  });
}
