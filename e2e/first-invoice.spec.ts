import { type Language, LANGUAGES } from '@/i18n/language';
import { translators } from '@/i18n/translator';
import { createEmailAddress } from '@test/test-account';

import { expect, getVisibleText, signIn, test } from './support/fixtures';
import { getSheet, readSharedMessage } from './support/invoice-screens';

const TRADE_NAMES: Record<Language, string> = { en: 'Noor Studio', ar: 'استوديو نور' };

for (const language of LANGUAGES) {
  test.describe(language, () => {
    test.use({ locale: `${language}-AE` });

    test('check 1: a new owner issues a first invoice and gets its receipt', async ({ page }) => {
      const { t } = translators[language];
      const clickButton = (name: string) => page.getByRole('button', { name }).last().click();
      const fillField = (label: string, text: string) =>
        page.getByLabel(label, { exact: true }).fill(text);
      const getFigure = (name: string) => page.getByRole('group', { name });

      await test.step('sign in and set up the business', async () => {
        await signIn(page, createEmailAddress(), language);
        await fillField(t('business.tradeName'), TRADE_NAMES[language]);
        await fillField(t('fields.trn'), '187654321400003');
        await clickButton(t('business.emirate'));
        await page.getByRole('radio', { name: t('common.emirate.dubai') }).click();
        await fillField(t('fields.address'), 'Office 12, Al Quoz 1');
        await clickButton(t('business.onboarding.submit'));
        await expect(getVisibleText(page, t('home.empty.title'))).toBeVisible();
      });

      await test.step('enter 2 × AED 100', async () => {
        await clickButton(t('home.newInvoice'));
        await clickButton(t('editor.lines.add'));
        await fillField(t('fields.description'), 'Consultation');
        await fillField(t('editor.line.quantity'), '2');
        await fillField(t('fields.unitPrice'), '100');
        await clickButton(t('editor.line.confirmAdd'));
        await expect(getFigure(t('editor.totals.subtotal'))).toContainText('AED 200.00');
        await expect(getFigure(t('editor.totals.standardVat'))).toContainText('AED 10.00');
        await expect(getFigure(t('editor.totals.total')).last()).toContainText('AED 210.00');
      });

      await test.step('issue it and see its PDF', async () => {
        await clickButton(t('editor.issue'));
        await clickButton(t('editor.confirm.action'));
        await expect(getSheet(page)).toContainText('INV-00001');
        await clickButton(t('common.done'));
        const preview = page.frameLocator('iframe').locator('body');
        await expect(preview).toContainText('INV-00001');
        await expect(preview).toContainText(TRADE_NAMES[language]);
        await expect(preview).toContainText('187654321400003');
      });

      await test.step('record AED 100 and send the receipt', async () => {
        await clickButton(t('payments.record'));
        await fillField(t('payments.amount'), '100');
        await clickButton(t('payments.save'));
        await expect(getSheet(page)).toContainText('AED 110.00');
        await clickButton(t('payments.receipt.sendOnWhatsApp'));
        expect((await readSharedMessage(page)).fileName).toBe('RCT-00001.pdf');
      });
    });
  });
}
