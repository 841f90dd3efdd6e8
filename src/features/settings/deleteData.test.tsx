import { screen } from '@testing-library/react-native';

import { readSettings } from '@/features/preferences/settingsRepository';
import { sessions } from '@/shared/database/schema';
import { FLAG_KEYS, SECURE_KEYS } from '@/shared/services/storageKeys';
import { buildSession } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton, pressControl } from '@test/screenActions';
import { renderSignedIn } from '@test/syncScreens';
import { TestServer } from '@test/syncServer';

const OPTIONS = {
  initialUrl: '/delete-data',
  now: '2026-03-04T10:00',
  sessions: [buildSession('2026-03-04T08:00')],
  settings: { focusMin: 40 },
};

const listSessionRows = (database) => database.read((tx) => tx.orm.select().from(sessions).all());

async function confirmDeletion(confirmation = 'DELETE') {
  await fillField('Type DELETE to confirm', confirmation);
  await pressButton('Delete everything');
}

test('nothing is deleted without the confirmation word', async () => {
  const { database } = await renderApp(OPTIONS);
  await confirmDeletion('DELET');
  expect(await listSessionRows(database)).toHaveLength(1);
});

test('deletion empties the database without leaving tombstones', async () => {
  const { database } = await renderApp(OPTIONS);
  await confirmDeletion();
  expect(await listSessionRows(database)).toEqual([]);
  expect(await database.read(readSettings)).toMatchObject({ focusMin: 25 });
});

test('deletion cancels a running timer’s notifications and returns to onboarding', async () => {
  const { services, getPathname } = await renderApp({ ...OPTIONS, initialUrl: '/' });
  await pressButton(/^Start/);
  expect(services.notifier.scheduled).not.toEqual([]);
  await pressControl('tab', 'Settings');
  await pressButton('Delete all data');
  await confirmDeletion();

  expect(services.notifier.scheduled).toEqual([]);
  expect(await services.flagStore.getItem(FLAG_KEYS.onboardingDone)).toBeNull();
  expect(getPathname()).toBe('/onboarding');
});

test('deletion removes the cached copy of an export', async () => {
  const { services } = await renderApp(OPTIONS);
  await services.files.shareText('sessions.csv', 'csv', 'date,minutes');
  await confirmDeletion();
  expect(services.files.shared).toEqual([]);
});

test('a failed erasure is reported and can be repeated', async () => {
  const { services, database } = await renderApp(OPTIONS);
  services.databaseFaults.failWrites = true;
  await confirmDeletion();
  expect(screen.getByText(/Couldn’t finish erasing/)).toBeOnTheScreen();

  services.databaseFaults.failWrites = false;
  await pressButton('Delete everything');
  expect(await listSessionRows(database)).toEqual([]);
});

describe('when signed in', () => {
  test('deletion empties the secure store and keeps the account', async () => {
    const server = new TestServer();
    const { services } = await renderSignedIn(server, OPTIONS);
    await confirmDeletion();

    const values = await Promise.all(Object.values(SECURE_KEYS).map(services.secureStore.getItem));
    expect(values.filter((value) => value !== null)).toEqual([]);
    expect(server.routes).not.toContain('DELETE /account');
  });

  test('the account is deleted too on request', async () => {
    const server = new TestServer();
    const { database } = await renderSignedIn(server, OPTIONS);
    await pressControl('switch', 'Also delete my account');
    await confirmDeletion();

    expect(server.routes).toContain('DELETE /account');
    expect(await listSessionRows(database)).toEqual([]);
  });

  test('nothing is erased when the account cannot be deleted', async () => {
    const server = new TestServer();
    const { database } = await renderSignedIn(server, OPTIONS);
    server.faults.offline = true;
    await pressControl('switch', 'Also delete my account');
    await confirmDeletion();

    expect(screen.getByText(/nothing was erased/)).toBeOnTheScreen();
    expect(await listSessionRows(database)).toHaveLength(1);
  });
});
