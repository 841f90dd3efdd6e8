import { createMemoryStore } from '@test/services';

import { markTokenRejected, readAccountSession, saveAccountSession } from './accountSession';

const SESSION = { accountId: 'id', email: 'ada@example.com', token: 'token', rejectedAt: null };

test('a 401 for an earlier token leaves the new session valid', async () => {
  const store = createMemoryStore();
  await saveAccountSession(store, SESSION);
  await markTokenRejected(store, 'earlier token', 1000);

  expect(await readAccountSession(store)).toEqual(SESSION);
});

test('a 401 during a sign-out does not restore the session', async () => {
  const store = createMemoryStore();
  await saveAccountSession(store, SESSION);
  await Promise.all([markTokenRejected(store, 'token', 1000), saveAccountSession(store, null)]);

  expect(await readAccountSession(store)).toBeNull();
});

test('a second 401 keeps the time of the first', async () => {
  const store = createMemoryStore();
  await saveAccountSession(store, SESSION);
  await markTokenRejected(store, 'token', 1000);
  await markTokenRejected(store, 'token', 2000);

  expect(await readAccountSession(store)).toEqual({ ...SESSION, rejectedAt: 1000 });
});
