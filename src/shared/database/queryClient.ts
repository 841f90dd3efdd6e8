import { MutationCache, QueryClient, type QueryFilters } from '@tanstack/react-query';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Unsubscribe } from '@/shared/services/system';

import type { Database } from './database';

declare module '@tanstack/react-query' {
  interface Register {
    /** `tables` are those whose changes invalidate the query. */
    queryMeta: { tables: SQLiteTable[] };
    mutationMeta: { reportsWriteFailure: boolean };
  }
}

/** `onWriteFailure` is called for each failed `useDatabaseMutation`. */
export function createQueryClient(onWriteFailure: (error: Error) => void): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (mutation.meta?.reportsWriteFailure) onWriteFailure(error);
      },
    }),
    defaultOptions: {
      // The default network mode would pause reads of the device database while offline.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function invalidateQueriesOnChange(client: QueryClient, database: Database): Unsubscribe {
  return database.subscribe((changedTables) => {
    const filters: QueryFilters = {
      predicate: (query) => query.meta?.tables.some((table) => changedTables.has(table)) ?? false,
    };
    // Invalidation alone would keep a first load that began before the change.
    void client.cancelQueries(filters);
    void client.invalidateQueries(filters);
  });
}
