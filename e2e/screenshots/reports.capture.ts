import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { addMonths, getToday } from '@/domain/dates';
import { TestAccount } from '@test/test-account';

import { defineCaptures } from '../support/capture';
import { getApiUrl, signIn } from '../support/fixtures';
import { LONG_NAME } from '../support/overflow-account';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).filter({ visible: true }).first().click();
}

/** Last month has a very large sale. This month credits it, so its figures are negative. */
async function createLargeAccount(): Promise<TestAccount> {
  const account = await TestAccount.create(getApiUrl());
  const invoice = await account.issueInvoice({
    format: 'full',
    customerId: await account.createCustomer({ name: LONG_NAME }),
    issueDate: addMonths(getToday(), -1),
    lines: [{ id: randomUUID(), description: 'Fit-out', quantity: '2', unitPriceFils: 2100000000 }],
  });
  await account.sendRequest('POST', '/credit-notes', {
    id: randomUUID(),
    invoiceId: invoice.id,
    date: getToday(),
    reason: 'price_changed',
    lines: [{ invoiceLineId: invoice.lines[0]!.id, quantity: '1' }],
  });
  await account.sendRequest('PUT', `/expenses/${randomUUID()}`, {
    date: getToday(),
    category: 'subcontractors',
    netFils: 1200000000,
    vatFils: 60000000,
  });
  return account;
}

defineCaptures('reports', async ({ page, language, t, capture }) => {
  await signIn(page, 'consultant@example.com', language);
  await page.getByRole('tab', { name: t('common.tabs.reports') }).click();
  await pressButton(page, t('periods.previous'));
  await page.getByText(t('reports.outputOnSales')).waitFor();
  await capture('reports-vat');

  await pressButton(page, t('reports.inputOnExpenses'));
  await capture('reports-documents');
  await pressButton(page, t('common.back'));

  await page.getByRole('radio', { name: t('reports.profitAndLoss') }).click();
  await pressButton(page, `${t('periods.title')},`);
  await capture('reports-period');
  await page.getByRole('radio', { name: new RegExp(`^${t('periods.year')}`) }).click();
  await page.getByText(t('reports.chart.showFigures')).scrollIntoViewIfNeeded();
  await capture('reports-profit-year');
  await pressButton(page, t('reports.chart.showFigures'));
  await page.mouse.wheel(0, 300);
  await capture('reports-profit-months');
  await page.getByText(t('reports.links.accountant.subtitle')).scrollIntoViewIfNeeded();
  await capture('reports-categories');

  await pressButton(page, t('reports.ageing.subtitle'));
  await capture('reports-ageing');
  await pressButton(page, t('reports.ageing.outstanding'));
  await capture('reports-unpaid');
});

defineCaptures('reports with large and negative figures', async (context) => {
  const { page, language, t, capture } = context;
  await signIn(page, (await createLargeAccount()).email, language);
  await page.getByText(t('reports.dashboard.expenses')).scrollIntoViewIfNeeded();
  await capture('reports-large-home');

  await page.getByRole('tab', { name: t('common.tabs.reports') }).click();
  await page.getByText(t('reports.chart.showFigures')).scrollIntoViewIfNeeded();
  await capture('reports-large-vat');
  await page.getByRole('radio', { name: t('reports.profitAndLoss') }).click();
  await pressButton(page, t('reports.figures.sales'));
  await capture('reports-large-documents');
  await pressButton(page, t('common.back'));

  await page.context().setOffline(true);
  await capture('reports-offline');
  await pressButton(page, t('periods.previous'));
  await capture('reports-offline-error');
});

defineCaptures('reports of a new business without VAT', async ({ page, language, t, capture }) => {
  const account = await TestAccount.create(getApiUrl(), { vatRegistered: false, trn: null });
  await signIn(page, account.email, language);
  await page.route('**/reports/profit-and-loss?*', () => {});
  await page.getByRole('tab', { name: t('common.tabs.reports') }).click();
  await capture('reports-loading');

  await page.unrouteAll();
  await pressButton(page, t('periods.previous'));
  await page.getByText(t('reports.empty.title')).waitFor();
  await capture('reports-empty');
});
