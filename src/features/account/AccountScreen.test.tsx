import { screen } from '@testing-library/react-native';

import { sessions } from '@/shared/database/schema';
import { SECURE_KEYS } from '@/shared/services/storageKeys';
import { buildSession, insertSessions } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';
import { renderSignedIn, renderSyncing } from '@test/syncScreens';
import { EMAIL, TestServer } from '@test/syncServer';
import { advanceTime, flushUpdates, suspendApp } from '@test/time';

import { readAccountSession } from './accountSession';

let server;
beforeEach(() => void (server = new TestServer()));

async function renderAccount() {
  const app = await renderSyncing(server, { sessions: [buildSession('2026-03-04T08:00')] });
  await pressButton(/^Account/);
  return app;
}

function countSessions(database) {
  return database.read((tx) => tx.orm.$count(sessions));
}

test('signing out revokes the token, removes the key and keeps the sessions', async () => {
  const { services, database } = await renderAccount();
  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(server.routes.at(-1)).toBe('POST /auth/logout');
  expect(await readAccountSession(services.secureStore)).toBeNull();
  expect(await services.secureStore.getItem(SECURE_KEYS.syncKey)).toBeNull();
  expect(await countSessions(database)).toBe(1);
});

test('signing out ends the premium that the account gave', async () => {
  await renderAccount();
  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(screen.getByRole('button', { name: 'Sync, Premium' })).toBeOnTheScreen();
});

test('signing out offline warns of pending changes and still works', async () => {
  const { services, database } = await renderAccount();
  server.faults.offline = true;
  await insertSessions(database, [buildSession('2026-03-04T09:00')]);
  await flushUpdates();
  await pressButton('Sign out');
  expect(screen.getByText('1 change hasn’t synced')).toBeOnTheScreen();

  await pressButton('Sign out anyway');
  expect(await readAccountSession(services.secureStore)).toBeNull();
});

test('the cloud copy can be deleted after a lapse', async () => {
  const { database } = await renderAccount();
  server.account.entitlement.premium = false;
  await suspendApp(1000);
  await pressButton(/^Delete cloud copy/);
  await pressButton('Delete cloud copy');

  expect(server.account.recordStore).toBeNull();
  expect(await countSessions(database)).toBe(1);
});

test('deleting the account signs out and keeps the sessions', async () => {
  const { services, database } = await renderAccount();
  const accountId = server.account.id;
  await pressButton(/^Delete account/);
  await pressButton('Delete account');

  expect(server.account.id).not.toBe(accountId);
  expect(await readAccountSession(services.secureStore)).toBeNull();
  expect(await countSessions(database)).toBe(1);
});

test('a failed deletion says why and stays signed in', async () => {
  const { services } = await renderSignedIn(server, { initialUrl: '/account' });
  server.faults.offline = true;
  await pressButton(/^Delete account/);
  await pressButton('Delete account');

  expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(await readAccountSession(services.secureStore)).toMatchObject({ email: EMAIL });
});

test('a 401 with sync off asks for a sign-in with the address filled in', async () => {
  const { services } = await renderSignedIn(server, { initialUrl: '/account' });
  await server.revokeToken(services.secureStore);
  await suspendApp(1000);
  expect(screen.getByText('Sign-in expired')).toBeOnTheScreen();

  await advanceTime(10_000);
  await pressButton('Sign in');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('a secure store that fails at launch is not a sign-out', async () => {
  const { services } = await renderAccount();
  screen.unmount();
  const { getItem } = services.secureStore;
  services.secureStore.getItem = (key) =>
    key === SECURE_KEYS.accountSession ? Promise.reject(new Error('Locked')) : getItem(key);
  await renderApp({ services, initialUrl: '/account' });
  expect(screen.getByText('Can’t read your sign-in')).toBeOnTheScreen();

  services.secureStore.getItem = getItem;
  await suspendApp(1000);
  expect(screen.getByRole('button', { name: 'Sync, Up to date' })).toBeOnTheScreen();
});
