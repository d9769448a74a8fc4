import { defineCaptures } from '../support/capture';
import { signIn } from '../support/fixtures';
import { createOverflowAccount } from '../support/overflow-account';

defineCaptures('home', async ({ page, language, t, capture }) => {
  await signIn(page, 'consultant@example.com', language);
  await page.waitForLoadState('networkidle');
  await capture('home');

  await page.getByText(t('home.whoOwesYou')).hover();
  await page.mouse.wheel(0, 2000);
  await capture('home-scrolled');

  await page.context().setOffline(true);
  await page.mouse.wheel(0, -2000);
  await capture('home-offline');
});

defineCaptures('home without records', async ({ page, language, capture }) => {
  await signIn(page, 'empty@example.com', language);
  await capture('home-empty');
});

defineCaptures('home with long content', async ({ page, language, capture }) => {
  await signIn(page, (await createOverflowAccount()).email, language);
  await page.waitForLoadState('networkidle');
  await capture('home-long');
});
