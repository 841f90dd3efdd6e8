import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useDatabase } from '@/shared/database/useDatabase';
import { playHaptic } from '@/shared/haptics';
import type { Plan, PurchaseResult } from '@/shared/services/billingService';
import { useServices } from '@/shared/services/services';

import { saveEntitlement } from './entitlementRepository';
import { sortYearlyFirst } from './plans';

type PurchaseOutcome = PurchaseResult['status'] | 'saveFailed';
type RestoreOutcome = 'restored' | 'nothingToRestore' | 'signInRequired' | 'restoreFailed';
export type BillingOutcome = PurchaseOutcome | RestoreOutcome;

export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    select: sortYearlyFirst,
    gcTime: 0,
  });
}

export function usePurchase(): {
  isPurchasing: boolean;
  purchase(productId: string): Promise<PurchaseOutcome>;
} {
  const database = useDatabase();
  const { billing } = useServices();
  const { isPending, mutateAsync } = useMutation({
    async mutationFn(productId: string): Promise<PurchaseOutcome> {
      const result = await billing.purchase(productId);
      if (result.status !== 'purchased') return result.status;
      try {
        await database.write((tx) => saveEntitlement(tx, result.entitlement));
      } catch {
        return 'saveFailed';
      }
      playHaptic('success');
      return result.status;
    },
  });
  return {
    isPurchasing: isPending,
    purchase: (productId) => mutateAsync(productId).catch(() => 'failed'),
  };
}

/** Opens sign-in when the provider needs an account. */
export function useRestore(): { isRestoring: boolean; restore(): Promise<RestoreOutcome> } {
  const database = useDatabase();
  const { billing } = useServices();
  const { isPending, mutateAsync } = useMutation({
    async mutationFn(): Promise<RestoreOutcome> {
      const result = await billing.restore();
      if (result.status === 'signInRequired') {
        router.navigate('/sign-in');
        return result.status;
      }
      await database.write((tx) => saveEntitlement(tx, result.entitlement));
      return result.entitlement.premium ? 'restored' : 'nothingToRestore';
    },
  });
  return { isRestoring: isPending, restore: () => mutateAsync().catch(() => 'restoreFailed') };
}
