import type { Locator } from '@playwright/test';

/** Brings the first match to the top of its scroll view. */
export function scrollToTop(locator: Locator): Promise<void> {
  return locator.first().evaluate((element) => element.scrollIntoView({ block: 'start' }));
}
