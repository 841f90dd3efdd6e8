import type { TimeRange } from '@/shared/time';

import type { FocusEntry } from './focusEntry';
import { isInRange } from './periods';

export interface FocusTotals {
  focusSec: number;
  /** Includes the running session. */
  sessionCount: number;
  /** Completed or abandoned. */
  finishedCount: number;
  completedCount: number;
}

export function toTotals({ actualSec, status }: FocusEntry): FocusTotals {
  return {
    focusSec: actualSec,
    sessionCount: 1,
    completedCount: Number(status === 'completed'),
    finishedCount: Number(status === 'completed' || status === 'abandoned'),
  };
}

export function sumTotals(parts: FocusTotals[]): FocusTotals {
  const sum = { focusSec: 0, sessionCount: 0, completedCount: 0, finishedCount: 0 };
  for (const part of parts) {
    sum.focusSec += part.focusSec;
    sum.sessionCount += part.sessionCount;
    sum.completedCount += part.completedCount;
    sum.finishedCount += part.finishedCount;
  }
  return sum;
}

/** The totals of the entries that start in `range`. */
export function sumEntries(entries: FocusEntry[], range: TimeRange): FocusTotals {
  return sumTotals(entries.filter((entry) => isInRange(entry.startedAt, range)).map(toTotals));
}

/** From 0 to 1, or null without a finished session. */
export function getCompletionRate(totals: FocusTotals): number | null {
  return totals.finishedCount === 0 ? null : totals.completedCount / totals.finishedCount;
}

/** The index of the first largest of `values`, or null when none is positive. */
export function findPeakIndex(values: number[]): number | null {
  const peak = Math.max(...values);
  return peak > 0 ? values.indexOf(peak) : null;
}
