import { and, sql, type SQL } from 'drizzle-orm';

import type { SessionSummary } from '@/features/sessions/session';
import { buildStartCondition } from '@/features/sessions/sessionConditions';
import {
  listFinishedSessions,
  sumFinishedSessions,
  type SessionTotals,
} from '@/features/sessions/sessionQueries';
import { buildTagCondition, type TagFilter } from '@/features/tags/tagFilter';
import { readTagLookup, type TagLookup } from '@/features/tags/tagLookup';
import type { Database } from '@/shared/database/database';
import { sessions } from '@/shared/database/schema';
import type { Transaction } from '@/shared/database/transaction';
import type { TimeRange } from '@/shared/time';
import { yieldToUi } from '@/shared/yieldToUi';

export const CHUNK_SIZE = 500;

export interface ExportSelection {
  range: TimeRange;
  filter: TagFilter;
}

export interface HistoryBounds {
  first: number;
  last: number;
}

export async function sumSelection(
  tx: Transaction,
  { range, filter }: ExportSelection,
): Promise<SessionTotals> {
  const tagCondition = buildTagCondition(filter, await readTagLookup(tx));
  return sumFinishedSessions(tx, and(buildStartCondition(range), tagCondition));
}

/** The first and last `startedAt`, or null when there are no sessions. */
export async function readHistoryBounds(tx: Transaction): Promise<HistoryBounds | null> {
  const [first] = await listFinishedSessions(tx, { order: 'oldestFirst', limit: 1 });
  const [last] = await listFinishedSessions(tx, { order: 'newestFirst', limit: 1 });
  return first && last ? { first: first.startedAt, last: last.startedAt } : null;
}

/** Oldest first. Each chunk is its own transaction, so the timer and the UI run between them. */
export async function* readSessionChunks(
  database: Database,
  { range, filter }: ExportSelection,
  lookup: TagLookup,
): AsyncGenerator<SessionSummary[]> {
  const tagCondition = buildTagCondition(filter, lookup);
  let rangeCondition = buildStartCondition(range);
  while (true) {
    const condition = and(rangeCondition, tagCondition);
    const chunk = await database.read((tx) =>
      listFinishedSessions(tx, { condition, order: 'oldestFirst', limit: CHUNK_SIZE }),
    );
    const lastSession = chunk.at(-1);
    if (!lastSession) return;
    yield chunk;
    rangeCondition = buildRemainderCondition(lastSession, range.end);
    await yieldToUi();
  }
}

function buildRemainderCondition({ startedAt, id }: SessionSummary, end: number): SQL | undefined {
  return and(
    buildStartCondition({ start: startedAt, end }),
    sql`(${sessions.startedAt} > ${startedAt} or ${sessions.id} > ${id})`,
  );
}
