import { randomUUID } from 'node:crypto';

import { addDays, getToday } from '@/domain/dates';

import { expect, getVisibleText, signIn, test } from './support/fixtures';
import {
  getButton,
  getSheet,
  openInvoice,
  readSharedMessage,
  selectInvoiceAction,
} from './support/invoice-screens';

test('check 6: an invoice that was due yesterday is overdue', async ({ page, account }) => {
  const today = getToday();
  await account.issueInvoice({ issueDate: addDays(today, -15), dueDate: addDays(today, -1) });
  await account.issueInvoice({ dueDate: today });

  await signIn(page, account.email);
  await page.getByRole('tab', { name: 'Invoices' }).click();

  await expect(getButton(page, /INV-00001/)).toContainText('Overdue');
  await expect(getButton(page, /INV-00002/)).toContainText('Sent');
  await page.getByRole('radio', { name: 'Overdue 1' }).click();
  await expect(getButton(page, /INV-00002/)).toBeHidden();
});

test('check 7: WhatsApp opens with the PDF attached', async ({ page, account }) => {
  const customerId = await account.createCustomer({ phone: '050 123 4567' });
  await account.issueInvoice({ customerId });
  await signIn(page, account.email);
  await openInvoice(page);

  await getButton(page, 'Share via WhatsApp').click();

  expect(await readSharedMessage(page)).toMatchObject({
    channel: 'whatsapp',
    phoneDigits: '971501234567',
    fileName: 'INV-00001.pdf',
    text: expect.stringContaining('Please find attached invoice INV-00001 for AED 210.00.'),
    html: expect.stringContaining('187654321400003'),
  });
  await expect(getVisibleText(page, 'Sent')).toBeVisible();
  await expect
    .poll(async () => (await account.sendRequest('GET', '/changes')).invoices[0]?.firstSharedAt)
    .toEqual(expect.any(String));
});

test('an email goes to the current address and prints the snapshot', async ({ page, account }) => {
  const customerId = await account.createCustomer({ email: 'old@example.com' });
  await account.issueInvoice({ customerId });
  await account.sendRequest('PUT', `/customers/${customerId}`, {
    name: 'Renamed Clinic',
    email: 'new@example.com',
  });
  await signIn(page, account.email);
  await openInvoice(page);

  await getButton(page, 'Share via email').click();

  expect(await readSharedMessage(page)).toMatchObject({
    recipient: 'new@example.com',
    subject: 'Invoice INV-00001 from Noor Studio',
    html: expect.stringContaining('Palm Court Clinic'),
  });
});

test('check 11: a voided invoice keeps its number', async ({ page, account }) => {
  await account.issueInvoice();
  await signIn(page, account.email);
  await openInvoice(page);

  await selectInvoiceAction(page, 'Void invoice');
  await getButton(getSheet(page), 'Void invoice').click();

  await expect(getVisibleText(page, /^Voided on/)).toBeVisible();
  await expect(getButton(page, 'Record payment')).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /INV-00001/)).toContainText('Void');
});

test('check 11: voiding a paid invoice is refused', async ({ page, account }) => {
  const invoice = await account.issueInvoice();
  await account.recordPayment(invoice.id, 21000);
  await signIn(page, account.email);
  await openInvoice(page);

  await selectInvoiceAction(page, 'Void invoice');

  await expect(getSheet(page)).toContainText('This invoice cannot be voided');
  await getButton(getSheet(page), 'Issue credit note').click();
  await expect(page.getByRole('radio', { name: 'Whole invoice' })).toBeChecked();
});

test('search finds an invoice by customer, number and amount', async ({ page, account }) => {
  const customerId = await account.createCustomer({ name: 'أحمد للمقاولات' });
  const line = { id: randomUUID(), description: 'Tiling', quantity: '1', unitPriceFils: 120000 };
  await account.issueInvoice();
  await account.issueInvoice({ customerId, lines: [line] });
  await signIn(page, account.email);
  await page.getByRole('tab', { name: 'Invoices' }).click();

  for (const query of ['احمد', 'inv-00002', '1260', '1,260.00']) {
    await page.getByRole('searchbox').fill('');
    await expect(getButton(page, /INV-0000\d/)).toHaveCount(2);
    await page.getByRole('searchbox').fill(query);
    await expect(getButton(page, /INV-0000\d/)).toHaveText([/INV-00002/]);
  }
});

test('a deleted draft leaves the list', async ({ page, account }) => {
  await account.createDraft();
  await signIn(page, account.email);
  await page.getByRole('tab', { name: 'Invoices' }).click();
  await getButton(page, /No number yet/).click();

  await selectInvoiceAction(page, 'Delete draft');
  await getButton(getSheet(page), 'Delete').click();

  await expect(page.getByRole('heading', { name: 'Create your first invoice' })).toBeVisible();
  await expect
    .poll(async () => (await account.sendRequest('GET', '/changes')).invoices)
    .toEqual([]);
});

test('the sheet of a paid sale sends the invoice and the receipt', async ({ page, account }) => {
  const payment = {
    id: randomUUID(),
    amountFils: 21000,
    date: getToday(),
    method: 'card',
  } as const;
  const invoice = await account.issueInvoice({ payment });
  await signIn(page, account.email);
  await page.goto(`/invoices/${invoice.id}?issued=1&receipt=${payment.id}`);

  await getButton(page, 'Send invoice on WhatsApp').click();
  const firstMessage = await readSharedMessage(page, 0);
  await page.getByRole('radio', { name: 'Receipt' }).click();
  await getButton(page, 'Send receipt on WhatsApp').click();
  const secondMessage = await readSharedMessage(page, 1);

  expect(firstMessage.fileName).toBe('INV-00001.pdf');
  expect(secondMessage.fileName).toBe('RCT-00001.pdf');
});

test('a link replaces the filter and search of the mounted list', async ({ page, account }) => {
  await account.issueInvoice();
  await signIn(page, account.email);

  for (const filterLabel of ['Draft 0', 'Unpaid 0']) {
    await page.getByRole('tab', { name: 'Invoices' }).click();
    await page.getByRole('searchbox').fill('no such customer');
    await page.getByRole('radio', { name: filterLabel }).click();
    await page.getByRole('tab', { name: 'Home' }).click();

    await getButton(page, /^Outstanding/).click();

    await expect(page.getByRole('radio', { name: 'Unpaid 1' })).toBeChecked();
    await expect(page.getByRole('searchbox')).toHaveValue('');
  }
});

test('cancelling the queued issue of a duplicate keeps its draft', async ({
  page,
  context,
  account,
}) => {
  await account.issueInvoice();
  await signIn(page, account.email);
  await openInvoice(page);
  await selectInvoiceAction(page, 'Duplicate');
  await context.setOffline(true);
  await getButton(page, 'Issue invoice').click();
  await getButton(page, 'Confirm and issue').click();
  await expect(getVisibleText(page, 'Will issue when online')).toBeVisible();
  await expect(getButton(page, 'Share via WhatsApp')).toBeHidden();

  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Edit draft')).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(async () => (await account.sendRequest('GET', '/changes')).invoices)
    .toMatchObject([{ number: 'INV-00001' }, { number: null, totalFils: 21000 }]);
});
