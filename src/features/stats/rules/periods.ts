import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { TimeRange } from '@/shared/time';

export function getDayRange(time: number): TimeRange {
  return { start: startOfDay(time).getTime(), end: startOfDay(addDays(time, 1)).getTime() };
}

/** Ends with `today`: a session from a clock that ran ahead counts once its day has come. */
export function getAllTimeRange(today: number): TimeRange {
  return { start: Number.MIN_SAFE_INTEGER, end: getDayRange(today).end };
}

/** The ranges between consecutive `boundaries`. */
export function toRanges(boundaries: Date[]): TimeRange[] {
  const times = boundaries.map((boundary) => boundary.getTime());
  return times.slice(1).map((end, index) => ({ start: times[index]!, end }));
}

export function isInRange(time: number, range: TimeRange): boolean {
  return time >= range.start && time < range.end;
}
