import type { Page } from '@playwright/test';

import type { Language } from '@/i18n/language';
import { type Translate, translators } from '@/i18n/translator';

import { test } from './fixtures';

export interface CaptureContext {
  page: Page;
  language: Language;
  t: Translate;
  /** Saves `screenshots/{variant}/{name}.png`. */
  capture(name: string): Promise<void>;
}

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const SETTLE_DELAY_MS = 400;

/**
 * Runs `visitScreens` once for each language, colour scheme and width. The variant, such as
 * `ar-dark-320`, is in the test's title, so `--grep` selects it.
 */
export function defineCaptures(
  title: string,
  visitScreens: (context: CaptureContext) => Promise<void>,
): void {
  for (const language of ['en', 'ar'] as const) {
    for (const colorScheme of ['light', 'dark'] as const) {
      for (const viewport of VIEWPORTS) {
        const variant = `${language}-${colorScheme}-${viewport.width}`;
        test.describe(variant, () => {
          test.use({ locale: `${language}-AE`, colorScheme, viewport, deviceScaleFactor: 2 });
          test(title, ({ page }) =>
            visitScreens({
              page,
              language,
              t: translators[language].t,
              async capture(name) {
                await page.waitForTimeout(SETTLE_DELAY_MS);
                await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
              },
            }),
          );
        });
      }
    }
  }
}
