import { useMemo } from 'react';
import { create } from 'zustand';

import { ALL_TAGS, matchesTagFilter, type TagFilter } from '@/features/tags/tagFilter';
import { useEffectiveTagFilter } from '@/features/tags/useTagFilter';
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

export function clearStatsFilter(): void {
  setStatsFilter(ALL_TAGS);
}

/** The tag filter that Stats, Heatmap and Insights share. Without premium it passes everything. */
export function useStatsFilter(): StatsFilter {
  const lookup = useTagLookup();
  const filter = useEffectiveTagFilter(useChosenFilter((state) => state.filter));
  return useMemo(
    () => ({
      filter,
      isFiltered: filter.kind !== 'all',
      matchesTag: (tagId) => matchesTagFilter(filter, lookup, tagId),
    }),
    [filter, lookup],
  );
}
