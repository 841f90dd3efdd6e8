import { expect, test, type Page } from '@playwright/test';

import type { Session } from '@/features/sessions/session';
import { THEME_NAMES } from '@/shared/theme/themeName';
import { DAY_MS } from '@/shared/time';
import { buildSession, buildTag } from '@test/factories';

import { openApp, restartApp, type OpenAppOptions } from '../support/app';
import { captureScreen, captureSizes } from '../support/screenshots';
import { interceptDatabase } from './interceptDatabase';

const LOAD_TIMEOUT_MS = 60_000;
const NOW = '2026-03-27T16:00Z';
/** Text that appears once each period has loaded. */
const PERIOD_MARKERS = { Day: /^Of daily goal/, Month: /^March 2026/, All: /^Best (month|year)/ };
const PREMIUM_HISTORY = { now: NOW, premium: true, history: 1500 };
const READ_FAULTS = [
  { fault: 'stall', state: 'loading', label: /^Loading/ },
  { fault: 'fail', state: 'error', label: /^Try again/ },
] as const;

/** Completed mornings, abandoned afternoons and a lower current week: all three recommendations. */
function buildRecommendationHistory(): Session[] {
  return Array.from({ length: 45 }, (_, index) => index + 3).flatMap((daysAgo) => {
    const getStart = (time: string): number => Date.parse(`2026-03-27T${time}Z`) - daysAgo * DAY_MS;
    const buildAbandoned = (time: string): Session =>
      buildSession(getStart(time), 14 + (daysAgo % 6), { status: 'abandoned', plannedMin: 25 });
    return [
      daysAgo % 9 === 0 ? buildAbandoned('09:05') : buildSession(getStart('09:05')),
      daysAgo % 3 === 0 ? buildSession(getStart('11:10')) : buildAbandoned('11:10'),
      ...(daysAgo % 2 === 0 ? [buildAbandoned('14:20')] : []),
      daysAgo % 4 === 0 ? buildSession(getStart('16:30')) : buildAbandoned('16:30'),
    ];
  });
}

/** Streaks and the heatmap load in chunks, and Skia draws after the layout. */
async function waitUntilLoaded(page: Page): Promise<void> {
  const options = { timeout: LOAD_TIMEOUT_MS };
  await expect(page.locator('canvas').first()).toBeAttached(options);
  await expect(page.getByLabel(/loading$/i)).toHaveCount(0, options);
}

async function captureLoadedThemes(page: Page, name: string): Promise<void> {
  for (const theme of THEME_NAMES) {
    await restartApp(page, { premium: true, theme });
    await waitUntilLoaded(page);
    await captureScreen(page, `${name}-${theme}`);
  }
}

async function openStats(page: Page, options: OpenAppOptions): Promise<void> {
  await openApp(page, { ...options, path: '/stats' });
  await waitUntilLoaded(page);
}

async function selectPeriod(page: Page, name: string, marker: RegExp): Promise<void> {
  await page.getByRole('radio', { name }).click();
  await expect(page.getByText(marker).first()).toBeVisible();
}

async function selectTag(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: /^Filter by tag/ }).click();
  await page.getByRole('radio', { name }).click();
}

async function scrollToEnd(page: Page): Promise<void> {
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, 3000);
}

test('stats periods', async ({ page }) => {
  await openStats(page, PREMIUM_HISTORY);
  await captureSizes(page, 'stats-week');
  await page.getByRole('button', { name: 'Previous week' }).click();
  await expect(page.getByText('Mar 16 – Mar 22')).toBeVisible();
  await page.getByRole('button', { name: /^Tuesday, / }).click();
  await captureScreen(page, 'stats-selected-bar');
  for (const [period, marker] of Object.entries(PERIOD_MARKERS)) {
    await selectPeriod(page, period, marker);
    await captureScreen(page, `stats-${period.toLowerCase()}`);
  }
  await scrollToEnd(page);
  await captureScreen(page, 'stats-cards');
});

test('stats filter', async ({ page }) => {
  await openStats(page, { ...PREMIUM_HISTORY, tags: [buildTag('Piano')] });
  await selectTag(page, 'Thesis');
  await captureScreen(page, 'stats-filtered');
  await selectTag(page, 'Piano');
  await captureScreen(page, 'stats-empty-filter');
  await page.getByRole('button', { name: /^When you focus/ }).click();
  await captureScreen(page, 'heatmap-empty-filter');
});

