import { TestAccount } from '@test/test-account';

import { defineCaptures } from '../support/capture';
import { getApiUrl, signIn } from '../support/fixtures';
import { getButton, getSheet } from '../support/invoice-screens';
import { issueLargeInvoice } from '../support/large-invoice';
import { queueOfflinePayment, simulateDatabaseRestore } from '../support/sync-problems';

defineCaptures('sync status', async ({ page, language, t, capture }) => {
  const account = await TestAccount.create(getApiUrl());
  const invoice = await issueLargeInvoice(account);
  await signIn(page, account.email, language);
  await queueOfflinePayment(page, t);
  await capture('sync-banner-pending');

  await getButton(page, t('syncStatus.review')).click();
  await capture('sync-pending');

  await account.recordPayment(invoice.id, 10000);
  await page.context().setOffline(false);
  await page.getByText(t('errors.AMOUNT_EXCEEDS_BALANCE')).waitFor();
  await capture('sync-rejected');

  await getButton(page, t('common.discard')).click();
  await capture('sync-discard');

  await getButton(getSheet(page), t('common.discard')).click();
  await page.getByText(t('syncStatus.allSynced.title')).waitFor();
  await capture('sync-empty');

  await simulateDatabaseRestore(page);
  await page.getByText(t('syncStatus.lost.title')).waitFor();
  await capture('sync-lost-documents');
});
