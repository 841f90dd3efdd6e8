import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createBackup } from '@/features/backup/createBackup';
import { parseBackup } from '@/features/backup/parseBackup';
import type { SessionCounts } from '@/features/backup/planRestore';
import { restoreBackup } from '@/features/backup/restoreBackup';
import { shouldRestoreSettings } from '@/features/backup/restoreSettings';
import { buildCsv } from '@/features/export/csv/buildCsv';
import { commitImport, type ImportReceipt } from '@/features/import/importRepository';
import { parseImportFile } from '@/features/import/parser/parseImportFile';
import type { DateOrder, ParsedFile } from '@/features/import/parser/types';
import type { SessionSummary } from '@/features/sessions/session';
import { listFinishedSessions } from '@/features/sessions/sessionQueries';
import { readTagLookup, resolveTag } from '@/features/tags/tagLookup';
import type { Database } from '@/shared/database/database';
import type { PickedFile } from '@/shared/services/files';

export const MARZANO_HEADER = 'date,start,end,phase,planned_min,actual_min,status,tag,note';
/** Later than every session in the tests' files. */
const PARSE_TIME = Date.parse('2026-12-01T00:00Z');

export function readImportFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, 'fixtures/import', fileName), 'utf8');
}

export function createPickedFile(content: string | Uint8Array, name = 'file'): PickedFile {
  const bytes = Buffer.from(content);
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

/** A Marzano export of one 25-minute session an hour from the start of 2025, one for each item. */
export function buildHourlyCsv(items: { tag?: string; note?: string }[]): string {
  const rows = items.map(({ tag = '', note = '' }, index) => {
    const [date, time] = new Date(Date.UTC(2025, 0, 1, index)).toISOString().split(/[T.]/);
    return `${date},${time},,focus,25,25,completed,${tag},${note}`;
  });
  return [MARZANO_HEADER, ...rows, ''].join('\n');
}

/** Throws when the date order is ambiguous. */
export async function parseCsv(
  content: string | Uint8Array,
  dateOrder?: DateOrder,
): Promise<ParsedFile> {
  const result = await parseImportFile(createPickedFile(content), { now: PARSE_TIME, dateOrder });
  if (result.kind === 'ambiguous') throw new Error(`Ambiguous date ${result.dateText}`);
  return result;
}

export async function importCsv(database: Database, content: string): Promise<ImportReceipt> {
  const parsed = await parseCsv(content);
  return database.write((tx) => commitImport(tx, parsed));
}

export async function exportCsv(database: Database): Promise<string> {
  const sessions = await listHistory(database);
  return buildCsv(sessions.length > 0 ? [sessions] : [], await database.read(readTagLookup));
}

export function exportBackup(database: Database): Promise<string> {
  return database.read((tx) => createBackup(tx));
}

/** Restores as a user who leaves the settings switch alone. */
export async function restoreText(database: Database, content: string): Promise<SessionCounts> {
  const backup = await parseBackup(createPickedFile(content));
  const includesSettings = await database.read((tx) => shouldRestoreSettings(tx, backup));
  return database.write((tx) => restoreBackup(tx, backup, { includesSettings }));
}

/** The finished focus sessions, oldest first. */
export function listHistory(
  database: Database,
): Promise<(SessionSummary & { tagName: string | null })[]> {
  return database.read(async (tx) => {
    const lookup = await readTagLookup(tx);
    const sessions = await listFinishedSessions(tx, { condition: undefined, order: 'oldestFirst' });
    return sessions.map((session) => ({
      ...session,
      tagName: resolveTag(lookup, session.tagId)?.name ?? null,
    }));
  });
}
