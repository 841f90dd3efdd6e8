import { eq } from 'drizzle-orm';

import { tags } from '@/shared/database/schema';
import { getAutomaticStamp, getUserStamp } from '@/shared/database/stamps';
import { saveRecords } from '@/shared/database/syncedRecords';
import type { Transaction, WriteTransaction } from '@/shared/database/transaction';

import {
  createTagTombstone,
  getTagNameKey,
  MAX_TAG_COUNT,
  normalizeTagName,
  validateTagName,
  type Tag,
} from './tag';

/** Every tag that is not deleted, archived ones included, sorted by name. */
export async function listTags(tx: Transaction): Promise<Tag[]> {
  const rows = await tx.orm.select().from(tags).where(eq(tags.deleted, false));
  return rows.sort((first, second) => first.name.localeCompare(second.name));
}

export async function createTag(
  tx: WriteTransaction,
  { name, color }: Pick<Tag, 'name' | 'color'>,
): Promise<Tag> {
  const existingTags = await listTags(tx);
  if (existingTags.length >= MAX_TAG_COUNT) throw new Error(`Tag count is at ${MAX_TAG_COUNT}`);
  const tag: Tag = {
    id: tx.createId(),
    name: parseTagName(name, existingTags),
    color,
    archived: false,
    mergedIntoId: null,
    updatedAt: getUserStamp(tx),
    deleted: false,
  };
  await saveRecords(tx, tags, [tag]);
  return tag;
}

/** Does nothing when the tag has been deleted. */
export async function updateTag(
  tx: WriteTransaction,
  id: string,
  changes: Partial<Pick<Tag, 'name' | 'color' | 'archived'>>,
): Promise<void> {
  const existingTags = await listTags(tx);
  const tag = existingTags.find((candidate) => candidate.id === id);
  if (!tag) return;
  const otherTags = existingTags.filter((candidate) => candidate !== tag);
  const name = parseTagName(changes.name ?? tag.name, otherTags);
  await saveRecords(tx, tags, [{ ...tag, ...changes, name, updatedAt: getUserStamp(tx, tag) }]);
}

/** Rewrites no session: `readTagLookup` resolves the id of a deleted tag to no tag. */
export async function deleteTag(tx: WriteTransaction, id: string): Promise<void> {
  const tag = await tx.orm.select().from(tags).where(eq(tags.id, id)).get();
  if (!tag || tag.deleted) return;
  await saveRecords(tx, tags, [createTagTombstone(id, getUserStamp(tx, tag), null)]);
}

/** Merges tags that share a name, as after a pull or a restore, into the one with the smaller id. */
export async function mergeDuplicateTags(tx: WriteTransaction): Promise<void> {
  const liveTags = await tx.orm.select().from(tags).where(eq(tags.deleted, false)).orderBy(tags.id);
  const survivorIdByKey = new Map<string, string>();
  const tombstones: Tag[] = [];
  for (const tag of liveTags) {
    const key = getTagNameKey(tag.name);
    const survivorId = survivorIdByKey.get(key);
    if (survivorId) tombstones.push(createTagTombstone(tag.id, getAutomaticStamp(tag), survivorId));
    else survivorIdByKey.set(key, tag.id);
  }
  await saveRecords(tx, tags, tombstones);
}

function parseTagName(name: string, otherTags: Tag[]): string {
  const error = validateTagName(name, otherTags);
  if (error) throw new Error(`Invalid tag name: ${error}`);
  return normalizeTagName(name);
}
