import { randomBytes, randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createApiClient, type ApiClient } from '@/shared/api/apiClient';
import type { EncryptedRecord, KeyParameters } from '@/shared/api/types';
import { nodeRandom } from '@test/database';

import { createFakeAdapter, FAKE_SERVER_URL } from '../dev/fakeServer/fakeAdapter';
import { createFakeServer } from '../dev/fakeServer/fakeServer';
import { EMAIL, type CodeSource } from './support/syncFlows';
import { test as baseTest } from './support/syncServer';

const TIME = '2026-03-04T10:00:00.000Z';
const LATER_TIME = '2026-03-04T10:00:00.001Z';

interface Server extends CodeSource {
  createClient(token?: string): ApiClient;
}

const realServerTest = baseTest.extend<{ server: Server }>({
  server: ({ syncServer: { url, readCode } }, provide) =>
    provide({ readCode, createClient: (token) => createApiClient({ baseUrl: url }, token) }),
});

const fakeServerTest = baseTest.extend<{ server: Server }>({
  async server({}, provide) {
    const logLines: string[] = [];
    const log = (line: string): void => void logLines.push(line);
    const adapter = createFakeAdapter(createFakeServer({ clock: Date, random: nodeRandom, log }));
    await provide({
      readCode: async (email) => logLines.shift()!.replace(`Sign-in code for ${email}: `, ''),
      createClient: (token) => createApiClient({ baseUrl: FAKE_SERVER_URL, adapter }, token),
    });
  },
});

function createBase64(byteCount: number): string {
  return randomBytes(byteCount).toString('base64');
}

function buildKey(): KeyParameters {
  const kdf = { algorithm: 'scrypt', n: 2 ** 17, r: 8, p: 1 } as const;
  return { keyId: randomUUID(), kdf, salt: createBase64(16), verifier: createBase64(48) };
}

function buildRecord(overrides: Partial<EncryptedRecord> = {}): EncryptedRecord {
  const header = { id: randomUUID(), type: 'session', updatedAt: TIME, deleted: false } as const;
  return { ...header, ciphertext: createBase64(40), ...overrides };
}

function buildRecords(recordCount: number, byteCount = 40): EncryptedRecord[] {
  return Array.from({ length: recordCount }, () =>
    buildRecord({ ciphertext: createBase64(byteCount) }),
  );
}

function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

async function requestCode(server: Server, email = EMAIL): Promise<string> {
  await server.createClient().requestCode(email);
  return server.readCode(email);
}

async function signIn(server: Server, email = EMAIL): Promise<ApiClient> {
  const code = await requestCode(server, email);
  const { token } = await server.createClient().verifyCode({ email, code });
  return server.createClient(token);
}

async function signInWithKey(server: Server): Promise<{ api: ApiClient; keyId: string }> {
  const api = await signIn(server);
  return { api, keyId: (await api.createSyncKey(buildKey())).keyId };
}

function expectError(request: Promise<unknown>, kind: string, details = {}): Promise<void> {
  return expect(request).rejects.toMatchObject({ kind, details });
}

