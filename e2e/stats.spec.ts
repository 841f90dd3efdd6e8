import { expect, test } from '@playwright/test';

import { buildSession } from '@test/factories';

import { openApp } from './support/app';

const OPTIONS = {
  now: '2026-03-27T16:00Z',
  premium: true,
  sessions: [buildSession('2026-03-24T12:00Z', 40), buildSession('2026-03-27T09:00Z', 50)],
};

test('a drag across the chart selects the bar on which it ends', async ({ page }) => {
  await openApp(page, { ...OPTIONS, path: '/stats' });
  const startBar = page.getByRole('button', { name: /^Friday/ });
  await startBar.dragTo(page.getByRole('button', { name: /^Tuesday/ }), { steps: 8 });
  await expect(page.getByText('Tuesday · 40 min · 1 session')).toBeVisible();
});

test('a drag across the heatmap selects the cell on which it ends', async ({ page }) => {
  await openApp(page, { ...OPTIONS, path: '/heatmap' });
  const grid = page.getByRole('slider');
  await expect(page.getByText('50 min across 1 session')).toBeVisible();
  const { width, height } = (await grid.boundingBox())!;
  const tuesdayNoon = { x: (1.5 / 7) * width, y: (12.5 / 24) * height };
  await grid.dragTo(grid, { targetPosition: tuesdayNoon, steps: 8 });
  await expect(page.getByText('40 min across 1 session')).toBeVisible();
});
