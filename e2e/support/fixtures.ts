import {
  type BrowserContext,
  test as baseTest,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';

import { translators } from '@/i18n/translator';
import { TestAccount } from '@test/test-account';

import { getApiUrl } from './api-url';
import { enterCode, requestCode } from './sign-in-steps';

export { expect, getApiUrl };

/** Points a browser context, which stands for one phone, at the test server. */
export async function prepareContext(context: BrowserContext): Promise<void> {
  await context.addInitScript((apiUrl) => {
    if (location.protocol === 'http:') localStorage.setItem('dirhami.dev.apiUrl', apiUrl);
  }, getApiUrl());
  // Fast Refresh from a running preview must not reload a page in the middle of a test.
  await context.routeWebSocket(/\/(hot|message)$/, () => {});
}

export const test = baseTest.extend<{ account: TestAccount }>({
  context: async ({ context }, provide) => {
    await prepareContext(context);
    const pageErrors: string[] = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error().message));
    await provide(context);
    expect(pageErrors).toEqual([]);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern.
  account: async ({}, provide) => provide(await TestAccount.create(getApiUrl())),
});

/** Signs in through the screens, and waits until Home or onboarding has replaced them. */
export async function signIn(
  page: Page,
  email: string,
  language: 'en' | 'ar' = 'en',
): Promise<void> {
  const { t } = translators[language];
  // Parallel tests that share a seeded login can use up each other's code.
  await expect(async () => {
    await page.goto('/');
    await requestCode(page, email, t);
    await enterCode(page, email, t);
    await page
      .getByRole('tablist')
      .or(page.getByLabel(t('business.tradeName'), { exact: true }))
      .waitFor();
  }).toPass({ timeout: 60_000 });
}

/** Finds text on the screen in front. The screens beneath it stay mounted, but hidden. */
export function getVisibleText(page: Page | Locator, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
