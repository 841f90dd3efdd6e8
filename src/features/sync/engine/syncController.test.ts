import { deleteSession } from '@/features/sessions/sessionRepository';
import { buildSession, insertSessions } from '@test/factories';
import { awaitPolls, createSyncNetwork, finishSyncRuns, PASSPHRASE } from '@test/syncDevices';

const NEW_PASSPHRASE = 'another passphrase';
const OTHER_EMAIL = 'grace@example.com';

/** Each device holds one session; only the phone has sync on. */
async function createDevices() {
  const network = createSyncNetwork();
  const [phone, tablet] = [await network.createDevice(), await network.createDevice()];
  for (const { database } of [phone, tablet]) {
    await insertSessions(database, [buildSession('2026-03-01T08:00')]);
  }
  await phone.join();
  return { network, phone, tablet };
}

test('turning sync on asks to create a passphrase, or to enter the one that exists', async () => {
  const network = createSyncNetwork();
  const phone = await network.createDevice();

  await phone.controller.turnOn();
  await finishSyncRuns();
  expect(phone.getSnapshot().status).toEqual({
    kind: 'createPassphrase',
    wasResetElsewhere: false,
  });

  await network.createJoinedDevice();
  await awaitPolls();
  expect(phone.getSnapshot().status).toEqual({ kind: 'enterPassphrase', wasResetElsewhere: false });
});

test('a short passphrase creates no key', async () => {
  const phone = await createSyncNetwork().createDevice();

  expect(await phone.controller.createPassphrase('too short')).toBe('tooShort');
  expect(phone.requests).toEqual([]);
});

test('a wrong passphrase uploads nothing and stores no key', async () => {
  const { tablet } = await createDevices();
  await tablet.controller.turnOn();

  expect(await tablet.controller.enterPassphrase(NEW_PASSPHRASE)).toBe('wrong');
  await awaitPolls();

  expect(tablet.getStatusKind()).toBe('enterPassphrase');
  expect(new Set(tablet.requests.map(({ route }) => route))).toEqual(new Set(['GET /sync/key']));
  expect(await tablet.loadKey()).toBeNull();
});

test("creating a passphrase does not replace another device's key", async () => {
  const { tablet } = await createDevices();
  await tablet.controller.turnOn();

  expect(await tablet.controller.createPassphrase(NEW_PASSPHRASE)).toBe('keyExists');
  expect(tablet.getStatusKind()).toBe('enterPassphrase');
});

test('creating a passphrase can be repeated after its response was lost', async () => {
  const network = createSyncNetwork();
  const phone = await network.createDevice();
  phone.interceptRequest = (request) => network.server.handleRequest(request) && { status: 504 };
  await expect(phone.controller.createPassphrase(PASSPHRASE)).rejects.toThrow('504');
  phone.interceptRequest = () => undefined;

  expect(await phone.controller.createPassphrase(PASSPHRASE)).toBe('accepted');
});

test('a reset wipes the cloud copy, and a new passphrase uploads everything again', async () => {
  const { network, phone } = await createDevices();

  await phone.controller.reset();
  await awaitPolls();
  expect(network.getRecordStore()).toBeNull();
  expect(phone.getSnapshot().status).toEqual({
    kind: 'createPassphrase',
    wasResetElsewhere: false,
  });

  await phone.join(NEW_PASSPHRASE);
  expect(network.getRecordStore().listRecords()).toHaveLength(1);
});

test('a reset does not wipe a key that this device has not seen', async () => {
  const { network, phone, tablet } = await createDevices();
  await tablet.join();
  await tablet.setInputs({ isForeground: false });
  await phone.controller.reset();
  await phone.join(NEW_PASSPHRASE);

  await tablet.controller.reset();
  await finishSyncRuns();

  expect(network.getRecordStore()).not.toBeNull();
  expect(tablet.getStatusKind()).toBe('enterPassphrase');
});

test('after a reset elsewhere a device prompts, keeps its edits and uploads nothing under the old key', async () => {
  const { network, phone, tablet } = await createDevices();
  await tablet.join();
  tablet.faults.offline = true;
  const [deleted] = await tablet.listSessions();
  await tablet.database.write((tx) => deleteSession(tx, deleted.id));
  await insertSessions(tablet.database, [buildSession('2026-03-02T08:00', 25, { note: 'queued' })]);
  await phone.controller.reset();
  await phone.join(NEW_PASSPHRASE);
  tablet.requests = [];

  await tablet.reconnect();
  await tablet.restart();
  expect(tablet.getSnapshot().status).toEqual({ kind: 'enterPassphrase', wasResetElsewhere: true });
  expect(tablet.listPushes()).toEqual([]);

  await tablet.controller.enterPassphrase(NEW_PASSPHRASE);
  await awaitPolls();
  expect(tablet.getStatusKind()).toBe('upToDate');
  expect(
    network
      .getRecordStore()
      .listRecords()
      .filter((record) => record.deleted),
  ).toHaveLength(1);
  expect(await phone.listSessions()).toContainEqual(expect.objectContaining({ note: 'queued' }));
});

test('turning sync off keeps the key and the cloud copy', async () => {
  const { network, phone } = await createDevices();

  await phone.controller.turnOff();
  expect(phone.getStatusKind()).toBe('off');
  expect(network.getRecordStore().listRecords()).toHaveLength(1);

  await phone.controller.turnOn();
  await finishSyncRuns();
  expect(phone.getStatusKind()).toBe('upToDate');
});

test('the cloud copy can be deleted after a lapse, and local data stays', async () => {
  const { network, phone } = await createDevices();
  phone.faults.forcedStatus = 403;
  await phone.setInputs({ isPremium: false });

  await phone.controller.deleteCloudCopy();

  expect(network.getRecordStore()).toBeNull();
  expect(phone.getStatusKind()).toBe('off');
  expect(await phone.listSessions()).toHaveLength(1);
});

test('signing out clears the key and the cursor; signing in again uploads nothing twice', async () => {
  const { phone } = await createDevices();
  await awaitPolls();

  await phone.controller.forgetAccount();
  expect(await phone.loadKey()).toBeNull();

  phone.requests = [];
  await phone.join();
  expect(phone.requests.find(({ route }) => route === 'GET /sync/pull').query.since).toBeFalsy();
  expect(phone.listPushes()).toEqual([]);
  expect(await phone.listSessions()).toHaveLength(1);
});

test('signing out removes the key even when the database refuses writes', async () => {
  const { phone } = await createDevices();
  await phone.connection.execute('pragma query_only = on');

  await expect(phone.controller.forgetAccount()).rejects.toThrow();

  expect(await phone.loadKey()).toBeNull();
});

test('another account gets no request until the user confirms, and then every record', async () => {
  const { network, phone } = await createDevices();
  phone.requests = [];

  await phone.setInputs({ account: network.issueToken(OTHER_EMAIL) });
  await awaitPolls();
  expect(phone.getStatusKind()).toBe('confirmAccount');
  expect(phone.requests).toEqual([]);

  await phone.controller.confirmAccount();
  await phone.join(NEW_PASSPHRASE);
  expect(network.getRecordStore(OTHER_EMAIL).listRecords()).toHaveLength(1);
});
