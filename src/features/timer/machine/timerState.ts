import type { SyncedSettings } from '@/features/preferences/settings';
import type { Session } from '@/features/sessions/session';
import type { activeTimer } from '@/shared/database/schema';
import type { SyncedRecord } from '@/shared/database/syncedRecords';

import { toDeviceTime, type ActiveSession, type RunningSession } from './countdown';
import { completePhase, type CyclePosition } from './phaseSequence';

/** The same on every device, so an account has one timer record. */
export const ACTIVE_TIMER_RECORD_ID = '00000000-0000-4000-8000-000000000002';

export type ActiveTimer = SyncedRecord<typeof activeTimer>;

export interface TimerState {
  /** The running or paused session. */
  session: ActiveSession | null;
  /** The position of `session` or, without one, of the phase that Start begins. */
  position: CyclePosition;
  record: ActiveTimer | null;
  /** This device's offset from server time. */
  clockOffsetMs: number;
  isFromOtherDevice: boolean;
}

export function createActiveTimer(
  session: Session,
  fields: Pick<ActiveTimer, 'updatedAt' | 'breakReady'> & Partial<Pick<ActiveTimer, 'cycleIndex'>>,
): ActiveTimer {
  return {
    id: ACTIVE_TIMER_RECORD_ID,
    deleted: false,
    sessionId: session.id,
    phaseEndsAt: session.phaseEndsAt,
    remainingSecWhenPaused: session.remainingSecWhenPaused,
    clockOffsetMs: session.clockOffsetMs,
    cycleIndex: session.cycleIndex,
    ownerDeviceId: session.deviceId,
    ...fields,
  };
}

export interface ProjectedPhase {
  session: RunningSession;
  /** In device time. */
  endsAt: number;
}

/** The running phase and each one that will follow it without user input. Empty unless running. */
export function projectPhases(state: TimerState, settings: SyncedSettings): ProjectedPhase[] {
  const phases: ProjectedPhase[] = [];
  let session = state.session?.status === 'running' ? state.session : null;
  while (session) {
    phases.push({
      session,
      endsAt: toDeviceTime(session, session.phaseEndsAt, state.clockOffsetMs),
    });
    session = completePhase(session, settings).next;
  }
  return phases;
}
