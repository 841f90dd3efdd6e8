import { subWeeks } from 'date-fns/subWeeks';

import { clamp } from '@/shared/limits';
import { SECOND_MS, type TimeRange } from '@/shared/time';

import type { FocusEntry } from './focusEntry';
import { isInRange } from './periods';
import { sumEntries } from './totals';

export interface WeekComparison {
  focusSec: number;
  /** The focus time of the week before, up to the same weekday and time of day. */
  baselineSec: number;
  /** 0.18 for 18% more. Null for a zero baseline. */
  change: number | null;
}

/** Compares equal spans while `week` contains `now`, and whole weeks afterwards. */
export function compareWeeks(
  entries: FocusEntry[],
  [previousWeek, week]: [TimeRange, TimeRange],
  now: number,
): WeekComparison {
  const cutoff = isInRange(now, week) ? subWeeks(now, 1).getTime() : Infinity;
  const { focusSec } = sumEntries(entries, week);
  const baselineSec = entries
    .filter((entry) => isInRange(entry.startedAt, previousWeek))
    .reduce((sum, entry) => sum + getSecondsBefore(entry, cutoff), 0);
  return {
    focusSec,
    baselineSec,
    change: baselineSec === 0 ? null : (focusSec - baselineSec) / baselineSec,
  };
}

function getSecondsBefore(entry: FocusEntry, cutoff: number): number {
  return entry.runningIntervals.reduce(
    (sum, { startedAt, durationSec }) =>
      sum + clamp((cutoff - startedAt) / SECOND_MS, { min: 0, max: durationSec }),
    0,
  );
}
