import { parseTimeOfDay } from '@test/testDate';
import { createTimerDriver } from '@test/timerDriver';

const YEAR_MIN = 365 * 24 * 60;

async function listPhases(timer) {
  return (await timer.listSessions()).map(({ phase, plannedMin }) => `${phase} ${plannedMin}`);
}

describe('completion', () => {
  test('a focus killed at 10:05 and opened at 18:00 leaves one focus and one break', async () => {
    const timer = await createTimerDriver();
    await timer.press('start');
    timer.clock.set('2026-03-04T18:00');
    await timer.restart();

    expect(await timer.listSessions()).toMatchObject([
      { phase: 'focus', status: 'completed', endedAt: parseTimeOfDay('10:25'), actualSec: 1500 },
      { phase: 'break', status: 'completed', startedAt: parseTimeOfDay('10:25'), actualSec: 300 },
    ]);
  });

  test('concurrent completions record one session and one break', async () => {
    const timer = await createTimerDriver();
    await timer.press('start');
    timer.clock.advance(25 * 60_000);
    await Promise.all([timer.advance(), timer.advance(), timer.press('start')]);

    expect(await listPhases(timer)).toEqual(['focus 25', 'break 5']);
  });

  test('is stamped 2 ms after the previous write, however late it is noticed', async () => {
    const timer = await createTimerDriver({ autoAdvance: false });
    await timer.press('start');
    await timer.advanceMinutes(600);

    expect(await timer.listSessions()).toMatchObject([{ updatedAt: parseTimeOfDay('10:00') + 2 }]);
  });

  test('readies the break when auto-advance is off', async () => {
    const timer = await createTimerDriver({ autoAdvance: false });
    await timer.press('start');
    await timer.advanceMinutes(25);

    expect(await timer.readState()).toMatchObject({ session: null, position: { phase: 'break' } });
  });

  test('a break that was never started lapses at midnight', async () => {
    const timer = await createTimerDriver({ autoAdvance: false });
    await timer.press('start');
    await timer.advanceMinutes(14 * 60);

    expect((await timer.readState()).position).toMatchObject({ phase: 'focus', cycleIndex: 0 });
  });

  test('a focus that crosses midnight keeps its ready break', async () => {
    const timer = await createTimerDriver({ autoAdvance: false });
    timer.clock.set('2026-03-04T23:50');
    await timer.press('start');
    await timer.advanceMinutes(30);

    expect((await timer.readState()).position.phase).toBe('break');
  });

  test('advances the cycle', async () => {
    const timer = await createTimerDriver();
    await timer.press('start');
    await timer.advanceMinutes(30);

    expect((await timer.readState()).position.cycleIndex).toBe(1);
  });

  test('the cycle count starts again the next day', async () => {
    const timer = await createTimerDriver();
    await timer.press('start');
    await timer.advanceMinutes(24 * 60);

    expect((await timer.readState()).position.cycleIndex).toBe(0);
  });
});

describe('long breaks', () => {
  test.each([true, false])(
    'follow the last focus of a set (auto-advance %s)',
    async (autoAdvance) => {
      const timer = await createTimerDriver({
        longBreakOn: true,
        longBreakInterval: 2,
        autoAdvance,
      });
      for (let count = 0; count < 3; count++) {
        await timer.press('start');
        await timer.advanceMinutes(25);
        await timer.press('start');
        await timer.advanceMinutes(15);
      }

      const breaks = (await listPhases(timer)).filter((phase) => phase.startsWith('break'));
      expect(breaks).toEqual(['break 5', 'break 15', 'break 5']);
    },
  );

  test('do not follow a skipped focus', async () => {
    const timer = await createTimerDriver({ longBreakOn: true, longBreakInterval: 2 });
    await timer.press('start');
    await timer.advanceMinutes(30);
    await timer.press('start');
    await timer.press('skip');

    expect((await timer.readState()).session).toMatchObject({ phase: 'break', plannedMin: 5 });
  });
});

describe('starting focus automatically', () => {
  test('stops after four cycles', async () => {
    const timer = await createTimerDriver({ autoStartFocus: true });
    await timer.press('start');
    await timer.advanceMinutes(12 * 60);

    expect(await listPhases(timer)).toEqual(Array(4).fill(['focus 25', 'break 5']).flat());
  });

  test('stops after the long break', async () => {
    const settings = { autoStartFocus: true, longBreakOn: true, longBreakInterval: 2 };
    const timer = await createTimerDriver(settings);
    await timer.press('start');
    await timer.advanceMinutes(12 * 60);

    expect(await listPhases(timer)).toEqual(['focus 25', 'break 5', 'focus 25', 'break 15']);
  });

  test('carries the tag over', async () => {
    const timer = await createTimerDriver({ autoStartFocus: true });
    await timer.runCommand({ type: 'start', phase: 'focus', tagId: 'thesis' });
    await timer.advanceMinutes(31);

    expect((await timer.readState()).session).toMatchObject({ phase: 'focus', tagId: 'thesis' });
  });
});

describe('a clock set back a year', () => {
  test('keeps the remaining time within the planned length', async () => {
    const timer = await createTimerDriver();
    await timer.press('start');
    timer.clock.advance(-YEAR_MIN * 60_000);

    expect(await timer.readRemainingSec()).toBe(1500);
  });

  test('does not stop the countdown', async () => {
    const timer = await createTimerDriver();
    await timer.press('start');
    await timer.advanceMinutes(-YEAR_MIN);
    await timer.advanceMinutes(10);

    expect(await timer.readRemainingSec()).toBe(900);
  });

  test('during a pause does not end the session before its start', async () => {
    const timer = await createTimerDriver();
    await timer.press('start');
    await timer.advanceMinutes(10);
    await timer.press('pause');
    await timer.advanceMinutes(-YEAR_MIN);
    await timer.press('resume');
    await timer.advanceMinutes(15);

    const [focus] = await timer.listSessions();
    expect(focus.endedAt).toBe(parseTimeOfDay('10:25'));
  });
});
