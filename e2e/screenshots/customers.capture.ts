import { defineCaptures } from '../support/capture';
import { signIn } from '../support/fixtures';
import { createOverflowAccount, LONG_NAME } from '../support/overflow-account';

defineCaptures('customers', async ({ page, language, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).last().click();
  await signIn(page, 'consultant@example.com', language);
  await pressButton(t('common.seeAll'));
  await capture('customers-owing');

  await page.getByRole('radio', { name: t('customers.filters.archived') }).click();
  await capture('customers-archived');

  await page.getByRole('radio', { name: t('customers.filters.all') }).click();
  await capture('customers');

  await pressButton('Palm Court Clinic');
  await capture('customer');

  await pressButton(t('common.moreActions'));
  await capture('customer-menu');

  await pressButton(t('customers.edit'));
  await capture('customer-editor');

  await pressButton(t('common.close'));
  await pressButton(t('customers.detail.statement'));
  await pressButton(t('periods.previous'));
  await capture('customer-statement');

  await pressButton(t('customers.statement.preview'));
  await page.locator('iframe').waitFor();
  await capture('customer-statement-preview');

  await pressButton(t('common.close'));
  await pressButton(`${t('periods.title')}, `);
  await page.getByRole('radio', { name: t('periods.custom') }).click();
  await capture('customer-statement-period');
});

defineCaptures('customers with long content', async ({ page, language, t, capture }) => {
  await signIn(page, (await createOverflowAccount()).email, language);
  await page.getByRole('button', { name: LONG_NAME }).click();
  await capture('customer-long');

  await page.getByRole('button', { name: t('customers.detail.remind'), exact: true }).click();
  await capture('customer-reminder');
});

defineCaptures('customers without records', async ({ page, language, t, capture }) => {
  await signIn(page, 'empty@example.com', language);
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await page.getByRole('button', { name: t('more.customers.subtitle') }).click();
  await capture('customers-empty');

  await page.getByRole('button', { name: t('customers.create') }).click();
  await page.getByLabel(t('fields.phone'), { exact: true }).fill('12');
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await capture('customer-editor-errors');
});
