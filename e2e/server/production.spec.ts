import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';

import { expect, type APIRequestContext } from '@playwright/test';

import { EMAIL } from '../support/syncFlows';
import { test } from './fixtures';
import type { SmtpInbox } from './smtpInbox';

async function signIn(request: APIRequestContext, url: string, inbox: SmtpInbox) {
  await expect(await request.post(`${url}/auth/code`, { data: { email: EMAIL } })).toBeOK();
  await expect.poll(() => inbox.messages).toMatchObject([{ recipients: [EMAIL] }]);
  const code = inbox.messages[0]?.source.match(/sign-in code is (\d{6})/)?.[1];
  const response = await request.post(`${url}/auth/verify`, { data: { email: EMAIL, code } });
  await expect(response).toBeOK();
  const { token } = await response.json();
  return { code, token, headers: { Authorization: `Bearer ${token}` } };
}

test('sync is refused until the CLI grants premium', async ({
  request,
  server,
  inbox,
  runModule,
}) => {
  const { headers } = await signIn(request, server.url, inbox);
  const data = {
    keyId: crypto.randomUUID(),
    kdf: { algorithm: 'scrypt', n: 2 ** 17, r: 8, p: 1 },
    salt: Buffer.alloc(16).toString('base64'),
    verifier: Buffer.alloc(44).toString('base64'),
  };
  const putKey = () => request.put(`${server.url}/sync/key`, { headers, data });
  expect((await putKey()).status()).toBe(403);

  expect(await runModule(`app.cli grant ${EMAIL}`).exitCode).toBe(0);

  expect((await putKey()).status()).toBe(201);
});

test('the log holds no code, token or email address', async ({ request, server, inbox }) => {
  const { code, token, headers } = await signIn(request, server.url, inbox);

  await request.get(`${server.url}/account`, { headers });

  await expect.poll(server.getLog).toContain('GET /account');
  for (const secret of [code, token, EMAIL]) expect(server.getLog()).not.toContain(secret);
});

test('an oversized chunked body gets 413 before it ends', async ({ server }) => {
  const upload = createHttpRequest(`${server.url}/sync/push`, { method: 'POST' });

  upload.write(Buffer.alloc(1024 * 1024 + 1));

  const [response] = await once(upload, 'response');
  upload.destroy();
  expect(response.statusCode).toBe(413);
});

test.describe('with implicit TLS', () => {
  test.use({ smtpSecurity: 'tls' });

  test('the emailed code signs in', async ({ request, server, inbox }) => {
    const { headers } = await signIn(request, server.url, inbox);

    await expect(await request.get(`${server.url}/account`, { headers })).toBeOK();
  });
});

for (const [description, smtpSecurity, environmentOverrides] of [
  ['is not trusted', 'starttls', { SSL_CERT_FILE: '/dev/null' }],
  ['names another host', 'tls', { SMTP_HOST: 'localhost' }],
] as const) {
  test.describe(`with an SMTP certificate that ${description}`, () => {
    test.use({ smtpSecurity, environmentOverrides });

    test('no code is sent', async ({ request, server, inbox }) => {
      await request.post(`${server.url}/auth/code`, { data: { email: EMAIL } });

      await expect.poll(server.getLog).toContain('not sent: SSLCertVerificationError');
      expect(inbox.messages).toEqual([]);
    });
  });
}

test.describe('with a weak secret', () => {
  test.use({ environmentOverrides: { SECRET_KEY: 'secret' } });

  test('the production entry refuses to start', async ({ runModule }) => {
    const entry = runModule('app.main');

    expect(await entry.exitCode).toBe(3);
    expect(entry.getOutput()).toContain('SECRET_KEY must be at least 32 random characters');
  });
});
