import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { ChangeSet } from '@/api/schema';
import { addDays, getToday } from '@/domain/dates';
import { TestAccount } from '@test/test-account';

import { expect, getApiUrl, getVisibleText, signIn, test } from './support/fixtures';

/** Only the Studio template has a charcoal side column. */
const STUDIO_COLUMN_COLOR = /#23262B/;

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

async function openEditor(page: Page, account: TestAccount, query = '') {
  await signIn(page, account.email);
  await page.goto(`/invoices/edit${query}`);
}

async function addLine(page: Page, description: string, quantity: string, unitPrice: string) {
  await clickButton(page, 'Add item');
  await page.getByLabel('Description', { exact: true }).fill(description);
  await page.getByLabel('Quantity').fill(quantity);
  await page.getByLabel('Unit price').fill(unitPrice);
  await clickButton(page, 'Add to invoice');
}

async function issueInvoice(page: Page) {
  await clickButton(page, 'Issue invoice');
  await clickButton(page, 'Confirm and issue');
}

function getFigure(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

function readRecords(account: TestAccount) {
  return account.sendRequest<ChangeSet>('GET', '/changes?cursor=0');
}

test('issues a repeat sale in 5 taps from Home', async ({ page, account }) => {
  const customerId = await account.createCustomer();
  const item = { name: 'Consultation', unitPriceFils: 50000 };
  await account.sendRequest('PUT', `/items/${randomUUID()}`, item);
  await signIn(page, account.email);

  await clickButton(page, 'New invoice');
  await clickButton(page, 'Palm Court Clinic');
  await clickButton(page, 'Add Consultation');
  await clickButton(page, 'Issue invoice');
  await clickButton(page, 'Confirm and issue');

  await expect(page).toHaveURL(/\/invoices\/[\da-f-]{36}/);
  expect((await readRecords(account)).invoices).toMatchObject([
    { number: 'INV-00001', customerId, format: 'full', totalFils: 52500, issueDate: getToday() },
  ]);
});

test('check 3: simplified switches to full at AED 12,000 and says why', async ({
  page,
  account,
}) => {
  const customerId = await account.createCustomer({ trn: '123456789700003' });
  await openEditor(page, account, `?customerId=${customerId}`);
  await addLine(page, 'Fit-out', '1', '12,000');

  await page.getByRole('radio', { name: 'Simplified' }).click();

  await expect(page.getByRole('radio', { name: 'Full' })).toBeChecked();
  await expect(page.getByRole('alert')).toContainText(
    'A sale of AED 10,000.00 or more to a VAT-registered customer needs one.',
  );
});

test('check 12: a Free account previews and issues in template 6', async ({ page, account }) => {
  await openEditor(page, account);
  await addLine(page, 'Consultation', '2', '100');
  await clickButton(page, 'Design and notes');
  await page.getByRole('radio', { name: 'Studio' }).click();
  await clickButton(page, 'Done');

  await clickButton(page, 'Preview');

  const preview = page.getByRole('dialog').locator('iframe');
  await expect(preview.contentFrame().locator('body')).toContainText('210.00');
  await expect(preview).toHaveAttribute('srcdoc', STUDIO_COLUMN_COLOR);
  await clickButton(page, 'Done');
  await issueInvoice(page);
  await expect(page).toHaveURL(/\/invoices\/[\da-f-]{36}/);
  expect((await readRecords(account)).invoices).toMatchObject([{ templateId: 6 }]);
});

test('issues a paid walk-in sale with its receipt', async ({ page, account }) => {
  await openEditor(page, account);
  await addLine(page, 'Haircut', '1', '100');
  await clickButton(page, 'Issue invoice');

  await page.getByRole('radio', { name: 'Paid now' }).click();
  await page.getByRole('radio', { name: 'Card' }).click();
  await clickButton(page, 'Confirm and issue');

  await expect(getVisibleText(page, /.*RCT-00001.*/).first()).toBeVisible();
  expect(await readRecords(account)).toMatchObject({
    invoices: [{ status: 'paid', format: 'simplified', customerId: null }],
    payments: [{ receiptNumber: 'RCT-00001', amountFils: 10500, method: 'card' }],
  });
});

test('calculates totals from Arabic-Indic digits', async ({ page, account }) => {
  await openEditor(page, account);

  await addLine(page, 'صبغة شعر', '٢٫٥', '١٬٢٣٤٫٥٠');

  await expect(getFigure(page, 'Subtotal AED 3,086.25')).toBeVisible();
  await expect(getFigure(page, 'VAT 5% AED 154.31')).toBeVisible();
  await expect(getFigure(page, 'Total AED 3,240.56')).toBeVisible();
});

test('restores unsaved work after a restart, and can start afresh', async ({ page, account }) => {
  await openEditor(page, account);
  await addLine(page, 'Consultation', '2', '100');
  await clickButton(page, 'Add item');
  await page.getByLabel('Description', { exact: true }).fill('Half-typed');
  await clickButton(page, 'Add to invoice');
  await page.getByText('Enter an amount.').waitFor();

  await page.reload();

  await expect(page.getByLabel('Description', { exact: true })).toHaveValue('Half-typed');
  await page.getByLabel('Unit price').fill('100');
  await clickButton(page, 'Add to invoice');
  await expect(getFigure(page, 'Total AED 315.00')).toBeVisible();
  await clickButton(page, 'Start afresh');
  await clickButton(page, 'Discard');
  await expect(getFigure(page, 'Total AED 0.00')).toBeVisible();
});

test('keeps unsaved work out of a duplicate, and for the next new invoice', async ({
  page,
  account,
}) => {
  const original = await account.issueInvoice();
  await openEditor(page, account);
  await addLine(page, 'Colour', '1', '500');
  await clickButton(page, 'Issue invoice');
  await page.getByRole('button', { name: 'Confirm and issue' }).waitFor();

  await page.goto(`/invoices/edit?duplicateOf=${original.id}`);
  await expect(getFigure(page, 'Total AED 210.00')).toBeVisible();

  await page.goto('/invoices/edit');
  await expect(getFigure(page, 'Total AED 525.00')).toBeVisible();
});

test('keeps the invoice when its new customer is past the Free limit', async ({
  page,
  account,
}) => {
  await Promise.all(Array.from({ length: 20 }, () => account.createCustomer()));
  await openEditor(page, account);
  await addLine(page, 'Consultation', '2', '100');
  await clickButton(page, /Walk-in customer/);
  await page.getByRole('searchbox').fill('Marina Bakery');
  await clickButton(page, 'Add “Marina Bakery”');
  await clickButton(page, /^Save$/);
  await expect(page).toHaveURL('/plan?limit=customers');

  await clickButton(page, 'Upgrade to Standard');
  await clickButton(page, 'Finish saving');
  await expect(page).toHaveURL('/invoices/edit');
  await issueInvoice(page);

  await expect(page).toHaveURL(/\/invoices\/[\da-f-]{36}/);
  expect((await readRecords(account)).invoices).toMatchObject([
    { number: 'INV-00001', totalFils: 21000, customerSnapshot: { name: 'Marina Bakery' } },
  ]);
});

test('completes an offline issue on reconnect', async ({ page, context, account }) => {
  await openEditor(page, account);
  await addLine(page, 'Consultation', '2', '100');
  await context.setOffline(true);
  await issueInvoice(page);
  await expect(getVisibleText(page, 'Will issue when online').first()).toBeVisible();

  await context.setOffline(false);

  await expect(getVisibleText(page, 'INV-00001').first()).toBeVisible();
});

test('shows no VAT to a business that is not registered', async ({ page }) => {
  const account = await TestAccount.create(getApiUrl(), { vatRegistered: false, trn: null });
  await openEditor(page, account);
  await addLine(page, 'Maths lesson', '2', '100');
  await clickButton(page, 'Maths lesson');
  await page.getByLabel('Quantity').waitFor();
  await expect(getVisibleText(page, /.*(VAT|tax|Simplified).*/)).toHaveCount(0);
  await clickButton(page, 'Done');

  await issueInvoice(page);

  await expect(page).toHaveURL(/\/invoices\/[\da-f-]{36}/);
  expect((await readRecords(account)).invoices).toMatchObject([{ vatFils: 0, totalFils: 20000 }]);
});

test('asks in place for the address that a full invoice needs', async ({ page, account }) => {
  const customerId = await account.createCustomer({ address: null, trn: '123456789700003' });
  await openEditor(page, account, `?customerId=${customerId}`);
  await addLine(page, 'Fit-out', '1', '12000');

  await clickButton(page, 'Issue invoice');
  await page.getByLabel('Address', { exact: true }).fill('Warehouse 4, Al Quoz');
  await clickButton(page, /^Save$/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await issueInvoice(page);

  await expect(page).toHaveURL(/\/invoices\/[\da-f-]{36}/);
  expect((await readRecords(account)).invoices).toMatchObject([
    { format: 'full', customerSnapshot: { address: 'Warehouse 4, Al Quoz' } },
  ]);
});

test('saves a duplicate with today’s dates and a new saved item', async ({ page, account }) => {
  const original = await account.issueInvoice({ issueDate: addDays(getToday(), -40) });
  await openEditor(page, account, `?duplicateOf=${original.id}`);
  await clickButton(page, /^Consultation/);
  await page.getByRole('switch', { name: 'Save as item' }).click();
  await clickButton(page, 'Done');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await clickButton(page, 'Save draft');

  await expect
    .poll(() => readRecords(account))
    .toMatchObject({
      invoices: [{ id: original.id }, { status: 'draft', issueDate: getToday(), totalFils: 21000 }],
      items: [{ name: 'Consultation', unitPriceFils: 10000 }],
    });
});

test('keeps edits as a new draft when another phone issues the draft', async ({
  page,
  account,
}) => {
  const { id, draft } = await account.createDraft();
  await openEditor(page, account, `?id=${id}`);
  await addLine(page, 'Colour', '1', '200');
  await account.sendRequest('POST', `/invoices/${id}/issue`, {
    ...draft,
    expectedTotalFils: 10500,
  });

  await clickButton(page, 'Keep as a new draft');

  await expect
    .poll(async () => (await readRecords(account)).invoices)
    .toMatchObject([
      { number: 'INV-00001', totalFils: 10500 },
      { status: 'draft', totalFils: 31500 },
    ]);
});

test('returns to the screen of a draft once it is issued', async ({ page, account }) => {
  const { id } = await account.createDraft();
  await signIn(page, account.email);
  await page.getByRole('tab', { name: 'Invoices' }).click();
  await clickButton(page, /Walk-in customer/);
  await clickButton(page, /^Edit/);
  await addLine(page, 'Colour', '1', '200');

  await issueInvoice(page);

  await expect(page).toHaveURL(new RegExp(`/invoices/${id}.issued=1`));
  await expect(page.getByRole('dialog')).toContainText('INV-00001');
  await expect(page.getByRole('button', { name: 'Back', includeHidden: true })).toHaveCount(1);
});

test('stays with the reason when the server rejects the issue', async ({ page, account }) => {
  await openEditor(page, account);
  await addLine(page, 'Consultation', '2', '100');
  // A phone whose clock is ahead dates the invoice in the server's future.
  await page.clock.setFixedTime(`${addDays(getToday(), 3)}T08:00:00Z`);

  await issueInvoice(page);

  await expect(page.getByRole('alert')).toContainText('The date cannot be in the future.');
  await expect(getFigure(page, 'Total AED 210.00')).toBeVisible();
});
