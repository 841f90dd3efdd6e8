import { addMonths } from 'date-fns/addMonths';

import { FREE_ENTITLEMENT } from '@/features/billing/entitlement';
import type { BillingService, Entitlement, Plan } from '@/shared/services/billingService';
import type { Clock } from '@/shared/services/system';

export const TEST_PLANS = {
  month: { productId: 'premium_monthly', period: 'month', priceLabel: '$2.99', priceAmount: 2.99 },
  year: { productId: 'premium_yearly', period: 'year', priceLabel: '$19.99', priceAmount: 19.99 },
} satisfies Record<Plan['period'], Plan>;

interface Subscription {
  productId: string;
  expiresAt: number;
}

export interface FakeBillingState {
  subscription: Subscription | null;
  purchaseOutcome: 'purchased' | 'cancelled' | 'failed' | 'pending';
  billingOffline: boolean;
  plansAvailable: boolean;
}

export const INITIAL_BILLING_STATE: FakeBillingState = {
  subscription: null,
  purchaseOutcome: 'purchased',
  billingOffline: false,
  plansAvailable: true,
};

export interface FakeBillingStore {
  getState(): FakeBillingState;
  setState(changes: Partial<FakeBillingState>): void;
}

export function createSubscription(plan: Plan, now: number): Subscription {
  const monthCount = plan.period === 'year' ? 12 : 1;
  return { productId: plan.productId, expiresAt: addMonths(now, monthCount).getTime() };
}

export function expireSubscription(store: FakeBillingStore, now: number): void {
  const { subscription } = store.getState();
  if (subscription) store.setState({ subscription: { ...subscription, expiresAt: now } });
}

/** An app store that sells the test plans and behaves as `store` dictates. */
export function createFakeBilling(store: FakeBillingStore, clock: Clock): BillingService {
  function getOnlineState(): FakeBillingState {
    const state = store.getState();
    if (state.billingOffline) throw new Error('The fake billing service is offline');
    return state;
  }

  function readEntitlement(): Entitlement {
    const { subscription } = getOnlineState();
    if (!subscription) return FREE_ENTITLEMENT;
    return { premium: clock.now() < subscription.expiresAt, ...subscription };
  }

  return {
    getPlans: async () => (getOnlineState().plansAvailable ? Object.values(TEST_PLANS) : []),
    async purchase(productId) {
      const { purchaseOutcome } = getOnlineState();
      const plan = Object.values(TEST_PLANS).find((plan) => plan.productId === productId);
      if (!plan) return { status: 'failed' };
      if (purchaseOutcome !== 'purchased') return { status: purchaseOutcome };
      store.setState({ subscription: createSubscription(plan, clock.now()) });
      return { status: 'purchased', entitlement: readEntitlement() };
    },
    restore: async () => ({ status: 'checked', entitlement: readEntitlement() }),
    getEntitlement: async () => readEntitlement(),
  };
}
