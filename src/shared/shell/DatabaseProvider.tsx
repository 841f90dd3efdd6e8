import { QueryClientProvider, useQuery, useQueryClient } from '@tanstack/react-query';
import { Suspense, useState, type ReactElement, type ReactNode } from 'react';

import { ErrorState } from '@/shared/components/ErrorState';
import { showToast } from '@/shared/components/toast';
import { openDatabase } from '@/shared/database/openDatabase';
import { createQueryClient, invalidateQueriesOnChange } from '@/shared/database/queryClient';
import { DatabaseContext } from '@/shared/database/useDatabase';
import { useServices } from '@/shared/services/services';

import { MessageScreen } from './MessageScreen';
import { strings } from './strings';

/** Opens the database and renders `children` once it and their suspended reads are ready. */
export function DatabaseProvider({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(() =>
    createQueryClient(() => showToast({ message: strings.writeFailed })),
  );
  return (
    <QueryClientProvider client={queryClient}>
      <DatabaseLoader>{children}</DatabaseLoader>
    </QueryClientProvider>
  );
}

function DatabaseLoader({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const queryClient = useQueryClient();
  const databaseQuery = useQuery({
    queryKey: ['database'],
    async queryFn() {
      const database = await openDatabase(services);
      // Subscribed before any child mounts, because a child's first effect can write.
      invalidateQueriesOnChange(queryClient, database);
      return database;
    },
    staleTime: 'static',
  });

  if (databaseQuery.data) {
    return (
      <DatabaseContext value={databaseQuery.data}>
        <Suspense>{children}</Suspense>
      </DatabaseContext>
    );
  }
  if (databaseQuery.errorUpdateCount === 0) return null;
  return (
    <MessageScreen>
      <ErrorState {...strings.databaseFailure} onRetry={() => databaseQuery.refetch()} />
    </MessageScreen>
  );
}
