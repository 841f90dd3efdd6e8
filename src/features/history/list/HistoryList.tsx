import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { usePremium } from '@/features/billing/usePremium';
import { SessionRow } from '@/features/sessions/SessionRow';
import { Divider } from '@/shared/components/Divider';
import { ErrorState } from '@/shared/components/ErrorState';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { formatDurationSec } from '@/shared/format/duration';
import { useToday } from '@/shared/hooks/useToday';
import { createStyles, radius, spacing } from '@/shared/theme';

import { formatDayTitle } from '../formatDayTitle';
import { strings } from '../strings';
import type { ListItem } from './listItems';
import { UpgradeRow } from './UpgradeRow';
import type { HistoryPages } from './useHistoryPages';

interface HistoryListProps {
  pages: HistoryPages;
  header: ReactElement | null;
  contentStyle: ViewStyle;
}

export function HistoryList({ pages, header, contentStyle }: HistoryListProps): ReactElement {
  const isPremium = usePremium();

  function loadNextPage(): void {
    // `cancelRefetch` would drop a reload in progress and leave its pages out of date.
    if (pages.hasNextPage) void pages.fetchNextPage({ cancelRefetch: false });
  }

  function renderFooter(): ReactElement | null {
    if (pages.isError) {
      return <ErrorState compact title={strings.loadFailed} onRetry={pages.refetch} />;
    }
    if (pages.hasNextPage) return <ActivityIndicator aria-label={strings.loadingMore} />;
    return isPremium ? null : <UpgradeRow />;
  }

  return (
    <FlashList
      testID="history-list"
      data={pages.data}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => <HistoryItem item={item} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      // By default a session that arrives at the top would be inserted out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={renderFooter()}
      contentContainerStyle={contentStyle}
    />
  );
}

const HistoryItem = memo(function HistoryItem({ item }: { item: ListItem }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  if (item.type === 'day') {
    return (
      <SectionLabel
        title={formatDayTitle(item.day.dayStart, today)}
        detail={formatDurationSec(item.day.focusSec)}
      />
    );
  }
  return (
    <View style={[styles.row, item.isFirst && styles.firstRow, item.isLast && styles.lastRow]}>
      {!item.isFirst && <Divider />}
      <SessionRow session={item.session} />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { backgroundColor: colors.card },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: {
    marginBottom: spacing.xl,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