for (const [serverName, test] of [
  ['fake server', fakeServerTest],
  ['real server', realServerTest],
] as const) {
  test.describe(serverName, () => {
    test('an email address is trimmed and lower-cased', async ({ server }) => {
      await server.createClient().requestCode(' Ada@Example.com ');
      const code = await server.readCode(EMAIL);
      const { token } = await server.createClient().verifyCode({ email: 'ADA@example.com', code });

      expect(await server.createClient(token).getAccount()).toEqual({
        email: EMAIL,
        entitlement: { premium: true, productId: 'development', expiresAt: null },
      });
    });

    test('a malformed email address or code is invalid', async ({ server }) => {
      const api = server.createClient();

      await expectError(api.requestCode('ada@@example.com'), 'invalidRequest');
      await expectError(api.verifyCode({ email: EMAIL, code: '12345' }), 'invalidRequest');
    });

    test('a code works once', async ({ server }) => {
      const request = { email: EMAIL, code: await requestCode(server) };
      await server.createClient().verifyCode(request);

      await expectError(server.createClient().verifyCode(request), 'unauthorized');
    });

    test('five wrong codes lock both routes for 15 minutes', async ({ server }) => {
      const api = server.createClient();
      const code = await requestCode(server);
      for (let attempt = 0; attempt < 5; attempt++) {
        const request = api.verifyCode({ email: EMAIL, code: getWrongCode(code) });
        await expectError(request, 'unauthorized', { code: 'invalid_code' });
      }

      const lock = { code: 'sign_in_locked', retryAfterSec: expect.closeTo(900, -2) };
      await expectError(api.verifyCode({ email: EMAIL, code }), 'rateLimited', lock);
      await expectError(api.requestCode(EMAIL), 'rateLimited', lock);
    });

    test('the eleventh code in an hour is refused', async ({ server }) => {
      for (let codeCount = 0; codeCount < 10; codeCount++) await requestCode(server);

      await expectError(server.createClient().requestCode(EMAIL), 'rateLimited', {
        code: 'rate_limited',
        retryAfterSec: expect.closeTo(3600, -2),
      });
    });

    test('signing out revokes only that token', async ({ server }) => {
      const phone = await signIn(server);
      const tablet = await signIn(server);
      await phone.revokeToken();

      await expectError(phone.getAccount(), 'unauthorized', { code: 'invalid_token' });
      expect((await tablet.getAccount()).email).toBe(EMAIL);
    });

    test('deleting the account removes its tokens and its key', async ({ server }) => {
      const { api } = await signInWithKey(server);
      await api.deleteAccount();
      const newAccount = await signIn(server);

      await expectError(api.getAccount(), 'unauthorized');
      await expectError(newAccount.getSyncKey(), 'notFound');
    });

    test('the first key wins, and repeating it is harmless', async ({ server }) => {
      const api = await signIn(server);
      const key = buildKey();
      await api.createSyncKey(key);
      await api.createSyncKey(key);

      await expectError(api.createSyncKey(buildKey()), 'conflict', { code: 'key_exists' });
      expect(await api.getSyncKey()).toEqual(key);
    });

    test('push and pull require the account’s own current key', async ({ server }) => {
      const { keyId } = await signInWithKey(server);
      const other = await signIn(server, 'grace@example.com');

      const mismatch = { code: 'key_mismatch' };
      await expectError(other.pullRecords(keyId, null), 'conflict', mismatch);
      await expectError(other.pushRecords(keyId, [buildRecord()]), 'conflict', mismatch);
    });

    test('only a strictly later record replaces a stored one', async ({ server }) => {
      const { api, keyId } = await signInWithKey(server);
      const [tied, replaced] = [buildRecord(), buildRecord()];
      const tombstone = buildRecord({ id: replaced.id, updatedAt: LATER_TIME, deleted: true });
      await api.pushRecords(keyId, [replaced, tied]);
      await api.pushRecords(keyId, [buildRecord({ id: tied.id }), tombstone]);

      expect((await api.pullRecords(keyId, null)).records).toEqual([tied, tombstone]);
    });

    test('the cursor follows arrival, not updatedAt', async ({ server }) => {
      const { api, keyId } = await signInWithKey(server);
      await api.pushRecords(keyId, [buildRecord({ updatedAt: LATER_TIME })]);
      const { nextCursor } = await api.pullRecords(keyId, null);
      const offlineEdit = buildRecord();
      await api.pushRecords(keyId, [offlineEdit]);

      expect((await api.pullRecords(keyId, nextCursor)).records).toEqual([offlineEdit]);
    });

    test('a repeated push leaves the cursor where it was', async ({ server }) => {
      const { api, keyId } = await signInWithKey(server);
      const records = buildRecords(2);
      await api.pushRecords(keyId, records);
      const { nextCursor } = await api.pullRecords(keyId, null);
      await api.pushRecords(keyId, records);

      expect(await api.pullRecords(keyId, nextCursor)).toEqual({
        records: [],
        nextCursor,
        hasMore: false,
        serverTime: expect.stringMatching(/^\d{4}-.*\.\d{3}Z$/),
      });
    });

    for (const { limit, records, pageLength } of [
      { limit: '500 records', records: buildRecords(502), pageLength: 500 },
      { limit: '1 MiB', records: buildRecords(50, 16_384), pageLength: 47 },
    ]) {
      test(`a page ends at ${limit}`, async ({ server }) => {
        const { api, keyId } = await signInWithKey(server);
        await api.pushRecords(keyId, records.slice(0, 25));
        await api.pushRecords(keyId, records.slice(25));
        const firstPage = await api.pullRecords(keyId, null);
        const lastPage = await api.pullRecords(keyId, firstPage.nextCursor);

        expect(firstPage).toMatchObject({ records: records.slice(0, pageLength), hasMore: true });
        expect(lastPage).toMatchObject({ records: records.slice(pageLength), hasMore: false });
      });
    }

    test('a batch over the count or the body limit is too large', async ({ server }) => {
      const { api, keyId } = await signInWithKey(server);

      await expectError(api.pushRecords(keyId, buildRecords(501)), 'tooLarge');
      await expectError(api.pushRecords(keyId, buildRecords(49, 16_384)), 'tooLarge');
    });

    test('a rejected batch names the record at fault and stores nothing', async ({ server }) => {
      const { api, keyId } = await signInWithKey(server);
      const valid = buildRecord();
      for (const [record, kind] of [
        [buildRecord({ ciphertext: createBase64(16_385) }), 'tooLarge'],
        [buildRecord({ ciphertext: 'not base64' }), 'invalidRequest'],
        [buildRecord({ updatedAt: '2026-03-04T10:00:00' }), 'invalidRequest'],
        [valid, 'invalidRequest'],
      ] as const) {
        await expectError(api.pushRecords(keyId, [valid, record]), kind, { recordId: record.id });
      }

      expect((await api.pullRecords(keyId, null)).records).toEqual([]);
    });

    test('a reset removes the records with the key', async ({ server }) => {
      const { api, keyId } = await signInWithKey(server);
      await api.pushRecords(keyId, buildRecords(1));
      await api.resetSync();
      const newKey = await api.createSyncKey(buildKey());

      await expectError(api.pullRecords(keyId, null), 'conflict');
      expect((await api.pullRecords(newKey.keyId, null)).records).toEqual([]);
    });

    test('a repeated reset does not remove a newer key', async ({ server }) => {
      const { api, keyId } = await signInWithKey(server);
      await api.resetSync(keyId);
      const newKey = await api.createSyncKey(buildKey());
      await api.resetSync(keyId);

      expect(await api.getSyncKey()).toEqual(newKey);
    });
  });
}
