import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { activeTimer, sessions, syncState } from '@/shared/database/schema';
import { useDatabaseValue } from '@/shared/database/useDatabase';
import { useToday } from '@/shared/hooks/useToday';

import type { TimerState } from './machine/timerState';
import { readTimerState } from './timerRepository';

const TIMER_QUERY_KEY = ['timer'];

/** Changes on transitions only. `useClockValue` derives the countdown from it. */
export function useTimerState(): TimerState {
  return useDatabaseValue({
    queryKey: TIMER_QUERY_KEY,
    tables: [sessions, activeTimer, syncState],
    read: readTimerState,
  });
}

/** The cycle count starts again each day, without any write. */
export function useTimerRollover(): void {
  const queryClient = useQueryClient();
  const today = useToday();
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: TIMER_QUERY_KEY });
  }, [queryClient, today]);
}
