import type { Database } from '@/shared/database/database';
import type { BillingService } from '@/shared/services/billingService';

import { saveEntitlement } from './entitlementRepository';

/** Caches the provider's current answer. Never rejects: on failure the cached entitlement stands. */
export async function refreshEntitlement(
  database: Database,
  billing: BillingService,
): Promise<void> {
  try {
    const entitlement = await billing.getEntitlement();
    await database.write((tx) => saveEntitlement(tx, entitlement));
  } catch {
    // An unreachable provider is expected offline; `isPremium` applies the grace period.
  }
}
