import type { UseQueryResult } from '@tanstack/react-query';

import type { TagUsageById } from '@/features/tags/tag';
import { sessions, tags } from '@/shared/database/schema';
import { useDatabaseQuery } from '@/shared/database/useDatabase';

import { readTagUsage } from './sessionQueries';

export function useTagUsage(): UseQueryResult<TagUsageById> {
  return useDatabaseQuery({ queryKey: ['tagUsage'], tables: [sessions, tags], read: readTagUsage });
}
