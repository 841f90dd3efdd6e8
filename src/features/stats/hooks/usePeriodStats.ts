import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { useTagLookup } from '@/features/tags/useTags';
import { useToday } from '@/shared/hooks/useToday';
import type { TimeRange } from '@/shared/time';

import type { Period } from '../rules/periods';
import { summarizePeriod, type PeriodData, type PeriodSummary } from '../rules/periodSummary';
import type { RunningFocus } from '../runningFocus';
import { readPeriodData } from '../statsReaders';
import { useStatsFilter } from './useStatsFilter';
import { useStatsQuery, type StatsResult } from './useStatsQuery';

export type PeriodStats = PeriodSummary &
  Pick<PeriodData, 'period' | 'range' | 'unit' | 'firstStart'>;

export function usePeriodStats(
  period: Period,
  range: TimeRange,
  runningFocus: RunningFocus | null,
): StatsResult<PeriodStats> {
  const today = useToday();
  const lookup = useTagLookup();
  const { matchesTag } = useStatsFilter();
  const query = useStatsQuery({
    queryKey: ['period', period, range.start, today],
    read: (database) => database.read((tx) => readPeriodData(tx, period, range, today)),
    runningFocus,
    isVisible: useIsFocused(),
  });
  const { data: stored, runningFocus: running } = query;
  const data = useMemo(() => {
    if (!stored) return undefined;
    const summary = summarizePeriod(stored, { runningFocus: running, matchesTag, lookup });
    return { ...stored, ...summary, firstStart: stored.firstStart ?? running?.startedAt ?? null };
  }, [stored, running, matchesTag, lookup]);
  return { ...query, data };
}
