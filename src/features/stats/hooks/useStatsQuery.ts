import { keepPreviousData, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';

import type { Database } from '@/shared/database/database';
import { sessions } from '@/shared/database/schema';
import { useDatabase } from '@/shared/database/useDatabase';

import type { RunningFocus } from '../runningFocus';
import { listActiveStartTimes } from '../statsRepository';

interface StatsQuery<Data> {
  queryKey: QueryKey;
  /** Reads finished sessions. May use several transactions, and may stop once `signal` aborts. */
  read(database: Database, signal: AbortSignal): Promise<Data>;
  runningFocus: RunningFocus | null;
  /** While false, nothing reloads and the result stays as it was. */
  isVisible: boolean;
}

export interface StatsResult<Data> {
  /** Stays at the previous key's value while a new key loads. */
  data: Data | undefined;
  isError: boolean;
  /** Reloads every visible statistic, since a failed database fails them together. */
  retry(): void;
}

/** Also returns the running session to add to `data`, which is null if `data` already counts it. */
export function useStatsQuery<Data>(
  query: StatsQuery<Data>,
): StatsResult<Data> & { runningFocus: RunningFocus | null } {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { data, isError } = useQuery({
    queryKey: ['stats', ...query.queryKey],
    queryFn: async ({ signal }) => ({
      stored: await query.read(database, signal),
      activeStartTimes: await database.read(listActiveStartTimes),
    }),
    meta: { tables: [sessions] },
    placeholderData: keepPreviousData,
    subscribed: query.isVisible,
  });

  // The timer and this query reload separately when a session ends. Counting the last running
  // session for as long as `data` omits it keeps a total from dipping or doubling in between.
  const lastFocus = useLastRunningFocus(query.isVisible ? query.runningFocus : null);
  const isOmitted = lastFocus !== null && data?.activeStartTimes.includes(lastFocus.startedAt);
  return {
    data: data?.stored,
    runningFocus: isOmitted ? lastFocus : null,
    isError,
    retry: () => void queryClient.refetchQueries({ queryKey: ['stats'], type: 'active' }),
  };
}

function useLastRunningFocus(runningFocus: RunningFocus | null): RunningFocus | null {
  const [lastFocus, setLastFocus] = useState(runningFocus);
  const hasChanged =
    runningFocus?.startedAt !== lastFocus?.startedAt ||
    runningFocus?.elapsedSec !== lastFocus?.elapsedSec ||
    runningFocus?.tagId !== lastFocus?.tagId;
  if (runningFocus && hasChanged) setLastFocus(runningFocus);
  return lastFocus;
}
