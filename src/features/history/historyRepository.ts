import { startOfDay } from 'date-fns/startOfDay';
import { and, desc, lt, type SQL } from 'drizzle-orm';

import { buildStartCondition, IS_FINISHED_FOCUS } from '@/features/sessions/sessionConditions';
import { listFinishedSessions, sumFinishedSessions } from '@/features/sessions/sessionQueries';
import { buildTagCondition, type TagFilter } from '@/features/tags/tagFilter';
import { readTagLookup } from '@/features/tags/tagLookup';
import { sessions } from '@/shared/database/schema';
import type { Transaction } from '@/shared/database/transaction';
import type { TimeRange } from '@/shared/time';

import { groupSessionsByDay, type HistoryDay } from './historyDays';

/** A page holds at least this many sessions, unless it is the last. */
export const MIN_PAGE_SIZE = 60;

export interface HistoryPage {
  days: HistoryDay[];
  /** The `range.end` of the next page, or null on the last page. */
  nextCursor: number | null;
}

/** The newest sessions in `range`. A page ends at a midnight, so its day totals are complete. */
export async function readHistoryPage(
  tx: Transaction,
  range: TimeRange,
  filter: TagFilter,
): Promise<HistoryPage> {
  const tagCondition = buildTagCondition(filter, await readTagLookup(tx));
  const lastRow = await tx.orm
    .select({ startedAt: sessions.startedAt })
    .from(sessions)
    .where(and(IS_FINISHED_FOCUS, buildStartCondition(range), tagCondition))
    .orderBy(desc(sessions.startedAt))
    .limit(1)
    .offset(MIN_PAGE_SIZE - 1)
    .get();
  const nextCursor = lastRow ? startOfDay(lastRow.startedAt).getTime() : null;
  const pageRange = { start: nextCursor ?? range.start, end: range.end };
  return { days: await listDays(tx, pageRange, tagCondition), nextCursor };
}

export async function readHistoryDays(
  tx: Transaction,
  range: TimeRange,
  filter: TagFilter,
): Promise<HistoryDay[]> {
  return listDays(tx, range, buildTagCondition(filter, await readTagLookup(tx)));
}

export async function countSessionsBefore(tx: Transaction, time: number): Promise<number> {
  return (await sumFinishedSessions(tx, lt(sessions.startedAt, time))).sessionCount;
}

async function listDays(
  tx: Transaction,
  range: TimeRange,
  tagCondition: SQL | undefined,
): Promise<HistoryDay[]> {
  const condition = and(buildStartCondition(range), tagCondition);
  return groupSessionsByDay(await listFinishedSessions(tx, { condition, order: 'newestFirst' }));
}
