import { randomUUID } from 'node:crypto';

import { TestAccount } from '@test/test-account';

import { defineCaptures } from '../support/capture';
import { getApiUrl, signIn } from '../support/fixtures';

const EXPORT_URL = /\/exports\/accountant\?/;

defineCaptures('accountant', async ({ page, language, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  await signIn(page, 'consultant@example.com', language);
  await page.goto('/accountant');
  await page
    .getByText(t('accountant.contents.photosDetail'), { exact: true })
    .waitFor({ state: 'hidden' });
  await capture('accountant');

  await page.route(EXPORT_URL, async (route) => {
    await capture('accountant-progress');
    await route.abort();
  });
  await pressButton(t('accountant.export'));
  await page.getByText(t('accountant.download.failed')).waitFor();
  await capture('accountant-failed');

  await page.unroute(EXPORT_URL);
  await pressButton(t('common.retry'));
  await page.getByText(t('accountant.download.ready')).waitFor({ timeout: 60_000 });
  await capture('accountant-ready');

  await pressButton(t('common.done'));
  await pressButton(t('accountant.year.title'));
  const disclaimer = page.getByText(t('accountant.year.disclaimer'));
  await disclaimer.waitFor();
  await capture('accountant-year');
  await disclaimer.scrollIntoViewIfNeeded();
  await capture('accountant-year-end');
  await pressButton(t('accountant.year.startMonth'));
  await capture('accountant-year-start-month');
});

defineCaptures('accountant on Free', async ({ page, language, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  const account = await TestAccount.create(getApiUrl());
  await account.issueInvoice({
    lines: [
      { id: randomUUID(), description: 'Works', quantity: '1', unitPriceFils: 2_205_000_000 },
    ],
  });
  await signIn(page, account.email, language);
  await page.goto('/accountant');
  await page.getByRole('radio', { name: t('accountant.scope.allTime') }).click();
  await capture('accountant-free');

  await pressButton(t('accountant.year.title'));
  await page.getByText(t('accountant.year.disclaimer')).waitFor();
  await capture('accountant-year-in-progress');
  await pressButton(t('accountant.year.label'));
  await page.getByRole('dialog').getByRole('radio').nth(1).click();
  await page.getByText(t('accountant.year.emptyTitle')).waitFor();
  await capture('accountant-year-empty');

  await page.goBack();
  await page.context().setOffline(true);
  await pressButton(t('accountant.archive.title'));
  await page.getByText(t('accountant.download.offline'), { exact: true }).waitFor();
  await capture('accountant-offline');
});
