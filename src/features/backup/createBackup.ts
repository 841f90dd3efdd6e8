import { and, gt, not } from 'drizzle-orm';

import { readSettings } from '@/features/preferences/settingsRepository';
import type { Session } from '@/features/sessions/session';
import { IS_ACTIVE } from '@/features/sessions/sessionConditions';
import { readChunksById, type ProgressListener } from '@/shared/chunks';
import { sessions, tags } from '@/shared/database/schema';
import type { Transaction } from '@/shared/database/transaction';
import { BACKUP_FORMAT } from '@/shared/files/backupSignature';

import {
  BACKUP_VERSION,
  backupHeadSchema,
  deletedSessionEntrySchema,
  SESSION_DEFAULTS,
  sessionEntrySchema,
} from './backupFormat';
import { readSettingsStamp } from './restoreSettings';

const DEFAULT_BY_KEY: Partial<Session> = SESSION_DEFAULTS;
const SESSION_KEYS = Object.keys(sessionEntrySchema.shape) as (keyof Session)[];
const DELETED_SESSION_KEYS = Object.keys(deletedSessionEntrySchema.shape) as (keyof Session)[];

/** The text of a backup file, one session a line. A running or paused session is left out. */
export async function createBackup(
  tx: Transaction,
  onProgress?: ProgressListener,
): Promise<string> {
  const sessionCount = await tx.orm.$count(sessions);
  const liveLines: string[] = [];
  const deletedLines: string[] = [];
  const chunks = readChunksById((afterId, limit) =>
    tx.orm
      .select()
      .from(sessions)
      .where(and(gt(sessions.id, afterId), not(IS_ACTIVE)))
      .orderBy(sessions.id)
      .limit(limit),
  );
  for await (const rows of chunks) {
    for (const row of rows) {
      if (row.deleted) deletedLines.push(serializeSession(row, DELETED_SESSION_KEYS));
      else liveLines.push(serializeSession(row, SESSION_KEYS));
    }
    onProgress?.((liveLines.length + deletedLines.length) / sessionCount);
  }

  const head = { format: BACKUP_FORMAT, version: BACKUP_VERSION, ...(await readHead(tx)) };
  const properties = [
    ...Object.entries(head).map(([key, value]) => `"${key}":${JSON.stringify(value)}`),
    `"sessions":[\n${liveLines.join(',\n')}\n]`,
    `"deletedSessions":[\n${deletedLines.join(',\n')}\n]`,
  ];
  return `{${properties.join(',\n')}}\n`;
}

/** Parsing drops each property that the format does not name, such as `syncOn` and `dirty`. */
async function readHead(tx: Transaction): Promise<object> {
  const settings = await readSettings(tx);
  const tagRows = await tx.orm.select().from(tags);
  return backupHeadSchema.parse({
    createdAt: tx.now,
    settings: { ...settings, updatedAt: await readSettingsStamp(tx) },
    deviceSettings: settings,
    tags: tagRows.filter((tag) => !tag.deleted),
    deletedTags: tagRows.filter((tag) => tag.deleted),
  });
}

function serializeSession(session: Session, keys: (keyof Session)[]): string {
  const entry: Record<string, unknown> = { id: session.id };
  for (const key of keys) {
    if (session[key] !== DEFAULT_BY_KEY[key]) entry[key] = session[key];
  }
  return JSON.stringify(entry);
}
