import { create } from 'zustand';

import type { Session } from '@/features/sessions/session';

export interface CompletionSummary {
  /** The last focus that completed or, without one, the last break. */
  session: Session;
  focusCount: number;
  /** The app was not on screen when the phase ended. */
  wasAway: boolean;
}

/** Null for a break that ended on screen, which needs no summary. */
export function summarizeCompletions(
  completed: Session[],
  wasAway: boolean,
): CompletionSummary | null {
  const focusSessions = completed.filter((session) => session.phase === 'focus');
  const session = focusSessions.at(-1) ?? (wasAway ? completed.at(-1) : undefined);
  return session ? { session, focusCount: focusSessions.length, wasAway } : null;
}

export const useCompletionSummary = create<CompletionSummary | null>(() => null);

export function setCompletionSummary(summary: CompletionSummary | null): void {
  useCompletionSummary.setState(summary, true);
}
