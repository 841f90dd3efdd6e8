import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { useSettings } from '@/features/preferences/useSettings';
import { useToday } from '@/shared/hooks/useToday';

import { calculateStreaks, type Streaks } from '../rules/streaks';
import type { RunningFocus } from '../runningFocus';
import { readDailyFocus } from '../statsReaders';
import { useStatsQuery } from './useStatsQuery';

/** For a screen. Loads after the first paint, and reloads only while the screen is visible. */
export function useStreaks(runningFocus: RunningFocus | null): Streaks | undefined {
  const today = useToday();
  const settings = useSettings();
  const { data, runningFocus: running } = useStatsQuery({
    queryKey: ['dailyFocus', today],
    read: (database, signal) => readDailyFocus(database, today, signal),
    runningFocus,
    isVisible: useIsFocused(),
  });
  return useMemo(
    () => data && calculateStreaks(data, running, settings, today),
    [data, running, settings, today],
  );
}
