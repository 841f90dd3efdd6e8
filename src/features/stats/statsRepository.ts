import { and, count, sql, type SQL } from 'drizzle-orm';

import {
  buildStartCondition,
  IS_ACTIVE,
  IS_FINISHED_FOCUS,
} from '@/features/sessions/sessionConditions';
import { sessions } from '@/shared/database/schema';
import type { Transaction } from '@/shared/database/transaction';
import type { TimeRange } from '@/shared/time';

import type { FocusEntry } from './rules/focusEntry';
import type { FocusGroup } from './rules/periodSummary';

// Except for `listActiveStartTimes`, these read finished focus sessions, by their start time.

/** True for a session that starts in the current row of `selectBuckets`. */
const IS_IN_BUCKET = sql`${sessions.startedAt} >= bucket.value ->> 'start'
  and ${sessions.startedAt} < bucket.value ->> 'end'`;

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

export function listIntervals(
  tx: Transaction,
  range: TimeRange,
): Promise<Pick<FocusEntry, 'tagId' | 'runningIntervals'>[]> {
  return tx.orm
    .select({ tagId: sessions.tagId, runningIntervals: sessions.runningIntervals })
    .from(sessions)
    .where(buildRangeCondition(range));
}

/** The focus seconds of each of `buckets`. */
export async function sumFocusSec(tx: Transaction, buckets: TimeRange[]): Promise<number[]> {
  const rows = await tx.orm.values<[number]>(sql`
    select (
      select total(${sessions.actualSec}) from ${sessions}
      where ${IS_FINISHED_FOCUS} and ${IS_IN_BUCKET}
    )
    from ${selectBuckets(buckets)}
    order by bucket.key`);
  return rows.map(([focusSec]) => focusSec);
}

export function listGroups(tx: Transaction, buckets: TimeRange[]): Promise<FocusGroup[]> {
  // A cross join fixes the order of the loops: one index range for each bucket.
  return tx.orm
    .select({
      bucketIndex: sql<number>`bucket.key`,
      tagId: sessions.tagId,
      focusSec: sql<number>`sum(${sessions.actualSec})`,
      sessionCount: count(),
      completedCount: sql<number>`sum(${sessions.status} = 'completed')`,
      abandonedCount: sql<number>`sum(${sessions.status} = 'abandoned')`,
    })
    .from(selectBuckets(buckets))
    .crossJoin(sessions)
    .where(and(IS_FINISHED_FOCUS, IS_IN_BUCKET))
    .groupBy(sql`bucket.key`, sessions.tagId);
}

function buildRangeCondition(range: TimeRange): SQL | undefined {
  return and(IS_FINISHED_FOCUS, buildStartCondition(range));
}

/** Passes local calendar boundaries to SQLite, which does not know the device's time zone rules. */
function selectBuckets(buckets: TimeRange[]): SQL {
  return sql`json_each(${JSON.stringify(buckets)}) as bucket`;
}
