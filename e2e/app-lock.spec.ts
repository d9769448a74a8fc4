import { expect, signIn, test } from './support/fixtures';

test('the lock holds for a deep link, which opens after unlocking', async ({ page, account }) => {
  await signIn(page, account.email);
  await page.goto('/settings');
  await page.getByLabel('App lock').check();
  await expect(page.getByText('App lock is on.')).toBeVisible();
  await page.evaluate(() => localStorage.setItem('dirhami.dev.biometrics', 'failed'));
  const linkedHeading = page.getByRole('heading', { name: 'Business profile' });

  await page.goto('/settings/business/edit');

  await expect(page.getByText('We couldn’t confirm it’s you. Try again.')).toBeVisible();
  await expect(linkedHeading).toBeHidden();
  await page.evaluate(() => localStorage.removeItem('dirhami.dev.biometrics'));
  await page.getByRole('button', { name: 'Unlock' }).click();
  await expect(linkedHeading).toBeVisible();
});
