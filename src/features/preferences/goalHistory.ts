import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { PastGoal } from '@/shared/database/schema';
import { HOUR_MS, MINUTE_SEC } from '@/shared/time';

import type { SyncedSettings } from './settings';

export type GoalSettings = Pick<SyncedSettings, 'dailyGoalMin' | 'pastGoals'>;

/** Keeps the settings record well below the server's size limit for one record. */
const MAX_PAST_GOAL_COUNT = 200;

/** The minutes that meet the day at `dayStart`: the lower of its own goal and the current one. */
export function getRequiredGoalMin(settings: GoalSettings, dayStart: number): number {
  // Comparing at midday gives the same answer after a move to a nearby time zone.
  const midday = dayStart + 12 * HOUR_MS;
  const pastGoal = settings.pastGoals.find((goal) => goal.endsAt > midday);
  return Math.min(settings.dailyGoalMin, pastGoal?.goalMin ?? Infinity);
}

/** Returns `pastGoals` for replacing the current goal. Today keeps that goal only if it met it. */
export function appendPastGoal(
  settings: GoalSettings,
  now: number,
  todayFocusSec: number,
): PastGoal[] {
  const { dailyGoalMin, pastGoals } = settings;
  const isMetToday = todayFocusSec >= dailyGoalMin * MINUTE_SEC;
  const endsAt = startOfDay(addDays(now, isMetToday ? 1 : 0)).getTime();
  if (pastGoals.some((goal) => goal.endsAt >= endsAt)) return pastGoals;
  return limitPastGoals([...pastGoals, { endsAt, goalMin: dailyGoalMin }]);
}

/** Merges the two oldest goals into the lower, which cannot turn a met day into a missed one. */
function limitPastGoals(pastGoals: PastGoal[]): PastGoal[] {
  const [first, second, ...rest] = pastGoals;
  if (pastGoals.length <= MAX_PAST_GOAL_COUNT || !first || !second) return pastGoals;
  return [{ endsAt: second.endsAt, goalMin: Math.min(first.goalMin, second.goalMin) }, ...rest];
}
