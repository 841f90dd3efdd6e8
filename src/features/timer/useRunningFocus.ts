import { useMemo } from 'react';

import type { RunningFocus } from '@/features/stats/runningFocus';
import { useTodayFocusSec } from '@/features/stats/hooks/useTodayFocusSec';
import { useClockValue } from '@/shared/hooks/useClockValue';
import { MINUTE_SEC } from '@/shared/time';

import { getElapsedSec } from './machine/countdown';
import { recordElapsedTime } from './machine/sessionTransitions';
import { useTimerState } from './useTimerState';

/** The active focus session for statistics. It changes when today's total gains a minute. */
export function useRunningFocus(): RunningFocus | null {
  const { session, clockOffsetMs } = useTimerState();
  const finishedSec = useTodayFocusSec(null) ?? 0;
  const focus = session?.phase === 'focus' ? session : null;

  const elapsedSec = useClockValue((now) => {
    if (!focus) return 0;
    const exactSec = getElapsedSec(focus, { now, clockOffsetMs });
    return Math.max(focus.actualSec, exactSec - ((finishedSec + exactSec) % MINUTE_SEC));
  });

  return useMemo(() => {
    if (!focus) return null;
    const { startedAt, tagId, runningIntervals } =
      focus.status === 'running' ? recordElapsedTime(focus, elapsedSec) : focus;
    return { startedAt, tagId, runningIntervals, elapsedSec };
  }, [focus, elapsedSec]);
}
