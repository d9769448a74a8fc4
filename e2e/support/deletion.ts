import type { Page } from '@playwright/test';

import type { Translate } from '@/i18n/translator';
import { readSignInCode } from '@test/test-account';

import { getApiUrl } from './fixtures';

/** Signs in to an account that is pending deletion, and waits for the offer to restore it. */
export async function openRestoreOffer(page: Page, email: string, t: Translate): Promise<void> {
  await page.getByLabel(t('fields.email'), { exact: true }).fill(email);
  await page.getByRole('button', { name: t('auth.sendCode') }).click();
  const codeField = page.getByLabel(t('auth.codeLabel'), { exact: true });
  await codeField.waitFor({ state: 'attached' });
  await codeField.fill(await readSignInCode(getApiUrl(), email));
  await page.getByText(t('deletion.restore.title')).waitFor();
}
