import fc from 'fast-check';

import { MINUTE_MS } from '@/shared/time';
import { FakeNotifier } from '@test/fakeNotifier';
import { createTimerDriver } from '@test/timerDriver';

import { reconcileSchedule } from './notifications/notificationSchedule';

const OPTIONS = { seed: 20260304, numRuns: 15 };

const settingsChanges = fc.record(
  {
    focusMin: fc.integer({ min: 5, max: 60 }),
    breakMin: fc.integer({ min: 5, max: 60 }),
    autoAdvance: fc.boolean(),
    autoStartFocus: fc.boolean(),
    longBreakOn: fc.boolean(),
    longBreakInterval: fc.integer({ min: 2, max: 8 }),
    warningOn: fc.boolean(),
    warningLeadMin: fc.integer({ min: 1, max: 5 }),
    soundOn: fc.boolean(),
  },
  { requiredKeys: [] },
);
const control = fc.constantFrom('start', 'start', 'pause', 'resume', 'skip', 'stop', 'extend');
const elapsedMs = fc.oneof(fc.nat(90_000), fc.nat(40 * MINUTE_MS), fc.nat(600 * MINUTE_MS));
const steadyStep = fc.oneof(
  { weight: 5, arbitrary: fc.record({ control }) },
  { weight: 4, arbitrary: fc.record({ elapsedMs, isAwake: fc.boolean() }) },
  { weight: 1, arbitrary: fc.record({ settingsChanges }) },
  { weight: 1, arbitrary: fc.constant({ restarts: true }) },
  { weight: 1, arbitrary: fc.constant({ repeatsCommand: true }) },
);
const clockJump = fc.record({
  elapsedMs: fc.integer({ min: -400 * 24 * 60, max: 400 * 24 * 60 }).map((min) => min * MINUTE_MS),
  isAwake: fc.boolean(),
});
const anyStep = fc.oneof(
  { weight: 10, arbitrary: steadyStep },
  { weight: 1, arbitrary: clockJump },
);

/** Runs random steps and calls `verify` after each one in which the app was awake. */
function assertInvariant(step, verify) {
  const steps = fc.array(step, { minLength: 20, maxLength: 50 });
  const property = fc.asyncProperty(settingsChanges, steps, async (settings, stepList) => {
    const timer = await createTimerDriver(settings);
    const notifier = new FakeNotifier();
    jest.spyOn(Date, 'now').mockImplementation(timer.clock.now);
    let lastCommand = await timer.buildCommand('start');
    for (const current of stepList) {
      if (current.control) lastCommand = await timer.buildCommand(current.control);
      if (current.control || current.repeatsCommand) await timer.runCommand(lastCommand);
      if (current.settingsChanges) await timer.changeSettings(current.settingsChanges);
      if (current.restarts) await timer.restart();
      timer.clock.advance(current.elapsedMs ?? 0);
      if (current.isAwake === false) continue;
      await timer.advance();
      await verify(timer, notifier);
    }
  });
  return fc.assert(property, OPTIONS);
}

afterEach(() => jest.restoreAllMocks());

test('at most one session is active', () =>
  assertInvariant(anyStep, async (timer) => {
    const active = (await timer.listSessions()).filter((session) => session.endedAt === null);
    expect(active.length).toBeLessThanOrEqual(1);
  }));

test('actualSec is within the planned time and is the sum of the intervals', () =>
  assertInvariant(anyStep, async (timer) => {
    for (const { actualSec, plannedMin, runningIntervals } of await timer.listSessions()) {
      expect(actualSec).toBeGreaterThanOrEqual(0);
      expect(actualSec).toBeLessThanOrEqual(plannedMin * 60);
      expect(runningIntervals.reduce((sum, { durationSec }) => sum + durationSec, 0)).toBe(
        actualSec,
      );
    }
  }));

test('no completion starts two phases, whatever the clock does', () =>
  assertInvariant(anyStep, async (timer) => {
    const predecessorIds = (await timer.listSessions()).flatMap((row) => row.afterSessionId ?? []);
    expect(new Set(predecessorIds).size).toBe(predecessorIds.length);
  }));

test('no moment is recorded in two sessions under a steady clock', () =>
  assertInvariant(steadyStep, async (timer) => {
    const intervals = (await timer.listSessions()).flatMap((session) => session.runningIntervals);
    let previousEnd = 0;
    for (const { startedAt, durationSec } of intervals) {
      expect(startedAt).toBeGreaterThanOrEqual(previousEnd);
      previousEnd = startedAt + durationSec * 1000;
    }
    expect(previousEnd).toBeLessThanOrEqual(timer.clock.now());
  }));

test('the pending notifications are those that the state implies', () =>
  assertInvariant(anyStep, async (timer, notifier) => {
    const now = timer.clock.now();
    const schedule = await timer.readSchedule();
    await reconcileSchedule(notifier, schedule, now);
    const isPending = ({ fireAt }) => fireAt >= now + 2000;
    expect(notifier.scheduled.filter(isPending)).toEqual(schedule.filter(isPending));
  }));

test('the first completion notification is due when the countdown reaches zero', () =>
  assertInvariant(anyStep, async (timer) => {
    const { session } = await timer.readState();
    const completion = (await timer.readSchedule()).find(({ kind }) => kind === 'completion');
    const dueInSec = completion ? Math.ceil((completion.fireAt - timer.clock.now()) / 1000) : null;
    expect(dueInSec).toBe(session?.status === 'running' ? await timer.readRemainingSec() : null);
  }));
