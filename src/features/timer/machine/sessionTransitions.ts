import { v5 as createNameBasedUuid } from 'uuid';

import { PHASE_MIN_LIMIT } from '@/features/preferences/settings';
import { createSessionTombstone, type Session } from '@/features/sessions/session';
import type { RunningInterval } from '@/shared/database/schema';
import { getAutomaticStamp, getCompletionStamp } from '@/shared/database/stamps';
import type { DeviceTime } from '@/shared/database/transaction';
import { MINUTE_MS, MINUTE_SEC, SECOND_MS } from '@/shared/time';

import {
  getClockSetbackMs,
  getElapsedSec,
  getLastIntervalEnd,
  getPlannedSec,
  getRemainingSec,
  getResumedAt,
  toSessionTime,
  type ActiveSession,
  type PausedSession,
  type RunningSession,
} from './countdown';

const MIN_RECORDED_FOCUS_SEC = 60;
const MAX_INTERVAL_COUNT = 100;
const EXTENSION_MIN = 5;
const PHASE_ID_NAMESPACE = '6f1d0c52-8a3e-4b79-9d54-2c7e1b0a9f36';
/** Above the error of a measured clock offset, so two devices never correct each other in turn. */
const CLOCK_SETBACK_TOLERANCE_MS = 10 * SECOND_MS;

const NO_COUNTDOWN = { phaseEndsAt: null, remainingSecWhenPaused: null };

export function pauseSession(session: RunningSession, time: DeviceTime): PausedSession {
  return {
    ...recordElapsedTime(session, getElapsedSec(session, time)),
    status: 'paused',
    phaseEndsAt: null,
    remainingSecWhenPaused: getRemainingSec(session, time),
  };
}

export function resumeSession(session: PausedSession, time: DeviceTime): RunningSession {
  return {
    ...session,
    status: 'running',
    phaseEndsAt: toSessionTime(session, time) + getRemainingSec(session, time) * SECOND_MS,
    remainingSecWhenPaused: null,
  };
}

/** The minutes that an extension adds: five, or what is left below the longest phase. */
export function getExtensionMin(session: Session): number {
  return Math.min(EXTENSION_MIN, PHASE_MIN_LIMIT.max - session.plannedMin);
}

export function extendSession(session: ActiveSession): ActiveSession {
  const extensionMin = getExtensionMin(session);
  const plannedMin = session.plannedMin + extensionMin;
  if (session.status === 'running') {
    return { ...session, plannedMin, phaseEndsAt: session.phaseEndsAt + extensionMin * MINUTE_MS };
  }
  const remainingSecWhenPaused = session.remainingSecWhenPaused + extensionMin * MINUTE_SEC;
  return { ...session, plannedMin, remainingSecWhenPaused };
}

/**
 * Completes at `phaseEndsAt`, so the result does not depend on when or where it is computed.
 * `nextSessionId` is set even if no phase starts here: one can start on a device with other settings.
 */
export function completeSession(session: RunningSession): Session & { nextSessionId: string } {
  return {
    ...recordElapsedTime(session, getPlannedSec(session)),
    ...NO_COUNTDOWN,
    status: 'completed',
    endedAt: session.phaseEndsAt,
    nextSessionId: createNameBasedUuid(`${session.id}:${session.updatedAt}`, PHASE_ID_NAMESPACE),
    updatedAt: getCompletionStamp(session),
  };
}

export function isTooShortToRecord(session: ActiveSession, time: DeviceTime): boolean {
  return session.phase === 'focus' && getElapsedSec(session, time) < MIN_RECORDED_FOCUS_SEC;
}

/** Returns a tombstone for a focus that is too short to record. */
export function abandonSession(session: ActiveSession, time: DeviceTime): Session {
  if (isTooShortToRecord(session, time)) return createSessionTombstone(session, session.updatedAt);
  const stopped = session.status === 'running' ? pauseSession(session, time) : session;
  return { ...stopped, ...NO_COUNTDOWN, status: 'abandoned', endedAt: getLastIntervalEnd(stopped) };
}

export function isClockSetBack(session: ActiveSession, time: DeviceTime): boolean {
  return getClockSetbackMs(session, time) > CLOCK_SETBACK_TOLERANCE_MS;
}

/** Continues from the last transition instead of standing still until the clock catches up. */
export function correctClockSetback(session: ActiveSession, time: DeviceTime): ActiveSession {
  return {
    ...session,
    clockOffsetMs: session.clockOffsetMs - getClockSetbackMs(session, time),
    updatedAt: getAutomaticStamp(session),
  };
}

/** Closes the running interval at `elapsedSec`. */
export function recordElapsedTime(session: RunningSession, elapsedSec: number): Session {
  const interval = {
    startedAt: getResumedAt(session),
    durationSec: elapsedSec - session.actualSec,
  };
  const runningIntervals = appendInterval(session.runningIntervals, interval);
  return { ...session, actualSec: elapsedSec, runningIntervals };
}

function appendInterval(intervals: RunningInterval[], next: RunningInterval): RunningInterval[] {
  if (next.durationSec === 0) return intervals;
  const last = intervals.at(-1);
  if (!last || intervals.length < MAX_INTERVAL_COUNT) return [...intervals, next];
  return [...intervals.slice(0, -1), { ...last, durationSec: last.durationSec + next.durationSec }];
}
