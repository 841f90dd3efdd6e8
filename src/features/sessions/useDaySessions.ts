import type { UseQueryResult } from '@tanstack/react-query';

import { sessions } from '@/shared/database/schema';
import { useDatabaseQuery } from '@/shared/database/useDatabase';

import { getDayRange } from './dayRange';
import type { SessionSummary } from './session';
import { buildStartCondition } from './sessionConditions';
import { listFinishedSessions } from './sessionQueries';

/** The finished focus sessions of the local day that begins at `dayStart`, newest first. */
export function useDaySessions(dayStart: number): UseQueryResult<SessionSummary[]> {
  return useDatabaseQuery({
    queryKey: ['daySessions', dayStart],
    tables: [sessions],
    read: (tx) =>
      listFinishedSessions(tx, {
        condition: buildStartCondition(getDayRange(dayStart)),
        order: 'newestFirst',
      }),
  });
}
