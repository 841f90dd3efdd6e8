import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { useWeekStart } from '@/features/preferences/useSettings';
import { useToday } from '@/shared/hooks/useToday';

import { buildHeatmap, getHeatmapRange, type Heatmap, type HeatmapSpan } from '../rules/heatmap';
import type { RunningFocus } from '../runningFocus';
import { readHeatmapData } from '../statsReaders';
import { useStatsFilter } from './useStatsFilter';
import { useStatsQuery, type StatsResult } from './useStatsQuery';

export function useHeatmap(
  span: HeatmapSpan,
  runningFocus: RunningFocus | null,
): StatsResult<Heatmap> {
  const today = useToday();
  const weekStart = useWeekStart();
  const { matchesTag } = useStatsFilter();
  const range = useMemo(() => getHeatmapRange(span, today), [span, today]);
  const query = useStatsQuery({
    queryKey: ['heatmap', range],
    read: (database, signal) => readHeatmapData(database, range, signal),
    runningFocus,
    isVisible: useIsFocused(),
  });
  const { data: stored, runningFocus: running } = query;
  const data = useMemo(
    () => stored && buildHeatmap(stored, { range, runningFocus: running, matchesTag, weekStart }),
    [stored, range, running, matchesTag, weekStart],
  );
  return { ...query, data };
}
