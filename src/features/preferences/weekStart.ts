export type WeekStart = 'mon' | 'sun';

/** As in `Date.getDay` and the `weekStartsOn` option of date-fns. */
export function getFirstWeekdayIndex(weekStart: WeekStart): 0 | 1 {
  return weekStart === 'mon' ? 1 : 0;
}
