import { TestAccount } from '@test/test-account';

import { simulateBilling } from '../support/billing';
import { defineCaptures } from '../support/capture';
import { getApiUrl, getVisibleText, signIn } from '../support/fixtures';
import { getButton, getSheet } from '../support/invoice-screens';

defineCaptures('plans: reaching a limit', async ({ page, language, t, capture }) => {
  const account = await TestAccount.create(getApiUrl());
  const customerId = await account.createCustomer();
  await account.issueInvoices(8);
  await signIn(page, account.email, language);
  await page.getByRole('button', { name: t('plans.seePlans') }).scrollIntoViewIfNeeded();
  await capture('plan-home-near-limit');

  await account.issueInvoices(2);
  await page.goto(`/invoices/edit?customerId=${customerId}`);
  await getVisibleText(page, t('plans.reached.invoices.title')).waitFor();
  await capture('plan-editor-at-limit');

  await getButton(page, t('editor.lines.add')).click();
  await page.getByLabel(t('fields.description'), { exact: true }).fill('Logo design');
  await page.getByLabel(t('fields.unitPrice'), { exact: true }).fill('500');
  await getButton(getSheet(page), t('editor.line.confirmAdd')).click();
  await getButton(page, t('editor.issue')).click();
  await getButton(getSheet(page), t('editor.confirm.action')).click();
  await getVisibleText(page, t('plans.choose')).waitFor();
  await capture('plan-limit');

  await page.getByRole('radio', { name: t('plans.period.annual') }).click();
  await getVisibleText(page, t('plans.comparison.csvExport')).scrollIntoViewIfNeeded();
  await capture('plan-annual');

  const upgradeLabel = t('plans.action.upgrade', { plan: t('plans.names.standard') });
  await simulateBilling(account, { outcome: 'failed' });
  await getButton(page, upgradeLabel).click();
  await getVisibleText(page, t('plans.restore.action')).scrollIntoViewIfNeeded();
  await capture('plan-failed');

  await simulateBilling(account, { outcome: 'requested' });
  await getButton(page, upgradeLabel).click();
  await getVisibleText(page, t('plans.requested.upgradeTitle')).scrollIntoViewIfNeeded();
  await capture('plan-requested');

  await account.setPlan('standard');
  await getVisibleText(page, t('plans.finish.title')).scrollIntoViewIfNeeded();
  await capture('plan-finish');
});

defineCaptures('plans: statuses', async ({ page, language, t, capture }) => {
  const account = await TestAccount.create(getApiUrl());
  await account.issueInvoices(3);
  await signIn(page, account.email, language);
  await page.goto('/plan?limit=csvExport');
  await getVisibleText(page, t('plans.choose')).waitFor();
  await capture('plan-feature');

  await account.setPlan('pro');
  await getVisibleText(page, t('plans.unlimited')).first().waitFor();
  await capture('plan-pro');

  await page.getByRole('radio', { name: t('plans.taglines.free') }).click();
  await getButton(page, t('plans.action.downgrade', { plan: t('plans.names.free') })).click();
  await capture('plan-downgrade');

  await account.setPlan('standard', 'past_due');
  await page.goto('/plan');
  await getVisibleText(page, t('plans.status.past_due')).waitFor();
  await capture('plan-past-due');

  await account.setPlan('standard', 'cancelled');
  await getVisibleText(page, t('plans.status.cancelled')).waitFor();
  await capture('plan-cancelled');

  await page.context().setOffline(true);
  await getButton(page, t('plans.action.renew', { plan: t('plans.names.standard') })).click();
  await capture('plan-offline');
});

defineCaptures('plans: loading and error', async ({ page, language, t, capture }) => {
  await signIn(page, (await TestAccount.create(getApiUrl())).email, language);
  const plansUrl = `${getApiUrl()}/plans`;
  await page.route(plansUrl, () => {});
  await page.goto('/plan');
  await page.getByRole('heading', { name: t('plans.title'), exact: true }).waitFor();
  await capture('plan-loading');

  await page.route(plansUrl, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await getButton(page, t('common.retry')).waitFor();
  await capture('plan-error');
});
