import { test } from '@playwright/test';

import { openApp, restartApp, setDevSettings } from '../support/app';
import { captureScreen, captureSizes, captureThemes } from '../support/screenshots';

test('paywall purchase', async ({ page }) => {
  await openApp(page, { path: '/paywall' });
  await captureSizes(page, 'paywall');
  await page.getByRole('button', { name: 'Restore' }).click();
  await captureScreen(page, 'paywall-nothing-to-restore');
  for (const purchaseOutcome of ['cancelled', 'pending', 'failed', 'purchased'] as const) {
    await setDevSettings(page, { purchaseOutcome });
    await page.getByRole('button', { name: 'Buy' }).click();
    await captureScreen(page, `paywall-${purchaseOutcome}`);
  }
});

test('paywall of a subscriber', async ({ page }) => {
  await openApp(page, { path: '/paywall', premium: true });
  await captureThemes(page, 'paywall-subscribed');
});

test('paywall without plans', async ({ page }) => {
  await openApp(page, { path: '/paywall', devSettings: { billingOffline: true } });
  await captureScreen(page, 'paywall-offline');
  await setDevSettings(page, { billingOffline: false, plansAvailable: false });
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureScreen(page, 'paywall-unavailable');
});

test('locked screen', async ({ page }) => {
  await openApp(page, { path: '/theme' });
  await captureSizes(page, 'gate');
  await setDevSettings(page, { subscription: { productId: 'premium_monthly', expiresAt: 0 } });
  await restartApp(page);
  await captureScreen(page, 'gate-lapsed');
});

for (const name of ['privacy', 'terms']) {
  test(`${name} page`, async ({ page }) => {
    await openApp(page, { path: `/${name}` });
    await captureScreen(page, name);
  });
}
