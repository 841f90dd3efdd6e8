import { expect, test } from '@playwright/test';

import { openApp, restartApp } from './support/app';

const now = '2026-03-04T10:00Z';

test('acceptance 1: a default focus completes into History and a 5:00 break starts', async ({
  page,
}) => {
  await openApp(page, { now });
  const clock = page.getByTestId('timer-clock');
  await expect(clock).toHaveText('25:00');

  await page.getByRole('button', { name: 'Start focus' }).click();
  await expect(clock).toHaveText(/^24:/);
  await page.clock.fastForward('25:00');
  await expect(page.getByRole('heading', { name: 'Break, Cycle 1' })).toBeVisible();
  await expect(page.getByText(/^Ends at 10:30/)).toBeVisible();

  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: /25 of 25 min, Completed/ })).toBeVisible();
});

test('dragging the ring sets a focus length that survives a restart', async ({ page }) => {
  await openApp(page, { now });
  const { x, y, width, height } = (await page.getByRole('slider').boundingBox())!;
  await page.mouse.move(x + width / 2, y + height - 20);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByLabel('Focus', { exact: true })).toHaveValue('45');

  await restartApp(page);
  await page.getByRole('tab', { name: 'Timer' }).click();
  await expect(page.getByTestId('timer-clock')).toHaveText('45:00');
});

test('a double tap on Stop leaves its dialog open', async ({ page }) => {
  await openApp(page, { now });
  await page.getByRole('button', { name: 'Start focus' }).click();
  await page.getByRole('button', { name: 'Stop', exact: true }).dblclick({ delay: 60 });

  await expect(page.getByRole('alertdialog', { name: 'Stop this focus?' })).toBeVisible();
});

test('the dial stays where it is from idle to a break', async ({ page }) => {
  await openApp(page, { now });
  const idleBox = await page.getByRole('slider').boundingBox();
  await page.getByRole('button', { name: 'Start focus' }).click();
  await page.getByRole('button', { name: 'Pause' }).waitFor();
  await page.clock.fastForward('26:00');
  await page.getByRole('button', { name: 'Add note' }).waitFor();

  expect(await page.getByRole('timer').boundingBox()).toEqual(idleBox);
});
