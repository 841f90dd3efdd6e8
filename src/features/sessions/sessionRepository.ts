import { eq } from 'drizzle-orm';

import { sessions } from '@/shared/database/schema';
import { getUserStamp } from '@/shared/database/stamps';
import { saveRecords } from '@/shared/database/syncedRecords';
import type { Transaction, WriteTransaction } from '@/shared/database/transaction';

import { createSessionTombstone, normalizeNote, type Session } from './session';

export type SessionChanges = Partial<Omit<Session, 'id' | 'updatedAt' | 'deleted'>>;

/** `tagId` is as stored: `resolveTag` gives the tag to show. */
export async function findSession(tx: Transaction, id: string): Promise<Session | null> {
  const row = await findRow(tx, id);
  return row && !row.deleted ? row : null;
}

/** A user's edit. Returns false, and writes nothing, when the session has been deleted. */
export async function updateSession(
  tx: WriteTransaction,
  id: string,
  changes: SessionChanges,
): Promise<boolean> {
  const session = await findSession(tx, id);
  if (!session) return false;
  await saveUserEdit(tx, { ...session, ...changes }, session);
  return true;
}

/** Returns the deleted session for `undoDeleteSession`, or null if it was already deleted. */
export async function deleteSession(tx: WriteTransaction, id: string): Promise<Session | null> {
  const session = await findSession(tx, id);
  if (!session) return null;
  await saveRecords(tx, sessions, [createSessionTombstone(session, getUserStamp(tx, session))]);
  return session;
}

export async function undoDeleteSession(tx: WriteTransaction, session: Session): Promise<void> {
  const tombstone = await findRow(tx, session.id);
  if (tombstone?.deleted) await saveUserEdit(tx, session, tombstone);
}

async function saveUserEdit(tx: WriteTransaction, next: Session, previous: Session): Promise<void> {
  const updatedAt = getUserStamp(tx, previous);
  await saveRecords(tx, sessions, [
    { ...next, note: normalizeNote(next.note), afterSessionId: null, updatedAt },
  ]);
}

function findRow(tx: Transaction, id: string): Promise<Session | undefined> {
  return tx.orm.select().from(sessions).where(eq(sessions.id, id)).get();
}
