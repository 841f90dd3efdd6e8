import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

/** A reading of a device's clock, with server time minus that clock. */
export interface DeviceTime {
  now: number;
  clockOffsetMs: number;
}

/** `now` is read once, when the transaction begins. */
export interface Transaction extends DeviceTime {
  orm: SqliteRemoteDatabase;
  deviceId: string;
}

export interface WriteTransaction extends Transaction {
  createId(): string;
  /** Tables to report to subscribers after the commit. */
  changedTables: Set<SQLiteTable>;
}
