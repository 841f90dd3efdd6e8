import { settings } from '@/shared/database/schema';
import { createManualClock, createTestDatabase } from '@test/database';
import { buildSession, insertSessions } from '@test/factories';

import { getRequiredGoalMin } from './goalHistory';
import { readSettings, updateSettings } from './settingsRepository';

async function createStore() {
  const clock = createManualClock('2026-03-04T18:00');
  const database = await createTestDatabase({ clock });
  const readValues = () => database.read(readSettings);
  return {
    clock,
    database,
    readValues,
    updateValues: (changes) => database.write((tx) => updateSettings(tx, changes)),
    readRequiredGoal: async (day) =>
      getRequiredGoalMin(await readValues(), Date.parse(`${day}T00:00`)),
  };
}

test.each([
  ['focusMin', 70, 60],
  ['breakMin', 0, 5],
  ['dailyGoalMin', 1000, 720],
  ['warningLeadMin', 2.4, 2],
  ['longBreakInterval', 1, 2],
])('%s of %d is stored as %d', async (key, input, expected) => {
  const store = await createStore();
  await store.updateValues({ [key]: input });

  expect((await store.readValues())[key]).toBe(expected);
});

test('a device setting writes no synced record', async () => {
  const store = await createStore();
  await store.updateValues({ theme: 'dark' });

  expect(await store.database.read((tx) => tx.orm.$count(settings))).toBe(0);
});

describe('goal history', () => {
  test('a past day keeps the goal that was in force', async () => {
    const store = await createStore();
    await store.updateValues({ dailyGoalMin: 300 });

    expect(await store.readRequiredGoal('2026-03-03')).toBe(120);
  });

  test('a lower goal also applies to past days', async () => {
    const store = await createStore();
    await store.updateValues({ dailyGoalMin: 60 });

    expect(await store.readRequiredGoal('2026-03-03')).toBe(60);
  });

  test('today takes a raised goal when it had not met the old one', async () => {
    const store = await createStore();
    await store.updateValues({ dailyGoalMin: 300 });

    expect(await store.readRequiredGoal('2026-03-04')).toBe(300);
  });

  test('today stays met when the goal is raised afterwards', async () => {
    const store = await createStore();
    await insertSessions(store.database, [buildSession('2026-03-04T09:00', 120)]);
    await store.updateValues({ dailyGoalMin: 300 });

    expect(await store.readRequiredGoal('2026-03-04')).toBe(120);
  });

  test.each([
    ['17:40', 120],
    ['17:41', 300],
  ])('after 100 minutes and a session running since %s, today needs %i', async (time, expected) => {
    const store = await createStore();
    const phaseEndsAt = Date.parse(`2026-03-04T${time}`) + 25 * 60_000;
    const running = { status: 'running', actualSec: 0, endedAt: null, phaseEndsAt };
    await insertSessions(store.database, [
      buildSession('2026-03-04T09:00', 100),
      buildSession(`2026-03-04T${time}`, 25, running),
    ]);
    await store.updateValues({ dailyGoalMin: 300 });

    expect(await store.readRequiredGoal('2026-03-04')).toBe(expected);
  });

  test('a goal held for a moment does not apply to past days', async () => {
    const store = await createStore();
    await store.updateValues({ dailyGoalMin: 5 });
    await store.updateValues({ dailyGoalMin: 300 });

    expect(await store.readRequiredGoal('2026-03-03')).toBe(120);
  });

  test('holds at most 200 goals', async () => {
    const store = await createStore();
    for (let dayIndex = 0; dayIndex < 210; dayIndex++) {
      await store.updateValues({ dailyGoalMin: 121 + dayIndex });
      store.clock.advance(86_400_000);
    }

    expect((await store.readValues()).pastGoals).toHaveLength(200);
  });
});
