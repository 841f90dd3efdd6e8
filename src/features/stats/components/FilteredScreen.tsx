import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StackScreen } from '@/shared/components/StackScreen';
import { useWindowLayout } from '@/shared/components/useWindowLayout';
import { spacing } from '@/shared/theme';

import { StatsFilterChip } from './StatsFilterChip';

interface FilteredScreenProps {
  title: string;
  /** A chip to show beside the tag filter. */
  extraFilter?: ReactNode;
  children: ReactNode;
}

/** A screen above Stats. Its filters move into the header on a phone in landscape. */
export function FilteredScreen({
  title,
  extraFilter,
  children,
}: FilteredScreenProps): ReactElement {
  const { isShort } = useWindowLayout();
  const filters = (
    <View style={[styles.filters, !isShort && styles.filterRow]}>
      {extraFilter}
      <StatsFilterChip />
    </View>
  );
  return (
    <StackScreen
      title={title}
      parentHref="/stats"
      action={isShort && filters}
      gap={spacing.md}
      wide
    >
      {!isShort && filters}
      {children}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', columnGap: spacing.sm },
  filterRow: {
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
});
