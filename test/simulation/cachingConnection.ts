import initSqlJs, { type Statement } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/shared/services/sqlConnection';

/** An in-memory database that compiles each statement once, for a run of many schedules. */
export async function createCachingConnection(): Promise<SqlConnection> {
  const sqlite = new (await initSqlJs()).Database();
  // Spares each statement the locks and the journal of the emulated file system.
  sqlite.exec('pragma locking_mode = exclusive; pragma journal_mode = memory');
  const statementBySql = new Map<string, Statement>();
  return {
    execute: async (sql) => void sqlite.exec(sql),
    async query(sql, parameters) {
      const statement = statementBySql.get(sql) ?? sqlite.prepare(sql);
      statementBySql.set(sql, statement);
      statement.bind(parameters);
      const rows: SqlValue[][] = [];
      while (statement.step()) rows.push(statement.get() as SqlValue[]);
      return rows;
    },
    close: async () => sqlite.close(),
  };
}
