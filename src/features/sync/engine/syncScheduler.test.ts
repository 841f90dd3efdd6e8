import { eraseDatabase } from '@/shared/database/eraseDatabase';
import { buildSession, insertSessions } from '@test/factories';
import { awaitPolls, createSyncNetwork, finishSyncRuns } from '@test/syncDevices';

async function createPhone() {
  const network = createSyncNetwork();
  const phone = await network.createJoinedDevice();
  phone.requests = [];
  return { network, phone };
}

async function addSession(device) {
  await insertSessions(device.database, [buildSession('2026-03-01T08:00')]);
  await finishSyncRuns();
}

test('with sync off there is no request', async () => {
  const phone = await createSyncNetwork().createDevice();

  await addSession(phone);
  await phone.reconnect();
  await awaitPolls();

  expect(phone.getSnapshot()).toMatchObject({ status: { kind: 'off' }, pendingCount: 0 });
  expect(phone.requests).toEqual([]);
});

test.each([
  ['signedOut', { account: null }],
  ['lapsed', { isPremium: false }],
])('while %s there is no request', async (kind, inputs) => {
  const { phone } = await createPhone();

  await phone.setInputs(inputs);
  await addSession(phone);
  await awaitPolls();

  expect(phone.getStatusKind()).toBe(kind);
  expect(phone.requests).toEqual([]);
});

test('it polls every five seconds in the foreground only, and at once on returning', async () => {
  const { phone } = await createPhone();

  await jest.advanceTimersByTimeAsync(15_000);
  expect(phone.requests).toHaveLength(3);

  await phone.setInputs({ isForeground: false });
  await awaitPolls();
  expect(phone.requests).toHaveLength(3);

  await phone.setInputs({ isForeground: true });
  expect(phone.requests).toHaveLength(4);
});

test('a local change is pushed at once, in the background too', async () => {
  const { phone } = await createPhone();
  await phone.setInputs({ isForeground: false });

  await addSession(phone);

  expect(phone.requests.map(({ route }) => route)).toEqual(['GET /sync/pull', 'POST /sync/push']);
});

test('a push in flight completes after the app is backgrounded', async () => {
  const { network, phone } = await createPhone();
  const tablet = await network.createJoinedDevice();
  phone.faults.delayMs = 1000;

  await phone.press('start');
  await phone.setInputs({ isForeground: false });
  await awaitPolls();

  expect((await tablet.readTimer()).session).toMatchObject({ status: 'running' });
});

test('a change that awaits a retry is pushed when the app is backgrounded', async () => {
  const { phone } = await createPhone();
  phone.faults.forcedStatus = 500;
  await addSession(phone);
  phone.faults.forcedStatus = null;

  await phone.setInputs({ isForeground: false });

  expect(phone.getSnapshot().pendingCount).toBe(0);
});

test('after a return to the foreground the status is not up to date until a pull', async () => {
  const { phone } = await createPhone();
  await phone.setInputs({ isForeground: false });
  phone.faults.delayMs = 3000;

  await phone.setInputs({ isForeground: true });

  expect(phone.getStatusKind()).toBe('connecting');
});

test('offline changes are counted, and pushed on reconnect', async () => {
  const { phone } = await createPhone();
  phone.faults.offline = true;

  await addSession(phone);
  await addSession(phone);
  await phone.changeSettings({ focusMin: 30 });
  expect(phone.getSnapshot()).toMatchObject({ status: { kind: 'offline' }, pendingCount: 2 });

  await phone.reconnect();
  expect(phone.getSnapshot()).toMatchObject({ status: { kind: 'upToDate' }, pendingCount: 0 });
});

test('going offline publishes the time of the last idle poll', async () => {
  const { phone } = await createPhone();
  await jest.advanceTimersByTimeAsync(60_000);
  const offlineAt = Date.now();

  phone.faults.offline = true;
  await awaitPolls();

  expect(phone.getSnapshot().lastSyncedAt).toBeGreaterThan(offlineAt - 5000);
});

test('a dirty row that is not counted still ends the up-to-date status', async () => {
  const { phone } = await createPhone();
  phone.faults.delayMs = 1000;

  await phone.changeSettings({ focusMin: 30 });

  expect(phone.getSnapshot()).toMatchObject({ status: { kind: 'pending' }, pendingCount: 0 });
});

test('changes during a run start one more run, not one each', async () => {
  const { phone } = await createPhone();
  phone.faults.delayMs = 1000;

  for (let count = 0; count < 4; count += 1) await addSession(phone);
  await jest.advanceTimersByTimeAsync(4000);

  expect(phone.requests.map(({ route }) => route)).toEqual([
    'GET /sync/pull',
    'POST /sync/push',
    'GET /sync/pull',
  ]);
});

test('server errors are retried with backoff, and a success restores the poll', async () => {
  const { phone } = await createPhone();
  phone.interceptRequest = () => ({ status: 503 });

  await jest.advanceTimersByTimeAsync(120_000);
  expect(phone.getStatusKind()).toBe('failed');
  expect(phone.requests.length).toBeLessThanOrEqual(6);

  phone.interceptRequest = () => undefined;
  await jest.advanceTimersByTimeAsync(120_000);
  phone.requests = [];
  await jest.advanceTimersByTimeAsync(10_000);
  expect(phone.requests).toHaveLength(2);
});

test('a 401 pauses sync until there is a new token, and keeps the key', async () => {
  const { network, phone } = await createPhone();
  phone.faults.forcedStatus = 401;
  await addSession(phone);
  phone.faults.forcedStatus = null;

  await phone.reconnect();
  await awaitPolls();
  expect(phone.getSnapshot()).toMatchObject({ status: { kind: 'signInAgain' }, pendingCount: 1 });

  await phone.setInputs({ account: network.issueToken() });
  expect(phone.getStatusKind()).toBe('upToDate');
});

test('a 403 pauses sync until the next foreground', async () => {
  const { phone } = await createPhone();
  phone.faults.forcedStatus = 403;
  await addSession(phone);
  phone.faults.forcedStatus = null;

  await awaitPolls();
  expect(phone.getStatusKind()).toBe('lapsed');

  await phone.setInputs({ isForeground: false });
  await phone.setInputs({ isForeground: true });
  expect(phone.getStatusKind()).toBe('upToDate');
});

test('syncNow lifts a pause', async () => {
  const { phone } = await createPhone();
  phone.faults.forcedStatus = 403;
  await addSession(phone);
  phone.faults.forcedStatus = null;

  phone.controller.syncNow();
  await finishSyncRuns();

  expect(phone.getStatusKind()).toBe('upToDate');
});

test('a failed read of the secure store is retried, and asks for no passphrase', async () => {
  const { phone } = await createPhone();
  jest.spyOn(phone.secureStore, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));

  await phone.restart();
  expect(phone.getStatusKind()).toBe('failed');

  await awaitPolls();
  expect(phone.getStatusKind()).toBe('upToDate');
});

test('a response in flight writes nothing into an erased database', async () => {
  const { network, phone } = await createPhone();
  await addSession(await network.createJoinedDevice());
  phone.faults.delayMs = 3000;
  await phone.reconnect();

  await phone.controller.forgetAccount();
  await eraseDatabase(phone.database);
  await awaitPolls();

  expect(phone.requests).toHaveLength(1);
  expect(await phone.listSessions()).toEqual([]);
  expect(phone.getStatusKind()).toBe('off');
});
