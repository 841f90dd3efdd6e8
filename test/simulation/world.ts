import { AxiosError, type AxiosAdapter } from 'axios';

import { AccountSync, type SyncAccount } from '@/features/sync/engine/accountSync';
import { clearKeyAndCursor } from '@/features/sync/engine/keyStore';
import { ApiError } from '@/shared/api/apiError';
import { createDatabase, type Database } from '@/shared/database/database';
import type { SqlConnection } from '@/shared/services/sqlConnection';
import type { Clock } from '@/shared/services/system';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/shared/time';

import { createFakeAdapter, FAKE_SERVER_URL } from '../../dev/fakeServer/fakeAdapter';
import { createFakeServer } from '../../dev/fakeServer/fakeServer';
import { createSeededRandom, type SeededRandom } from '../../dev/seededRandom';
import { createManualClock } from '../database';
import { createMemoryStore } from '../services';
import { fastKeyDerivation } from '../syncServices';
import { ActionLog } from './actionLog';

const PASSPHRASE = 'simulated passphrase';
const MAX_LATENCY_MS = 200;
const CLOCK_SKEWS_MS = [0, 3 * SECOND_MS, -40 * SECOND_MS, 7 * MINUTE_MS, HOUR_MS, -5 * HOUR_MS];

/** One account on a fake server, and its devices. `clock` is the server's, and the true time. */
export class World {
  readonly clock = createManualClock('2026-03-04T09:00Z');
  readonly log = new ActionLog();
  readonly random: SeededRandom;
  readonly devices: Device[];
  readonly account: SyncAccount;
  /** The probability that a request is lost, and again that its response is. */
  lossRate = 0;
  /** Called before and after the server handles a request, to interleave other events. */
  interleave = async (): Promise<void> => {};
  private readonly serverAdapter: AxiosAdapter;

  constructor(seed: number, connections: SqlConnection[]) {
    const random = (this.random = createSeededRandom(seed));
    const pageSize = random.pickItem([1, 2, 5, 500]);
    const server = createFakeServer({ clock: this.clock, random, pageSize });
    this.serverAdapter = createFakeAdapter(server);
    this.account = server.accounts.issueToken('simulation@example.com');
    this.devices = connections.map((connection, index) => new Device(this, connection, index));
  }

  readonly adapter: AxiosAdapter = async (config) => {
    await this.transmitMessage();
    const [result] = await Promise.allSettled([this.serverAdapter(config)]);
    await this.transmitMessage();
    if (result.status === 'rejected') throw result.reason;
    return result.value;
  };

  private async transmitMessage(): Promise<void> {
    this.clock.advance(this.random.nextInteger(1, MAX_LATENCY_MS));
    await this.interleave();
    if (this.random.nextFraction() < this.lossRate) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
  }
}

export class Device {
  readonly name: string;
  readonly database: Database;
  skewMs: number;
  /** A call of `accountSync` is in progress. */
  isBusy = false;
  private accountSync: AccountSync;
  private readonly secureStore = createMemoryStore();
  private readonly clock: Clock = { now: () => this.world.clock.now() + this.skewMs };

  constructor(
    private readonly world: World,
    readonly connection: SqlConnection,
    index: number,
  ) {
    const { random } = world;
    this.name = `device-${index}`;
    this.skewMs = random.pickItem(CLOCK_SKEWS_MS);
    this.database = createDatabase({ connection, clock: this.clock, random, deviceId: this.name });
    this.accountSync = this.createAccountSync();
  }

  /** Loses everything that the engine holds in memory. */
  restart(): void {
    this.accountSync = this.createAccountSync();
  }

  async signOutAndIn(): Promise<void> {
    await clearKeyAndCursor(this.database, this.secureStore);
    this.restart();
  }

  /** Runs once, answering any passphrase prompt. Returns false if a message was lost. */
  synchronize(): Promise<boolean> {
    return this.runRequests(async () => {
      const options = { signal: new AbortController().signal, onProgress() {} };
      let status = await this.accountSync.synchronize(options);
      while (status) {
        if (status.kind === 'enterPassphrase') await this.accountSync.enterPassphrase(PASSPHRASE);
        else await this.accountSync.createPassphrase(PASSPHRASE);
        status = await this.accountSync.synchronize(options);
      }
    });
  }

  reset(): Promise<boolean> {
    return this.runRequests(() => this.accountSync.reset());
  }

  private async runRequests(sendRequests: () => Promise<void>): Promise<boolean> {
    this.isBusy = true;
    try {
      await sendRequests();
      return true;
    } catch (error) {
      if (error instanceof ApiError && error.kind === 'unreachable') return false;
      throw error;
    } finally {
      this.isBusy = false;
    }
  }

  private createAccountSync(): AccountSync {
    const { random, adapter, account } = this.world;
    const transport = { baseUrl: FAKE_SERVER_URL, adapter, subscribeToReconnect: () => () => {} };
    const { clock, secureStore } = this;
    const services = { clock, random, secureStore, transport, keyDerivation: fastKeyDerivation };
    return new AccountSync(this.database, services, account);
  }
}
