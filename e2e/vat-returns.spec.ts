import type { Page } from '@playwright/test';

import { translators } from '@/i18n/translator';
import { TEST_BUSINESS, type TestAccount } from '@test/test-account';

import { createExpense } from './support/expenses';
import { test as baseTest, expect, getVisibleText, signIn } from './support/fixtures';
import { fileReturn, getQuarter, issueSale } from './support/vat-returns';

const LAST_QUARTER = getQuarter(-1);
const LAST_QUARTER_NAME = translators.en.formatPeriod(LAST_QUARTER);

/** An owner with a cycle, and one sale of AED 1,234.50 in the last quarter. */
const test = baseTest.extend<{ owner: TestAccount }>({
  owner: async ({ account }, provide) => {
    const business = { ...TEST_BUSINESS, vatCycle: 'quarterly_january' };
    await account.sendRequest('PUT', '/business', business);
    await issueSale(account, LAST_QUARTER.startDate, 123450);
    await provide(account);
  },
});

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

async function openReturnFromHome(page: Page, owner: TestAccount) {
  await signIn(page, owner.email);
  await getButton(page, /VAT return (due|late)/).click();
}

test('the first visit asks for the cycle', async ({ page, account }) => {
  await signIn(page, account.email);
  await page.goto('/vat-returns');

  await page.getByRole('radio', { name: /Monthly/ }).click();
  await getButton(page, 'Show my returns').click();

  await expect(getButton(page, /^\w+ \d{4} .*Open/)).toBeVisible();
});

test('a figure is copied as a plain number, and its box opens its documents', async ({
  page,
  context,
  owner,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openReturnFromHome(page, owner);

  await getButton(page, 'Copy box 1b Amount: 1,234.50').click();
  await expect(getVisibleText(page, 'Copied 1234.50')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('1234.50');

  await getButton(page, /Standard-rated supplies in Dubai/).click();
  await expect(getButton(page, /AED 1,234.50.*INV-00001/)).toBeVisible();
});

test('filing freezes the figures until it is undone', async ({ page, owner }) => {
  await openReturnFromHome(page, owner);
  await getButton(page, 'Mark as filed').click();
  await getButton(page, 'Yes, mark as filed').click();
  await expect(getVisibleText(page, `${LAST_QUARTER_NAME} is marked as filed`)).toBeVisible();

  await createExpense(owner, { date: LAST_QUARTER.endDate });
  await expect(getButton(page, /Entered after filing/)).toBeVisible();
  await expect(getButton(page, 'Copy box 14 VAT: 61.73')).toBeVisible();

  await getButton(page, 'Undo filing').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Undo filing' }).click();
  await expect(getButton(page, 'Copy box 14 VAT: 57.73')).toBeVisible();
});

test('figures that change during the confirmation are not filed', async ({ page, owner }) => {
  await openReturnFromHome(page, owner);
  await getButton(page, 'Mark as filed').click();

  await createExpense(owner, { date: LAST_QUARTER.endDate });
  await getButton(page, 'Yes, mark as filed').click();

  await expect(page.getByText(/The figures changed since you saw them/)).toBeVisible();
  await expect(getButton(page, 'Copy box 14 VAT: 57.73')).toBeVisible();
  await expect(getButton(page, 'Mark as filed')).toBeVisible();
});

test('filing needs a connection', async ({ page, context, owner }) => {
  await openReturnFromHome(page, owner);
  await getButton(page, 'Mark as filed').click();

  await context.setOffline(true);
  await getButton(page, 'Yes, mark as filed').click();

  await expect(page.getByText('Connect to the internet to mark this return')).toBeVisible();
});

test('a late entry is listed separately and leads to its fix', async ({ page, owner }) => {
  await fileReturn(owner, LAST_QUARTER);
  await createExpense(owner, { date: LAST_QUARTER.endDate });
  await signIn(page, owner.email);
  await page.goto(`/vat-returns/${getQuarter(0).startDate}`);

  await expect(getButton(page, /1 document.*−AED 4.00.*Entered after/)).toBeVisible();
  await getButton(page, /1 expense with no photo/).click();
  await getButton(page, /Add photo/).click();

  await expect(page).toHaveURL(/\/expenses\/edit\?id=/);
});

test('the PDF leads a Free account to Plan', async ({ page, owner }) => {
  await openReturnFromHome(page, owner);

  await getButton(page, 'Export as PDF').click();

  await expect(page).toHaveURL(/\/plan\?limit=reportExport/);
});

test('the PDF of a Standard account has the boxes in both languages', async ({ page, owner }) => {
  await owner.setPlan('standard');
  await openReturnFromHome(page, owner);

  await getButton(page, 'Export as PDF').click();

  const readHtml = () => page.evaluate(() => window.dirhamiSharedMessages[0]?.html ?? '');
  await expect.poll(readHtml).toContain('1,234.50');
  expect(await readHtml()).toContain('Standard-rated supplies in Dubai');
  expect(await readHtml()).toContain('التوريدات المعفاة');
});
