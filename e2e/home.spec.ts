import { addDays, getToday } from '@/domain/dates';

import { expect, getVisibleText, signIn, test } from './support/fixtures';
import { getButton } from './support/invoice-screens';

test('invites an empty account to create its first invoice', async ({ page, account }) => {
  await signIn(page, account.email);

  await expect(page.getByRole('heading', { name: 'Create your first invoice.' })).toBeVisible();
  await getButton(page, 'Create invoice').click();

  await expect(page).toHaveURL(/\/invoices\/edit/);
});

test('check 6: an invoice that was due yesterday is overdue', async ({ page, account }) => {
  const yesterday = addDays(getToday(), -1);
  await account.issueInvoice({ issueDate: yesterday, dueDate: yesterday });
  await account.issueInvoice({ dueDate: getToday() });
  await signIn(page, account.email);

  await expect(getButton(page, 'Outstanding, AED 420.00')).toBeVisible();
  await getButton(page, '1 overdue · AED 210.00').click();

  await expect(getButton(page, /INV-00001/)).toContainText('Overdue');
  await expect(getButton(page, /INV-00002/)).toBeHidden();
});

test('lists who owes, and adds up to the outstanding total', async ({ page, account }) => {
  const invoice = await account.issueInvoice({ customerId: await account.createCustomer() });
  await account.recordPayment(invoice.id, 10000);
  await account.issueInvoice();
  await account.createCustomer({ name: 'Marina Bakery' });
  await signIn(page, account.email);

  await getButton(page, 'See all').click();

  await expect(page.getByRole('radio', { name: 'Owes you' })).toBeChecked();
  await expect(getVisibleText(page, 'AED 320.00')).toBeVisible();
  await expect(getButton(page, /Palm Court Clinic/)).toContainText('AED 110.00');
  await expect(getButton(page, /Walk-in customer/)).toContainText('AED 210.00');
  await expect(getButton(page, /Marina Bakery/)).toBeHidden();
});

test('opens the walk-in sales behind their balance', async ({ page, account }) => {
  await account.recordPayment((await account.issueInvoice()).id, 10000);
  await account.issueInvoice({ customerId: await account.createCustomer() });
  await signIn(page, account.email);

  await getButton(page, /Walk-in customer/).click();

  await expect(getButton(page, /INV-0000\d/)).toHaveText([/AED\s110\.00.*\sTotal AED\s210\.00/]);
});
