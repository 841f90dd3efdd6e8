import type { BillingService, Entitlement } from '@/shared/services/billingService';
import type { Services } from '@/shared/services/services';

const FREE_ENTITLEMENT: Entitlement = { premium: false, productId: null, expiresAt: null };

export function createBilling(
  _services: Pick<Services, 'secureStore' | 'transport'>,
): BillingService {
  return {
    getPlans: async () => [],
    purchase: async () => ({ status: 'failed' }),
    restore: async () => ({ status: 'checked', entitlement: FREE_ENTITLEMENT }),
    getEntitlement: async () => FREE_ENTITLEMENT,
  };
}
