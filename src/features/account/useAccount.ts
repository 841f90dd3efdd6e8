import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { createApiClient } from '@/shared/api/apiClient';
import { useServices } from '@/shared/services/services';

import {
  readAccountSession,
  saveAccountSession,
  subscribeToAccountSession,
  type AccountSession,
  type SessionListener,
} from './accountSession';
import { sendAuthorizedRequest } from './authorizedRequest';

const QUERY_KEY = ['accountSession'];

/** Calls `listener` on each change of the session. Sign-in and sign-out await its result. */
export function useAccountChangeEffect(listener: SessionListener): void {
  const notifyListener = useEffectEvent(listener);
  useEffect(() => subscribeToAccountSession((session) => notifyListener(session)), []);
}

export function useAccountQuery(): UseQueryResult<AccountSession | null> {
  const { secureStore } = useServices();
  const queryClient = useQueryClient();
  useAccountChangeEffect((session) => queryClient.setQueryData(QUERY_KEY, session));
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => readAccountSession(secureStore) });
}

/** `null` when signed out; `undefined` until the secure store has been read successfully. */
export function useAccount(): AccountSession | null | undefined {
  return useAccountQuery().data;
}

/** Works offline. On success, sync has stopped and its key is gone; local data is kept. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { secureStore, transport } = useServices();
  return useMutation({
    async mutationFn() {
      const session = await readAccountSession(secureStore);
      await saveAccountSession(secureStore, null);
      if (!session) return;
      // Best effort: an unrevoked token exists on no device and expires by itself.
      createApiClient(transport, session.token)
        .revokeToken()
        .catch(() => undefined);
    },
    meta: { reportsWriteFailure: true },
  });
}

/** Deletes the account and its cloud copy, then signs out. `describeRequestError` explains a failure. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({
    async mutationFn() {
      await sendAuthorizedRequest(services, (api) => api.deleteAccount());
      await saveAccountSession(services.secureStore, null);
    },
  });
}
