import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Translate } from '@/i18n/translator';

const LOGO_PATH = path.resolve(__dirname, '../../assets/icon.png');

/** Picks an image from the library, in the open photo source sheet. */
export async function chooseLogo(page: Page, t: Translate): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('photos.source.library') }).click();
  await (await fileChooser).setFiles(LOGO_PATH);
  await page.getByRole('button', { name: t('business.logo.change') }).waitFor();
}
