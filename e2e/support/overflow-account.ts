import { randomUUID } from 'node:crypto';

import { addDays, getToday } from '@/domain/dates';
import { TestAccount } from '@test/test-account';

import { getApiUrl } from './fixtures';

export const LONG_NAME = 'Al Mustaqbal International Building Materials Trading L.L.C.';

/** An account whose names have 60 characters and whose amounts are AED 22,050,000.00. */
export async function createOverflowAccount(): Promise<TestAccount> {
  const account = await TestAccount.create(getApiUrl(), { tradeName: LONG_NAME });
  const customerId = await account.createCustomer({ name: LONG_NAME, phone: '050 123 4567' });
  await account.issueInvoice({
    customerId,
    issueDate: addDays(getToday(), -140),
    lines: [
      { id: randomUUID(), description: 'Steel', quantity: '1', unitPriceFils: 2_100_000_000 },
    ],
  });
  const supplierId = randomUUID();
  await account.sendRequest('PUT', `/suppliers/${supplierId}`, { name: LONG_NAME });
  await account.sendRequest('PUT', `/expenses/${randomUUID()}`, {
    supplierId,
    date: getToday(),
    category: 'subcontractors',
    netFils: 2_100_000_000,
    vatFils: 105_000_000,
  });
  return account;
}
