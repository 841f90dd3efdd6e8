import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { useWeekStart } from '@/features/preferences/useSettings';
import { getDayRange } from '@/features/sessions/dayRange';
import { useClockValue } from '@/shared/hooks/useClockValue';
import { useToday } from '@/shared/hooks/useToday';
import { MINUTE_MS, type TimeRange } from '@/shared/time';

import { selectEntries, type FocusEntry } from '../rules/focusEntry';
import { buildInsights, listTrendWeeks, type Insights } from '../rules/insights';
import { getWeekRange } from '../rules/periods';
import { compareWeeks, type WeekComparison } from '../rules/weekComparison';
import type { RunningFocus } from '../runningFocus';
import { listEntries } from '../statsRepository';
import { useStatsFilter } from './useStatsFilter';
import { useStatsQuery, type StatsResult } from './useStatsQuery';

export function useInsights(runningFocus: RunningFocus | null): StatsResult<Insights> {
  const today = useToday();
  const now = useCurrentMinute();
  const weekStart = useWeekStart();
  const { start } = listTrendWeeks(today, weekStart)[0]!;
  const query = useFilteredEntries({ start, end: Infinity }, runningFocus);
  const entries = query.data?.entries;
  const data = useMemo(
    () => entries && buildInsights(entries, now, weekStart),
    [entries, now, weekStart],
  );
  return { ...query, data };
}

export function useWeekComparison(
  week: TimeRange,
  runningFocus: RunningFocus | null,
): WeekComparison | undefined {
  const now = useCurrentMinute();
  const weekStart = useWeekStart();
  const { start } = getWeekRange(week.start - 1, weekStart);
  const { data } = useFilteredEntries({ start, end: week.end }, runningFocus);
  if (!data) return undefined;
  // While another week loads, `data` still covers the earlier pair of weeks.
  const previousWeek = getWeekRange(data.start, weekStart);
  return compareWeeks(data.entries, [previousWeek, getWeekRange(previousWeek.end, weekStart)], now);
}

/** Reads `range` up to the end of today. `start` identifies the range that `entries` came from. */
function useFilteredEntries(
  range: TimeRange,
  runningFocus: RunningFocus | null,
): StatsResult<{ start: number; entries: FocusEntry[] }> {
  const { start } = range;
  const end = Math.min(range.end, getDayRange(useToday()).end);
  const { matchesTag } = useStatsFilter();
  const query = useStatsQuery({
    queryKey: ['entries', start, end],
    read: (database) =>
      database.read(async (tx) => ({ start, entries: await listEntries(tx, { start, end }) })),
    runningFocus,
    isVisible: useIsFocused(),
  });
  const { data: stored, runningFocus: running } = query;
  const data = useMemo(
    () => stored && { ...stored, entries: selectEntries(stored.entries, running, matchesTag) },
    [stored, running, matchesTag],
  );
  return { ...query, data };
}

function useCurrentMinute(): number {
  return useClockValue((now) => now - (now % MINUTE_MS));
}
