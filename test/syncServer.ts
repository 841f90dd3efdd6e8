import { readAccountSession, saveAccountSession } from '@/features/account/accountSession';
import type { HttpTransport } from '@/shared/services/httpTransport';
import type { KeyValueStore } from '@/shared/services/system';

import { createFakeAdapter, FAKE_SERVER_URL, NO_FAULTS } from '../dev/fakeServer/fakeAdapter';
import { createFakeServer, type FakeServer } from '../dev/fakeServer/fakeServer';
import type { FakeAccount } from '../dev/fakeServer/accounts';
import { nodeRandom } from './database';

export const EMAIL = 'ada@example.com';

/** The fake server, and the connection of the device under test to it. */
export class TestServer {
  readonly fake: FakeServer;
  readonly faults = { ...NO_FAULTS };
  /** The route of each request that the device under test has sent, such as `GET /account`. */
  readonly routes: string[] = [];
  readonly transport: HttpTransport;
  /** The last sign-in code that the server sent. */
  code = '';
  private readonly reconnectListeners = new Set<() => void>();

  constructor(pageSize?: number) {
    this.fake = createFakeServer({
      clock: { now: () => Date.now() },
      random: nodeRandom,
      pageSize,
      log: (line) => (this.code = line.slice(-6)),
    });
    const adapter = createFakeAdapter(this.fake, () => this.faults);
    this.transport = {
      baseUrl: FAKE_SERVER_URL,
      adapter: (config) => {
        this.routes.push(`${config.method?.toUpperCase()} ${config.url}`);
        return adapter(config);
      },
      subscribeToReconnect: (listener) => {
        this.reconnectListeners.add(listener);
        return () => this.reconnectListeners.delete(listener);
      },
    };
  }

  get account(): FakeAccount {
    return this.fake.accounts.getOrCreateAccount(EMAIL);
  }

  reconnect(): void {
    this.faults.offline = false;
    this.reconnectListeners.forEach((listener) => listener());
  }

  async signIn(secureStore: KeyValueStore): Promise<void> {
    const grant = this.fake.accounts.issueToken(EMAIL);
    await saveAccountSession(secureStore, { ...grant, email: EMAIL, rejectedAt: null });
  }

  async revokeToken(secureStore: KeyValueStore): Promise<void> {
    this.fake.accounts.revokeToken((await readAccountSession(secureStore))!.token);
  }
}
