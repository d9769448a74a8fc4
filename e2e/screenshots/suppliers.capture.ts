import { defineCaptures } from '../support/capture';
import { signIn } from '../support/fixtures';

defineCaptures('suppliers', async ({ page, language, t, capture }) => {
  await signIn(page, 'consultant@example.com', language);
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await page.getByRole('button', { name: t('more.suppliers.subtitle') }).click();
  await capture('suppliers');

  await page.getByRole('button', { name: t('suppliers.create') }).click();
  await capture('supplier-editor');
});
