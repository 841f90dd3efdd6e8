import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import { formatDate } from '@/shared/format/date';

import { strings } from './strings';

export function formatDayTitle(dayStart: number, today: number): string {
  const ageInDays = differenceInCalendarDays(today, dayStart);
  if (ageInDays === 0) return strings.today;
  if (ageInDays === 1) return strings.yesterday;
  return formatDate(dayStart, isSameYear(dayStart, today) ? 'weekdayDayMonth' : 'full');
}
