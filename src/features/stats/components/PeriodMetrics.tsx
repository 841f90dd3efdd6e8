import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getRequiredGoalMin, type GoalSettings } from '@/features/preferences/goalHistory';
import { useSettings } from '@/features/preferences/useSettings';
import { Text } from '@/shared/components/Text';
import { formatNumber, formatPercent } from '@/shared/format/number';
import { useToday } from '@/shared/hooks/useToday';
import { createStyles, spacing } from '@/shared/theme';
import { MINUTE_SEC } from '@/shared/time';

import type { PeriodStats } from '../hooks/usePeriodStats';
import { useStatsFilter } from '../hooks/useStatsFilter';
import { describeDuration } from '../labels';
import { EARLIEST_TIME } from '../rules/periods';
import { countMetDays, getDailyAverageSec } from '../rules/periodSummary';
import { strings } from '../strings';

/** At the default font size. Metrics wrap onto more rows as the text grows. */
const MIN_METRIC_WIDTH = 76;

interface Metric {
  label: string;
  text: string;
  spokenText?: string;
}

export function PeriodMetrics({ stats }: { stats: PeriodStats }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const settings = useSettings();
  const { isFiltered } = useStatsFilter();
  const flexBasis = MIN_METRIC_WIDTH * useWindowDimensions().fontScale;
  const metrics: Metric[] = [
    { label: strings.metrics.sessions, text: formatNumber(stats.totals.sessionCount) },
    getAverageMetric(stats, today),
    isFiltered || stats.period === 'all' ? getPeakMetric(stats) : getGoalMetric(stats, settings),
  ];

  return (
    <View style={styles.metrics}>
      {metrics.map(({ label, text, spokenText = text }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${spokenText}`}
          style={[styles.metric, { flexBasis }]}
        >
          <Text weight="bold">{text}</Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

function getAverageMetric({ unit, totals, bars, firstStart }: PeriodStats, today: number): Metric {
  if (unit === 'day') {
    const averageSec = getDailyAverageSec(bars, firstStart ?? today, today);
    return { label: strings.metrics.dailyAverage, ...describeDuration(averageSec) };
  }
  const averageSec = totals.focusSec / Math.max(1, totals.sessionCount);
  return { label: strings.metrics.sessionAverage, ...describeDuration(averageSec) };
}

function getPeakMetric({ unit, bars }: PeriodStats): Metric {
  const datedBars = bars.filter((bar) => bar.start !== EARLIEST_TIME);
  const peakSec = Math.max(...datedBars.map((bar) => bar.focusSec));
  return { label: strings.metrics.best(unit), ...describeDuration(peakSec) };
}

function getGoalMetric({ unit, range, totals, bars }: PeriodStats, goals: GoalSettings): Metric {
  if (unit === 'day') {
    return {
      label: strings.metrics.goalMet,
      text: strings.metrics.days(countMetDays(bars, goals)),
    };
  }
  // Floored, so that 100% means the goal is met.
  const goalSec = getRequiredGoalMin(goals, range.start) * MINUTE_SEC;
  const percent = Math.floor((100 * totals.focusSec) / goalSec);
  return { label: strings.metrics.goalProgress, text: formatPercent(percent / 100) };
}

const useStyles = createStyles(({ colors }) => ({
  metrics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  metric: { flexGrow: 1, alignItems: 'center' },
}));
