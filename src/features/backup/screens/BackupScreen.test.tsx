import { findAndPressButton } from '@test/screenActions';
import { fireEvent, screen } from '@testing-library/react-native';

import { readSettings, updateSettings } from '@/features/preferences/settingsRepository';
import { createTestDatabase } from '@test/database';
import { exportBackup, listHistory, readImportFixture } from '@test/dataFiles';
import { buildSession, insertSessions } from '@test/factories';
import { renderApp } from '@test/renderApp';

let content;

beforeAll(async () => {
  const database = await createTestDatabase();
  await insertSessions(database, [
    buildSession('2026-03-01T09:00'),
    buildSession('2026-03-02T09:00'),
  ]);
  await database.write((tx) => updateSettings(tx, { focusMin: 50 }));
  content = await exportBackup(database);
});

async function openFile(fileContent) {
  const app = await renderApp({ initialUrl: '/backup', now: '2026-03-10T10:00' });
  app.services.files.setPickedFile('picked', fileContent);
  await findAndPressButton('Choose a backup');
  return app;
}

test('a free user shares a dated backup of all sessions, however old', async () => {
  const sessions = [buildSession('2025-01-01T09:00')];
  const { services } = await renderApp({
    initialUrl: '/backup',
    now: '2026-03-10T10:00',
    sessions,
  });
  await findAndPressButton('Create backup');

  const [file] = services.files.shared;
  expect(file).toMatchObject({ fileName: 'marzano-backup-2026-03-10.json', type: 'json' });
  expect(JSON.parse(file.content).sessions).toMatchObject([{ id: sessions[0].id }]);
});

test('the preview shows what the backup holds and stores nothing', async () => {
  const { database } = await openFile(content);
  expect(screen.getByRole('heading', { name: '2 sessions' })).toBeVisible();
  expect(screen.getByText('Mar 1, 2026 – Mar 2, 2026')).toBeVisible();
  expect(await listHistory(database)).toEqual([]);
});

test('Restore brings back sessions and settings', async () => {
  const { database } = await openFile(content);
  await findAndPressButton('Restore backup');
  expect(screen.getByText('2 sessions restored. Your settings are back too.')).toBeVisible();
  expect((await database.read(readSettings)).focusMin).toBe(50);
});

test('the settings can be left out', async () => {
  const { database } = await openFile(content);
  fireEvent.press(screen.getByRole('switch', { name: 'Restore settings' }));
  await findAndPressButton('Restore backup');
  expect(await listHistory(database)).toHaveLength(2);
  expect((await database.read(readSettings)).focusMin).toBe(25);
});

test('a failed restore says that nothing changed', async () => {
  const { database, services } = await openFile(content);
  services.databaseFaults.failWrites = true;
  await findAndPressButton('Restore backup');
  expect(screen.getByText(/Nothing was changed/)).toBeVisible();
  expect(await listHistory(database)).toEqual([]);
});

test.each([
  ['truncated', () => content.slice(0, -200), /cut off/],
  ['newer-version', () => content.replace('"version":1', '"version":2'), /Update the app/],
])('a %s file is refused and changes nothing', async (_name, getContent, message) => {
  const { database } = await openFile(getContent());
  expect(screen.getByText(message)).toBeVisible();
  expect(await listHistory(database)).toEqual([]);
});

test('a CSV file leads to Import', async () => {
  const { getPathname } = await openFile(readImportFixture('forest.csv'));
  await findAndPressButton('Go to Import');
  expect(getPathname()).toBe('/import');
});
