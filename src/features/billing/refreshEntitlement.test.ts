import { DAY_MS } from '@/shared/time';
import { createManualClock, createTestDatabase } from '@test/database';

import { FREE_ENTITLEMENT, isPremium } from './entitlement';
import { readEntitlement, saveEntitlement } from './entitlementRepository';
import { refreshEntitlement } from './refreshEntitlement';

const EXPIRES_AT = Date.parse('2026-04-01T00:00Z');
const SUBSCRIPTION = { premium: true, productId: 'premium_monthly', expiresAt: EXPIRES_AT };
const rejectAsOffline = () => Promise.reject(new Error('offline'));

async function isPremiumAfterCheck(checkTime, getEntitlement) {
  const clock = createManualClock(EXPIRES_AT - DAY_MS);
  const database = await createTestDatabase({ clock });
  await database.write((tx) => saveEntitlement(tx, SUBSCRIPTION));
  clock.set(checkTime);
  await refreshEntitlement(database, { getEntitlement });
  return isPremium(await database.read(readEntitlement), checkTime);
}

test('premium lasts through the 3-day grace while the provider is unreachable', async () => {
  expect(await isPremiumAfterCheck(EXPIRES_AT + 3 * DAY_MS - 1, rejectAsOffline)).toBe(true);
});

test('premium ends with the grace period', async () => {
  expect(await isPremiumAfterCheck(EXPIRES_AT + 3 * DAY_MS, rejectAsOffline)).toBe(false);
});

test('there is no grace once the provider confirms the expiry', async () => {
  expect(await isPremiumAfterCheck(EXPIRES_AT + 1, async () => SUBSCRIPTION)).toBe(false);
});

test('a refund ends premium before its expiry', async () => {
  expect(await isPremiumAfterCheck(EXPIRES_AT - 1, async () => FREE_ENTITLEMENT)).toBe(false);
});

test('a renewal extends premium', async () => {
  const renewal = { ...SUBSCRIPTION, expiresAt: EXPIRES_AT + 30 * DAY_MS };
  expect(await isPremiumAfterCheck(EXPIRES_AT + 10 * DAY_MS, async () => renewal)).toBe(true);
});

test('a check that started before a purchase does not undo it', async () => {
  const database = await createTestDatabase();
  await refreshEntitlement(database, {
    async getEntitlement() {
      await database.write((tx) => saveEntitlement(tx, SUBSCRIPTION));
      return FREE_ENTITLEMENT;
    },
  });
  expect(await database.read(readEntitlement)).toMatchObject(SUBSCRIPTION);
});
