import type { Database } from '@/shared/database/database';
import { eraseDatabase } from '@/shared/database/eraseDatabase';
import type { Services } from '@/shared/services/services';
import { FLAG_KEYS, SECURE_KEYS } from '@/shared/services/storageKeys';

/** Removes everything that the app stores on the device. Safe to repeat after a failure. */
export async function eraseDevice(
  database: Database,
  { secureStore, flagStore, notifier, files }: Services,
): Promise<void> {
  await eraseDatabase(database);
  files.deleteTemporaryFiles();
  for (const id of await notifier.listScheduledIds()) await notifier.cancel(id);
  for (const key of Object.values(SECURE_KEYS)) await secureStore.removeItem(key);
  for (const key of Object.values(FLAG_KEYS)) await flagStore.removeItem(key);
}
