import { readSettings } from '@/features/preferences/settingsRepository';
import { deleteSession, updateSession } from '@/features/sessions/sessionRepository';
import { readTagLookup } from '@/features/tags/tagLookup';
import { listTags } from '@/features/tags/tagRepository';
import { activeTimer, sessions } from '@/shared/database/schema';
import { nodeRandom } from '@test/database';
import { buildSession, buildSessions, buildTag, insertSessions, insertTags } from '@test/factories';
import { awaitPolls, createSyncNetwork, finishSyncRuns, PASSPHRASE } from '@test/syncDevices';
import { countRowWrites } from '@test/syncServices';

import { encryptRecords } from '../encryption/recordEncryption';

async function createPair(records = [], options = {}) {
  const network = createSyncNetwork(options);
  const phone = await network.createDevice();
  await insertSessions(phone.database, records);
  await phone.join();
  const tablet = await network.createJoinedDevice();
  await awaitPolls();
  return { network, phone, tablet };
}

async function storePayload(network, device, session, payload) {
  const record = {
    ...session,
    type: 'session',
    updatedAt: Date.now(),
    payload: JSON.stringify(payload),
  };
  network
    .getRecordStore()
    .replaceRecord(encryptRecords(await device.loadKey(), nodeRandom, [record])[0]);
}

test('a new device joins an account with 500 sessions, and both hold 500', async () => {
  const { phone, tablet } = await createPair(buildSessions(500));

  expect(await phone.listSessions()).toHaveLength(500);
  expect(await tablet.listSessions()).toHaveLength(500);
  expect(tablet.listPushes()).toEqual([]);
});

test('a download of several pages reports progress', async () => {
  const { network } = await createPair(buildSessions(7), { pageSize: 3 });
  const device = await network.createDevice();
  await device.controller.turnOn();
  const statuses = [];
  device.controller.store.subscribe(({ status }) => statuses.push(status));

  await device.join();

  expect(statuses.slice(-3)).toEqual([
    { kind: 'downloading', recordCount: 3 },
    { kind: 'downloading', recordCount: 6 },
    { kind: 'upToDate' },
  ]);
});

test('a download reloads the timer after each page, and the sessions once', async () => {
  const { network } = await createPair(buildSessions(7), { pageSize: 3 });
  const device = await network.createDevice();
  await device.controller.turnOn();
  const listener = jest.fn();
  device.database.subscribe(listener);

  await device.controller.enterPassphrase(PASSPHRASE);
  await finishSyncRuns();

  expect(listener.mock.calls.map(([tables]) => [...tables])).toEqual([
    [activeTimer],
    [activeTimer],
    [sessions],
  ]);
});

test('an interrupted download resumes after its last page', async () => {
  const { network } = await createPair(buildSessions(7), { pageSize: 3 });
  const device = await network.createDevice();
  device.interceptRequest = ({ query }) => (query.since ? { status: 500 } : undefined);
  await device.join();
  expect(await device.listSessions()).toHaveLength(3);
  device.interceptRequest = () => undefined;
  device.requests = [];

  await device.restart();

  expect(await device.listSessions()).toHaveLength(7);
  expect(device.requests).toHaveLength(2);
});

test('an idle poll writes nothing, notifies nobody and keeps the snapshot', async () => {
  const { phone } = await createPair(buildSessions(2));
  phone.faults.delayMs = 900;
  const listener = jest.fn();
  phone.database.subscribe(listener);
  phone.controller.store.subscribe(listener);
  const writeCount = await countRowWrites(phone.connection);
  phone.requests = [];

  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.requests.length).toBeGreaterThan(5);
  expect(await countRowWrites(phone.connection)).toBe(writeCount);
  expect(listener).not.toHaveBeenCalled();
});

test("the echo of a device's own push reloads no screen", async () => {
  const { phone } = await createPair();
  await insertSessions(phone.database, buildSessions(1));
  const listener = jest.fn();
  phone.database.subscribe(listener);

  await awaitPolls();

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['ciphertext', ({ ciphertext }) => `${ciphertext.slice(0, 20)}AAAAAAAA${ciphertext.slice(28)}`],
  ['updatedAt', () => '2030-01-01T00:00:00.000Z'],
  ['deleted', () => true],
  ['type', () => 'tag'],
])('an echo with an altered %s is counted as skipped', async (field, alterField) => {
  const { network, phone } = await createPair();
  await insertSessions(phone.database, buildSessions(1));
  await finishSyncRuns();
  const [record] = network.getRecordStore().listRecords();

  network.getRecordStore().replaceRecord({ ...record, [field]: alterField(record) });
  await awaitPolls();

  expect(phone.getSnapshot().skippedCount).toBe(1);
});

test('a replayed earlier version does not bring a deleted session back', async () => {
  const [session] = buildSessions(1);
  const { network, phone } = await createPair([session]);
  const [earlierVersion] = network.getRecordStore().listRecords();
  await phone.database.write((tx) => deleteSession(tx, session.id));
  await awaitPolls();

  network.getRecordStore().replaceRecord(earlierVersion);
  await awaitPolls();

  expect(await phone.listSessions()).toMatchObject([{ deleted: true }]);
});

