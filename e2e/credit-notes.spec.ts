import type { Page } from '@playwright/test';

import { expect, getVisibleText, signIn, test } from './support/fixtures';
import {
  getButton,
  getSheet,
  openInvoice,
  readSharedMessage,
  selectInvoiceAction,
} from './support/invoice-screens';

async function openEditor(page: Page): Promise<void> {
  await openInvoice(page);
  await selectInvoiceAction(page, 'Issue credit note');
}

async function selectLine(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Some items' }).click();
  await page.getByRole('checkbox', { name: 'Consultation' }).click();
}

async function issueCreditNote(page: Page, reason: string): Promise<void> {
  await page.getByRole('radio', { name: reason }).click();
  await getButton(page, 'Issue credit note').click();
  await getButton(getSheet(page), 'Issue credit note').click();
}

test('a partial credit of a paid invoice records a refund', async ({ page, account }) => {
  const invoice = await account.issueInvoice();
  await account.recordPayment(invoice.id, 21000);
  await signIn(page, account.email);
  await openEditor(page);

  await selectLine(page);
  await page.getByRole('textbox', { name: 'Quantity' }).fill('1');
  await expect(getVisibleText(page, 'AED 100.00 plus AED 5.00 VAT')).toBeVisible();
  await page.getByRole('radio', { name: 'Card' }).click();
  await issueCreditNote(page, 'Goods returned');

  await expect(getSheet(page)).toContainText('Credit note CN-00001 is ready');
  await getButton(page, 'Send credit note on WhatsApp').click();
  expect((await readSharedMessage(page)).fileName).toBe('CN-00001.pdf');
  expect((await account.sendRequest('GET', '/changes')).creditNotes).toMatchObject([
    { totalFils: 10500, vatFils: 500, refundFils: 10500, refundMethod: 'card' },
  ]);
});

test('a quantity above the remainder can be replaced by an amount', async ({ page, account }) => {
  await account.issueInvoice();
  await signIn(page, account.email);
  await openEditor(page);
  await selectLine(page);
  await page.getByRole('textbox', { name: 'Quantity' }).fill('3');
  await getButton(page, 'Issue credit note').click();
  await expect(getVisibleText(page, 'That is more than the 2 left to credit.')).toBeVisible();

  await page.getByRole('radio', { name: 'Amount' }).click();
  await page.getByLabel('Amount excluding VAT').fill('40');
  await issueCreditNote(page, 'Price changed');

  await expect(getSheet(page)).toContainText('AED 42.00 credited');
  await expect(getSheet(page)).toContainText('AED 168.00');
});

test('an offline credit of the whole invoice completes on reconnect', async ({
  page,
  context,
  account,
}) => {
  await account.issueInvoice();
  await signIn(page, account.email);
  await openEditor(page);
  await context.setOffline(true);
  await issueCreditNote(page, 'Sale cancelled');
  await expect(getVisibleText(page, 'Credit note will issue when online')).toBeVisible();
  await expect(getVisibleText(page, 'Sent')).toBeVisible();

  await context.setOffline(false);

  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, 'Credited')).toBeVisible();
  await getButton(page, /CN-00001/).click();
  await expect(page.getByRole('heading', { name: 'CN-00001' })).toBeVisible();
});
