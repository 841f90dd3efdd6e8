import { expect, test } from '@playwright/test';

import { buildSession } from '@test/factories';

import { openApp } from './support/app';
import { receiveFile } from './support/files';

const now = '2026-03-04T10:00Z';

test('acceptance 6: a session from 40 days ago appears after a purchase', async ({ page }) => {
  const sessions = [buildSession('2026-01-23T09:00Z', 25, { note: 'Forty days ago' })];
  await openApp(page, { path: '/history', now, sessions });
  await expect(page.getByText('See your full history')).toBeVisible();
  await expect(page.getByText('Forty days ago')).toBeHidden();

  for (const name of ['See Premium', /Buy/, 'Done']) {
    await page.getByRole('button', { name }).click();
  }

  await expect(page.getByText('Forty days ago')).toBeVisible();
});

test('acceptance 8: the CSV of a week with 3 sessions has their minutes', async ({ page }) => {
  const sessions = [25, 12.5, 50].map((minutes, index) =>
    buildSession(`2026-03-0${index + 2}T08:00Z`, minutes),
  );
  await openApp(page, { path: '/export', now, premium: true, sessions });
  await page.getByRole('button', { name: 'This week' }).click();
  const { content } = await receiveFile(page, 'Export CSV');

  const lines = content.trim().split('\r\n');
  expect(lines.map((line) => line.split(',')[5])).toEqual(['actual_min', '25', '12.5', '50']);
});

test('scrolling History loads pages down to the oldest session', async ({ page }) => {
  const sessions = [buildSession('2025-06-01T09:00Z', 25, { note: 'The first one' })];
  await openApp(page, { path: '/history', now, premium: true, history: 200, sessions });

  await expect(async () => {
    await page.getByTestId('history-list').evaluate((list) => list.scrollBy(0, list.scrollHeight));
    await expect(page.getByText('The first one')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
