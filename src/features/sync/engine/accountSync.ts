import { createApiClient, type ApiClient } from '@/shared/api/apiClient';
import { isApiError } from '@/shared/api/apiError';
import type { KeyParameters } from '@/shared/api/types';
import type { Database } from '@/shared/database/database';
import type { Services } from '@/shared/services/services';

import { isPassphraseLongEnough } from '../encryption/passphrase';
import { assertKnownKdf, createSyncKey, unlockSyncKey, type SyncKey } from '../encryption/syncKey';
import type { SetupStatus } from '../syncStatus';
import { loadSyncKey, removeSyncKey, saveSyncKey } from './keyStore';
import { runSync } from './runSync';
import { createPushHistory, sendUnlessAborted, type SyncContext } from './syncContext';
import { readSyncState, updateSyncState } from './syncStateRepository';

export type SyncServices = Pick<
  Services,
  'clock' | 'random' | 'secureStore' | 'keyDerivation' | 'transport'
>;

export interface SyncAccount {
  accountId: string;
  token: string;
}

export type CreatePassphraseResult = 'accepted' | 'tooShort' | 'keyExists';
export type EnterPassphraseResult = 'accepted' | 'wrong' | 'noKey';

/** The key and the runs of one signed-in account. The caller makes one call at a time. */
export class AccountSync {
  history = createPushHistory();
  private readonly accountId: string;
  private readonly api: ApiClient;
  /** Spares each poll a read of the secure store. */
  private cachedKey: SyncKey | null = null;
  /** The account's key when the server last reported it. */
  private inspectedKeyId: string | undefined;

  constructor(
    private readonly database: Database,
    private readonly services: SyncServices,
    account: SyncAccount,
  ) {
    this.accountId = account.accountId;
    this.api = createApiClient(services.transport, account.token);
  }

  /** Runs `runSync` and returns null, or returns the step that the user must take first. */
  async synchronize(
    options: Pick<SyncContext, 'signal' | 'onProgress'>,
  ): Promise<SetupStatus | null> {
    const { database, api, accountId, history } = this;
    const { clock, random, secureStore } = this.services;
    const state = await database.read(readSyncState);
    if (state.accountId !== null && state.accountId !== accountId) {
      return { kind: 'confirmAccount' };
    }

    const key = (this.cachedKey ??= await loadSyncKey(secureStore, accountId));
    if (key) {
      try {
        await runSync({ database, api, clock, random, accountId, key, history, ...options });
        return null;
      } catch (error) {
        if (!isApiError(error, 'conflict')) throw error;
        await this.removeKey();
      }
    }

    const parameters = await sendUnlessAborted(options.signal, () => this.fetchKeyParameters());
    if (parameters) assertKnownKdf(parameters);
    return {
      kind: parameters ? 'enterPassphrase' : 'createPassphrase',
      wasResetElsewhere: state.keyId !== null && state.keyId !== parameters?.keyId,
    };
  }

  confirmAccount(): Promise<void> {
    const changes = { accountId: this.accountId, keyId: null, joining: true };
    return this.database.write((tx) => updateSyncState(tx, changes));
  }

  async createPassphrase(passphrase: string): Promise<CreatePassphraseResult> {
    if (!isPassphraseLongEnough(passphrase)) return 'tooShort';
    const { key, parameters } = await createSyncKey(this.services, passphrase);
    try {
      await this.api.createSyncKey(parameters);
    } catch (error) {
      if (!isApiError(error, 'conflict')) throw error;
      // The existing key can be from an earlier attempt whose response was lost.
      return (await this.enterPassphrase(passphrase)) === 'accepted' ? 'accepted' : 'keyExists';
    }
    await this.saveKey(key);
    return 'accepted';
  }

  async enterPassphrase(passphrase: string): Promise<EnterPassphraseResult> {
    const parameters = await this.fetchKeyParameters();
    if (!parameters) return 'noKey';
    const key = await unlockSyncKey(this.services.keyDerivation, parameters, passphrase);
    if (!key) return 'wrong';
    await this.saveKey(key);
    return 'accepted';
  }

  /** Deletes only the key that this device last saw, so a retry cannot wipe a newer one. */
  async reset(): Promise<void> {
    await this.api.resetSync(this.cachedKey?.keyId ?? this.inspectedKeyId);
    await this.forgetDeletedKey();
  }

  async deleteCloudCopy(): Promise<void> {
    await this.api.resetSync();
    await this.forgetDeletedKey();
  }

  private async fetchKeyParameters(): Promise<KeyParameters | null> {
    try {
      const parameters = await this.api.getSyncKey();
      this.inspectedKeyId = parameters.keyId;
      return parameters;
    } catch (error) {
      if (isApiError(error, 'notFound')) return null;
      throw error;
    }
  }

  private async saveKey(key: SyncKey): Promise<void> {
    await saveSyncKey(this.services.secureStore, this.accountId, key);
    this.cachedKey = key;
    this.history = createPushHistory();
  }

  private async removeKey(): Promise<void> {
    await removeSyncKey(this.services.secureStore);
    this.inspectedKeyId = this.cachedKey?.keyId ?? this.inspectedKeyId;
    this.cachedKey = null;
    this.history = createPushHistory();
  }

  /** Clears `keyId` too, so that this device's own reset is not reported as another's. */
  private async forgetDeletedKey(): Promise<void> {
    await this.removeKey();
    await this.database.write((tx) => updateSyncState(tx, { keyId: null }));
  }
}
