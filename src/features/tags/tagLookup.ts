import { tags } from '@/shared/database/schema';
import type { Transaction } from '@/shared/database/transaction';

import type { Tag } from './tag';

/** Maps each id that a session may store to its live tag. A deleted tag's id has no entry. */
export type TagLookup = Record<string, Tag>;

export async function readTagLookup(tx: Transaction): Promise<TagLookup> {
  const rows = await tx.orm.select().from(tags);
  const rowById = new Map(rows.map((row) => [row.id, row]));
  const lookup: TagLookup = {};
  for (const row of rows) {
    let tag: Tag | undefined = row;
    // A merge always points at a smaller id, so this terminates whatever the rows hold.
    while (tag?.mergedIntoId && tag.mergedIntoId < tag.id) tag = rowById.get(tag.mergedIntoId);
    if (tag && !tag.deleted) lookup[row.id] = tag;
  }
  return lookup;
}

export function resolveTag(lookup: TagLookup, tagId: string | null): Tag | null {
  return tagId === null ? null : (lookup[tagId] ?? null);
}
