import { readFileSync } from 'node:fs';

import { decryptRecord } from '@/features/sync/encryption/recordEncryption';
import { unlockSyncKey } from '@/features/sync/encryption/syncKey';
import * as schema from '@/shared/database/schema';

import { createTestDatabase } from './database';
import cloudCopy from './fixtures/v1/cloudCopy.json';
import expectedRows from './fixtures/v1/rows.json';
import { nodeKeyDerivation } from './services';
import { createSqlJsConnection } from './sqlJsConnection';

// `database.sql` and `cloudCopy.json` hold what version 1 stores. Never regenerate them: every later
// version must read them. Only `rows.json`, the expected result, follows the schema.

test('a version-1 device database is read whole', async () => {
  const connection = await createSqlJsConnection();
  await connection.execute(readFileSync('test/fixtures/v1/database.sql', 'utf8'));
  const database = await createTestDatabase({ connection });

  const rows = {};
  for (const [name, table] of Object.entries(schema)) {
    if (name in expectedRows) rows[name] = await database.read((tx) => tx.orm.select().from(table));
  }

  expect(rows).toEqual(expectedRows);
});

test('a version-1 cloud copy is unlocked by its passphrase and read whole', async () => {
  const { passphrase, keyParameters, records } = cloudCopy;
  const { settings, tags, activeTimer, sessions } = expectedRows;

  const key = await unlockSyncKey(nodeKeyDerivation, keyParameters, passphrase);

  expect(records.map((record) => decryptRecord(key, record))).toEqual(
    [settings, tags, activeTimer, sessions].flat().map((row) => ({ ...row, dirty: undefined })),
  );
});
