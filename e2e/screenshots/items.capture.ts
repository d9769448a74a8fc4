import { defineCaptures } from '../support/capture';
import { signIn } from '../support/fixtures';

defineCaptures('items', async ({ page, language, t, capture }) => {
  await signIn(page, 'consultant@example.com', language);
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await capture('more');

  await page.getByRole('button', { name: t('more.items.subtitle') }).click();
  await capture('items');

  await page.getByRole('searchbox').fill('zzz');
  await capture('items-no-match');

  await page.getByRole('button', { name: t('items.create') }).click();
  await page.getByLabel(t('fields.unitPrice')).fill('12.345');
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await capture('item-editor-errors');

  await page.getByRole('button', { name: t('common.close') }).click();
  await capture('discard-changes');
});
