import { listFinishedSessions, readTagUsage } from '@/features/sessions/sessionQueries';
import { createTestDatabase } from '@test/database';
import { buildSession, buildTag, insertSessions, insertTags } from '@test/factories';

import { MAX_TAG_COUNT, suggestTagColor, TAG_COLORS, validateTagName } from './tag';
import { ALL_TAGS, buildTagCondition, resolveTagFilter } from './tagFilter';
import { readTagLookup, resolveTag } from './tagLookup';
import { createTag, deleteTag, listTags, mergeDuplicateTags, updateTag } from './tagRepository';

const work = buildTag('Work', { id: 'a' });
const study = buildTag('Study', { id: 'b' });
const duplicateWork = buildTag('WORK', { id: 'c' });

async function createDatabaseWith(tags) {
  const database = await createTestDatabase();
  await insertTags(database, tags);
  const sessions = [...tags.map((tag) => tag.id), null].map((tagId, index) =>
    buildSession(`2026-03-03T1${index % 10}:00`, 25, { tagId, note: tagId ?? 'none' }),
  );
  await insertSessions(database, sessions);
  return database;
}

function listFilteredNotes(database, filter) {
  return database.read(async (tx) => {
    const condition = buildTagCondition(filter, await readTagLookup(tx));
    const sessions = await listFinishedSessions(tx, { condition, order: 'oldestFirst' });
    return sessions.map((session) => session.note);
  });
}

describe('tag names', () => {
  test.each([
    ['only spaces', '   ', 'empty'],
    ['21 characters', 'x'.repeat(21), 'tooLong'],
    ['20 code points outside the BMP', '🍅'.repeat(20), null],
    ['another case and padding', ' cAFÉ ', 'duplicate'],
    ['a decomposed accent', 'Cafe\u0301', 'duplicate'],
  ])('a name with %s gives %p', (_case, name, expectedError) => {
    expect(validateTagName(name, [buildTag('Café')])).toBe(expectedError);
  });

  test('a duplicate name is not stored', async () => {
    const database = await createDatabaseWith([work]);
    const creation = database.write((tx) => createTag(tx, { name: 'work', color: TAG_COLORS[1] }));
    await expect(creation).rejects.toThrow('duplicate');
    expect(await database.read(listTags)).toHaveLength(1);
  });

  test('a tag can be renamed to another case of its own name', async () => {
    const database = await createDatabaseWith([work]);
    await database.write((tx) => updateTag(tx, work.id, { name: ' WORK ' }));
    expect(await database.read(listTags)).toMatchObject([{ id: work.id, name: 'WORK' }]);
  });
});

test('archived tags count toward the limit', async () => {
  const database = await createDatabaseWith(
    Array.from({ length: MAX_TAG_COUNT }, (_, index) => buildTag(`${index}`, { archived: true })),
  );
  const creation = database.write((tx) => createTag(tx, { name: 'New', color: TAG_COLORS[0] }));
  await expect(creation).rejects.toThrow('50');
});

test('the suggested colour is the first of the least used', () => {
  expect(suggestTagColor([{ color: TAG_COLORS[0] }, { color: TAG_COLORS[2] }])).toBe(TAG_COLORS[1]);
});

describe('a deleted tag', () => {
  let database;
  beforeEach(async () => {
    database = await createDatabaseWith([work, study]);
    await database.write((tx) => deleteTag(tx, work.id));
  });

  test('resolves to no tag', async () => {
    expect(resolveTag(await database.read(readTagLookup), work.id)).toBeNull();
  });

  test('leaves its sessions under Untagged', async () => {
    expect(await listFilteredNotes(database, { kind: 'untagged' })).toEqual([work.id, 'none']);
  });

  test('turns its filter into all tags', async () => {
    const lookup = await database.read(readTagLookup);
    expect(resolveTagFilter({ kind: 'tag', tagId: work.id }, lookup)).toBe(ALL_TAGS);
  });

  test('is not brought back by a late edit', async () => {
    await database.write((tx) => updateTag(tx, work.id, { name: 'Job' }));
    expect(await database.read(listTags)).toMatchObject([{ name: 'Study' }]);
  });
});

describe('tags that share a name', () => {
  let database;
  beforeEach(async () => {
    database = await createDatabaseWith([work, study, duplicateWork]);
    await database.write(mergeDuplicateTags);
  });

  test('merge into the one with the smaller id', async () => {
    expect((await database.read(listTags)).map((tag) => tag.id)).toEqual([study.id, work.id]);
  });

  test('are matched together by the surviving filter', async () => {
    const notes = await listFilteredNotes(database, { kind: 'tag', tagId: work.id });
    expect(notes).toEqual([work.id, duplicateWork.id]);
  });

  test('keep their sessions out of Untagged', async () => {
    expect(await listFilteredNotes(database, { kind: 'untagged' })).toEqual(['none']);
  });

  test('are counted together', async () => {
    expect((await database.read(readTagUsage))[work.id]).toEqual({
      sessionCount: 2,
      focusSec: 3000,
    });
  });

  test('move a filter on the merged tag to the survivor', async () => {
    const lookup = await database.read(readTagLookup);
    const filter = resolveTagFilter({ kind: 'tag', tagId: duplicateWork.id }, lookup);
    expect(filter).toEqual({ kind: 'tag', tagId: work.id });
  });
});

test('a cycle of merges resolves to no tag', async () => {
  const database = await createDatabaseWith([
    { ...work, deleted: true, mergedIntoId: study.id },
    { ...study, deleted: true, mergedIntoId: work.id },
  ]);
  expect(await database.read(readTagLookup)).toEqual({});
});
