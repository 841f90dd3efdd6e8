import { createTestDatabase } from '@test/database';
import { createPickedFile, exportBackup, readImportFixture } from '@test/dataFiles';
import { buildSession, buildTag, insertSessions, insertTags } from '@test/factories';

import { MAX_BACKUP_BYTES } from './backupFormat';
import { parseBackup } from './parseBackup';

const MAX_ACCOUNT_RECORD_COUNT = 500_000;
let content;

beforeAll(async () => {
  const database = await createTestDatabase();
  const tag = buildTag('Café');
  await insertTags(database, [tag]);
  const overrides = {
    tagId: tag.id,
    deviceId: tag.id,
    nextSessionId: tag.id,
    cycleIndex: 3,
    note: 'Second draft of the chapter',
  };
  await insertSessions(database, [buildSession('2026-03-01T09:00', 25, overrides)]);
  content = await exportBackup(database);
});

const parseContent = (fileContent) => parseBackup(createPickedFile(fileContent));

test('a backup cut off at any point is refused', async () => {
  for (let length = 0; length < content.trimEnd().length; length += 1) {
    await expect(parseContent(content.slice(0, length))).rejects.toThrow(
      /cut off|isn’t a Marzano backup/,
    );
  }
});

test('a newer version is refused whatever else it holds', async () => {
  await expect(parseContent('{"format":"marzano-backup","version":2}')).rejects.toThrow(
    'Update the app',
  );
});

test.each([
  ['"actualSec":1500', '"actualSec":-1', 'sessions[0].actualSec'],
  ['"status":"completed"', '"status":"done"', 'sessions[0].status'],
  ['"focusMin":25', '"focusMin":500', 'settings.focusMin'],
  ['"theme":"light"', '"theme":"neon"', 'deviceSettings.theme'],
  ['"name":"Café"', '"name":""', 'tags[0].name'],
  ['"sessions":[', '"sessions":[null,', 'sessions[0]'],
  [/("createdAt":\d+)000/, '$1', 'createdAt'],
])('replacing %s with %s is refused, naming %s', async (valid, invalid, path) => {
  await expect(parseContent(content.replace(valid, invalid))).rejects.toThrow(path);
});

test('a backup that an editor formatted again is read the same', async () => {
  const formatted = `\uFEFF${JSON.stringify(JSON.parse(content), null, 2).replaceAll('\n', '\r\n')}`;
  expect(await parseContent(formatted)).toEqual(await parseContent(content));
});

test('a backup in another encoding is refused', async () => {
  await expect(parseContent(Buffer.from(content, 'latin1'))).rejects.toThrow('isn’t UTF-8');
});

test('a CSV file is pointed to Import', async () => {
  await expect(parseContent(readImportFixture('forest.csv'))).rejects.toMatchObject({
    isForOtherScreen: true,
  });
});

test('a file over the size limit is refused without being read', async () => {
  const file = { name: 'video.mp4', sizeBytes: MAX_BACKUP_BYTES + 1, readBytes: jest.fn() };
  await expect(parseBackup(file)).rejects.toThrow('250 MB');
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('the size limit fits as many sessions as an account can sync', () => {
  const sessionLine = content.split('\n').find((line) => line.includes('"phase"'));
  expect(Buffer.byteLength(`${sessionLine},\n`) * MAX_ACCOUNT_RECORD_COUNT).toBeLessThan(
    MAX_BACKUP_BYTES,
  );
});
