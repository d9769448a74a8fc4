import { createEmailAddress, readSignInCode } from '@test/test-account';

import { expect, getApiUrl, test } from './support/fixtures';
import { enterCode, requestCode } from './support/sign-in-steps';

const MAX_ATTEMPT_COUNT = 5;

async function readWrongCode(email: string) {
  return (await readSignInCode(getApiUrl(), email)) === '000000' ? '111111' : '000000';
}

test('an invalid code is refused, and the right one still works', async ({ page }) => {
  const email = createEmailAddress();
  await page.goto('/');
  await requestCode(page, email);

  await page.getByLabel('Sign-in code').fill(await readWrongCode(email));
  await expect(page.getByText('That code is not right.')).toBeVisible();
  await enterCode(page, email);

  await expect(page.getByLabel('Trade name', { exact: true })).toBeVisible();
});

test('a code with no attempts left is reported as expired', async ({ page, request }) => {
  const email = createEmailAddress();
  await page.goto('/');
  await requestCode(page, email);
  const code = await readWrongCode(email);
  for (let index = 0; index < MAX_ATTEMPT_COUNT; index += 1) {
    await request.post(`${getApiUrl()}/auth/verify`, { data: { email, code } });
  }

  await enterCode(page, email);

  await expect(page.getByText('That code has expired. Ask for a new one.')).toBeVisible();
});

test('a new code can be sent after 30 seconds, and signs in', async ({ page }) => {
  const email = createEmailAddress();
  await page.clock.install();
  await page.goto('/');
  await requestCode(page, email);
  await expect(page.getByText('New code in')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send a new code' })).toBeHidden();

  await page.clock.fastForward(30_000);
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await enterCode(page, email);

  await expect(page.getByLabel('Trade name', { exact: true })).toBeVisible();
});

test('signing in offline asks for a connection', async ({ page, context }) => {
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).fill(createEmailAddress());
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Send code' }).click();

  await expect(page.getByText('Connect to sign in')).toBeVisible();
});

test('a failed first sync offers Retry and never the onboarding form', async ({
  page,
  account,
}) => {
  await page.route('**/changes?*', (route) => route.abort());
  await page.goto('/');
  await requestCode(page, account.email);

  await enterCode(page, account.email);

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await expect(page.getByLabel('Trade name', { exact: true })).toBeHidden();
  await page.unrouteAll();
  await expect(page.getByRole('tablist')).toBeVisible({ timeout: 30_000 });
});
