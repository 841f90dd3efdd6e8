import { setHours } from 'date-fns/setHours';

import { getRequiredGoalMin, type GoalSettings } from '@/features/preferences/goalHistory';
import { getDayRange } from '@/features/sessions/dayRange';
import type { Tag } from '@/features/tags/tag';
import { resolveTag, type TagLookup } from '@/features/tags/tagLookup';
import { MINUTE_SEC, SECOND_MS, type TimeRange } from '@/shared/time';

import type { RunningFocus } from '../runningFocus';
import { selectEntries, type FocusEntry, type TagPredicate } from './focusEntry';
import { HOURS_PER_DAY, listChartHours, splitByHour } from './hourSlices';
import { isInRange, type BucketUnit, type Period } from './periods';
import { findPeakIndex, sumTotals, toTotals, type FocusTotals } from './totals';

/** The totals of the sessions that have one stored tag id. */
export interface TagTotals extends FocusTotals {
  tagId: string | null;
}

/** The finished sessions of a period, before the tag filter. */
export interface PeriodData {
  period: Period;
  range: TimeRange;
  unit: BucketUnit;
  /** A Day has one bucket, and its hourly bars come from `dayEntries`. */
  buckets: TimeRange[];
  /** One list for each of `buckets`. */
  bucketTotals: TagTotals[][];
  dayEntries: FocusEntry[];
  /** The start of the oldest finished session of any period. */
  firstStart: number | null;
}

export interface Bar {
  start: number;
  focusSec: number;
  sessionCount: number;
}

interface TagShare {
  /** Null for the untagged sessions. */
  tag: Tag | null;
  focusSec: number;
}

export interface PeriodSummary {
  totals: FocusTotals;
  bars: Bar[];
  /** The largest first, and the untagged sessions last. */
  tagShares: TagShare[];
}

interface SummaryOptions {
  runningFocus: RunningFocus | null;
  matchesTag: TagPredicate;
  lookup: TagLookup;
}

export function summarizePeriod(data: PeriodData, options: SummaryOptions): PeriodSummary {
  const { runningFocus, matchesTag, lookup } = options;
  const bucketTotals = data.buckets.map((bucket, index) => {
    const running = selectEntries([], runningFocus, matchesTag)
      .filter((entry) => isInRange(entry.startedAt, bucket))
      .map((entry) => ({ ...toTotals(entry), tagId: entry.tagId }));
    return [...data.bucketTotals[index]!.filter(({ tagId }) => matchesTag(tagId)), ...running];
  });
  const bars =
    data.unit === 'hour'
      ? buildHourBars(selectEntries(data.dayEntries, runningFocus, matchesTag), data.range)
      : data.buckets.map(({ start }, index) => ({ start, ...sumTotals(bucketTotals[index]!) }));
  const tagTotals = bucketTotals.flat();
  return { totals: sumTotals(tagTotals), bars, tagShares: buildTagShares(tagTotals, lookup) };
}

/** Today's bar in a chart of days, once it has a session; otherwise the tallest bar. */
export function findDefaultBarIndex(bars: Bar[], unit: BucketUnit, today: number): number | null {
  const todayIndex = bars.findIndex((bar) => bar.start === today && bar.sessionCount > 0);
  if (unit === 'day' && todayIndex >= 0) return todayIndex;
  return findPeakIndex(bars.map((bar) => bar.focusSec));
}

/** Averages over the days from that of `firstStart`, the oldest session, to `today`. */
export function getDailyAverageSec(dayBars: Bar[], firstStart: number, today: number): number {
  const range = getDayRange(firstStart, today);
  const countedBars = dayBars.filter((bar) => isInRange(bar.start, range));
  return countedBars.reduce((sum, bar) => sum + bar.focusSec, 0) / Math.max(1, countedBars.length);
}

export function countMetDays(dayBars: Bar[], goals: GoalSettings): number {
  return dayBars.filter((bar) => bar.focusSec >= getRequiredGoalMin(goals, bar.start) * MINUTE_SEC)
    .length;
}

/** Time after midnight belongs to the start day, so it joins the session's first hour. */
function buildHourBars(entries: FocusEntry[], day: TimeRange): Bar[] {
  const hours = Array.from({ length: HOURS_PER_DAY }, () => ({
    focusMs: 0,
    entries: new Set<FocusEntry>(),
  }));
  for (const entry of entries.filter(({ startedAt }) => isInRange(startedAt, day))) {
    for (const { start, durationMs } of splitByHour(entry.runningIntervals)) {
      const creditedTime = isInRange(start.getTime(), day) ? start : new Date(entry.startedAt);
      const hour = hours[creditedTime.getHours()]!;
      hour.focusMs += durationMs;
      hour.entries.add(entry);
    }
  }
  return listChartHours(hours.map((hour) => hour.entries.size))
    .map((hour) => ({ hour, start: setHours(day.start, hour) }))
    .filter(({ hour, start }) => start.getHours() === hour) // A clock change can skip an hour.
    .map(({ hour, start }) => ({
      start: start.getTime(),
      focusSec: hours[hour]!.focusMs / SECOND_MS,
      sessionCount: hours[hour]!.entries.size,
    }));
}

function buildTagShares(tagTotals: TagTotals[], lookup: TagLookup): TagShare[] {
  const shareByTagId = new Map<string | undefined, TagShare>();
  for (const totals of tagTotals) {
    const tag = resolveTag(lookup, totals.tagId);
    const focusSec = (shareByTagId.get(tag?.id)?.focusSec ?? 0) + totals.focusSec;
    if (focusSec > 0) shareByTagId.set(tag?.id, { tag, focusSec });
  }
  return [...shareByTagId.values()].sort(
    (first, second) => Number(!first.tag) - Number(!second.tag) || second.focusSec - first.focusSec,
  );
}
