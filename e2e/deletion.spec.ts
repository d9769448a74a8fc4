import type { Page } from '@playwright/test';

import { translators } from '@/i18n/translator';

import { openRestoreOffer, queueUnsyncedSupplier } from './support/deletion';
import { expect, getVisibleText, signIn, test } from './support/fixtures';

const { t } = translators.en;

function readSecureValues(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('deleting needs the typed word, then clears the phone', async ({ page, account }) => {
  const { id } = await account.sendRequest<{ id: string }>('GET', '/account');
  await signIn(page, account.email);
  await page.goto('/settings/delete-account');
  await page.getByRole('button', { name: 'Delete account' }).click();
  const deleteButton = page.getByRole('button', { name: 'Delete my account' });
  await expect(deleteButton).toBeDisabled();
  expect(await readSecureValues(page)).toContain(id);

  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await deleteButton.click();

  await expect(getVisibleText(page, t('deletion.done'))).toBeVisible();
  await expect(getVisibleText(page, t('auth.sessionExpired'))).toBeHidden();
  expect(await readSecureValues(page)).not.toContain(id);
  await expect(account.sendRequest('GET', '/account')).rejects.toThrow('status=401');
});

test('restoring at sign-in brings the records back', async ({ page, account }) => {
  await account.issueInvoice();
  await account.sendRequest('DELETE', '/account');
  await page.goto('/');
  await openRestoreOffer(page, account.email, t);

  await page.getByRole('button', { name: 'Restore my account' }).click();

  await page.getByRole('tab', { name: 'Invoices' }).click();
  await expect(getVisibleText(page, /INV-00001/).first()).toBeVisible();
});

test('a second phone is cleared at once', async ({ page, account }) => {
  const { id } = await account.sendRequest<{ id: string }>('GET', '/account');
  await signIn(page, account.email);

  await account.sendRequest('DELETE', '/account');

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect.poll(() => readSecureValues(page)).not.toContain(id);
});

test('declining to restore clears a phone with unsynced changes', async ({ page, account }) => {
  const { id } = await account.sendRequest<{ id: string }>('GET', '/account');
  await signIn(page, account.email);
  await queueUnsyncedSupplier(page, t);
  await account.sendRequest('DELETE', '/account');
  await page.unrouteAll();
  await expect(getVisibleText(page, t('auth.sessionExpired'))).toBeVisible({ timeout: 30_000 });
  await openRestoreOffer(page, account.email, t);

  await page.getByRole('button', { name: 'Continue with deletion' }).click();

  await expect.poll(() => readSecureValues(page)).not.toContain(id);
});
