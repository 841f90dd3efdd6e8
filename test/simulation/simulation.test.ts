import { createSimulator } from './simulation';

const SEEDS = Array.from({ length: 25 }, (_, index) => index + 1);
/** The invariants that hold even when a device's clock is changed. */
const CLOCK_INDEPENDENT_INVARIANTS = [
  'writesStop',
  'devicesConverge',
  'recordsAreValid',
  'oneActiveSession',
  'tagNamesAreUnique',
];

let runSchedule;
beforeAll(async () => {
  runSchedule = await createSimulator();
});

test.each(SEEDS)('schedule %i keeps every invariant with skewed clocks', async (seed) => {
  const { violations } = await runSchedule({ seed, changesClocks: false });

  expect(violations).toEqual([]);
});

test.each(SEEDS.slice(0, 10))('schedule %i converges with changed clocks', async (seed) => {
  const { violations } = await runSchedule({ seed, changesClocks: true });

  expect(
    violations.filter(({ invariant }) => CLOCK_INDEPENDENT_INVARIANTS.includes(invariant)),
  ).toEqual([]);
});
