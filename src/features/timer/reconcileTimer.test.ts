import { DEFAULT_SYNCED_SETTINGS } from '@/features/preferences/settings';
import { createSessionTombstone } from '@/features/sessions/session';
import { sessions } from '@/shared/database/schema';
import { HOUR_MS, MINUTE_MS } from '@/shared/time';
import { createManualClock, createTestDatabase } from '@test/database';
import { insertSessions } from '@test/factories';

import { completePhase, createPhase } from './machine/phaseSequence';
import { pauseSession } from './machine/sessionTransitions';
import { reconcileTimer } from './reconcileTimer';
import { readTimerState } from './timerRepository';

const START_TIME = Date.parse('2026-03-04T10:00Z');
const SETTINGS = { ...DEFAULT_SYNCED_SETTINGS, autoStartFocus: true };

function buildRunningSession(id, startMin = 0) {
  const startedAt = START_TIME + startMin * MINUTE_MS;
  const position = { phase: 'focus', cycleIndex: 0, cycleCompleted: false };
  const origin = { id, startedAt, updatedAt: startedAt, clockOffsetMs: 0, deviceId: id };
  return createPhase(position, SETTINGS, { ...origin, tagId: null, afterSessionId: null });
}

function buildPausedVersion(session, minutes) {
  const now = session.startedAt + minutes * MINUTE_MS;
  return { ...pauseSession(session, { now, clockOffsetMs: 0 }), updatedAt: now };
}

async function reconcileRecords(records, nowMin = 120) {
  const clock = createManualClock(START_TIME + nowMin * MINUTE_MS);
  const database = await createTestDatabase({ clock });
  await insertSessions(database, records);
  await database.write(reconcileTimer);
  const rows = await database.read((tx) => tx.orm.select().from(sessions));
  return { database, rows, timer: await database.read(readTimerState) };
}

test('the latest active session is the timer, and the other is abandoned at its stamp', async () => {
  const { rows, timer } = await reconcileRecords([
    buildRunningSession('a'),
    buildRunningSession('b', 10),
  ]);

  expect(rows).toMatchObject([{ status: 'abandoned', actualSec: 600 }, { status: 'running' }]);
  expect(timer.record.sessionId).toBe('b');
});

test('the larger id wins equal stamps, and a loser under a minute is discarded', async () => {
  const { rows } = await reconcileRecords([buildRunningSession('b'), buildRunningSession('a')]);

  expect(rows).toMatchObject([{ status: 'running' }, { deleted: true }]);
});

test('a loser whose time had run out is completed', async () => {
  const { rows } = await reconcileRecords([buildRunningSession('a'), buildRunningSession('b', 30)]);

  expect(rows[0]).toMatchObject({ status: 'completed', endedAt: START_TIME + 25 * MINUTE_MS });
});

test("a winner's stamp in the future credits no time that has not passed", async () => {
  const winner = { ...buildRunningSession('b', 10), updatedAt: START_TIME + HOUR_MS };

  const { rows } = await reconcileRecords([buildRunningSession('a'), winner], 10);

  expect(rows[0]).toMatchObject({ status: 'abandoned', actualSec: 600 });
});

test('a second reconciliation writes nothing', async () => {
  const { database } = await reconcileRecords([
    buildRunningSession('a'),
    buildRunningSession('b', 10),
  ]);
  const listener = jest.fn();
  database.subscribe(listener);

  await database.write(reconcileTimer);

  expect(listener).not.toHaveBeenCalled();
});

describe('phases that started automatically', () => {
  const focus = buildRunningSession('a');
  const { completed: completedFocus, next: runningBreak } = completePhase(focus, SETTINGS);
  const { completed: completedBreak, next: nextFocus } = completePhase(runningBreak, SETTINGS);
  const editTime = START_TIME + HOUR_MS;

  async function listDeletedFlags(predecessor, phases = [completedBreak, nextFocus]) {
    const { rows } = await reconcileRecords([predecessor, ...phases]);
    return rows.slice(1).map((row) => row.deleted);
  }

  test('are all discarded when their focus was paused elsewhere', async () => {
    expect(await listDeletedFlags(buildPausedVersion(focus, 10))).toEqual([true, true]);
  });

  test('are discarded when their focus completed later, from another version', async () => {
    const resumed = { ...focus, updatedAt: START_TIME + 10 * MINUTE_MS };

    expect(await listDeletedFlags(completePhase(resumed, SETTINGS).completed)).toEqual([
      true,
      true,
    ]);
  });

  test('are kept while the completion of their focus has not arrived', async () => {
    expect(await listDeletedFlags(focus, [completedBreak])).toEqual([false]);
  });

  test('are kept when their focus is deleted afterwards', async () => {
    const tombstone = createSessionTombstone(completedFocus, editTime);

    expect(await listDeletedFlags(tombstone)).toEqual([false, false]);
  });

  test('are kept when their focus is edited on a device that started no break', async () => {
    const { completed } = completePhase(focus, { ...SETTINGS, autoAdvance: false });
    const edited = { ...completed, note: 'edited', updatedAt: editTime };

    expect(await listDeletedFlags(edited)).toEqual([false, false]);
  });

  test('are kept once a user has acted on them', async () => {
    const pausedBreak = { ...buildPausedVersion(runningBreak, 2), afterSessionId: null };

    expect(await listDeletedFlags(buildPausedVersion(focus, 10), [pausedBreak])).toEqual([false]);
  });
});
