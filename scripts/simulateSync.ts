// Runs the three-device sync simulation. Schedule N of a run has the seed `--seed` + N.
import { setImmediate } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { createSimulator } from '@test/simulation/simulation';

const { values } = parseArgs({
  options: {
    schedules: { type: 'string', default: '200' },
    seed: { type: 'string', default: '1' },
    'clock-changes': { type: 'boolean', default: false },
    trace: { type: 'boolean', default: false },
  },
});

function parseCount(name: 'schedules' | 'seed'): number {
  if (/^\d+$/.test(values[name])) return Number(values[name]);
  console.error(`--${name} must be a non-negative integer, got "${values[name]}"`);
  process.exit(2);
}

async function runSchedules(firstSeed: number, scheduleCount: number): Promise<void> {
  const runSchedule = await createSimulator();
  const countByInvariant: Record<string, number> = {};
  let failureCount = 0;
  for (let seed = firstSeed; seed < firstSeed + scheduleCount; seed += 1) {
    const { violations, trace } = await runSchedule({
      seed,
      changesClocks: values['clock-changes'],
    });
    if (values.trace) console.log(trace.join('\n'));
    for (const { invariant, detail } of violations) {
      console.log(`Seed ${seed} violates ${invariant}: ${detail}`);
    }
    for (const invariant of new Set(violations.map((violation) => violation.invariant))) {
      countByInvariant[invariant] = (countByInvariant[invariant] ?? 0) + 1;
    }
    if (violations.length > 0) failureCount += 1;
    // A schedule runs on microtasks alone, which would keep Ctrl+C from being handled.
    await setImmediate();
  }
  console.log(`${failureCount} of ${scheduleCount} schedules from seed ${firstSeed} failed.`);
  if (failureCount === 0) return;
  console.table(countByInvariant);
  process.exitCode = 1;
}

void runSchedules(parseCount('seed'), parseCount('schedules'));
