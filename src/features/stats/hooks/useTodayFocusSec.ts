import { getDayRange } from '@/features/sessions/dayRange';
import { useToday } from '@/shared/hooks/useToday';

import { isInRange } from '../rules/periods';
import type { RunningFocus } from '../runningFocus';
import { sumFocusSec } from '../statsRepository';
import { useStatsQuery } from './useStatsQuery';

/** Today's focus time, including the running session if it started today. */
export function useTodayFocusSec(runningFocus: RunningFocus | null): number | undefined {
  const range = getDayRange(useToday());
  const query = useStatsQuery({
    queryKey: ['today', range.start],
    read: (database) => database.read((tx) => sumFocusSec(tx, range)),
    runningFocus,
    isVisible: true,
  });
  const storedSec = query.data;
  if (storedSec === undefined) return undefined;
  const running = query.runningFocus;
  return storedSec + (running && isInRange(running.startedAt, range) ? running.elapsedSec : 0);
}
