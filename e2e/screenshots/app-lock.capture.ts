import type { Page } from '@playwright/test';

import { TestAccount } from '@test/test-account';

import { defineCaptures } from '../support/capture';
import { getApiUrl, signIn } from '../support/fixtures';

function setBiometrics(page: Page, scenario: 'enrolled' | 'failed' | 'not-enrolled') {
  return page.evaluate((value) => localStorage.setItem('dirhami.dev.biometrics', value), scenario);
}

defineCaptures('app lock', async ({ page, language, t, capture }) => {
  await signIn(page, (await TestAccount.create(getApiUrl())).email, language);
  await page.goto('/settings');
  await setBiometrics(page, 'not-enrolled');
  await page.getByLabel(t('appLock.label')).click();
  await page.getByText(t('appLock.notEnrolled.message')).scrollIntoViewIfNeeded();
  await capture('app-lock-not-enrolled');

  await setBiometrics(page, 'enrolled');
  await page.getByLabel(t('appLock.label')).click();
  await page.getByText(t('appLock.enabled')).waitFor();
  await setBiometrics(page, 'failed');
  await page.reload();
  await page.getByText(t('appLock.failed')).waitFor();
  await capture('app-lock');

  await setBiometrics(page, 'not-enrolled');
  await page.getByRole('button', { name: t('appLock.unlock') }).click();
  await capture('app-lock-enrollment-lost');
});
