import { isWeekend } from 'date-fns/isWeekend';
import { startOfDay } from 'date-fns/startOfDay';

import { createUnpausedSpan, EMPTY_SESSION, type Session } from '@/features/sessions/session';
import { suggestTagColor, type Tag } from '@/features/tags/tag';
import type { Database } from '@/shared/database/database';
import { sessions, tags } from '@/shared/database/schema';
import { saveRecords } from '@/shared/database/syncedRecords';
import { HOUR_MS, MINUTE_MS, MINUTE_SEC } from '@/shared/time';

import { createSeededRandom, type SeededRandom } from './seededRandom';

const NOTES_BY_TAG_NAME = {
  Thesis: ['Chapter 3', 'Literature review', 'Figures and captions'],
  'Client work': ['Homepage layout', 'Invoices, March', 'Review call notes'],
  Reading: ['Two chapters', 'Paper on memory'],
};
const INSERT_BATCH_SIZE = 2000;

interface SampleHistoryOptions {
  /** The number of finished focus sessions. */
  sessionCount: number;
  seed: number;
}

interface SampleHistory {
  tags: Tag[];
  sessions: Session[];
}

/** Fills days backwards from `now` at one pace, so a larger history is longer, not denser. */
export function generateSampleHistory(
  { sessionCount, seed }: SampleHistoryOptions,
  now: number,
): SampleHistory {
  const random = createSeededRandom(seed);
  const sampleTags: Tag[] = [];
  for (const name of Object.keys(NOTES_BY_TAG_NAME)) {
    const fields = { archived: false, mergedIntoId: null, updatedAt: now, deleted: false };
    sampleTags.push({
      ...fields,
      id: random.createUuid(),
      name,
      color: suggestTagColor(sampleTags),
    });
  }

  const sampleSessions: Session[] = [];
  let dayStart = startOfDay(now).getTime();
  while (sampleSessions.length < sessionCount) {
    const daySessions = generateDay(random, dayStart, sampleTags);
    sampleSessions.push(...daySessions.filter((session) => session.updatedAt <= now));
    dayStart = startOfDay(dayStart - HOUR_MS).getTime();
  }
  return { tags: sampleTags, sessions: sampleSessions.slice(0, sessionCount) };
}

export async function seedSampleHistory(
  database: Database,
  options: SampleHistoryOptions,
): Promise<void> {
  await database.write(async (tx) => {
    const history = generateSampleHistory(options, tx.now);
    await saveRecords(tx, tags, history.tags);
    for (let index = 0; index < history.sessions.length; index += INSERT_BATCH_SIZE) {
      await saveRecords(tx, sessions, history.sessions.slice(index, index + INSERT_BATCH_SIZE));
    }
  });
}

function generateDay(random: SeededRandom, dayStart: number, sampleTags: Tag[]): Session[] {
  if (random.nextFraction() < 0.04) return [];
  const sessionCount = isWeekend(dayStart) ? random.nextInteger(3, 7) : random.nextInteger(6, 11);
  const daySessions: Session[] = [];
  let startedAt = dayStart + 8 * HOUR_MS + random.nextInteger(0, 80) * MINUTE_MS;
  for (let index = 0; index < sessionCount; index += 1) {
    const session = generateSession(random, startedAt, sampleTags);
    daySessions.push(session);
    const gapMin = index % 3 === 2 ? random.nextInteger(30, 130) : random.nextInteger(5, 12);
    startedAt += (session.plannedMin + gapMin) * MINUTE_MS;
  }
  return daySessions;
}

function generateSession(random: SeededRandom, startedAt: number, sampleTags: Tag[]): Session {
  const plannedMin = random.pickItem([25, 25, 25, 25, 30, 50]);
  const plannedSec = plannedMin * MINUTE_SEC;
  const isAbandoned = random.nextFraction() < (new Date(startedAt).getHours() < 12 ? 0.07 : 0.2);
  const actualSec = isAbandoned ? random.nextInteger(3 * MINUTE_SEC, plannedSec - 1) : plannedSec;
  const tag = random.nextFraction() < 0.08 ? null : random.pickItem(sampleTags);
  const notes = NOTES_BY_TAG_NAME[tag?.name as keyof typeof NOTES_BY_TAG_NAME];
  return {
    ...EMPTY_SESSION,
    ...createUnpausedSpan(startedAt, actualSec),
    id: random.createUuid(),
    updatedAt: startedAt + plannedMin * MINUTE_MS,
    status: isAbandoned ? 'abandoned' : 'completed',
    plannedMin,
    tagId: tag?.id ?? null,
    note: notes && random.nextFraction() < 0.25 ? random.pickItem(notes) : '',
    deviceId: 'sample-device',
  };
}
