import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { EmptyState } from '@/shared/components/EmptyState';
import type { IconComponent } from '@/shared/components/types';

import { clearStatsFilter, useStatsFilter } from '../hooks/useStatsFilter';
import { strings } from '../strings';

interface NoFocusStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  compact?: boolean;
}

/** Offers to clear the tag filter if there is one, and otherwise to start a session. */
export function NoFocusState(props: NoFocusStateProps): ReactElement {
  if (useStatsFilter().isFiltered) {
    const action = { label: strings.showAllTags, onPress: clearStatsFilter };
    return <EmptyState {...props} {...strings.emptyFilter} icon={SearchX} action={action} />;
  }
  return <EmptyState {...props} action={{ label: strings.startFocus, onPress: openTimer }} />;
}

function openTimer(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}
