import { entitlement } from '@/shared/database/schema';
import { useDatabaseValue } from '@/shared/database/useDatabase';
import { useClockValue } from '@/shared/hooks/useClockValue';

import { isPremium, type CachedEntitlement } from './entitlement';
import { readEntitlement } from './entitlementRepository';

export function useEntitlement(): CachedEntitlement {
  return useDatabaseValue({
    queryKey: ['entitlement'],
    tables: [entitlement],
    read: readEntitlement,
  });
}

/** The one decision on whether premium features are unlocked. */
export function usePremium(): boolean {
  const cached = useEntitlement();
  return useClockValue((now) => isPremium(cached, now));
}
