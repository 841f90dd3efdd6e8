import { expect, test, type Page } from '@playwright/test';

import { buildSession } from '@test/factories';

import { openApp, setDevSettings, type OpenAppOptions } from '../support/app';
import { captureProgress, pickFile } from '../support/files';
import { captureScreen, captureSizes, captureThemes } from '../support/screenshots';

const HEADER = 'Project,Description,Start date,Start time,End date,End time,Duration';
const PROJECTS = ['Thesis', 'Client work', 'Reading', 'Quarterly planning with the board'];
const FIRST_START = Date.parse('2025-02-03T09:10Z');
const FAULTY_ROWS = [
  'Thesis,,2025-12-01,09:00:00,2025-12-01,09:00:20,',
  'Thesis,,2025-12-02,09:00:00,2025-12-02,,',
  'Thesis,,2025-13-03,09:00:00,2025-12-03,09:25:00,',
  'Reading,,2025-12-04,09:00:00,2025-12-04,09:00:05,',
];

function buildTogglCsv(sessionCount: number, intervalMin: number): string {
  const formatTime = (time: number): string =>
    new Date(time).toISOString().slice(0, 19).replace('T', ',');
  const rows = Array.from({ length: sessionCount }, (_item, index) => {
    const start = FIRST_START + index * intervalMin * 60_000;
    const end = start + (index % 3 === 1 ? 50 : 25) * 60_000;
    const note = index === 20 ? 'Notes '.repeat(50) : '';
    return `${PROJECTS[index % PROJECTS.length]},${note},${formatTime(start)},${formatTime(end)},`;
  });
  return [HEADER, ...rows, ...FAULTY_ROWS, ''].join('\n');
}

async function openFile(page: Page, content: string, options?: OpenAppOptions): Promise<void> {
  await openApp(page, { path: '/import', now: '2026-03-04T10:00Z', ...options });
  await pickFile(page, 'Choose a file', { name: 'Toggl_time_entries_2025.csv', content });
}

async function captureWithHeading(
  page: Page,
  heading: string | RegExp,
  name: string,
): Promise<void> {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await captureScreen(page, name);
}

test('start', async ({ page }) => {
  await openApp(page, { path: '/import' });
  await captureSizes(page, 'import');
  await captureThemes(page, 'import');
});

test('preview, skipped rows, failure and done', async ({ page }) => {
  await openFile(page, buildTogglCsv(1204, 390), { sessions: [buildSession(FIRST_START)] });
  await expect(page.getByText('Toggl Track export')).toBeVisible();
  await captureSizes(page, 'import-preview');
  await page.getByRole('button', { name: 'Choose another file' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-preview-end');

  await page.getByRole('button', { name: /Unreadable values/ }).click();
  await captureScreen(page, 'import-skipped-rows');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await setDevSettings(page, { failWrites: true });
  await page.getByRole('button', { name: /^Import \d/ }).click();
  await captureWithHeading(page, 'Import didn’t finish', 'import-failed');
  await setDevSettings(page, { failWrites: false });
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureWithHeading(page, /sessions imported/, 'import-done');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(page.getByText('Last import')).toBeVisible();
  await captureScreen(page, 'import-last');
});

test('dark preview', async ({ page }) => {
  await openFile(page, buildTogglCsv(1204, 390), { premium: true, theme: 'dark' });
  await captureWithHeading(page, '1,204 sessions', 'import-preview-dark');
});

test('progress', async ({ page }) => {
  await openFile(page, buildTogglCsv(150_000, 2));
  await captureProgress(page, 'import-progress');
});

test('date order, nothing to import and refused files', async ({ page }) => {
  await openFile(page, `${HEADER}\nThesis,,03/04/2025,09:00,03/04/2025,08:25,\n`);
  await captureWithHeading(page, /Which day/, 'import-date-order');
  await page.getByRole('button', { name: /Day first/ }).click();
  await captureWithHeading(page, 'Nothing to import', 'import-nothing');

  await pickFile(page, 'Choose another file', {
    name: 'people.csv',
    content: 'name,age\nAda,36\n',
  });
  await captureWithHeading(page, 'Can’t import this file', 'import-unsupported');
  await pickFile(page, 'Choose another file', {
    name: 'a.json',
    content: '{"format":"marzano-backup"}',
  });
  await captureWithHeading(page, 'This is a backup', 'import-backup-picked');
});
