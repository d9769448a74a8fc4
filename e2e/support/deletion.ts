import type { Page } from '@playwright/test';

import type { Translate } from '@/i18n/translator';

import { enterCode, requestCode } from './sign-in-steps';

/** Signs in to an account that is pending deletion, and waits for the offer to restore it. */
export async function openRestoreOffer(page: Page, email: string, t: Translate): Promise<void> {
  await requestCode(page, email, t);
  await enterCode(page, email, t);
  await page.getByText(t('deletion.restore.title')).waitFor();
}

/** Saves a supplier that stays in the outbox until `page.unrouteAll()`. */
export async function queueUnsyncedSupplier(page: Page, t: Translate): Promise<void> {
  await page.route(/\/suppliers\/[0-9a-f-]{36}$/, (route) => route.fulfill({ status: 503 }));
  await page.goto('/suppliers/edit');
  await page.getByRole('textbox').first().fill('Dhow Grill');
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await page.getByRole('tablist').waitFor();
}
