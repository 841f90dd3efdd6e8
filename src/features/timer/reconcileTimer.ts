import { and, eq, gt, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { createSessionTombstone, type Session } from '@/features/sessions/session';
import { sessions } from '@/shared/database/schema';
import { getAutomaticStamp } from '@/shared/database/stamps';
import { saveRecords } from '@/shared/database/syncedRecords';
import type { Transaction, WriteTransaction } from '@/shared/database/transaction';

import { hasExpired, type ActiveSession } from './machine/countdown';
import { abandonSession, completeSession } from './machine/sessionTransitions';
import { listActiveSessions, updateActiveTimer } from './timerRepository';

/** Restores a single timer after the last page of a pull. Writes nothing when there is one. */
export async function reconcileTimer(tx: WriteTransaction): Promise<void> {
  await discardSupersededPhases(tx);
  const [winner, ...others] = await listActiveSessions(tx);
  if (!winner) return;
  // A stamp lies in the future after a device's clock was set forward.
  const closedAt = Math.min(winner.updatedAt, tx.now + tx.clockOffsetMs);
  const closedSessions = others.map((session) => closeSession(session, closedAt));
  await saveRecords(tx, sessions, closedSessions);
  await updateActiveTimer(tx, winner, false);
}

/** Each round's tombstones supersede the phases that followed them in turn. */
async function discardSupersededPhases(tx: WriteTransaction): Promise<void> {
  let phases = await listSupersededPhases(tx);
  while (phases.length > 0) {
    const tombstones = phases.map((phase) =>
      createSessionTombstone({ id: phase.id, nextSessionId: null }, getAutomaticStamp(phase)),
    );
    await saveRecords(tx, sessions, tombstones);
    phases = await listSupersededPhases(tx);
  }
}

/**
 * Phases that a device started automatically from a version of the preceding session that was
 * paused, extended or stopped elsewhere.
 */
function listSupersededPhases(tx: Transaction): Promise<Pick<Session, 'id' | 'updatedAt'>[]> {
  const predecessors = alias(sessions, 'predecessors');
  return tx.orm
    .select({ id: sessions.id, updatedAt: sessions.updatedAt })
    .from(sessions)
    .innerJoin(predecessors, eq(predecessors.id, sessions.afterSessionId))
    .where(
      and(
        sql`${sessions.afterSessionId} is not null`,
        sql`${predecessors.nextSessionId} is not ${sessions.id}`,
        or(eq(predecessors.deleted, true), gt(predecessors.updatedAt, sessions.updatedAt)),
      ),
    );
}

/** `closedAt` is in server time. */
function closeSession(session: ActiveSession, closedAt: number): Session {
  const closingTime = { now: closedAt, clockOffsetMs: 0 };
  if (hasExpired(session, closingTime)) return completeSession(session);
  return { ...abandonSession(session, closingTime), updatedAt: getAutomaticStamp(session) };
}
