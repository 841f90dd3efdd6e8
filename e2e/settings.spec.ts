import { expect, test } from '@playwright/test';

import { openApp, restartApp } from './support/app';

test('acceptance 2: a focus length of 70 clamps to 60 and survives a restart', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  const focusInput = page.getByRole('textbox', { name: 'Focus' });
  await focusInput.fill('70');
  await focusInput.press('Enter');
  await expect(focusInput).toHaveValue('60');
  await expect(page.getByText('From 5 to 60 minutes')).toBeVisible();

  await page.getByRole('tab', { name: 'Timer' }).click();
  await expect(page.getByTestId('timer-clock')).toHaveText('60:00');
  await restartApp(page);
  await expect(page.getByTestId('timer-clock')).toHaveText('60:00');
});

test('Delete all data leaves a fresh install', async ({ page }) => {
  await openApp(page, { path: '/settings', history: 20 });
  await page.getByRole('button', { name: 'Delete all data' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText(/No sessions yet/)).toBeVisible();
});
