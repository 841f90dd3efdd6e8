import { getTableColumns, getTableName, sql } from 'drizzle-orm';

import type { activeTimer, sessions, settings, tags } from './schema';
import type { WriteTransaction } from './transaction';

// The one write path of the synced tables.

export type SyncedTable = typeof sessions | typeof tags | typeof settings | typeof activeTimer;
export type SyncedRecord<Table extends SyncedTable> = Omit<Table['$inferSelect'], 'dirty'>;

/** Writes local changes. The caller has stamped them with a function from `stamps.ts`. */
export function saveRecords<Table extends SyncedTable>(
  tx: WriteTransaction,
  table: Table,
  records: SyncedRecord<Table>[],
): Promise<number> {
  return upsertRecords(tx, table, records, { dirty: true, condition: 'true' });
}

/** Writes each record that is new or strictly later than its row, and returns how many were. */
export function mergeRecords<Table extends SyncedTable>(
  tx: WriteTransaction,
  table: Table,
  records: SyncedRecord<Table>[],
): Promise<number> {
  const condition = 'excluded.updated_at > updated_at';
  return upsertRecords(tx, table, records, { dirty: true, condition });
}

/** Writes records from the server, which wins ties, and returns how many were written. */
export function applyPulledRecords<Table extends SyncedTable>(
  tx: WriteTransaction,
  table: Table,
  records: SyncedRecord<Table>[],
): Promise<number> {
  const condition = 'excluded.updated_at >= updated_at';
  return upsertRecords(tx, table, records, { dirty: false, condition });
}

/** Binds all records as one JSON parameter, so a batch costs one statement and one native call. */
async function upsertRecords<Table extends SyncedTable>(
  tx: WriteTransaction,
  table: Table,
  records: SyncedRecord<Table>[],
  { dirty, condition }: { dirty: boolean; condition: string },
): Promise<number> {
  if (records.length === 0) return 0;
  const columns = Object.entries(getTableColumns<SyncedTable>(table)).filter(
    ([key]) => key !== 'dirty',
  );
  const keys = columns.map(([key]) => key as keyof SyncedRecord<Table>);
  const names = [...columns.map(([, column]) => column.name), 'dirty'];
  const values = [...keys.map((_key, index) => `value ->> ${index}`), Number(dirty)];
  const assignments = names.map((name) => `${name} = excluded.${name}`);
  // Arrays take less than half the bytes of objects.
  const rows = records.map((record) => keys.map((key) => record[key]));
  // `where true` tells SQLite's parser that `on conflict` is not a join constraint.
  await tx.orm.run(sql`
    insert into ${sql.raw(`${getTableName(table)} (${names.join()})`)}
    select ${sql.raw(values.join())} from json_each(${JSON.stringify(rows)}) where true
    on conflict (id) do update set ${sql.raw(`${assignments.join()} where ${condition}`)}`);
  const [writtenCount] = await tx.orm.get<[number]>(sql`select changes()`);
  if (writtenCount > 0) tx.changedTables.add(table);
  return writtenCount;
}
