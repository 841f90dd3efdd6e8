import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';

import type { TimeRange } from '@/shared/time';

import { addTagSeconds, type DayTotals, type SecondsByTag } from './reportSummary';

export type ChartUnit = 'day' | 'month' | 'year';

export interface ChartBar {
  start: number;
  focusSec: number;
  focusSecByTag: SecondsByTag;
}

const MAX_DAYS_BY_DAY = 92;
const MAX_DAYS_BY_MONTH = 4 * 366;

const UNIT_ENUMERATORS = {
  day: eachDayOfInterval,
  month: eachMonthOfInterval,
  year: eachYearOfInterval,
};

export function getChartUnit(range: TimeRange): ChartUnit {
  const dayCount = differenceInCalendarDays(range.end, range.start);
  if (dayCount <= MAX_DAYS_BY_DAY) return 'day';
  return dayCount <= MAX_DAYS_BY_MONTH ? 'month' : 'year';
}

/** One bar for each unit of `range`, including those without sessions. */
export function buildChartBars(days: DayTotals[], range: TimeRange, unit: ChartUnit): ChartBar[] {
  const unitStarts = UNIT_ENUMERATORS[unit]({ start: range.start, end: range.end - 1 });
  const bars = unitStarts.map((start): ChartBar => ({
    start: start.getTime(),
    focusSec: 0,
    focusSecByTag: new Map(),
  }));
  for (const day of days) {
    const bar = bars.findLast(({ start }) => start < day.range.end);
    if (!bar) continue;
    bar.focusSec += day.focusSec;
    day.focusSecByTag.forEach((focusSec, tag) => addTagSeconds(bar.focusSecByTag, tag, focusSec));
  }
  return bars;
}
