import type { EncryptedRecord, KeyParameters, PullResponse } from '@/shared/api/types';

import { HttpError } from './http';

export const MAX_BATCH_RECORDS = 500;
export const MAX_BODY_BYTES = 1024 * 1024;
const MAX_CIPHERTEXT_BYTES = 16 * 1024;
/** An upper bound on the JSON around a ciphertext, and on the JSON around a page's records. */
const JSON_OVERHEAD_BYTES = 160;

export interface RecordLimits {
  pageSize: number;
  maxAccountRecords: number;
}

/** An account's sync key and the records that were encrypted with it. */
export class RecordStore {
  /** In the order of `changeNumber`, which is the cursor. */
  private readonly entriesById = new Map<
    string,
    { record: EncryptedRecord; changeNumber: number }
  >();
  private lastChangeNumber = 0;

  constructor(
    readonly key: KeyParameters,
    private readonly limits: RecordLimits,
  ) {}

  listRecords(): EncryptedRecord[] {
    return Array.from(this.entriesById.values(), ({ record }) => record);
  }

  /** Stores each record that is new or strictly later, or none if the quota would be exceeded. */
  storeRecords(records: EncryptedRecord[]): void {
    const newRecords = records.filter(({ id }) => !this.entriesById.has(id));
    const excessRecord = newRecords[this.limits.maxAccountRecords - this.entriesById.size];
    if (excessRecord) {
      throw new HttpError('quota_exceeded', `Record ${excessRecord.id}: the account is full`);
    }
    for (const record of records) {
      const stored = this.entriesById.get(record.id)?.record;
      if (!stored || Date.parse(record.updatedAt) > Date.parse(stored.updatedAt)) {
        this.replaceRecord(record);
      }
    }
  }

  /** Stores `record` unconditionally. Tests call it to simulate tampering by the server. */
  replaceRecord(record: EncryptedRecord): void {
    this.entriesById.delete(record.id);
    this.entriesById.set(record.id, { record, changeNumber: ++this.lastChangeNumber });
  }

  readPage(since: number): Omit<PullResponse, 'serverTime'> {
    const records: EncryptedRecord[] = [];
    let cursor = since;
    let pageBytes = JSON_OVERHEAD_BYTES;
    for (const { record, changeNumber } of this.entriesById.values()) {
      if (changeNumber <= since) continue;
      pageBytes += JSON_OVERHEAD_BYTES + record.ciphertext.length;
      if (records.length === this.limits.pageSize || pageBytes > MAX_BODY_BYTES) break;
      records.push(record);
      cursor = changeNumber;
    }
    return { records, nextCursor: String(cursor), hasMore: cursor < this.lastChangeNumber };
  }
}

export function validateBatch(records: EncryptedRecord[]): void {
  if (records.length > MAX_BATCH_RECORDS) {
    throw new HttpError('payload_too_large', `The batch exceeds ${MAX_BATCH_RECORDS} records`);
  }
  const seenIds = new Set<string>();
  for (const { id, ciphertext } of records) {
    const ciphertextBytes = Math.floor((ciphertext.replace(/=+$/, '').length * 3) / 4);
    if (ciphertextBytes > MAX_CIPHERTEXT_BYTES) {
      throw new HttpError('payload_too_large', `Record ${id}: ciphertext is too long`);
    }
    if (seenIds.has(id)) throw new HttpError('invalid_request', `Record ${id}: id occurs twice`);
    seenIds.add(id);
  }
}
