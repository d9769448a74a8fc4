import { TestAccount } from '@test/test-account';

import { defineCaptures } from '../support/capture';
import { getApiUrl, signIn } from '../support/fixtures';
import { LONG_NAME } from '../support/overflow-account';

defineCaptures('settings', async ({ page, language, t, capture }) => {
  const account = await TestAccount.create(getApiUrl(), { tradeName: LONG_NAME });
  await account.issueInvoice();
  await signIn(page, account.email, language);
  await page.goto('/settings');
  await page.getByRole('heading', { name: t('settings.title') }).waitFor();
  await capture('settings');

  await page.getByRole('button', { name: t('settings.privacy.title') }).click();
  await capture('settings-privacy');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: t('settings.language') }).click();
  await capture('settings-language');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: t('business.title') }).click();
  await capture('settings-business');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: t('settings.templates.title') }).click();
  await page.locator('iframe').last().contentFrame().getByText('Tax Invoice').first().waitFor();
  await capture('settings-templates');

  await page.getByRole('radio').nth(3).click();
  await page.getByRole('dialog').locator('iframe').waitFor();
  await capture('settings-template-preview');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: t('settings.templates.setDefault') }).click();
  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: t('settings.signOut.label') }).click();
  await capture('settings-sign-out');
});
