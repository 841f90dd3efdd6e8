import { screen } from '@testing-library/react-native';

import { createSyncController } from '@/features/sync/engine/syncController';
import type { Session } from '@/features/sessions/session';
import { createBilling } from '@/platform/billing';

import { createFakeAdapter } from '../dev/fakeServer/fakeAdapter';
import { createTestDatabase } from './database';
import { insertSessions } from './factories';
import { renderApp } from './renderApp';
import { fillField, pressButton } from './screenActions';
import { createTestServices, type TestServices } from './services';
import { EMAIL, type TestServer } from './syncServer';
import { fastKeyDerivation } from './syncServices';
import { advanceTime } from './time';

export const PASSPHRASE = 'ripe tomato window';

type RenderOptions = Parameters<typeof renderApp>[0];

/** A device that reads premium from the account, as a release build does. */
export function createConnectedServices({ transport }: TestServer): TestServices {
  const services = createTestServices({ transport, keyDerivation: fastKeyDerivation });
  return { ...services, billing: createBilling(services) };
}

export function renderSignedIn(
  server: TestServer,
  options: RenderOptions = {},
): ReturnType<typeof renderApp> {
  return renderApp({
    initialUrl: '/sync',
    services: createConnectedServices(server),
    seed: (_database, { secureStore }) => server.signIn(secureStore),
    ...options,
  });
}

/** Ends on the Sync screen, up to date under a new passphrase. */
export async function renderSyncing(
  server: TestServer,
  options: RenderOptions = {},
): ReturnType<typeof renderApp> {
  const app = await renderSignedIn(server, options);
  await pressButton('Turn on sync');
  await submitNewPassphrase();
  await pressButton('I’ve saved it');
  await screen.findByText('Up to date');
  return app;
}

/** Starts on the sign-in screen. */
export async function signIn(server: TestServer, email = EMAIL): Promise<void> {
  await fillField('Email', email);
  await pressButton('Send code');
  await fillField('Sign-in code', server.code);
}

export async function submitNewPassphrase(
  passphrase = PASSPHRASE,
  repetition = passphrase,
): Promise<void> {
  await fillField('Passphrase', passphrase);
  await fillField('Repeat passphrase', repetition);
  await pressButton('Continue');
}

export async function enterPassphrase(passphrase = PASSPHRASE): Promise<void> {
  await fillField('Passphrase', passphrase);
  await pressButton('Unlock');
}

/** Another device replaces the account's key and uploads `sessions`. Requires fake timers. */
export async function resetFromOtherDevice(
  server: TestServer,
  passphrase: string,
  sessions: Session[] = [],
): Promise<void> {
  const transport = { ...server.transport, adapter: createFakeAdapter(server.fake) };
  const services = createTestServices({ transport, keyDerivation: fastKeyDerivation });
  const database = await createTestDatabase({ clock: services.clock, deviceId: 'other-device' });
  await insertSessions(database, sessions);
  const controller = createSyncController(database, services);
  const stopSync = controller.start();
  const account = server.fake.accounts.issueToken(EMAIL);
  controller.setInputs({ account, isPremium: true, isForeground: true });
  await controller.turnOn();
  await controller.reset();
  await controller.createPassphrase(passphrase);
  await advanceTime(100);
  stopSync();
}
