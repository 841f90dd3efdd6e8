import { createSessionTombstone } from '@/features/sessions/session';
import { createTagTombstone } from '@/features/tags/tag';
import { getWholeMinutes } from '@/shared/time';
import { buildSession, buildTag } from '@test/factories';
import {
  buildAbandonedSession,
  buildPausedSession,
  buildRunningFocus,
  createTestStats,
} from '@test/stats';
import { setTimeZone } from '@test/timeZone';

import { EARLIEST_TIME } from './periods';
import { getDailyAverageSec } from './periodSummary';
import { getCompletionRate } from './totals';

const now = '2026-03-04T20:00';
const listMinutes = (bars) => bars.map((bar) => bar.focusSec / 60);
const toMinutesByHour = (bars) =>
  Object.fromEntries(
    bars
      .filter((bar) => bar.focusSec > 0)
      .map((bar) => [new Date(bar.start).getHours(), bar.focusSec / 60]),
  );

async function readSummary(period, sessions, options = {}) {
  return (await createTestStats({ now, sessions, ...options })).readSummary(period, options.time);
}

describe('totals', () => {
  test('abandoned sessions count as focus time and lower the completion rate', async () => {
    const { totals } = await readSummary('day', [
      buildSession('2026-03-04T09:00'),
      buildAbandonedSession('2026-03-04T10:00', 10),
    ]);
    expect(getWholeMinutes(totals.focusSec)).toBe(35);
    expect(getCompletionRate(totals)).toBe(0.5);
  });

  test('breaks and deleted sessions do not count', async () => {
    const deleted = { ...createSessionTombstone(buildSession(now), 1), startedAt: Date.parse(now) };
    const { totals } = await readSummary('all', [
      buildSession('2026-03-04T09:00', 5, { phase: 'break' }),
      deleted,
    ]);
    expect(totals.sessionCount).toBe(0);
    expect(getCompletionRate(totals)).toBeNull();
  });

  test('seconds are summed before they are floored to minutes', async () => {
    const sessions = ['09:00', '10:00'].map((time) =>
      buildAbandonedSession(`2026-03-04T${time}`, 1.5),
    );
    expect(getWholeMinutes((await readSummary('day', sessions)).totals.focusSec)).toBe(3);
  });

  test('the running session counts once as focus time, and not in the completion rate', async () => {
    const activeRow = buildSession('2026-03-04T19:00', 4, { status: 'running' });
    const runningFocus = buildRunningFocus('2026-03-04T19:00', 10);
    const { totals } = await readSummary('week', [buildSession('2026-03-04T09:00'), activeRow], {
      runningFocus,
    });
    expect(getWholeMinutes(totals.focusSec)).toBe(35);
    expect(getCompletionRate(totals)).toBe(1);
  });

  test('the running session is not in an earlier day', async () => {
    const runningFocus = buildRunningFocus('2026-03-04T19:00', 10);
    const { totals, bars } = await readSummary('day', [], {
      runningFocus,
      time: '2026-03-03T12:00',
    });
    expect(totals.focusSec).toBe(0);
    expect(toMinutesByHour(bars)).toEqual({});
  });

  test('25 minutes from 23:50 in Los Angeles all belong to the start day', async () => {
    setTimeZone('America/Los_Angeles');
    const { bars } = await readSummary('week', [buildSession('2026-03-02T23:50')]);
    expect(listMinutes(bars)).toEqual([25, 0, 0, 0, 0, 0, 0]);
  });

  test('a session paused overnight is credited to its start day', async () => {
    const session = buildPausedSession(['2026-03-02T22:00', 10], ['2026-03-03T08:00', 15]);
    expect(listMinutes((await readSummary('week', [session])).bars)).toEqual([
      25, 0, 0, 0, 0, 0, 0,
    ]);
  });

  test.each([
    ['mon', 0],
    ['sun', 25],
  ])(
    'a week that starts on %s has %i minutes from the Sunday before',
    async (weekStart, minutes) => {
      const { totals } = await readSummary('week', [buildSession('2026-03-01T09:00')], {
        weekStart,
      });
      expect(getWholeMinutes(totals.focusSec)).toBe(minutes);
    },
  );

  test.each(['week', 'month', 'all'])(
    'future-dated sessions are not in the %s total',
    async (period) => {
      const sessions = ['2026-03-04', '2026-03-05', '2099-01-01'].map((date) =>
        buildSession(`${date}T09:00`),
      );
      expect((await readSummary(period, sessions)).totals.sessionCount).toBe(1);
    },
  );
});

