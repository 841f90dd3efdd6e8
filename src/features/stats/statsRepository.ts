import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import {
  buildStartCondition,
  IS_ACTIVE,
  IS_FINISHED_FOCUS,
} from '@/features/sessions/sessionConditions';
import { sessions, type RunningInterval } from '@/shared/database/schema';
import type { Transaction } from '@/shared/database/transaction';
import type { TimeRange } from '@/shared/time';

import type { FocusEntry } from './rules/focusEntry';
import type { TagTotals } from './rules/periodSummary';

// Except for `listActiveStartTimes`, these read finished focus sessions, by their start time.
// Long results come back as JSON arrays, which cost a fraction of as many rows.

export async function listActiveStartTimes(tx: Transaction): Promise<number[]> {
  const rows = await tx.orm
    .select({ startedAt: sessions.startedAt })
    .from(sessions)
    .where(IS_ACTIVE);
  return rows.map((row) => row.startedAt);
}

/** The start of the session at zero-based `position` in `range`, or null if there are fewer. */
export async function findStartTime(
  tx: Transaction,
  range: TimeRange,
  position = 0,
): Promise<number | null> {
  const row = await tx.orm
    .select({ startedAt: sessions.startedAt })
    .from(sessions)
    .where(buildRangeCondition(range))
    .orderBy(sessions.startedAt)
    .limit(1)
    .offset(position)
    .get();
  return row?.startedAt ?? null;
}

export function listEntries(tx: Transaction, range: TimeRange): Promise<FocusEntry[]> {
  const { startedAt, status, plannedMin, actualSec, tagId, runningIntervals } = sessions;
  return tx.orm
    .select({ startedAt, status, plannedMin, actualSec, tagId, runningIntervals })
    .from(sessions)
    .where(buildRangeCondition(range));
}

export async function sumFocusSec(tx: Transaction, range: TimeRange): Promise<number> {
  const row = await tx.orm
    .select({ focusSec: sql<number>`total(${sessions.actualSec})` })
    .from(sessions)
    .where(buildRangeCondition(range))
    .get();
  return row?.focusSec ?? 0;
}

/** Parallel arrays, with one element for each session. */
export async function listDurations(
  tx: Transaction,
  range: TimeRange,
): Promise<{ startTimes: number[]; durationsSec: number[] }> {
  const [row] = await tx.orm
    .select({
      startTimes: aggregateArray<number>(sessions.startedAt),
      durationsSec: aggregateArray<number>(sessions.actualSec),
    })
    .from(sessions)
    .where(buildRangeCondition(range));
  return row!;
}

/** Parallel arrays, with one element for each session. */
export async function listIntervals(
  tx: Transaction,
  range: TimeRange,
): Promise<{ tagIds: (string | null)[]; intervalLists: RunningInterval[][] }> {
  const [row] = await tx.orm
    .select({
      tagIds: aggregateArray<string | null>(sessions.tagId),
      intervalLists: aggregateArray<RunningInterval[]>(sql`json(${sessions.runningIntervals})`),
    })
    .from(sessions)
    .where(buildRangeCondition(range));
  return row!;
}

/**
 * For each of `buckets`, the totals of each stored tag id. The boundaries are a parameter because
 * SQLite does not know the device's time zone rules.
 */
export async function listTagTotals(tx: Transaction, buckets: TimeRange[]): Promise<TagTotals[][]> {
  const rows = await tx.orm.values<[string]>(sql`
    select (
      select json_group_array(json(totals)) from (
        select json_object(
          'tagId', ${sessions.tagId},
          'focusSec', sum(${sessions.actualSec}),
          'sessionCount', count(*),
          'finishedCount', count(*),
          'completedCount', sum(${sessions.status} = 'completed')
        ) as totals
        from ${sessions}
        where ${IS_FINISHED_FOCUS}
          and ${sessions.startedAt} >= bucket.value ->> 'start'
          and ${sessions.startedAt} < bucket.value ->> 'end'
        group by ${sessions.tagId}
      )
    )
    from json_each(${JSON.stringify(buckets)}) as bucket
    order by bucket.key`);
  return rows.map(([json]) => JSON.parse(json) as TagTotals[]);
}

function aggregateArray<Element>(value: SQLWrapper): SQL<Element[]> {
  return sql`json_group_array(${value})`.mapWith((json: string) => JSON.parse(json) as Element[]);
}

function buildRangeCondition(range: TimeRange): SQL | undefined {
  return and(IS_FINISHED_FOCUS, buildStartCondition(range));
}
