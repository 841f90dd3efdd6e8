import { expect, type Page } from '@playwright/test';

import type { DevSettings } from '../../dev/devSettings';
import type { LaunchSetup } from '../../dev/launchSetup';
import { DEV_SETTINGS_KEY } from '../../dev/storageKeys';
import { emulateDevice } from './devices';

/** A development server bundles the app on the first request. */
const START_TIMEOUT_MS = 240_000;

export interface OpenAppOptions extends LaunchSetup {
  path?: string;
  /** Installs Playwright's clock at this time. It keeps running, and `page.clock` moves it. */
  now?: Date | string;
  notifications?: DevSettings['notificationPermission'];
  devSettings?: Partial<DevSettings>;
}

async function waitUntilStarted(page: Page): Promise<void> {
  await expect(page.locator('#root')).toHaveText(/\S/, { timeout: START_TIMEOUT_MS });
}

/** Installs and launches the app. The options apply once, so a reload is a restart. */
export async function openApp(page: Page, options: OpenAppOptions = {}): Promise<void> {
  const { path = '/', now, notifications = 'granted', devSettings, ...launchSetup } = options;
  const settings: Partial<DevSettings> = {
    menuVisible: false,
    notificationPermission: notifications,
    launchSetup: { onboardingDone: true, ...launchSetup },
    ...devSettings,
  };
  await page.addInitScript(
    ({ key, value }) => {
      if (localStorage.getItem(key) === null) localStorage.setItem(key, value);
    },
    { key: DEV_SETTINGS_KEY, value: JSON.stringify(settings) },
  );
  if (now) await page.clock.install({ time: now });
  await emulateDevice(page, 'phone');
  await page.goto(path, { timeout: START_TIMEOUT_MS });
  await waitUntilStarted(page);
}

export async function setDevSettings(page: Page, changes: Partial<DevSettings>): Promise<void> {
  await page.evaluate((changes) => window.marzanoDev.setSettings(changes), changes);
}

/** Restarts the app on its current route, after applying `launchSetup`. */
export async function restartApp(page: Page, launchSetup?: LaunchSetup): Promise<void> {
  if (launchSetup) await setDevSettings(page, { launchSetup });
  await page.reload();
  await waitUntilStarted(page);
}
