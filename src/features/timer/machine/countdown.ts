import type { Session } from '@/features/sessions/session';
import type { DeviceTime } from '@/shared/database/transaction';
import { clamp } from '@/shared/limits';
import { MINUTE_SEC, SECOND_MS } from '@/shared/time';

// A session's times stay on the clock of the device that started it. Every reader converts through
// the two clock offsets, so devices whose clocks disagree show one countdown.

export type RunningSession = Session & { status: 'running'; phaseEndsAt: number };
export type PausedSession = Session & { status: 'paused'; remainingSecWhenPaused: number };
export type ActiveSession = RunningSession | PausedSession;

export function toSessionTime(session: Session, time: DeviceTime): number {
  return time.now + time.clockOffsetMs - session.clockOffsetMs;
}

export function toDeviceTime(session: Session, sessionTime: number, clockOffsetMs: number): number {
  return sessionTime + session.clockOffsetMs - clockOffsetMs;
}

export function getPlannedSec(session: Session): number {
  return session.plannedMin * MINUTE_SEC;
}

/** The seconds that remained when the session last started or resumed. */
function getUnspentSec(session: Session): number {
  return getPlannedSec(session) - session.actualSec;
}

export function getRemainingSec(session: ActiveSession, time: DeviceTime): number {
  const remainingSec =
    session.status === 'paused'
      ? session.remainingSecWhenPaused
      : Math.ceil((session.phaseEndsAt - toSessionTime(session, time)) / SECOND_MS);
  return clamp(remainingSec, { min: 0, max: getUnspentSec(session) });
}

export function getElapsedSec(session: ActiveSession, time: DeviceTime): number {
  return getPlannedSec(session) - getRemainingSec(session, time);
}

export function hasExpired(session: ActiveSession, time: DeviceTime): session is RunningSession {
  return session.status === 'running' && getRemainingSec(session, time) === 0;
}

/** The session time at which the countdown last started or resumed. */
export function getResumedAt(session: RunningSession): number {
  return session.phaseEndsAt - getUnspentSec(session) * SECOND_MS;
}

/** The session time at which the last recorded interval ended. */
export function getLastIntervalEnd(session: Session): number {
  const interval = session.runningIntervals.at(-1);
  return interval ? interval.startedAt + interval.durationSec * SECOND_MS : session.startedAt;
}

/** How far the clock is behind the session's last transition; positive after it was set back. */
export function getClockSetbackMs(session: ActiveSession, time: DeviceTime): number {
  const transitionAt =
    session.status === 'running' ? getResumedAt(session) : getLastIntervalEnd(session);
  return transitionAt - toSessionTime(session, time);
}
