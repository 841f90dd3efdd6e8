import type { SyncedSettings } from '@/features/preferences/settings';
import type { Phase, Session } from '@/features/sessions/session';
import { getUserStamp } from '@/shared/database/stamps';
import type { DeviceTime } from '@/shared/database/transaction';

import type { ActiveSession } from './countdown';
import { createPhase, type CyclePosition } from './phaseSequence';
import {
  abandonSession,
  extendSession,
  getExtensionMin,
  pauseSession,
  resumeSession,
} from './sessionTransitions';
import { createActiveTimer, type ActiveTimer, type TimerState } from './timerState';

/** Each command names the state that the user saw, so a stale or repeated one does nothing. */
export type TimerCommand =
  | { type: 'start'; phase: Phase; tagId: string | null; lastSessionId?: string }
  | { type: 'pause' | 'resume' | 'skip' | 'stop'; sessionId: string }
  | { type: 'extend'; sessionId: string; plannedMin: number }
  | { type: 'skipReadyBreak' };

export interface CommandContext extends DeviceTime {
  deviceId: string;
  createId(): string;
}

/** The records that a command writes. */
export interface Transition {
  sessions: Session[];
  record: ActiveTimer;
}

/** Returns null when `command` does not apply to `state`, in which no phase may have expired. */
export function applyCommand(
  state: TimerState,
  command: TimerCommand,
  settings: SyncedSettings,
  context: CommandContext,
): Transition | null {
  const { session, position, record } = state;
  const recordStamp = getUserStamp(context, record);

  function startPhase(at: CyclePosition, tagId: string | null, ended: Session[] = []): Transition {
    const started = createPhase(at, settings, {
      id: context.createId(),
      updatedAt: recordStamp,
      startedAt: context.now,
      clockOffsetMs: context.clockOffsetMs,
      deviceId: context.deviceId,
      tagId,
      afterSessionId: null,
    });
    const startedRecord = createActiveTimer(started, { updatedAt: recordStamp, breakReady: false });
    return { sessions: [...ended, started], record: startedRecord };
  }

  function replaceSession(next: Session, breakReady = false): Transition {
    const stamped = { ...next, afterSessionId: null, updatedAt: getUserStamp(context, session) };
    const fields = { updatedAt: recordStamp, breakReady, cycleIndex: position.cycleIndex };
    return { sessions: [stamped], record: createActiveTimer(stamped, fields) };
  }

  function skipPhase(skipped: ActiveSession): Transition {
    const movesToBreak = skipped.phase === 'focus';
    const transition = replaceSession(abandonSession(skipped, context), movesToBreak);
    if (!movesToBreak || !settings.autoAdvance) return transition;
    return startPhase({ ...position, phase: 'break' }, skipped.tagId, transition.sessions);
  }

  if (command.type === 'start') {
    const isStale =
      command.phase !== position.phase ||
      (command.lastSessionId !== undefined && command.lastSessionId !== record?.sessionId);
    return session || isStale ? null : startPhase(position, command.tagId);
  }
  if (command.type === 'skipReadyBreak') {
    if (session || !record?.breakReady) return null;
    return { sessions: [], record: { ...record, breakReady: false, updatedAt: recordStamp } };
  }

  if (session?.id !== command.sessionId) return null;
  switch (command.type) {
    case 'pause':
      return session.status === 'running' ? replaceSession(pauseSession(session, context)) : null;
    case 'resume':
      return session.status === 'paused' ? replaceSession(resumeSession(session, context)) : null;
    case 'extend':
      return session.plannedMin === command.plannedMin && getExtensionMin(session) > 0
        ? replaceSession(extendSession(session))
        : null;
    case 'stop':
      return replaceSession(abandonSession(session, context));
    case 'skip':
      return skipPhase(session);
  }
}
