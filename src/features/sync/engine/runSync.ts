import type { WriteTransaction } from '@/shared/database/transaction';

import { markAllRecordsDirty } from './dirtyRecords';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import type { SyncContext } from './syncContext';
import { CLEARED_CURSOR, readSyncState, updateSyncState } from './syncStateRepository';

/** Pulls to the end, reconciles, then pushes. The caller starts one run at a time. */
export async function runSync(context: SyncContext): Promise<void> {
  const { database, key } = context;
  let state = await database.read(readSyncState);
  if (state.keyId !== key.keyId) {
    await database.write((tx) => adoptKey(tx, context));
    state = await database.read(readSyncState);
  }
  await pullChanges(context, state);
  await pushChanges(context);
}

/** The server has acknowledged nothing under a new key, so every row is uploaded again. */
async function adoptKey(tx: WriteTransaction, { accountId, key }: SyncContext): Promise<void> {
  const state = await readSyncState(tx);
  const joining = state.joining || state.accountId !== accountId;
  await markAllRecordsDirty(tx);
  await updateSyncState(tx, { ...CLEARED_CURSOR, accountId, keyId: key.keyId, joining });
}
