import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Database } from '@/shared/database/database';
import type { Unsubscribe } from '@/shared/services/system';
import { createTaskQueue } from '@/shared/taskQueue';

import type { SyncSnapshot } from '../syncStatus';
import { AccountSync, type SyncServices } from './accountSync';
import { getBackoffMs, POLL_INTERVAL_MS } from './backoff';
import {
  classifyFailure,
  deriveStatus,
  INITIAL_SNAPSHOT,
  isPaused,
  readLocalState,
  SYNC_OFF_STATE,
  type LocalState,
  type RunState,
  type SyncInputs,
} from './syncSnapshot';

/** Decides when to run, keeps runs and operations from overlapping, and publishes the status. */
export class SyncScheduler {
  readonly store = createStore<SyncSnapshot>(() => INITIAL_SNAPSHOT);
  accountSync: AccountSync | null = null;
  private inputs: SyncInputs | null = null;
  private local: LocalState | null = null;
  private runState: RunState = { kind: 'connecting' };
  private lastSyncedAt: number | null = null;
  private failureCount = 0;
  private isStarted = false;
  private isRunQueued = false;
  private readonly enqueue = createTaskQueue();
  private abortController = new AbortController();
  private timeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly database: Database,
    private readonly services: SyncServices,
  ) {}

  start(): Unsubscribe {
    const subscriptions = [
      this.database.subscribe(() => void this.handleDatabaseChange()),
      this.services.transport.subscribeToReconnect(() => this.requestRun()),
    ];
    this.isStarted = true;
    this.requestRun();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.isStarted = false;
      this.abortRun();
    };
  }

  setInputs(inputs: SyncInputs): void {
    const previous = this.inputs;
    const { account, isPremium, isForeground } = (this.inputs = inputs);
    const hasNewToken = account?.token !== previous?.account?.token;
    if (account?.accountId !== previous?.account?.accountId) this.lastSyncedAt = null;
    if (!previous || hasNewToken || isPremium !== previous.isPremium) {
      this.abortRun();
      this.restart();
      this.requestRun();
    } else if (isForeground && !previous.isForeground) {
      // Meanwhile another device can have changed records or renewed the subscription.
      const { kind } = this.runState;
      if (kind === 'synced' || kind === 'lapsed') this.runState = { kind: 'connecting' };
      this.requestRun();
    } else if (!isForeground && previous.isForeground) {
      clearTimeout(this.timeout);
      // No retry runs in the background, so the one that was waiting runs now.
      if (this.local?.unsentCount) this.requestRun();
    }
  }

  /** Drops the key, the rejections and the pause that are held in memory. */
  restart(): void {
    const account = this.inputs?.account;
    this.accountSync = account ? new AccountSync(this.database, this.services, account) : null;
    this.runState = { kind: 'connecting' };
    this.failureCount = 0;
  }

  retryNow(): void {
    this.accountSync?.history.rejectionById.clear();
    if (isPaused(this.runState)) this.runState = { kind: 'connecting' };
    this.requestRun();
  }

  /** Aborts the current run, runs `operation` alone, publishes its effect, then runs again. */
  runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    this.abortRun();
    return this.enqueue(async () => {
      try {
        return await operation();
      } catch (error) {
        const failure = classifyFailure(error);
        if (isPaused(failure)) this.runState = failure;
        throw error;
      } finally {
        await this.refreshSnapshot();
        this.requestRun();
      }
    });
  }

  /** For an operation that has made the result of the last run obsolete. */
  setRunState(runState: RunState): void {
    this.runState = runState;
  }

  private abortRun(): void {
    clearTimeout(this.timeout);
    this.abortController.abort();
    this.abortController = new AbortController();
    this.isRunQueued = false;
  }

  private requestRun(): void {
    if (!this.isStarted || this.isRunQueued) return;
    this.isRunQueued = true;
    const { signal } = this.abortController;
    void this.enqueue(() => this.run(signal));
  }

  private async run(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    this.isRunQueued = false;
    clearTimeout(this.timeout);
    await this.refreshSnapshot();
    const { accountSync, inputs, local } = this;
    if (!accountSync || !inputs?.isPremium || !local?.syncOn || isPaused(this.runState)) return;

    const runState = await this.synchronize(accountSync, signal);
    if (signal.aborted) return;
    this.runState = runState;
    if (runState.kind === 'synced') this.lastSyncedAt = this.services.clock.now();
    const hasFailed = runState.kind === 'offline' || runState.kind === 'failed';
    this.failureCount = hasFailed ? this.failureCount + 1 : 0;
    if (this.inputs?.isForeground && !isPaused(runState)) {
      const delayMs = hasFailed
        ? getBackoffMs(this.failureCount, this.services.random)
        : POLL_INTERVAL_MS;
      this.timeout = setTimeout(() => this.requestRun(), delayMs);
    }
    await this.refreshSnapshot();
  }

  private async synchronize(accountSync: AccountSync, signal: AbortSignal): Promise<RunState> {
    const onProgress = (progress: RunState): void => {
      if (signal.aborted) return;
      this.runState = progress;
      this.publishSnapshot();
    };
    try {
      return (await accountSync.synchronize({ signal, onProgress })) ?? { kind: 'synced' };
    } catch (error) {
      return classifyFailure(error);
    }
  }

  private async handleDatabaseChange(): Promise<void> {
    await this.refreshSnapshot();
    if (this.local?.unsentCount) this.requestRun();
  }

  private async refreshSnapshot(): Promise<void> {
    const rejections = [...(this.accountSync?.history.rejectionById.values() ?? [])];
    try {
      this.local = this.accountSync
        ? await this.database.read((tx) => readLocalState(tx, rejections))
        : SYNC_OFF_STATE;
    } catch (error) {
      this.runState = classifyFailure(error);
    }
    this.publishSnapshot();
  }

  /** Keeps the snapshot's identity unless a field other than `lastSyncedAt` differs. */
  private publishSnapshot(): void {
    if (!this.inputs || !this.local) return;
    const current = this.store.getState();
    const derivedStatus = deriveStatus(this.inputs, this.local, this.runState);
    const status = shallow(derivedStatus, current.status) ? current.status : derivedStatus;
    const { pendingCount, skippedCount, rejectedCount, lastPulledAt } = this.local;
    const next = { ...current, status, pendingCount, skippedCount, rejectedCount };
    if (shallow(next, current)) return;
    this.store.setState({ ...next, lastSyncedAt: this.lastSyncedAt ?? lastPulledAt });
  }
}
