import type { ApiClient } from '@/shared/api/apiClient';
import type { EncryptedRecord } from '@/shared/api/types';
import type { Database } from '@/shared/database/database';
import type { Clock, RandomSource } from '@/shared/services/system';

import type { RecordHeader } from '../encryption/recordEncryption';
import type { SyncKey } from '../encryption/syncKey';
import type { SyncProgress } from '../syncStatus';

export interface Rejection extends RecordHeader {
  isAccountFull: boolean;
}

/** What the runs under one key share in memory. Losing it costs only repeated work. */
export interface PushHistory {
  /** Acknowledged records, each until a pull returns it. */
  sentRecordById: Map<string, EncryptedRecord>;
  /** The versions that the server refused, which later runs leave out. */
  rejectionById: Map<string, Rejection>;
}

export function createPushHistory(): PushHistory {
  return { sentRecordById: new Map(), rejectionById: new Map() };
}

export interface SyncContext {
  database: Database;
  api: Pick<ApiClient, 'pullRecords' | 'pushRecords'>;
  clock: Clock;
  random: RandomSource;
  accountId: string;
  key: SyncKey;
  history: PushHistory;
  /** Once aborted, the run sends no further request and ignores the response in flight. */
  signal: AbortSignal;
  onProgress(progress: SyncProgress): void;
}

/** Rejects as soon as `signal` is aborted, so that nothing waits for a request in flight. */
export function sendUnlessAborted<Result>(
  signal: AbortSignal,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new Error('The sync run was aborted'));
    if (signal.aborted) return handleAbort();
    signal.addEventListener('abort', handleAbort);
    sendRequest()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}
