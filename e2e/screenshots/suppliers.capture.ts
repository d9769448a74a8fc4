import { defineCaptures } from '../support/capture';
import { signIn } from '../support/fixtures';

defineCaptures('suppliers', async ({ page, language, t, capture }) => {
  await signIn(page, 'consultant@example.com', language);
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await page.getByRole('button', { name: t('more.suppliers.subtitle') }).click();
  await capture('suppliers');

  await page.getByRole('searchbox').fill('zzz');
  await capture('suppliers-no-match');

  await page.getByRole('button', { name: t('suppliers.create') }).click();
  await capture('supplier-editor');

  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await capture('supplier-editor-errors');
});

defineCaptures('suppliers without records', async ({ page, language, t, capture }) => {
  await signIn(page, 'empty@example.com', language);
  await page.goto('/suppliers');
  await page.getByText(t('suppliers.empty.title')).waitFor();
  await capture('suppliers-empty');
});
