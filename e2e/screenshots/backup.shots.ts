import { expect, test } from '@playwright/test';

import { openApp, setDevSettings } from '../support/app';
import { captureProgress, pickFile, receiveFile } from '../support/files';
import { captureScreen, captureSizes, captureThemes } from '../support/screenshots';

const NOW = '2026-03-04T18:00Z';

test('start', async ({ page }) => {
  await openApp(page, { path: '/backup', now: NOW, history: 600 });
  await expect(page.getByText('600 sessions')).toBeVisible();
  await captureSizes(page, 'backup');
  await captureThemes(page, 'backup');
});

test('refused files, preview, failure and done', async ({ page, browser }) => {
  const oldPhone = await (await browser.newContext()).newPage();
  await openApp(oldPhone, { path: '/backup', now: NOW, history: 600 });
  const file = await receiveFile(oldPhone, 'Create backup');
  await oldPhone.close();

  async function captureWithText(text: string, name: string): Promise<void> {
    await expect(page.getByText(text).first()).toBeVisible();
    await captureScreen(page, name);
  }

  await openApp(page, { path: '/backup', now: NOW, history: 40, settings: { focusMin: 30 } });
  await pickFile(page, 'Choose a backup', { ...file, content: file.content.slice(0, 5000) });
  await captureWithText('cut off', 'backup-truncated');
  await pickFile(page, 'Choose another file', {
    ...file,
    content: file.content.replace('"version":1', '"version":2'),
  });
  await captureWithText('newer version', 'backup-newer-version');
  await pickFile(page, 'Choose another file', {
    name: 'forest.csv',
    content: 'Start Time,End Time',
  });
  await captureWithText('This is a CSV file', 'backup-csv-picked');

  await pickFile(page, 'Choose another file', file);
  await expect(page.getByRole('heading', { name: '600 sessions' })).toBeVisible();
  await captureSizes(page, 'backup-preview');

  await setDevSettings(page, { failWrites: true });
  await page.getByRole('button', { name: 'Restore backup' }).click();
  await captureWithText('Restore didn’t finish', 'backup-failed');
  await setDevSettings(page, { failWrites: false });
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureWithText('Backup restored', 'backup-done');
});

test('progress', async ({ page }) => {
  await openApp(page, { path: '/backup', now: NOW, history: 1 });
  const file = await receiveFile(page, 'Create backup');
  const backup = JSON.parse(file.content);
  const content = JSON.stringify({ ...backup, sessions: Array(60_000).fill(backup.sessions[0]) });
  await pickFile(page, 'Choose a backup', { ...file, content });
  await captureProgress(page, 'backup-progress');
});
