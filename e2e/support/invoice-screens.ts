import type { Locator, Page } from '@playwright/test';

import type { SharedMessage } from '../../dev/services/browser/sharing';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** The sheet in front. */
export function getSheet(page: Page): Locator {
  return page.getByRole('dialog').last();
}

/** Opens an invoice from the Invoices tab, in an app whose language is English. */
export async function openInvoice(page: Page, number = 'INV-00001'): Promise<void> {
  await page.getByRole('tab', { name: 'Invoices' }).click();
  await getButton(page, new RegExp(number)).click();
  await page.getByRole('heading', { name: number }).waitFor();
}

export async function selectInvoiceAction(page: Page, label: string): Promise<void> {
  await getButton(page, 'More actions').click();
  await getSheet(page).getByRole('button', { name: label }).click();
}

/** Waits for the share at `index`, counted from the page's load. */
export async function readSharedMessage(page: Page, index = 0): Promise<SharedMessage> {
  const handle = await page.waitForFunction(
    (messageIndex) => window.dirhamiSharedMessages[messageIndex],
    index,
  );
  return (await handle.jsonValue())!;
}
