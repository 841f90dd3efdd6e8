import fc from 'fast-check';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/shared/time';
import { buildSession, buildTag } from '@test/factories';
import { createTestStats } from '@test/stats';
import { setTimeZone } from '@test/timeZone';

import { calculateStreaks } from './rules/streaks';
import { getCompletionRate } from './rules/totals';
import { readDailyFocus } from './statsReaders';

const GOAL_MIN = 30;
/** Every offset and clock change in these zones is a multiple of this. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const tag = buildTag('Study');

/** Each zone's clock changes in 2026. Kathmandu has none, and gets a new year and a new month. */
const PIVOT_TIMES = {
  'America/Los_Angeles': ['2026-03-08T10:00Z', '2026-11-01T09:00Z'],
  'Europe/Berlin': ['2026-03-29T01:00Z', '2026-10-25T01:00Z'],
  'Asia/Kathmandu': ['2025-12-31T18:15Z', '2026-05-31T18:15Z'],
  'America/Santiago': ['2026-04-05T03:00Z', '2026-09-06T04:00Z'],
};

const offsetSecArbitrary = fc.oneof(
  fc.integer({ min: -3 * 3600, max: 3 * 3600 }),
  fc.integer({ min: -1000, max: 1000 }).map((step) => step * 347),
);

const sessionArbitrary = fc.record({
  offsetSec: offsetSecArbitrary,
  runs: fc.array(
    fc.record({
      durationSec: fc.integer({ min: 1, max: 3000 }),
      pauseSec: fc.integer({ min: 0, max: 30_000 }),
    }),
    { minLength: 1, maxLength: 3 },
  ),
  status: fc.constantFrom('completed', 'abandoned'),
  phase: fc.constantFrom('focus', 'focus', 'focus', 'break'),
  tagId: fc.constantFrom(null, tag.id),
});

function toSession({ offsetSec, runs, ...fields }, pivot) {
  const startedAt = pivot + offsetSec * SECOND_MS;
  let time = startedAt;
  const runningIntervals = runs.map(({ durationSec, pauseSec }) => {
    const interval = { startedAt: time, durationSec };
    time += (durationSec + pauseSec) * SECOND_MS;
    return interval;
  });
  const actualSec = sumValues(runs.map((run) => run.durationSec));
  return buildSession(startedAt, 25, { ...fields, actualSec, runningIntervals });
}

const sumValues = (values) => values.reduce((total, value) => total + value, 0);

/** The reference reads the calendar from `Intl`, so it shares no date arithmetic with the app. */
function createCalendar(timeZone) {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    weekday: 'short',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
  });
  const cache = new Map();
  return (time) => {
    const quarterHour = Math.floor(time / QUARTER_HOUR_MS);
    if (!cache.has(quarterHour)) {
      const parts = Object.fromEntries(
        formatter.formatToParts(time).map((part) => [part.type, part.value]),
      );
      const day = Date.UTC(parts.year, parts.month - 1, parts.day) / DAY_MS;
      const weekday = WEEKDAYS.indexOf(parts.weekday);
      const week = day - ((weekday + 6) % 7);
      cache.set(quarterHour, {
        day,
        week,
        month: `${parts.year}-${parts.month}`,
        all: 0,
        cell: weekday * 24 + Number(parts.hour),
      });
    }
    return cache.get(quarterHour);
  };
}

function calculateReferenceStreaks(sessions, calendar, today) {
  const isMet = (day) =>
    sumValues(
      sessions
        .filter((session) => calendar(session.startedAt).day === day)
        .map((session) => session.actualSec),
    ) >=
    GOAL_MIN * 60;
  const countStreakDays = (day) => (isMet(day) ? 1 + countStreakDays(day - 1) : 0);
  const lengths = sessions.map((session) => countStreakDays(calendar(session.startedAt).day));
  return {
    current: countStreakDays(today) || countStreakDays(today - 1),
    best: Math.max(0, ...lengths),
  };
}

