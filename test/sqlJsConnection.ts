import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '@/shared/services/sqlConnection';

/** An in-memory SQLite database. `close` keeps the data, so a test can open it again. */
export async function createSqlJsConnection(): Promise<SqlConnection> {
  const sqlJs = await initSqlJs();
  const sqlite = new sqlJs.Database();
  return {
    async execute(sql) {
      sqlite.exec(sql);
    },
    async query(sql, parameters) {
      const statement = sqlite.prepare(sql, parameters);
      try {
        const rows: SqlValue[][] = [];
        while (statement.step()) rows.push(statement.get() as SqlValue[]);
        return rows;
      } finally {
        statement.free();
      }
    },
    async close() {},
  };
}
