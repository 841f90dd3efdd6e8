import { test } from '@playwright/test';

import { openApp } from '../support/app';
import { captureScreen, captureSizes } from '../support/screenshots';
import { pressButton } from '../support/syncFlows';

test('onboarding steps', async ({ page }) => {
  await openApp(page, { onboardingDone: false, notifications: 'undetermined' });
  for (const name of ['focus', 'rest', 'streak']) {
    await captureSizes(page, `onboarding-${name}`);
    await pressButton(page, 'Continue');
  }
  await captureSizes(page, 'onboarding-permission');
  await pressButton(page, 'Allow notifications');
  await captureScreen(page, 'onboarding-permission-granted');
  await pressButton(page, 'Continue');
  await captureSizes(page, 'onboarding-goal');
});

test('onboarding with the permission denied', async ({ page }) => {
  await openApp(page, { onboardingDone: false, notifications: 'denied' });
  for (let cardIndex = 0; cardIndex < 3; cardIndex++) await pressButton(page, 'Continue');
  await captureScreen(page, 'onboarding-permission-denied');
});
