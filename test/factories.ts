import { randomUUID } from 'node:crypto';

import { createUnpausedSpan, EMPTY_SESSION, type Session } from '@/features/sessions/session';
import { TAG_COLORS, type Tag } from '@/features/tags/tag';
import type { Database } from '@/shared/database/database';
import { sessions, tags } from '@/shared/database/schema';
import { saveRecords } from '@/shared/database/syncedRecords';

/** A completed focus session. A string `start` without an offset is a local time. */
export function buildSession(
  start: number | string,
  minutes = 25,
  overrides: Partial<Session> = {},
): Session {
  const startedAt = new Date(start).getTime();
  return {
    ...EMPTY_SESSION,
    ...createUnpausedSpan(startedAt, Math.round(minutes * 60)),
    id: randomUUID(),
    updatedAt: startedAt,
    status: 'completed',
    plannedMin: Math.ceil(minutes),
    deviceId: 'test-device',
    ...overrides,
  };
}

/** `sessionCount` sessions that differ only in their ids. */
export function buildSessions(sessionCount: number, overrides: Partial<Session> = {}): Session[] {
  return Array.from({ length: sessionCount }, () =>
    buildSession('2026-03-01T08:00', 25, overrides),
  );
}

/** One session a day from 1 January 2026. */
export function buildDailySessions(dayCount: number): Session[] {
  return Array.from({ length: dayCount }, (_, index) => buildSession(Date.UTC(2026, 0, index + 1)));
}

export function buildTag(name: string, overrides: Partial<Tag> = {}): Tag {
  return {
    id: randomUUID(),
    name,
    color: TAG_COLORS[0],
    archived: false,
    mergedIntoId: null,
    updatedAt: 1,
    deleted: false,
    ...overrides,
  };
}

export async function insertSessions(database: Database, records: Session[]): Promise<void> {
  await database.write((tx) => saveRecords(tx, sessions, records));
}

export async function insertTags(database: Database, records: Tag[]): Promise<void> {
  await database.write((tx) => saveRecords(tx, tags, records));
}
