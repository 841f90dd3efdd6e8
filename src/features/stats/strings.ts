import { formatCount, formatNumber } from '@/shared/format/number';

import type { HeatmapSpan } from './rules/heatmap';
import { MIN_BEST_HOUR_SESSION_COUNT, RATE_DAY_COUNT, TREND_WEEK_COUNT } from './rules/insights';
import type { BucketUnit, Period } from './rules/periods';

export const strings = {
  title: 'Stats',
  noValue: '—',
  sessions: (count: number): string => formatCount(count, 'session'),
  noFocus: 'No focus',
  startFocus: 'Start focusing',
  showAllTags: 'Show all tags',
  period: {
    label: 'Period',
    names: { day: 'Day', week: 'Week', month: 'Month', all: 'All' } satisfies Record<
      Period,
      string
    >,
    previous: (period: Period): string => `Previous ${period}`,
    next: (period: Period): string => `Next ${period}`,
    returnHint: (period: Period): string => `Returns to the current ${period}`,
    today: 'Today',
    yesterday: 'Yesterday',
    thisWeek: 'This week',
    allTime: 'All time',
    earlier: 'Earlier',
    total: (duration: string): string => `Total focus: ${duration}`,
    goal: 'Goal',
    goalLine: (duration: string): string => `Daily goal: ${duration}`,
    firstRun: {
      title: 'Your focus will show up here',
      message: 'Finish a session to see your time, completion rate and streak.',
    },
    empty: (period: Period, isCurrent: boolean): string => {
      if (period === 'all') return 'No focus yet';
      if (!isCurrent) return `No focus that ${period}`;
      return period === 'day' ? 'No focus yet today' : `No focus yet this ${period}`;
    },
    emptyFilter: 'No sessions match this filter',
  },
  metrics: {
    sessions: 'Sessions',
    dailyAverage: 'Daily average',
    sessionAverage: 'Per session',
    goalProgress: 'Of daily goal',
    goalMet: 'Goal met',
    days: (count: number): string => formatCount(count, 'day'),
    best: (unit: BucketUnit): string => `Best ${unit}`,
  },
  tiles: {
    completion: 'Completed',
    completionLabel: 'Completion rate',
    noCompletion: 'no finished sessions',
    currentStreak: 'Day streak',
    currentStreakLabel: 'Current streak',
    bestStreak: 'Best streak',
    loading: 'loading',
    filterNote: 'Streaks count every session, whatever the filter.',
  },
  comparison: {
    current: 'last week',
    past: 'prior week',
    change: (percent: string, baseline: string): string => `${percent} on ${baseline}`,
    up: (percent: string, baseline: string): string => `Up ${percent} on ${baseline}`,
    down: (percent: string, baseline: string): string => `Down ${percent} on ${baseline}`,
    level: (baseline: string): string => `Same as ${baseline}`,
    noBaseline: (baseline: string): string => `No focus to compare with from ${baseline}`,
  },
  byTag: {
    title: 'By tag',
    untagged: 'Untagged',
    noTags: 'Choose a tag on the Timer to see where your time goes.',
    locked: 'Tag your sessions to see where the time goes, and filter every chart.',
    showAll: (count: number): string => `Show all ${count}`,
    showFewer: 'Show fewer',
  },
  heatmap: {
    name: 'Heatmap',
    title: 'When you focus',
    locked: 'See which days and hours of the week work best for you.',
    peak: (weekday: string, hour: string): string => `Most on ${weekday}s around ${hour}`,
    spanTitle: 'Time span',
    spans: {
      month: 'Last 30 days',
      quarter: 'Last 90 days',
      year: 'Last 12 months',
      all: 'All time',
    } satisfies Record<HeatmapSpan, string>,
    spanLabel: (span: string): string => `Time span: ${span}`,
    gridLabel: 'Focus by weekday and hour',
    less: 'Less',
    more: 'More',
    minutes: (count: number): string => `${formatNumber(count)} min`,
    cellDetail: (duration: string, count: number): string =>
      `${duration} across ${formatCount(count, 'session')}`,
    emptyCell: 'No focus in this hour',
    daySummary: (duration: string, hour: string): string => `${duration}, most around ${hour}`,
    empty: { title: 'Nothing to map yet', message: 'Each session shades the hours it ran in.' },
    emptySpan: { title: 'No focus in this span', message: 'Your sessions may be further back.' },
    showAllTime: 'Show all time',
  },
  emptyFilter: {
    title: 'No sessions match',
    message: 'Choose another tag, or look at all your sessions.',
  },
  insights: {
    title: 'Insights',
    locked: 'Your weekly trend, the hours you finish most, and advice drawn from your sessions.',
    summary: { title: 'Find your patterns', message: 'Your weekly trend and completion by hour.' },
    moreRecommendations: (count: number): string => formatCount(count, 'more tip'),
    empty: {
      title: 'No insights yet',
      message: `They come from your last ${TREND_WEEK_COUNT} weeks of focus.`,
    },
    trend: {
      title: 'Weekly trend',
      detail: `Last ${TREND_WEEK_COUNT} weeks`,
      baseline: (duration: string): string =>
        `This week, against ${duration} at this point last week`,
    },
    hours: {
      title: 'Completion by hour',
      detail: `Last ${RATE_DAY_COUNT} days`,
      completed: (completedCount: number, finishedCount: number): string =>
        `${completedCount} of ${finishedCount} completed`,
      noSessions: 'No sessions',
      scale: (percent: string): string => `Top of the chart: ${percent}`,
      empty: `No finished sessions in the last ${RATE_DAY_COUNT} days`,
    },
  },
  recommendations: {
    title: 'For you',
    tooLittleData: {
      title: 'Still learning your rhythm',
      message: `Log ${MIN_BEST_HOUR_SESSION_COUNT} sessions at the same time of day to find your best hour.`,
    },
    bestHour: {
      title: (hour: string): string => `Plan hard work for ${hour}`,
      evidence: (completedCount: number, finishedCount: number, percent: string): string =>
        `You completed ${completedCount} of ${finishedCount} sessions (${percent}) in that hour, your most reliable one of the last ${RATE_DAY_COUNT} days.`,
    },
    droppingTrend: {
      title: 'Fit in one more session',
      evidence: (percent: string, gap: string): string =>
        `You’re ${percent} behind this time last week, a gap of ${gap}.`,
    },
    shorterSessions: {
      title: (minutes: number): string => `Try ${minutes}-minute sessions`,
      evidence: (completed: number, finished: number, percent: string, stop: string): string =>
        `You completed ${completed} of ${formatCount(finished, 'session')} (${percent}) in the last ${RATE_DAY_COUNT} days, and typically stopped after ${stop}.`,
      apply: (minutes: number): string => `Set focus to ${minutes} min`,
      applied: (minutes: number): string => `Focus is set to ${minutes} min`,
      toast: 'Your next focus will be shorter',
      undo: 'Undo',
    },
  },
  premiumLabel: (title: string): string => `${title}, Premium`,
} as const;
