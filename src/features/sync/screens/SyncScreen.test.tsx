import { fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/shared/time';
import { buildDailySessions, insertSessions } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/screenActions';
import {
  enterPassphrase,
  PASSPHRASE,
  renderSignedIn,
  renderSyncing,
  resetFromOtherDevice,
  signIn,
  submitNewPassphrase,
} from '@test/syncScreens';
import { TestServer } from '@test/syncServer';
import { advanceTime, flushUpdates, suspendApp } from '@test/time';

const POLL_MS = 5000;
const TOAST_MS = 7000;

let server;
beforeEach(() => void (server = new TestServer(2)));

function expectHeading(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

async function renderJoining(otherSessions = []) {
  const app = await renderSignedIn(server, { sessions: buildDailySessions(1) });
  await resetFromOtherDevice(server, PASSPHRASE, otherSessions);
  await pressButton('Turn on sync');
  return app;
}

test('a free user who opens the link sees the lock', async () => {
  await renderApp({ initialUrl: '/sync' });

  expect(screen.getByText('Premium')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign in to sync' })).toBeNull();
});

describe('creating a passphrase', () => {
  beforeEach(async () => {
    await renderSignedIn(server);
    await pressButton('Turn on sync');
  });

  test('warns twice before a key exists', async () => {
    expect(screen.getByText('We can’t recover it')).toBeOnTheScreen();
    await submitNewPassphrase();
    expectHeading('Have you saved it?');
    expect(server.account.recordStore).toBeNull();

    await pressButton('I’ve saved it');
    expectHeading('Up to date');
  });

  test('refuses a short one', async () => {
    await submitNewPassphrase('123456789');

    expect(screen.getByText('Use at least 10 characters')).toBeOnTheScreen();
  });

  test('refuses a different repetition', async () => {
    await submitNewPassphrase(PASSPHRASE, `${PASSPHRASE}!`);

    expect(screen.getByText('The two passphrases don’t match')).toBeOnTheScreen();
  });

  test('keeps the typed text through a failed poll', async () => {
    await fillField('Passphrase', PASSPHRASE);
    server.faults.offline = true;
    await advanceTime(POLL_MS);

    expect(screen.getByLabelText('Passphrase')).toHaveDisplayValue(PASSPHRASE);
  });

  test('can be retried after a failed request', async () => {
    await submitNewPassphrase();
    server.faults.offline = true;
    await pressButton('I’ve saved it');
    expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();

    server.faults.offline = false;
    await pressButton('I’ve saved it');
    expectHeading('Up to date');
  });
});

test('a wrong passphrase gets an inline error and uploads nothing', async () => {
  await renderJoining();
  await enterPassphrase('not the passphrase');
  await advanceTime(POLL_MS);

  expect(screen.getByText(/That passphrase doesn’t match/)).toBeOnTheScreen();
  expect(server.routes).not.toContain('POST /sync/push');
});

test('the first download shows its progress', async () => {
  await renderJoining(buildDailySessions(5));
  server.faults.delayMs = 1000;
  await enterPassphrase();
  await advanceTime(3500);

  expectHeading('Downloading your history');
  expect(screen.getByText('4 items downloaded')).toBeOnTheScreen();
});

test('a forgotten passphrase can be replaced by a reset', async () => {
  await renderJoining();
  await pressButton('Forgot your passphrase?');
  await pressButton('Reset sync');

  expect(server.account.recordStore).toBeNull();
  expectHeading('Create a passphrase');
});

test('a reset elsewhere asks for the new passphrase and then uploads again', async () => {
  const [session] = buildDailySessions(1);
  await renderSyncing(server, { sessions: [session] });
  await resetFromOtherDevice(server, 'a different passphrase');
  await advanceTime(POLL_MS);
  expectHeading('Sync was reset');

  await enterPassphrase('a different passphrase');
  expect(server.account.recordStore.listRecords().map(({ id }) => id)).toContain(session.id);
});

test('offline changes are counted, and sent on reconnect', async () => {
  const { database } = await renderSyncing(server);
  server.faults.offline = true;
  await insertSessions(database, buildDailySessions(2));
  await flushUpdates();
  expectHeading('Offline');
  expect(screen.getByTestId('pending-count')).toHaveTextContent('2');

  server.reconnect();
  await flushUpdates();
  expect(screen.getByTestId('pending-count')).toHaveTextContent('0');
});

test('a server error offers a retry', async () => {
  await renderSyncing(server);
  server.faults.forcedStatus = 500;
  await advanceTime(POLL_MS);
  expectHeading('Sync hit a problem');

  server.faults.forcedStatus = null;
  await pressButton('Try again');
  expectHeading('Up to date');
});

test('after a 401, signing in again resumes without the passphrase', async () => {
  const { services } = await renderSyncing(server);
  await server.revokeToken(services.secureStore);
  await advanceTime(POLL_MS);
  await advanceTime(TOAST_MS);
  expectHeading('Sign in again');

  await pressButton('Sign in');
  await signIn(server);
  expectHeading('Up to date');
});

test('a 401 is not reported as a lapse once premium has ended', async () => {
  const { services } = await renderSyncing(server);
  await server.revokeToken(services.secureStore);
  await advanceTime(POLL_MS);
  await suspendApp(4 * DAY_MS);

  expectHeading('Sign in again');
});

test('a lapse pauses sync until the renewal', async () => {
  await renderSyncing(server);
  server.account.entitlement.premium = false;
  await advanceTime(POLL_MS);
  expectHeading('Sync is paused');

  server.account.entitlement.premium = true;
  await pressButton('Check again');
  expectHeading('Up to date');
});

test('another account gets nothing until the user agrees', async () => {
  const { services } = await renderSyncing(server, { sessions: buildDailySessions(1) });
  await server.revokeToken(services.secureStore);
  await advanceTime(POLL_MS);
  await advanceTime(TOAST_MS);
  await pressButton('Sign in');
  await signIn(server, 'grace@example.com');
  expectHeading('Sync with a different account?');

  await pressButton('Upload to this account');
  expectHeading('Create a passphrase');
});

test('a tampered record is counted as skipped', async () => {
  await renderSyncing(server, { sessions: buildDailySessions(1) });
  await advanceTime(POLL_MS);
  const store = server.account.recordStore;
  store.replaceRecord({ ...store.listRecords()[0], updatedAt: new Date().toISOString() });
  await advanceTime(POLL_MS);

  expect(screen.getByText('Skipped items')).toBeOnTheScreen();
});

test('turning sync off and on again needs no passphrase', async () => {
  await renderSyncing(server);
  fireEvent.press(screen.getByRole('switch', { name: 'Sync this device' }));
  await flushUpdates();
  expectHeading('Sync is off');

  await pressButton('Turn on sync');
  expectHeading('Up to date');
});
