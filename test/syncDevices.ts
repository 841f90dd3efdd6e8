import type { SettingsChanges } from '@/features/preferences/settings';
import { updateSettings } from '@/features/preferences/settingsRepository';
import { loadSyncKey } from '@/features/sync/engine/keyStore';
import { createSyncController } from '@/features/sync/engine/syncController';
import type { SyncInputs } from '@/features/sync/engine/syncSnapshot';
import { getRemainingSec } from '@/features/timer/machine/countdown';
import { advanceTimer, readTimerState, runTimerCommand } from '@/features/timer/timerRepository';
import { sessions } from '@/shared/database/schema';

import { createFakeAdapter, FAKE_SERVER_URL, NO_FAULTS } from '../dev/fakeServer/fakeAdapter';
import { createFakeServer, type FakeServerOptions } from '../dev/fakeServer/fakeServer';
import type { FakeRequest, FakeResponse } from '../dev/fakeServer/http';
import { createTestDatabase, nodeRandom } from './database';
import { createMemoryStore } from './services';
import { createSqlJsConnection } from './sqlJsConnection';
import { EMAIL } from './syncServer';
import { fastKeyDerivation } from './syncServices';

export const PASSPHRASE = 'correct horse battery';

/** Finishes the runs in progress, whose chunks are separated by timers, but starts no poll. */
export function finishSyncRuns(): Promise<void> {
  return jest.advanceTimersByTimeAsync(100);
}

/** Lets every device in the foreground poll twice: once to push, once to receive. */
export function awaitPolls(): Promise<void> {
  return jest.advanceTimersByTimeAsync(10_500);
}

/** A fake server and real sync controllers, on Jest's fake timers from 10:00 UTC. */
export function createSyncNetwork(options: Partial<FakeServerOptions> = {}) {
  jest.useFakeTimers({ now: new Date('2026-03-04T10:00Z') });
  jest.clearAllTimers();
  const server = createFakeServer({
    clock: { now: () => Date.now() },
    random: nodeRandom,
    ...options,
  });

  /** Signed in, premium and in the foreground, with sync off. */
  async function createDevice({ skewMs = 0, email = EMAIL } = {}) {
    const clock = { now: () => Date.now() + device.skewMs };
    const connection = await createSqlJsConnection();
    const deviceId = nodeRandom.createUuid();
    const database = await createTestDatabase({ clock, connection, deviceId });
    const secureStore = createMemoryStore();
    const reconnectListeners = new Set<() => void>();

    function handleRequest(request: FakeRequest): FakeResponse {
      device.requests.push(request);
      return device.interceptRequest(request) ?? server.handleRequest(request);
    }
    const adapter = createFakeAdapter({ handleRequest }, () => device.faults);
    const transport = {
      baseUrl: FAKE_SERVER_URL,
      adapter,
      subscribeToReconnect(listener: () => void) {
        reconnectListeners.add(listener);
        return () => void reconnectListeners.delete(listener);
      },
    };
    const keyDerivation = fastKeyDerivation;
    const services = { clock, random: nodeRandom, secureStore, keyDerivation, transport };
    const account = server.accounts.issueToken(email);
    let inputs: SyncInputs = { account, isPremium: true, isForeground: true };
    let stopController = (): void => {};

    const device = {
      database,
      connection,
      secureStore,
      skewMs,
      controller: createSyncController(database, services),
      faults: { ...NO_FAULTS },
      /** Each request that reached the server. */
      requests: [] as FakeRequest[],
      /** Returns a response to send instead of the server's. */
      interceptRequest: (_request: FakeRequest): FakeResponse | void => undefined,

      getSnapshot: () => device.controller.store.getState(),
      getStatusKind: () => device.getSnapshot().status.kind,
      listPushes: () => device.requests.filter(({ route }) => route === 'POST /sync/push'),
      loadKey: () => loadSyncKey(secureStore, account.accountId),
      listSessions: () => database.read((tx) => tx.orm.select().from(sessions)),
      readTimer: () => database.read(readTimerState),
      readRemainingSec: () =>
        database.read(async (tx) => getRemainingSec((await readTimerState(tx)).session!, tx)),
      advanceTimer: () => database.write(advanceTimer),

      async restart() {
        stopController();
        device.controller = createSyncController(database, services);
        stopController = device.controller.start();
        await device.setInputs({});
      },
      async setInputs(changes: Partial<SyncInputs>) {
        device.controller.setInputs((inputs = { ...inputs, ...changes }));
        await finishSyncRuns();
      },
      async reconnect() {
        device.faults.offline = false;
        reconnectListeners.forEach((listener) => listener());
        await finishSyncRuns();
      },
      /** Turns sync on and answers the passphrase prompt. */
      async join(passphrase = PASSPHRASE) {
        await device.controller.turnOn();
        await finishSyncRuns();
        const hasKey = device.getStatusKind() === 'enterPassphrase';
        await device.controller[hasKey ? 'enterPassphrase' : 'createPassphrase'](passphrase);
        await finishSyncRuns();
      },
      async changeSettings(changes: SettingsChanges) {
        await database.write((tx) => updateSettings(tx, changes));
        await finishSyncRuns();
      },
      async press(type: 'start' | 'pause' | 'resume' | 'stop') {
        const { session, position } = await device.readTimer();
        const command = { type, phase: position.phase, tagId: null, sessionId: session?.id ?? '' };
        await database.write((tx) => runTimerCommand(tx, command));
        await finishSyncRuns();
      },
    };
    await device.restart();
    return device;
  }

  async function createJoinedDevice(deviceOptions?: Parameters<typeof createDevice>[0]) {
    const device = await createDevice(deviceOptions);
    await device.join();
    return device;
  }

  const getRecordStore = (email = EMAIL) => server.accounts.getOrCreateAccount(email).recordStore;
  const issueToken = (email = EMAIL) => server.accounts.issueToken(email);
  return { server, createDevice, createJoinedDevice, getRecordStore, issueToken };
}
