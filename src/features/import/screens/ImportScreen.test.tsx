import { findAndPressButton } from '@test/screenActions';
import { screen } from '@testing-library/react-native';

import { createTestDatabase } from '@test/database';
import {
  buildHourlyCsv,
  exportBackup,
  listHistory,
  MARZANO_HEADER,
  readImportFixture,
} from '@test/dataFiles';
import { buildSession } from '@test/factories';
import { renderApp } from '@test/renderApp';

async function openFile(content, options) {
  const app = await renderApp({ initialUrl: '/import', now: '2026-06-01T10:00', ...options });
  app.services.files.setPickedFile('export.csv', content);
  await findAndPressButton('Choose a file');
  return app;
}

test('the preview names the source, the sessions, their dates and the duplicates, and stores nothing', async () => {
  const { database } = await openFile(readImportFixture('goodtime3.csv'), {
    sessions: [buildSession('2026-02-03T10:00')],
  });

  expect(screen.getByText('Goodtime export')).toBeVisible();
  expect(screen.getByRole('heading', { name: '2 sessions' })).toBeVisible();
  expect(screen.getByText('Feb 16, 2026 – Feb 17, 2026')).toBeVisible();
  expect(screen.getByText('1 duplicate left out')).toBeVisible();
  expect(await listHistory(database)).toHaveLength(1);
});

test('a skipped row is listed with its number and cause', async () => {
  await openFile(readImportFixture('marzano.csv').replace('12.5', 'n/a'));
  await findAndPressButton(/Unreadable values/);
  expect(screen.getByText('Row 3')).toBeVisible();
  expect(screen.getByText(/“actual_min” is “n\/a”/)).toBeVisible();
});

test('a free user imports a file and finds its sessions in History', async () => {
  const { getPathname } = await openFile(readImportFixture('marzano.csv'), {
    now: '2026-02-20T10:00',
  });
  await findAndPressButton('Import 3 sessions');
  await findAndPressButton('View history');
  expect(getPathname()).toBe('/history');
  expect(await screen.findByText(/Outline, then "write"/)).toBeVisible();
});

test('Undo removes the imported sessions', async () => {
  const { database } = await openFile(readImportFixture('forest.csv'));
  await findAndPressButton('Import 2 sessions');
  await findAndPressButton('Undo import');
  expect(screen.getByText('Import undone')).toBeVisible();
  expect(await listHistory(database)).toEqual([]);
});

test('Undo is still offered after leaving the screen', async () => {
  const { database } = await openFile(readImportFixture('forest.csv'));
  await findAndPressButton('Import 2 sessions');
  await findAndPressButton('Back');
  await findAndPressButton('Import');
  await findAndPressButton('Undo import');
  expect(await listHistory(database)).toEqual([]);
});

test('an ambiguous date order is asked, and the answer is used', async () => {
  const { database } = await openFile(
    `${MARZANO_HEADER}\n03/04/2026,09:00,,focus,25,25,completed,,\n`,
  );
  expect(screen.getByRole('heading', { name: 'Which day is 03/04/2026?' })).toBeVisible();
  await findAndPressButton(/April 3, 2026/);
  await findAndPressButton('Import 1 session');
  expect(await listHistory(database)).toMatchObject([
    { startedAt: Date.parse('2026-04-03T09:00Z') },
  ]);
});

test('progress is shown while a file is read', async () => {
  const { services } = await renderApp({ initialUrl: '/import' });
  const file = { name: 'export.csv', sizeBytes: 1, readBytes: () => new Promise(() => {}) };
  services.files.pickedFile = file;
  await findAndPressButton('Choose a file');
  expect(screen.getByRole('progressbar', { name: 'Reading your file' })).toBeVisible();
});

test('a failed import stores nothing and can be tried again', async () => {
  const { database, services } = await openFile(buildHourlyCsv([{ tag: 'Work' }]));
  services.databaseFaults.failWrites = true;
  await findAndPressButton('Import 1 session');
  expect(screen.getByText(/Nothing was added/)).toBeVisible();
  expect(await listHistory(database)).toEqual([]);

  services.databaseFaults.failWrites = false;
  await findAndPressButton('Try again');
  expect(screen.getByRole('heading', { name: '1 session imported' })).toBeVisible();
});

test('a truncated file is refused with its cause and changes nothing', async () => {
  const { database } = await openFile(readImportFixture('toggl.csv').slice(0, -30));
  expect(screen.getByText(/stops in the middle of row 3/)).toBeVisible();
  expect(await listHistory(database)).toEqual([]);
});

test('a backup leads to Backup and restore', async () => {
  const { getPathname } = await openFile(await exportBackup(await createTestDatabase()));
  await findAndPressButton('Go to Backup and restore');
  expect(getPathname()).toBe('/backup');
});
