import { mergeDuplicateTags } from '@/features/tags/tagRepository';
import { reconcileTimer } from '@/features/timer/reconcileTimer';
import { ApiError } from '@/shared/api/apiError';
import type { EncryptedRecord } from '@/shared/api/types';
import { activeTimer, settings } from '@/shared/database/schema';
import {
  applyPulledRecords,
  type SyncedRecord,
  type SyncedTable,
} from '@/shared/database/syncedRecords';
import type { WriteTransaction } from '@/shared/database/transaction';

import { decryptRecord } from '../encryption/recordEncryption';
import { RECORD_FORMATS, RECORD_TYPES, type RecordType } from '../encryption/recordFormats';
import { estimateClockOffset, shiftAllRecords, shiftDirtyCountdowns } from './clockOffset';
import { mapInChunks } from './mapInChunks';
import { sendUnlessAborted, type PushHistory, type SyncContext } from './syncContext';
import { updateSyncState, type SyncState } from './syncStateRepository';

interface DecryptedPage {
  /** `row` is null for a record that failed to decrypt or validate. */
  entries: { type: RecordType; row: SyncedRecord<SyncedTable> | null }[];
  /** `null` when the account has no records. */
  cursor: string | null;
  hasMore: boolean;
  clockOffsetMs: number;
}

/** Applies every page after the cursor, then reconciles. Writes nothing when nothing changed. */
export function pullChanges(context: SyncContext, initialState: SyncState): Promise<void> {
  return context.database.writeInBatches(async (write) => {
    let state = initialState;
    let recordCount = 0;
    let page: DecryptedPage;
    do {
      page = await fetchPage(context, state);
      if (isUnchanged(state, page)) return;
      state = await write((tx) => applyPage(tx, state, page));
      recordCount += page.entries.length;
      if (page.hasMore && page.entries.length > 0) {
        context.onProgress({ kind: 'downloading', recordCount });
        await context.database.write(reloadTimer);
      }
    } while (page.hasMore);
  });
}

async function fetchPage(context: SyncContext, state: SyncState): Promise<DecryptedPage> {
  const { api, clock, key, history, signal } = context;
  const sentAt = clock.now();
  const response = await sendUnlessAborted(signal, () => api.pullRecords(key.keyId, state.cursor));
  const sample = { sentAt, receivedAt: clock.now(), serverTime: Date.parse(response.serverTime) };
  const clockOffsetMs = estimateClockOffset(sample, state.clockOffsetMs);
  if (clockOffsetMs === null && state.lastPulledAt === null) {
    throw new ApiError('unreachable', 'The first pull took too long to measure the clock offset');
  }
  const records = response.records.filter((record) => !consumeEcho(history, record));
  return {
    entries: await mapInChunks(records, (chunk) =>
      chunk.map((record) => ({ type: record.type, row: decryptRecord(key, record) })),
    ),
    cursor: response.records.length > 0 ? response.nextCursor : state.cursor,
    hasMore: response.hasMore,
    clockOffsetMs: clockOffsetMs ?? state.clockOffsetMs,
  };
}

/** Compares every field, so that an altered echo is decrypted, fails and is counted. */
function consumeEcho({ sentRecordById }: PushHistory, record: EncryptedRecord): boolean {
  const sent = sentRecordById.get(record.id);
  sentRecordById.delete(record.id);
  return (
    sent?.ciphertext === record.ciphertext &&
    sent.type === record.type &&
    sent.deleted === record.deleted &&
    Date.parse(sent.updatedAt) === Date.parse(record.updatedAt)
  );
}

/**
 * Other subscribers wait for the last page. The timer cannot: a command is checked against the
 * database, so a screen that showed a superseded session would have controls without effect.
 */
async function reloadTimer(tx: WriteTransaction): Promise<void> {
  tx.changedTables.add(activeTimer);
}

function isUnchanged(state: SyncState, page: DecryptedPage): boolean {
  return (
    page.cursor === state.cursor &&
    page.clockOffsetMs === state.clockOffsetMs &&
    state.lastPulledAt !== null &&
    !state.joining &&
    !state.unreconciled
  );
}

/** The cursor is saved in the transaction that applies the records. */
async function applyPage(
  tx: WriteTransaction,
  state: SyncState,
  page: DecryptedPage,
): Promise<SyncState> {
  const shiftMs = page.clockOffsetMs - state.clockOffsetMs;
  if (shiftMs !== 0) {
    await (state.lastPulledAt === null ? shiftAllRecords : shiftDirtyCountdowns)(tx, shiftMs);
  }
  for (const type of RECORD_TYPES) {
    const rows = page.entries.flatMap((entry) => (entry.type === type && entry.row) || []);
    if (type === 'settings' && state.joining && rows.length > 0) await tx.orm.delete(settings);
    await applyPulledRecords(tx, RECORD_FORMATS[type].table, rows);
  }

  const needsReconciliation = state.unreconciled || tx.changedTables.size > 0;
  const nextState: SyncState = {
    ...state,
    clockOffsetMs: page.clockOffsetMs,
    lastPulledAt: tx.now,
    cursor: page.cursor,
    joining: state.joining && page.hasMore,
    unreconciled: needsReconciliation && page.hasMore,
    skippedCount: state.skippedCount + page.entries.filter((entry) => !entry.row).length,
  };
  await updateSyncState(tx, nextState);
  if (needsReconciliation && !page.hasMore) {
    await mergeDuplicateTags(tx);
    await reconcileTimer(tx);
  }
  return nextState;
}
