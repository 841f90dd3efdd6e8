import { expect, test, type Page } from '@playwright/test';

import { openApp } from './support/app';

async function chooseMenuItem(page: Page, role: 'button' | 'switch', name: string): Promise<void> {
  await page.getByRole('button', { name: 'Dev menu' }).click();
  const restart = page.waitForEvent('load');
  await page.getByRole(role, { name }).click();
  await restart;
}

test.beforeEach(({ page }) =>
  openApp(page, { now: '2026-03-04T10:00Z', devSettings: { menuVisible: true } }),
);

test('moving the clock forward advances a running timer', async ({ page }) => {
  await page.getByRole('button', { name: 'Start focus' }).click();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();

  await chooseMenuItem(page, 'button', 'Forward 1 day');

  await expect(page.getByRole('button', { name: 'Start focus' })).toBeVisible();
});

test('denying notifications shows the permission banner', async ({ page }) => {
  await chooseMenuItem(page, 'switch', 'Deny notifications');

  await expect(page.getByText('Notifications are off')).toBeVisible();
});