test('the version that reached the server first wins a tie, even during a push', async () => {
  const { network, phone, tablet } = await createPair();
  const session = buildSession('2026-03-01T08:00');
  await insertSessions(tablet.database, [{ ...session, note: 'tablet' }]);
  await finishSyncRuns();
  const emptyPage = { records: [], hasMore: false, serverTime: new Date() };
  phone.interceptRequest = ({ route }) =>
    route === 'GET /sync/pull' ? { status: 200, body: emptyPage } : undefined;
  await insertSessions(phone.database, [{ ...session, note: 'phone' }]);
  await finishSyncRuns();
  expect(phone.listPushes()).toHaveLength(1);
  phone.interceptRequest = () => undefined;

  await awaitPolls();

  expect(await phone.listSessions()).toMatchObject([{ note: 'tablet', dirty: false }]);
  expect(network.getRecordStore().listRecords()).toHaveLength(1);
});

test('a later deletion wins over an earlier edit that is pushed after it', async () => {
  const [session] = buildSessions(1);
  const { phone, tablet } = await createPair([session]);
  tablet.faults.offline = true;
  await tablet.database.write((tx) => updateSession(tx, session.id, { note: 'stale' }));
  await awaitPolls();
  await phone.database.write((tx) => deleteSession(tx, session.id));
  await finishSyncRuns();

  await tablet.reconnect();

  expect(await tablet.listSessions()).toMatchObject([{ deleted: true, note: '' }]);
});

test('tampered, swapped and invalid records are counted and change nothing', async () => {
  const records = buildSessions(3);
  const { network, phone, tablet } = await createPair(records);
  const expectedRows = await tablet.listSessions();
  const [first, second] = network.getRecordStore().listRecords();
  const tamperedText =
    first.ciphertext.slice(0, 30) +
    [...first.ciphertext.slice(30, 60)].reverse().join('') +
    first.ciphertext.slice(60);
  network.getRecordStore().replaceRecord({ ...first, ciphertext: tamperedText });
  network.getRecordStore().replaceRecord({ ...second, ciphertext: first.ciphertext });
  const third = records.find(({ id }) => id !== first.id && id !== second.id);
  await storePayload(network, phone, third, { version: 1, ...third, status: 'running' });
  const valid = buildSession('2026-03-02T08:00');
  await storePayload(network, phone, valid, { version: 1, ...valid });

  await awaitPolls();
  await tablet.restart();

  expect(tablet.getSnapshot()).toMatchObject({ status: { kind: 'upToDate' }, skippedCount: 3 });
  expect(await tablet.listSessions()).toEqual([
    ...expectedRows,
    expect.objectContaining({ id: valid.id }),
  ]);
});

test('a newer format pauses sync without advancing the cursor', async () => {
  const { network, phone } = await createPair();
  await storePayload(network, phone, buildSession('2026-03-02T08:00'), { version: 2 });
  await awaitPolls();
  expect(phone.getStatusKind()).toBe('updateRequired');
  phone.requests = [];

  await insertSessions(phone.database, buildSessions(1));
  await awaitPolls();
  expect(phone.requests).toEqual([]);

  await phone.restart();
  expect(phone.getSnapshot()).toMatchObject({
    status: { kind: 'updateRequired' },
    skippedCount: 0,
  });
});

test("the account's settings win on joining, even over a later local change", async () => {
  const { network, phone } = await createPair();
  await phone.changeSettings({ focusMin: 50 });
  await awaitPolls();
  const device = await network.createDevice();
  await device.changeSettings({ focusMin: 10, theme: 'dark' });

  await device.join();
  await awaitPolls();

  expect(await device.database.read(readSettings)).toMatchObject({ focusMin: 50, theme: 'dark' });
  expect(await phone.database.read(readSettings)).toMatchObject({ focusMin: 50, theme: 'light' });
});

test("a joining device's settings are uploaded when the account has none", async () => {
  const { network, phone } = await createPair();
  const device = await network.createDevice();
  await device.changeSettings({ focusMin: 10 });

  await device.join();
  await awaitPolls();

  expect(await phone.database.read(readSettings)).toMatchObject({ focusMin: 10 });
});

test('tags with one name merge into the smaller id on both devices', async () => {
  const { phone, tablet } = await createPair();
  const tags = [buildTag('Work'), buildTag('work')];
  const [survivorId, mergedId] = tags.map(({ id }) => id).sort();
  await insertTags(phone.database, [tags[0]]);
  await insertTags(tablet.database, [tags[1]]);

  await awaitPolls();

  for (const { database } of [phone, tablet]) {
    expect(await database.read(listTags)).toMatchObject([{ id: survivorId }]);
    expect((await database.read(readTagLookup))[mergedId].id).toBe(survivorId);
  }
});
