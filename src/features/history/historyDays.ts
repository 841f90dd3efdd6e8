import { startOfDay } from 'date-fns/startOfDay';

import type { SessionSummary } from '@/features/sessions/session';

export interface HistoryDay {
  dayStart: number;
  focusSec: number;
  sessions: SessionSummary[];
}

/** `sessions` are sorted newest first, and so is the result. */
export function groupSessionsByDay(sessions: SessionSummary[]): HistoryDay[] {
  const days: HistoryDay[] = [];
  for (const session of sessions) {
    let day = days.at(-1);
    if (!day || session.startedAt < day.dayStart) {
      day = { dayStart: startOfDay(session.startedAt).getTime(), focusSec: 0, sessions: [] };
      days.push(day);
    }
    day.focusSec += session.actualSec;
    day.sessions.push(session);
  }
  return days;
}
