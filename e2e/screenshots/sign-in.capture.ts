import { createEmailAddress } from '@test/test-account';

import { defineCaptures } from '../support/capture';

defineCaptures('sign-in', async ({ page, t, capture }) => {
  await page.goto('/');
  const sendButton = page.getByRole('button', { name: t('auth.sendCode') });
  await sendButton.waitFor();
  await capture('sign-in');

  await page.getByLabel(t('fields.email'), { exact: true }).fill(createEmailAddress());
  await page.context().setOffline(true);
  await sendButton.click();
  await capture('sign-in-offline');

  await page.context().setOffline(false);
  await sendButton.click();
  await page.getByLabel(t('auth.codeLabel')).fill('000000');
  await page.getByText(t('errors.INVALID_CODE')).waitFor();
  await capture('sign-in-invalid-code');
});
