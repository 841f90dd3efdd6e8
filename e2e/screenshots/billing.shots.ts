import { expect, test } from '@playwright/test';

import { openApp, restartApp, setDevSettings } from '../support/app';
import { captureScreen, captureSizes, captureThemes } from '../support/screenshots';
import { interceptDatabase } from './interceptDatabase';

test('paywall purchase', async ({ page }) => {
  await openApp(page, { path: '/paywall' });
  await captureSizes(page, 'paywall');
  await page.getByRole('button', { name: 'Restore' }).click();
  await captureScreen(page, 'paywall-nothing-to-restore');
  for (const purchaseOutcome of ['cancelled', 'pending', 'failed', 'purchased'] as const) {
    await setDevSettings(page, { purchaseOutcome });
    await page.getByRole('button', { name: 'Buy' }).click();
    const capture = purchaseOutcome === 'pending' ? captureSizes : captureScreen;
    await capture(page, `paywall-${purchaseOutcome}`);
  }
});

test('paywall loading', async ({ page }) => {
  await openApp(page, { now: '2026-03-27T16:00Z' });
  const lockedChip = page.getByRole('button', { name: 'Tags, Premium' });
  await expect(lockedChip).toBeVisible();
  // A query delivers its result on a timer, so a paused clock keeps it loading.
  await page.clock.pauseAt('2026-03-27T17:00Z');
  await lockedChip.click();
  await expect(page.getByText('Getting prices…')).toBeVisible();
  await captureScreen(page, 'paywall-loading');
});

test('paywall purchasing', async ({ page }) => {
  await openApp(page, { path: '/paywall' });
  const buyButton = page.getByRole('button', { name: 'Buy' });
  await expect(buyButton).toBeVisible();
  await interceptDatabase(page, 'stall');
  await buyButton.click();
  await expect(page.getByText('Waiting for the store…')).toBeVisible();
  await captureScreen(page, 'paywall-purchasing');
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
