import { router } from 'expo-router';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { LoadingState } from '@/shared/components/LoadingState';

import { strings } from '../strings';
import { UpgradeRow } from './UpgradeRow';
import { useHiddenSessionCount } from './useHiddenSessionCount';

interface EmptyHistoryProps {
  isFiltered: boolean;
  onClearFilters(): void;
}

/** Says why the list has no rows: a filter, the free plan's limit, or no sessions at all. */
export function EmptyHistory({ isFiltered, onClearFilters }: EmptyHistoryProps): ReactElement {
  const hiddenCount = useHiddenSessionCount();
  const timerAction = { label: strings.empty.action, onPress: () => router.navigate('/') };

  if (isFiltered) {
    return (
      <EmptyState
        icon={ListFilter}
        title={strings.noMatches.title}
        message={strings.noMatches.message}
        action={{ label: strings.noMatches.action, onPress: onClearFilters }}
      />
    );
  }
  if (hiddenCount.isPending) return <LoadingState />;
  if (hiddenCount.isError) {
    return <ErrorState title={strings.loadFailed} onRetry={hiddenCount.refetch} />;
  }
  if (hiddenCount.data > 0) {
    return (
      <>
        <EmptyState
          icon={Timer}
          title={strings.upgrade.nothingRecent}
          message={strings.upgrade.nothingRecentMessage}
          action={timerAction}
        />
        <UpgradeRow />
      </>
    );
  }
  return (
    <EmptyState
      icon={Timer}
      title={strings.empty.title}
      message={strings.empty.message}
      action={timerAction}
    >
      <Button
        label={strings.empty.import}
        variant="text"
        size="small"
        onPress={() => router.navigate('/import')}
      />
    </EmptyState>
  );
}
