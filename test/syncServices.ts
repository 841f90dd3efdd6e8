import { createHash } from 'node:crypto';

import type { SqlConnection } from '@/shared/services/sqlConnection';
import type { KeyDerivation } from '@/shared/services/system';

/** Stands in for scrypt, which takes half a second by design. */
export const fastKeyDerivation: KeyDerivation = {
  deriveKey: async (passphrase, salt) =>
    new Uint8Array(createHash('sha256').update(salt).update(passphrase).digest()),
};

/** The number of rows that `connection` has inserted, updated or deleted since it was opened. */
export async function countRowWrites(connection: SqlConnection): Promise<number> {
  const rows = await connection.query('select total_changes()', []);
  return Number(rows[0]?.[0]);
}
