import type { ReactElement } from 'react';
import { View } from 'react-native';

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
import { countMetDays } from '../rules/periodSummary';
import { strings } from '../strings';

interface Fact {
  label: string;
  text: string;
  spokenText?: string;
}

export function PeriodFacts({ stats }: { stats: PeriodStats }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const settings = useSettings();
  const { isFiltered } = useStatsFilter();
  const facts: Fact[] = [
    { label: strings.facts.sessions, text: formatNumber(stats.totals.sessionCount) },
    getAverageFact(stats, today),
    isFiltered || stats.period === 'all' ? getPeakFact(stats) : getGoalFact(stats, settings),
  ];

  return (
    <View style={styles.facts}>
      {facts.map(({ label, text, spokenText = text }) => (
        <View key={label} accessible aria-label={`${label}: ${spokenText}`} style={styles.fact}>
          <Text weight="bold">{text}</Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

function getAverageFact({ unit, totals, bars }: PeriodStats, today: number): Fact {
  const isDaily = unit === 'day';
  const count = isDaily ? bars.filter((bar) => bar.start <= today).length : totals.sessionCount;
  return {
    label: isDaily ? strings.facts.dailyAverage : strings.facts.sessionAverage,
    ...describeDuration(totals.focusSec / Math.max(1, count)),
  };
}

function getPeakFact({ unit, bars }: PeriodStats): Fact {
  const datedBars = bars.filter((bar) => bar.start !== EARLIEST_TIME);
  const peakSec = Math.max(...datedBars.map((bar) => bar.focusSec));
  return { label: strings.facts.best(unit), ...describeDuration(peakSec) };
}

function getGoalFact({ unit, range, totals, bars }: PeriodStats, goals: GoalSettings): Fact {
  if (unit === 'day') {
    return { label: strings.facts.goalMet, text: strings.facts.days(countMetDays(bars, goals)) };
  }
  // Floored, so that 100% means the goal is met.
  const goalSec = getRequiredGoalMin(goals, range.start) * MINUTE_SEC;
  const percent = Math.floor((100 * totals.focusSec) / goalSec);
  return { label: strings.facts.goalProgress, text: formatPercent(percent / 100) };
}

const useStyles = createStyles(({ colors }) => ({
  facts: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  fact: { flex: 1, alignItems: 'center' },
}));
