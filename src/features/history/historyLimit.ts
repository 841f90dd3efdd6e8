import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

/** Includes today. */
export const FREE_HISTORY_DAY_COUNT = 30;

/** The earliest `startedAt` that History shows. `today` is a local midnight. */
export function getHistoryStart(isPremium: boolean, today: number): number {
  if (isPremium) return Number.MIN_SAFE_INTEGER;
  return startOfDay(subDays(today, FREE_HISTORY_DAY_COUNT - 1)).getTime();
}
