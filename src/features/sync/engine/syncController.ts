import type { StoreApi } from 'zustand/vanilla';

import { updateSettings } from '@/features/preferences/settingsRepository';
import type { Database } from '@/shared/database/database';
import type { Unsubscribe } from '@/shared/services/system';

import type { SyncSnapshot } from '../syncStatus';
import type {
  AccountSync,
  CreatePassphraseResult,
  EnterPassphraseResult,
  SyncServices,
} from './accountSync';
import { clearKeyAndCursor } from './keyStore';
import { SyncScheduler } from './syncScheduler';
import type { SyncInputs } from './syncSnapshot';

/** An operation that makes a request rejects with an `ApiError` when the request fails. */
export interface SyncController {
  store: StoreApi<SyncSnapshot>;
  /** Starts syncing on local changes, on reconnect and on a timer. Returns the function to stop. */
  start(): Unsubscribe;
  setInputs(inputs: SyncInputs): void;
  /** Runs at once, lifts a pause and retries rejected records. */
  syncNow(): void;
  turnOn(): Promise<void>;
  /** Keeps the key and the cloud copy. */
  turnOff(): Promise<void>;
  /** Allows records that were synced with another account to be uploaded to this one. */
  confirmAccount(): Promise<void>;
  createPassphrase(passphrase: string): Promise<CreatePassphraseResult>;
  enterPassphrase(passphrase: string): Promise<EnterPassphraseResult>;
  /** Deletes the cloud copy and its key, so that a new passphrase can be created. */
  reset(): Promise<void>;
  /** Deletes the cloud copy and its key, and turns sync off. Works without premium. */
  deleteCloudCopy(): Promise<void>;
  /** For sign-out: clears the key and the cursor, and turns sync off. */
  forgetAccount(): Promise<void>;
}

export function createSyncController(database: Database, services: SyncServices): SyncController {
  const scheduler = new SyncScheduler(database, services);

  function runAccountOperation<Result>(
    operation: (accountSync: AccountSync) => Promise<Result>,
  ): Promise<Result> {
    return scheduler.runOperation(() => {
      if (!scheduler.accountSync) throw new Error('The operation requires a signed-in account');
      return operation(scheduler.accountSync);
    });
  }

  function runWhileStopped<Result>(work: () => Promise<Result>): Promise<Result> {
    return scheduler.runOperation(() => work().finally(() => scheduler.restart()));
  }

  function saveSyncOn(syncOn: boolean): Promise<void> {
    return database.write((tx) => updateSettings(tx, { syncOn }));
  }

  return {
    store: scheduler.store,
    start: () => scheduler.start(),
    setInputs: (inputs) => scheduler.setInputs(inputs),
    syncNow: () => scheduler.retryNow(),
    turnOn: () => runWhileStopped(() => saveSyncOn(true)),
    turnOff: () => runWhileStopped(() => saveSyncOn(false)),
    confirmAccount: () =>
      runAccountOperation(async (accountSync) => {
        await accountSync.confirmAccount();
        scheduler.setRunState({ kind: 'connecting' });
      }),
    createPassphrase: (passphrase) =>
      runAccountOperation(async (accountSync) => {
        const result = await accountSync.createPassphrase(passphrase);
        if (result === 'accepted') scheduler.setRunState({ kind: 'connecting' });
        if (result === 'keyExists') {
          scheduler.setRunState({ kind: 'enterPassphrase', wasResetElsewhere: false });
        }
        return result;
      }),
    enterPassphrase: (passphrase) =>
      runAccountOperation(async (accountSync) => {
        const result = await accountSync.enterPassphrase(passphrase);
        if (result === 'accepted') scheduler.setRunState({ kind: 'connecting' });
        if (result === 'noKey') {
          scheduler.setRunState({ kind: 'createPassphrase', wasResetElsewhere: true });
        }
        return result;
      }),
    reset: () =>
      runAccountOperation(async (accountSync) => {
        await accountSync.reset();
        scheduler.setRunState({ kind: 'createPassphrase', wasResetElsewhere: false });
      }),
    deleteCloudCopy: () =>
      runAccountOperation(async (accountSync) => {
        await accountSync.deleteCloudCopy();
        await saveSyncOn(false);
      }),
    forgetAccount: () =>
      runWhileStopped(async () => {
        // The key goes first, so that it is removed even when the database refuses writes.
        await clearKeyAndCursor(database, services.secureStore);
        await saveSyncOn(false);
      }),
  };
}
