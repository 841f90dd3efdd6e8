import { updateSession } from '@/features/sessions/sessionRepository';
import { buildSessions, buildTag, insertSessions, insertTags } from '@test/factories';
import { awaitPolls, createSyncNetwork, finishSyncRuns, PASSPHRASE } from '@test/syncDevices';

const countPushedRecords = (device) =>
  device.listPushes().map(({ body }) => JSON.parse(body).length);

test('no request holds a note, a tag name, the passphrase or the key', async () => {
  const phone = await createSyncNetwork().createJoinedDevice();
  await insertTags(phone.database, [buildTag('Secret project')]);
  await insertSessions(phone.database, buildSessions(1, { note: 'Private note' }));
  await awaitPolls();

  const text = JSON.stringify(phone.requests);
  const decodedText = text
    .match(/[\w+/]{20,}/g)
    .map((run) => Buffer.from(run, 'base64').toString('latin1'));
  const keyText = Buffer.from((await phone.loadKey()).bytes).toString('latin1');
  expect(countPushedRecords(phone).reduce((sum, count) => sum + count)).toBe(2);
  for (const secret of ['Secret project', 'Private note', PASSPHRASE, keyText]) {
    expect(text + decodedText.join()).not.toContain(secret);
  }
});

test('an upload is split at 500 records and reports its progress', async () => {
  const phone = await createSyncNetwork().createDevice();
  await insertTags(phone.database, [buildTag('Work')]);
  await insertSessions(phone.database, buildSessions(600));
  const statuses = [];
  phone.controller.store.subscribe(({ status }) => statuses.push(status));

  await phone.join();

  expect(countPushedRecords(phone)).toEqual([500, 101]);
  expect(statuses.slice(-3)).toEqual([
    { kind: 'uploading', recordCount: 0, totalCount: 601 },
    { kind: 'uploading', recordCount: 500, totalCount: 601 },
    { kind: 'upToDate' },
  ]);
});

test('an upload is split below 1 MiB, so the server refuses no batch', async () => {
  const phone = await createSyncNetwork().createJoinedDevice();
  const runningIntervals = Array(100).fill({ startedAt: 1.8e12, durationSec: 15 });

  await insertSessions(phone.database, buildSessions(200, { runningIntervals }));
  await finishSyncRuns();

  const bodySizes = phone.listPushes().map(({ body }) => body.length);
  expect(bodySizes).toHaveLength(2);
  expect(Math.max(...bodySizes)).toBeLessThanOrEqual(1024 * 1024);
  expect(phone.getStatusKind()).toBe('upToDate');
});

test('a row that changes during its push is pushed again', async () => {
  const network = createSyncNetwork();
  const phone = await network.createJoinedDevice();
  const [session] = buildSessions(1);
  phone.interceptRequest = ({ route }) => {
    if (route !== 'POST /sync/push' || phone.listPushes().length > 1) return;
    void phone.database.write((tx) => updateSession(tx, session.id, { note: 'later' }));
  };

  await insertSessions(phone.database, [session]);
  await finishSyncRuns();

  const tablet = await network.createJoinedDevice();
  expect(await tablet.listSessions()).toMatchObject([{ note: 'later' }]);
});

test('a push whose response is lost is stored once', async () => {
  const network = createSyncNetwork();
  const phone = await network.createJoinedDevice();
  phone.interceptRequest = (request) => {
    if (request.route !== 'POST /sync/push') return;
    network.server.handleRequest(request);
    return { status: 504 };
  };
  await insertSessions(phone.database, buildSessions(1));
  await finishSyncRuns();
  expect(phone.getSnapshot()).toMatchObject({ status: { kind: 'failed' }, pendingCount: 1 });

  await awaitPolls();

  expect(phone.getSnapshot()).toMatchObject({ status: { kind: 'upToDate' }, pendingCount: 0 });
  expect(network.getRecordStore().listRecords()).toHaveLength(1);
});

describe.each([
  ['an oversized record', { deviceId: 'x'.repeat(17_000) }],
  ['a record with an invalid id', { id: 'not-a-uuid' }],
  ['a record with an invalid stamp', { updatedAt: 9e15 }],
])('%s', (_name, overrides) => {
  test('is reported and left out, and blocks no other', async () => {
    const network = createSyncNetwork();
    const phone = await network.createJoinedDevice();

    await insertSessions(phone.database, [...buildSessions(1, overrides), ...buildSessions(9)]);
    await finishSyncRuns();
    phone.requests = [];
    await awaitPolls();

    expect(network.getRecordStore().listRecords()).toHaveLength(9);
    expect(phone.listPushes()).toEqual([]);
    expect(phone.getSnapshot()).toMatchObject({
      status: { kind: 'rejected', isAccountFull: false },
      rejectedCount: 1,
      pendingCount: 1,
    });
  });
});

test('a rejected record is sent again once it has changed', async () => {
  const phone = await createSyncNetwork().createJoinedDevice();
  const [session] = buildSessions(1, { deviceId: 'x'.repeat(17_000) });
  await insertSessions(phone.database, [session]);
  await finishSyncRuns();

  await phone.database.write((tx) => updateSession(tx, session.id, { deviceId: 'phone' }));
  await finishSyncRuns();

  expect(phone.getSnapshot()).toMatchObject({ status: { kind: 'upToDate' }, rejectedCount: 0 });
});

test('a full account refuses new records and still takes edits', async () => {
  const network = createSyncNetwork({ maxAccountRecords: 1 });
  const phone = await network.createJoinedDevice();
  const [stored, ...others] = buildSessions(71);
  await insertSessions(phone.database, [stored]);
  await finishSyncRuns();

  await insertSessions(phone.database, [
    ...others,
    { ...stored, note: 'edited', updatedAt: Date.now() },
  ]);
  await awaitPolls();

  expect(phone.getSnapshot()).toMatchObject({
    status: { kind: 'rejected', isAccountFull: true },
    rejectedCount: 70,
  });
  const tablet = await network.createJoinedDevice();
  expect(await tablet.listSessions()).toMatchObject([{ note: 'edited' }]);
});
