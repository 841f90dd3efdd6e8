import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { TimeRange } from '@/shared/time';

/** The local days from that of `first` to that of `last`, both included. */
export function getDayRange(first: number, last = first): TimeRange {
  // `endOfDay` is an hour early on a day whose last hour a clock change repeats.
  const end = startOfDay(addDays(startOfDay(last), 1));
  return { start: startOfDay(first).getTime(), end: end.getTime() };
}
