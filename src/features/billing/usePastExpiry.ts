import { useClockValue } from '@/shared/hooks/useClockValue';

import { useEntitlement } from './usePremium';

/** Whether the cached premium period has ended without the provider confirming a lapse or renewal. */
export function usePastExpiry(): boolean {
  const { premium, expiresAt } = useEntitlement();
  return useClockValue((now) => premium && expiresAt !== null && now >= expiresAt);
}
