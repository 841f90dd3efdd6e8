import { addDays } from 'date-fns/addDays';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfWeek } from 'date-fns/startOfWeek';

/** Enough for any month, so the controls above the grid never move. */
const WEEK_COUNT = 6;
const WEEK_LENGTH = 7;

/** One row per week of local midnights, with null for each day outside the month. */
export function buildMonthGrid(monthStart: number, weekStartsOn: 0 | 1): (number | null)[][] {
  const gridStart = startOfWeek(monthStart, { weekStartsOn });
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: WEEK_LENGTH }, (_day, dayIndex) => {
      const day = startOfDay(addDays(gridStart, weekIndex * WEEK_LENGTH + dayIndex));
      return isSameMonth(day, monthStart) ? day.getTime() : null;
    }),
  );
}

/** In the order of the grid's columns, as in `Date.getDay`. */
export function listWeekdayIndexes(weekStartsOn: 0 | 1): number[] {
  return Array.from({ length: WEEK_LENGTH }, (_day, index) => (index + weekStartsOn) % WEEK_LENGTH);
}
