import { TestAccount } from '@test/test-account';

import { type CaptureContext, defineCaptures } from '../support/capture';
import { createExpense } from '../support/expenses';
import { getApiUrl, getVisibleText, signIn } from '../support/fixtures';
import { createOverflowAccount, LONG_NAME } from '../support/overflow-account';
import { fileReturn, getQuarter } from '../support/vat-returns';

const FREE_MONTHLY_EXPENSE_LIMIT = 20;

async function fillExpense({ page, t }: CaptureContext, amountLabel: string): Promise<void> {
  await page.getByLabel(amountLabel, { exact: true }).fill('1250');
  await page.getByRole('button', { name: `${t('expenses.category')}, ` }).click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: t('common.expenseCategory.rent') })
    .click();
}

defineCaptures('expenses', async ({ page, language, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).last().click();
  await signIn(page, 'consultant@example.com', language);
  await page.getByRole('tab', { name: t('common.tabs.expenses') }).click();
  await capture('expenses');

  await page
    .getByRole('img', { name: t('expenses.photo.attached') })
    .first()
    .click();
  await page.getByRole('button', { name: t('expenses.photo.open') }).waitFor();
  await capture('expense-editor');

  await pressButton(t('expenses.photo.open'));
  await capture('expense-photo');

  await pressButton(t('common.close'));
  await pressButton(`${t('expenses.treatment.label')}, `);
  await capture('expense-treatment');

  await pressButton(t('common.close'));
  await pressButton(`${t('expenses.supplier')}, `);
  await capture('expense-supplier-picker');

  await pressButton(t('suppliers.create'));
  await capture('expense-new-supplier');
});

defineCaptures('expenses without records', async ({ page, language, t, capture }) => {
  await signIn(page, 'empty@example.com', language);
  await page.getByRole('tab', { name: t('common.tabs.expenses') }).click();
  await capture('expenses-empty');

  await page
    .getByRole('button', { name: t('expenses.create') })
    .last()
    .click();
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await capture('expense-editor-errors');

  await page.getByRole('button', { name: `${t('expenses.category')}, ` }).click();
  await capture('expense-category');
});

defineCaptures('expenses with long content', async ({ page, language, t, capture }) => {
  await signIn(page, (await createOverflowAccount()).email, language);
  await page.getByRole('tab', { name: t('common.tabs.expenses') }).click();
  await capture('expenses-long');

  await page.getByRole('searchbox').fill('zzz');
  await capture('expenses-no-match');
  await page.getByRole('searchbox').clear();

  await page.getByRole('button', { name: LONG_NAME }).last().click();
  await page.getByLabel(t('expenses.vat'), { exact: true }).fill('1000000');
  await page.getByText(t('expenses.totalPaid')).scrollIntoViewIfNeeded();
  await capture('expense-editor-long');
});

defineCaptures('expenses in a filed return', async ({ page, language, t, capture }) => {
  const account = await TestAccount.create(getApiUrl());
  await createExpense(account, { date: getQuarter(-1).startDate, note: 'Toner' });
  await fileReturn(account, getQuarter(-1));
  await signIn(page, account.email, language);
  await page.getByRole('tab', { name: t('common.tabs.expenses') }).click();
  await page.getByRole('button', { name: 'Toner' }).click();
  await capture('expense-filed');

  await page.evaluate(() => localStorage.setItem('dirhami.dev.photoPermission', 'denied'));
  await page.getByRole('button', { name: t('expenses.photo.add') }).click();
  await page.getByRole('button', { name: t('photos.source.camera'), exact: true }).click();
  await capture('expense-camera-denied');
});

defineCaptures('expenses at the Free limit, without VAT', async (context) => {
  const { page, language, t, capture } = context;
  const pressButton = (name: string) => page.getByRole('button', { name }).last().click();
  const account = await TestAccount.create(getApiUrl(), { vatRegistered: false, trn: null });
  await Promise.all(
    Array.from({ length: FREE_MONTHLY_EXPENSE_LIMIT }, () =>
      createExpense(account, { vatFils: 0, vatTreatment: 'blocked' }),
    ),
  );
  await signIn(page, account.email, language);
  await page.getByRole('tab', { name: t('common.tabs.expenses') }).click();
  await pressButton(t('expenses.create'));
  await getVisibleText(page, t('plans.reached.expenses.title')).waitFor();
  await fillExpense(context, t('fields.amount'));
  await capture('expense-editor-at-limit');

  await page.context().setOffline(true);
  await pressButton(t('common.save'));
  await getVisibleText(page, t('syncStatus.pending')).waitFor();
  await capture('expenses-pending');

  await page.context().setOffline(false);
  await getVisibleText(page, t('syncStatus.rejected')).waitFor();
  await capture('expenses-rejected');

  await getVisibleText(page, t('syncStatus.rejected')).click();
  await capture('expense-editor-rejected');
});
