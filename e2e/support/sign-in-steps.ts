import type { Page } from '@playwright/test';

import { type Translate, translators } from '@/i18n/translator';
import { readSignInCode } from '@test/test-account';

import { getApiUrl } from './api-url';

/** The first step of sign-in, on the page as it is. */
export async function requestCode(
  page: Page,
  email: string,
  t: Translate = translators.en.t,
): Promise<void> {
  await page.getByLabel(t('fields.email'), { exact: true }).fill(email);
  await page.getByRole('button', { name: t('auth.sendCode') }).click();
  await page.getByLabel(t('auth.codeLabel'), { exact: true }).waitFor({ state: 'attached' });
}

/** The second step, with the newest code. It does not wait for the next screen. */
export async function enterCode(
  page: Page,
  email: string,
  t: Translate = translators.en.t,
): Promise<void> {
  await page
    .getByLabel(t('auth.codeLabel'), { exact: true })
    .fill(await readSignInCode(getApiUrl(), email));
}
