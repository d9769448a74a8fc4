import { createEmailAddress } from '@test/test-account';

import { defineCaptures } from '../support/capture';
import { signIn } from '../support/fixtures';
import { chooseLogo } from '../support/logo';
import { scrollToTop } from '../support/scroll';
import { enterCode, requestCode } from '../support/sign-in-steps';

defineCaptures('first sync', async ({ page, t, capture }) => {
  const email = createEmailAddress();
  await page.goto('/');
  await requestCode(page, email, t);
  await page.route('**/changes?*', () => {});
  await enterCode(page, email, t);
  await page.getByText(t('business.firstSync.title')).waitFor();
  await capture('onboarding-first-sync');

  await page.route('**/changes?*', (route) => route.abort());
  await page.reload();
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await capture('onboarding-first-sync-offline');
});

defineCaptures('onboarding', async ({ page, language, t, capture }) => {
  await signIn(page, createEmailAddress(), language);
  await capture('onboarding');

  await page.getByRole('button', { name: t('business.onboarding.submit') }).click();
  await capture('onboarding-errors');

  await page.getByLabel(t('business.tradeName'), { exact: true }).fill('Noor Studio');
  await page.getByLabel(t('fields.trn')).fill('187654321400003');
  await page.evaluate(() => localStorage.setItem('dirhami.dev.photoPermission', 'denied'));
  await page.getByRole('button', { name: t('business.logo.add') }).click();
  await page.getByRole('button', { name: t('photos.source.camera') }).click();
  await capture('onboarding-photo-denied');

  await page.evaluate(() => localStorage.removeItem('dirhami.dev.photoPermission'));
  await chooseLogo(page, t);
  await capture('onboarding-logo');

  for (const name of ['contact', 'bank', 'vat', 'invoicing'] as const) {
    const sectionButton = page.getByRole('button', { name: t(`business.${name}.subtitle`) });
    await sectionButton.click();
    await scrollToTop(sectionButton);
    await capture(`onboarding-section-${name}`);
  }

  await page.getByRole('button', { name: t('business.defaultTemplate') }).click();
  await page.locator('iframe').last().contentFrame().getByText('Tax Invoice').first().waitFor();
  await capture('onboarding-templates');
});
