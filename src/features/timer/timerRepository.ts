import { and, desc, eq } from 'drizzle-orm';

import { readSettings, updateSettings } from '@/features/preferences/settingsRepository';
import { getDayRange } from '@/features/sessions/dayRange';
import type { Session } from '@/features/sessions/session';
import { buildStartCondition, IS_ACTIVE, IS_FOCUS } from '@/features/sessions/sessionConditions';
import { findSession, updateSession } from '@/features/sessions/sessionRepository';
import { activeTimer, sessions } from '@/shared/database/schema';
import { getAutomaticStamp } from '@/shared/database/stamps';
import { mergeRecords, saveRecords } from '@/shared/database/syncedRecords';
import type { Transaction, WriteTransaction } from '@/shared/database/transaction';

import { applyCommand, type TimerCommand, type Transition } from './machine/commands';
import { hasExpired, type ActiveSession } from './machine/countdown';
import { completePhase, type CyclePosition } from './machine/phaseSequence';
import { correctClockSetback, isClockSetBack } from './machine/sessionTransitions';
import { createActiveTimer, type ActiveTimer, type TimerState } from './machine/timerState';

/** The timer's session first. There are others only until a pull has been reconciled. */
export async function listActiveSessions(tx: Transaction): Promise<ActiveSession[]> {
  const rows: Session[] = await tx.orm
    .select()
    .from(sessions)
    .where(IS_ACTIVE)
    .orderBy(desc(sessions.updatedAt), desc(sessions.id));
  return rows as ActiveSession[];
}

export async function readTimerState(tx: Transaction): Promise<TimerState> {
  const [session = null] = await listActiveSessions(tx);
  const record = await readActiveTimer(tx);
  const { phase, cycleIndex, cycleCompleted } = session ?? (await readReadyPosition(tx, record));
  const position = { phase, cycleIndex, cycleCompleted };
  const isFromOtherDevice = session !== null && session.deviceId !== tx.deviceId;
  return { session, position, record, clockOffsetMs: tx.clockOffsetMs, isFromOtherDevice };
}

/** Returns the records written, or null when the command was stale. A due completion wins. */
export async function runTimerCommand(
  tx: WriteTransaction,
  command: TimerCommand,
): Promise<Transition | null> {
  await advanceTimer(tx);
  const transition = applyCommand(await readTimerState(tx), command, await readSettings(tx), tx);
  if (!transition) return null;
  await saveRecords(tx, sessions, transition.sessions);
  await saveRecords(tx, activeTimer, [transition.record]);
  return transition;
}

/** Tags the active session, if there is one, and those that follow. */
export async function selectTag(tx: WriteTransaction, tagId: string | null): Promise<void> {
  await advanceTimer(tx);
  await updateSettings(tx, { selectedTagId: tagId });
  const [session] = await listActiveSessions(tx);
  if (session && session.tagId !== tagId) await updateSession(tx, session.id, { tagId });
}

/** Applies what the clock alone causes, and returns the sessions that completed. Idempotent. */
export async function advanceTimer(tx: WriteTransaction): Promise<Session[]> {
  const completedSessions: Session[] = [];
  let [session] = await listActiveSessions(tx);

  if (session && isClockSetBack(session, tx)) {
    const corrected = correctClockSetback(session, tx);
    await saveRecords(tx, sessions, [corrected]);
    await updateActiveTimer(tx, corrected, false);
  }
  while (session && hasExpired(session, tx)) {
    const { completed, next } = completePhase(session, await readSettings(tx));
    await saveRecords(tx, sessions, [completed]);
    // Another device may already have started, and even changed, the same next phase.
    if (next) await mergeRecords(tx, sessions, [next]);
    completedSessions.push(completed);
    [session] = await listActiveSessions(tx);
    await updateActiveTimer(
      tx,
      session ?? completed,
      completed.phase === 'focus' && !next && !session,
    );
  }
  return completedSessions;
}

/** Copies `session` into the timer record as an automatic change, unless it already matches. */
export async function updateActiveTimer(
  tx: WriteTransaction,
  session: Session,
  breakReady: boolean,
): Promise<void> {
  const record = await readActiveTimer(tx);
  const next = createActiveTimer(session, { updatedAt: record?.updatedAt ?? 0, breakReady });
  const keys = Object.keys(next) as (keyof ActiveTimer)[];
  if (keys.every((key) => record?.[key] === next[key])) return;
  await saveRecords(tx, activeTimer, [{ ...next, updatedAt: getAutomaticStamp(next) }]);
}

async function readActiveTimer(tx: Transaction): Promise<ActiveTimer | null> {
  return (await tx.orm.select().from(activeTimer).get()) ?? null;
}

/** A break that waits for Start lapses at midnight, so a new day begins with its first focus. */
async function readReadyPosition(
  tx: Transaction,
  record: ActiveTimer | null,
): Promise<CyclePosition> {
  if (record?.breakReady) {
    const lastSession = await findSession(tx, record.sessionId);
    // A focus that was too short to record has no `endedAt`.
    const readyAt = lastSession?.endedAt ?? record.updatedAt;
    if (readyAt >= getDayRange(tx.now).start) {
      const cycleCompleted = lastSession?.status === 'completed';
      return { phase: 'break', cycleIndex: record.cycleIndex, cycleCompleted };
    }
  }
  return { phase: 'focus', cycleIndex: await countTodayCycles(tx), cycleCompleted: false };
}

/** Entries added by hand are left out, so logging one does not move the next long break. */
function countTodayCycles(tx: Transaction): Promise<number> {
  const today = getDayRange(tx.now);
  const isCompletedCycle = and(eq(sessions.status, 'completed'), eq(sessions.manual, false));
  return tx.orm.$count(sessions, and(IS_FOCUS, buildStartCondition(today), isCompletedCycle));
}
