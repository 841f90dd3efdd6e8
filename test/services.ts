import { scryptSync } from 'node:crypto';

import { createStore } from 'zustand/vanilla';

import { KEY_BYTE_COUNT, toScryptOptions } from '@/platform/scryptOptions';
import type { HttpTransport } from '@/shared/services/httpTransport';
import type { Services } from '@/shared/services/services';
import type { KeyDerivation, KeyValueStore } from '@/shared/services/system';

import { injectDatabaseFaults, type DatabaseFaults } from '../dev/databaseFaults';
import {
  createFakeBilling,
  INITIAL_BILLING_STATE,
  type FakeBillingStore,
} from '../dev/fakeBilling';
import { nodeRandom } from './database';
import { FakeFiles, FakePrinter } from './fakeFiles';
import { FakeNotifier } from './fakeNotifier';
import { createSqlJsConnection } from './sqlJsConnection';
import { TextDateTimePicker } from './TextDateTimePicker';

export const nodeKeyDerivation: KeyDerivation = {
  deriveKey: async (passphrase, salt, parameters) =>
    new Uint8Array(scryptSync(passphrase, salt, KEY_BYTE_COUNT, toScryptOptions(parameters))),
};

export function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

const offlineTransport: HttpTransport = {
  baseUrl: 'https://sync.test',
  adapter: ({ url }) => Promise.reject(new Error(`No server in this test for ${url}`)),
  subscribeToReconnect: () => () => undefined,
};

export interface TestServices extends Services {
  notifier: FakeNotifier;
  chime: { play: jest.Mock };
  lockScreen: { setContent: jest.Mock };
  files: FakeFiles;
  printer: FakePrinter;
  billingStore: FakeBillingStore;
  databaseFaults: DatabaseFaults;
  /** The device's database, whatever `databaseFaults` says. */
  openConnectionWithoutFaults: Services['openConnection'];
}

/** One simulated device. It keeps its data, so rendering the app on it again is a restart. */
export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  // Looks `Date` up on each call, so that Jest's fake timers drive it.
  const clock = overrides.clock ?? { now: () => Date.now() };
  const connection = createSqlJsConnection();
  const billingStore = createStore(() => INITIAL_BILLING_STATE);
  const databaseFaults = { failWrites: false, failDatabaseOpen: false };
  return {
    clock,
    random: nodeRandom,
    openConnection: injectDatabaseFaults(
      () => connection,
      () => databaseFaults,
    ),
    openConnectionWithoutFaults: () => connection,
    databaseFaults,
    secureStore: createMemoryStore(),
    flagStore: createMemoryStore(),
    notifier: new FakeNotifier(),
    chime: { play: jest.fn(async () => undefined) },
    lockScreen: { setContent: jest.fn(async () => undefined) },
    billing: createFakeBilling(billingStore, clock),
    billingStore,
    files: new FakeFiles(),
    printer: new FakePrinter(),
    keyDerivation: nodeKeyDerivation,
    transport: offlineTransport,
    DateTimePicker: TextDateTimePicker,
    ...overrides,
  };
}
