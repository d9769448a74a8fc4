import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { addDays, getToday } from '@/domain/dates';
import { TestAccount } from '@test/test-account';

import { type CaptureContext, defineCaptures } from '../support/capture';
import { getApiUrl, signIn } from '../support/fixtures';
import { LONG_NAME } from '../support/overflow-account';

function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

async function fillLine(
  { page, t }: Pick<CaptureContext, 'page' | 't'>,
  description: string,
  unitPrice: string,
): Promise<void> {
  await page.getByLabel(t('fields.description'), { exact: true }).fill(description);
  await page.getByLabel(t('fields.unitPrice'), { exact: true }).fill(unitPrice);
}

defineCaptures('invoice editor: repeat sale', async ({ page, language, t, capture }) => {
  const account = await TestAccount.create(getApiUrl());
  await account.createCustomer({ trn: '123456789700003' });
  await account.createCustomer({ name: 'Marina Bakery' });
  const items = { 'Brand identity design': 450000, Consultation: 50000, Photography: 37500 };
  for (const [name, unitPriceFils] of Object.entries(items)) {
    await account.sendRequest('PUT', `/items/${randomUUID()}`, { name, unitPriceFils });
  }
  await signIn(page, account.email, language);
  await page.goto('/invoices/edit');
  await page.getByRole('button', { name: 'Palm Court Clinic' }).waitFor();
  await capture('editor-new');

  await clickButton(page, t('editor.customer.walkInHint'));
  await capture('editor-customer-picker');

  await clickButton(page, 'Palm Court Clinic');
  await clickButton(page, 'Brand identity design');
  await clickButton(page, t('editor.lines.add'));
  await capture('editor-line-new');

  await clickButton(page, t('editor.line.savedItems'));
  await capture('editor-line-saved-items');

  await clickButton(page, 'Photography');
  await page.getByLabel(t('editor.line.quantity')).fill('6');
  await clickButton(page, t('editor.line.showMore'));
  await page.getByRole('textbox', { name: t('editor.line.discount') }).fill('150');
  await capture('editor-line-discount');

  await clickButton(page, t('editor.line.confirmAdd'));
  await capture('editor-filled');

  await clickButton(page, t('editor.preview'));
  await page.locator('iframe').waitFor();
  await capture('editor-preview');

  await clickButton(page, t('common.done'));
  await clickButton(page, t('editor.priceMode.excluding'));
  await capture('editor-price-mode');

  await clickButton(page, t('common.close'));
  await clickButton(page, t('editor.design.title'));
  await page.locator('iframe').first().waitFor();
  await capture('editor-design');

  await clickButton(page, t('common.done'));
  await clickButton(page, t('editor.issue'));
  await capture('editor-confirm');

  await page.getByRole('radio', { name: t('editor.payment.paidNow') }).click();
  await page.context().setOffline(true);
  await capture('editor-confirm-paid-offline');

  await page.context().setOffline(false);
  await clickButton(page, t('common.close'));
  await clickButton(page, t('editor.payment.paidNow'));
  await capture('editor-payment');

  await clickButton(page, t('common.done'));
  await clickButton(page, t('editor.lines.arrange'));
  await capture('editor-arrange');

  await clickButton(page, t('editor.lines.removeNamed', { name: 'Photography' }));
  await capture('editor-undo');

  await page.reload();
  await page.getByText(t('editor.restored.message')).waitFor();
  await capture('editor-restored');
});

defineCaptures('invoice editor: notices', async ({ page, language, t, capture }) => {
  const account = await TestAccount.create(getApiUrl());
  const customer = { name: LONG_NAME, trn: '123456789700003', address: null };
  const customerId = await account.createCustomer(customer);
  await signIn(page, account.email, language);
  await page.goto(`/invoices/edit?customerId=${customerId}`);
  await clickButton(page, t('editor.lines.add'));
  await page.getByLabel(t('editor.line.quantity')).fill('1,234');
  await clickButton(page, t('editor.line.confirmAdd'));
  await capture('editor-line-errors');

  await page.getByLabel(t('editor.line.quantity')).fill('1');
  await fillLine({ page, t }, LONG_NAME, '21,000,000');
  await clickButton(page, t('editor.line.confirmAdd'));
  await capture('editor-forced-full');

  await clickButton(page, t('editor.dates.title'));
  await clickButton(page, t('editor.dates.supplyDate'));
  await page.locator('input[type=date]').fill(addDays(getToday(), -20));
  await clickButton(page, t('common.done'));
  await capture('editor-dates-late');

  await clickButton(page, t('common.done'));
  await clickButton(page, t('editor.issue'));
  await capture('editor-address');

  const invoice = await account.issueInvoice();
  await page.goto(`/invoices/edit?id=${invoice.id}`);
  await page.getByText(t('editor.locked.message')).waitFor();
  await capture('editor-already-issued');
});

defineCaptures('invoice editor: no VAT', async ({ page, language, t, capture }) => {
  const account = await TestAccount.create(getApiUrl(), { vatRegistered: false, trn: null });
  await signIn(page, account.email, language);
  await page.goto('/invoices/edit');
  await page.getByText(t('editor.lines.emptyHint')).waitFor();
  await capture('editor-no-vat-empty');

  await clickButton(page, t('editor.lines.add'));
  await fillLine({ page, t }, 'Maths lesson', '180');
  await clickButton(page, t('editor.line.confirmAdd'));
  await page.getByRole('button', { name: /Maths lesson/ }).click();
  await capture('editor-no-vat-line');
});
