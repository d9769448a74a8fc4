import { randomUUID } from 'node:crypto';

import { getToday } from '@/domain/dates';
import { TestAccount } from '@test/test-account';

import { defineCaptures } from '../support/capture';
import { getApiUrl, signIn } from '../support/fixtures';
import { getButton, getSheet } from '../support/invoice-screens';
import { issueLargeInvoice } from '../support/large-invoice';

defineCaptures('invoice list', async ({ page, language, t, capture }) => {
  const selectFilter = (label: string) =>
    page.getByRole('radio', { name: new RegExp(`^${label} \\d`) }).click();
  const openFirstRow = (text: string) => page.getByRole('button', { name: text }).first().click();
  await signIn(page, 'consultant@example.com', language);
  await page.getByRole('tab', { name: t('common.tabs.invoices') }).click();
  await capture('invoices');

  await page.getByRole('searchbox').fill('zzz');
  await capture('invoices-no-match');

  await getButton(page, t('common.noMatch.action')).click();
  await selectFilter(t('invoices.unpaid'));
  await capture('invoices-unpaid');

  await selectFilter(t('common.invoiceStatus.partially_paid'));
  await openFirstRow('INV-');
  await page.frameLocator('iframe').getByText('INV-').first().waitFor();
  await capture('invoice');

  await page.getByText(t('invoices.details.firstShared')).scrollIntoViewIfNeeded();
  await capture('invoice-details');

  await getButton(page, t('common.moreActions')).click();
  await capture('invoice-menu');

  await getSheet(page)
    .getByRole('button', { name: t('invoices.void.hint') })
    .click();
  await capture('invoice-void-refused');

  await getButton(getSheet(page), t('common.close')).click();
  await getButton(page, t('common.back')).click();
  await selectFilter(t('common.invoiceStatus.draft'));
  await openFirstRow(t('invoices.noNumber'));
  await capture('invoice-draft');
});

defineCaptures('invoice states', async ({ page, language, t, capture }) => {
  const account = await TestAccount.create(getApiUrl());
  await signIn(page, account.email, language);
  await page.getByRole('tab', { name: t('common.tabs.invoices') }).click();
  await capture('invoices-empty');

  const payment = {
    id: randomUUID(),
    amountFils: 21000,
    date: getToday(),
    method: 'card',
  } as const;
  const paidSale = await account.issueInvoice({ payment });
  const invoice = await issueLargeInvoice(account);
  await account.sendRequest('POST', `/invoices/${invoice.id}/share`);
  await getButton(page, /INV-00002/).waitFor();
  await page.goto(`/invoices/${paidSale.id}?issued=1&receipt=${payment.id}`);
  await getSheet(page).waitFor();
  await capture('invoice-issued-paid');

  await page.goto(`/invoices/${invoice.id}?issued=1`);
  await getSheet(page).waitFor();
  await capture('invoice-issued');

  await getButton(page, t('common.done')).click();
  await getButton(page, t('common.moreActions')).click();
  await getSheet(page)
    .getByRole('button', { name: t('invoices.void.hint') })
    .click();
  await capture('invoice-void-caution');

  await page.context().setOffline(true);
  await getButton(page, t('invoices.void.anyway')).click();
  await capture('invoice-void-queued');

  await page.context().setOffline(false);
  await page.getByText(t('invoices.queued.void')).waitFor({ state: 'hidden' });
  await capture('invoice-void');

  await getButton(page, t('common.moreActions')).click();
  await getSheet(page)
    .getByRole('button', { name: t('invoices.duplicateHint') })
    .click();
  await page.context().setOffline(true);
  await getButton(page, t('editor.issue')).click();
  await getButton(page, t('editor.confirm.action')).click();
  await page.getByText(t('invoices.queued.issueMessage')).waitFor();
  await capture('invoice-issue-queued');

  await getButton(page, t('common.back')).click();
  await getButton(page, t('common.back')).click();
  await page.getByRole('tab', { name: t('common.tabs.invoices') }).click();
  await capture('invoices-offline');
});
