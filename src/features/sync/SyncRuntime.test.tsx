import { MutationCache } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { act } from 'react';

import * as textModule from '@/shared/components/Text';
import * as schema from '@/shared/database/schema';
import { SECURE_KEYS } from '@/shared/services/storageKeys';
import { MINUTE_MS } from '@/shared/time';
import { buildDailySessions, buildSession } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/screenActions';
import {
  createConnectedServices,
  enterPassphrase,
  PASSPHRASE,
  renderSignedIn,
  renderSyncing,
  resetFromOtherDevice,
} from '@test/syncScreens';
import { TestServer } from '@test/syncServer';
import { advanceTime, flushUpdates, setAppState, suspendApp } from '@test/time';

let server;
beforeEach(() => void (server = new TestServer(2)));

async function openRoute(href) {
  act(() => router.navigate(href));
  await flushUpdates();
}

test('with nobody signed in the app makes no request', async () => {
  await renderApp({ services: createConnectedServices(server) });
  await pressButton('Start focus');
  await openRoute('/settings');
  await suspendApp(30 * MINUTE_MS);
  server.reconnect();
  await advanceTime(10_000);

  expect(server.routes).toEqual([]);
});

test('with sync off only the entitlement is requested', async () => {
  await renderSignedIn(server);
  await advanceTime(20_000);

  expect(new Set(server.routes)).toEqual(new Set(['GET /account']));
});

test('an idle poll writes nothing and re-renders no screen', async () => {
  const { database } = await renderSyncing(server, { now: '2026-03-04T10:00:00' });
  await advanceTime(10_000);
  const handleChange = jest.fn();
  database.subscribe(handleChange);
  const renderText = jest.spyOn(textModule, 'Text');
  server.routes.length = 0;
  await advanceTime(15_000);

  expect(server.routes).toEqual(['GET /sync/pull', 'GET /sync/pull', 'GET /sync/pull']);
  expect(handleChange).not.toHaveBeenCalled();
  expect(renderText).not.toHaveBeenCalled();

  // A poll with a different result shows that the spy detects a render.
  server.faults.offline = true;
  await advanceTime(5000);
  expect(renderText).toHaveBeenCalled();
  renderText.mockRestore();
});

test('polling stops in the background and resumes on foreground', async () => {
  await renderSyncing(server);
  await setAppState('background');
  server.routes.length = 0;
  await advanceTime(MINUTE_MS);
  expect(server.routes).toEqual([]);

  await setAppState('active');
  expect(server.routes).toContain('GET /sync/pull');
});

test('a token that got a 401 is not sent again, even after a restart', async () => {
  const { services } = await renderSyncing(server);
  await server.revokeToken(services.secureStore);
  await advanceTime(5000);
  screen.unmount();
  server.routes.length = 0;
  await renderApp({ services, initialUrl: '/sync' });
  await advanceTime(10_000);

  expect(screen.getByRole('heading', { name: 'Sign in again' })).toBeOnTheScreen();
  expect(server.routes).toEqual([]);
});

describe('a reset elsewhere, while another screen is open,', () => {
  const MESSAGE = 'Sync was reset on another device';

  beforeEach(async () => {
    await renderSyncing(server);
    await openRoute('/history');
    await resetFromOtherDevice(server, 'a different passphrase');
    await advanceTime(5000);
  });

  test('shows a toast that opens the passphrase form', async () => {
    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
    await pressButton('Open');

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  });

  test('is not reported again after a failed poll', async () => {
    server.faults.offline = true;
    await advanceTime(10_000);
    server.reconnect();
    await flushUpdates();

    expect(screen.queryByText(MESSAGE)).toBeNull();
  });
});

test('the timer shows another device’s session before a download has ended', async () => {
  await renderSignedIn(server);
  const running = buildSession(Date.now(), 25, {
    id: '00000000-0000-4000-8000-00000000000a',
    status: 'running',
    endedAt: null,
    actualSec: 0,
    runningIntervals: [],
    phaseEndsAt: Date.now() + 25 * MINUTE_MS,
  });
  const history = buildDailySessions(6);
  await resetFromOtherDevice(server, PASSPHRASE, [running, ...history]);
  await pressButton('Turn on sync');
  server.faults.delayMs = 1000;
  await enterPassphrase();
  await openRoute('/');
  await advanceTime(2500);

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('the mutation cache does not keep an accepted passphrase', async () => {
  const addMutation = jest.spyOn(MutationCache.prototype, 'add');
  await renderSignedIn(server);
  await resetFromOtherDevice(server, PASSPHRASE);
  await pressButton('Turn on sync');
  await enterPassphrase();
  await advanceTime(100);

  const [entry] = addMutation.mock.calls.find(([{ state }]) => state.variables === PASSPHRASE);
  expect(addMutation.mock.contexts.at(-1).getAll()).not.toContain(entry);
  addMutation.mockRestore();
});

test('a 403 locks the other premium features too', async () => {
  await renderSyncing(server);
  await openRoute('/settings');
  server.account.entitlement.premium = false;
  await advanceTime(5000);

  expect(screen.getByRole('button', { name: 'Theme, Premium' })).toBeOnTheScreen();
});

test('deleting all data during a download leaves nothing and pulls nothing back', async () => {
  const { services, database } = await renderSignedIn(server);
  const cloudSessions = buildDailySessions(6);
  await resetFromOtherDevice(server, PASSPHRASE, cloudSessions);
  await pressButton('Turn on sync');
  server.faults.delayMs = 1000;
  await enterPassphrase();
  await advanceTime(2500);
  expect(screen.getByText('2 items downloaded')).toBeOnTheScreen();

  await openRoute('/delete-data');
  await fillField('Type DELETE to confirm', 'DELETE');
  server.routes.length = 0;
  await pressButton('Delete everything');
  await advanceTime(MINUTE_MS);

  const { sessions, tags, settings, activeTimer, syncState, entitlement } = schema;
  for (const table of [sessions, tags, settings, activeTimer, syncState, entitlement]) {
    expect(await database.read((tx) => tx.orm.select().from(table))).toEqual([]);
  }
  for (const key of Object.values(SECURE_KEYS)) {
    expect(await services.secureStore.getItem(key)).toBeNull();
  }
  expect(server.routes).toEqual(['POST /auth/logout']);
  expect(server.account.recordStore.listRecords()).toHaveLength(cloudSessions.length);
});
