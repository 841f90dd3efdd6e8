import type { Database } from './database';
import {
  activeTimer,
  deviceSettings,
  entitlement,
  sessions,
  settings,
  syncState,
  tags,
} from './schema';

const TABLES = [sessions, tags, settings, activeTimer, deviceSettings, entitlement, syncState];

/** Deletes every row without writing tombstones, then drops the freed pages from the file. */
export async function eraseDatabase(database: Database): Promise<void> {
  await database.write(async (tx) => {
    for (const table of TABLES) {
      await tx.orm.delete(table);
      tx.changedTables.add(table);
    }
  });
  await database.executeMaintenance('vacuum; pragma wal_checkpoint(truncate)');
}
