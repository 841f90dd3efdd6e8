import { SINGLE_ROW_ID, syncState } from '@/shared/database/schema';
import type { Transaction, WriteTransaction } from '@/shared/database/transaction';

export type SyncState = typeof syncState.$inferSelect;

const INITIAL_STATE: SyncState = {
  id: SINGLE_ROW_ID,
  clockOffsetMs: 0,
  lastPulledAt: null,
  accountId: null,
  keyId: null,
  cursor: null,
  joining: false,
  unreconciled: false,
  skippedCount: 0,
};

/** The changes that make the next pull start from the first record. */
export const CLEARED_CURSOR = { cursor: null, skippedCount: 0 };

export async function readSyncState(tx: Transaction): Promise<SyncState> {
  return (await tx.orm.select().from(syncState).get()) ?? INITIAL_STATE;
}

/** Subscribers are told only of a new clock offset, the one column that screens read. */
export async function updateSyncState(
  tx: WriteTransaction,
  changes: Partial<SyncState>,
): Promise<void> {
  await tx.orm
    .insert(syncState)
    .values({ ...INITIAL_STATE, ...changes })
    .onConflictDoUpdate({ target: syncState.id, set: changes });
  if (changes.clockOffsetMs !== undefined && changes.clockOffsetMs !== tx.clockOffsetMs) {
    tx.clockOffsetMs = changes.clockOffsetMs;
    tx.changedTables.add(syncState);
  }
}
