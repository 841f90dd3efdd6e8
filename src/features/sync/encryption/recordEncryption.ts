import type { EncryptedRecord } from '@/shared/api/types';
import type { SyncedRecord, SyncedTable } from '@/shared/database/syncedRecords';
import type { RandomSource } from '@/shared/services/system';

import { decryptText, encryptText, NONCE_BYTE_COUNT } from './cipher';
import { NewerFormatError } from './newerFormatError';
import { FORMAT_VERSION, RECORD_FORMATS, type RecordType } from './recordFormats';
import type { SyncKey } from './syncKey';

/** The fields that the server can read. */
export interface RecordHeader {
  id: string;
  type: RecordType;
  updatedAt: number;
  deleted: boolean;
}

export interface PlainRecord extends RecordHeader {
  /** JSON text. */
  payload: string;
}

export function encodeAssociatedData(key: SyncKey, header: RecordHeader): string {
  return JSON.stringify([key.keyId, header.id, header.type, header.updatedAt, header.deleted]);
}

export function encryptRecords(
  key: SyncKey,
  random: RandomSource,
  records: PlainRecord[],
): EncryptedRecord[] {
  const nonces = random.createBytes(records.length * NONCE_BYTE_COUNT);
  return records.map((record, index) => {
    const nonce = nonces.subarray(index * NONCE_BYTE_COUNT, (index + 1) * NONCE_BYTE_COUNT);
    return {
      id: record.id,
      type: record.type,
      // Unlike `toISOString`, this does not throw on an invalid time: the server rejects it.
      updatedAt: new Date(record.updatedAt).toJSON(),
      deleted: record.deleted,
      ciphertext: encryptText(key.bytes, nonce, encodeAssociatedData(key, record), record.payload),
    };
  });
}

/**
 * Returns the row that `record` holds, or null if it fails to decrypt or validate.
 * Throws `NewerFormatError` for an authentic payload of a later format version.
 */
export function decryptRecord(
  key: SyncKey,
  record: EncryptedRecord,
): SyncedRecord<SyncedTable> | null {
  const { id, type, deleted } = record;
  const updatedAt = Date.parse(record.updatedAt);
  const associatedData = encodeAssociatedData(key, { id, type, updatedAt, deleted });
  const payload = parsePayload(decryptText(key.bytes, associatedData, record.ciphertext));
  if (typeof payload?.version === 'number' && payload.version > FORMAT_VERSION) {
    throw new NewerFormatError(`Record ${id} has format version ${payload.version}`);
  }
  if (payload?.version !== FORMAT_VERSION || !(type in RECORD_FORMATS)) return null;

  const { live, tombstone, fixedId = id.toLowerCase() } = RECORD_FORMATS[type];
  const format = deleted ? tombstone : live;
  if (!format || id !== fixedId) return null;
  const { data } = format.schema.safeParse(payload);
  if (!data) return null;
  const row = format.defaults ? { ...format.defaults, ...data } : data;
  return Object.assign(row, { id, updatedAt, deleted });
}

function parsePayload(text: string | null): { version?: unknown } | null {
  try {
    return text === null ? null : JSON.parse(text);
  } catch {
    return null;
  }
}
