import { findSession, updateSession } from '@/features/sessions/sessionRepository';
import { HOUR_MS } from '@/shared/time';
import { createTestDatabase } from '@test/database';
import { buildSession, insertSessions } from '@test/factories';

import { findOverlappingSession, saveSessionEdit } from './entryRepository';
import {
  getEntryValues,
  getSessionChanges,
  isEndInFuture,
  parseMinutes,
  resolveTiming,
} from './entryRules';

const pausedSession = buildSession('2026-03-03T14:00:20', 12.5, {
  status: 'abandoned',
  plannedMin: 25,
  endedAt: Date.parse('2026-03-03T17:02:30'),
  runningIntervals: [
    { startedAt: Date.parse('2026-03-03T14:00:20'), durationSec: 600 },
    { startedAt: Date.parse('2026-03-03T17:00'), durationSec: 150 },
  ],
});

function getChanges(session, edits) {
  return getSessionChanges(session, { ...getEntryValues(session), ...edits });
}

test.each([
  ['1', 1],
  [' 720 ', 720],
  ['0', null],
  ['721', null],
  ['', null],
  ['2.5', null],
  ['1e2', null],
  ['-5', null],
])('the minutes %p parse as %p', (text, expectedMinutes) => {
  expect(parseMinutes(text)).toBe(expectedMinutes);
});

test('an entry may end now but no later', () => {
  const values = { startedAt: Date.parse('2026-03-04T09:35'), minutes: '25' };
  expect(isEndInFuture(values, Date.parse('2026-03-04T10:00'))).toBe(false);
  expect(isEndInFuture(values, Date.parse('2026-03-04T09:59:59'))).toBe(true);
});

describe('editing', () => {
  test('a note changes nothing else', () => {
    expect(getChanges(pausedSession, { note: 'Draft' })).toEqual({ note: 'Draft' });
  });

  test('the start moves the session with its seconds and pauses', () => {
    expect(getChanges(pausedSession, { startedAt: Date.parse('2026-03-03T15:00') })).toMatchObject({
      startedAt: pausedSession.startedAt + HOUR_MS,
      endedAt: pausedSession.endedAt + HOUR_MS,
      actualSec: 750,
      runningIntervals: [
        { startedAt: Date.parse('2026-03-03T15:00:20'), durationSec: 600 },
        { startedAt: Date.parse('2026-03-03T18:00'), durationSec: 150 },
      ],
    });
  });

  test('the minutes leaves one interval of that length', () => {
    expect(getChanges(pausedSession, { minutes: '20' })).toMatchObject({
      actualSec: 1200,
      runningIntervals: [{ durationSec: 1200 }],
    });
  });

  test.each([
    ['abandoned', '20', 25],
    ['abandoned', '40', 40],
    ['completed', '20', 20],
  ])('a 25-minute %s session to %s minutes plans %i', (status, minutes, expectedPlannedMin) => {
    const changes = getChanges({ ...pausedSession, status }, { minutes });
    expect(changes.plannedMin).toBe(expectedPlannedMin);
  });

  test('is allowed for a session that a clock change left in the future', () => {
    const now = Date.parse('2025-01-01T00:00');
    expect(isEndInFuture(getEntryValues(pausedSession), now, pausedSession)).toBe(false);
  });

  test('keeps a field that another device changed meanwhile', async () => {
    const database = await createTestDatabase();
    await insertSessions(database, [pausedSession]);
    await database.write((tx) => updateSession(tx, pausedSession.id, { tagId: 'remote' }));
    const values = { ...getEntryValues(pausedSession), note: 'Draft' };
    await database.write((tx) => saveSessionEdit(tx, { session: pausedSession, values }));
    const stored = await database.read((tx) => findSession(tx, pausedSession.id));
    expect(stored).toMatchObject({ tagId: 'remote', note: 'Draft' });
  });
});

describe('overlap', () => {
  async function findOverlap(session, start, ignoredId) {
    const database = await createTestDatabase();
    await insertSessions(database, [session]);
    const timing = resolveTiming({ startedAt: Date.parse(start), minutes: '25' });
    return database.read((tx) => findOverlappingSession(tx, timing, ignoredId));
  }

  test('is found in a later interval of a paused session', async () => {
    expect(await findOverlap(pausedSession, '2026-03-03T16:50')).toMatchObject({
      id: pausedSession.id,
    });
  });

  test('is found with the running session', async () => {
    const running = buildSession('2026-03-04T09:50', 0, { status: 'running', endedAt: null });
    expect(await findOverlap(running, '2026-03-04T09:35')).toMatchObject({ id: running.id });
  });

  test('excludes a pause', async () => {
    expect(await findOverlap(pausedSession, '2026-03-03T15:00')).toBeNull();
  });

  test('excludes a few seconds in common', async () => {
    expect(await findOverlap(pausedSession, '2026-03-03T14:10')).toBeNull();
  });

  test('excludes the session being edited', async () => {
    expect(await findOverlap(pausedSession, '2026-03-03T14:00', pausedSession.id)).toBeNull();
  });
});
