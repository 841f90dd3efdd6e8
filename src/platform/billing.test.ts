import { saveAccountSession } from '@/features/account/accountSession';
import { FREE_ENTITLEMENT } from '@/features/billing/entitlement';
import { DAY_MS } from '@/shared/time';
import { createManualClock } from '@test/database';
import { createMemoryStore } from '@test/services';
import { TestServer } from '@test/syncServer';

import { createBilling } from './billing';

let server, secureStore, clock, billing;

beforeEach(() => {
  server = new TestServer();
  secureStore = createMemoryStore();
  clock = createManualClock();
  billing = createBilling({ secureStore, clock, transport: server.transport });
});

test('a signed-out device is free and makes no request', async () => {
  expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  expect(await billing.restore()).toEqual({ status: 'signInRequired' });
  expect(server.routes).toEqual([]);
});

test('a build without a server has nothing to restore', async () => {
  const transport = { ...server.transport, baseUrl: null };

  expect(await createBilling({ secureStore, clock, transport }).restore()).toEqual({
    status: 'checked',
    entitlement: FREE_ENTITLEMENT,
  });
});

describe('signed in', () => {
  beforeEach(() => server.signIn(secureStore));

  test('the entitlement is the account’s', async () => {
    const expiresAt = '2030-01-31T00:00:00.000Z';
    server.account.entitlement = { premium: true, productId: 'yearly', expiresAt };
    const entitlement = { premium: true, productId: 'yearly', expiresAt: Date.parse(expiresAt) };

    expect(await billing.getEntitlement()).toEqual(entitlement);
    expect(await billing.restore()).toEqual({ status: 'checked', entitlement });
  });

  test('an unreachable server rejects, so that the cached entitlement stands', async () => {
    server.faults.offline = true;

    await expect(billing.getEntitlement()).rejects.toMatchObject({ kind: 'unreachable' });
  });

  test('an unreadable secure store is not a sign-out', async () => {
    secureStore.getItem = () => Promise.reject(new Error('Keychain locked'));

    await expect(billing.getEntitlement()).rejects.toThrow('Keychain locked');
  });

  test('after a 401 the cached entitlement stands for three days and no longer', async () => {
    await server.revokeToken(secureStore);

    await expect(billing.getEntitlement()).rejects.toMatchObject({ kind: 'unauthorized' });
    clock.advance(3 * DAY_MS - 1);
    await expect(billing.getEntitlement()).rejects.toMatchObject({ kind: 'unauthorized' });
    clock.advance(1);
    expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  test('after a 401 Restore asks for a sign-in', async () => {
    await server.revokeToken(secureStore);

    expect(await billing.restore()).toEqual({ status: 'signInRequired' });
  });

  test('a response that arrives after a sign-out is discarded', async () => {
    const adapter = async (config) => {
      await saveAccountSession(secureStore, null);
      return server.transport.adapter(config);
    };
    const transport = { ...server.transport, adapter };

    await expect(createBilling({ secureStore, clock, transport }).getEntitlement()).rejects.toThrow(
      'The account changed',
    );
  });
});
