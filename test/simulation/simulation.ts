import { advanceTimer } from '@/features/timer/timerRepository';
import { eraseDatabase } from '@/shared/database/eraseDatabase';
import { migrate } from '@/shared/database/migrate';
import type { SqlConnection } from '@/shared/services/sqlConnection';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/shared/time';

import { countRowWrites } from '../syncServices';
import { createCachingConnection } from './cachingConnection';
import { findViolations, type Violation } from './invariants';
import * as actions from './userActions';
import { World, type Device } from './world';

const DEVICE_COUNT = 3;
const STEP_COUNT = 30;
/** A change reaches every device in two rounds, and so does each correction that it causes. */
const MAX_SETTLING_ROUNDS = 10;
const INTERLEAVE_RATE = 0.03;
/** Above the error of a measured clock offset, so that stamps order the actions as they happened. */
const MIN_STEP_MS = 2 * SECOND_MS;
/** A request that is interleaved with a step lasts too long to serve as a clock sample. */
const MIN_INTERLEAVED_STEP_MS = 21 * SECOND_MS;
const MAX_STEPS_MS = [10 * SECOND_MS, MINUTE_MS, 3 * MINUTE_MS, 12 * MINUTE_MS, 45 * MINUTE_MS];
const CLOCK_CHANGES_MS = [-HOUR_MS, -3 * MINUTE_MS, 3 * MINUTE_MS, HOUR_MS];

/** Returns a description for the trace. */
type Step = (device: Device, world: World) => Promise<string>;

/** A device does nothing between its steps, as if asleep. This is what it does on waking. */
const wakeDevice: Step = async (device, { log }) => {
  const completions = await device.database.write(advanceTimer);
  log.completions.push(...completions);
  return `wake ${completions.map(({ id, nextSessionId }) => `${id}>${nextSessionId}`).join(' ')}`;
};

const syncDevice: Step = async (device, world) => {
  if (device.isBusy) return 'busy';
  const wake = world.random.nextFraction() < 0.7 ? await wakeDevice(device, world) : '';
  return `${wake} sync ${(await device.synchronize()) ? 'done' : 'interrupted'}`;
};

const resetSync: Step = async (device) =>
  device.isBusy ? 'busy' : `reset ${(await device.reset()) ? 'done' : 'interrupted'}`;

const restartDevice: Step = async (device, { random }) => {
  if (device.isBusy) return 'busy';
  const signsOut = random.nextFraction() < 0.2;
  if (signsOut) await device.signOutAndIn();
  else device.restart();
  return signsOut ? 'sign out and in' : 'restart';
};

const changeClock: Step = async (device, { random }) => {
  const changeMs = random.pickItem(CLOCK_CHANGES_MS);
  device.skewMs += changeMs;
  return `change clock by ${changeMs} ms`;
};

/** Half of the actions sync at once; the rest happen offline. */
function createUserStep(action: actions.UserAction): Step {
  return async (device, world) => {
    const wake = await wakeDevice(device, world);
    const description = await device.database.write((tx) => action(tx, world));
    world.log.trace.push(`  ${device.name} ${wake} ${description}`);
    return world.random.nextFraction() < 0.5 ? syncDevice(device, world) : 'offline';
  };
}

const WEIGHTED_STEPS: [Step, number][] = [
  [createUserStep(actions.runCommand), 28],
  [createUserStep(actions.changeSession), 9],
  [createUserStep(actions.addEntry), 2],
  [createUserStep(actions.tagActiveSession), 2],
  [createUserStep(actions.changeTag), 6],
  [createUserStep(actions.changeSettings), 6],
  [syncDevice, 32],
  [wakeDevice, 9],
  [restartDevice, 4],
  [resetSync, 2],
];
const STEPS = WEIGHTED_STEPS.flatMap(([step, weight]) => Array<Step>(weight).fill(step));
const STEPS_WITH_CLOCK_CHANGES = [...STEPS, ...Array<Step>(3).fill(changeClock)];

export interface ScheduleOptions {
  seed: number;
  /** Changes device clocks during the schedule, in addition to their constant skew. */
  changesClocks: boolean;
}

export interface ScheduleResult {
  violations: Violation[];
  trace: string[];
}

/** Returns a function that runs one schedule at a time, reusing its databases. */
export async function createSimulator(): Promise<
  (options: ScheduleOptions) => Promise<ScheduleResult>
> {
  const connections: SqlConnection[] = [];
  while (connections.length < DEVICE_COUNT) connections.push(await createCachingConnection());
  for (const connection of connections) await migrate(connection);

  return async ({ seed, changesClocks }) => {
    const world = new World(seed, connections);
    for (const device of world.devices) await eraseDatabase(device.database);
    const violations = await runSchedule(world, changesClocks ? STEPS_WITH_CLOCK_CHANGES : STEPS);
    return { violations, trace: world.log.trace };
  };
}

async function runSchedule(world: World, steps: Step[]): Promise<Violation[]> {
  const { random, clock, log } = world;
  async function runStep(minDelayMs: number): Promise<void> {
    clock.advance(minDelayMs + random.nextInteger(0, random.pickItem(MAX_STEPS_MS)));
    const device = random.pickItem(world.devices);
    log.trace.push(new Date(clock.now()).toISOString());
    const description = await random.pickItem(steps)(device, world);
    log.trace.push(`  ${device.name} ${description}`);
  }

  world.lossRate = random.pickItem([0, 0.03, 0.15]);
  world.interleave = async () => {
    if (random.nextFraction() < INTERLEAVE_RATE) await runStep(MIN_INTERLEAVED_STEP_MS);
  };
  for (let index = 0; index < STEP_COUNT; index += 1) await runStep(MIN_STEP_MS);

  world.lossRate = 0;
  world.interleave = async () => {};
  if (await settleDevices(world)) return findViolations(world);
  return [{ invariant: 'writesStop', detail: `${MAX_SETTLING_ROUNDS} rounds` }];
}

/** Wakes and syncs every device until a whole round writes nothing. */
async function settleDevices(world: World): Promise<boolean> {
  for (let round = 0; round < MAX_SETTLING_ROUNDS; round += 1) {
    let writeCount = 0;
    for (const device of world.devices) {
      const startCount = await countRowWrites(device.connection);
      world.log.trace.push(`settle ${device.name} ${await wakeDevice(device, world)}`);
      await device.synchronize();
      writeCount += (await countRowWrites(device.connection)) - startCount;
    }
    if (writeCount === 0) return true;
  }
  return false;
}
