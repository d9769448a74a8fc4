import { randomUUID } from 'node:crypto';

import { createExpense } from './support/expenses';
import { expect, signIn, test } from './support/fixtures';
import { getButton } from './support/invoice-screens';

test("an expense keeps a deleted supplier's name, also after an edit", async ({
  page,
  account,
}) => {
  const supplierId = randomUUID();
  await account.sendRequest('PUT', `/suppliers/${supplierId}`, { name: 'Creek Stationery' });
  await createExpense(account, { supplierId, vatFils: 0 });
  await signIn(page, account.email);
  await page.getByRole('tab', { name: 'Expenses' }).click();

  await getButton(page, 'Suppliers').click();
  await getButton(page, /Creek Stationery/).click();
  await getButton(page, 'Delete supplier').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Back').click();
  await getButton(page, /Creek Stationery/).click();
  await page.getByLabel('Note', { exact: true }).fill('Toner');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => account.sendRequest('GET', '/changes?cursor=0'))
    .toMatchObject({
      suppliers: [],
      expenses: [{ supplierId: null, supplierName: 'Creek Stationery', note: 'Toner' }],
    });
  await expect(getButton(page, /Creek Stationery/)).toContainText('AED 80.00');
});
