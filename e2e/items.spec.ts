import { randomUUID } from 'node:crypto';

import { expect, signIn, test } from './support/fixtures';
import { getButton, openInvoice } from './support/invoice-screens';

test('deleting an item leaves an issued invoice unchanged', async ({ page, account }) => {
  const itemId = randomUUID();
  await account.sendRequest('PUT', `/items/${itemId}`, { name: 'Haircut', unitPriceFils: 10000 });
  const invoice = await account.issueInvoice({
    lines: [
      { id: randomUUID(), itemId, description: 'Haircut', quantity: '1', unitPriceFils: 10000 },
    ],
  });
  await signIn(page, account.email);

  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /What you sell/).click();
  await getButton(page, /Haircut/).click();
  await getButton(page, 'Delete item').click();
  await getButton(page, 'Delete').click();

  await expect
    .poll(() => account.sendRequest('GET', '/changes?cursor=0'))
    .toMatchObject({ items: [], invoices: [invoice] });
  await getButton(page, 'Back').click();
  await openInvoice(page);
  await expect(page.frameLocator('iframe').getByText('Haircut')).toBeVisible();
});
