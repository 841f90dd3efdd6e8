import { undoImport } from '@/features/import/importRepository';
import { readSettings, updateSettings } from '@/features/preferences/settingsRepository';
import { findSession } from '@/features/sessions/sessionRepository';
import { listTags } from '@/features/tags/tagRepository';
import { migrate } from '@/shared/database/migrate';

import { seedSampleHistory } from '../dev/sampleHistory';
import { createManualClock, createTestDatabase } from './database';
import { exportBackup, importCsv, listHistory, readImportFixture, restoreText } from './dataFiles';
import { buildSession, insertSessions } from './factories';
import { World } from './simulation/world';
import { createSqlJsConnection } from './sqlJsConnection';

const CSV = readImportFixture('marzano.csv');
let phone;
let tablet;

async function synchronizeBoth() {
  for (const device of [phone, tablet, phone, tablet]) await device.synchronize();
}

beforeEach(async () => {
  const connections = [await createSqlJsConnection(), await createSqlJsConnection()];
  await Promise.all(connections.map((connection) => migrate(connection)));
  [phone, tablet] = new World(1, connections).devices;
  await synchronizeBoth();
});

test('imported sessions and their tags reach a second device', async () => {
  await importCsv(phone.database, CSV);
  await synchronizeBoth();
  expect(await listHistory(tablet.database)).toHaveLength(3);
  expect(await listHistory(tablet.database)).toEqual(await listHistory(phone.database));
});

test('one file imported on two devices before they sync is held once', async () => {
  await importCsv(phone.database, CSV);
  await importCsv(tablet.database, CSV);
  await synchronizeBoth();
  expect((await listHistory(phone.database)).map((session) => session.tagName)).toEqual([
    'Thesis',
    'Café',
    null,
  ]);
  expect(await phone.database.read(listTags)).toHaveLength(2);
});

test('Undo reaches a second device', async () => {
  const receipt = await importCsv(phone.database, CSV);
  await synchronizeBoth();
  await phone.database.write((tx) => undoImport(tx, receipt));
  await synchronizeBoth();
  expect(await listHistory(tablet.database)).toEqual([]);
});

test('importing again beats the tombstones of an Undo, even from a clock that went back', async () => {
  const receipt = await importCsv(phone.database, CSV);
  await phone.database.write((tx) => undoImport(tx, receipt));
  await synchronizeBoth();
  tablet.skewMs -= 60_000;
  await importCsv(tablet.database, CSV);
  await synchronizeBoth();
  expect(await listHistory(phone.database)).toHaveLength(3);
});

test('restored sessions and older settings reach a second device', async () => {
  const oldPhone = await createTestDatabase({ clock: createManualClock('2026-02-01T20:00') });
  await seedSampleHistory(oldPhone, { sessionCount: 20, seed: 1 });
  await oldPhone.write((tx) => updateSettings(tx, { dailyGoalMin: 50 }));
  await phone.database.write((tx) => updateSettings(tx, { dailyGoalMin: 240 }));
  await synchronizeBoth();

  await restoreText(phone.database, await exportBackup(oldPhone));
  await synchronizeBoth();
  expect(await listHistory(tablet.database)).toEqual(await listHistory(oldPhone));
  expect((await tablet.database.read(readSettings)).dailyGoalMin).toBe(50);
});

test('a session restored under an upper-case id reaches a second device', async () => {
  const oldPhone = await createTestDatabase();
  const session = buildSession('2026-02-01T08:00');
  await insertSessions(oldPhone, [{ ...session, id: session.id.toUpperCase() }]);

  await restoreText(phone.database, await exportBackup(oldPhone));
  await synchronizeBoth();
  expect(await tablet.database.read((tx) => findSession(tx, session.id))).toMatchObject(session);
});
