import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/shared/components/Badge';
import { formatPercent } from '@/shared/format/number';

import { strings } from '../strings';

interface ComparisonBadgeProps {
  /** As in `WeekComparison`. */
  change: number | null;
  isCurrentWeek: boolean;
}

export function ComparisonBadge({ change, isCurrentWeek }: ComparisonBadgeProps): ReactElement {
  const text = strings.comparison;
  const baseline = isCurrentWeek ? text.current : text.past;
  if (change === null) {
    return (
      <View accessible aria-label={text.noBaseline(baseline)}>
        <Badge label={text.change(strings.noValue, baseline)} />
      </View>
    );
  }
  if (Math.round(Math.abs(change) * 100) === 0) return <Badge label={text.level(baseline)} />;

  const percent = formatPercent(Math.abs(change));
  const isUp = change > 0;
  return (
    <View accessible aria-label={(isUp ? text.up : text.down)(percent, baseline)}>
      <Badge
        label={text.change(percent, baseline)}
        icon={isUp ? ArrowUp : ArrowDown}
        tone={isUp ? 'break' : 'neutral'}
      />
    </View>
  );
}
