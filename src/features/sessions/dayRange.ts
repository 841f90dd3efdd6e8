import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import type { TimeRange } from '@/shared/time';

/** The local days from that of `first` to that of `last`, both included. */
export function getDayRange(first: number, last = first): TimeRange {
  return { start: startOfDay(first).getTime(), end: endOfDay(last).getTime() + 1 };
}
