import {
  keepPreviousData,
  useMutation,
  useQuery,
  useSuspenseQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { createContext, useContext } from 'react';

import type { Database } from './database';
import type { Transaction, WriteTransaction } from './transaction';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  const database = useContext(DatabaseContext);
  if (!database) throw new Error('useDatabase requires a DatabaseContext provider');
  return database;
}

interface DatabaseQuery<Data> {
  queryKey: QueryKey;
  /** A change to any of these reloads the query. */
  tables: SQLiteTable[];
  read(tx: Transaction): Promise<Data>;
}

interface DatabaseQueryOptions {
  enabled?: boolean;
  /** Keeps the previous key's data on screen while a new key loads. */
  keepsPreviousData?: boolean;
}

export function useDatabaseQuery<Data>(
  query: DatabaseQuery<Data> & DatabaseQueryOptions,
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey: query.queryKey,
    queryFn: () => database.read(query.read),
    meta: { tables: query.tables },
    enabled: query.enabled,
    placeholderData: query.keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** For a small record that every screen needs: suspends until its first load, then stays cached. */
export function useDatabaseValue<Data>(query: DatabaseQuery<Data>): Data {
  const database = useDatabase();
  return useSuspenseQuery({
    queryKey: query.queryKey,
    queryFn: () => database.read(query.read),
    meta: { tables: query.tables },
    gcTime: Infinity,
  }).data;
}

/** Runs `write` in one transaction. A failure rolls back and is reported to the user. */
export function useDatabaseMutation<Variables = void, Result = unknown>(
  write: (tx: WriteTransaction, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const database = useDatabase();
  return useMutation({
    mutationFn: (variables: Variables) => database.write((tx) => write(tx, variables)),
    meta: { reportsWriteFailure: true },
  });
}
