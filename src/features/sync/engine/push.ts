import { isApiError, type ApiError } from '@/shared/api/apiError';
import type { EncryptedRecord } from '@/shared/api/types';

import { encryptRecords, type PlainRecord } from '../encryption/recordEncryption';
import { countDirtyRows, listDirtyRecords, markRecordsClean } from './dirtyRecords';
import { mapInChunks } from './mapInChunks';
import { sendUnlessAborted, type SyncContext } from './syncContext';

const MAX_BATCH_RECORDS = 500;
const MAX_BATCH_BYTES = 1024 * 1024;
/** An upper bound on the JSON around one ciphertext. */
const JSON_OVERHEAD_BYTES = 160;
/** A full account refuses every new record. The rest wait for the next run, so that pulls go on. */
const MAX_REFUSALS_PER_RUN = 50;
/** Bounds `sentRecordById` to about 40 MB. The echo of any further record is decrypted. */
const MAX_SENT_RECORDS = 50_000;

interface Upload {
  plain: PlainRecord;
  encrypted: EncryptedRecord;
}

/** Uploads each dirty row once, except the versions that the server has refused. */
export async function pushChanges(context: SyncContext): Promise<void> {
  const { database, history } = context;
  const { rowCount: totalCount } = await database.read(countDirtyRows);
  if (totalCount === 0) return;

  let recordCount = 0;
  let refusalCount = 0;
  let records: PlainRecord[] = [];
  do {
    const after = records.at(-1);
    records = await database.read((tx) => listDirtyRecords(tx, after, MAX_BATCH_RECORDS));
    const unsentRecords = records.filter(
      ({ id, updatedAt }) => history.rejectionById.get(id)?.updatedAt !== updatedAt,
    );
    if (totalCount > MAX_BATCH_RECORDS && unsentRecords.length > 0) {
      context.onProgress({ kind: 'uploading', recordCount, totalCount });
    }

    const batches = splitByBytes(await encryptUploads(context, unsentRecords));
    for (let batch = batches.shift(); batch; batch = batches.shift()) {
      const refusal = await sendBatch(context, batch);
      if (!refusal) continue;
      batches.unshift(...isolateRejectedRecord(context, batch, refusal));
      if (++refusalCount === MAX_REFUSALS_PER_RUN) return;
    }
    recordCount = Math.min(totalCount, recordCount + records.length);
  } while (records.length === MAX_BATCH_RECORDS);
}

async function encryptUploads(context: SyncContext, records: PlainRecord[]): Promise<Upload[]> {
  const { key, random } = context;
  const encryptedRecords = await mapInChunks(records, (chunk) =>
    encryptRecords(key, random, chunk),
  );
  return encryptedRecords.map((encrypted, index) => ({ plain: records[index]!, encrypted }));
}

function splitByBytes(uploads: Upload[]): Upload[][] {
  const batches: Upload[][] = [];
  let batchBytes = Infinity;
  for (const upload of uploads) {
    const uploadBytes = upload.encrypted.ciphertext.length + JSON_OVERHEAD_BYTES;
    if (batchBytes + uploadBytes > MAX_BATCH_BYTES) {
      batches.push([]);
      batchBytes = 0;
    }
    batches[batches.length - 1]!.push(upload);
    batchBytes += uploadBytes;
  }
  return batches;
}

/** Returns the error if the server refused the content of `batch`, and throws any other error. */
async function sendBatch(context: SyncContext, batch: Upload[]): Promise<ApiError | null> {
  const { api, database, key, history, signal } = context;
  const records = batch.map((upload) => upload.encrypted);
  try {
    await sendUnlessAborted(signal, () => api.pushRecords(key.keyId, records));
  } catch (error) {
    if (isApiError(error, 'tooLarge') || isApiError(error, 'invalidRequest')) return error;
    throw error;
  }
  const headers = batch.map((upload) => upload.plain);
  await database.write((tx) => markRecordsClean(tx, headers));
  const { sentRecordById, rejectionById } = history;
  for (const record of records) {
    if (sentRecordById.size < MAX_SENT_RECORDS) sentRecordById.set(record.id, record);
    rejectionById.delete(record.id);
  }
  return null;
}

/** Rejects the record at fault, if it is known, and returns the others in halves to send again. */
function isolateRejectedRecord(
  { history }: SyncContext,
  batch: Upload[],
  { details }: ApiError,
): Upload[][] {
  const rejected =
    batch.length === 1 ? batch[0] : batch.find((upload) => upload.plain.id === details.recordId);
  if (rejected) {
    const { id, type, updatedAt, deleted } = rejected.plain;
    const isAccountFull = details.code === 'quota_exceeded';
    history.rejectionById.set(id, { id, type, updatedAt, deleted, isAccountFull });
  }
  const others = batch.filter((upload) => upload !== rejected);
  const middle = Math.ceil(others.length / 2);
  return [others.slice(0, middle), others.slice(middle)].filter((half) => half.length > 0);
}
