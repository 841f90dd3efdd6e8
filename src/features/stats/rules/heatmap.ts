import { getFirstWeekdayIndex, type WeekStart } from '@/features/preferences/weekStart';
import type { RunningInterval } from '@/shared/database/schema';
import { MINUTE_MS, type TimeRange } from '@/shared/time';

import type { RunningFocus } from '../runningFocus';
import type { TagPredicate } from './focusEntry';
import { HOURS_PER_DAY, splitByHour } from './hourSlices';
import { getAllTimeRange, getRecentRange, isInRange } from './periods';
import { findPeakIndex } from './totals';

export const DAYS_PER_WEEK = 7;
const MAX_LEVEL = 4;
export const HEATMAP_SPANS = ['month', 'quarter', 'year', 'all'] as const;
export type HeatmapSpan = (typeof HEATMAP_SPANS)[number];

const CELL_COUNT = DAYS_PER_WEEK * HOURS_PER_DAY;
const SPAN_DAY_COUNTS = { month: 30, quarter: 90, year: 365 };

/** Both arrays are indexed by `weekday * HOURS_PER_DAY + hour`. */
interface HourTotals {
  focusMs: number[];
  sessionCounts: number[];
}

/** Kept by stored tag id, so that a change of filter needs no query. */
export type HeatmapData = Map<string | null, HourTotals>;

export interface HeatmapCell {
  /** As in `Date.getDay`: 0 is Sunday. */
  weekday: number;
  hour: number;
  focusMin: number;
  /** The sessions that ran during any part of the hour. */
  sessionCount: number;
  /** The shade, from 0 for no focus to `MAX_LEVEL`. */
  level: number;
}

export interface Heatmap {
  /** One day after another, from the first day of the week. */
  cells: HeatmapCell[];
  /** The cell with the most minutes, or null when there is no whole minute. */
  peakIndex: number | null;
}

interface HeatmapOptions {
  range: TimeRange;
  runningFocus: RunningFocus | null;
  matchesTag: TagPredicate;
  weekStart: WeekStart;
}

export function getHeatmapRange(span: HeatmapSpan, today: number): TimeRange {
  return span === 'all' ? getAllTimeRange(today) : getRecentRange(today, SPAN_DAY_COUNTS[span]);
}

export function addToHeatmapData(
  data: HeatmapData,
  tagId: string | null,
  intervals: RunningInterval[],
): void {
  const totals = data.get(tagId) ?? createHourTotals();
  data.set(tagId, totals);
  addSession(totals, intervals);
}

export function buildHeatmap(data: HeatmapData, options: HeatmapOptions): Heatmap {
  const { focusMs, sessionCounts } = mergeHourTotals(data, options);
  const minutes = apportionMinutes(focusMs);
  const peakMs = Math.max(...focusMs, 1);
  const firstIndex = getFirstWeekdayIndex(options.weekStart) * HOURS_PER_DAY;
  const cells = minutes.map((_, position) => {
    const index = (firstIndex + position) % CELL_COUNT;
    return {
      weekday: Math.floor(index / HOURS_PER_DAY),
      hour: index % HOURS_PER_DAY,
      focusMin: minutes[index]!,
      sessionCount: sessionCounts[index]!,
      level: Math.ceil((MAX_LEVEL * focusMs[index]!) / peakMs),
    };
  });
  return { cells, peakIndex: findPeakIndex(cells.map((cell) => cell.focusMin)) };
}

/** The nearest cell with a session after (`step` 1) or before (`step` -1) `index`, wrapping. */
export function findNextActiveIndex(cells: HeatmapCell[], index: number, step: 1 | -1): number {
  for (let distance = 1; distance < CELL_COUNT; distance += 1) {
    const candidate = (index + step * distance + CELL_COUNT) % CELL_COUNT;
    if (cells[candidate]!.sessionCount > 0) return candidate;
  }
  return index;
}

function createHourTotals(): HourTotals {
  return {
    focusMs: new Array<number>(CELL_COUNT).fill(0),
    sessionCounts: new Array<number>(CELL_COUNT).fill(0),
  };
}

function addSession(totals: HourTotals, intervals: RunningInterval[]): void {
  let previousIndex = -1;
  for (const { start, durationMs } of splitByHour(intervals)) {
    const index = start.getDay() * HOURS_PER_DAY + start.getHours();
    totals.focusMs[index]! += durationMs;
    if (index !== previousIndex) totals.sessionCounts[index]! += 1;
    previousIndex = index;
  }
}

function mergeHourTotals(
  data: HeatmapData,
  { range, runningFocus, matchesTag }: HeatmapOptions,
): HourTotals {
  const merged = createHourTotals();
  data.forEach((totals, tagId) => {
    if (!matchesTag(tagId)) return;
    for (let index = 0; index < CELL_COUNT; index += 1) {
      merged.focusMs[index]! += totals.focusMs[index]!;
      merged.sessionCounts[index]! += totals.sessionCounts[index]!;
    }
  });
  if (runningFocus && matchesTag(runningFocus.tagId) && isInRange(runningFocus.startedAt, range)) {
    addSession(merged, runningFocus.runningIntervals);
  }
  return merged;
}

/** Rounds by the largest remainder method, so the minutes sum to the floor of the total. */
function apportionMinutes(durationsMs: number[]): number[] {
  const minutes = durationsMs.map((durationMs) => Math.floor(durationMs / MINUTE_MS));
  const remaindersMs = durationsMs.map((durationMs) => durationMs % MINUTE_MS);
  const remainderMin = Math.floor(remaindersMs.reduce((sum, part) => sum + part) / MINUTE_MS);
  const indices = [...minutes.keys()].sort((a, b) => remaindersMs[b]! - remaindersMs[a]!);
  for (const index of indices.slice(0, remainderMin)) minutes[index]! += 1;
  return minutes;
}
