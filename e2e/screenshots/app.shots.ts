import { test } from '@playwright/test';

import { openApp, setDevSettings } from '../support/app';
import { captureScreen } from '../support/screenshots';

test('database failure', async ({ page }) => {
  await openApp(page, { devSettings: { failDatabaseOpen: true } });
  await captureScreen(page, 'app-database-failure');
});

test('write failure', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await setDevSettings(page, { failWrites: true });
  await page.getByRole('switch', { name: 'Long breaks' }).click();
  await captureScreen(page, 'app-write-failure');
});

test('unknown link', async ({ page }) => {
  await openApp(page, { path: '/unknown' });
  await captureScreen(page, 'app-unknown-link');
});

test('toast above the mini timer', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Start' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await page.getByText(/no active subscription/).waitFor();
  await captureScreen(page, 'app-toast');
});

test('route error', async ({ page }) => {
  await openApp(page, { history: 20 });
  // History then throws as it renders its first time of day.
  await page.evaluate(() => Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'format'));
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'app-route-error');
});
