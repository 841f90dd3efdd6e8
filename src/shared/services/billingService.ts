export interface Plan {
  productId: string;
  period: 'month' | 'year';
  /** The price as the store formats it. */
  priceLabel: string;
  /** The price in the store's currency, used only to compare plans. */
  priceAmount: number;
}

export interface Entitlement {
  premium: boolean;
  productId: string | null;
  /** Epoch milliseconds; `null` means no expiry. */
  expiresAt: number | null;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' | 'pending' | 'failed' };

type RestoreResult = { status: 'checked'; entitlement: Entitlement } | { status: 'signInRequired' };

/** Every method rejects when its provider is unreachable. */
export interface BillingService {
  /** An empty list means that this build cannot sell subscriptions. */
  getPlans(): Promise<Plan[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  getEntitlement(): Promise<Entitlement>;
}
