import type { Entitlement } from '@/shared/services/billingService';
import { DAY_MS } from '@/shared/time';

export const OFFLINE_GRACE_MS = 3 * DAY_MS;

export interface CachedEntitlement extends Entitlement {
  /** The time of the last check that reached the provider. */
  lastCheckedAt: number;
}

export const FREE_ENTITLEMENT: Entitlement = { premium: false, productId: null, expiresAt: null };

/** The grace period applies only while no check has reached the provider since the expiry. */
export function isPremium(cached: CachedEntitlement, now: number): boolean {
  if (!cached.premium) return false;
  if (cached.expiresAt === null) return true;
  const graceMs = cached.lastCheckedAt < cached.expiresAt ? OFFLINE_GRACE_MS : 0;
  return now < cached.expiresAt + graceMs;
}
