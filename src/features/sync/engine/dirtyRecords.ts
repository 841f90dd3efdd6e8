import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';

import { sessions, tags } from '@/shared/database/schema';
import type { SyncedTable } from '@/shared/database/syncedRecords';
import type { Transaction, WriteTransaction } from '@/shared/database/transaction';

import type { PlainRecord, RecordHeader } from '../encryption/recordEncryption';
import {
  FORMAT_VERSION,
  RECORD_FORMATS,
  RECORD_TYPES,
  type PayloadFormat,
  type RecordType,
} from '../encryption/recordFormats';

/** A literal, so that SQLite uses the partial index `sessions_dirty`. */
const IS_DIRTY = sql`dirty = 1`;

export interface DirtyCounts {
  rowCount: number;
  /** Focus sessions and tags: the changes that a user would count. */
  pendingCount: number;
}

export async function countDirtyRows(tx: Transaction): Promise<DirtyCounts> {
  const tableCounts = RECORD_TYPES.map(
    (type) => sql`(select count(*) from ${RECORD_FORMATS[type].table} where ${IS_DIRTY})`,
  );
  // The unary plus keeps SQLite from scanning `sessions_by_start` instead of `sessions_dirty`.
  const [rowCount, pendingCount] = await tx.orm.get<[number, number]>(sql`
    select ${sql.join(tableCounts, sql` + `)},
      (select count(*) from ${sessions} where ${IS_DIRTY} and +phase = 'focus')
        + (select count(*) from ${tags} where ${IS_DIRTY})`);
  return { rowCount, pendingCount };
}

/** A position in the upload order, which is `RECORD_TYPES` and then the id. */
export type RecordPosition = Pick<RecordHeader, 'type' | 'id'>;

/** Returns at most `limit` dirty rows that follow `after`. */
export async function listDirtyRecords(
  tx: Transaction,
  after: RecordPosition | undefined,
  limit: number,
): Promise<PlainRecord[]> {
  const records: PlainRecord[] = [];
  for (const type of RECORD_TYPES.slice(after ? RECORD_TYPES.indexOf(after.type) : 0)) {
    const rows = await tx.orm.values<[string, number, number, string]>(sql`
      select id, updated_at, deleted, ${sql.raw(buildPayloadExpression(type))}
      from ${RECORD_FORMATS[type].table}
      where ${IS_DIRTY} and id > ${type === after?.type ? after.id : ''}
      order by id limit ${limit - records.length}`);
    for (const row of rows) {
      records.push({ type, id: row[0], updatedAt: row[1], deleted: row[2] === 1, payload: row[3] });
    }
  }
  return records;
}

/** Clears `dirty` on each row that is still at the version that was pushed. */
export async function markRecordsClean(
  tx: WriteTransaction,
  records: RecordHeader[],
): Promise<void> {
  for (const type of RECORD_TYPES) {
    const { table } = RECORD_FORMATS[type];
    const ofType = records.filter((record) => record.type === type);
    if (ofType.length === 0) continue;
    await tx.orm.run(sql`
      update ${table} set dirty = 0 from ${listVersions(ofType)} where ${matchVersion(table)}`);
  }
}

/** The number of `records` whose row is dirty and still at that version. */
export async function countDirtyVersions(
  tx: Transaction,
  records: RecordHeader[],
): Promise<number> {
  let dirtyCount = 0;
  for (const type of new Set(records.map((record) => record.type))) {
    const { table } = RECORD_FORMATS[type];
    const [count] = await tx.orm.get<[number]>(sql`
      select count(*) from ${listVersions(records)}, ${table}
      where ${matchVersion(table)} and ${IS_DIRTY}`);
    dirtyCount += count;
  }
  return dirtyCount;
}

export async function markAllRecordsDirty(tx: WriteTransaction): Promise<void> {
  for (const type of RECORD_TYPES) {
    await tx.orm.run(sql`update ${RECORD_FORMATS[type].table} set dirty = 1 where dirty = 0`);
  }
}

/** A table named `versions`, whose `key` is a record's id and whose `value` is its stamp. */
function listVersions(records: RecordHeader[]): SQL {
  const entries = records.map(({ id, updatedAt }) => `${JSON.stringify(id)}:${updatedAt}`);
  return sql`json_each(${`{${entries.join()}}`}) as versions`;
}

function matchVersion(table: SyncedTable): SQL {
  return sql`${table.id} = versions.key and ${table.updatedAt} = versions.value`;
}

/** SQLite serialises the payload, off the JavaScript thread and without mapping each column. */
function buildPayloadExpression(type: RecordType): string {
  const { table, live, tombstone = live } = RECORD_FORMATS[type];
  return `iif(deleted, ${buildJsonObject(table, tombstone)}, ${buildJsonObject(table, live)})`;
}

function buildJsonObject(table: SyncedTable, { schema }: PayloadFormat): string {
  const members = Object.entries(getTableColumns(table))
    .filter(([key]) => key in schema.shape)
    .map(([key, column]) => `'${key}', ${buildJsonValue(column)}`);
  return `json_object('version', ${FORMAT_VERSION}, ${members.join()})`;
}

function buildJsonValue({ name, dataType }: Column): string {
  if (dataType === 'boolean') return `json(iif(${name}, 'true', 'false'))`;
  return dataType === 'json' ? `json(${name})` : name;
}
