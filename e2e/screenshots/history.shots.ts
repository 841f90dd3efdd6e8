import { expect, test, type Page } from '@playwright/test';

import { buildSession, buildTag } from '@test/factories';

import { openApp, setDevSettings } from '../support/app';
import { emulateDevice } from '../support/devices';
import { RoutedServer } from '../support/routedServer';
import { captureScreen, captureSizes, captureThemes } from '../support/screenshots';
import { createPassphrase, enterPassphrase, expectHeading, turnOnSync } from '../support/syncFlows';

const now = '2026-03-25T12:00Z';
const thesis = buildTag('Thesis');
const pausedSession = buildSession('2026-03-25T09:00Z', 25, {
  tagId: thesis.id,
  note: 'Chapter 3: tighten the methods section',
  endedAt: Date.parse('2026-03-25T09:37Z'),
  runningIntervals: [
    { startedAt: Date.parse('2026-03-25T09:00Z'), durationSec: 600 },
    { startedAt: Date.parse('2026-03-25T09:22Z'), durationSec: 900 },
  ],
});
const oldSession = buildSession('2026-01-10T09:00Z');
const records = { now, tags: [thesis], sessions: [pausedSession, oldSession] };

function pressFirstButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

/** The preview's SQLite runs in a worker, so every later query stays pending. */
function stallDatabase(page: Page): Promise<void> {
  return page.evaluate(() => {
    Worker.prototype.postMessage = () => undefined;
  });
}

test('history', async ({ page }) => {
  await openApp(page, { path: '/history', now, premium: true, history: 600 });
  await page.getByText('Yesterday').waitFor();
  await captureSizes(page, 'history');
  await pressFirstButton(page, 'Filter by tag');
  await captureScreen(page, 'history-tag-filter');
  await page.getByRole('radio', { name: 'Thesis' }).click();
  await pressFirstButton(page, 'Jump to date');
  await pressFirstButton(page, 'Previous month');
  await captureScreen(page, 'history-jump-to-date');
  await pressFirstButton(page, /February 12/);
  await captureSizes(page, 'history-filtered');
  await pressFirstButton(page, 'Feb 12, 2026');
  await pressFirstButton(page, 'Previous year');
  await pressFirstButton(page, /February 12/);
  await captureScreen(page, 'history-no-matches');
  await captureThemes(page, 'history');
});

test('history while it loads', async ({ page }) => {
  await openApp(page, { now });
  await stallDatabase(page);
  await page.getByRole('tab', { name: 'History' }).click();
  await captureScreen(page, 'history-loading');
});

test('history while its next page loads', async ({ page }) => {
  await openApp(page, { path: '/history', now, premium: true, history: 200 });
  await page.getByText('Yesterday').waitFor();
  await stallDatabase(page);
  await expect(async () => {
    await page.getByTestId('history-list').evaluate((list) => list.scrollBy(0, list.scrollHeight));
    await expect(page.getByLabel('Loading earlier sessions')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await captureScreen(page, 'history-paging');
});

test('history on the free plan', async ({ page }) => {
  const abandoned = buildSession('2026-03-24T14:05Z', 12, { status: 'abandoned', plannedMin: 25 });
  const manual = buildSession('2026-03-24T11:00Z', 40, { manual: true });
  const sessions = [...records.sessions, abandoned, manual];
  await openApp(page, { ...records, path: '/history', sessions });
  await captureSizes(page, 'history-upgrade-row');
});

test('history with only hidden rows', async ({ page }) => {
  await openApp(page, { path: '/history', now, sessions: [oldSession] });
  await captureScreen(page, 'history-only-hidden');
});

test('empty history', async ({ page }) => {
  await openApp(page, { path: '/history', now });
  await captureSizes(page, 'history-empty');
});

test('session detail', async ({ page }) => {
  await openApp(page, { ...records, path: `/session/${pausedSession.id}`, premium: true });
  await captureSizes(page, 'session');
  await page.getByLabel('Note').fill('A long note. '.repeat(16));
  await captureScreen(page, 'session-note-limit');
  await pressFirstButton(page, 'Back');
  await captureScreen(page, 'session-unsaved-changes');
  await pressFirstButton(page, 'Keep editing');
  await page.getByLabel('Note').fill(pausedSession.note);
  await captureThemes(page, 'session');
  await pressFirstButton(page, 'Delete session');
  await captureScreen(page, 'session-deleted-undo');
  await page.goto(`/session/${pausedSession.id}`);
  await page.getByRole('button', { name: 'Go to History' }).waitFor();
  await captureScreen(page, 'session-missing');
});

test('session detail on the free plan', async ({ page }) => {
  await openApp(page, { ...records, path: `/session/${pausedSession.id}` });
  await captureScreen(page, 'session-free');
  await page.goto(`/session/${oldSession.id}`);
  await page.getByRole('button', { name: 'See Premium' }).waitFor();
  await captureScreen(page, 'session-locked');
});

test('session detail after a deletion on another device', async ({ page, browser }) => {
  const server = new RoutedServer();
  const otherPage = await browser.newPage();
  await server.openApp(page, { ...records, now: undefined, path: '/sync', premium: true });
  await turnOnSync(page, server);
  await createPassphrase(page);
  await expectHeading(page, 'Up to date');
  await server.openApp(otherPage, { path: '/sync', premium: true });
  await turnOnSync(otherPage, server);
  await enterPassphrase(otherPage);
  await expectHeading(otherPage, 'Up to date');

  await page.goto(`/session/${pausedSession.id}`);
  await page.getByLabel('Note').fill('Chapter 3, second pass');
  await otherPage.goto(`/session/${pausedSession.id}`);
  await pressFirstButton(otherPage, 'Delete session');
  await page.getByText('Deleted on another device').waitFor();
  await captureScreen(page, 'session-deleted-elsewhere');
  await otherPage.close();
});

test('add entry', async ({ page }) => {
  await openApp(page, { ...records, path: '/add-entry', premium: true });
  await captureSizes(page, 'add-entry');
  await page.getByLabel('Minutes', { exact: true }).fill('900');
  await captureScreen(page, 'add-entry-invalid');
  await page.getByLabel('Start time').fill('11:40');
  await pressFirstButton(page, '45 minutes');
  await captureScreen(page, 'add-entry-future');
  await page.getByLabel('Start time').fill('08:45');
  await captureScreen(page, 'add-entry-overlap');
  await setDevSettings(page, { failWrites: true });
  await pressFirstButton(page, 'Save');
  await emulateDevice(page, 'smallPhone');
  await captureScreen(page, 'add-entry-write-failed');
  await emulateDevice(page, 'phone');
  await setDevSettings(page, { failWrites: false });
  await captureThemes(page, 'add-entry');
});
