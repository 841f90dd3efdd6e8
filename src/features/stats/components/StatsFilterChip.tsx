import type { ReactElement } from 'react';

import { TagFilterChip } from '@/features/tags/TagFilterChip';

import { setStatsFilter, useStatsFilter } from '../hooks/useStatsFilter';

export function StatsFilterChip(): ReactElement {
  return <TagFilterChip value={useStatsFilter().filter} onChange={setStatsFilter} />;
}
