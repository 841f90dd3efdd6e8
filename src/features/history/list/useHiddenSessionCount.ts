import type { UseQueryResult } from '@tanstack/react-query';

import { sessions } from '@/shared/database/schema';
import { useDatabaseQuery } from '@/shared/database/useDatabase';

import { countSessionsBefore } from '../historyRepository';
import { useHistoryStart } from '../useHistoryStart';

/** The number of sessions that the free plan's limit hides. */
export function useHiddenSessionCount(): UseQueryResult<number> {
  const historyStart = useHistoryStart();
  return useDatabaseQuery({
    queryKey: ['hiddenSessionCount', historyStart],
    tables: [sessions],
    read: (tx) => countSessionsBefore(tx, historyStart),
    keepsPreviousData: true,
  });
}
