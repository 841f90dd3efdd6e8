import { test } from '@playwright/test';

import { openApp } from '../support/app';
import { RoutedServer } from '../support/routedServer';
import { captureScreen, captureSizes, captureThemes } from '../support/screenshots';
import { pressButton, signIn } from '../support/syncFlows';

test('settings of a free user', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await page.getByRole('textbox', { name: 'Focus' }).fill('70');
  await page.keyboard.press('Enter');
  await captureSizes(page, 'settings-clamped');
  await page.getByRole('button', { name: 'Import' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-locked');
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await captureScreen(page, 'settings-nothing-to-restore');
  await page.getByRole('button', { name: 'Week starts on' }).click();
  await captureScreen(page, 'settings-week-start');
});

test('settings of a premium user', async ({ page }) => {
  const settings = { longBreakOn: true, warningOn: true };
  await openApp(page, { path: '/settings', premium: true, history: 20, settings });
  await captureSizes(page, 'settings');
  await captureThemes(page, 'settings');
});

test('theme picker', async ({ page }) => {
  await openApp(page, { path: '/theme', premium: true });
  await captureSizes(page, 'theme');
  for (const name of ['Dark', 'Sepia', 'Midnight', 'Forest']) {
    await page.getByRole('radio', { name }).click();
    await captureScreen(page, `theme-${name.toLowerCase()}`);
  }
});

test('delete all data', async ({ page }) => {
  await openApp(page, { path: '/delete-data' });
  await captureSizes(page, 'delete-data');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureScreen(page, 'delete-data-confirmed');
});

test('delete all data while signed in', async ({ page }) => {
  const server = new RoutedServer();
  await server.openApp(page, { path: '/sync', premium: true });
  await pressButton(page, 'Sign in to sync');
  await signIn(page, server);
  await page.goto('/delete-data');
  await page.getByRole('switch', { name: 'Also delete my account' }).click();
  await captureScreen(page, 'delete-data-signed-in');
});
