import { sql } from 'drizzle-orm';

import { IS_ACTIVE } from '@/features/sessions/sessionConditions';
import { activeTimer, sessions } from '@/shared/database/schema';
import { getAutomaticStamp } from '@/shared/database/stamps';
import { saveRecords } from '@/shared/database/syncedRecords';
import type { WriteTransaction } from '@/shared/database/transaction';
import { SECOND_MS } from '@/shared/time';

import { RECORD_FORMATS, RECORD_TYPES } from '../encryption/recordFormats';

/** Below what a countdown in whole seconds can show, and above a day of clock drift. */
const TOLERANCE_MS = 250;
/** Longer than the request timeout: the app was suspended, or its clock changed, meanwhile. */
const MAX_ROUND_TRIP_MS = 20 * SECOND_MS;

export interface ClockSample {
  /** In device time. */
  sentAt: number;
  receivedAt: number;
  serverTime: number;
}

/**
 * The server read its clock between `sentAt` and `receivedAt`, which bounds the offset. Returns
 * `currentOffsetMs` while it is within those bounds, and null when `sample` is unusable.
 */
export function estimateClockOffset(sample: ClockSample, currentOffsetMs: number): number | null {
  const roundTripMs = sample.receivedAt - sample.sentAt;
  if (roundTripMs < 0 || roundTripMs > MAX_ROUND_TRIP_MS) return null;
  const measuredMs = Math.round(sample.serverTime - sample.sentAt - roundTripMs / 2);
  const isNoise = Math.abs(measuredMs - currentOffsetMs) <= roundTripMs / 2 + TOLERANCE_MS;
  return isNoise ? currentOffsetMs : measuredMs;
}

/** Before the first pull ever: converts every stamp from device time to server time. */
export async function shiftAllRecords(tx: WriteTransaction, shiftMs: number): Promise<void> {
  for (const type of RECORD_TYPES) {
    const { table } = RECORD_FORMATS[type];
    await tx.orm.run(sql`update ${table} set updated_at = max(updated_at + ${shiftMs}, 0)`);
    tx.changedTables.add(table);
  }
  for (const table of [sessions, activeTimer]) {
    await tx.orm.run(
      sql`update ${table} set clock_offset_ms = clock_offset_ms + ${shiftMs} where deleted = 0`,
    );
  }
}

/**
 * After the device clock changed: a dirty countdown was written under the old offset, perhaps from
 * the changed clock. It keeps the time that this device showed, instead of jumping by `shiftMs`.
 */
export async function shiftDirtyCountdowns(tx: WriteTransaction, shiftMs: number): Promise<void> {
  const dirtySessions = await tx.orm
    .select()
    .from(sessions)
    .where(sql`${IS_ACTIVE} and +dirty = 1`);
  const shiftedSessions = dirtySessions.map((session) => ({
    ...session,
    clockOffsetMs: session.clockOffsetMs + shiftMs,
    // The server may hold this version already, if the response to its push was lost.
    updatedAt: getAutomaticStamp(session),
  }));
  await saveRecords(tx, sessions, shiftedSessions);
}
