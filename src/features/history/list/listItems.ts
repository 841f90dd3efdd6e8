import type { SessionSummary } from '@/features/sessions/session';

import type { HistoryDay } from '../historyDays';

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
