import { getTagNameKey, MAX_TAG_COUNT, MAX_TAG_NAME_LENGTH, type Tag } from '@/features/tags/tag';
import { countCodePoints } from '@/shared/text';

export interface TagPlan {
  /** The stored name for each name in the file. A name without room has no entry. */
  storedNameByName: Map<string, string>;
  /** The most used first. */
  newNames: string[];
  shortenedNameCount: number;
  /** Sessions whose tag does not fit under the tag limit. */
  untaggedSessionCount: number;
}

/** The spellings in a file of one tag name. */
interface NameGroup {
  names: [string, ...string[]];
  sessionCount: number;
}

const KEPT_END_LENGTH = 5;
/** The codes that three base-36 digits can hold. */
const CODE_COUNT = 36 ** 3;

/** `sessionCountByName` has each name that new sessions use. */
export function planTags(
  sessionCountByName: Map<string, number>,
  existingTags: Pick<Tag, 'name'>[],
): TagPlan {
  const existingNameByKey = new Map(existingTags.map(({ name }) => [getTagNameKey(name), name]));
  const groupByKey = groupNames(sessionCountByName);
  const usedKeys = new Set(groupByKey.keys());
  const plan: TagPlan = {
    storedNameByName: new Map(),
    newNames: [],
    shortenedNameCount: 0,
    untaggedSessionCount: 0,
  };

  const groups = [...groupByKey.values()].sort(
    (first, second) => second.sessionCount - first.sessionCount,
  );
  for (const { names, sessionCount } of groups) {
    const isLong = countCodePoints(names[0]) > MAX_TAG_NAME_LENGTH;
    const name = isLong ? shortenName(names[0], usedKeys) : names[0];
    const existingName = existingNameByKey.get(getTagNameKey(name));
    if (!existingName && existingTags.length + plan.newNames.length >= MAX_TAG_COUNT) {
      plan.untaggedSessionCount += sessionCount;
      continue;
    }
    if (!existingName) plan.newNames.push(name);
    if (isLong) plan.shortenedNameCount += 1;
    usedKeys.add(getTagNameKey(name));
    for (const spelling of names) plan.storedNameByName.set(spelling, existingName ?? name);
  }
  return plan;
}

function groupNames(sessionCountByName: Map<string, number>): Map<string, NameGroup> {
  const groupByKey = new Map<string, NameGroup>();
  for (const [name, sessionCount] of sessionCountByName) {
    const key = getTagNameKey(name);
    const group = groupByKey.get(key);
    if (group) {
      group.names.push(name);
      group.sessionCount += sessionCount;
    } else groupByKey.set(key, { names: [name], sessionCount });
  }
  return groupByKey;
}

/**
 * Keeps both ends and appends a code for the whole name. The code tells similar names apart and
 * finds the same tag again in a later import, on any device, so its formula must never change.
 */
function shortenName(name: string, usedKeys: Set<string>): string {
  const codePoints = Array.from(name);
  const end = codePoints.slice(-KEPT_END_LENGTH).join('').trimStart();
  for (let code = hashText(getTagNameKey(name)) % CODE_COUNT; ; code += 1) {
    const suffix = `…${end} ${code.toString(36).padStart(3, '0')}`;
    const start = codePoints.slice(0, MAX_TAG_NAME_LENGTH - countCodePoints(suffix)).join('');
    const shortName = start.trimEnd() + suffix;
    if (!usedKeys.has(getTagNameKey(shortName))) return shortName;
  }
}

/** 32-bit FNV-1a over UTF-16 code units. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}
