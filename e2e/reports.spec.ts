import type { Locator, Page } from '@playwright/test';

import { addDays, getToday } from '@/domain/dates';
import { TEST_BUSINESS, type TestAccount } from '@test/test-account';

import { createExpense } from './support/expenses';
import { expect, getVisibleText, signIn, test } from './support/fixtures';

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name }).filter({ visible: true });
}

async function openReports(page: Page, account: TestAccount): Promise<void> {
  await signIn(page, account.email);
  await page.getByRole('tab', { name: 'Reports' }).click();
}

test('check 8: the VAT summary nets input VAT against output VAT', async ({ page, account }) => {
  await account.issueInvoice();
  await createExpense(account);

  await openReports(page, account);

  await expect(getButton(page, 'Net payable')).toContainText('AED 6.00');
  await expect(getButton(page, 'Output VAT, on sales')).toContainText('AED 10.00');
  await expect(getButton(page, 'Input VAT, on expenses')).toContainText('AED 4.00');
});

test('check 11: a voided invoice leaves the reports', async ({ page, account }) => {
  await account.issueInvoice();
  const invoice = await account.issueInvoice();
  await openReports(page, account);
  await expect(getButton(page, 'Net payable')).toContainText('AED 20.00');

  await account.sendRequest('POST', `/invoices/${invoice.id}/void`);

  await expect(getButton(page, 'Net payable')).toContainText('AED 10.00');
  await page.getByRole('radio', { name: 'Profit and loss' }).click();
  await expect(getButton(page, /^Sales AED/)).toContainText('AED 200.00');
});

test('a figure on Home opens its documents, and a row its invoice', async ({ page, account }) => {
  const invoice = await account.issueInvoice();
  await createExpense(account);
  await signIn(page, account.email);

  await getButton(page, /VAT due this quarter AED 6\.00/).click();

  await expect(getVisibleText(page, '2 documents')).toBeVisible();
  await expect(getButton(page, 'Supplies')).toContainText('−AED 4.00');
  await getButton(page, 'INV-00001').click();
  await expect(page).toHaveURL(`/invoices/${invoice.id}`);
});

test('a long drill-down loads its next page while it scrolls', async ({ page, account }) => {
  await account.setPlan('standard');
  for (let index = 0; index < 55; index++) await account.issueInvoice();
  await signIn(page, account.email);
  await getButton(page, /Sales this month AED 11,000\.00/).click();

  await getButton(page, 'INV-00055').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getButton(page, 'INV-00001')).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
});

test('ageing splits the outstanding figure of Home by days late', async ({ page, account }) => {
  const lateDate = addDays(getToday(), -45);
  const lateInvoice = await account.issueInvoice({ issueDate: lateDate, dueDate: lateDate });
  await account.recordPayment(lateInvoice.id, 10000);
  await account.issueInvoice();
  await signIn(page, account.email);
  await expect(getButton(page, 'Outstanding, AED 320.00')).toBeVisible();

  await page.getByRole('tab', { name: 'Reports' }).click();
  await getButton(page, 'Receivables ageing').click();

  await expect(getButton(page, 'Outstanding AED 320.00')).toBeVisible();
  await getButton(page, '31-60 days late AED 110.00').click();
  await expect(getButton(page, 'INV-00001')).toContainText('45 days late');
});

test('a restart without the server shows the last figures and their age', async ({
  page,
  account,
}) => {
  await account.issueInvoice();
  await openReports(page, account);
  await expect(getButton(page, 'Net payable')).toContainText('AED 10.00');
  await page.getByRole('radio', { name: 'Profit and loss' }).click();
  await expect(getButton(page, /^Profit AED/)).toContainText('AED 200.00');

  await page.route(`${account.apiUrl}/**`, (route) => route.abort());
  await page.goto('/reports');

  await expect(getVisibleText(page, /offline\. These figures are from .+ ago\.$/)).toBeVisible();
  await expect(getButton(page, 'Net payable')).toContainText('AED 10.00');
});

test('the Standard plan exports a report as a PDF', async ({ page, account }) => {
  await account.setPlan('standard');
  await account.issueInvoice();
  await createExpense(account);
  await openReports(page, account);

  await getButton(page, 'Export as PDF').click();

  await page.waitForFunction(() => window.dirhamiSharedMessages.length > 0);
  const [message] = await page.evaluate(() => window.dirhamiSharedMessages);
  expect(message?.fileName).toMatch(/^VAT.summary.*\.pdf$/);
  expect(message?.html).toContain('AED 6.00');
});

test('export on the Free plan opens Plan', async ({ page, account }) => {
  await openReports(page, account);

  await getButton(page, 'Export as PDF').click();

  await expect(page).toHaveURL('/plan?limit=reportExport');
  expect(await page.evaluate(() => window.dirhamiSharedMessages)).toEqual([]);
});

test('a business that cancelled its registration can open its returns', async ({
  page,
  account,
}) => {
  await account.issueInvoice();
  await account.sendRequest('PUT', '/business', {
    ...TEST_BUSINESS,
    vatRegistered: false,
    trn: null,
  });
  await openReports(page, account);

  await getButton(page, 'Each box of form VAT 201').click();

  await expect(getVisibleText(page, 'Still to file')).toBeVisible();
});
