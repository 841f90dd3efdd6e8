import { gt } from 'drizzle-orm';

import { readChunksById } from '@/shared/chunks';
import { sessions } from '@/shared/database/schema';
import type { Transaction } from '@/shared/database/transaction';
import { MINUTE_MS, MINUTE_SEC } from '@/shared/time';

export interface IndexedSession {
  updatedAt: number;
  deleted: boolean;
  /** Null for a break or a tombstone. */
  duplicateKey: string | null;
}

/** Two focus sessions are duplicates when they share their start minute and length in minutes. */
export function getDuplicateKey(startedAt: number, actualSec: number): string {
  return `${Math.floor(startedAt / MINUTE_MS)}:${Math.round(actualSec / MINUTE_SEC)}`;
}

/** Every stored session by id, tombstones included, for comparison with the sessions of a file. */
export async function readSessionIndex(tx: Transaction): Promise<Map<string, IndexedSession>> {
  const { id, updatedAt, deleted, phase, startedAt, actualSec } = sessions;
  const index = new Map<string, IndexedSession>();
  const chunks = readChunksById((afterId, limit) =>
    tx.orm
      .select({ id, updatedAt, deleted, phase, startedAt, actualSec })
      .from(sessions)
      .where(gt(id, afterId))
      .orderBy(id)
      .limit(limit),
  );
  for await (const rows of chunks) {
    for (const row of rows) {
      const isFocus = row.phase === 'focus' && !row.deleted;
      const duplicateKey = isFocus ? getDuplicateKey(row.startedAt, row.actualSec) : null;
      index.set(row.id, { updatedAt: row.updatedAt, deleted: row.deleted, duplicateKey });
    }
  }
  return index;
}
