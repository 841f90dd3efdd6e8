import type { sessions } from '@/shared/database/schema';
import type { SyncedRecord } from '@/shared/database/syncedRecords';
import type { Limit } from '@/shared/limits';
import { countCodePoints, removeNulCharacters, truncateCodePoints } from '@/shared/text';
import { SECOND_MS } from '@/shared/time';

export type Session = SyncedRecord<typeof sessions>;
export type Phase = Session['phase'];
/** The fields that lists and exports show. */
export type SessionSummary = Pick<
  Session,
  | 'id'
  | 'status'
  | 'startedAt'
  | 'endedAt'
  | 'plannedMin'
  | 'actualSec'
  | 'tagId'
  | 'note'
  | 'manual'
>;

/** In code points. */
export const MAX_NOTE_LENGTH = 200;
/** The length of a session that was entered by hand or imported. */
export const ENTRY_MIN_LIMIT: Limit = { min: 1, max: 720 };

export const EMPTY_SESSION: Omit<Session, 'id' | 'updatedAt'> = {
  deleted: false,
  phase: 'focus',
  status: 'abandoned',
  startedAt: 0,
  endedAt: null,
  plannedMin: 0,
  actualSec: 0,
  runningIntervals: [],
  tagId: null,
  note: '',
  manual: false,
  deviceId: '',
  phaseEndsAt: null,
  remainingSecWhenPaused: null,
  clockOffsetMs: 0,
  cycleIndex: 0,
  cycleCompleted: false,
  afterSessionId: null,
  nextSessionId: null,
};

export function createSessionTombstone(
  { id, nextSessionId }: Pick<Session, 'id' | 'nextSessionId'>,
  updatedAt: number,
): Session {
  return { ...EMPTY_SESSION, id, nextSessionId, updatedAt, deleted: true };
}

/** The time fields of a finished session that ran without a pause. */
export function createUnpausedSpan(
  startedAt: number,
  actualSec: number,
): Pick<Session, 'startedAt' | 'endedAt' | 'actualSec' | 'runningIntervals'> {
  return {
    startedAt,
    endedAt: startedAt + actualSec * SECOND_MS,
    actualSec,
    runningIntervals: [{ startedAt, durationSec: actualSec }],
  };
}

export function isFinished({ status }: Pick<Session, 'status'>): boolean {
  return status === 'completed' || status === 'abandoned';
}

export function isNoteWithinLimit(note: string): boolean {
  return countCodePoints(note) <= MAX_NOTE_LENGTH;
}

export function normalizeNote(note: string): string {
  return truncateCodePoints(removeNulCharacters(note).trim(), MAX_NOTE_LENGTH);
}

/** Includes pauses. */
export function getEndTime(session: Pick<Session, 'startedAt' | 'endedAt' | 'actualSec'>): number {
  return session.endedAt ?? session.startedAt + session.actualSec * SECOND_MS;
}