test('stats for a free user', async ({ page }) => {
  await openStats(page, { now: NOW, history: 300 });
  await captureSizes(page, 'stats-locked');
  await scrollToEnd(page);
  await captureScreen(page, 'stats-locked-cards');
  for (const route of ['heatmap', 'insights']) {
    await page.goto(`/${route}`);
    await expect(page.getByText('Premium', { exact: true })).toBeVisible();
    await captureScreen(page, `${route}-locked`);
  }
});

test('stats without data', async ({ page }) => {
  await openStats(page, { now: NOW, premium: true });
  await captureScreen(page, 'stats-no-data');
  for (const route of ['heatmap', 'insights']) {
    await page.goto(`/${route}`);
    await expect(page.getByRole('button', { name: 'Start focusing' })).toBeVisible();
    await captureScreen(page, `${route}-no-data`);
  }
});

for (const { fault, state, label } of READ_FAULTS) {
  test(`stats ${state}`, async ({ page }) => {
    await openApp(page, { now: NOW, premium: true });
    await page.getByRole('tab', { name: 'Settings' }).click();
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
    await interceptDatabase(page, fault);
    await page.getByRole('tab', { name: 'Stats' }).click();
    await expect(page.getByLabel(label)).toBeVisible();
    await captureScreen(page, `stats-${state}`);
  });

  // Under the paywall, an unlocked screen has not read anything yet.
  for (const route of ['heatmap', 'insights']) {
    test(`${route} ${state}`, async ({ page }) => {
      await openApp(page, { now: NOW, path: `/${route}` });
      await page.getByRole('button', { name: 'See Premium' }).click();
      await page.getByRole('button', { name: /^Buy/ }).click();
      await expect(page.getByText('Welcome to Premium')).toBeVisible();
      await interceptDatabase(page, fault);
      await page.getByRole('button', { name: 'Done' }).click();
      await expect(page.getByLabel(label)).toBeVisible();
      await captureScreen(page, `${route}-${state}`);
    });
  }
}

test('heatmap with an empty span', async ({ page }) => {
  const sessions = [buildSession('2025-11-03T09:00Z')];
  await openApp(page, { now: NOW, premium: true, path: '/heatmap', sessions });
  await page.getByRole('button', { name: /^Time span/ }).click();
  await captureScreen(page, 'heatmap-spans');
  await page.getByRole('radio', { name: 'Last 30 days' }).click();
  await expect(page.getByRole('button', { name: 'Show all time' })).toBeVisible();
  await captureScreen(page, 'heatmap-empty-span');
});

test('stats with little data and stray dates', async ({ page }) => {
  const starts = [
    '1970-01-02T09:00Z',
    '2026-03-10T09:00Z',
    '2026-03-11T14:00Z',
    '2099-01-01T09:00Z',
  ];
  const sessions = starts.map((start) => buildSession(start));
  await openStats(page, { now: NOW, premium: true, sessions });
  await captureScreen(page, 'stats-empty-period');
  await selectPeriod(page, 'All', PERIOD_MARKERS.All);
  await captureScreen(page, 'stats-stray-dates');
  await page.getByRole('button', { name: /^Insights/ }).click();
  await captureScreen(page, 'insights-too-little-data');
});

test('stats over many years', async ({ page }) => {
  await openStats(page, { ...PREMIUM_HISTORY, history: 12_000 });
  await selectPeriod(page, 'All', PERIOD_MARKERS.All);
  await captureScreen(page, 'stats-years');
});

test('heatmap', async ({ page }) => {
  await openApp(page, { ...PREMIUM_HISTORY, path: '/heatmap' });
  const grid = page.getByRole('slider');
  await waitUntilLoaded(page);
  await captureSizes(page, 'heatmap');
  await grid.hover({ position: { x: 20, y: 20 } });
  await page.mouse.down();
  await grid.hover({ position: { x: 160, y: 300 } });
  await page.mouse.up();
  await expect(grid).toHaveAttribute('aria-valuetext', /^Thursday/);
  await captureScreen(page, 'heatmap-selected-cell');
  await captureLoadedThemes(page, 'heatmap');
});

test('insights', async ({ page }) => {
  await openApp(page, {
    now: NOW,
    premium: true,
    path: '/insights',
    sessions: buildRecommendationHistory(),
  });
  await waitUntilLoaded(page);
  await captureSizes(page, 'insights');
  await page.getByRole('button', { name: /^Set focus to/ }).click();
  await captureScreen(page, 'insights-applied');
  await scrollToEnd(page);
  await captureScreen(page, 'insights-charts');
  await captureLoadedThemes(page, 'insights');
});

test('stats themes', async ({ page }) => {
  await openStats(page, PREMIUM_HISTORY);
  await captureLoadedThemes(page, 'stats');
});
