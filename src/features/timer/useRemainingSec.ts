import { useClockValue } from '@/shared/hooks/useClockValue';

import { getRemainingSec } from './machine/countdown';
import type { TimerState } from './machine/timerState';

/** Re-renders once a second while a phase runs. Null without an active session. */
export function useRemainingSec({ session, clockOffsetMs }: TimerState): number | null {
  return useClockValue((now) => session && getRemainingSec(session, { now, clockOffsetMs }));
}
