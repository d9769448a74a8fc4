import { translators } from '@/i18n/translator';

import { expect, getVisibleText, signIn, test } from './support/fixtures';
import { getButton } from './support/invoice-screens';
import {
  discardRejectedChange,
  queueOfflinePayment,
  simulateDatabaseRestore,
} from './support/sync-problems';

const { t } = translators.en;

test('lists a change that waits for the connection', async ({ page, account }) => {
  await account.issueInvoice();
  await signIn(page, account.email);
  await queueOfflinePayment(page, t);

  await getButton(page, 'Review').click();

  await expect(getVisibleText(page, 'INV-00001 · AED 210.00')).toBeVisible();
});

test('explains a rejected change until it is discarded', async ({ page, context, account }) => {
  const invoice = await account.issueInvoice();
  await signIn(page, account.email);
  await queueOfflinePayment(page, t);
  await account.recordPayment(invoice.id, 10000);
  await context.setOffline(false);
  await expect(getVisibleText(page, '1 change could not be saved.')).toBeVisible();
  await getButton(page, 'Review').click();
  await expect(page.getByRole('alert')).toContainText(
    /Payment · INV-00001 · AED\s210\.00.*That is more than what is still owed\./,
  );

  await discardRejectedChange(page, t);

  await expect(getVisibleText(page, 'Everything is synced')).toBeVisible();
});

test('opens a rejected payment for correction', async ({ page, context, account }) => {
  const invoice = await account.issueInvoice();
  await signIn(page, account.email);
  await queueOfflinePayment(page, t);
  await getButton(page, 'Review').click();
  await account.recordPayment(invoice.id, 10000);
  await context.setOffline(false);

  await getButton(page, 'Edit').click();

  await expect(page.getByLabel('Amount received')).toHaveValue('210.00');
});

test('lists the documents that a restore lost until they are dismissed', async ({
  page,
  account,
}) => {
  await account.recordPayment((await account.issueInvoice()).id, 10000);
  await signIn(page, account.email);
  await getButton(page, 'Outstanding, AED 110.00').waitFor();
  await simulateDatabaseRestore(page);
  await getButton(page, 'Review').click();
  await expect(getVisibleText(page, /^(INV|RCT)-\d+$/)).toHaveText(['INV-00001', 'RCT-00001']);

  await getButton(page, 'I have dealt with these').click();
  await getButton(page, 'Remove').click();

  await expect(getVisibleText(page, 'Everything is synced')).toBeVisible();
});
