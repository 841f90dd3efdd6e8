import type { SqlConnection } from '@/shared/services/sqlConnection';

import { runAtomically } from './database';
import migrations from './migrations/bundle.json';

export async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const rows = await connection.query('pragma user_version', []);
  return Number(rows[0]?.[0]);
}

/** Applies each pending migration in its own transaction. */
export async function migrate(connection: SqlConnection): Promise<void> {
  const version = await readSchemaVersion(connection);
  if (version > migrations.length) {
    throw new Error(
      `Database schema version ${version} is newer than supported version ${migrations.length}`,
    );
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < version) continue;
    await runAtomically(connection, () =>
      connection.execute(`${migration};\npragma user_version = ${index + 1}`),
    );
  }
}
