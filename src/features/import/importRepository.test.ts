import { updateSession } from '@/features/sessions/sessionRepository';
import { listTags } from '@/features/tags/tagRepository';
import { sessions } from '@/shared/database/schema';
import { createTestDatabase } from '@test/database';
import {
  buildHourlyCsv,
  exportCsv,
  importCsv,
  listHistory,
  parseCsv,
  readImportFixture,
} from '@test/dataFiles';
import { buildSession, buildTag, insertSessions, insertTags } from '@test/factories';
import { setTimeZone } from '@test/timeZone';

import { commitImport, previewImport, undoImport } from './importRepository';

const CSV = readImportFixture('marzano.csv');
let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function previewCsv(content) {
  const parsed = await parseCsv(content);
  return database.read((tx) => previewImport(tx, parsed));
}

async function listTagNames() {
  return (await database.read(listTags)).map((tag) => tag.name);
}

const buildTaggedCsv = (tagNames) => buildHourlyCsv(tagNames.map((tag) => ({ tag })));

describe('import', () => {
  test('stores sessions that are not marked as added by hand', async () => {
    await importCsv(database, CSV);
    expect(await listHistory(database)).toMatchObject([
      { tagName: 'Thesis', plannedMin: 25, actualSec: 1500, manual: false },
      { tagName: 'Café', plannedMin: 25, actualSec: 750, manual: false },
      { tagName: null, plannedMin: 25, actualSec: 1500, manual: false },
    ]);
  });

  test('a failure after the first chunk stores no session and no tag', async () => {
    const parsed = await parseCsv(buildTaggedCsv(Array(1500).fill('Work')));
    const throwDiskFull = () => {
      throw new Error('database or disk is full');
    };
    await expect(database.write((tx) => commitImport(tx, parsed, throwDiskFull))).rejects.toThrow(
      'full',
    );
    expect([await listHistory(database), await listTagNames()]).toEqual([[], []]);
  });

  test('shortens a long note and counts it', async () => {
    const plan = await previewCsv(
      buildHourlyCsv([{ note: '😀'.repeat(201) }, { note: '😀'.repeat(200) }]),
    );
    expect(plan.sessions[0].note).toBe('😀'.repeat(200));
    expect(plan.shortenedNoteCount).toBe(1);
  });
});

describe('duplicates', () => {
  test('a row with the start minute and length of a stored session is one', async () => {
    await insertSessions(database, [
      buildSession('2026-02-03T09:00:40'),
      buildSession('2026-02-16T14:10:05', 50),
    ]);
    const plan = await previewCsv(CSV);
    expect([plan.duplicateCount, plan.sessions.length]).toEqual([1, 2]);
  });

  test('an imported session that was edited since is one, and keeps the edit', async () => {
    const { sessionIds } = await importCsv(database, CSV);
    await database.write((tx) => updateSession(tx, sessionIds[0], { actualSec: 600 }));
    await importCsv(database, CSV);
    expect((await listHistory(database)).map((session) => session.actualSec)).toEqual([
      600, 750, 1500,
    ]);
  });

  test('an exported session from the second occurrence of a repeated hour is one', async () => {
    setTimeZone('Europe/Berlin');
    await insertSessions(database, [buildSession('2025-10-26T01:10Z')]);
    expect((await previewCsv(await exportCsv(database))).duplicateCount).toBe(1);
  });

  test('create no tag', async () => {
    await insertSessions(database, [buildSession('2026-02-03T09:00')]);
    await importCsv(database, CSV);
    expect(await listTagNames()).toEqual(['Café']);
  });
});

describe('tags', () => {
  test('names that differ in case share the existing tag', async () => {
    await insertTags(database, [buildTag('Work')]);
    await importCsv(database, buildTaggedCsv(['work', 'WORK']));
    expect((await listHistory(database)).map((session) => session.tagName)).toEqual([
      'Work',
      'Work',
    ]);
  });

  test('a long name keeps both ends and gets the code that every release gives it', async () => {
    await importCsv(database, buildTaggedCsv(['Quarterly planning with the board']));
    expect(await listTagNames()).toEqual(['Quarterly…board vh4']);
  });

  test('long names that differ only in the middle stay apart across imports', async () => {
    await importCsv(database, buildTaggedCsv(['Client project 2024 phase one']));
    await importCsv(database, buildTaggedCsv(['', 'Client project 2025 phase one']));
    expect(await listTagNames()).toHaveLength(2);
  });

  test('a shortened name never collapses into another name of the file', async () => {
    await importCsv(
      database,
      buildTaggedCsv(['Quarterly planning with the board', 'Quarterly…board vh4']),
    );
    expect(await listTagNames()).toHaveLength(2);
  });

  test('a later export reuses the shortened tag', async () => {
    const name = 'Quarterly planning with the board';
    await importCsv(database, buildTaggedCsv([name]));
    await importCsv(database, buildTaggedCsv([name, name]));
    expect(await listTagNames()).toHaveLength(1);
  });

  test('past 50 the most used are kept and the other rows arrive untagged', async () => {
    await insertTags(
      database,
      Array.from({ length: 49 }, (_item, index) => buildTag(`Tag ${index}`)),
    );
    const content = buildTaggedCsv(['Rare', 'Common', 'Common', 'Tag 7']);
    expect((await previewCsv(content)).tags.untaggedSessionCount).toBe(1);
    await importCsv(database, content);
    expect((await listHistory(database)).map((session) => session.tagName)).toEqual([
      null,
      'Common',
      'Common',
      'Tag 7',
    ]);
  });
});

describe('undo', () => {
  test('leaves tombstones, and keeps the sessions that were there before', async () => {
    const existing = buildSession('2026-02-03T09:00');
    await insertSessions(database, [existing]);
    const receipt = await importCsv(database, CSV);
    await database.write((tx) => undoImport(tx, receipt));

    expect(await listHistory(database)).toMatchObject([{ id: existing.id }]);
    const rows = await database.read((tx) => tx.orm.select().from(sessions));
    expect(rows.filter((row) => row.deleted && row.dirty)).toHaveLength(2);
  });

  test('deletes only the tags that the import created and nothing else uses', async () => {
    await insertTags(database, [buildTag('Existing')]);
    const receipt = await importCsv(database, buildTaggedCsv(['Existing', 'Adopted', 'Unused']));
    const [, { tagId }] = await listHistory(database);
    await insertSessions(database, [buildSession('2026-03-01T09:00', 25, { tagId })]);
    await database.write((tx) => undoImport(tx, receipt));
    expect(await listTagNames()).toEqual(['Adopted', 'Existing']);
  });
});
