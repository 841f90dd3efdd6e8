export type SqlValue = string | number | null;

/** One SQLite connection. `Database` serialises access to it. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
