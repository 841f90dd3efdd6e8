import { readSettings } from '@/features/preferences/settingsRepository';
import { isApiError } from '@/shared/api/apiError';
import type { Transaction } from '@/shared/database/transaction';

import { NewerFormatError } from '../encryption/newerFormatError';
import type {
  FailureStatus,
  SetupStatus,
  SyncProgress,
  SyncSnapshot,
  SyncStatus,
} from '../syncStatus';
import type { SyncAccount } from './accountSync';
import { countDirtyRows, countDirtyVersions } from './dirtyRecords';
import type { Rejection } from './syncContext';
import { readSyncState } from './syncStateRepository';

export interface SyncInputs {
  account: SyncAccount | null;
  isPremium: boolean;
  isForeground: boolean;
}

/** The state of the current run, or the result of the last one. */
export type RunState =
  { kind: 'connecting' } | { kind: 'synced' } | SyncProgress | SetupStatus | FailureStatus;

/** What the device database says about sync. */
export interface LocalState {
  syncOn: boolean;
  /** Dirty rows that the server has not refused. */
  unsentCount: number;
  pendingCount: number;
  skippedCount: number;
  rejectedCount: number;
  isAccountFull: boolean;
  lastPulledAt: number | null;
}

export const SYNC_OFF_STATE: LocalState = {
  syncOn: false,
  unsentCount: 0,
  pendingCount: 0,
  skippedCount: 0,
  rejectedCount: 0,
  isAccountFull: false,
  lastPulledAt: null,
};

export async function readLocalState(
  tx: Transaction,
  rejections: Rejection[],
): Promise<LocalState> {
  if (!(await readSettings(tx)).syncOn) return SYNC_OFF_STATE;
  const { skippedCount, lastPulledAt } = await readSyncState(tx);
  const { rowCount, pendingCount } = await countDirtyRows(tx);
  const rejectedCount = await countDirtyVersions(tx, rejections);
  return {
    syncOn: true,
    unsentCount: rowCount - rejectedCount,
    pendingCount,
    skippedCount,
    rejectedCount,
    isAccountFull: rejections.some((rejection) => rejection.isAccountFull),
    lastPulledAt,
  };
}

export function classifyFailure(error: unknown): FailureStatus {
  if (error instanceof NewerFormatError) return { kind: 'updateRequired' };
  if (isApiError(error, 'unauthorized')) return { kind: 'signInAgain' };
  if (isApiError(error, 'forbidden')) return { kind: 'lapsed' };
  return { kind: isApiError(error, 'unreachable') ? 'offline' : 'failed' };
}

/** Retrying cannot end these states: each needs a new token, a renewal or an update. */
export function isPaused({ kind }: RunState): boolean {
  return kind === 'signInAgain' || kind === 'lapsed' || kind === 'updateRequired';
}

export function deriveStatus(inputs: SyncInputs, local: LocalState, run: RunState): SyncStatus {
  if (!inputs.account) return { kind: 'signedOut' };
  if (!local.syncOn) return { kind: 'off' };
  if (!inputs.isPremium) return { kind: 'lapsed' };
  if (run.kind !== 'synced') return run;
  if (local.unsentCount > 0) return { kind: 'pending' };
  if (local.rejectedCount > 0) return { kind: 'rejected', isAccountFull: local.isAccountFull };
  return { kind: 'upToDate' };
}

export const INITIAL_SNAPSHOT: SyncSnapshot = {
  status: { kind: 'loading' },
  pendingCount: 0,
  skippedCount: 0,
  rejectedCount: 0,
  lastSyncedAt: null,
};