test('the daily average runs from the day of the oldest session to today', async () => {
  const first = buildSession('2026-03-03T09:00', 90);
  const { today, readSummary } = await createTestStats({ now, sessions: [first] });
  const { bars } = await readSummary('month');
  expect(getDailyAverageSec(bars, first.startedAt, today)).toBe(45 * 60);
});

describe('hour bars', () => {
  test('a session is split across the hours in which it ran', async () => {
    const { bars } = await readSummary('day', [buildSession('2026-03-04T05:50', 90)]);
    expect(toMinutesByHour(bars)).toEqual({ 5: 10, 6: 60, 7: 20 });
  });

  test('time after midnight joins the hour in which the session started', async () => {
    const { bars } = await readSummary('day', [buildSession('2026-03-03T23:50')], {
      time: '2026-03-03T12:00',
    });
    expect(toMinutesByHour(bars)).toEqual({ 23: 25 });
  });

  test('an hour that a clock change skips has no bar', async () => {
    setTimeZone('Europe/Berlin');
    const { bars } = await readSummary('day', [buildSession('2026-03-29T01:50')], {
      now: '2026-03-29T12:00',
    });
    expect(bars.slice(0, 3).map((bar) => new Date(bar.start).getHours())).toEqual([1, 3, 4]);
    expect(toMinutesByHour(bars)).toEqual({ 1: 10, 3: 15 });
  });
});

describe('all-time bars', () => {
  const buildSessions = (...dates) => dates.map((date) => buildSession(`${date}T09:00`));

  test('a short history has a bar for each of at least six months', async () => {
    const { bars } = await readSummary('all', buildSessions('2026-01-31', '2026-03-01'));
    expect(listMinutes(bars)).toEqual([0, 0, 0, 25, 0, 25]);
  });

  test('a history of more than two years has a bar for each year', async () => {
    const { bars } = await readSummary('all', buildSessions('2023-12-31', '2026-01-01'));
    expect(listMinutes(bars)).toEqual([25, 0, 0, 25]);
  });

  test('sessions that are decades old share one leading bar', async () => {
    const { bars } = await readSummary(
      'all',
      buildSessions('1970-01-01', '2001-01-01', '2026-03-01'),
    );
    expect(bars[0].start).toBe(EARLIEST_TIME);
    expect(listMinutes(bars)).toEqual([50, 0, 0, 0, 0, 0, 25]);
  });
});

describe('tags', () => {
  const work = buildTag('Work', { id: 'a' });
  const study = buildTag('Study', { id: 'b' });
  const tags = [work, study, createTagTombstone('c', 1, 'a'), createTagTombstone('d', 1, null)];
  const sessions = [
    ['a', 10],
    ['b', 15],
    ['c', 20],
    ['d', 30],
    [null, 40],
  ].map(([tagId, minutes]) => buildSession('2026-03-04T09:00', minutes, { tagId }));

  test('the breakdown follows merged and deleted tags, largest first and untagged last', async () => {
    const { tagShares } = await readSummary('day', sessions, { tags });
    expect(tagShares.map(({ tag, focusSec }) => [tag?.name, focusSec / 60])).toEqual([
      ['Work', 30],
      ['Study', 15],
      [undefined, 70],
    ]);
  });

  test('the Untagged filter includes the sessions of a deleted tag', async () => {
    const { totals } = await readSummary('day', sessions, { tags, filter: { kind: 'untagged' } });
    expect(getWholeMinutes(totals.focusSec)).toBe(70);
  });

  test('the filter applies to the running session', async () => {
    const runningFocus = buildRunningFocus('2026-03-04T19:00', 10, work.id);
    const filter = { kind: 'tag', tagId: study.id };
    expect(
      (await readSummary('day', sessions, { tags, filter, runningFocus })).totals.focusSec,
    ).toBe(15 * 60);
  });
});
