import path from 'node:path';

import type { Page } from '@playwright/test';

import { TestAccount } from '@test/test-account';

import { createExpense } from './support/expenses';
import {
  expect,
  getApiUrl,
  getVisibleText,
  prepareContext,
  signIn,
  test,
} from './support/fixtures';
import { getButton, getSheet } from './support/invoice-screens';
import { fileReturn, getQuarter } from './support/vat-returns';

const PHOTO_PATH = path.resolve(__dirname, '../assets/icon.png');

async function openExpenses(page: Page, account: TestAccount) {
  await signIn(page, account.email);
  await page.getByRole('tab', { name: 'Expenses' }).click();
}

async function selectCategory(page: Page, name: string) {
  await getButton(page, /^Category, /).click();
  await getSheet(page).getByRole('radio', { name }).click();
}

async function attachPhoto(page: Page) {
  await getButton(page, /Add receipt photo/).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Take a photo').click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await getButton(page, 'View receipt photo').waitFor();
}

async function readExpenses(account: TestAccount) {
  return (await account.sendRequest('GET', '/changes?cursor=0')).expenses;
}

test('saves an expense with edited VAT and a new supplier', async ({ page, account }) => {
  await openExpenses(page, account);
  await getButton(page, 'Add expense').click();

  await page.getByRole('radio', { name: 'Before VAT' }).click();
  await page.getByLabel('Amount excluding VAT').fill('80');
  await expect(page.getByLabel('VAT paid')).toHaveValue('4.00');
  await page.getByLabel('VAT paid').fill('3,50');
  await selectCategory(page, 'Entertainment');
  await getButton(page, /^Supplier, /).click();
  await getSheet(page).getByRole('searchbox').fill('Dhow Grill');
  await getButton(page, 'Add “Dhow Grill”').click();
  await getButton(getSheet(page), 'Save').click();
  await getButton(page, 'Supplier, Dhow Grill').waitFor();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /Dhow Grill/)).toContainText('AED 83.50');
  await expect
    .poll(() => readExpenses(account))
    .toMatchObject([
      { netFils: 8000, vatFils: 350, vatTreatment: 'blocked', supplierName: 'Dhow Grill' },
    ]);
});

test('totals a month for the chosen category and search', async ({ page, account }) => {
  await createExpense(account, { note: 'Toner' });
  await createExpense(account, { note: 'Paper', netFils: 2000, vatFils: 100 });
  await createExpense(account, { note: 'Taxi', category: 'transport' });
  await openExpenses(page, account);
  await expect(getVisibleText(page, 'AED 189.00')).toBeVisible();

  await page.getByRole('radio', { name: 'Supplies' }).click();
  await expect(getVisibleText(page, 'AED 105.00')).toBeVisible();
  await page.getByRole('searchbox').fill('84');

  await expect(getButton(page, /Toner|Paper|Taxi/)).toHaveText([/Toner/]);
});

test('check 10: an offline draft and expense reach a second device', async ({
  page,
  browser,
  account,
}) => {
  const secondContext = await browser.newContext();
  await prepareContext(secondContext);
  const secondPage = await secondContext.newPage();
  await openExpenses(secondPage, account);
  await signIn(page, account.email);
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);

  await getButton(page, 'Add expense').click();
  await attachPhoto(page);
  await page.getByLabel('Total on the receipt').fill('84');
  await selectCategory(page, 'Transport');
  await getButton(page, 'Save').click();
  await getButton(page, 'New invoice').click();
  await getButton(page, /Add item/).click();
  await page.getByLabel('Description', { exact: true }).fill('Consultation');
  await page.getByLabel('Unit price').fill('200');
  await getButton(page, 'Add to invoice').click();
  await getButton(page, 'Save draft').click();
  await expect(getVisibleText(page, 'Draft saved')).toBeVisible();
  expect(await readExpenses(account)).toEqual([]);
  await page.context().setOffline(false);

  await getButton(secondPage, /Transport.*AED 84\.00/).click();
  await expect(getButton(secondPage, 'View receipt photo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
  await getButton(secondPage, 'Close').click();
  await secondPage.getByRole('tab', { name: 'Invoices' }).click();
  await expect(getButton(secondPage, /No number yet/)).toContainText('AED 210.00');
  await secondContext.close();
});

test('keeps an expense queued until its photo uploads', async ({ page, account }) => {
  await openExpenses(page, account);
  await page.route(`${getApiUrl()}/media`, (route) => route.abort());
  await getButton(page, 'Add expense').click();
  await attachPhoto(page);
  await page.getByLabel('Total on the receipt').fill('84');
  await selectCategory(page, 'Transport');

  const failedUpload = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/media'),
  );
  await getButton(page, 'Save').click();
  await failedUpload;
  await expect(getButton(page, /Transport/)).toContainText('Not synced yet');
  await page.unrouteAll();

  await expect
    .poll(() => readExpenses(account))
    .toMatchObject([{ receiptImagePath: expect.stringMatching(/^\/media\//) }]);
});

test('zooms the full-screen photo on a double tap', async ({ page, account }) => {
  await openExpenses(page, account);
  await getButton(page, 'Add expense').click();
  await attachPhoto(page);
  await getButton(page, 'View receipt photo').click();
  const photo = getSheet(page).getByRole('img', { name: 'Receipt photo' }).last();

  await photo.dblclick();

  await expect.poll(async () => (await photo.boundingBox())?.width).toBe(1170);
});

test('explains a denied camera and offers the settings', async ({ page, account }) => {
  await openExpenses(page, account);
  await page.evaluate(() => localStorage.setItem('dirhami.dev.photoPermission', 'denied'));
  await getButton(page, 'Add expense').click();

  await getButton(page, /Add receipt photo/).click();
  await getButton(page, 'Take a photo').click();

  await expect(getSheet(page).getByRole('alert')).toContainText('Dirhami can’t use the camera');
  await expect(getButton(page, 'Open settings')).toBeVisible();
});

test('keeps the figures of an expense in a filed VAT return', async ({ page, account }) => {
  const period = getQuarter(-1);
  await createExpense(account, { date: period.startDate, note: 'Toner' });
  await fileReturn(account, period);
  await openExpenses(page, account);

  await getButton(page, /Toner/).click();
  await expect(getVisibleText(page, 'In a filed VAT return')).toBeVisible();
  await expect(getButton(page, 'Delete expense')).toBeHidden();
  await expect(page.getByLabel('Total on the receipt')).toBeHidden();
  await selectCategory(page, 'Entertainment');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => readExpenses(account))
    .toMatchObject([{ category: 'entertainment', vatTreatment: 'recoverable', vatFils: 400 }]);
});

test('shows no VAT to a business that is not VAT-registered', async ({ page }) => {
  const account = await TestAccount.create(getApiUrl(), { vatRegistered: false, trn: null });
  await openExpenses(page, account);

  await getButton(page, 'Add expense').click();
  await page.getByLabel('Amount', { exact: true }).fill('84');

  await expect(getVisibleText(page, /VAT/)).toHaveCount(0);
});
