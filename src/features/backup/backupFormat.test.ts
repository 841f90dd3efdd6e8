import { readFileSync } from 'node:fs';

import { readSettings } from '@/features/preferences/settingsRepository';
import { sessions, tags } from '@/shared/database/schema';
import { createTestDatabase } from '@test/database';
import { listHistory, restoreText } from '@test/dataFiles';

// Users keep such files for years. When a test here fails, change the reader, never the fixture.
describe('a version 1 backup', () => {
  const content = readFileSync('test/fixtures/backup/version1.json', 'utf8');
  const backup = JSON.parse(content);
  let database;

  beforeAll(async () => {
    database = await createTestDatabase();
    await restoreText(database, content);
  });

  const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

  test.each([
    ['session', sessions, backup.sessions, backup.deletedSessions],
    ['tag', tags, backup.tags, backup.deletedTags],
  ])('restores every field of every %s', async (_name, table, liveEntries, deletedEntries) => {
    const rows = await database.read((tx) => tx.orm.select().from(table));
    expect(indexById(rows)).toMatchObject(
      indexById([
        ...liveEntries.map((entry) => ({ ...entry, deleted: false })),
        ...deletedEntries.map((entry) => ({ ...entry, deleted: true })),
      ]),
    );
  });

  test('restores every setting and the goal history', async () => {
    const { updatedAt } = backup.settings;
    expect({ ...(await database.read(readSettings)), updatedAt }).toMatchObject({
      ...backup.settings,
      ...backup.deviceSettings,
    });
  });

  test('gives the history that it was made from, through a merged tag too', async () => {
    expect(await listHistory(database)).toMatchObject([
      { actualSec: 1500, status: 'completed', tagName: '学习', note: 'Read, then "wrote"\n😀' },
      { actualSec: 750, status: 'abandoned', tagName: '学习' },
      { actualSec: 5400, manual: true, tagName: 'Old client' },
    ]);
  });
});
