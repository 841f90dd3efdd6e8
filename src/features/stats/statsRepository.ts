import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { and, sql, type SQL } from 'drizzle-orm';

import {
  buildStartCondition,
  IS_ACTIVE,
  IS_FINISHED_FOCUS,
} from '@/features/sessions/sessionConditions';
import type { Database } from '@/shared/database/database';
import { sessions } from '@/shared/database/schema';
import type { Transaction } from '@/shared/database/transaction';
import type { TimeRange } from '@/shared/time';
import { yieldToUi } from '@/shared/yieldToUi';

import { getAllTimeRange, toRanges } from './rules/periods';
import type { DailyFocus } from './rules/streaks';

const CHUNK_DAY_COUNT = 500;

/** True for a session that starts in the current row of `json_each(ranges) as bucket`. */
const IS_IN_BUCKET = sql`${sessions.startedAt} >= bucket.value ->> 'start'
  and ${sessions.startedAt} < bucket.value ->> 'end'`;

export async function listActiveStartTimes(tx: Transaction): Promise<number[]> {
  const rows = await tx.orm
    .select({ startedAt: sessions.startedAt })
    .from(sessions)
    .where(IS_ACTIVE);
  return rows.map((row) => row.startedAt);
}

/** The seconds of the finished focus sessions that start in each of `ranges`. */
export async function sumFocusSec(tx: Transaction, ranges: TimeRange[]): Promise<number[]> {
  const rows = await tx.orm.values<[number]>(sql`
    select (
      select total(${sessions.actualSec}) from ${sessions}
      where ${IS_FINISHED_FOCUS} and ${IS_IN_BUCKET}
    )
    from ${selectBuckets(ranges)}
    order by bucket.key`);
  return rows.map(([focusSec]) => focusSec);
}

async function findFirstStart(tx: Transaction, range: TimeRange): Promise<number | null> {
  const row = await tx.orm
    .select({ startedAt: sessions.startedAt })
    .from(sessions)
    .where(and(IS_FINISHED_FOCUS, buildStartCondition(range)))
    .orderBy(sessions.startedAt)
    .limit(1)
    .get();
  return row?.startedAt ?? null;
}

/** Reads every day up to `today` in chunks. A chunk begins at a session, so gaps cost nothing. */
export async function readDailyFocus(
  database: Database,
  today: number,
  signal?: AbortSignal,
): Promise<DailyFocus> {
  const dailyFocus: DailyFocus = new Map();
  const remaining = getAllTimeRange(today);
  while (remaining.start < remaining.end && !signal?.aborted) {
    await yieldToUi();
    remaining.start = await database.read(async (tx) => {
      const start = await findFirstStart(tx, remaining);
      if (start === null) return remaining.end;
      const end = Math.min(addDays(start, CHUNK_DAY_COUNT).getTime(), remaining.end);
      const days = toRanges(eachDayOfInterval({ start, end }));
      const totals = await sumFocusSec(tx, days);
      days.forEach((day, index) => dailyFocus.set(day.start, totals[index] ?? 0));
      return days.at(-1)?.end ?? remaining.end;
    });
  }
  return dailyFocus;
}

/** Passes local calendar boundaries to SQLite, which does not know the device's time zone rules. */
function selectBuckets(ranges: TimeRange[]): SQL {
  return sql`json_each(${JSON.stringify(ranges)}) as bucket`;
}
