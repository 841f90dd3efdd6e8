import { getDuplicateKey, type IndexedSession } from '@/features/sessions/sessionIndex';
import type { Tag } from '@/features/tags/tag';
import { forEachChunk } from '@/shared/chunks';

import type { IdentifiedSession, ParsedFile } from './parser/types';
import { planTags, type TagPlan } from './planTags';

/** What importing a file would store. */
export interface ImportPlan {
  sessions: IdentifiedSession[];
  tags: TagPlan;
  focusSec: number;
  firstStartedAt: number;
  lastStartedAt: number;
  duplicateCount: number;
  shortenedNoteCount: number;
  repeatedHourCount: number;
}

export async function planImport(
  file: ParsedFile,
  storedSessions: Map<string, IndexedSession>,
  existingTags: Tag[],
): Promise<ImportPlan> {
  const storedKeys = new Set<string | null>();
  for (const { duplicateKey } of storedSessions.values()) storedKeys.add(duplicateKey);

  function isDuplicate({ id, startedAt, actualSec, repeatShiftMs }: IdentifiedSession): boolean {
    return (
      // The id finds a session from an earlier import whose start or length was edited since.
      storedSessions.get(id)?.deleted === false ||
      storedKeys.has(getDuplicateKey(startedAt, actualSec)) ||
      (repeatShiftMs > 0 && storedKeys.has(getDuplicateKey(startedAt + repeatShiftMs, actualSec)))
    );
  }

  const sessionCountByName = new Map<string, number>();
  const plan: Omit<ImportPlan, 'tags'> = {
    sessions: [],
    focusSec: 0,
    firstStartedAt: Infinity,
    lastStartedAt: -Infinity,
    duplicateCount: 0,
    shortenedNoteCount: 0,
    repeatedHourCount: 0,
  };
  await forEachChunk(file.sessions, (chunk) => {
    for (const session of chunk) {
      const { tagName, startedAt } = session;
      if (isDuplicate(session)) {
        plan.duplicateCount += 1;
        continue;
      }
      if (tagName) sessionCountByName.set(tagName, (sessionCountByName.get(tagName) ?? 0) + 1);
      plan.sessions.push(session);
      plan.focusSec += session.actualSec;
      plan.firstStartedAt = Math.min(plan.firstStartedAt, startedAt);
      plan.lastStartedAt = Math.max(plan.lastStartedAt, startedAt);
      if (session.isNoteShortened) plan.shortenedNoteCount += 1;
      if (session.isInRepeatedHour) plan.repeatedHourCount += 1;
    }
  });
  return { ...plan, tags: planTags(sessionCountByName, existingTags) };
}
