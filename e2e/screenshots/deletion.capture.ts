import { TestAccount } from '@test/test-account';

import { defineCaptures } from '../support/capture';
import { openRestoreOffer, queueUnsyncedSupplier } from '../support/deletion';
import { getApiUrl, signIn } from '../support/fixtures';

defineCaptures('deletion', async ({ page, language, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const account = await TestAccount.create(getApiUrl());
  await signIn(page, account.email, language);
  await page.goto('/settings/delete-account');
  await page.getByText(t('deletion.duty.title')).waitFor();
  await capture('deletion');

  await queueUnsyncedSupplier(page, t);
  await page.goto('/settings/delete-account');
  await page.getByText(t('deletion.unsyncedDetail')).waitFor();
  await page.context().setOffline(true);
  await capture('deletion-offline-unsynced');

  await page.context().setOffline(false);
  await pressButton(t('deletion.title'));
  await page.getByRole('textbox').fill(t('deletion.confirm.word'));
  await capture('deletion-confirm');

  await pressButton(t('deletion.confirm.action'));
  await page.getByText(t('deletion.done')).waitFor();
  await capture('deletion-done');

  await openRestoreOffer(page, account.email, t);
  await page.getByText(t('deletion.done')).waitFor({ state: 'hidden' });
  await capture('deletion-restore');
});
