import type { Page } from '@playwright/test';

import type { ChangePage } from '@/api/schema';
import { translators } from '@/i18n/translator';
import type { TestAccount } from '@test/test-account';

import { simulateBilling } from './support/billing';
import { createExpense } from './support/expenses';
import { expect, getVisibleText, signIn, test } from './support/fixtures';
import { getButton, getSheet } from './support/invoice-screens';

const { t } = translators.en;

function listRecords(account: TestAccount): Promise<ChangePage> {
  return account.sendRequest('GET', '/changes');
}

async function openPage(page: Page, account: TestAccount, path: string): Promise<void> {
  await signIn(page, account.email);
  await page.goto(path);
}

async function issueEleventhInvoice(page: Page, account: TestAccount): Promise<void> {
  await account.issueInvoices(10);
  await openPage(page, account, `/invoices/edit?customerId=${await account.createCustomer()}`);
  await getButton(page, t('editor.lines.add')).click();
  await page.getByLabel(t('fields.description'), { exact: true }).fill('Logo design');
  await page.getByLabel(t('fields.unitPrice'), { exact: true }).fill('500');
  await getButton(getSheet(page), t('editor.line.confirmAdd')).click();
  await getButton(page, t('editor.issue')).click();
  await getButton(getSheet(page), t('editor.confirm.action')).click();
}

test('check 9: an 11th invoice on Free opens Plan and keeps the draft', async ({
  page,
  account,
}) => {
  await issueEleventhInvoice(page, account);

  await expect(page).toHaveURL('/plan?limit=invoices');
  await expect(getVisibleText(page, 'Monthly invoice limit reached')).toBeVisible();
  await expect(getVisibleText(page, '10 of 10')).toBeVisible();
  const { invoices } = await listRecords(account);
  expect(invoices.filter(({ number }) => number === null)).toMatchObject([
    { status: 'draft', totalFils: 52500 },
  ]);
});

test('finishes the refused issue after an upgrade', async ({ page, account }) => {
  await issueEleventhInvoice(page, account);

  await getButton(page, 'Upgrade to Standard').click();
  await getButton(page, 'Finish issuing').click();

  await expect(
    getVisibleText(page, t('invoices.issued.title', { number: 'INV-00011' })),
  ).toBeVisible();
});

test('keeps a 21st customer and saves it after an upgrade', async ({ page, account }) => {
  await Promise.all(Array.from({ length: 20 }, () => account.createCustomer()));
  await openPage(page, account, '/customers/edit');
  await page.getByLabel(t('fields.name'), { exact: true }).fill('Marina Bakery');
  await getButton(page, 'Save').click();
  await expect(page).toHaveURL('/plan?limit=customers');

  await getButton(page, 'Upgrade to Standard').click();
  await getButton(page, 'Finish saving').click();

  await expect(getVisibleText(page, 'Everything is saved.')).toBeVisible();
  expect((await listRecords(account)).customers.at(-1)?.name).toBe('Marina Bakery');
});

test('keeps a 21st expense and saves it after an upgrade', async ({ page, account }) => {
  await Promise.all(Array.from({ length: 20 }, () => createExpense(account)));
  await openPage(page, account, '/expenses/edit');
  await page.getByRole('radio', { name: 'Before VAT' }).click();
  await page.getByLabel('Amount excluding VAT').fill('80');
  await getButton(page, /^Category, /).click();
  await getSheet(page).getByRole('radio', { name: 'Rent' }).click();
  await getButton(page, 'Save').click();
  await expect(page).toHaveURL('/plan?limit=expenses');

  await getButton(page, 'Upgrade to Standard').click();
  await getButton(page, 'Finish saving').click();

  await expect(getVisibleText(page, 'Everything is saved.')).toBeVisible();
  expect((await listRecords(account)).expenses.at(-1)?.netFils).toBe(8000);
});

test('warns on Home as the invoice limit nears', async ({ page, account }) => {
  await account.issueInvoices(8);

  await signIn(page, account.email);

  await expect(
    getVisibleText(page, 'You’ve issued 8 of your 10 invoices this month.'),
  ).toBeVisible();
});

test('shows a requested upgrade until the operator grants it', async ({ page, account }) => {
  await simulateBilling(account, { outcome: 'requested' });
  await openPage(page, account, '/plan');
  await page.getByRole('radio', { name: 'Annual' }).click();
  await getButton(page, 'Upgrade to Standard').click();
  await expect(getVisibleText(page, 'Upgrade requested')).toBeVisible();

  await account.setPlan('standard');

  await expect(getVisibleText(page, '0 of 100')).toBeVisible();
  await expect(getVisibleText(page, 'Upgrade requested')).toBeHidden();
});

test('leaves the plan unchanged when a purchase fails', async ({ page, account }) => {
  await simulateBilling(account, { outcome: 'failed' });
  await openPage(page, account, '/plan');

  await getButton(page, 'Upgrade to Standard').click();

  await expect(getVisibleText(page, 'Your plan was not changed')).toBeVisible();
  await expect(getVisibleText(page, '0 of 10')).toBeVisible();
});

test('keeps the limits when past due, and has the Free ones when cancelled', async ({
  page,
  account,
}) => {
  await account.setPlan('standard', 'past_due');
  await signIn(page, account.email);
  await getButton(page, 'Renew').click();
  await expect(getVisibleText(page, '0 of 100')).toBeVisible();

  await simulateBilling(account, { status: 'cancelled' });

  await expect(getVisibleText(page, 'Your Standard plan was cancelled')).toBeVisible();
  await expect(getVisibleText(page, '0 of 10')).toBeVisible();
});

test('restores the plan that the account owns', async ({ page, account }) => {
  await account.setPlan('pro');
  await openPage(page, account, '/plan');

  await getButton(page, 'Restore purchase').click();

  await expect(getVisibleText(page, 'Your Pro plan is on this phone.')).toBeVisible();
});
