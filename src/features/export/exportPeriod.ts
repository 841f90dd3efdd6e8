import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';

import { getFirstWeekdayIndex, type WeekStart } from '@/features/preferences/weekStart';
import { getDayRange } from '@/features/sessions/dayRange';
import type { TimeRange } from '@/shared/time';

import type { HistoryBounds } from './exportRepository';

export const PERIOD_PRESETS = [
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'allTime',
] as const;
type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** A range is a custom period. */
export type ExportPeriod = PeriodPreset | TimeRange;

interface PresetContext {
  today: number;
  weekStart: WeekStart;
  historyBounds: HistoryBounds | null;
}

export function getPresetRange(preset: PeriodPreset, context: PresetContext): TimeRange {
  const { today, weekStart, historyBounds } = context;
  const getWeekStart = (time: number): number =>
    startOfWeek(time, { weekStartsOn: getFirstWeekdayIndex(weekStart) }).getTime();
  const getMonthStart = (time: number): number => startOfMonth(time).getTime();

  switch (preset) {
    case 'thisWeek':
      return getDayRange(getWeekStart(today), today);
    case 'lastWeek':
      return { start: getWeekStart(getWeekStart(today) - 1), end: getWeekStart(today) };
    case 'thisMonth':
      return getDayRange(getMonthStart(today), today);
    case 'lastMonth':
      return { start: getMonthStart(getMonthStart(today) - 1), end: getMonthStart(today) };
    case 'thisYear':
      return getDayRange(startOfYear(today).getTime(), today);
    case 'allTime':
      return getDayRange(historyBounds?.first ?? today, Math.max(historyBounds?.last ?? 0, today));
  }
}

/** Moves the last day too when it would precede the first. */
export function setFirstDay(range: TimeRange, day: number): TimeRange {
  return getDayRange(day, Math.max(day, range.end - 1));
}

/** Moves the first day too when it would follow the last. */
export function setLastDay(range: TimeRange, day: number): TimeRange {
  return getDayRange(Math.min(day, range.start), day);
}
