import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useSettings } from '@/features/preferences/useSettings';
import { useDatabaseMutation } from '@/shared/database/useDatabase';
import { playHaptic } from '@/shared/haptics';
import { useClockValue } from '@/shared/hooks/useClockValue';
import { useServices } from '@/shared/services/services';
import { SECOND_MS } from '@/shared/time';

import { setCompletionSummary, summarizeCompletions } from './completionSummary';
import { hasExpired, toSessionTime } from './machine/countdown';
import { isClockSetBack } from './machine/sessionTransitions';
import { advanceTimer } from './timerRepository';
import { useTimerState } from './useTimerState';

/** A phase that is noticed later than this after its end finished while the app was away. */
const ON_SCREEN_DELAY_MS = 2 * SECOND_MS;
const RETRY_INTERVAL_MS = 15 * SECOND_MS;

/** Completes each phase when its time runs out, whichever screen is mounted. */
export function useTimerAdvance(): void {
  const { clock, chime } = useServices();
  const { session, clockOffsetMs } = useTimerState();
  const { soundOn } = useSettings();
  const { mutate: advance } = useDatabaseMutation(advanceTimer);

  // Null until the timer is due. It then keeps counting, so a failed write is tried again.
  const attemptIndex = useClockValue((now) => {
    const time = { now, clockOffsetMs };
    if (!session) return null;
    if (isClockSetBack(session, time)) return Math.floor(now / RETRY_INTERVAL_MS);
    if (!hasExpired(session, time)) return null;
    return Math.floor((toSessionTime(session, time) - session.phaseEndsAt) / RETRY_INTERVAL_MS);
  });

  const handleDue = useEffectEvent(() => {
    const time = { now: clock.now(), clockOffsetMs };
    const endedOnScreen =
      session !== null &&
      hasExpired(session, time) &&
      toSessionTime(session, time) - session.phaseEndsAt < ON_SCREEN_DELAY_MS &&
      AppState.currentState !== 'background';
    if (endedOnScreen) {
      playHaptic('success');
      if (soundOn) chime.play().catch(console.warn);
    }
    advance(undefined, {
      onSuccess(completed) {
        if (completed.length > 0) {
          setCompletionSummary(summarizeCompletions(completed, !endedOnScreen));
        }
      },
    });
  });

  useEffect(() => {
    if (attemptIndex !== null) handleDue();
  }, [attemptIndex, session?.id]);
  useEffect(() => () => setCompletionSummary(null), []);
}
