import type { Services } from '@/shared/services/services';
import { SECURE_KEYS } from '@/shared/services/storageKeys';

import { createDatabase, type Database } from './database';
import { migrate, readSchemaVersion } from './migrate';

type DatabaseServices = Pick<Services, 'openConnection' | 'secureStore' | 'clock' | 'random'>;

export async function openDatabase(services: DatabaseServices): Promise<Database> {
  const connection = await services.openConnection();
  try {
    await connection.execute('pragma busy_timeout = 5000; pragma journal_mode = wal');
    if ((await readSchemaVersion(connection)) === 0) {
      // The iOS keychain outlives an uninstall, so a new database can meet old credentials.
      for (const key of Object.values(SECURE_KEYS)) await services.secureStore.removeItem(key);
    }
    await migrate(connection);
    const { clock, random } = services;
    return createDatabase({ connection, clock, random, deviceId: await loadDeviceId(services) });
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** The id is in the secure store so that a database restored onto another device gets its own. */
async function loadDeviceId({ secureStore, random }: DatabaseServices): Promise<string> {
  const storedId = await secureStore.getItem(SECURE_KEYS.deviceId);
  if (storedId) return storedId;
  const deviceId = random.createUuid();
  await secureStore.setItem(SECURE_KEYS.deviceId, deviceId);
  return deviceId;
}
