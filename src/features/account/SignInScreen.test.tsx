import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/shared/time';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/screenActions';
import { createConnectedServices, signIn } from '@test/syncScreens';
import { EMAIL, TestServer } from '@test/syncServer';
import { advanceTime, suspendApp } from '@test/time';

import { readAccountSession } from './accountSession';

let server;
beforeEach(() => void (server = new TestServer()));

function renderRoute(initialUrl = '/sign-in') {
  return renderApp({ initialUrl, services: createConnectedServices(server) });
}

async function renderCodeStep() {
  const app = await renderRoute();
  await fillField('Email', EMAIL);
  await pressButton('Send code');
  return app;
}

function enterWrongCode() {
  return fillField('Sign-in code', server.code === '000000' ? '000001' : '000000');
}

test('an invalid address gets an inline error and is not sent', async () => {
  await renderRoute();
  await fillField('Email', 'ada@example');
  await pressButton('Send code');

  expect(screen.getByText(/Enter an email address like/)).toBeOnTheScreen();
  expect(server.routes).toEqual([]);
});

test('an address that the server refuses gets the same inline error', async () => {
  await renderRoute();
  await fillField('Email', 'ada..lovelace@example.com');
  await pressButton('Send code');

  expect(screen.getByText(/Enter an email address like/)).toBeOnTheScreen();
});

test('pressing Send code again while it is sending requests one code', async () => {
  await renderRoute();
  server.faults.delayMs = 1000;
  await fillField('Email', EMAIL);
  await pressButton('Send code');
  await pressButton('Sending…');
  await advanceTime(1000);

  expect(server.routes).toEqual(['POST /auth/code']);
});

test('a pasted code submits itself', async () => {
  const { services } = await renderCodeStep();
  await fillField('Sign-in code', `Code: ${server.code.slice(0, 3)} ${server.code.slice(3)}`);

  expect(await readAccountSession(services.secureStore)).toMatchObject({ email: EMAIL });
});

test('a wrong code gets an inline error and empties the boxes', async () => {
  await renderCodeStep();
  await enterWrongCode();

  expect(screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('a code expires after ten minutes', async () => {
  await renderCodeStep();
  await suspendApp(10 * MINUTE_MS);
  await fillField('Sign-in code', server.code);

  expect(screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen();
});

test('a code entered offline is kept for a retry', async () => {
  const { services } = await renderCodeStep();
  server.faults.offline = true;
  await fillField('Sign-in code', server.code);
  expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();

  server.faults.offline = false;
  await pressButton('Try again');
  expect(await readAccountSession(services.secureStore)).toMatchObject({ email: EMAIL });
});

test('a new code can be requested after a 30-second countdown', async () => {
  await renderCodeStep();
  expect(screen.getByText('Send a new code in 00:30')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Send a new code/ })).toBeNull();

  await advanceTime(30_000);
  await pressButton('Send a new code');
  expect(server.routes).toEqual(['POST /auth/code', 'POST /auth/code']);
});

test('a lockout counts down, and then offers a new code', async () => {
  await renderCodeStep();
  for (let attempt = 0; attempt < 6; attempt++) await enterWrongCode();
  expect(screen.getByText('You can ask for a new code in 15 minutes.')).toBeOnTheScreen();

  await suspendApp(14 * MINUTE_MS);
  expect(screen.getByText('You can ask for a new code in 1 minute.')).toBeOnTheScreen();
  await suspendApp(MINUTE_MS);
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('going back from the code keeps the address', async () => {
  await renderCodeStep();
  await pressButton('Back');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('Restore signs in, unlocks premium and returns to the screen it started on', async () => {
  const app = await renderRoute('/settings');
  await pressButton(/^Restore/);
  await signIn(server);

  expect(app.getPathname()).toBe('/settings');
  expect(screen.getByRole('button', { name: 'Theme, Light' })).toBeOnTheScreen();
});

test('a build without a server address says so', async () => {
  server.transport.baseUrl = null;
  await renderRoute();

  expect(screen.getByText('Not available in this build')).toBeOnTheScreen();
});
