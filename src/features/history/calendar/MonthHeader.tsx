import { addMonths } from 'date-fns/addMonths';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/shared/components/IconButton';
import { PremiumBadge } from '@/shared/components/PremiumBadge';
import { Text } from '@/shared/components/Text';
import type { IconComponent } from '@/shared/components/types';
import { formatDate } from '@/shared/format/date';
import { layout, spacing } from '@/shared/theme';

import { strings } from '../strings';

interface MonthHeaderProps {
  monthStart: number;
  lastMonthStart: number;
  locked: boolean;
  onChange(monthStart: number): void;
}

export function MonthHeader({
  monthStart,
  lastMonthStart,
  locked,
  onChange,
}: MonthHeaderProps): ReactElement {
  const title = (
    <Text
      role="heading"
      variant="headline"
      align={locked ? undefined : 'center'}
      style={styles.title}
    >
      {formatDate(monthStart, 'monthYear')}
    </Text>
  );
  if (locked) {
    return (
      <View style={[styles.header, styles.lockedHeader]}>
        {title}
        <PremiumBadge />
      </View>
    );
  }

  const renderButton = (icon: IconComponent, label: string, monthOffset: number): ReactElement => (
    <IconButton
      icon={icon}
      label={label}
      variant="plain"
      disabled={monthOffset > 0 && monthStart >= lastMonthStart}
      onPress={() =>
        onChange(Math.min(addMonths(monthStart, monthOffset).getTime(), lastMonthStart))
      }
    />
  );
  return (
    <View style={styles.header}>
      {renderButton(ChevronsLeft, strings.calendar.previousYear, -12)}
      {renderButton(ChevronLeft, strings.calendar.previousMonth, -1)}
      {title}
      {renderButton(ChevronRight, strings.calendar.nextMonth, 1)}
      {renderButton(ChevronsRight, strings.calendar.nextYear, 12)}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: layout.minTarget, flexDirection: 'row', alignItems: 'center' },
  lockedHeader: { paddingHorizontal: spacing.sm },
  title: { flex: 1 },
});
