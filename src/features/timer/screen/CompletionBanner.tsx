import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';

import type { Session } from '@/features/sessions/session';
import { findSession } from '@/features/sessions/sessionRepository';
import { Banner } from '@/shared/components/Banner';
import { sessions } from '@/shared/database/schema';
import { useDatabaseQuery } from '@/shared/database/useDatabase';
import { formatDate } from '@/shared/format/date';
import { formatTime } from '@/shared/format/time';
import { useToday } from '@/shared/hooks/useToday';

import {
  setCompletionSummary,
  useCompletionSummary,
  type CompletionSummary,
} from '../completionSummary';
import { getLastIntervalEnd } from '../machine/countdown';
import { strings } from '../strings';
import { NoteSheet } from './NoteSheet';

/** Says what has just finished and offers a note on it. */
export function CompletionBanner(): ReactElement {
  const summary = useCompletionSummary();
  const today = useToday();
  // Held here, so the sheet and its text outlive the summary when the break ends.
  const [noteSession, setNoteSession] = useState<Session | null>(null);
  const sessionId = summary?.session.id ?? '';
  const { data: session } = useDatabaseQuery({
    queryKey: ['completedSession', sessionId],
    tables: [sessions],
    read: (tx) => findSession(tx, sessionId),
    enabled: summary !== null,
  });

  return (
    <>
      {summary && session?.status === 'completed' && (
        <Banner
          tone="break"
          icon={CircleCheck}
          message={getMessage(summary, today)}
          action={
            session.phase === 'focus'
              ? {
                  label: session.note ? strings.summary.editNote : strings.summary.addNote,
                  onPress: () => setNoteSession(session),
                }
              : undefined
          }
          onDismiss={session.phase === 'break' ? () => setCompletionSummary(null) : undefined}
        />
      )}
      {noteSession && <NoteSheet session={noteSession} onClose={() => setNoteSession(null)} />}
    </>
  );
}

function getMessage({ session, focusCount, wasAway }: CompletionSummary, today: number): string {
  if (!wasAway) return strings.summary.focusDone(session.plannedMin);
  if (focusCount > 1) return strings.summary.severalDone(focusCount);
  const endedAt = getLastIntervalEnd(session);
  const when =
    endedAt < today
      ? strings.summary.onDate(formatDate(endedAt, 'dayMonth'))
      : strings.summary.atTime(formatTime(endedAt));
  return session.phase === 'focus'
    ? strings.summary.focusEnded(session.plannedMin, when)
    : strings.summary.breakEnded(when);
}
