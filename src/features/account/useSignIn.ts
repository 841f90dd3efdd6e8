import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createApiClient } from '@/shared/api/apiClient';
import { useClockValue } from '@/shared/hooks/useClockValue';
import { useServices } from '@/shared/services/services';
import { SECOND_MS } from '@/shared/time';

import { saveAccountSession } from './accountSession';
import { parseLockout, type Lockout } from './signInRules';

/** The mutation's variable is the email address. */
export function useRequestCode(): UseMutationResult<void, Error, string> {
  const { transport } = useServices();
  return useMutation({ mutationFn: (email) => createApiClient(transport).requestCode(email) });
}

/** The mutation's variable is the code. It resolves once the entitlement has been rechecked. */
export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  const { transport, secureStore } = useServices();
  return useMutation({
    async mutationFn(code) {
      const { token, accountId } = await createApiClient(transport).verifyCode({ email, code });
      await saveAccountSession(secureStore, { accountId, email, token, rejectedAt: null });
    },
  });
}

export function useSecondsUntil(time: number): number {
  return useClockValue((now) => Math.max(0, Math.ceil((time - now) / SECOND_MS)));
}

export interface ActiveLockout {
  cause: Lockout['cause'];
  remainingSec: number;
}

/** The lockout that a request's `error` announced, until it ends. */
export function useLockout(error: Error | null): ActiveLockout | null {
  const { clock } = useServices();
  const lockout = useMemo(() => parseLockout(error, clock.now()), [error, clock]);
  const remainingSec = useSecondsUntil(lockout?.endsAt ?? 0);
  return lockout && remainingSec > 0 ? { cause: lockout.cause, remainingSec } : null;
}
