import { expect, test, type Page } from '@playwright/test';

import { buildSession, buildTag } from '@test/factories';

import { openApp, setDevSettings } from '../support/app';
import { captureScreen, captureSizes, captureThemes } from '../support/screenshots';
import { pressButton } from '../support/syncFlows';

const NOW = '2026-03-04T10:17Z';
const thesis = buildTag('Thesis');
const pastDays = Array.from({ length: 12 }, (_, index) =>
  buildSession(Date.parse(NOW) - (index + 1) * 86_400_000, 120),
);
const SCENE = {
  now: NOW,
  premium: true,
  tags: [thesis],
  settings: { selectedTagId: thesis.id },
  sessions: [
    ...pastDays,
    buildSession('2026-03-04T09:12Z', 25, { tagId: thesis.id }),
    buildSession('2026-03-04T09:45Z', 25, { tagId: thesis.id, note: 'Chapter 3' }),
  ],
};

async function runFocus(page: Page, duration: string): Promise<void> {
  await pressButton(page, 'Start focus');
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await page.clock.fastForward(duration);
}

test('a cycle', async ({ page }) => {
  await openApp(page, SCENE);
  await captureScreen(page, 'timer-idle');
  await runFocus(page, '07:42');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'timer-paused');
  await pressButton(page, 'Stop');
  await captureScreen(page, 'timer-stop-dialog');
  await pressButton(page, 'Keep going');
  await pressButton(page, 'Resume');
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await page.clock.fastForward('20:00');
  await captureScreen(page, 'timer-break');
  await pressButton(page, 'Add note');
  await page.getByLabel('Note', { exact: true }).fill('Drafted the method section');
  await captureScreen(page, 'timer-note');
  await pressButton(page, 'Save note');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'timer-break-paused');
});

test('a running focus', async ({ page }) => {
  await openApp(page, SCENE);
  await runFocus(page, '07:42');
  await captureSizes(page, 'timer');
  await page.getByRole('tab', { name: 'History' }).click();
  await captureScreen(page, 'timer-mini');
  await page.getByRole('tab', { name: 'Timer' }).click();
  await captureThemes(page, 'timer');
});

test('a ready long break with the goal met', async ({ page }) => {
  const settings = {
    autoAdvance: false,
    longBreakOn: true,
    longBreakInterval: 3,
    dailyGoalMin: 75,
  };
  await openApp(page, { ...SCENE, settings });
  await runFocus(page, '26:00');
  await captureScreen(page, 'timer-break-ready');
});

test('a first launch with notifications denied', async ({ page }) => {
  await openApp(page, { now: NOW, notifications: 'denied' });
  await captureSizes(page, 'timer-permission');
  await runFocus(page, '00:10');
  await pressButton(page, 'Stop');
  await pressButton(page, 'Stop focus');
  await captureScreen(page, 'timer-discarded');
  await setDevSettings(page, { failWrites: true });
  await pressButton(page, 'Start focus');
  await captureScreen(page, 'timer-write-failed');
});

test('a cycle that finished while away', async ({ page }) => {
  await openApp(page, SCENE);
  await runFocus(page, '02:00:00');
  await captureScreen(page, 'timer-finished-away');
});

test('a hidden clock', async ({ page }) => {
  await openApp(page, { ...SCENE, settings: { hideClockOn: true } });
  await runFocus(page, '09:00');
  await expect(page.getByRole('button', { name: 'Show the clock and controls' })).toBeVisible();
  await captureScreen(page, 'timer-clock-hidden');
});

test('a focus that completes on screen', async ({ page }) => {
  await openApp(page, SCENE);
  await runFocus(page, '24:50');
  await page.getByText('25 min of focus done').waitFor();
  await captureSizes(page, 'timer-summary');
});

test('a focus started on another device', async ({ page }) => {
  const runningSession = buildSession('2026-03-04T10:10Z', 25, {
    status: 'running',
    deviceId: 'tablet',
    tagId: thesis.id,
    cycleIndex: 2,
    actualSec: 0,
    runningIntervals: [],
    endedAt: null,
    phaseEndsAt: Date.parse('2026-03-04T10:35Z'),
  });
  const sessions = [...SCENE.sessions, runningSession];
  await openApp(page, { ...SCENE, sessions, settings: { syncOn: true } });
  await page.getByText('Started on another device').waitFor();
  await captureScreen(page, 'timer-other-device');
});
