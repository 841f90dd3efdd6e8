import { SECURE_KEYS } from '@/shared/services/storageKeys';
import { buildTag, insertTags } from '@test/factories';
import { createMemoryStore, createTestServices } from '@test/services';

import { openDatabase } from './openDatabase';
import { tags } from './schema';

const readDeviceId = (database) => database.read(async (tx) => tx.deviceId);

test('reopening keeps the rows, the credentials and the device id', async () => {
  const services = createTestServices();
  const database = await openDatabase(services);
  await insertTags(database, [buildTag('Work')]);
  await services.secureStore.setItem(SECURE_KEYS.syncKey, 'key');

  const reopened = await openDatabase(services);

  expect(await reopened.read((tx) => tx.orm.$count(tags))).toBe(1);
  expect(await services.secureStore.getItem(SECURE_KEYS.syncKey)).toBe('key');
  expect(await readDeviceId(reopened)).toBe(await readDeviceId(database));
});

test('a new database clears the credentials of an earlier installation', async () => {
  const services = createTestServices();
  await services.secureStore.setItem(SECURE_KEYS.syncKey, 'key');

  await openDatabase(services);

  expect(await services.secureStore.getItem(SECURE_KEYS.syncKey)).toBeNull();
});

test('a database restored onto another device gets a new device id', async () => {
  const services = createTestServices();
  const deviceId = await readDeviceId(await openDatabase(services));

  const restored = await openDatabase({ ...services, secureStore: createMemoryStore() });

  expect(await readDeviceId(restored)).not.toBe(deviceId);
});
