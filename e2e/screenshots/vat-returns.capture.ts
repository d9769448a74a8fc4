import { TestAccount } from '@test/test-account';

import { defineCaptures } from '../support/capture';
import { createExpense } from '../support/expenses';
import { getApiUrl, signIn } from '../support/fixtures';
import { LONG_NAME } from '../support/overflow-account';
import { scrollToTop } from '../support/scroll';
import { fileReturn, getQuarter, issueSale } from '../support/vat-returns';

defineCaptures('vat returns of a year', async ({ page, language, t, capture }) => {
  await signIn(page, 'consultant@example.com', language);
  await page.goto('/vat-returns');
  await page.getByText(t('vatReturn.filedPeriods')).first().waitFor();
  await capture('vat-periods');

  await page.goto(`/vat-returns/${getQuarter(-1).startDate}`);
  await page.getByText(t('vatReturn.copyHint')).waitFor();
  await capture('vat-return');
  await scrollToTop(page.getByText(t('vatReturn.copyHint')));
  await capture('vat-return-sales');
  await scrollToTop(page.getByText('Zero-rated supplies'));
  await capture('vat-return-totals');
  await scrollToTop(page.getByText('Total inputs'));
  await capture('vat-return-net');
  await page.getByRole('button', { name: /Dubai/ }).click();
  await page.getByRole('radiogroup').waitFor();
  await capture('vat-box-documents');
});

defineCaptures('vat return with late entries', async ({ page, language, t, capture }) => {
  const account = await TestAccount.create(getApiUrl());
  const [filedQuarter, lastQuarter] = [getQuarter(-2), getQuarter(-1)];
  await issueSale(account, filedQuarter.startDate, 100000);
  await fileReturn(account, filedQuarter);
  const customerId = await account.createCustomer({ name: LONG_NAME });
  await issueSale(account, filedQuarter.endDate, 2_205_000_000, { customerId });
  await issueSale(account, getQuarter(0).startDate, 50000, { supplyDate: lastQuarter.endDate });
  await createExpense(account, { date: lastQuarter.startDate });
  const clickText = (text: string) => page.getByRole('button', { name: text }).last().click();

  await signIn(page, account.email, language);
  const reminder = page
    .getByText(t('vatReturn.reminder.due'))
    .or(page.getByText(t('vatReturn.reminder.late')));
  await reminder.scrollIntoViewIfNeeded();
  await capture('vat-reminder');
  await reminder.click();
  await page.getByRole('radio', { name: t('common.vatCycle.quarterly_january') }).click();
  await capture('vat-cycle');
  await clickText(t('vatReturn.cycle.confirm'));

  await scrollToTop(page.getByText(t('vatReturn.late.title')));
  await capture('vat-late-entries');
  await clickText(t('vatReturn.late.hint'));
  await page.getByText(t('vatReturn.documents.effect')).waitFor();
  await capture('vat-late-documents');
  await clickText(t('common.back'));
  await clickText(t('vatReturn.attention.noTrn.hint'));
  await capture('vat-attention');
  await clickText(t('common.back'));
  await scrollToTop(page.getByText(t('vatReturn.differences.total'), { exact: true }));
  await capture('vat-differences');

  await clickText(t('vatReturn.file.action'));
  await capture('vat-file');
  await page.context().setOffline(true);
  await clickText(t('vatReturn.file.confirm'));
  await page.getByText(t('vatReturn.file.offline')).waitFor();
  await capture('vat-file-offline');
  await page.context().setOffline(false);
  await clickText(t('vatReturn.file.confirm'));
  await page.getByText(t('vatReturn.frozenNotice')).waitFor();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await scrollToTop(page.getByText(t('vatReturn.toPay')));
  await capture('vat-filed');
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await clickText(t('vatReturn.undo.action'));
  await capture('vat-undo');
});

defineCaptures('vat returns without registration', async ({ page, language, t, capture }) => {
  await signIn(page, 'novat@example.com', language);
  await page.goto('/vat-returns');
  await page.getByText(t('vatReturn.notRegistered.title')).waitFor();
  await capture('vat-not-registered');
});
