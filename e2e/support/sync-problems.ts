import type { Page } from '@playwright/test';

import type { ChangePage } from '@/api/schema';
import type { Translate } from '@/i18n/translator';

import { getApiUrl } from './api-url';
import { getButton, getSheet } from './invoice-screens';

const RESTORED_EPOCH = '00000000-0000-4000-8000-000000000001';

/** Restarts the app against a change feed that has a new epoch, and no invoices or payments. */
export async function simulateDatabaseRestore(page: Page): Promise<void> {
  await page.route(`${getApiUrl()}/changes?*`, async (route) => {
    const response = await route.fetch();
    const changePage: ChangePage = await response.json();
    const json = { ...changePage, databaseEpoch: RESTORED_EPOCH, invoices: [], payments: [] };
    await route.fulfill({ response, json });
  });
  await page.reload();
}

/** From Home, goes offline and pays the whole balance of INV-00001. It ends on Home. */
export async function queueOfflinePayment(page: Page, t: Translate): Promise<void> {
  await getButton(page, t('payments.record')).click();
  await page.context().setOffline(true);
  await getButton(page, /INV-00001/).click();
  await getButton(page, t('payments.save')).click();
  await page.getByText(t('payments.queued')).waitFor();
  await getButton(page, t('common.back')).click();
}

export async function discardRejectedChange(page: Page, t: Translate): Promise<void> {
  await getButton(page, t('common.discard')).click();
  await getButton(getSheet(page), t('common.discard')).click();
}
