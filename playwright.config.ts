import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { DEVICES } from './e2e/support/devices';

const PREVIEW_PORT = process.env.PREVIEW_PORT || '8090';
/** A running `npm run dev:app`, which spares the export. */
const PREVIEW_URL = process.env.PREVIEW_URL;

function findChromium(): string {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL || `http://localhost:${PREVIEW_PORT}`,
    launchOptions: { executablePath: findChromium() },
    viewport: DEVICES.phone.viewport,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: '**/*.shots.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `npm run export:preview && node scripts/serve-preview.mjs ${PREVIEW_PORT}`,
        url: `http://127.0.0.1:${PREVIEW_PORT}`,
        timeout: 900_000,
      },
});
