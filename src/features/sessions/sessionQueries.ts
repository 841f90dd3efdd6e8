import { and, asc, count, desc, sql, type SQL } from 'drizzle-orm';

import { sessions } from '@/shared/database/schema';
import type { Transaction } from '@/shared/database/transaction';

import type { SessionSummary } from './session';
import { IS_FINISHED_FOCUS } from './sessionConditions';

const SUMMARY_COLUMNS = {
  id: sessions.id,
  status: sessions.status,
  startedAt: sessions.startedAt,
  endedAt: sessions.endedAt,
  plannedMin: sessions.plannedMin,
  actualSec: sessions.actualSec,
  tagId: sessions.tagId,
  note: sessions.note,
  manual: sessions.manual,
};

interface ListOptions {
  condition: SQL | undefined;
  order: 'oldestFirst' | 'newestFirst';
  limit?: number;
}

export interface SessionTotals {
  sessionCount: number;
  focusSec: number;
}

/** Finished focus sessions, ordered by `startedAt` and then `id`. */
export function listFinishedSessions(
  tx: Transaction,
  { condition, order, limit = -1 }: ListOptions,
): Promise<SessionSummary[]> {
  const direction = order === 'oldestFirst' ? asc : desc;
  return tx.orm
    .select(SUMMARY_COLUMNS)
    .from(sessions)
    .where(and(IS_FINISHED_FOCUS, condition))
    .orderBy(direction(sessions.startedAt), direction(sessions.id))
    .limit(limit);
}

export async function sumFinishedSessions(
  tx: Transaction,
  condition: SQL | undefined,
): Promise<SessionTotals> {
  const totals = await tx.orm
    .select({ sessionCount: count(), focusSec: sql<number>`total(${sessions.actualSec})` })
    .from(sessions)
    .where(and(IS_FINISHED_FOCUS, condition))
    .get();
  return totals ?? { sessionCount: 0, focusSec: 0 };
}
