import { and } from 'drizzle-orm';

import {
  EMPTY_SESSION,
  getEndTime,
  normalizeNote,
  type Session,
} from '@/features/sessions/session';
import { buildStartCondition, IS_FOCUS } from '@/features/sessions/sessionConditions';
import { undoDeleteSession, updateSession } from '@/features/sessions/sessionRepository';
import { sessions, type RunningInterval } from '@/shared/database/schema';
import { getUserStamp } from '@/shared/database/stamps';
import { saveRecords } from '@/shared/database/syncedRecords';
import type { Transaction, WriteTransaction } from '@/shared/database/transaction';
import { DAY_MS, MINUTE_MS, SECOND_MS, type TimeRange } from '@/shared/time';

import { getSessionChanges, resolveTiming, type EntryValues, type Timing } from './entryRules';

/** Bounds the index scan. A session that was paused for longer is not reported as an overlap. */
const OVERLAP_LOOKBACK_MS = 7 * DAY_MS;
/** Times are shown without seconds, so a shorter overlap would look like none. */
const MIN_OVERLAP_MS = MINUTE_MS;

export async function addManualSession(tx: WriteTransaction, values: EntryValues): Promise<void> {
  const timing = resolveTiming(values);
  if (!timing) throw new Error(`Invalid entry minutes: "${values.minutes}"`);
  const session: Session = {
    ...EMPTY_SESSION,
    ...timing,
    id: tx.createId(),
    updatedAt: getUserStamp(tx),
    status: 'completed',
    manual: true,
    tagId: values.tagId,
    note: normalizeNote(values.note),
    deviceId: tx.deviceId,
    clockOffsetMs: tx.clockOffsetMs,
  };
  await saveRecords(tx, sessions, [session]);
}

/** Writes the fields in which `values` differ from `session`, and restores it if it was deleted. */
export async function saveSessionEdit(
  tx: WriteTransaction,
  { session, values }: { session: Session; values: EntryValues },
): Promise<void> {
  await undoDeleteSession(tx, session);
  const changes = getSessionChanges(session, values);
  if (Object.keys(changes).length > 0) await updateSession(tx, session.id, changes);
}

/** The earliest other focus session whose countdown ran during `timing`. */
export async function findOverlappingSession(
  tx: Transaction,
  timing: Timing,
  ignoredId?: string,
): Promise<Session | null> {
  const startRange = { start: timing.startedAt - OVERLAP_LOOKBACK_MS, end: getEndTime(timing) };
  const candidates = await tx.orm
    .select()
    .from(sessions)
    .where(and(IS_FOCUS, buildStartCondition(startRange)))
    .orderBy(sessions.startedAt);
  const ranges = timing.runningIntervals.map(convertToRange);
  const isOverlapping = (session: Session): boolean =>
    listRunningRanges(session, tx.now).some((other) =>
      ranges.some((range) => measureOverlap(range, other) >= MIN_OVERLAP_MS),
    );
  return candidates.find((session) => session.id !== ignoredId && isOverlapping(session)) ?? null;
}

function listRunningRanges(session: Session, now: number): TimeRange[] {
  // `runningIntervals` lacks the interval that is still running.
  if (session.status === 'running') return [{ start: session.startedAt, end: now }];
  return session.runningIntervals.map(convertToRange);
}

function convertToRange({ startedAt, durationSec }: RunningInterval): TimeRange {
  return { start: startedAt, end: startedAt + durationSec * SECOND_MS };
}

function measureOverlap(first: TimeRange, second: TimeRange): number {
  return Math.min(first.end, second.end) - Math.max(first.start, second.start);
}
