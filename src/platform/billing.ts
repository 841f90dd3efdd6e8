import { readAccountSession } from '@/features/account/accountSession';
import { sendAuthorizedRequest, type AccountServices } from '@/features/account/authorizedRequest';
import { FREE_ENTITLEMENT, OFFLINE_GRACE_MS } from '@/features/billing/entitlement';
import { isApiError } from '@/shared/api/apiError';
import type { BillingService, Entitlement } from '@/shared/services/billingService';

/** Sells nothing, and reads the entitlement of the signed-in account from the sync server. */
export function createBilling(services: AccountServices): BillingService {
  const { secureStore, transport, clock } = services;

  async function fetchEntitlement(): Promise<Entitlement> {
    const session = await readAccountSession(secureStore);
    const { entitlement } = await sendAuthorizedRequest(services, (api) => api.getAccount());
    // A response that arrives after a sign-out must not restore premium.
    if ((await readAccountSession(secureStore))?.token !== session?.token) {
      throw new Error('The account changed during the entitlement check');
    }
    const { expiresAt } = entitlement;
    return { ...entitlement, expiresAt: expiresAt === null ? null : Date.parse(expiresAt) };
  }

  return {
    getPlans: async () => [],
    purchase: async () => ({ status: 'failed' }),

    async restore() {
      if (transport.baseUrl === null) return { status: 'checked', entitlement: FREE_ENTITLEMENT };
      try {
        return { status: 'checked', entitlement: await fetchEntitlement() };
      } catch (error) {
        if (isApiError(error, 'unauthorized')) return { status: 'signInRequired' };
        throw error;
      }
    },

    async getEntitlement() {
      const session = await readAccountSession(secureStore);
      if (!session) return FREE_ENTITLEMENT;
      // A 401 says nothing about the subscription, so the check rejects and the cached entitlement
      // stands, but only for the grace period in which the user is asked to sign in again.
      const { rejectedAt } = session;
      const isGraceOver = rejectedAt !== null && clock.now() >= rejectedAt + OFFLINE_GRACE_MS;
      return isGraceOver ? FREE_ENTITLEMENT : fetchEntitlement();
    },
  };
}
