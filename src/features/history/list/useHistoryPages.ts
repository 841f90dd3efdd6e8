import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { getDayRange } from '@/features/sessions/dayRange';
import type { TagFilter } from '@/features/tags/tagFilter';
import { sessions, tags } from '@/shared/database/schema';
import { useDatabase } from '@/shared/database/useDatabase';

import { readHistoryPage, type HistoryPage } from '../historyRepository';
import { useHistoryStart } from '../useHistoryStart';
import { buildListItems, type ListItem } from './listItems';

export type HistoryPages = UseInfiniteQueryResult<ListItem[]>;

function selectListItems({ pages }: InfiniteData<HistoryPage>): ListItem[] {
  return buildListItems(pages.flatMap((page) => page.days));
}

/** Pages backwards from the end of `selectedDay`, or from the newest session when it is null. */
export function useHistoryPages(filter: TagFilter, selectedDay: number | null): HistoryPages {
  const database = useDatabase();
  const start = useHistoryStart();
  return useInfiniteQuery({
    queryKey: ['history', start, selectedDay, filter],
    meta: { tables: [sessions, tags] },
    queryFn: ({ pageParam }) =>
      database.read((tx) => readHistoryPage(tx, { start, end: pageParam }, filter)),
    initialPageParam: selectedDay === null ? Number.MAX_SAFE_INTEGER : getDayRange(selectedDay).end,
    getNextPageParam: (page) => page.nextCursor,
    select: selectListItems,
    placeholderData: keepPreviousData,
    // A list that is opened again starts from one page instead of reloading all that it once held.
    gcTime: 0,
  });
}
