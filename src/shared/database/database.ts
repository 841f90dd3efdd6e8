import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { drizzle } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '@/shared/services/sqlConnection';
import type { Clock, RandomSource, Unsubscribe } from '@/shared/services/system';
import { createTaskQueue } from '@/shared/taskQueue';

import type { Transaction, WriteTransaction } from './transaction';

type ChangeListener = (changedTables: ReadonlySet<SQLiteTable>) => void;
type Write = <Result>(work: (tx: WriteTransaction) => Promise<Result>) => Promise<Result>;

/** Runs one transaction at a time. Calling it from inside `work` deadlocks: pass `tx` on instead. */
export interface Database {
  read<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  write: Write;
  /** For a long job: each `write` is its own transaction, and subscribers hear once, at the end. */
  writeInBatches<Result>(job: (write: Write) => Promise<Result>): Promise<Result>;
  /** Runs a statement that SQLite refuses inside a transaction, such as `VACUUM`. */
  executeMaintenance(sql: string): Promise<void>;
  subscribe(listener: ChangeListener): Unsubscribe;
}

interface DatabaseOptions {
  connection: SqlConnection;
  clock: Clock;
  random: RandomSource;
  deviceId: string;
}

export function createDatabase({ connection, clock, random, deviceId }: DatabaseOptions): Database {
  const orm = drizzle(async (sql, parameters, method) => {
    const rows = await connection.query(sql, parameters);
    // For `get`, Drizzle expects the row itself, or undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  const listeners = new Set<ChangeListener>();
  const enqueue = createTaskQueue();

  async function createTransaction(): Promise<Transaction> {
    const rows = await connection.query('select clock_offset_ms from sync_state', []);
    return { orm, deviceId, now: clock.now(), clockOffsetMs: Number(rows[0]?.[0] ?? 0) };
  }

  async function writeInBatches<Result>(job: (write: Write) => Promise<Result>): Promise<Result> {
    const committedTables = new Set<SQLiteTable>();
    const write: Write = (work) =>
      enqueue(async () => {
        const changedTables = new Set<SQLiteTable>();
        const tx = { ...(await createTransaction()), createId: random.createUuid, changedTables };
        const result = await runAtomically(connection, () => work(tx));
        changedTables.forEach((table) => committedTables.add(table));
        return result;
      });
    try {
      return await job(write);
    } finally {
      if (committedTables.size > 0) listeners.forEach((listener) => listener(committedTables));
    }
  }

  return {
    read: (work) => enqueue(async () => work(await createTransaction())),
    write: (work) => writeInBatches((write) => write(work)),
    writeInBatches,
    executeMaintenance: (sql) => enqueue(() => connection.execute(sql)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export async function runAtomically<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('begin');
  try {
    const result = await work();
    await connection.execute('commit');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and `rollback` fails.
    await connection.execute('rollback').catch(() => undefined);
    throw error;
  }
}
