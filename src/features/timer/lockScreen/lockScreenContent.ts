import type { Settings } from '@/features/preferences/settings';
import type { Session } from '@/features/sessions/session';
import { formatClock } from '@/shared/format/duration';
import { formatTime } from '@/shared/format/time';
import type { LockScreenContent } from '@/shared/services/lockScreen';
import { MINUTE_MS } from '@/shared/time';

import { getPlannedSec, type PausedSession } from '../machine/countdown';
import { getPhaseKind } from '../machine/phaseSequence';
import { projectPhases, type ProjectedPhase, type TimerState } from '../machine/timerState';
import { strings } from '../strings';

function getPhaseName(session: Session, settings: Settings): string {
  return strings.phases[getPhaseKind(session, settings)];
}

function getPausedContent(session: PausedSession, settings: Settings): LockScreenContent {
  const remainingLabel = formatClock(session.remainingSecWhenPaused);
  return {
    status: 'paused',
    phase: session.phase,
    title: strings.lockScreen.paused(getPhaseName(session, settings)),
    detail: strings.dial.remaining(remainingLabel),
    remainingLabel,
    remainingRatio: session.remainingSecWhenPaused / getPlannedSec(session),
  };
}

function getRunningContent(
  { session, endsAt }: ProjectedPhase,
  next: ProjectedPhase | undefined,
  settings: Settings,
): LockScreenContent {
  const title = getPhaseName(session, settings);
  const endTime = formatTime(endsAt);
  return {
    status: 'running',
    phase: session.phase,
    title,
    detail: next
      ? strings.lockScreen.nextPhaseAt(getPhaseName(next.session, settings), endTime)
      : strings.dial.endsAt(endTime),
    startsAt: endsAt - session.plannedMin * MINUTE_MS,
    endsAt,
    finished: {
      title: strings.lockScreen.complete(title),
      // Times rather than a second countdown: nothing would replace that one when it ends.
      detail: next
        ? strings.lockScreen.nextPhaseSpan(
            getPhaseName(next.session, settings),
            endTime,
            formatTime(next.endsAt),
          )
        : strings.lockScreen.readyAfter[session.phase],
    },
  };
}

/** `state` may lag behind `now`: a phase that has ended is skipped. */
export function getLockScreenContent(
  state: TimerState,
  settings: Settings,
  now: number,
): LockScreenContent | null {
  if (!settings.lockScreenOn) return null;
  if (state.session?.status === 'paused') return getPausedContent(state.session, settings);
  const [current, next] = projectPhases(state, settings).filter(({ endsAt }) => endsAt > now);
  return current ? getRunningContent(current, next, settings) : null;
}
