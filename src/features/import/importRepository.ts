import { and, eq, sql } from 'drizzle-orm';

import {
  createSessionTombstone,
  createUnpausedSpan,
  EMPTY_SESSION,
  type Session,
} from '@/features/sessions/session';
import { readSessionIndex } from '@/features/sessions/sessionIndex';
import { suggestTagColor } from '@/features/tags/tag';
import { readTagLookup, resolveTag } from '@/features/tags/tagLookup';
import { createTag, deleteTag, listTags } from '@/features/tags/tagRepository';
import { forEachChunk, type ProgressListener } from '@/shared/chunks';
import { sessions } from '@/shared/database/schema';
import { getUserStamp } from '@/shared/database/stamps';
import { saveRecords } from '@/shared/database/syncedRecords';
import type { Transaction, WriteTransaction } from '@/shared/database/transaction';

import type { IdentifiedSession, ParsedFile } from './parser/types';
import { planImport, type ImportPlan } from './planImport';

/** What an import stored. */
export interface ImportReceipt {
  source: string;
  sessionIds: string[];
  createdTagIds: string[];
}

export async function previewImport(tx: Transaction, file: ParsedFile): Promise<ImportPlan> {
  return planImport(file, await readSessionIndex(tx), await listTags(tx));
}

/** Plans again, since a sync may have stored sessions or tags after the preview. */
export async function commitImport(
  tx: WriteTransaction,
  file: ParsedFile,
  onProgress?: ProgressListener,
): Promise<ImportReceipt> {
  const storedSessions = await readSessionIndex(tx);
  const tags = await listTags(tx);
  const plan = await planImport(file, storedSessions, tags);

  const createdTagIds: string[] = [];
  for (const name of plan.tags.newNames) {
    const tag = await createTag(tx, { name, color: suggestTagColor(tags) });
    tags.push(tag);
    createdTagIds.push(tag.id);
  }
  const tagIdByName = new Map<string | undefined, string>(tags.map(({ name, id }) => [name, id]));

  const createRecord = (session: IdentifiedSession): Session => ({
    ...EMPTY_SESSION,
    ...createUnpausedSpan(session.startedAt, session.actualSec),
    id: session.id,
    // Later than the tombstone that an Undo left under this id.
    updatedAt: getUserStamp(tx, storedSessions.get(session.id)),
    endedAt: session.endedAt,
    status: session.status,
    plannedMin: session.plannedMin,
    tagId: tagIdByName.get(plan.tags.storedNameByName.get(session.tagName)) ?? null,
    note: session.note,
    deviceId: tx.deviceId,
  });
  await forEachChunk(
    plan.sessions,
    (chunk) => saveRecords(tx, sessions, chunk.map(createRecord)),
    onProgress,
  );
  return {
    source: file.source,
    sessionIds: plan.sessions.map((session) => session.id),
    createdTagIds,
  };
}

/** Deletes the imported sessions, and each tag that the import created and nothing else uses. */
export async function undoImport(
  tx: WriteTransaction,
  { sessionIds, createdTagIds }: ImportReceipt,
  onProgress?: ProgressListener,
): Promise<void> {
  await forEachChunk(sessionIds, (ids) => deleteSessions(tx, ids), onProgress);

  const lookup = await readTagLookup(tx);
  const rows = await tx.orm.selectDistinct({ tagId: sessions.tagId }).from(sessions);
  const usedTagIds = new Set(rows.map(({ tagId }) => resolveTag(lookup, tagId)?.id));
  for (const id of createdTagIds) {
    if (!usedTagIds.has(id)) await deleteTag(tx, id);
  }
}

async function deleteSessions(tx: WriteTransaction, ids: string[]): Promise<void> {
  const { id, updatedAt, nextSessionId, deleted } = sessions;
  const isListed = sql`${id} in (select value from json_each(${JSON.stringify(ids)}))`;
  const rows = await tx.orm
    .select({ id, updatedAt, nextSessionId })
    .from(sessions)
    .where(and(isListed, eq(deleted, false)));
  const tombstones = rows.map((row) => createSessionTombstone(row, getUserStamp(tx, row)));
  await saveRecords(tx, sessions, tombstones);
}
