import { isSameYear } from 'date-fns/isSameYear';

import { getDayRange } from '@/features/sessions/dayRange';
import { formatDate, formatWeekday, formatWeekdayIndex } from '@/shared/format/date';
import { formatDuration, formatSpokenDuration } from '@/shared/format/duration';
import { formatNumber, formatPercent } from '@/shared/format/number';
import { formatHour } from '@/shared/format/time';
import { clamp } from '@/shared/limits';
import { getWholeMinutes, type TimeRange } from '@/shared/time';

import type { HeatmapCell } from './rules/heatmap';
import type { Recommendation } from './rules/insights';
import { EARLIEST_TIME, isInRange, type BucketUnit, type Period } from './rules/periods';
import type { Bar } from './rules/periodSummary';
import { findPeakIndex, getCompletionRate, type FocusTotals } from './rules/totals';
import { strings } from './strings';

const DAY_LABEL_INTERVAL = 7;
const MAX_AXIS_LABEL_COUNT = 7;
/** A chart of more hours than this has a label every six hours instead of every three. */
const MAX_DENSE_HOUR_COUNT = 15;

/** Visible text and its screen-reader equivalent. */
export interface Description {
  text: string;
  spokenText: string;
}

export function describeDuration(durationSec: number): Description {
  const minutes = getWholeMinutes(durationSec);
  return { text: formatDuration(minutes), spokenText: formatSpokenDuration(minutes) };
}

/** "Thursday · 2h 55m · 7 sessions". */
export function describeFocus(
  name: string,
  { focusSec, sessionCount }: Pick<Bar, 'focusSec' | 'sessionCount'>,
): Description {
  const duration = describeDuration(focusSec);
  const joinParts = (durationText: string, separator: string): string =>
    sessionCount === 0
      ? [name, strings.noFocus].join(separator)
      : [name, durationText, strings.sessions(sessionCount)].join(separator);
  return {
    text: joinParts(duration.text, ' · '),
    spokenText: joinParts(duration.spokenText, ', '),
  };
}

/** Rounding never gives 100% with an abandoned session, or 0% with a completed one. */
export function formatCompletionRate(totals: FocusTotals): string {
  const rate = getCompletionRate(totals);
  if (rate === null) return strings.noValue;
  return formatPercent(Number.isInteger(rate) ? rate : clamp(rate, { min: 0.01, max: 0.99 }));
}

export function formatHourRange(hour: number): string {
  return `${formatHour(hour)} – ${formatHour(hour + 1)}`;
}

export function formatWeek(week: TimeRange, today: number): string {
  if (isInRange(today, week)) return strings.period.thisWeek;
  const lastDay = week.end - 1;
  const lastDayStyle = isSameYear(lastDay, today) ? 'dayMonth' : 'medium';
  return `${formatDate(week.start, 'dayMonth')} – ${formatDate(lastDay, lastDayStyle)}`;
}

export function formatPeriodTitle(period: Period, range: TimeRange, today: number): string {
  if (period === 'all') return strings.period.allTime;
  if (period === 'month') return formatDate(range.start, 'monthYear');
  if (period === 'week') return formatWeek(range, today);
  if (range.start === today) return strings.period.today;
  if (range.start === getDayRange(today - 1).start) return strings.period.yesterday;
  return formatDate(range.start, isSameYear(range.start, today) ? 'weekdayDayMonth' : 'medium');
}

interface BarPosition {
  period: Period;
  unit: BucketUnit;
  index: number;
  barCount: number;
}

export function formatBarName({ start }: Bar, { period, unit }: BarPosition): string {
  if (unit === 'hour') return formatHourRange(new Date(start).getHours());
  if (period === 'week') return formatWeekday(start);
  if (unit === 'day') return `${formatWeekday(start, 'short')}, ${formatDate(start, 'dayMonth')}`;
  if (start === EARLIEST_TIME) return strings.period.earlier;
  return formatDate(start, unit === 'month' ? 'monthYear' : 'year');
}

/** Undefined for the bars between two labels. */
export function formatAxisLabel({ start }: Bar, position: BarPosition): string | undefined {
  const { period, unit, index, barCount } = position;
  if (unit === 'hour') return formatHourAxisLabel(new Date(start).getHours(), barCount);
  if (period === 'week') return formatWeekday(start, 'short');
  if (unit === 'day') return index % DAY_LABEL_INTERVAL === 0 ? formatNumber(index + 1) : undefined;
  if (start === EARLIEST_TIME && barCount <= MAX_AXIS_LABEL_COUNT) return strings.period.earlier;
  const isLabelled = (barCount - 1 - index) % Math.ceil(barCount / MAX_AXIS_LABEL_COUNT) === 0;
  if (start === EARLIEST_TIME || !isLabelled) return undefined;
  return formatDate(start, unit === 'month' ? 'monthShort' : 'year');
}

export function formatHourAxisLabel(hour: number, hourCount: number): string | undefined {
  return hour % (hourCount > MAX_DENSE_HOUR_COUNT ? 6 : 3) === 0 ? formatHour(hour) : undefined;
}

export function formatCellName({ weekday, hour }: HeatmapCell): string {
  return `${formatWeekdayIndex(weekday)}, ${formatHourRange(hour)}`;
}

export function describeCellFocus({ focusMin, sessionCount }: HeatmapCell): Description {
  const { cellDetail, emptyCell } = strings.heatmap;
  if (sessionCount === 0) return { text: emptyCell, spokenText: emptyCell };
  return {
    text: cellDetail(strings.heatmap.minutes(focusMin), sessionCount),
    spokenText: cellDetail(formatSpokenDuration(focusMin), sessionCount),
  };
}

/** "Monday, 12 hours, most around 10 AM", for the cells of one weekday. */
export function describeHeatmapDay(dayCells: HeatmapCell[]): string {
  const name = formatWeekdayIndex(dayCells[0]!.weekday);
  const minutes = dayCells.map((cell) => cell.focusMin);
  const peakHour = findPeakIndex(minutes);
  if (peakHour === null) return `${name}, ${strings.noFocus}`;
  const duration = formatSpokenDuration(minutes.reduce((sum, part) => sum + part));
  return `${name}, ${strings.heatmap.daySummary(duration, formatHour(peakHour))}`;
}

export function describeRecommendation(recommendation: Recommendation): {
  title: string;
  message: string;
} {
  const { bestHour, droppingTrend, shorterSessions } = strings.recommendations;
  if (recommendation.kind === 'droppingTrend') {
    const { focusSec, baselineSec, change } = recommendation.comparison;
    const message = droppingTrend.evidence(
      formatPercent(Math.abs(change ?? 0)),
      describeDuration(baselineSec - focusSec).spokenText,
    );
    return { title: droppingTrend.title, message };
  }
  const { totals } = recommendation;
  const rate = [totals.completedCount, totals.finishedCount, formatCompletionRate(totals)] as const;
  if (recommendation.kind === 'bestHour') {
    return {
      title: bestHour.title(formatHour(recommendation.hour)),
      message: bestHour.evidence(...rate),
    };
  }
  return {
    title: shorterSessions.title(recommendation.suggestedMin),
    message: shorterSessions.evidence(...rate, formatSpokenDuration(recommendation.typicalStopMin)),
  };
}
