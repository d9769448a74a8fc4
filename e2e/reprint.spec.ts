import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { TEST_BUSINESS } from '@test/test-account';

import { expect, getVisibleText, signIn, test } from './support/fixtures';
import { getButton, openInvoice, readSharedMessage } from './support/invoice-screens';

function readAsset(fileName: string) {
  return readFile(path.resolve(__dirname, '../assets', fileName));
}

async function printInvoice(page: Page) {
  await openInvoice(page);
  await getButton(page, 'Share another way').click();
  return (await readSharedMessage(page)).html;
}

test('reprints an invoice unchanged after its customer and business change', async ({
  page,
  account,
}) => {
  const logoPath = await account.uploadImage(await readAsset('icon.png'));
  await account.sendRequest('PUT', '/business', { ...TEST_BUSINESS, logoPath });
  const customerId = await account.createCustomer({ trn: '123456789700003' });
  await account.issueInvoice({ customerId, format: 'full' });
  await signIn(page, account.email);
  const originalHtml = await printInvoice(page);

  await account.sendRequest('PUT', `/customers/${customerId}`, { name: 'Renamed Clinic' });
  await account.sendRequest('PUT', '/business', {
    ...TEST_BUSINESS,
    tradeName: 'Renamed Studio',
    logoPath: await account.uploadImage(await readAsset('splash-icon.png')),
    vatRegistered: false,
    trn: null,
  });
  await page.goto('/');
  await expect(getVisibleText(page, 'Renamed Studio')).toBeVisible();
  const reprintedHtml = await printInvoice(page);

  for (const text of ['Tax Invoice', 'Noor Studio', 'Palm Court Clinic', 'data:image/']) {
    expect(reprintedHtml).toContain(text);
  }
  expect(reprintedHtml).toBe(originalHtml);
});
