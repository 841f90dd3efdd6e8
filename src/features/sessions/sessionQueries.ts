import { and, asc, count, desc, sql, type SQL } from 'drizzle-orm';

import type { TagUsageById } from '@/features/tags/tag';
import { readTagLookup, resolveTag } from '@/features/tags/tagLookup';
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

const TOTAL_COLUMNS = {
  sessionCount: count(),
  focusSec: sql<number>`total(${sessions.actualSec})`,
};

interface ListOptions {
  condition?: SQL;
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
    .select(TOTAL_COLUMNS)
    .from(sessions)
    .where(and(IS_FINISHED_FOCUS, condition))
    .get();
  return totals ?? { sessionCount: 0, focusSec: 0 };
}

/** Counts the sessions of a merged tag under the tag that it was merged into. */
export async function readTagUsage(tx: Transaction): Promise<TagUsageById> {
  const lookup = await readTagLookup(tx);
  const rows = await tx.orm
    .select({ tagId: sessions.tagId, ...TOTAL_COLUMNS })
    .from(sessions)
    .where(IS_FINISHED_FOCUS)
    .groupBy(sessions.tagId);
  const usageById: TagUsageById = {};
  for (const row of rows) {
    const tag = resolveTag(lookup, row.tagId);
    if (!tag) continue;
    const usage = (usageById[tag.id] ??= { sessionCount: 0, focusSec: 0 });
    usage.sessionCount += row.sessionCount;
    usage.focusSec += row.focusSec;
  }
  return usageById;
}
