import { createTestDatabase } from '@test/database';
import { buildSession, buildTag, insertTags } from '@test/factories';

import { eraseDatabase } from './eraseDatabase';
import { sessions, tags } from './schema';
import { applyPulledRecords, mergeRecords, saveRecords } from './syncedRecords';

let database;
let listener;
beforeEach(async () => {
  database = await createTestDatabase();
  listener = jest.fn();
  database.subscribe(listener);
});

const listTagRows = () => database.read((tx) => tx.orm.select().from(tags));

async function writeTagAndFail(tx) {
  await saveRecords(tx, tags, [buildTag('Lost')]);
  throw new Error('Disk is full');
}

describe('transactions', () => {
  test('a failed write notifies nobody', async () => {
    await expect(database.write(writeTagAndFail)).rejects.toThrow('Disk is full');

    expect(listener).not.toHaveBeenCalled();
  });

  test('a failed write is rolled back without the writes queued around it', async () => {
    await Promise.allSettled([
      insertTags(database, [buildTag('Before')]),
      database.write(writeTagAndFail),
      insertTags(database, [buildTag('After')]),
    ]);

    expect(await listTagRows()).toMatchObject([{ name: 'Before' }, { name: 'After' }]);
  });

  test('a write that SQLite rolled back itself rejects with its own error', async () => {
    const write = database.write(async (tx) => {
      await tx.orm.run('rollback');
      throw new Error('Disk is full');
    });

    await expect(write).rejects.toThrow('Disk is full');
  });

  test('a concurrent read never sees an uncommitted row', async () => {
    const [, rows] = await Promise.allSettled([database.write(writeTagAndFail), listTagRows()]);

    expect(rows.value).toEqual([]);
  });

  test('batches notify once, of the tables that were committed before a failure', async () => {
    const job = database.writeInBatches(async (write) => {
      await write((tx) => saveRecords(tx, sessions, [buildSession(0)]));
      await write((tx) => saveRecords(tx, sessions, [buildSession(0)]));
      await write(writeTagAndFail);
    });

    await expect(job).rejects.toThrow('Disk is full');
    expect(listener.mock.calls).toEqual([[new Set([sessions])]]);
  });
});

describe('the write path', () => {
  test('a record is read back as it was saved, and is dirty', async () => {
    const session = buildSession('2026-03-04T08:00', 25, { note: `["'; drop table --\n学习 🍅` });

    await database.write((tx) => saveRecords(tx, sessions, [session]));

    expect(await database.read((tx) => tx.orm.select().from(sessions))).toEqual([
      { ...session, dirty: true },
    ]);
  });

  test.each([
    ['mergeRecords', 10, { name: 'Local', dirty: true }],
    ['mergeRecords', 11, { name: 'Incoming', dirty: true }],
    ['applyPulledRecords', 9, { name: 'Local', dirty: true }],
    ['applyPulledRecords', 10, { name: 'Incoming', dirty: false }],
  ])('%s of stamp %i over stamp 10 leaves %j', async (name, updatedAt, expected) => {
    const tag = buildTag('Local', { updatedAt: 10 });
    await insertTags(database, [tag]);
    const writeRecords = { mergeRecords, applyPulledRecords }[name];

    await database.write((tx) => writeRecords(tx, tags, [{ ...tag, name: 'Incoming', updatedAt }]));

    expect(await listTagRows()).toMatchObject([expected]);
    expect(listener).toHaveBeenCalledTimes(expected.name === 'Incoming' ? 2 : 1);
  });

  test('erasing the database leaves no tombstone', async () => {
    await insertTags(database, [buildTag('Work')]);

    await eraseDatabase(database);

    expect(await listTagRows()).toEqual([]);
  });
});
