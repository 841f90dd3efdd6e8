import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePremium } from '@/features/billing/usePremium';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { ErrorState } from '@/shared/components/ErrorState';
import { LoadingState } from '@/shared/components/LoadingState';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { TabScreen } from '@/shared/components/TabScreen';
import { useWindowLayout } from '@/shared/components/useWindowLayout';
import { spacing } from '@/shared/theme';

import { NoFocusState } from './components/NoFocusState';
import { PeriodCard } from './components/PeriodCard';
import { PremiumCards } from './components/PremiumCards';
import { StatsFilterChip } from './components/StatsFilterChip';
import { StatTiles } from './components/StatTiles';
import { usePeriodSelection } from './hooks/usePeriodSelection';
import { usePeriodStats } from './hooks/usePeriodStats';
import { useStreaks } from './hooks/useStreaks';
import { PERIODS } from './rules/periods';
import type { RunningFocus } from './runningFocus';
import { strings } from './strings';

const PERIOD_OPTIONS = PERIODS.map((value) => ({ value, label: strings.period.names[value] }));

export function StatsScreen({ runningFocus }: { runningFocus: RunningFocus | null }): ReactElement {
  const selection = usePeriodSelection();
  const {
    data: stats,
    isError,
    retry,
  } = usePeriodStats(selection.period, selection.range, runningFocus);
  const streaks = useStreaks(runningFocus);
  const { isShort } = useWindowLayout();
  // Balances two columns: locked cards are short, and a short window shows little of the first.
  const areTilesAtEnd = !usePremium() || isShort;
  // A phone in landscape has width to spare in the header, and no height below it.
  const periodControl = (
    <SegmentedControl
      label={strings.period.label}
      options={PERIOD_OPTIONS}
      value={selection.period}
      onChange={selection.selectPeriod}
      style={isShort && styles.headerControl}
    />
  );

  function renderContent(): ReactElement {
    if (isError) return <ErrorState onRetry={retry} />;
    if (!stats) return <LoadingState />;
    const tiles = <StatTiles totals={stats.totals} streaks={streaks} />;
    return (
      <Columns
        gap={spacing.md}
        start={
          <>
            {!isShort && periodControl}
            {stats.firstStart === null ? (
              <Card>
                <NoFocusState compact icon={ChartColumn} {...strings.period.firstRun} />
              </Card>
            ) : (
              <PeriodCard selection={selection} stats={stats} runningFocus={runningFocus} />
            )}
            {!areTilesAtEnd && tiles}
          </>
        }
        end={
          <>
            {areTilesAtEnd && tiles}
            <PremiumCards stats={stats} runningFocus={runningFocus} />
          </>
        }
      />
    );
  }

  return (
    <TabScreen
      title={strings.title}
      action={
        <>
          {isShort && periodControl}
          <StatsFilterChip />
        </>
      }
      wide
    >
      {renderContent()}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  headerControl: { width: 290 },
});
