import { entitlement, SINGLE_ROW_ID } from '@/shared/database/schema';
import type { Transaction, WriteTransaction } from '@/shared/database/transaction';
import type { Entitlement } from '@/shared/services/billingService';

import { FREE_ENTITLEMENT, type CachedEntitlement } from './entitlement';

export async function readEntitlement(tx: Transaction): Promise<CachedEntitlement> {
  const row = await tx.orm.select().from(entitlement).get();
  return row ?? { ...FREE_ENTITLEMENT, lastCheckedAt: 0 };
}

/** Caches the provider's answer. */
export async function saveEntitlement(tx: WriteTransaction, answer: Entitlement): Promise<void> {
  const row = { ...answer, lastCheckedAt: tx.now };
  await tx.orm
    .insert(entitlement)
    .values({ id: SINGLE_ROW_ID, ...row })
    .onConflictDoUpdate({ target: entitlement.id, set: row });
  tx.changedTables.add(entitlement);
}
