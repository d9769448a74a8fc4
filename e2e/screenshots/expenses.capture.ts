import { defineCaptures } from '../support/capture';
import { signIn } from '../support/fixtures';
import { createOverflowAccount, LONG_NAME } from '../support/overflow-account';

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

  await page.getByRole('button', { name: LONG_NAME }).last().click();
  await page.getByLabel(t('expenses.vat'), { exact: true }).fill('1000000');
  await page.getByText(t('expenses.totalPaid')).scrollIntoViewIfNeeded();
  await capture('expense-editor-long');
});
