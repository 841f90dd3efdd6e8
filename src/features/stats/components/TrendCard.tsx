import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { formatDate } from '@/shared/format/date';
import { useToday } from '@/shared/hooks/useToday';
import { spacing } from '@/shared/theme';

import { BarChart } from '../charts/BarChart';
import { describeDuration, describeFocus, formatWeek } from '../labels';
import type { Insights } from '../rules/insights';
import { strings } from '../strings';
import { CardHeader } from './CardHeader';
import { ComparisonBadge } from './ComparisonBadge';
import { Headline } from './Headline';

export function TrendCard({ weeks, comparison }: Insights): ReactElement {
  const today = useToday();
  const [selectedIndex, setSelectedIndex] = useState(weeks.length - 1);
  const text = strings.insights.trend;
  const baseline = describeDuration(comparison.baselineSec);
  const bars = weeks.map((week, index) => ({
    ...describeFocus(formatWeek(week, today), week),
    value: week.sessionCount > 0 ? week.focusSec : null,
    axisLabel: (weeks.length - index) % 2 === 1 ? formatDate(week.start, 'dayMonth') : undefined,
  }));

  return (
    <Card style={styles.card}>
      <CardHeader title={text.title} detail={text.detail} />
      <Headline
        value={describeDuration(comparison.focusSec)}
        badge={<ComparisonBadge change={comparison.change} isCurrentWeek />}
        caption={{
          text: text.baseline(baseline.text),
          spokenText: text.baseline(baseline.spokenText),
        }}
      />
      <BarChart bars={bars} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      <Text aria-hidden variant="footnote" weight="semibold" align="center">
        {bars[selectedIndex]?.text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
