import type { Page } from '@playwright/test';

import { translators } from '@/i18n/translator';
import { createEmailAddress, TestAccount } from '@test/test-account';

import { expect, getApiUrl, getVisibleText, signIn, test } from './support/fixtures';
import { chooseLogo } from './support/logo';

async function fillEssentials(page: Page) {
  await page.getByLabel('Trade name', { exact: true }).fill('Noor Studio');
  await page.getByLabel('TRN').fill('187 654 321 400 003');
  await page.getByRole('button', { name: 'Emirate' }).click();
  await page.getByRole('radio', { name: 'Sharjah' }).click();
  await page.getByLabel('Address').fill('Shop 4, Al Majaz 2');
}

async function readBusiness(account: TestAccount) {
  return (await account.sendRequest('GET', '/changes?cursor=0')).business;
}

test('check 2: a 14-digit TRN blocks saving the business profile', async ({ page, account }) => {
  await signIn(page, account.email);
  await page.goto('/settings/business/edit');

  await page.getByLabel('TRN').fill('18765432140000');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getVisibleText(page, 'TRN must be 15 digits.')).toBeInViewport();
  expect(await readBusiness(account)).toMatchObject({ trn: '187654321400003' });
});

test('onboarding saves the logo, numbering and design, and leads to Home', async ({ page }) => {
  const account = await TestAccount.signIn(getApiUrl(), createEmailAddress());
  await signIn(page, account.email);
  await fillEssentials(page);
  await page.getByRole('button', { name: 'Add logo' }).click();
  await chooseLogo(page, translators.en.t);
  await page.getByRole('button', { name: 'Numbering, design' }).click();
  await page.getByLabel('Invoice prefix').fill('NS');
  await page.getByLabel('First number').fill('42');
  await expect(getVisibleText(page, 'NS-00042')).toBeVisible();
  await page.getByRole('button', { name: 'Invoice design' }).click();
  await page.getByRole('radio', { name: 'Boutique' }).click();

  await page.getByRole('button', { name: 'Start invoicing' }).click();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect
    .poll(() => readBusiness(account))
    .toMatchObject({
      tradeName: 'Noor Studio',
      trn: '187654321400003',
      emirate: 'sharjah',
      logoPath: expect.stringMatching(/^\/media\//),
      invoicePrefix: 'NS',
      nextInvoiceSeq: 42,
      defaultTemplate: 4,
    });
});

test('a business that is not VAT-registered needs only a name and address', async ({ page }) => {
  await signIn(page, createEmailAddress());
  await page.getByRole('button', { name: 'Start invoicing' }).click();
  await expect(getVisibleText(page, 'TRN must be 15 digits.')).toBeVisible();

  await page.getByLabel('Registered for VAT').uncheck();
  await page.getByLabel('Trade name', { exact: true }).fill('Sidra Tutoring');
  await page.getByLabel('Address').fill('Al Nahda, Sharjah');
  await page.getByRole('button', { name: 'Start invoicing' }).click();

  await expect(page.getByRole('tablist')).toBeVisible();
});

test('submitting opens a collapsed section that has an error', async ({ page }) => {
  await signIn(page, createEmailAddress());
  await fillEssentials(page);
  await page.getByRole('button', { name: 'Bank details' }).click();
  await page.getByLabel('IBAN').fill('AE07 0331 2345 6789 0123 457');
  await page.getByRole('button', { name: 'Bank details' }).click();
  await page.getByLabel('Trade name', { exact: true }).scrollIntoViewIfNeeded();

  await page.getByRole('button', { name: 'Start invoicing' }).click();

  await expect(page.getByText('Check the IBAN for a typing mistake.')).toBeInViewport();
});

test('a denied camera is explained, with a way to the settings', async ({ page }) => {
  await signIn(page, createEmailAddress());
  await page.evaluate(() => localStorage.setItem('dirhami.dev.photoPermission', 'denied'));

  await page.getByRole('button', { name: 'Add logo' }).click();
  await page.getByRole('button', { name: 'Take a photo' }).click();

  await expect(page.getByText('Dirhami can’t use the camera')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});
