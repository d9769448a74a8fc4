import type { Page } from '@playwright/test';

import { expect, getVisibleText, signIn, test } from './support/fixtures';
import { getButton, getSheet, openInvoice, readSharedMessage } from './support/invoice-screens';

async function savePayment(page: Page, amount: string): Promise<void> {
  await page.getByLabel('Amount received').fill(amount);
  await getButton(page, 'Save and create receipt').click();
}

async function recordPayment(page: Page, amount: string): Promise<void> {
  await getButton(page, 'Record payment').click();
  await savePayment(page, amount);
}

test('check 4: a partial payment creates a receipt and leaves a balance', async ({
  page,
  account,
}) => {
  await account.issueInvoice();
  await signIn(page, account.email);
  await openInvoice(page);

  await recordPayment(page, '100');

  await expect(getSheet(page)).toContainText('Receipt RCT-00001 is ready');
  await getButton(page, 'Send receipt on WhatsApp').click();
  expect((await readSharedMessage(page)).fileName).toBe('RCT-00001.pdf');
  await getButton(page, 'Done').click();
  await expect(getSheet(page)).toBeHidden();
  await expect(getVisibleText(page, 'Partially paid')).toBeVisible();
  await expect(getVisibleText(page, 'AED 110.00')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /INV-00001/)).toContainText('Partially paid');
});

test('check 5: a payment above the balance is rejected', async ({ page, account }) => {
  const invoice = await account.issueInvoice();
  await account.recordPayment(invoice.id, 10000);
  await signIn(page, account.email);
  await openInvoice(page);
  await getButton(page, 'Record payment').click();
  await expect(page.getByLabel('Amount received')).toHaveValue('110.00');

  await savePayment(page, '200');

  await expect(getVisibleText(page, 'That is more than the AED 110.00 still owed.')).toBeVisible();
  expect((await account.sendRequest('GET', '/changes')).payments).toHaveLength(1);
});

test('a payment recorded from Home ends on its invoice', async ({ page, account }) => {
  await account.issueInvoice();
  await account.issueInvoice();
  await signIn(page, account.email);

  await getButton(page, 'Record payment').click();
  await getButton(page, /INV-00002.*Due/).click();
  await page.getByRole('radio', { name: 'Cheque' }).click();
  await getButton(page, 'Save and create receipt').click();

  await expect(getSheet(page)).toContainText('AED 210.00 received');
  await getButton(page, 'Done').click();
  await expect(page.getByRole('heading', { name: 'INV-00002' })).toBeVisible();
  await expect(getButton(page, /RCT-00001/)).toContainText('Cheque');
});

test('a reversed payment is owed again', async ({ page, account }) => {
  const invoice = await account.issueInvoice();
  await account.recordPayment(invoice.id, 10000);
  await account.recordPayment(invoice.id, 11000);
  await signIn(page, account.email);
  await openInvoice(page);
  await getButton(page, /RCT-00002/).click();

  await getButton(page, /^Reverse payment/).click();
  await page.getByRole('radio', { name: 'Bounced cheque' }).click();
  await getButton(getSheet(page), 'Reverse payment').click();

  await expect(getVisibleText(page, /^Reversed on/)).toBeVisible();
  await getButton(page, /INV-00001/).click();
  await expect(getVisibleText(page, 'Partially paid')).toBeVisible();
  await expect(getVisibleText(page, 'AED 100.00 of AED 210.00 paid')).toBeVisible();
  await expect(getButton(page, /RCT-00002/)).toContainText('Reversed');
});

test('an offline payment can be cancelled', async ({ page, context, account }) => {
  await account.issueInvoice();
  await signIn(page, account.email);
  await openInvoice(page);
  await getVisibleText(page, 'First shared').scrollIntoViewIfNeeded();
  await context.setOffline(true);
  await recordPayment(page, '50');
  await expect(getVisibleText(page, 'Will record when online')).toBeInViewport();

  await getButton(page, 'Cancel').click();
  await expect(getVisibleText(page, 'Will record when online')).toBeHidden();
  await context.setOffline(false);

  // Commands are sent in order, so a cancelled payment that was sent would take this number.
  await recordPayment(page, '210');
  await expect(getSheet(page)).toContainText('Receipt RCT-00001 is ready');
});

test('an offline payment completes on reconnect', async ({ page, context, account }) => {
  await account.issueInvoice();
  await signIn(page, account.email);
  await openInvoice(page);
  await context.setOffline(true);
  await recordPayment(page, '100');
  await expect(getVisibleText(page, 'Will record when online')).toBeVisible();
  await expect(getVisibleText(page, 'AED 0.00 of AED 210.00 paid')).toBeVisible();

  await context.setOffline(false);

  await expect(getSheet(page)).toContainText('Receipt RCT-00001 is ready');
  await expect(getSheet(page)).toContainText('AED 110.00');
});

test('a rejected payment keeps its content and can be corrected', async ({
  page,
  context,
  account,
}) => {
  const invoice = await account.issueInvoice();
  await signIn(page, account.email);
  await openInvoice(page);
  await context.setOffline(true);
  await recordPayment(page, '200');
  await expect(getVisibleText(page, 'Will record when online')).toBeVisible();
  await account.recordPayment(invoice.id, 10000);
  await context.setOffline(false);
  await expect(getVisibleText(page, 'That is more than what is still owed.')).toBeVisible();
  await expect(getVisibleText(page, 'AED 100.00 of AED 210.00 paid')).toBeVisible();

  await getButton(page, 'Edit').click();
  await expect(page.getByLabel('Amount received')).toHaveValue('200.00');
  await savePayment(page, '110');

  await expect(getSheet(page)).toContainText('Receipt RCT-00002 is ready');
  await expect(getVisibleText(page, /^Payment not recorded/)).toBeHidden();
});
