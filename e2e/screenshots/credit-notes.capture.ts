import { TestAccount } from '@test/test-account';

import { defineCaptures } from '../support/capture';
import { getApiUrl, signIn } from '../support/fixtures';
import { getButton, getSheet } from '../support/invoice-screens';
import { issueLargeInvoice } from '../support/large-invoice';

defineCaptures('credit notes', async ({ page, language, t, capture }) => {
  const account = await TestAccount.create(getApiUrl());
  const invoice = await issueLargeInvoice(account);
  await account.recordPayment(invoice.id, 2_000_000_000);
  await signIn(page, account.email, language);
  await page.goto('/credit-notes');
  await page.getByText(t('creditNotes.empty.title')).waitFor();
  await capture('credit-notes-empty');

  await getButton(page, t('creditNotes.empty.action')).click();
  await getButton(page, /INV-00001/).click();
  await getButton(page, t('common.moreActions')).click();
  await getSheet(page)
    .getByRole('button', { name: t('invoices.creditHint') })
    .click();
  await capture('credit-note-editor');

  await page.getByRole('radio', { name: t('creditNotes.scope.lines') }).click();
  await page.getByRole('checkbox').first().click();
  await page.getByRole('textbox', { name: t('creditNotes.line.quantity') }).fill('1');
  await capture('credit-note-editor-lines');

  await page.getByRole('radio', { name: t('creditNotes.reasons.goods_returned') }).click();
  await getButton(page, t('creditNotes.issue')).click();
  await capture('credit-note-confirm');

  await getButton(getSheet(page), t('creditNotes.issue')).click();
  await getButton(page, t('common.done')).waitFor();
  await capture('credit-note-sheet');

  await getButton(page, t('common.done')).click();
  await capture('credit-note-invoice');

  await getButton(page, /CN-00001/).click();
  await capture('credit-note');

  await page.goto('/credit-notes');
  await getButton(page, /CN-00001/).waitFor();
  await capture('credit-notes');
});
