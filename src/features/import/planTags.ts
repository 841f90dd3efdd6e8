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

const KEPT_END_LENGTH = 7;

/** `sessionCountByName` has every name in the file, with the number of new sessions that use it. */
export function planTags(
  sessionCountByName: Map<string, number>,
  existingTags: Pick<Tag, 'name'>[],
): TagPlan {
  const existingNameByKey = new Map(existingTags.map(({ name }) => [getTagNameKey(name), name]));
  const groupByKey = groupNames(sessionCountByName);
  const shortNameByKey = shortenNames(groupByKey);
  const plan: TagPlan = {
    storedNameByName: new Map(),
    newNames: [],
    shortenedNameCount: 0,
    untaggedSessionCount: 0,
  };

  const usedGroups = [...groupByKey]
    .filter(([, group]) => group.sessionCount > 0)
    .sort(([, first], [, second]) => second.sessionCount - first.sessionCount);
  for (const [key, { names, sessionCount }] of usedGroups) {
    const name = shortNameByKey.get(key) ?? names[0];
    const existingName = existingNameByKey.get(getTagNameKey(name));
    if (!existingName && existingTags.length + plan.newNames.length >= MAX_TAG_COUNT) {
      plan.untaggedSessionCount += sessionCount;
      continue;
    }
    if (!existingName) plan.newNames.push(name);
    if (shortNameByKey.has(key)) plan.shortenedNameCount += 1;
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

/** Gives each name over the limit a short one that no other name in the file has. */
function shortenNames(groupByKey: Map<string, NameGroup>): Map<string, string> {
  const takenKeys = new Set(groupByKey.keys());
  const lastNumberByKey = new Map<string, number>();
  const shortNameByKey = new Map<string, string>();
  // Sorted, so that the order of the rows does not decide which name gets which number.
  const longGroups = [...groupByKey]
    .filter(([, { names }]) => countCodePoints(names[0]) > MAX_TAG_NAME_LENGTH)
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1));

  for (const [key, { names }] of longGroups) {
    let shortName = abbreviateName(names[0], '');
    const unnumberedKey = getTagNameKey(shortName);
    let number = lastNumberByKey.get(unnumberedKey) ?? 1;
    while (takenKeys.has(getTagNameKey(shortName))) {
      number += 1;
      shortName = abbreviateName(names[0], ` ${number}`);
    }
    lastNumberByKey.set(unnumberedKey, number);
    takenKeys.add(getTagNameKey(shortName));
    shortNameByKey.set(key, shortName);
  }
  return shortNameByKey;
}

/** Keeps both ends, since similar names tend to differ at the end. */
function abbreviateName(name: string, suffix: string): string {
  const codePoints = Array.from(name);
  const startLength = MAX_TAG_NAME_LENGTH - KEPT_END_LENGTH - 1 - suffix.length;
  const start = codePoints.slice(0, startLength).join('').trimEnd();
  return `${start}…${codePoints.slice(-KEPT_END_LENGTH).join('').trimStart()}${suffix}`;
}
