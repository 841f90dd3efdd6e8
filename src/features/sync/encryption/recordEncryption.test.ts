import { createDecipheriv, randomUUID } from 'node:crypto';

import { DEFAULT_SYNCED_SETTINGS } from '@/features/preferences/settings';
import { SETTINGS_RECORD_ID } from '@/features/preferences/settingsRepository';
import { createSessionTombstone } from '@/features/sessions/session';
import { createTagTombstone } from '@/features/tags/tag';
import { createActiveTimer } from '@/features/timer/machine/timerState';
import { saveRecords } from '@/shared/database/syncedRecords';
import { createTestDatabase, nodeRandom } from '@test/database';
import { buildSession, buildTag } from '@test/factories';

import { listDirtyRecords } from '../engine/dirtyRecords';
import { NewerFormatError } from './newerFormatError';
import { decryptRecord, encryptRecords } from './recordEncryption';
import { RECORD_FORMATS } from './recordFormats';

const UPPER_CASE_ID = 'ABCDEF00-0000-4000-8000-000000000000';
const key = { keyId: randomUUID(), bytes: nodeRandom.createBytes(32) };
const session = buildSession('2026-03-04T08:00', 25, { note: 'a, "b"\n\\ 学习 🍅' });
const running = { ...session, status: 'running', endedAt: null, actualSec: 0, phaseEndsAt: 5 };
const settings = {
  ...DEFAULT_SYNCED_SETTINGS,
  id: SETTINGS_RECORD_ID,
  updatedAt: 1,
  deleted: false,
};

/** Encrypts `row` as a push does, by way of the database. */
async function encryptRow(type, row) {
  const database = await createTestDatabase();
  await database.write((tx) => saveRecords(tx, RECORD_FORMATS[type].table, [row]));
  const records = await database.read((tx) => listDirtyRecords(tx, undefined, 1));
  return { ...encryptRecords(key, nodeRandom, records)[0], payload: records[0].payload };
}

function encryptPayload(type, row, payload = JSON.stringify({ version: 1, ...row })) {
  return encryptRecords(key, nodeRandom, [{ ...row, type, payload }])[0];
}

const intervals = Array.from({ length: 100 }, () => ({ startedAt: 1.8e12, durationSec: 36 }));
const pastGoals = Array.from({ length: 200 }, () => ({ endsAt: 1.8e12, goalMin: 720 }));

test.each([
  ['a finished session', 'session', session],
  [
    'a running session',
    'session',
    { ...running, clockOffsetMs: -3_600_000, afterSessionId: randomUUID() },
  ],
  ['a 1-minute entry', 'session', buildSession('2026-03-04T08:00', 1, { manual: true })],
  ['a 720-minute entry', 'session', buildSession('2026-03-04T08:00', 720, { manual: true })],
  [
    'the largest session',
    'session',
    { ...session, note: '🍅'.repeat(200), runningIntervals: intervals },
  ],
  [
    'a session tombstone',
    'session',
    createSessionTombstone({ id: randomUUID(), nextSessionId: randomUUID() }, 7),
  ],
  ['a tag', 'tag', buildTag('🍅'.repeat(20), { archived: true })],
  ['a merged tag', 'tag', createTagTombstone(randomUUID(), 7, randomUUID())],
  ['the largest settings', 'settings', { ...settings, pastGoals, weekStart: 'sun' }],
  [
    'the timer record',
    'active_timer',
    createActiveTimer(running, { updatedAt: 7, breakReady: false }),
  ],
])('%s survives a round trip within the size limit', async (_name, type, row) => {
  const record = await encryptRow(type, row);

  expect(decryptRecord(key, record)).toEqual(row);
  expect(atob(record.ciphertext).length).toBeLessThanOrEqual(16 * 1024);
});

test('a ciphertext is the nonce and AES-256-GCM over the documented associated data', async () => {
  const record = await encryptRow('tag', buildTag('Work', { color: '#3B82F6', updatedAt: 7 }));
  const bytes = Buffer.from(record.ciphertext, 'base64');

  const decipher = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, 12))
    .setAAD(Buffer.from(`["${key.keyId}","${record.id}","tag",7,false]`))
    .setAuthTag(bytes.subarray(-16));

  expect(`${decipher.update(bytes.subarray(12, -16))}${decipher.final()}`).toBe(
    '{"version":1,"name":"Work","color":"#3B82F6","archived":false}',
  );
});

test('each record of a batch has its own nonce', () => {
  const records = Array(100).fill({ ...session, type: 'session', payload: '{}' });

  const nonces = encryptRecords(key, nodeRandom, records).map(({ ciphertext }) =>
    ciphertext.slice(0, 16),
  );

  expect(new Set(nonces).size).toBe(100);
});

test("a tombstone's payload holds no user text, whatever its row holds", async () => {
  const { payload } = await encryptRow('session', { ...session, deleted: true });

  expect(JSON.parse(payload)).toEqual({ version: 1, nextSessionId: null });
});

test.each([
  { id: randomUUID() },
  { type: 'tag' },
  { updatedAt: '2030-01-01T00:00:00.000Z' },
  { updatedAt: 'never' },
  { deleted: true },
  { ciphertext: '' },
  { ciphertext: 'not base64!' },
])('a record altered to %j does not decrypt', (changes) => {
  expect(decryptRecord(key, { ...encryptPayload('session', session), ...changes })).toBeNull();
});

test('a record of another key id does not decrypt', () => {
  expect(
    decryptRecord({ ...key, keyId: randomUUID() }, encryptPayload('session', session)),
  ).toBeNull();
});

test.each([
  ['a running session without an end', 'session', { ...running, phaseEndsAt: null }],
  ['a paused session without remaining time', 'session', { ...running, status: 'paused' }],
  ['an active session past its length', 'session', { ...running, actualSec: 1501 }],
  ['a finished session without an end', 'session', { ...session, endedAt: null }],
  ['a negative duration', 'session', { ...session, actualSec: -1 }],
  ['a fractional time', 'session', { ...session, startedAt: 0.5 }],
  ['a time that no Date can hold', 'session', { ...session, startedAt: 9e15 }],
  ['a long note', 'session', { ...session, note: 'x'.repeat(201) }],
  ['an unknown status', 'session', { ...session, status: 'lost' }],
  ['an empty tag name', 'tag', buildTag('')],
  ['markup as a tag colour', 'tag', buildTag('Work', { color: '"><b>' })],
  ['a setting past its limit', 'settings', { ...settings, focusMin: 0 }],
  ['settings under another id', 'settings', { ...settings, id: randomUUID() }],
  ['deleted settings', 'settings', { ...settings, deleted: true }],
  ['an upper-case id', 'session', { ...session, id: UPPER_CASE_ID }],
  ['an unknown type', 'project', session],
])('%s is invalid', (_name, type, row) => {
  expect(decryptRecord(key, encryptPayload(type, row))).toBeNull();
});

test.each(['', 'null', '[]', '{', '{"version":0}'])('the payload %j is invalid', (payload) => {
  expect(decryptRecord(key, encryptPayload('session', session, payload))).toBeNull();
});

test('a reference to another record is read in lower case', () => {
  const record = encryptPayload('session', { ...session, tagId: UPPER_CASE_ID });

  expect(decryptRecord(key, record).tagId).toBe(UPPER_CASE_ID.toLowerCase());
});

test('a later format version is an error, not an invalid record', () => {
  const record = encryptPayload('session', session, '{"version":2}');

  expect(() => decryptRecord(key, record)).toThrow(NewerFormatError);
});
