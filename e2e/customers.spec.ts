import type { Page } from '@playwright/test';

import { addDays, getToday } from '@/domain/dates';
import type { TestAccount } from '@test/test-account';

import { expect, getVisibleText, signIn, test } from './support/fixtures';
import { getButton, getSheet, readSharedMessage } from './support/invoice-screens';

async function openCustomers(page: Page, account: TestAccount) {
  await signIn(page, account.email);
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /Balances, statements/).click();
}

function readChanges(account: TestAccount) {
  return account.sendRequest('GET', '/changes?cursor=0');
}

test('creates a customer and opens their page', async ({ page, account }) => {
  await openCustomers(page, account);

  await getButton(page, 'New customer').click();
  await page.getByLabel('Name', { exact: true }).fill('Marina Bakery');
  await page.getByLabel('TRN', { exact: true }).fill('١٢٣ ٤٥٦ ٧٨٩ ٧٠٠ ٠٠٣');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Marina Bakery' })).toBeVisible();
  await expect(getVisibleText(page, 'TRN 123456789700003')).toBeVisible();
});

test('deletes a customer without issued invoices', async ({ page, account }) => {
  await account.createCustomer();
  await openCustomers(page, account);

  await getButton(page, /Palm Court Clinic/).click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete customer').click();
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, 'Add your first customer')).toBeVisible();
  await expect.poll(async () => (await readChanges(account)).customers).toEqual([]);
});

test('archives and restores a customer with an issued invoice', async ({ page, account }) => {
  await account.issueInvoice({ customerId: await account.createCustomer() });
  const readArchived = async () => (await readChanges(account)).customers[0]?.archived;
  await openCustomers(page, account);

  await getButton(page, /Palm Court Clinic/).click();
  await getButton(page, 'More actions').click();
  await expect(getSheet(page)).not.toContainText('Delete customer');
  await getButton(page, /Archive customer/).click();
  await expect.poll(readArchived).toBe(true);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Palm Court Clinic/)).toBeHidden();

  await page.getByRole('radio', { name: 'Archived' }).click();
  await getButton(page, /Palm Court Clinic/).click();
  await getButton(page, 'Restore customer').click();
  await expect.poll(readArchived).toBe(false);
});

test('lists unpaid invoices by what is still owed', async ({ page, account }) => {
  const invoice = await account.issueInvoice({ customerId: await account.createCustomer() });
  await account.recordPayment(invoice.id, 10000);
  await signIn(page, account.email);

  await getButton(page, /Palm Court Clinic/).click();

  await expect(getButton(page, /INV-00001/)).toContainText(/AED\s110\.00.*\sTotal AED\s210\.00/);
});

test('opens the payment form of a customer’s only unpaid invoice', async ({ page, account }) => {
  await account.issueInvoice({ customerId: await account.createCustomer() });
  await signIn(page, account.email);
  await getButton(page, /Palm Court Clinic/).click();

  await getButton(page, 'Record payment').click();

  await expect(page.getByLabel('Amount received')).toHaveValue('210.00');
});

test('sends a reminder to the same chat for both forms of a number', async ({ page, account }) => {
  const phones = ['050 123 4567', '+971501234567'];
  for (const [index, phone] of phones.entries()) {
    const customerId = await account.createCustomer({ name: `Branch ${index}`, phone });
    await account.recordPayment((await account.issueInvoice({ customerId })).id, 10000);
  }
  await signIn(page, account.email);

  for (const index of phones.keys()) {
    await getButton(page, new RegExp(`Branch ${index}`)).click();
    await getButton(page, 'Remind').click();
    await getButton(page, 'Send on WhatsApp').click();

    const message = await readSharedMessage(page, index);
    expect(message.phoneDigits).toBe('971501234567');
    expect(message.text).toContain(`INV-0000${index + 1}: AED 110.00`);
    await getButton(page, 'Close').click();
    await getButton(page, 'Back').click();
  }
});

test('emails a reminder in Arabic from the English app', async ({ page, account }) => {
  const customerId = await account.createCustomer({ email: 'accounts@example.com' });
  await account.issueInvoice({ customerId });
  await signIn(page, account.email);

  await getButton(page, /Palm Court Clinic/).click();
  await getButton(page, 'Remind').click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await getButton(page, 'Send by email').click();

  expect(await readSharedMessage(page)).toMatchObject({
    recipient: 'accounts@example.com',
    subject: expect.stringContaining('تذكير بالسداد'),
    text: expect.stringContaining('AED 210.00'),
  });
});

test('shares a statement that carries last year as its opening balance', async ({
  page,
  account,
}) => {
  const customerId = await account.createCustomer();
  const issueDate = addDays(getToday(), -400);
  const invoice = await account.issueInvoice({ customerId, issueDate });
  await account.recordPayment(invoice.id, 10000);
  await account.issueInvoice({ customerId });
  await signIn(page, account.email);

  await getButton(page, /Palm Court Clinic/).click();
  await getButton(page, 'Statement').click();
  await getButton(page, 'Share another way').click();

  const { fileName, html } = await readSharedMessage(page);
  expect(fileName).toBe('Statement-Palm-Court-Clinic.pdf');
  await page.setContent(html!);
  await expect(page.locator('body')).toContainText(
    /Opening balance.*210\.00.*INV-00002.*420\.00.*RCT-00001.*320\.00.*Closing balance.*320\.00/s,
  );
});
