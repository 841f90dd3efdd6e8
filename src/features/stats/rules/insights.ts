import { PHASE_MIN_LIMIT } from '@/features/preferences/settings';
import type { WeekStart } from '@/features/preferences/weekStart';
import { clamp } from '@/shared/limits';
import { getWholeMinutes, type TimeRange } from '@/shared/time';

import type { FocusEntry } from './focusEntry';
import { HOURS_PER_DAY } from './hourSlices';
import { getRecentRange, getWeekRange, isInRange, listTrailingRanges } from './periods';
import { getCompletionRate, sumEntries, sumTotals, toTotals, type FocusTotals } from './totals';
import { compareWeeks, type WeekComparison } from './weekComparison';

export const RATE_DAY_COUNT = 30;
export const TREND_WEEK_COUNT = 8;
export const MIN_BEST_HOUR_SESSION_COUNT = 5;
const DROPPING_CHANGE = -0.2;
const LOW_COMPLETION_RATE = 0.6;
const FOCUS_STEP_MIN = 5;

export type Recommendation =
  | { kind: 'bestHour'; hour: number; totals: FocusTotals }
  | { kind: 'droppingTrend'; comparison: WeekComparison }
  | { kind: 'shorterSessions'; totals: FocusTotals; typicalStopMin: number; suggestedMin: number };

export interface Insights {
  /** Oldest first, ending with the current week. */
  weeks: (TimeRange & FocusTotals)[];
  comparison: WeekComparison;
  /** The last `RATE_DAY_COUNT` days, by the hour in which each session started. */
  hours: FocusTotals[];
  recentTotals: FocusTotals;
  bestHour: number | null;
  recommendations: Recommendation[];
}

export function listTrendWeeks(now: number, weekStart: WeekStart): TimeRange[] {
  return listTrailingRanges((time) => getWeekRange(time, weekStart), now, TREND_WEEK_COUNT);
}

/** `entries` must cover `listTrendWeeks`, which is longer than `RATE_DAY_COUNT` days. */
export function buildInsights(entries: FocusEntry[], now: number, weekStart: WeekStart): Insights {
  const weeks = listTrendWeeks(now, weekStart);
  const comparison = compareWeeks(entries, [weeks.at(-2)!, weeks.at(-1)!], now);
  const recentRange = getRecentRange(now, RATE_DAY_COUNT);
  const recentEntries = entries.filter((entry) => isInRange(entry.startedAt, recentRange));
  const hours = sumByStartHour(recentEntries);
  const recentTotals = sumTotals(hours);
  const bestHour = findBestHour(hours);

  const candidates: (Recommendation | null)[] = [
    bestHour === null ? null : { kind: 'bestHour', hour: bestHour, totals: hours[bestHour]! },
    (comparison.change ?? 0) <= DROPPING_CHANGE ? { kind: 'droppingTrend', comparison } : null,
    recommendShorterSessions(recentEntries, recentTotals),
  ];
  return {
    weeks: weeks.map((week) => ({ ...week, ...sumEntries(entries, week) })),
    comparison,
    hours,
    recentTotals,
    bestHour,
    recommendations: candidates.filter((candidate) => candidate !== null),
  };
}

function sumByStartHour(entries: FocusEntry[]): FocusTotals[] {
  const hours = Array.from({ length: HOURS_PER_DAY }, (): FocusTotals[] => []);
  for (const entry of entries) hours[new Date(entry.startedAt).getHours()]!.push(toTotals(entry));
  return hours.map(sumTotals);
}

/** Ties go to the higher session count, then to the earlier hour. */
function findBestHour(hours: FocusTotals[]): number | null {
  const [best] = hours
    .map((totals, hour) => ({
      hour,
      count: totals.finishedCount,
      rate: getCompletionRate(totals) ?? 0,
    }))
    .filter(({ count, rate }) => count >= MIN_BEST_HOUR_SESSION_COUNT && rate > 0)
    .sort((a, b) => b.rate - a.rate || b.count - a.count || a.hour - b.hour);
  return best?.hour ?? null;
}

/** Depends on the history alone, so applying the suggestion does not produce a shorter one. */
function recommendShorterSessions(
  entries: FocusEntry[],
  totals: FocusTotals,
): Recommendation | null {
  if ((getCompletionRate(totals) ?? 1) >= LOW_COMPLETION_RATE) return null;
  const abandoned = entries.filter((entry) => entry.status === 'abandoned');
  const plannedMin = getMedian(abandoned.map((entry) => entry.plannedMin));
  const typicalStopMin = getWholeMinutes(getMedian(abandoned.map((entry) => entry.actualSec)));
  const upperBoundMin = Math.min(typicalStopMin, plannedMin - 1);
  const suggestedMin = clamp(upperBoundMin - (upperBoundMin % FOCUS_STEP_MIN), PHASE_MIN_LIMIT);
  if (suggestedMin >= plannedMin) return null;
  return { kind: 'shorterSessions', totals, typicalStopMin, suggestedMin };
}

/** The upper median of `values`, which must not be empty. */
function getMedian(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)]!;
}
