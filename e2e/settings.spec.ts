import { randomUUID } from 'node:crypto';

import { TestAccount } from '@test/test-account';

import { expect, getApiUrl, getVisibleText, signIn, test } from './support/fixtures';
import { enterCode, requestCode } from './support/sign-in-steps';

test('the language switches at once and survives a restart', async ({ page, account }) => {
  await signIn(page, account.email);
  await page.goto('/settings');

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();

  const heading = page.getByRole('heading', { name: 'الإعدادات' });
  await expect(heading).toHaveCSS('direction', 'rtl');
  await page.reload();
  await expect(heading).toBeVisible();
});

test('a previewed design becomes the default and changes nothing else', async ({ page }) => {
  const account = await TestAccount.create(getApiUrl(), { paymentTermsDays: 30 });
  await account.issueInvoice();
  await signIn(page, account.email);
  await page.goto('/settings/templates');

  await page.getByRole('radio', { name: 'Studio' }).click();
  const preview = page.getByRole('dialog').frameLocator('iframe');
  await expect(preview.locator('body')).toContainText('Noor Studio');
  await page.getByRole('button', { name: 'Use for new invoices' }).click();

  await expect(page.getByRole('radio', { name: 'Studio' })).toBeChecked();
  await expect
    .poll(async () => (await account.sendRequest('GET', '/changes?cursor=0')).business)
    .toMatchObject({ defaultTemplate: 6, paymentTermsDays: 30, nextInvoiceSeq: 2 });
});

test('signing out warns about a change that has not synced', async ({ page, context, account }) => {
  await signIn(page, account.email);
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Business profile' }).click();
  await context.setOffline(true);
  await page.getByLabel('Trade name', { exact: true }).fill('Noor Design');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('1 change has not synced')).toBeVisible();
  await page.getByRole('button', { name: 'Stay signed in' }).click();
  await expect(getVisibleText(page, 'Noor Design')).toBeVisible();
});

test('a second user on the same phone sees nothing of the first', async ({ page, account }) => {
  const secondAccount = await TestAccount.create(getApiUrl(), { tradeName: 'Sidra Fitness' });
  await account.sendRequest('PUT', `/items/${randomUUID()}`, {
    name: 'Brand identity design',
    unitPriceFils: 450_000,
  });
  await signIn(page, account.email);
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  // No reload follows the sign-out, so that data left in memory would show.
  await requestCode(page, secondAccount.email);
  await enterCode(page, secondAccount.email);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'What you sell' }).click();
  await expect(page.getByRole('button', { name: 'New item' })).toBeVisible();
  await expect(page.getByText('Brand identity design')).toHaveCount(0);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();

  await expect(page.getByRole('button', { name: 'Sidra Fitness Business profile' })).toBeVisible();
  await expect(page.getByText('Noor Studio')).toHaveCount(0);
});
