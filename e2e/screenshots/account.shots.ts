import { expect, test } from '@playwright/test';

import { HttpError } from '../../dev/fakeServer/http';
import { openApp, restartApp } from '../support/app';
import { RoutedServer } from '../support/routedServer';
import { captureScreen, captureSizes, captureThemes } from '../support/screenshots';
import { EMAIL, getField, pressButton, signIn } from '../support/syncFlows';

test('the email step', async ({ page }) => {
  const server = new RoutedServer();
  await server.openApp(page, { path: '/sign-in' });
  await captureSizes(page, 'sign-in');
  await getField(page, 'Email').fill('ada@example');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'sign-in-invalid');

  await getField(page, 'Email').fill(EMAIL);
  server.intercept = () => 'offline';
  await pressButton(page, 'Send code');
  await captureScreen(page, 'sign-in-offline');
  server.intercept = () => new HttpError('rate_limited', 'limit', 2_520_000).response;
  await pressButton(page, 'Send code');
  await captureScreen(page, 'sign-in-rate-limited');
  server.holdRequests(() => true);
  await pressButton(page, 'Send code');
  await captureScreen(page, 'sign-in-sending');
  await captureThemes(page, 'sign-in');
});

test('the code step', async ({ page }) => {
  const server = new RoutedServer();
  await server.openApp(page, { path: '/sign-in' });
  await getField(page, 'Email').fill(EMAIL);
  await pressButton(page, 'Send code');
  const codeField = getField(page, 'Sign-in code');
  await codeField.fill('482');
  await captureSizes(page, 'sign-in-code');

  server.intercept = () => 'offline';
  await codeField.fill('482915');
  await captureScreen(page, 'sign-in-code-offline');
  const release = server.holdRequests(() => true);
  await pressButton(page, 'Try again');
  await captureScreen(page, 'sign-in-code-checking');
  release();
  await expect(codeField).toHaveValue('');
  await captureScreen(page, 'sign-in-code-wrong');
  server.intercept = () => new HttpError('sign_in_locked', 'locked', 900_000).response;
  await codeField.fill('111111');
  await captureScreen(page, 'sign-in-locked');
});

test('the account', async ({ page }) => {
  const server = new RoutedServer();
  await server.openApp(page, { path: '/account', premium: true });
  await captureScreen(page, 'account-signed-out');
  await pressButton(page, 'Sign in');
  await signIn(page, server);
  await restartApp(page);
  await captureSizes(page, 'account');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'account-sign-out');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Delete cloud copy/);
  await captureScreen(page, 'account-delete-cloud-copy');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Delete account/);
  await captureScreen(page, 'account-delete');
  server.intercept = () => 'offline';
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'account-delete-offline');
  server.intercept = () => new HttpError('invalid_token').response;
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'account-expired');
  await captureThemes(page, 'account-expired');
});

test('a build without a server', async ({ page }) => {
  await openApp(page, { path: '/sync', premium: true, devSettings: { serverKind: 'none' } });
  await captureScreen(page, 'sync-no-server');
});
