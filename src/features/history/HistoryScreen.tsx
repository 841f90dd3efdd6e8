import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePremium } from '@/features/billing/usePremium';
import { ALL_TAGS } from '@/features/tags/tagFilter';
import { TagFilterChip } from '@/features/tags/TagFilterChip';
import { useTagFilter } from '@/features/tags/useTagFilter';
import { Button } from '@/shared/components/Button';
import { ErrorState } from '@/shared/components/ErrorState';
import { LoadingState } from '@/shared/components/LoadingState';
import { TabScreen } from '@/shared/components/TabScreen';
import { useTabScreenInsets } from '@/shared/components/useTabScreenInsets';
import { useWindowLayout } from '@/shared/components/useWindowLayout';
import { spacing } from '@/shared/theme';

import { JumpToDateChip } from './calendar/JumpToDateChip';
import { MonthCalendar } from './calendar/MonthCalendar';
import { EmptyHistory } from './list/EmptyHistory';
import { HistoryList } from './list/HistoryList';
import { useHistoryPages } from './list/useHistoryPages';
import { strings } from './strings';

const SIDEBAR_WIDTH = 360;
/** With larger text the filters scroll with the list, or they would leave it little height. */
const MAX_FONT_SCALE_WITH_PINNED_FILTERS = 1.4;

export function HistoryScreen(): ReactElement {
  const isPremium = usePremium();
  const { isTwoColumn, isShort } = useWindowLayout();
  const { paddingBottom, paddingHorizontal } = useTabScreenInsets({ wide: !isShort });
  const pinsFilters = useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_PINNED_FILTERS;
  const [filter, setFilter] = useTagFilter();
  const [chosenDay, setChosenDay] = useState<number | null>(null);
  const selectedDay = isPremium ? chosenDay : null;
  const pages = useHistoryPages(filter, selectedDay);

  const hasRows = Boolean(pages.data?.length);
  const isFiltered = filter.kind !== 'all' || selectedDay !== null;
  const hasFilters = hasRows || isFiltered || pages.isPlaceholderData;
  const hasSidebar = hasFilters && isTwoColumn && !isShort;
  const calendarProps = { filter, selectedDay, onSelect: setChosenDay };
  const contentStyle = {
    paddingTop: spacing.sm,
    paddingBottom,
    paddingLeft: hasSidebar ? spacing.xxl : paddingHorizontal,
    paddingRight: paddingHorizontal,
  };
  const filterChips = hasFilters && (
    <>
      <TagFilterChip value={filter} onChange={setFilter} />
      {(!hasSidebar || selectedDay !== null) && <JumpToDateChip {...calendarProps} />}
    </>
  );
  const listHeader =
    hasFilters && !pinsFilters ? <View style={styles.wrappedFilters}>{filterChips}</View> : null;

  function clearFilters(): void {
    setFilter(ALL_TAGS);
    setChosenDay(null);
  }

  function renderPlaceholder(): ReactElement {
    if (pages.isPending || pages.isPlaceholderData) return <LoadingState />;
    if (pages.isError) return <ErrorState title={strings.loadFailed} onRetry={pages.refetch} />;
    return <EmptyHistory isFiltered={isFiltered} onClearFilters={clearFilters} />;
  }

  return (
    <TabScreen
      title={strings.title}
      wide={!isShort}
      scrollable={false}
      action={
        <>
          {pinsFilters && isTwoColumn && filterChips}
          <Button
            label={strings.addEntry}
            icon={Plus}
            variant="tinted"
            size="small"
            onPress={() => router.navigate('/add-entry')}
          />
        </>
      }
    >
      {pinsFilters && !isTwoColumn && hasFilters && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.filterBar}
          contentContainerStyle={[styles.filters, { paddingHorizontal }]}
        >
          {filterChips}
        </ScrollView>
      )}
      <View style={styles.columns}>
        {hasSidebar && (
          <ScrollView
            style={[styles.sidebar, { marginLeft: paddingHorizontal }]}
            contentContainerStyle={{ paddingTop: spacing.sm, paddingBottom }}
          >
            <MonthCalendar {...calendarProps} />
          </ScrollView>
        )}
        <View style={styles.main}>
          {hasRows ? (
            // A new key returns the list to its top.
            <HistoryList
              key={JSON.stringify([filter, selectedDay])}
              pages={pages}
              header={listHeader}
              contentStyle={contentStyle}
            />
          ) : (
            <ScrollView contentContainerStyle={[styles.placeholder, contentStyle]}>
              {listHeader}
              {renderPlaceholder()}
            </ScrollView>
          )}
        </View>
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  filterBar: { flexGrow: 0, flexShrink: 0 },
  filters: { gap: spacing.sm, paddingVertical: spacing.xs },
  wrappedFilters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginBottom: spacing.md,
  },
  columns: { flex: 1, flexDirection: 'row' },
  sidebar: { flexGrow: 0, width: SIDEBAR_WIDTH },
  main: { flex: 1 },
  placeholder: { flexGrow: 1 },
});
