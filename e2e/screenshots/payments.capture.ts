import { TestAccount } from '@test/test-account';

import { defineCaptures } from '../support/capture';
import { getApiUrl, signIn } from '../support/fixtures';
import { getButton, getSheet } from '../support/invoice-screens';
import { issueLargeInvoice } from '../support/large-invoice';

defineCaptures('payments', async ({ page, language, t, capture }) => {
  async function savePayment(amount: string) {
    await page.getByLabel(t('payments.amount')).fill(amount);
    await getButton(page, t('payments.save')).click();
  }

  const account = await TestAccount.create(getApiUrl());
  await account.issueInvoice({ customerId: await account.createCustomer() });
  const invoice = await issueLargeInvoice(account);
  await signIn(page, account.email, language);
  await page.getByRole('tab', { name: t('common.tabs.invoices') }).click();
  await getButton(page, t('payments.receipts.title')).click();
  await capture('receipts-empty');

  await getButton(page, t('payments.record')).click();
  await capture('payment-picker');

  await getButton(page, /INV-00002/).click();
  await capture('payment-editor');

  await savePayment('30000000');
  await capture('payment-editor-error');

  await savePayment('12000000');
  await getSheet(page).waitFor();
  await capture('payment-receipt-sheet');

  await getButton(page, t('common.done')).click();
  await page.context().setOffline(true);
  await getButton(page, t('payments.record')).click();
  await savePayment('10000000');
  await capture('payment-queued');

  await account.recordPayment(invoice.id, 50_000_000);
  await page.context().setOffline(false);
  await page.getByText(t('errors.AMOUNT_EXCEEDS_BALANCE')).waitFor();
  await capture('payment-rejected');

  await getButton(page, /RCT-00001/).click();
  await capture('receipt');

  await page.getByRole('button', { name: t('payments.reversal.hint') }).click();
  await page.getByRole('radio', { name: t('payments.reversal.bouncedCheque') }).click();
  await capture('receipt-reversal');

  await getButton(getSheet(page), t('payments.reversal.action')).click();
  await getSheet(page).waitFor({ state: 'hidden' });
  await page.getByText(t('payments.reversal.bouncedCheque')).scrollIntoViewIfNeeded();
  await capture('receipt-reversed');

  await getButton(page, t('common.back')).click();
  await getButton(page, t('common.back')).click();
  await capture('receipts');
});
