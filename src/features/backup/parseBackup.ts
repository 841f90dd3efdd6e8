import * as z from 'zod/mini';

import { createSessionTombstone, isFinished, type Session } from '@/features/sessions/session';
import { createTagTombstone } from '@/features/tags/tag';
import { forEachChunk, scaleProgress, type ProgressListener } from '@/shared/chunks';
import { BACKUP_FORMAT, hasBackupSignature } from '@/shared/files/backupSignature';
import { decodeUtf8 } from '@/shared/files/decodeUtf8';
import { RefusedFileError } from '@/shared/files/RefusedFileError';
import type { PickedFile } from '@/shared/services/files';

import {
  BACKUP_VERSION,
  backupHeadSchema,
  deletedSessionEntrySchema,
  MAX_BACKUP_BYTES,
  SESSION_DEFAULTS,
  sessionEntrySchema,
  type Backup,
} from './backupFormat';
import { strings } from './strings';

const { refusals } = strings;

const versionSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().check(z.gte(1)),
});
const entryListSchema = z.custom<object[]>(Array.isArray);
const sessionListsSchema = z.object({
  sessions: entryListSchema,
  deletedSessions: entryListSchema,
});

/** Validates every record of `file`, or throws `RefusedFileError`. Stores nothing. */
export async function parseBackup(
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<Backup> {
  const json = await readJson(file, scaleProgress(onProgress, 0, 0.4));
  if (validateValue(versionSchema, json).version > BACKUP_VERSION) {
    throw new RefusedFileError(refusals.newerVersion);
  }
  const { tags, deletedTags, ...head } = validateValue(backupHeadSchema, json);
  const lists = validateValue(sessionListsSchema, json);

  const sessions: Session[] = [];
  const addSessions = (entries: object[], startIndex: number): void =>
    entries.forEach((entry, index) => {
      const path = ['sessions', startIndex + index];
      const session = validateValue(sessionEntrySchema, { ...SESSION_DEFAULTS, ...entry }, path);
      if (isFinished(session)) sessions.push({ ...session, deleted: false });
    });
  const addTombstones = (entries: object[], startIndex: number): void =>
    entries.forEach((entry, index) => {
      const path = ['deletedSessions', startIndex + index];
      const tombstone = validateValue(
        deletedSessionEntrySchema,
        { ...SESSION_DEFAULTS, ...entry },
        path,
      );
      sessions.push(createSessionTombstone(tombstone, tombstone.updatedAt));
    });
  await forEachChunk(lists.sessions, addSessions, scaleProgress(onProgress, 0.4, 0.95));
  await forEachChunk(lists.deletedSessions, addTombstones, scaleProgress(onProgress, 0.95, 1));

  return {
    ...head,
    sessions,
    tags: [
      ...tags.map((tag) => ({ ...tag, deleted: false, mergedIntoId: null })),
      ...deletedTags.map((tag) => createTagTombstone(tag.id, tag.updatedAt, tag.mergedIntoId)),
    ],
  };
}

async function readJson(file: PickedFile, onProgress: ProgressListener): Promise<unknown> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) throw new RefusedFileError(refusals.tooLarge);
  const text = await decodeUtf8(await file.readBytes(), onProgress);
  if (text === null || !hasBackupSignature(text)) {
    if (isCsvFile(file.name, text ?? ''))
      throw new RefusedFileError(refusals.csv, { isForOtherScreen: true });
    throw new RefusedFileError(text === null ? refusals.notUtf8 : refusals.notBackup);
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new RefusedFileError(refusals.truncated);
  }
}

function isCsvFile(fileName: string, text: string): boolean {
  const [firstLine = ''] = text.slice(0, 1000).split('\n');
  const isHeader = !/^\s*[{[]/.test(firstLine) && firstLine.split(/[,;\t]/).length > 2;
  return isHeader || /\.[ct]sv$/i.test(fileName);
}

function validateValue<Value>(
  schema: z.ZodMiniType<Value>,
  input: unknown,
  path: PropertyKey[] = [],
): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fullPath = [...path, ...(result.error.issues[0]?.path ?? [])];
  throw new RefusedFileError(refusals.invalidValue(z.core.toDotPath(fullPath)));
}
