import { inArray, isNull, notInArray, or, type SQL } from 'drizzle-orm';

import { sessions } from '@/shared/database/schema';

import { resolveTag, type TagLookup } from './tagLookup';

export type TagFilter = { kind: 'all' } | { kind: 'untagged' } | { kind: 'tag'; tagId: string };

export const ALL_TAGS: TagFilter = { kind: 'all' };

/** The condition on `sessions` for `filter`, following merged and deleted tags. */
export function buildTagCondition(filter: TagFilter, lookup: TagLookup): SQL | undefined {
  if (filter.kind === 'all') return undefined;
  const storedIds = Object.keys(lookup).filter((id) => matchesTagFilter(filter, lookup, id));
  if (filter.kind === 'tag') return inArray(sessions.tagId, storedIds);
  return or(isNull(sessions.tagId), notInArray(sessions.tagId, Object.keys(lookup)));
}

export function matchesTagFilter(
  filter: TagFilter,
  lookup: TagLookup,
  tagId: string | null,
): boolean {
  if (filter.kind === 'all') return true;
  const tag = resolveTag(lookup, tagId);
  return filter.kind === 'untagged' ? tag === null : tag?.id === filter.tagId;
}

/** Follows a merge of the filter's tag, and returns `ALL_TAGS` if it has been deleted. */
export function resolveTagFilter(filter: TagFilter, lookup: TagLookup): TagFilter {
  if (filter.kind !== 'tag') return filter;
  const tag = resolveTag(lookup, filter.tagId);
  return tag ? { kind: 'tag', tagId: tag.id } : ALL_TAGS;
}
