import type { Session } from '@/features/sessions/session';
import { getDuplicateKey, readSessionIndex } from '@/features/sessions/sessionIndex';
import { getTagNameKey, MAX_TAG_COUNT, type Tag } from '@/features/tags/tag';
import { listActiveSessions } from '@/features/timer/timerRepository';
import { forEachChunk } from '@/shared/chunks';
import { tags } from '@/shared/database/schema';
import type { Transaction } from '@/shared/database/transaction';

import type { Backup } from './backupFormat';

/** Counts focus sessions only, as every screen does. */
export interface SessionCounts {
  added: number;
  updated: number;
  removed: number;
  /** The device has the same or a later version. */
  kept: number;
  /** Deleted on the device after the backup was made. */
  keptDeleted: number;
}

/** The records that a restore would write. */
export interface RestorePlan {
  sessions: Session[];
  sessionCounts: SessionCounts;
  tags: Tag[];
  /** Tags for which the tag limit leaves no room. */
  omittedTagCount: number;
}

export async function planRestore(tx: Transaction, backup: Backup): Promise<RestorePlan> {
  return {
    ...(await planSessions(tx, backup.sessions)),
    ...planTags(await tx.orm.select().from(tags), backup.tags),
  };
}

async function planSessions(
  tx: Transaction,
  records: Session[],
): Promise<Pick<RestorePlan, 'sessions' | 'sessionCounts'>> {
  const storedSessions = await readSessionIndex(tx);
  // A change to the predecessor of an automatically started phase would discard that phase.
  const timerIds = new Set(
    (await listActiveSessions(tx)).flatMap((session) => [session.id, session.afterSessionId]),
  );
  // A session that came in through a CSV import has another id than it has in the backup.
  const backupIds = new Set(records.map((record) => record.id));
  const importedKeys = new Set<string | null>();
  for (const [id, { duplicateKey }] of storedSessions) {
    if (!backupIds.has(id)) importedKeys.add(duplicateKey);
  }

  const sessions: Session[] = [];
  const sessionCounts: SessionCounts = {
    added: 0,
    updated: 0,
    removed: 0,
    kept: 0,
    keptDeleted: 0,
  };
  await forEachChunk(records, (chunk) => {
    for (const record of chunk) {
      const stored = storedSessions.get(record.id);
      const isFocus = record.phase === 'focus' && !record.deleted;
      const shouldWrite = stored
        ? record.updatedAt > stored.updatedAt && !timerIds.has(record.id)
        : !(isFocus && importedKeys.has(getDuplicateKey(record.startedAt, record.actualSec)));
      if (shouldWrite) sessions.push(record);

      if (isFocus && shouldWrite) sessionCounts[stored?.duplicateKey ? 'updated' : 'added'] += 1;
      else if (isFocus) sessionCounts[stored?.deleted ? 'keptDeleted' : 'kept'] += 1;
      else if (shouldWrite && stored?.duplicateKey) sessionCounts.removed += 1;
    }
  });
  return { sessions, sessionCounts };
}

/** The sessions of an omitted tag keep its id, so restoring again with room brings it back. */
function planTags(
  storedTags: Tag[],
  records: Tag[],
): Pick<RestorePlan, 'tags' | 'omittedTagCount'> {
  const tagById = new Map(storedTags.map((tag) => [tag.id, tag]));
  const newerTags = records.filter((tag) => tag.updatedAt > (tagById.get(tag.id)?.updatedAt ?? -1));
  const isAddition = (tag: Tag): boolean => !tag.deleted && tagById.get(tag.id)?.deleted !== false;
  const additions = newerTags.filter(isAddition);
  const changes = newerTags.filter((tag) => !isAddition(tag));
  for (const tag of changes) tagById.set(tag.id, tag);

  const liveTags = [...tagById.values()].filter((tag) => !tag.deleted);
  const nameKeys = new Set(liveTags.map((tag) => getTagNameKey(tag.name)));
  // Two devices that create tags offline can sync past the limit, and their backup must restore.
  const maxCount = Math.max(MAX_TAG_COUNT, records.filter((tag) => !tag.deleted).length);
  const acceptedAdditions: Tag[] = [];
  for (const tag of additions) {
    const key = getTagNameKey(tag.name);
    if (!nameKeys.has(key) && nameKeys.size >= maxCount) continue;
    nameKeys.add(key);
    acceptedAdditions.push(tag);
  }
  return {
    tags: [...changes, ...acceptedAdditions],
    omittedTagCount: additions.length - acceptedAdditions.length,
  };
}
