import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getToday } from '@/domain/dates';

import { createExpense } from './support/expenses';
import { expect, getVisibleText, signIn, test } from './support/fixtures';

const LAST_YEAR = Number(getToday().slice(0, 4)) - 1;
const ARCHIVE_URL = /\/exports\/archive$/;

/** Shares the finished export, and returns its name and its bytes as Latin-1 text. */
async function shareExport(page: Page): Promise<{ name: string; content: string }> {
  const shareButton = page.getByRole('button', { name: 'Share or save' });
  await shareButton.waitFor({ timeout: 60_000 });
  const [download] = await Promise.all([page.waitForEvent('download'), shareButton.click()]);
  const content = await readFile(await download.path(), 'latin1');
  return { name: download.suggestedFilename(), content };
}

test('Pro exports the last completed year as a ZIP', async ({ page, account }) => {
  await account.setPlan('pro');
  await account.issueInvoice({ issueDate: `${LAST_YEAR}-06-01` });
  await signIn(page, account.email);
  await page.goto('/accountant');

  await page.getByRole('button', { name: 'Export the ZIP' }).click();

  const { name, content } = await shareExport(page);
  expect(name).toBe(`Dirhami-records-${LAST_YEAR}-01-01-to-${LAST_YEAR}-12-31.zip`);
  expect(content).toContain('records.xlsx');
});

test('the export leads a Free account to Plan', async ({ page, account }) => {
  await signIn(page, account.email);
  await page.goto('/accountant');

  await page.getByRole('button', { name: 'Get Pro to export' }).click();

  await expect(page).toHaveURL(/\/plan\?limit=csvExport/);
});

test('the free archive downloads after a failed attempt', async ({ page, account }) => {
  await signIn(page, account.email);
  await page.goto('/accountant');
  await page.route(ARCHIVE_URL, (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Full archive' }).click();
  await expect(getVisibleText(page, 'The file did not download')).toBeVisible();

  await page.getByRole('button', { name: 'Try again' }).click();

  expect((await shareExport(page)).content).toContain('invoices.json');
});

test('Cancel aborts the download', async ({ page, account }) => {
  await signIn(page, account.email);
  await page.goto('/accountant');
  await page.route(ARCHIVE_URL, () => {});
  const started = page.waitForRequest(ARCHIVE_URL);
  await page.getByRole('button', { name: 'Full archive' }).click();
  const request = await started;

  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect.poll(() => request.failure()?.errorText).toBe('net::ERR_ABORTED');
});

test('the year summary prints the chosen financial year', async ({ page, account }) => {
  await account.setPlan('standard');
  await account.issueInvoice({ issueDate: `${LAST_YEAR}-01-31` });
  await account.issueInvoice({ issueDate: `${LAST_YEAR}-02-01` });
  await createExpense(account, { date: `${LAST_YEAR}-03-01` });
  await signIn(page, account.email);
  await page.goto('/accountant/year-summary');
  await expect(getVisibleText(page, 'AED 320.00')).toBeVisible();

  await page.getByRole('button', { name: 'Starts in' }).click();
  await page.getByRole('radio', { name: 'February' }).click();
  await page.getByRole('button', { name: 'Financial year' }).click();
  await page.getByRole('radio', { name: `Feb ${LAST_YEAR} –` }).click();
  await expect(getVisibleText(page, 'AED 120.00')).toBeVisible();
  await page.getByRole('button', { name: 'Export as PDF' }).click();

  await expect
    .poll(() => page.evaluate(() => window.dirhamiSharedMessages[0]?.html))
    .toMatch(/120\.00.*not tax advice/s);
});
