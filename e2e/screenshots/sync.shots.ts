import { randomUUID } from 'node:crypto';

import { expect, test, type Page } from '@playwright/test';

import { buildSession } from '@test/factories';

import { HttpError } from '../../dev/fakeServer/http';
import { restartApp } from '../support/app';
import { RoutedServer } from '../support/routedServer';
import { captureScreen, captureSizes, captureThemes } from '../support/screenshots';
import {
  createPassphrase,
  EMAIL,
  enterPassphrase,
  expectHeading,
  getField,
  PASSPHRASE,
  pressButton,
  signIn,
  turnOnSync,
} from '../support/syncFlows';

const SCENE = { path: '/sync', premium: true };

async function captureStatus(page: Page, heading: string, name: string): Promise<void> {
  await expectHeading(page, heading);
  await captureScreen(page, name);
}

async function startSyncing(page: Page): Promise<RoutedServer> {
  const server = new RoutedServer();
  await server.openApp(page, { ...SCENE, history: 20 });
  await turnOnSync(page, server);
  await createPassphrase(page);
  await expectHeading(page, 'Up to date');
  return server;
}

test('setting up two devices', async ({ page, browser }) => {
  const server = new RoutedServer();
  await server.openApp(page, { ...SCENE, history: 1500 });
  await captureSizes(page, 'sync-signed-out');
  await pressButton(page, 'Sign in to sync');
  await signIn(page, server);
  await restartApp(page);
  await captureStatus(page, 'Sync is off', 'sync-off');

  let release = server.holdRequests(() => true);
  await pressButton(page, 'Turn on sync');
  await captureStatus(page, 'Connecting…', 'sync-connecting');
  release();
  await expectHeading(page, 'Create a passphrase');
  await captureSizes(page, 'sync-create');
  await getField(page, 'Passphrase').fill('tomato');
  await pressButton(page, 'Show passphrase');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'sync-create-invalid');
  await getField(page, 'Passphrase').fill(PASSPHRASE);
  await getField(page, 'Repeat passphrase').fill(PASSPHRASE);
  await pressButton(page, 'Continue');
  await captureScreen(page, 'sync-create-warning');

  let pushCount = 0;
  release = server.holdRequests(({ route }) => route === 'POST /sync/push' && ++pushCount > 2);
  await pressButton(page, 'I’ve saved it');
  await expect.poll(() => pushCount, { timeout: 60_000 }).toBe(3);
  await captureStatus(page, 'Uploading your history', 'sync-uploading');
  release();
  await expectHeading(page, 'Up to date');
  await captureSizes(page, 'sync');

  const tablet = await browser.newPage();
  await server.openApp(tablet, SCENE);
  await turnOnSync(tablet, server);
  await expect(tablet.getByText(/^Signed in as/)).toBeHidden();
  await captureStatus(tablet, 'Enter your passphrase', 'sync-enter');
  await enterPassphrase(tablet, 'not the passphrase');
  await expect(tablet.getByText(/doesn’t match/)).toBeVisible({ timeout: 60_000 });
  await captureScreen(tablet, 'sync-enter-wrong');
  release = server.holdRequests(({ query }) => query.since === '1000');
  await enterPassphrase(tablet);
  await expect(tablet.getByText('1,000 items downloaded')).toBeVisible({ timeout: 60_000 });
  await captureScreen(tablet, 'sync-downloading');
  release();
  await expectHeading(tablet, 'Up to date');

  await pressButton(tablet, /^Reset sync/);
  await captureScreen(tablet, 'sync-reset');
  await pressButton(tablet, 'Reset sync');
  await captureStatus(page, 'Sync was reset', 'sync-reset-elsewhere-create');
  await createPassphrase(tablet);
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'sync-reset-elsewhere-enter');
  await tablet.close();
});

test('interruptions', async ({ page }) => {
  const server = await startSyncing(page);
  const sessions = [buildSession('2026-03-04T08:00Z'), buildSession('2026-03-04T09:00Z')];
  server.intercept = () => 'offline';
  await restartApp(page, { sessions });
  await captureStatus(page, 'Offline', 'sync-offline');
  await pressButton(page, /^Account/);
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'account-sign-out-pending');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  server.intercept = () => new HttpError('internal_error').response;
  await pressButton(page, 'Try again');
  await captureStatus(page, 'Sync hit a problem', 'sync-failed');
  server.intercept = ({ route, body = '' }) => {
    const session = sessions.find(({ id }) => route === 'POST /sync/push' && body.includes(id));
    return session && new HttpError('quota_exceeded', `Record ${session.id}: full`).response;
  };
  await pressButton(page, 'Try again');
  await captureStatus(page, 'Your cloud copy is full', 'sync-account-full');
  server.intercept = () => new HttpError('premium_required').response;
  await captureStatus(page, 'Sync is paused', 'sync-lapsed');
  server.intercept = () => new HttpError('invalid_token').response;
  await pressButton(page, 'Check again');
  await captureStatus(page, 'Sign in again', 'sync-sign-in-again');

  server.intercept = () => undefined;
  await restartApp(page);
  await pressButton(page, 'Sign in');
  await signIn(page, server, 'grace@example.com');
  await restartApp(page);
  await captureStatus(page, 'Sync with a different account?', 'sync-confirm-account');
});

test('themes', async ({ page }) => {
  await startSyncing(page);
  await captureThemes(page, 'sync');
});

test('skipped records and a newer version', async ({ page }) => {
  const server = await startSyncing(page);
  const store = server.fake.accounts.getOrCreateAccount(EMAIL).recordStore!;
  store.replaceRecord({ ...store.listRecords()[0]!, id: randomUUID() });
  await expect(page.getByText('Skipped items')).toBeVisible();
  await captureScreen(page, 'sync-skipped');

  server.intercept = ({ route }) =>
    route === 'GET /sync/key'
      ? { status: 200, body: { ...store.key, kdf: { ...store.key.kdf, n: 2 ** 20 } } }
      : new HttpError('key_mismatch').response;
  await captureStatus(page, 'Update Marzano', 'sync-update-required');
});
