import { updateSession } from '@/features/sessions/sessionRepository';
import { HOUR_MS, MINUTE_MS } from '@/shared/time';
import { buildSession, insertSessions } from '@test/factories';
import { awaitPolls, createSyncNetwork, finishSyncRuns } from '@test/syncDevices';

async function createPair(phoneSkewMs = 0) {
  const network = createSyncNetwork();
  const phone = await network.createJoinedDevice({ skewMs: phoneSkewMs });
  return { network, phone, tablet: await network.createJoinedDevice() };
}

/** Moves the time without firing a timer, as for suspended apps. */
function skipMinutes(minutes) {
  jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
}

async function listLivePhases(device) {
  const rows = (await device.listSessions()).filter((row) => !row.deleted);
  return rows.map(({ phase, status }) => `${status} ${phase}`).sort();
}

test('a second device shows the same countdown within ten seconds, and pauses the first', async () => {
  const { phone, tablet } = await createPair();

  await phone.press('start');
  await jest.advanceTimersByTimeAsync(5000);
  expect(await tablet.readRemainingSec()).toBe(await phone.readRemainingSec());

  await tablet.press('pause');
  await jest.advanceTimersByTimeAsync(5000);
  expect((await phone.readTimer()).session.status).toBe('paused');
});

test('the countdowns agree when one clock is an hour ahead', async () => {
  const { phone, tablet } = await createPair(HOUR_MS);

  await phone.press('start');
  await awaitPolls();

  expect([await phone.readRemainingSec(), await tablet.readRemainingSec()]).toEqual([1490, 1490]);
});

test('a later edit wins over a device whose clock is an hour ahead', async () => {
  const { phone, tablet } = await createPair(HOUR_MS);
  const session = buildSession('2026-03-01T08:00');
  await insertSessions(phone.database, [session]);
  await awaitPolls();
  phone.faults.offline = true;
  await phone.database.write((tx) => updateSession(tx, session.id, { note: 'phone' }));
  await awaitPolls();
  await tablet.database.write((tx) => updateSession(tx, session.id, { note: 'tablet' }));
  await finishSyncRuns();

  await phone.reconnect();

  expect(await phone.listSessions()).toMatchObject([{ note: 'tablet' }]);
});

test('the first pull converts earlier stamps to server time and keeps the countdown', async () => {
  const network = createSyncNetwork();
  const phone = await network.createDevice({ skewMs: HOUR_MS });
  const startTime = Date.now();
  await phone.press('start');
  skipMinutes(5);

  await phone.join();
  const tablet = await network.createJoinedDevice();

  expect(await tablet.listSessions()).toMatchObject([{ updatedAt: startTime }]);
  expect([await phone.readRemainingSec(), await tablet.readRemainingSec()]).toEqual([1200, 1200]);
});

test('two devices that complete one phase record one session and one break', async () => {
  const { phone, tablet } = await createPair();
  await phone.press('start');
  await awaitPolls();
  skipMinutes(25);

  await Promise.all([phone.advanceTimer(), tablet.advanceTimer()]);
  await awaitPolls();

  expect(await listLivePhases(phone)).toEqual(['completed focus', 'running break']);
  expect(await listLivePhases(tablet)).toEqual(['completed focus', 'running break']);
});

test('a phone that slept through the end of a phase does not overwrite a pause', async () => {
  const { phone, tablet } = await createPair();
  await phone.press('start');
  await awaitPolls();
  await phone.setInputs({ isForeground: false });
  skipMinutes(10);
  await tablet.press('pause');
  skipMinutes(60);

  await phone.advanceTimer();
  await phone.setInputs({ isForeground: true });
  await awaitPolls();

  expect(await listLivePhases(phone)).toEqual(['paused focus']);
  expect(await listLivePhases(tablet)).toEqual(['paused focus']);
});

test.each([-HOUR_MS, HOUR_MS])(
  'a session started offline after a clock change of %i ms keeps its countdown',
  async (changeMs) => {
    const { phone, tablet } = await createPair();
    phone.faults.offline = true;
    phone.skewMs += changeMs;
    await phone.press('start');
    skipMinutes(5);

    await phone.reconnect();
    await awaitPolls();

    expect([await phone.readRemainingSec(), await tablet.readRemainingSec()]).toEqual([1190, 1190]);
  },
);

test('a pull corrects a synced countdown after a clock change', async () => {
  const { phone } = await createPair();
  await phone.press('start');

  phone.skewMs += 3 * MINUTE_MS;
  await awaitPolls();

  expect(await phone.readRemainingSec()).toBe(1490);
});
