import { test } from '@playwright/test';

import { buildSession, buildTag } from '@test/factories';

import { openApp } from '../support/app';
import { captureScreen, captureSizes, captureThemes } from '../support/screenshots';

const options = { path: '/export', now: '2026-03-25T18:00Z', premium: true };

test('export', async ({ page }) => {
  await openApp(page, { ...options, history: 300 });
  await captureSizes(page, 'export');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  await page.getByText('Export finished').waitFor();
  await captureScreen(page, 'export-done');
  await page.evaluate(() => (window.open = () => null));
  await page.getByRole('radio', { name: 'PDF' }).click();
  await page.getByRole('button', { name: 'Export PDF' }).click();
  await captureScreen(page, 'export-failed');
  await page.getByLabel('To', { exact: true }).fill('2025-06-01');
  await captureScreen(page, 'export-nothing');
  await captureThemes(page, 'export');
});

test('export in progress', async ({ page }) => {
  await openApp(page, { ...options, history: 6000 });
  await page.getByRole('button', { name: 'All time' }).click();
  await page.getByRole('radio', { name: 'PDF' }).click();
  await page.getByText('6,000 sessions').waitFor();
  // The export waits for a timer after each chunk, so a paused clock holds it there.
  await page.clock.pauseAt('2026-03-25T19:00Z');
  await page.getByRole('button', { name: 'Export PDF' }).click();
  await captureScreen(page, 'export-progress');
});

const tag = buildTag('学习 & <b>R&D</b>');
const SMALL_HISTORY = {
  tags: [tag],
  sessions: [
    buildSession('2026-03-23T09:00Z', 50, { tagId: tag.id, note: '<script>alert(1)</script>' }),
    buildSession('2026-03-23T14:00Z', 12.5, { status: 'abandoned', note: 'x'.repeat(200) }),
    buildSession('2026-03-25T10:30Z', 25, { tagId: tag.id, note: 'Call, "notes"\nand follow-up' }),
  ],
};

for (const [sessionCount, history] of [
  [3, SMALL_HISTORY],
  [300, { history: 300 }],
  [6000, { history: 6000 }],
] as const) {
  test(`report of ${sessionCount} sessions`, async ({ page }) => {
    await page.context().addInitScript(() => (window.print = () => {}));
    await openApp(page, { ...options, ...history });
    await page.getByRole('button', { name: 'All time' }).click();
    await page.getByRole('radio', { name: 'PDF' }).click();
    const popup = page.waitForEvent('popup');
    await page.getByRole('button', { name: 'Export PDF' }).click();
    const report = await popup;
    await report.waitForLoadState();
    await report.pdf({ path: `screenshots/reports/${sessionCount}.pdf`, preferCSSPageSize: true });
  });
}
