import {
  createUnpausedSpan,
  ENTRY_MIN_LIMIT,
  getEndTime,
  normalizeNote,
  type Session,
} from '@/features/sessions/session';
import type { SessionChanges } from '@/features/sessions/sessionRepository';
import { getWholeMinutes, MINUTE_MS, MINUTE_SEC } from '@/shared/time';

/** The form of both Add entry and Detail. */
export interface EntryValues {
  /** A whole minute. */
  startedAt: number;
  minutes: string;
  tagId: string | null;
  note: string;
}

type TimingValues = Pick<EntryValues, 'startedAt' | 'minutes'>;

export type Timing = Pick<
  Session,
  'startedAt' | 'endedAt' | 'actualSec' | 'plannedMin' | 'runningIntervals'
>;

export function floorToMinute(time: number): number {
  return Math.floor(time / MINUTE_MS) * MINUTE_MS;
}

/** The values of a new entry that ends at `now`. */
export function createEntryValues(now: number, minutes: number): EntryValues {
  const startedAt = floorToMinute(now) - minutes * MINUTE_MS;
  return { startedAt, minutes: String(minutes), tagId: null, note: '' };
}

export function getEntryValues(session: Session): EntryValues {
  return {
    startedAt: floorToMinute(session.startedAt),
    minutes: String(getWholeMinutes(session.actualSec)),
    tagId: session.tagId,
    note: session.note,
  };
}

/** Returns null unless `text` is an integer within `ENTRY_MIN_LIMIT`. */
export function parseMinutes(text: string): number | null {
  const minutes = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
  return minutes >= ENTRY_MIN_LIMIT.min && minutes <= ENTRY_MIN_LIMIT.max ? minutes : null;
}

/**
 * The timing that `values` give a new entry or, with `session`, an edited one. Returns null when
 * the minutes are invalid. A new start alone moves the session, with its seconds and pauses.
 */
export function resolveTiming(values: TimingValues, session?: Session): Timing | null {
  if (session && Number(values.minutes || NaN) === getWholeMinutes(session.actualSec)) {
    return shiftTiming(session, values.startedAt - floorToMinute(session.startedAt));
  }
  const minutes = parseMinutes(values.minutes);
  if (minutes === null) return null;
  const plannedMin =
    session?.status === 'abandoned' ? Math.max(session.plannedMin, minutes) : minutes;
  return { ...createUnpausedSpan(values.startedAt, minutes * MINUTE_SEC), plannedMin };
}

export function isTimingChanged(timing: Timing, session?: Session): boolean {
  return timing.startedAt !== session?.startedAt || timing.actualSec !== session.actualSec;
}

/** False for an unchanged `session`, so that its note can be edited after the clock was set back. */
export function isEndInFuture(values: TimingValues, now: number, session?: Session): boolean {
  const timing = resolveTiming(values, session);
  return timing !== null && isTimingChanged(timing, session) && getEndTime(timing) > now;
}

/** `values.startedAt`, or the latest start before it with which the session has ended by `now`. */
export function limitStartTime(values: TimingValues, now: number, session?: Session): number {
  const timing = resolveTiming(values, session);
  const excessMs = timing ? Math.max(0, getEndTime(timing) - now) : 0;
  return floorToMinute(values.startedAt - excessMs);
}

/** Only the fields that `values` change, so that the others keep their stored precision. */
export function getSessionChanges(session: Session, values: EntryValues): SessionChanges {
  const timing = resolveTiming(values, session);
  const note = normalizeNote(values.note);
  return {
    ...(timing && isTimingChanged(timing, session) && timing),
    ...(values.tagId !== session.tagId && { tagId: values.tagId }),
    ...(note !== session.note && { note }),
  };
}

function shiftTiming(session: Session, offsetMs: number): Timing {
  return {
    startedAt: session.startedAt + offsetMs,
    endedAt: getEndTime(session) + offsetMs,
    actualSec: session.actualSec,
    plannedMin: session.plannedMin,
    runningIntervals: session.runningIntervals.map((interval) => ({
      ...interval,
      startedAt: interval.startedAt + offsetMs,
    })),
  };
}
