import { readSettings, updateSettings } from '@/features/preferences/settingsRepository';
import { MINUTE_MS } from '@/shared/time';
import { createManualClock, createTestDatabase } from '@test/database';
import { parseTimeOfDay } from '@test/testDate';

import { advanceTimer, readTimerState, runTimerCommand } from '../timerRepository';
import { getLockScreenContent } from './lockScreenContent';

/** Starts a 25-minute focus at 10:00. */
async function startFocus(settings = {}) {
  const clock = createManualClock(parseTimeOfDay('10:00'));
  const database = await createTestDatabase({ clock });
  await database.write(async (tx) => {
    await updateSettings(tx, settings);
    await runTimerCommand(tx, { type: 'start', phase: 'focus', tagId: null });
  });
  return {
    database,
    clock,
    runCommand(time, type) {
      clock.set(parseTimeOfDay(time));
      return database.write(async (tx) => {
        const { id, plannedMin } = (await readTimerState(tx)).session;
        await runTimerCommand(tx, { type, sessionId: id, plannedMin });
      });
    },
    readContent: (time) =>
      database.read(async (tx) =>
        getLockScreenContent(
          await readTimerState(tx),
          await readSettings(tx),
          parseTimeOfDay(time),
        ),
      ),
  };
}

test('a running focus counts down to its end and names what follows', async () => {
  const timer = await startFocus();

  expect(await timer.readContent('10:05')).toEqual({
    status: 'running',
    phase: 'focus',
    title: 'Focus',
    detail: 'Break starts at 10:25',
    startsAt: parseTimeOfDay('10:00'),
    endsAt: parseTimeOfDay('10:25'),
    finished: { title: 'Focus complete', detail: 'Break from 10:25 to 10:30' },
  });
});

test('without auto-advance no break is announced', async () => {
  const timer = await startFocus({ autoAdvance: false });

  expect(await timer.readContent('10:05')).toMatchObject({
    detail: 'Ends at 10:25',
    finished: { detail: 'Your break is ready' },
  });
});

test('a paused phase shows its remaining time however long the pause lasts', async () => {
  const timer = await startFocus();
  await timer.runCommand('10:15', 'pause');

  expect(await timer.readContent('18:00')).toMatchObject({
    status: 'paused',
    title: 'Focus paused',
    remainingLabel: '10:00',
    remainingRatio: 0.4,
  });
});

test('paused time does not count as progress', async () => {
  const timer = await startFocus();
  await timer.runCommand('10:15', 'pause');
  await timer.runCommand('11:15', 'resume');

  expect(await timer.readContent('11:15')).toMatchObject({
    startsAt: parseTimeOfDay('11:00'),
    endsAt: parseTimeOfDay('11:25'),
  });
});

test('an extension moves the end', async () => {
  const timer = await startFocus();
  await timer.runCommand('10:20', 'extend');

  expect(await timer.readContent('10:20')).toMatchObject({ endsAt: parseTimeOfDay('10:30') });
});

test('an ended focus gives way to its break, even before the completion is stored', async () => {
  const timer = await startFocus();

  expect(await timer.readContent('10:25')).toMatchObject({
    phase: 'break',
    endsAt: parseTimeOfDay('10:30'),
  });
});

test('nothing shows once every phase has ended', async () => {
  const timer = await startFocus();

  expect(await timer.readContent('10:30')).toBeNull();
});

test('the break at the end of a set is a long break', async () => {
  const timer = await startFocus({ autoStartFocus: true, longBreakOn: true, longBreakInterval: 2 });
  timer.clock.advance(56 * MINUTE_MS);
  await timer.database.write(advanceTimer);

  expect(await timer.readContent('10:56')).toMatchObject({ title: 'Long break' });
});

test('nothing shows when the setting is off', async () => {
  const timer = await startFocus({ lockScreenOn: false });

  expect(await timer.readContent('10:05')).toBeNull();
});
