import fc from 'fast-check';

import { readSettings, updateSettings } from '@/features/preferences/settingsRepository';
import { createSessionTombstone, normalizeNote } from '@/features/sessions/session';
import {
  createTagTombstone,
  getTagNameKey,
  normalizeTagName,
  validateTagName,
} from '@/features/tags/tag';
import { eraseDatabase } from '@/shared/database/eraseDatabase';
import { sessions, tags } from '@/shared/database/schema';
import { THEME_NAMES } from '@/shared/theme/themeName';
import { HOUR_MS, SECOND_MS } from '@/shared/time';

import { seedSampleHistory } from '../dev/sampleHistory';
import { createTestDatabase } from './database';
import { exportBackup, exportCsv, importCsv, listHistory, restoreText } from './dataFiles';
import { buildSession, buildTag, insertSessions, insertTags } from './factories';
import { setTimeZone } from './timeZone';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 150 };

const textUnit = fc.oneof(
  fc.constantFrom(...'"\',;\t\r\n =+-@\\\uFEFF', '\r\n'),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
);
const tagName = fc
  .string({ unit: textUnit, maxLength: 20 })
  .map(normalizeTagName)
  .filter((name) => validateTagName(name, []) === null);
const note = fc.string({ unit: textUnit, maxLength: 100 }).map(normalizeNote);

const history = fc
  .record({
    tagNames: fc.uniqueArray(tagName, { selector: getTagNameKey, maxLength: 4 }),
    entries: fc.uniqueArray(
      fc.record({
        // 120 days from New Year include the start of summer time.
        hour: fc.integer({ min: 0, max: 120 * 24 }),
        second: fc.integer({ min: 0, max: 3599 }),
        actualSec: fc.integer({ min: 60, max: 720 * 60 }),
        status: fc.constantFrom('completed', 'abandoned'),
        tagIndex: fc.nat(4),
        note,
      }),
      { selector: (entry) => entry.hour, minLength: 1, maxLength: 8 },
    ),
  })
  .map(({ tagNames, entries }) => {
    const tagRecords = tagNames.map((name) => buildTag(name));
    const sessionRecords = entries.map(({ hour, second, actualSec, tagIndex, ...fields }) => {
      const startedAt = Date.UTC(2026, 0) + hour * HOUR_MS + second * SECOND_MS;
      return buildSession(startedAt, actualSec / 60, {
        ...fields,
        tagId: tagRecords[tagIndex]?.id ?? null,
      });
    });
    return { tagRecords, sessionRecords };
  });

const settingsChanges = fc.record(
  {
    focusMin: fc.integer({ min: 5, max: 60 }),
    breakMin: fc.integer({ min: 5, max: 60 }),
    dailyGoalMin: fc.integer({ min: 5, max: 720 }),
    longBreakMin: fc.integer({ min: 5, max: 60 }),
    longBreakInterval: fc.integer({ min: 2, max: 8 }),
    warningLeadMin: fc.integer({ min: 1, max: 5 }),
    weekStart: fc.constantFrom('mon', 'sun'),
    theme: fc.constantFrom(...THEME_NAMES),
    selectedTagId: fc.uuid(),
    ...Object.fromEntries(
      [
        'autoAdvance',
        'autoStartFocus',
        'longBreakOn',
        'soundOn',
        'warningOn',
        'hapticsOn',
        'keepAwakeOn',
        'hideClockOn',
        'lockScreenOn',
      ].map((key) => [key, fc.boolean()]),
    ),
  },
  { requiredKeys: [] },
);

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function replaceHistory({ tagRecords, sessionRecords }) {
  await eraseDatabase(database);
  await insertTags(database, tagRecords);
  await insertSessions(database, sessionRecords);
}

async function listCsvFields() {
  return (await listHistory(database)).map((session) => ({ ...session, id: '', tagId: '' }));
}

function readAllRecords() {
  return database.read(async (tx) => ({
    sessions: await tx.orm.select().from(sessions).orderBy(sessions.id),
    tags: await tx.orm.select().from(tags).orderBy(tags.id),
    settings: await readSettings(tx),
  }));
}

test('CSV export then import preserves start, end, minutes, status, tag and note', async () => {
  setTimeZone('America/Los_Angeles');
  const property = fc.asyncProperty(history, async (records) => {
    await replaceHistory(records);
    const expected = await listCsvFields();
    const content = await exportCsv(database);
    await eraseDatabase(database);
    await importCsv(database, content);
    expect(await listCsvFields()).toEqual(expected);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('backup then restore preserves every session, tag, tombstone and setting', async () => {
  const property = fc.asyncProperty(
    history,
    settingsChanges,
    fc.uuid(),
    async (records, changes, id) => {
      await replaceHistory(records);
      await insertTags(database, [createTagTombstone(id, 7, records.tagRecords[0]?.id ?? null)]);
      await insertSessions(database, [
        createSessionTombstone({ id, nextSessionId: records.sessionRecords[0].id }, 7),
        buildSession('2026-03-01T09:25', 5, {
          phase: 'break',
          cycleIndex: 2,
          cycleCompleted: true,
          afterSessionId: id,
          clockOffsetMs: -40,
        }),
      ]);
      await database.write((tx) => updateSettings(tx, changes));
      const expected = await readAllRecords();
      const content = await exportBackup(database);
      await eraseDatabase(database);
      await restoreText(database, content);
      expect(await readAllRecords()).toEqual(expected);
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('export, delete all data, import the file twice: the original sessions, no duplicates', async () => {
  await seedSampleHistory(database, { sessionCount: 2500, seed: 1 });
  const expected = await listCsvFields();
  const content = await exportCsv(database);
  await eraseDatabase(database);
  await importCsv(database, content);
  await importCsv(database, content);
  expect(await listCsvFields()).toEqual(expected);
});

test('restoring a backup of several chunks twice gives the original records', async () => {
  await seedSampleHistory(database, { sessionCount: 2500, seed: 1 });
  const expected = await readAllRecords();
  const content = await exportBackup(database);
  await eraseDatabase(database);
  await restoreText(database, content);
  expect(await restoreText(database, content)).toMatchObject({ added: 0, kept: 2500 });
  expect(await readAllRecords()).toEqual(expected);
});
