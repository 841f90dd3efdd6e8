import type { Database } from '@/shared/database/database';
import type { BillingService } from '@/shared/services/billingService';

import { readEntitlement, saveEntitlement } from './entitlementRepository';

/** Caches the provider's current answer. Never rejects: on failure the cached entitlement stands. */
export async function refreshEntitlement(
  database: Database,
  billing: BillingService,
): Promise<void> {
  try {
    const previous = await database.read(readEntitlement);
    const answer = await billing.getEntitlement();
    await database.write(async (tx) => {
      // Closing the store's purchase sheet starts a check whose answer can predate the purchase.
      const wasPurchasedMeanwhile = !previous.premium && (await readEntitlement(tx)).premium;
      if (!wasPurchasedMeanwhile) await saveEntitlement(tx, answer);
    });
  } catch {
    // An unreachable provider is expected offline; `isPremium` applies the grace period.
  }
}
