import type { Database } from '@/shared/database/database';
import { SECURE_KEYS } from '@/shared/services/storageKeys';
import type { KeyValueStore } from '@/shared/services/system';

import { decodeBase64, encodeBase64 } from '../encryption/base64';
import type { SyncKey } from '../encryption/syncKey';
import { CLEARED_CURSOR, updateSyncState } from './syncStateRepository';

interface StoredKey {
  accountId: string;
  keyId: string;
  base64: string;
}

/** Returns null when the store holds no key, or another account's. */
export async function loadSyncKey(
  secureStore: KeyValueStore,
  accountId: string,
): Promise<SyncKey | null> {
  const text = await secureStore.getItem(SECURE_KEYS.syncKey);
  const stored: StoredKey | null = text ? JSON.parse(text) : null;
  if (stored?.accountId !== accountId) return null;
  return { keyId: stored.keyId, bytes: decodeBase64(stored.base64) };
}

export function saveSyncKey(
  secureStore: KeyValueStore,
  accountId: string,
  { keyId, bytes }: SyncKey,
): Promise<void> {
  const stored: StoredKey = { accountId, keyId, base64: encodeBase64(bytes) };
  return secureStore.setItem(SECURE_KEYS.syncKey, JSON.stringify(stored));
}

export function removeSyncKey(secureStore: KeyValueStore): Promise<void> {
  return secureStore.removeItem(SECURE_KEYS.syncKey);
}

/** Keeps `accountId` and `keyId`, so that the next sign-in can tell what it has to upload. */
export async function clearKeyAndCursor(
  database: Database,
  secureStore: KeyValueStore,
): Promise<void> {
  await removeSyncKey(secureStore);
  await database.write((tx) => updateSyncState(tx, CLEARED_CURSOR));
}
