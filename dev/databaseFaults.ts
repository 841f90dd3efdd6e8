import type { Services } from '@/shared/services/services';
import type { SqlConnection } from '@/shared/services/sqlConnection';

export interface DatabaseFaults {
  failWrites: boolean;
  failDatabaseOpen: boolean;
}

const WRITE_STATEMENT = /^\s*(insert|update|delete)\b/i;

/** Wraps `openConnection` so that it fails as a full or unreadable disk would. */
export function injectDatabaseFaults(
  openConnection: Services['openConnection'],
  getFaults: () => DatabaseFaults,
): Services['openConnection'] {
  return async (): Promise<SqlConnection> => {
    if (getFaults().failDatabaseOpen) throw new Error('unable to open database file');
    const connection = await openConnection();
    return {
      ...connection,
      async query(sql, parameters) {
        if (getFaults().failWrites && WRITE_STATEMENT.test(sql)) {
          throw new Error('database or disk is full');
        }
        return connection.query(sql, parameters);
      },
    };
  };
}
