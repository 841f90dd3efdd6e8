import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/shared/services/sqlConnection';

const DATABASE_NAME = 'marzano.db';

export async function openConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    execute: (sql) => database.execAsync(sql),
    async query(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        // Rows as objects would merge the columns of a join that share a name.
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
