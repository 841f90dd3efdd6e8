import { startOfDay } from 'date-fns/startOfDay';

import { getRequiredGoalMin, type GoalSettings } from '@/features/preferences/goalHistory';
import { DAY_MS, HOUR_MS, MINUTE_SEC } from '@/shared/time';

import type { RunningFocus } from '../runningFocus';

/** Focus seconds by the start of the local day. */
export type DailyFocus = Map<number, number>;

export interface Streaks {
  current: number;
  best: number;
}

/** Separates consecutive days, 23 to 25 hours apart, from days with another between them. */
const MAX_CONSECUTIVE_GAP_MS = 1.5 * DAY_MS;
/** Safely below the length of any day, including one that a clock change shortens. */
const MIN_DAY_LENGTH_MS = 20 * HOUR_MS;

/** Adds sessions given as parallel arrays. Consecutive ones of a day share one calendar lookup. */
export function addToDailyFocus(
  dailyFocus: DailyFocus,
  startTimes: number[],
  durationsSec: number[],
): void {
  let index = 0;
  while (index < startTimes.length) {
    const day = startOfDay(startTimes[index]!).getTime();
    const minDayEnd = day + MIN_DAY_LENGTH_MS;
    let focusSec = dailyFocus.get(day) ?? 0;
    do {
      focusSec += durationsSec[index]!;
      index += 1;
    } while (
      index < startTimes.length &&
      startTimes[index]! >= day &&
      startTimes[index]! < minDayEnd
    );
    dailyFocus.set(day, focusSec);
  }
}

export function calculateStreaks(
  dailyFocus: DailyFocus,
  runningFocus: RunningFocus | null,
  goals: GoalSettings,
  today: number,
): Streaks {
  let length = 0;
  let best = 0;
  let lastMetDay = -Infinity;
  for (const day of listMetDays(addRunningFocus(dailyFocus, runningFocus), goals, today)) {
    length = day - lastMetDay < MAX_CONSECUTIVE_GAP_MS ? length + 1 : 1;
    best = Math.max(best, length);
    lastMetDay = day;
  }
  return { current: today - lastMetDay < MAX_CONSECUTIVE_GAP_MS ? length : 0, best };
}

function addRunningFocus(dailyFocus: DailyFocus, runningFocus: RunningFocus | null): DailyFocus {
  if (!runningFocus) return dailyFocus;
  const combined = new Map(dailyFocus);
  addToDailyFocus(combined, [runningFocus.startedAt], [runningFocus.elapsedSec]);
  return combined;
}

function listMetDays(dailyFocus: DailyFocus, goals: GoalSettings, today: number): number[] {
  const metDays: number[] = [];
  dailyFocus.forEach((focusSec, day) => {
    if (day <= today && focusSec >= getRequiredGoalMin(goals, day) * MINUTE_SEC) metDays.push(day);
  });
  return metDays.sort((first, second) => first - second);
}
