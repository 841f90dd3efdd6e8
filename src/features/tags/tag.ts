import type { tags } from '@/shared/database/schema';
import type { SyncedRecord } from '@/shared/database/syncedRecords';
import { countCodePoints, removeNulCharacters } from '@/shared/text';

export type Tag = SyncedRecord<typeof tags>;

/** Totals of finished focus sessions. A tag without sessions has no entry. */
export type TagUsageById = Record<string, { sessionCount: number; focusSec: number }>;

export const MAX_TAG_COUNT = 50;
export const MAX_TAG_NAME_LENGTH = 20;

export const TAG_COLORS = [
  '#3B82F6',
  '#8B5CF6',
  '#0D9488',
  '#F59E0B',
  '#EC4899',
  '#65A30D',
  '#EF4444',
  '#06B6D4',
  '#A16207',
  '#64748B',
] as const;

export type TagNameError = 'empty' | 'tooLong' | 'duplicate';

export function normalizeTagName(name: string): string {
  return removeNulCharacters(name).trim().normalize('NFC');
}

/** Two names are the same tag when their keys are equal. */
export function getTagNameKey(name: string): string {
  return normalizeTagName(name).toLowerCase();
}

export function validateTagName(name: string, otherTags: Tag[]): TagNameError | null {
  const length = countCodePoints(normalizeTagName(name));
  if (length === 0) return 'empty';
  if (length > MAX_TAG_NAME_LENGTH) return 'tooLong';
  const key = getTagNameKey(name);
  return otherTags.some((tag) => getTagNameKey(tag.name) === key) ? 'duplicate' : null;
}

/** The first of the least used colours. */
export function suggestTagColor(existingTags: Pick<Tag, 'color'>[]): string {
  const countUses = (color: string): number =>
    existingTags.filter((tag) => tag.color === color).length;
  return TAG_COLORS.reduce((best, color) => (countUses(color) < countUses(best) ? color : best));
}

export function createTagTombstone(
  id: string,
  updatedAt: number,
  mergedIntoId: string | null,
): Tag {
  return { id, updatedAt, deleted: true, name: '', color: '', archived: false, mergedIntoId };
}
