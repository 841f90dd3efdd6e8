import { createTestDatabase } from '@test/database';
import { buildSession, insertSessions } from '@test/factories';

import { listFinishedSessions, sumFinishedSessions } from './sessionQueries';
import { deleteSession, findSession, undoDeleteSession, updateSession } from './sessionRepository';

const session = buildSession('2026-03-04T08:00', 25, { note: 'Chapter 3', tagId: 'tag' });
let database;

beforeEach(async () => {
  database = await createTestDatabase();
  await insertSessions(database, [session]);
});

const readSession = () => database.read((tx) => findSession(tx, session.id));

test('an edit gets a later stamp', async () => {
  await database.write((tx) => updateSession(tx, session.id, { note: 'Chapter 4' }));
  expect((await readSession()).updatedAt).toBeGreaterThan(session.updatedAt);
});

test('a note is trimmed and cut at 200 code points', async () => {
  await database.write((tx) => updateSession(tx, session.id, { note: ` ${'🍅'.repeat(201)}` }));
  expect((await readSession()).note).toBe('🍅'.repeat(200));
});

test('an edit does not bring a deleted session back', async () => {
  await database.write((tx) => deleteSession(tx, session.id));
  expect(await database.write((tx) => updateSession(tx, session.id, { note: 'Late' }))).toBe(false);
  expect(await readSession()).toBeNull();
});

test('undoing a deletion restores every field', async () => {
  const deletedSession = await database.write((tx) => deleteSession(tx, session.id));
  await database.write((tx) => undoDeleteSession(tx, deletedSession));
  expect(await readSession()).toMatchObject({ ...session, updatedAt: expect.any(Number) });
});

test('a second undo does not overwrite a later edit', async () => {
  const deletedSession = await database.write((tx) => deleteSession(tx, session.id));
  await database.write((tx) => undoDeleteSession(tx, deletedSession));
  await database.write((tx) => updateSession(tx, session.id, { note: 'Chapter 4' }));
  await database.write((tx) => undoDeleteSession(tx, deletedSession));
  expect((await readSession()).note).toBe('Chapter 4');
});

test('lists and totals cover finished focus sessions only', async () => {
  const abandoned = buildSession('2026-03-04T07:00', 10, { status: 'abandoned' });
  await insertSessions(database, [
    abandoned,
    buildSession('2026-03-04T08:25', 5, { phase: 'break' }),
    buildSession('2026-03-04T09:00', 5, { status: 'running' }),
    buildSession('2026-03-04T06:00', 5, { deleted: true }),
  ]);
  const listed = await database.read((tx) => listFinishedSessions(tx, { order: 'oldestFirst' }));
  expect(listed.map(({ id }) => id)).toEqual([abandoned.id, session.id]);
  const totals = await database.read((tx) => sumFinishedSessions(tx, undefined));
  expect(totals).toEqual({ sessionCount: 2, focusSec: 35 * 60 });
});
