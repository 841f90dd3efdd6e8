import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';

import { getFirstWeekdayIndex, type WeekStart } from '@/features/preferences/weekStart';
import { getDayRange } from '@/features/sessions/dayRange';
import type { TimeRange } from '@/shared/time';

export const PERIODS = ['day', 'week', 'month', 'all'] as const;
export type Period = (typeof PERIODS)[number];
export type BucketUnit = 'hour' | 'day' | 'month' | 'year';

/** The start of a range that has no lower bound. */
export const EARLIEST_TIME = Number.MIN_SAFE_INTEGER;

const MIN_MONTH_BUCKET_COUNT = 6;
const MAX_MONTH_BUCKET_COUNT = 24;
const MAX_YEAR_BUCKET_COUNT = 20;

export function getWeekRange(time: number, weekStart: WeekStart): TimeRange {
  const options = { weekStartsOn: getFirstWeekdayIndex(weekStart) };
  return {
    start: startOfWeek(time, options).getTime(),
    end: startOfWeek(addWeeks(time, 1), options).getTime(),
  };
}

function getMonthRange(time: number): TimeRange {
  return { start: startOfMonth(time).getTime(), end: startOfMonth(addMonths(time, 1)).getTime() };
}

function getYearRange(time: number): TimeRange {
  return { start: startOfYear(time).getTime(), end: startOfYear(addYears(time, 1)).getTime() };
}

/** Ends with `today`: a session from a clock that ran ahead counts once its day has come. */
export function getAllTimeRange(today: number): TimeRange {
  return { start: EARLIEST_TIME, end: getDayRange(today).end };
}

/** `dayCount` days, of which `today` is the last. */
export function getRecentRange(today: number, dayCount: number): TimeRange {
  return getDayRange(addDays(today, 1 - dayCount).getTime(), today);
}

/** The period that contains `time`. All time ends with that day. */
export function getPeriodRange(period: Period, time: number, weekStart: WeekStart): TimeRange {
  if (period === 'week') return getWeekRange(time, weekStart);
  return { day: getDayRange, month: getMonthRange, all: getAllTimeRange }[period](time);
}

/** Every whole day from the one that contains `range.start`. */
export function listDays(range: TimeRange): TimeRange[] {
  const boundaries = eachDayOfInterval(range).map((boundary) => boundary.getTime());
  return boundaries.slice(1).map((end, index) => ({ start: boundaries[index]!, end }));
}

/** `count` consecutive ranges, oldest first, of which the last contains `time`. */
export function listTrailingRanges(
  getRange: (time: number) => TimeRange,
  time: number,
  count: number,
): TimeRange[] {
  const ranges = [getRange(time)];
  while (ranges.length < count) ranges.unshift(getRange(ranges[0]!.start - 1));
  return ranges;
}

/** The all-time chart gives sessions before this time one bar, so a stray date cannot stretch it. */
export function getChartCutoff(today: number): number {
  return startOfYear(addYears(today, 1 - MAX_YEAR_BUCKET_COUNT)).getTime();
}

/** Months for a short history and years for a long one, from `firstStart` to `today`. */
export function listAllTimeBuckets(
  firstStart: number,
  today: number,
): { unit: BucketUnit; buckets: TimeRange[] } {
  const monthCount = differenceInCalendarMonths(today, firstStart) + 1;
  if (monthCount <= MAX_MONTH_BUCKET_COUNT) {
    const count = Math.max(monthCount, MIN_MONTH_BUCKET_COUNT);
    return { unit: 'month', buckets: listTrailingRanges(getMonthRange, today, count) };
  }
  const yearCount = new Date(today).getFullYear() - new Date(firstStart).getFullYear() + 1;
  return { unit: 'year', buckets: listTrailingRanges(getYearRange, today, yearCount) };
}

export function isInRange(time: number, range: TimeRange): boolean {
  return time >= range.start && time < range.end;
}
