import { expect, test, type Page } from '@playwright/test';

import { buildSession, buildTag } from '@test/factories';

import { openApp, restartApp } from './support/app';
import { pickFile, receiveFile, type TextFile } from './support/files';

const NOW = '2026-03-04T18:00Z';
const TAG = buildTag('学习');
const SESSIONS = [
  buildSession('2026-02-10T09:00Z', 50, { tagId: TAG.id, note: '=1+1, "quoted"\nsecond line' }),
  buildSession('2026-03-03T23:50Z', 25),
  buildSession('2026-03-04T10:00Z', 12.5, { status: 'abandoned', plannedMin: 25, tagId: TAG.id }),
];

async function exportAllSessions(page: Page): Promise<TextFile> {
  await page.goto('/export');
  await page.getByText('All time').click();
  await expect(page.getByText(/^3 sessions/)).toBeVisible();
  return receiveFile(page, 'Export CSV');
}

async function deleteAllData(page: Page): Promise<void> {
  await page.goto('/delete-data');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByText('All data deleted')).toBeVisible();
  await restartApp(page, { onboardingDone: true, premium: true });
}

test('export, delete all data and import twice gives the original sessions once', async ({
  page,
}) => {
  await openApp(page, { now: NOW, premium: true, sessions: SESSIONS, tags: [TAG] });
  const file = await exportAllSessions(page);
  await deleteAllData(page);

  await page.goto('/import');
  await pickFile(page, 'Choose a file', file);
  await page.getByRole('button', { name: 'Import 3 sessions' }).click();
  await expect(page.getByRole('heading', { name: '3 sessions imported' })).toBeVisible();

  await page.goto('/import');
  await pickFile(page, 'Choose a file', file);
  await expect(page.getByRole('heading', { name: 'Nothing to import' })).toBeVisible();
  await expect(page.getByText('3 duplicates left out')).toBeVisible();
  expect(await exportAllSessions(page)).toEqual(file);
});

test('a free user moves sessions and settings to a new phone with a backup', async ({
  page,
  browser,
}) => {
  await openApp(page, {
    path: '/backup',
    now: NOW,
    sessions: SESSIONS,
    tags: [TAG],
    settings: { dailyGoalMin: 50 },
  });
  const file = await receiveFile(page, 'Create backup');

  const newPhone = await (await browser.newContext()).newPage();
  await openApp(newPhone, {
    path: '/backup',
    now: '2026-03-05T09:00Z',
    settings: { dailyGoalMin: 240 },
  });
  await pickFile(newPhone, 'Choose a backup', file);
  await newPhone.getByRole('button', { name: 'Restore backup' }).click();
  await newPhone.getByRole('button', { name: 'View history' }).click();
  await expect(
    newPhone.getByRole('button', { name: /学习.*50 of 50 min.*"quoted"/ }),
  ).toBeVisible();

  await newPhone.getByRole('tab', { name: 'Settings' }).click();
  await expect(newPhone.getByLabel('Daily goal', { exact: true })).toHaveValue('50');
});

test('a double tap on Import does not undo the import', async ({ page }) => {
  await openApp(page, { path: '/import', now: NOW });
  const content = 'time-of-completion,duration\n2026-03-04-10-25,25\n';
  await pickFile(page, 'Choose a file', { name: 'goodtime.csv', content });
  const box = (await page.getByRole('button', { name: 'Import 1 session' }).boundingBox())!;
  const tapButton = (): Promise<void> =>
    page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);

  await tapButton();
  await expect(page.getByRole('heading', { name: '1 session imported' })).toBeVisible();
  await tapButton();
  await expect(page.getByRole('button', { name: /25 of 25 min/ })).toBeVisible();
});
