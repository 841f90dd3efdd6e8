import { parseTimeOfDay } from '@test/testDate';
import { createTimerDriver } from '@test/timerDriver';

describe('pause', () => {
  test('paused time counts toward no interval', async () => {
    const timer = await createTimerDriver();
    timer.clock.set('2026-03-04T14:00');
    await timer.press('start');
    await timer.advanceMinutes(10);
    await timer.press('pause');
    timer.clock.set('2026-03-04T17:00');
    await timer.press('resume');
    await timer.advanceMinutes(15);

    const [focus] = await timer.listSessions();
    expect(focus).toMatchObject({
      actualSec: 1500,
      runningIntervals: [
        { startedAt: parseTimeOfDay('14:00'), durationSec: 600 },
        { startedAt: parseTimeOfDay('17:00'), durationSec: 900 },
      ],
    });
  });

  test('a session paused overnight keeps its start day', async () => {
    const timer = await createTimerDriver();
    await timer.press('start');
    await timer.advanceMinutes(10);
    await timer.press('pause');
    await timer.advanceMinutes(22 * 60);
    await timer.press('resume');
    await timer.advanceMinutes(15);

    const [focus] = await timer.listSessions();
    expect(focus).toMatchObject({ status: 'completed', startedAt: parseTimeOfDay('10:00') });
  });

  test('intervals past the hundredth merge into the last', async () => {
    const timer = await createTimerDriver();
    await timer.press('start');
    for (let count = 0; count < 103; count++) {
      timer.clock.advance(2000);
      await timer.press('pause');
      await timer.press('resume');
    }

    const [focus] = await timer.listSessions();
    expect(focus.runningIntervals.map((interval) => interval.durationSec)).toEqual([
      ...Array(99).fill(2),
      8,
    ]);
  });
});

describe('stop', () => {
  test('records a focus of 60 seconds as abandoned', async () => {
    const timer = await createTimerDriver();
    await timer.press('start');
    await timer.advanceMinutes(1);
    await timer.press('stop');

    expect(await timer.listSessions()).toMatchObject([{ status: 'abandoned', actualSec: 60 }]);
  });

  test('leaves only a tombstone without content for a focus of 59 seconds', async () => {
    const timer = await createTimerDriver();
    await timer.runCommand({ type: 'start', phase: 'focus', tagId: 'tag' });
    timer.clock.advance(59_000);
    await timer.press('stop');

    expect(await timer.listRows()).toMatchObject([{ deleted: true, tagId: null, startedAt: 0 }]);
  });

  test('returns to an idle focus from a break', async () => {
    const timer = await createTimerDriver();
    await timer.press('start');
    await timer.advanceMinutes(26);
    await timer.press('stop');

    expect(await timer.readState()).toMatchObject({ session: null, position: { phase: 'focus' } });
  });

  test('loses to a completion that was already due', async () => {
    const timer = await createTimerDriver();
    await timer.press('start');
    const stop = await timer.buildCommand('stop');
    timer.clock.advance(25 * 60_000);
    await timer.runCommand(stop);

    expect(await timer.listSessions()).toMatchObject([
      { status: 'completed' },
      { status: 'running' },
    ]);
  });
});

describe('skip', () => {
  test('abandons a focus and starts the break', async () => {
    const timer = await createTimerDriver();
    await timer.press('start');
    await timer.advanceMinutes(10);
    await timer.press('skip');

    expect(await timer.listSessions()).toMatchObject([
      { phase: 'focus', status: 'abandoned', actualSec: 600 },
      { phase: 'break', status: 'running' },
    ]);
  });

  test('readies the break when auto-advance is off', async () => {
    const timer = await createTimerDriver({ autoAdvance: false });
    await timer.press('start');
    await timer.press('skip');

    expect(await timer.readState()).toMatchObject({ session: null, position: { phase: 'break' } });
  });

  test.each([true, false])(
    'readies the focus from a break (auto-advance %s)',
    async (autoAdvance) => {
      const timer = await createTimerDriver({ autoAdvance, autoStartFocus: true });
      await timer.press('start');
      await timer.advanceMinutes(25);
      await timer.press('skip');

      expect(await timer.readState()).toMatchObject({
        session: null,
        position: { phase: 'focus' },
      });
    },
  );

  test('does not advance the cycle', async () => {
    const timer = await createTimerDriver();
    await timer.press('start');
    await timer.advanceMinutes(10);
    await timer.press('skip');
    await timer.advanceMinutes(5);

    expect((await timer.readState()).position.cycleIndex).toBe(0);
  });
});

describe('extend', () => {
  test('keeps one session with five more minutes', async () => {
    const timer = await createTimerDriver({ autoAdvance: false });
    await timer.press('start');
    await timer.advanceMinutes(20);
    await timer.press('extend');
    await timer.advanceMinutes(10);

    expect(await timer.listSessions()).toMatchObject([
      { status: 'completed', plannedMin: 30, actualSec: 1800, endedAt: parseTimeOfDay('10:30') },
    ]);
  });

  test('adds to the remaining time of a paused phase', async () => {
    const timer = await createTimerDriver();
    await timer.press('start');
    await timer.advanceMinutes(20);
    await timer.press('pause');
    await timer.press('extend');

    expect(await timer.readRemainingSec()).toBe(600);
  });

  test('stops at 60 minutes', async () => {
    const timer = await createTimerDriver({ focusMin: 58 });
    await timer.press('start');
    await timer.press('extend');
    await timer.press('extend');

    expect(await timer.readRemainingSec()).toBe(3600);
  });
});

test('a repeated start creates one session', async () => {
  const timer = await createTimerDriver();
  const start = await timer.buildCommand('start');
  await Promise.all([timer.runCommand(start), timer.runCommand(start)]);

  expect(await timer.listRows()).toHaveLength(1);
});

test.each(['pause', 'stop', 'skip', 'extend'])('a repeated %s does nothing', async (control) => {
  const timer = await createTimerDriver();
  await timer.press('start');
  await timer.advanceMinutes(2);
  const command = await timer.buildCommand(control);
  await timer.runCommand(command);

  expect(await timer.runCommand(command)).toBeNull();
});

test('a new focus length applies from the next phase', async () => {
  const timer = await createTimerDriver();
  await timer.press('start');
  await timer.changeSettings({ focusMin: 5 });
  await timer.advanceMinutes(30);
  await timer.press('start');

  expect((await timer.listSessions()).map((session) => session.plannedMin)).toEqual([25, 5, 5]);
});
