import { TestAccount } from '@test/test-account';

import { defineCaptures } from '../support/capture';
import { openRestoreOffer } from '../support/deletion';
import { getApiUrl, signIn } from '../support/fixtures';

defineCaptures('deletion', async ({ page, language, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const account = await TestAccount.create(getApiUrl());
  await signIn(page, account.email, language);
  await page.goto('/settings/delete-account');
  await page.getByText(t('deletion.duty.title')).waitFor();
  await capture('deletion');

  await page.route(/\/items\/[0-9a-f-]{36}$/, (route) => route.fulfill({ status: 503 }));
  await page.goto('/items/edit');
  await page.getByRole('textbox').first().fill('Consultation');
  await page.getByLabel(t('fields.unitPrice')).fill('100');
  await pressButton(t('common.save'));
  await page.getByRole('tablist').waitFor();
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
