import { useMemo, useState } from 'react';

import { usePremium } from '@/features/billing/usePremium';

import { ALL_TAGS, resolveTagFilter, type TagFilter } from './tagFilter';
import { useTagLookup } from './useTags';

/** `chosenFilter`, or `ALL_TAGS` without premium and once its tag has been deleted. */
export function useEffectiveTagFilter(chosenFilter: TagFilter): TagFilter {
  const isPremium = usePremium();
  const lookup = useTagLookup();
  return useMemo(
    () => (isPremium ? resolveTagFilter(chosenFilter, lookup) : ALL_TAGS),
    [isPremium, chosenFilter, lookup],
  );
}

/** The effective filter of one screen, and its setter. */
export function useTagFilter(): [TagFilter, (filter: TagFilter) => void] {
  const [chosenFilter, setChosenFilter] = useState(ALL_TAGS);
  return [useEffectiveTagFilter(chosenFilter), setChosenFilter];
}
