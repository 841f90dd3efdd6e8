import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { formatPercent } from '@/shared/format/number';
import { spacing } from '@/shared/theme';

import { BarChart } from '../charts/BarChart';
import { formatCompletionRate, formatHourAxisLabel, formatHourRange } from '../labels';
import { listChartHours } from '../rules/hourSlices';
import type { Insights } from '../rules/insights';
import { findPeakIndex, getCompletionRate, type FocusTotals } from '../rules/totals';
import { strings } from '../strings';
import { CardHeader } from './CardHeader';
import { Headline } from './Headline';

export function HourlyCompletionCard({ hours, recentTotals, bestHour }: Insights): ReactElement {
  const [chosenHour, setChosenHour] = useState<number | null>(null);
  const text = strings.insights.hours;
  const hasSessions = recentTotals.finishedCount > 0;
  const finishedCounts = hours.map((totals) => totals.finishedCount);
  const selectedHour = hasSessions
    ? (chosenHour ?? bestHour ?? findPeakIndex(finishedCounts))
    : null;
  const chartHours = listChartHours(finishedCounts);
  const selectedIndex = chartHours.findIndex((hour) => hour === selectedHour);
  const bars = chartHours.map((hour) => {
    const totals = hours[hour]!;
    const parts = [formatHourRange(hour), ...describeRate(totals)];
    return {
      value: getCompletionRate(totals),
      axisLabel: formatHourAxisLabel(hour, chartHours.length),
      text: parts.join(' · '),
      spokenText: parts.join(', '),
    };
  });
  const [rate = strings.noValue, count] = hasSessions ? describeRate(recentTotals) : [];
  const fullRate = formatPercent(1);

  return (
    <Card style={styles.card}>
      <CardHeader title={text.title} detail={text.detail} />
      <Headline
        value={{ text: rate, spokenText: `${strings.tiles.completionLabel}: ${rate}` }}
        caption={count === undefined ? undefined : { text: count, spokenText: count }}
      />
      <BarChart
        bars={bars}
        tone="break"
        selectedIndex={selectedIndex}
        onSelect={(index) => setChosenHour(chartHours[index]!)}
        guide={
          hasSessions ? { value: 1, text: fullRate, spokenText: text.scale(fullRate) } : undefined
        }
        emptyMessage={text.empty}
      />
      {hasSessions && (
        <Text aria-hidden variant="footnote" weight="semibold" align="center">
          {bars[selectedIndex]?.text}
        </Text>
      )}
    </Card>
  );
}

/** "86%" and "6 of 7 completed". */
function describeRate(totals: FocusTotals): string[] {
  const { completed, noSessions } = strings.insights.hours;
  if (totals.finishedCount === 0) return [noSessions];
  return [formatCompletionRate(totals), completed(totals.completedCount, totals.finishedCount)];
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
