import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import type { SessionSummary } from '@/features/sessions/session';
import { formatDate } from '@/shared/format/date';

import type { HistoryDay } from '../historyDays';
import { strings } from '../strings';

export type ListItem =
  | { type: 'day'; key: string; day: HistoryDay }
  | { type: 'session'; key: string; session: SessionSummary; isFirst: boolean; isLast: boolean };

export function buildListItems(days: HistoryDay[]): ListItem[] {
  return days.flatMap((day): ListItem[] => [
    { type: 'day', key: String(day.dayStart), day },
    ...day.sessions.map((session, index) => ({
      type: 'session' as const,
      key: session.id,
      session,
      isFirst: index === 0,
      isLast: index === day.sessions.length - 1,
    })),
  ]);
}

export function formatDayTitle(dayStart: number, today: number): string {
  const ageInDays = differenceInCalendarDays(today, dayStart);
  if (ageInDays === 0) return strings.today;
  if (ageInDays === 1) return strings.yesterday;
  return formatDate(dayStart, isSameYear(dayStart, today) ? 'weekdayDayMonth' : 'full');
}
