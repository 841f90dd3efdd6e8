export type SyncProgress =
  /** The server does not report how many records remain. */
  | { kind: 'downloading'; recordCount: number }
  | { kind: 'uploading'; recordCount: number; totalCount: number };

/** The statuses in which records cannot be exchanged until the user acts. */
export type SetupStatus =
  /** This device's records were last synced with another account. */
  | { kind: 'confirmAccount' }
  | { kind: 'createPassphrase' | 'enterPassphrase'; wasResetElsewhere: boolean };

export type FailureStatus = {
  kind: 'offline' | 'failed' | 'signInAgain' | 'lapsed' | 'updateRequired';
};

export type SyncStatus =
  | { kind: 'loading' | 'signedOut' | 'off' | 'connecting' | 'pending' | 'upToDate' }
  /** Every remaining dirty row was refused by the server. */
  | { kind: 'rejected'; isAccountFull: boolean }
  | SyncProgress
  | SetupStatus
  | FailureStatus;

export interface SyncSnapshot {
  status: SyncStatus;
  /** Dirty focus sessions and tags. Zero while sync is off. */
  pendingCount: number;
  /** Pulled records that failed to decrypt or validate. */
  skippedCount: number;
  /** Dirty rows that the server refused. */
  rejectedCount: number;
  /** In device time. An idle poll does not publish it, so it lags while `upToDate`. */
  lastSyncedAt: number | null;
}
