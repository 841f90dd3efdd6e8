import { and, gte, lt, sql, type SQL } from 'drizzle-orm';

import { sessions } from '@/shared/database/schema';
import type { TimeRange } from '@/shared/time';

// These repeat the terms of the indexes in the schema, so that SQLite uses them.

export const IS_FOCUS = sql`${sessions.phase} = 'focus' and ${sessions.deleted} = 0`;

/** Tombstones are never active. */
export const IS_ACTIVE = sql`${sessions.status} in ('running', 'paused')`;

export const IS_FINISHED_FOCUS = sql`${IS_FOCUS} and ${sessions.status} in ('completed', 'abandoned')`;

export function buildStartCondition(range: TimeRange): SQL | undefined {
  return and(gte(sessions.startedAt, range.start), lt(sessions.startedAt, range.end));
}