function calculateReferenceCells(sessions, calendar) {
  const cells = Array.from({ length: 168 }, () => ({ focusSec: 0, ids: new Set() }));
  for (const { id, runningIntervals } of sessions) {
    for (const { startedAt, durationSec } of runningIntervals) {
      const end = startedAt + durationSec * SECOND_MS;
      for (
        let time = startedAt - (startedAt % QUARTER_HOUR_MS);
        time < end;
        time += QUARTER_HOUR_MS
      ) {
        const cell = cells[calendar(time).cell];
        cell.focusSec +=
          (Math.min(end, time + QUARTER_HOUR_MS) - Math.max(startedAt, time)) / SECOND_MS;
        cell.ids.add(id);
      }
    }
  }
  return cells;
}

describe.each(Object.keys(PIVOT_TIMES))('in %s', (timeZone) => {
  const calendar = createCalendar(timeZone);

  /** Calls `check` with the app's statistics and the focus sessions that they should count. */
  function assertForHistories(check) {
    setTimeZone(timeZone);
    const property = fc.asyncProperty(
      fc.constantFrom(...PIVOT_TIMES[timeZone].map(Date.parse)),
      offsetSecArbitrary,
      fc.array(sessionArbitrary, { maxLength: 30, size: 'max' }),
      fc.boolean(),
      async (pivot, nowOffsetSec, drafts, isFiltered) => {
        const now = pivot + nowOffsetSec * SECOND_MS;
        const sessions = drafts.map((draft) => toSession(draft, pivot));
        const filter = isFiltered ? { kind: 'tag', tagId: tag.id } : { kind: 'all' };
        const stats = await createTestStats({ now, sessions, tags: [tag], filter });
        const counted = sessions.filter(
          (session) =>
            session.phase === 'focus' && calendar(session.startedAt).day <= calendar(now).day,
        );
        const filtered = counted.filter((session) => !isFiltered || session.tagId === tag.id);
        await check({ stats, now, counted, filtered });
      },
    );
    return fc.assert(property, { seed: 20260304, numRuns: 30 });
  }

  test('totals, bars and completion rate match the reference', () =>
    assertForHistories(async ({ stats, now, filtered }) => {
      for (const period of ['day', 'week', 'month', 'all']) {
        const expected = filtered.filter(
          (session) => calendar(session.startedAt)[period] === calendar(now)[period],
        );
        const expectedSec = sumValues(expected.map((session) => session.actualSec));
        const completedCount = expected.filter((session) => session.status === 'completed').length;
        const { totals, bars } = await stats.readSummary(period);
        expect(totals.focusSec).toBe(expectedSec);
        expect(sumValues(bars.map((bar) => bar.focusSec))).toBe(expectedSec);
        expect(getCompletionRate(totals)).toBe(
          expected.length ? completedCount / expected.length : null,
        );
      }
    }));

  test('streaks match the reference', () =>
    assertForHistories(async ({ stats, now, counted }) => {
      const dailyFocus = await readDailyFocus(stats.database, stats.today);
      const goals = { dailyGoalMin: GOAL_MIN, pastGoals: [] };
      expect(calculateStreaks(dailyFocus, null, goals, stats.today)).toEqual(
        calculateReferenceStreaks(counted, calendar, calendar(now).day),
      );
    }));

  test('the heatmap matches the reference, and its minutes sum to the total focus time', () =>
    assertForHistories(async ({ stats, filtered }) => {
      const { cells } = await stats.readHeatmap();
      const referenceCells = calculateReferenceCells(filtered, calendar);
      const mismatches = cells.filter(({ weekday, hour, focusMin, sessionCount }) => {
        const { focusSec, ids } = referenceCells[weekday * 24 + hour];
        return Math.abs(focusMin * 60 - focusSec) >= 60 || sessionCount !== ids.size;
      });
      expect(mismatches).toEqual([]);
      const { totals } = await stats.readSummary('all');
      expect(sumValues(cells.map((cell) => cell.focusMin))).toBe(Math.floor(totals.focusSec / 60));
    }));
});
