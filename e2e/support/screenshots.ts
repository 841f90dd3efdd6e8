import { mkdir, writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { THEME_NAMES } from '@/shared/theme/themeName';

import { restartApp } from './app';
import { DEVICES, emulateDevice, type DeviceName } from './devices';

const SETTLE_INTERVAL_MS = 300;
/** A running countdown may never give two equal frames. */
const MAX_FRAME_COUNT = 6;

async function captureSettledFrame(page: Page): Promise<Buffer> {
  let previousFrame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const frame = await page.screenshot();
    if (frame.equals(previousFrame)) break;
    previousFrame = frame;
  }
  return previousFrame;
}

/** Writes `screenshots/<width>x<height>/<name>.png` once the screen has stopped changing. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const { width, height } = page.viewportSize() ?? DEVICES.phone.viewport;
  const directory = `screenshots/${width}x${height}`;
  await mkdir(directory, { recursive: true });
  await writeFile(`${directory}/${name}.png`, await captureSettledFrame(page));
}

/** Captures the current screen on every device, and returns to the phone. */
export async function captureSizes(page: Page, name: string): Promise<void> {
  for (const deviceName of Object.keys(DEVICES) as DeviceName[]) {
    await emulateDevice(page, deviceName);
    await captureScreen(page, name);
  }
  await emulateDevice(page, 'phone');
}

/** Restarts the app as premium in each theme, and captures its route as `<name>-<theme>`. */
export async function captureThemes(page: Page, name: string): Promise<void> {
  for (const theme of THEME_NAMES) {
    await restartApp(page, { premium: true, theme });
    await captureScreen(page, `${name}-${theme}`);
  }
}
