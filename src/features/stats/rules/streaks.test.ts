import { startOfDay } from 'date-fns/startOfDay';

import { readSettings, updateSettings } from '@/features/preferences/settingsRepository';
import { createManualClock, createTestDatabase } from '@test/database';
import { buildSession, insertSessions } from '@test/factories';
import { buildRunningFocus } from '@test/stats';
import { setTimeZone } from '@test/timeZone';

import { readDailyFocus } from '../statsReaders';
import { calculateStreaks } from './streaks';

const buildMetDays = (...dates) => dates.map((date) => buildSession(`${date}T09:00`, 120));

async function readStreaks(now, sessions, { runningFocus = null, newGoalMin } = {}) {
  const database = await createTestDatabase({ clock: createManualClock(now) });
  await insertSessions(database, sessions);
  if (newGoalMin) await database.write((tx) => updateSettings(tx, { dailyGoalMin: newGoalMin }));
  const today = startOfDay(new Date(now)).getTime();
  const dailyFocus = await readDailyFocus(database, today);
  return calculateStreaks(dailyFocus, runningFocus, await database.read(readSettings), today);
}

test('an empty history has no streak', async () => {
  expect(await readStreaks('2026-03-04T10:00', [])).toEqual({ current: 0, best: 0 });
});

test('five met days and nothing today is a streak of 5', async () => {
  const sessions = buildMetDays(...[1, 2, 3, 4, 5].map((day) => `2026-03-0${day}`));
  expect(await readStreaks('2026-03-06T10:00', sessions)).toEqual({ current: 5, best: 5 });
});

test('a missed day ends the current streak and keeps the best', async () => {
  const sessions = buildMetDays('2026-03-01', '2026-03-02');
  expect(await readStreaks('2026-03-04T10:00', sessions)).toEqual({ current: 0, best: 2 });
});

test('a day one second short of the goal is missed', async () => {
  const sessions = [buildSession('2026-03-04T07:00', 120, { actualSec: 120 * 60 - 1 })];
  expect((await readStreaks('2026-03-04T10:00', sessions)).current).toBe(0);
});

test.each([
  ['2026-03-28', '2026-03-29', '2026-03-30'],
  ['2026-10-24', '2026-10-25', '2026-10-26'],
])('a streak from %s in Berlin spans the clock change', async (...dates) => {
  setTimeZone('Europe/Berlin');
  expect((await readStreaks(`${dates[2]}T20:00`, buildMetDays(...dates))).current).toBe(3);
});

test('raising the goal keeps the streak', async () => {
  const sessions = buildMetDays('2026-03-02', '2026-03-03', '2026-03-04');
  expect((await readStreaks('2026-03-04T20:00', sessions, { newGoalMin: 300 })).current).toBe(3);
});

test('the running session can meet today', async () => {
  const sessions = [...buildMetDays('2026-03-03'), buildSession('2026-03-04T07:00', 110)];
  const runningFocus = buildRunningFocus('2026-03-04T09:50', 10);
  expect((await readStreaks('2026-03-04T10:00', sessions, { runningFocus })).current).toBe(2);
});

test('a session paused overnight counts for its start day', async () => {
  const sessions = [buildSession('2026-03-03T07:00', 110)];
  const runningFocus = buildRunningFocus('2026-03-03T22:00', 10);
  expect((await readStreaks('2026-03-04T10:00', sessions, { runningFocus })).current).toBe(1);
});

test('future-dated sessions do not extend a streak', async () => {
  const sessions = buildMetDays('2026-03-04', '2026-03-05', '2026-03-06', '2099-01-01');
  expect(await readStreaks('2026-03-04T20:00', sessions)).toEqual({ current: 1, best: 1 });
});

test('a streak longer than a read chunk is counted whole, after a decades-old session', async () => {
  const days = Array.from({ length: 1200 }, (_, index) => new Date(2026, 2, 4 - index, 9));
  const sessions = [...buildMetDays('1970-01-01'), ...days.map((day) => buildSession(+day, 120))];
  expect(await readStreaks('2026-03-04T20:00', sessions)).toEqual({ current: 1200, best: 1200 });
});
