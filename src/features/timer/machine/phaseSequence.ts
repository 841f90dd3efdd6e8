import type { SyncedSettings } from '@/features/preferences/settings';
import { EMPTY_SESSION, type Session } from '@/features/sessions/session';
import { MINUTE_MS } from '@/shared/time';

import type { RunningSession } from './countdown';
import { completeSession } from './sessionTransitions';

const DEFAULT_SET_SIZE = 4;

/** Where a phase stands among the day's cycles. A cycle is a focus and the break after it. */
export type CyclePosition = Pick<Session, 'phase' | 'cycleIndex' | 'cycleCompleted'>;

/** The number of focus sessions between two long breaks. */
export function getSetSize(settings: SyncedSettings): number {
  return settings.longBreakOn ? settings.longBreakInterval : DEFAULT_SET_SIZE;
}

function isEndOfSet(position: CyclePosition, settings: SyncedSettings): boolean {
  return position.cycleCompleted && (position.cycleIndex + 1) % getSetSize(settings) === 0;
}

export type PhaseKind = 'focus' | 'break' | 'longBreak';

export function getPhaseKind(position: CyclePosition, settings: SyncedSettings): PhaseKind {
  return settings.longBreakOn && isEndOfSet(position, settings) ? 'longBreak' : position.phase;
}

export function getPhaseMin(position: CyclePosition, settings: SyncedSettings): number {
  return settings[`${getPhaseKind(position, settings)}Min`];
}

/** The position that follows when the phase at `position` runs to its end. */
export function getNextPosition({
  phase,
  cycleIndex,
  cycleCompleted,
}: CyclePosition): CyclePosition {
  if (phase === 'focus') return { phase: 'break', cycleIndex, cycleCompleted: true };
  return { phase: 'focus', cycleIndex: cycleIndex + Number(cycleCompleted), cycleCompleted: false };
}

type PhaseOrigin = Pick<
  Session,
  'id' | 'updatedAt' | 'startedAt' | 'clockOffsetMs' | 'deviceId' | 'tagId' | 'afterSessionId'
>;

export function createPhase(
  position: CyclePosition,
  settings: SyncedSettings,
  origin: PhaseOrigin,
): RunningSession {
  const plannedMin = getPhaseMin(position, settings);
  const phaseEndsAt = origin.startedAt + plannedMin * MINUTE_MS;
  return { ...EMPTY_SESSION, ...position, ...origin, status: 'running', plannedMin, phaseEndsAt };
}

export interface PhaseCompletion {
  completed: Session;
  /** The phase that starts by itself at that instant. */
  next: RunningSession | null;
}

/** Depends only on its arguments, so every device that completes a phase writes the same records. */
export function completePhase(session: RunningSession, settings: SyncedSettings): PhaseCompletion {
  const completed = completeSession(session);
  const startsNextPhase =
    session.phase === 'focus'
      ? settings.autoAdvance
      : settings.autoStartFocus && !isEndOfSet(session, settings);
  if (!startsNextPhase) return { completed, next: null };

  const next = createPhase(getNextPosition(session), settings, {
    id: completed.nextSessionId,
    updatedAt: completed.updatedAt,
    startedAt: session.phaseEndsAt,
    clockOffsetMs: session.clockOffsetMs,
    deviceId: session.deviceId,
    tagId: session.tagId,
    afterSessionId: session.id,
  });
  return { completed, next };
}
