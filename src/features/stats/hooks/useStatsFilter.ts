import { useMemo } from 'react';
import { create } from 'zustand';

import { usePremium } from '@/features/billing/usePremium';
import {
  ALL_TAGS,
  matchesTagFilter,
  resolveTagFilter,
  type TagFilter,
} from '@/features/tags/tagFilter';
import { useTagLookup } from '@/features/tags/useTags';

import type { TagPredicate } from '../rules/focusEntry';

const useChosenFilter = create<{ filter: TagFilter }>(() => ({ filter: ALL_TAGS }));

interface StatsFilter {
  filter: TagFilter;
  isFiltered: boolean;
  matchesTag: TagPredicate;
}

export function setStatsFilter(filter: TagFilter): void {
  useChosenFilter.setState({ filter });
}

/** The tag filter that Stats, Heatmap and Insights share. Without premium it passes everything. */
export function useStatsFilter(): StatsFilter {
  const isPremium = usePremium();
  const lookup = useTagLookup();
  const chosenFilter = useChosenFilter((state) => state.filter);
  return useMemo(() => {
    const filter = isPremium ? resolveTagFilter(chosenFilter, lookup) : ALL_TAGS;
    return {
      filter,
      isFiltered: filter.kind !== 'all',
      matchesTag: (tagId) => matchesTagFilter(filter, lookup, tagId),
    };
  }, [isPremium, chosenFilter, lookup]);
}
