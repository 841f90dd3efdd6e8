import { setHours } from 'date-fns/setHours';

import { getRequiredGoalMin, type GoalSettings } from '@/features/preferences/goalHistory';
import type { Tag } from '@/features/tags/tag';
import { resolveTag, type TagLookup } from '@/features/tags/tagLookup';
import { MINUTE_SEC, SECOND_MS, type TimeRange } from '@/shared/time';

import type { RunningFocus } from '../runningFocus';
import { selectEntries, toRunningEntry, type FocusEntry, type TagPredicate } from './focusEntry';
import { HOURS_PER_DAY, splitByHour } from './hourSlices';
import { isInRange, type BucketUnit, type Period } from './periods';
import { findPeakIndex, sumTotals, toTotals, type FocusTotals } from './totals';

/** The sessions of one bucket that have one stored tag id. */
export interface FocusGroup extends FocusTotals {
  bucketIndex: number;
  tagId: string | null;
}

/** The finished sessions of a period, before the tag filter. */
export interface PeriodData {
  period: Period;
  range: TimeRange;
  unit: BucketUnit;
  /** A Day has one bucket, and its hourly bars come from `dayEntries`. */
  buckets: TimeRange[];
  groups: FocusGroup[];
  dayEntries: FocusEntry[];
  /** The start of the oldest finished session of any period. */
  firstStart: number | null;
}

export interface Bar {
  start: number;
  focusSec: number;
  sessionCount: number;
}

export interface TagShare {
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
  const { matchesTag, lookup } = options;
  const startedAt = options.runningFocus?.startedAt;
  const bucketIndex = data.buckets.findIndex(
    (bucket) => startedAt !== undefined && isInRange(startedAt, bucket),
  );
  const running = bucketIndex >= 0 ? options.runningFocus : null;
  const runningGroups = running
    ? [{ ...toTotals(toRunningEntry(running)), bucketIndex, tagId: running.tagId }]
    : [];
  const groups = [...data.groups, ...runningGroups].filter((group) => matchesTag(group.tagId));
  return {
    totals: sumTotals(groups),
    bars:
      data.unit === 'hour'
        ? buildHourBars(selectEntries(data.dayEntries, running, matchesTag), data.range)
        : buildBucketBars(groups, data.buckets),
    tagShares: buildTagShares(groups, lookup),
  };
}

/** Today's bar in a chart of days, once it has a session; otherwise the tallest bar. */
export function findDefaultBarIndex(bars: Bar[], unit: BucketUnit, today: number): number | null {
  const todayIndex = bars.findIndex((bar) => bar.start === today && bar.sessionCount > 0);
  if (unit === 'day' && todayIndex >= 0) return todayIndex;
  return findPeakIndex(bars.map((bar) => bar.focusSec));
}

export function countMetDays(dayBars: Bar[], goals: GoalSettings): number {
  return dayBars.filter((bar) => bar.focusSec >= getRequiredGoalMin(goals, bar.start) * MINUTE_SEC)
    .length;
}

function buildBucketBars(groups: FocusGroup[], buckets: TimeRange[]): Bar[] {
  const bars = buckets.map(({ start }) => ({ start, focusSec: 0, sessionCount: 0 }));
  for (const group of groups) {
    const bar = bars[group.bucketIndex]!;
    bar.focusSec += group.focusSec;
    bar.sessionCount += group.sessionCount;
  }
  return bars;
}

/** Time after midnight belongs to the start day, so it joins the session's first hour. */
function buildHourBars(entries: FocusEntry[], day: TimeRange): Bar[] {
  const hours = Array.from({ length: HOURS_PER_DAY }, () => ({
    focusMs: 0,
    entries: new Set<FocusEntry>(),
  }));
  for (const entry of entries) {
    for (const { start, durationMs } of splitByHour(entry.runningIntervals)) {
      const creditedTime = isInRange(start.getTime(), day) ? start : new Date(entry.startedAt);
      const hour = hours[creditedTime.getHours()]!;
      hour.focusMs += durationMs;
      hour.entries.add(entry);
    }
  }
  return hours.map((hour, index) => ({
    start: setHours(day.start, index).getTime(),
    focusSec: hour.focusMs / SECOND_MS,
    sessionCount: hour.entries.size,
  }));
}

function buildTagShares(groups: FocusGroup[], lookup: TagLookup): TagShare[] {
  const shareByTagId = new Map<string | undefined, TagShare>();
  for (const group of groups) {
    const tag = resolveTag(lookup, group.tagId);
    const focusSec = (shareByTagId.get(tag?.id)?.focusSec ?? 0) + group.focusSec;
    if (focusSec > 0) shareByTagId.set(tag?.id, { tag, focusSec });
  }
  return [...shareByTagId.values()].sort(
    (first, second) => Number(!first.tag) - Number(!second.tag) || second.focusSec - first.focusSec,
  );
}
