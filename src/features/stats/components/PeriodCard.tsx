import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePremium } from '@/features/billing/usePremium';
import { getRequiredGoalMin } from '@/features/preferences/goalHistory';
import { useSettings } from '@/features/preferences/useSettings';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { useToday } from '@/shared/hooks/useToday';
import { spacing } from '@/shared/theme';
import { MINUTE_SEC, type TimeRange } from '@/shared/time';

import { BarChart } from '../charts/BarChart';
import { useWeekComparison } from '../hooks/useInsights';
import type { PeriodSelection } from '../hooks/usePeriodSelection';
import type { PeriodStats } from '../hooks/usePeriodStats';
import { clearStatsFilter, useStatsFilter } from '../hooks/useStatsFilter';
import {
  describeDuration,
  describeFocus,
  formatAxisLabel,
  formatBarName,
  type Description,
} from '../labels';
import { isInRange } from '../rules/periods';
import { findDefaultBarIndex } from '../rules/periodSummary';
import type { RunningFocus } from '../runningFocus';
import { strings } from '../strings';
import { ComparisonBadge } from './ComparisonBadge';
import { Headline } from './Headline';
import { PeriodMetrics } from './PeriodMetrics';
import { PeriodNavigator } from './PeriodNavigator';

interface PeriodCardProps {
  selection: PeriodSelection;
  stats: PeriodStats;
  runningFocus: RunningFocus | null;
}

export function PeriodCard({ selection, stats, runningFocus }: PeriodCardProps): ReactElement {
  const today = useToday();
  const settings = useSettings();
  const isPremium = usePremium();
  const { isFiltered } = useStatsFilter();
  const { period, range, unit, totals } = stats;

  const chartKey = `${period}:${range.start}:${stats.bars.length}`;
  const [chosenBar, setChosenBar] = useState({ chartKey: '', index: 0 });
  const hasSessions = totals.sessionCount > 0;
  const selectedIndex =
    hasSessions && chosenBar.chartKey === chartKey
      ? chosenBar.index
      : findDefaultBarIndex(stats.bars, unit, today);
  const bars = stats.bars.map((bar, index) => {
    const position = { period, unit, index, barCount: stats.bars.length };
    return {
      ...describeFocus(formatBarName(bar, position), bar),
      value: bar.sessionCount > 0 ? bar.focusSec : null,
      axisLabel: formatAxisLabel(bar, position),
    };
  });

  // The goal is for a whole day of all tags, so it has no line in any other chart.
  const hasGoalLine = unit === 'day' && hasSessions && !isFiltered;
  const goalMin = getRequiredGoalMin(settings, Math.min(today, stats.bars.at(-1)!.start));
  const total = describeDuration(totals.focusSec);

  return (
    <Card style={styles.card}>
      <PeriodNavigator selection={selection} stats={stats} />
      <Headline
        value={{ ...total, spokenText: strings.period.total(total.spokenText) }}
        badge={
          isPremium && period === 'week' && <WeekBadge week={range} runningFocus={runningFocus} />
        }
        caption={selectedIndex === null ? undefined : bars[selectedIndex]}
      />
      <BarChart
        bars={bars}
        selectedIndex={selectedIndex}
        onSelect={(index) => setChosenBar({ chartKey, index })}
        guide={hasGoalLine ? createGoalGuide(goalMin * MINUTE_SEC) : undefined}
        emptyMessage={
          isFiltered
            ? strings.period.emptyFilter
            : strings.period.empty(period, isInRange(today, range))
        }
        emptyAction={
          isFiltered && (
            <Button
              variant="text"
              size="small"
              label={strings.showAllTags}
              onPress={clearStatsFilter}
            />
          )
        }
      />
      <PeriodMetrics stats={stats} />
    </Card>
  );
}

function createGoalGuide(goalSec: number): Description & { value: number } {
  const { text, spokenText } = describeDuration(goalSec);
  return {
    value: goalSec,
    text: `${strings.period.goal}\n${text}`,
    spokenText: strings.period.goalLine(spokenText),
  };
}

interface WeekBadgeProps {
  week: TimeRange;
  runningFocus: RunningFocus | null;
}

function WeekBadge({ week, runningFocus }: WeekBadgeProps): ReactElement | null {
  const today = useToday();
  const comparison = useWeekComparison(week, runningFocus);
  if (!comparison) return null;
  return <ComparisonBadge change={comparison.change} isCurrentWeek={isInRange(today, week)} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
