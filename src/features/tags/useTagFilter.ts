import { useMemo, useState } from 'react';

import { usePremium } from '@/features/billing/usePremium';

import { ALL_TAGS, resolveTagFilter, type TagFilter } from './tagFilter';
import { useTagLookup } from './useTags';

/** Holds a filter, which is `ALL_TAGS` without premium and once its tag has been deleted. */
export function useTagFilter(): [TagFilter, (filter: TagFilter) => void] {
  const isPremium = usePremium();
  const lookup = useTagLookup();
  const [chosenFilter, setChosenFilter] = useState(ALL_TAGS);
  const filter = useMemo(
    () => (isPremium ? resolveTagFilter(chosenFilter, lookup) : ALL_TAGS),
    [isPremium, chosenFilter, lookup],
  );
  return [filter, setChosenFilter];
}
