import { readFileSync } from 'node:fs';

import { createSqlJsConnection } from '@test/sqlJsConnection';

import { migrate, readSchemaVersion } from './migrate';
import migrations from './migrations/bundle.json';

const readSchema = (connection) => connection.query('select sql from sqlite_master', []);

test('an empty database reaches the latest version', async () => {
  const connection = await createSqlJsConnection();

  await migrate(connection);

  expect(await readSchemaVersion(connection)).toBe(migrations.length);
});

test('a version-1 database reaches the schema of a new one', async () => {
  const [upgraded, created] = [await createSqlJsConnection(), await createSqlJsConnection()];
  await upgraded.execute(readFileSync('test/fixtures/v1/database.sql', 'utf8'));

  await migrate(upgraded);
  await migrate(created);

  expect(await readSchema(upgraded)).toEqual(await readSchema(created));
});

test('a newer schema is refused and left unchanged', async () => {
  const connection = await createSqlJsConnection();
  await connection.execute('create table projects (name); pragma user_version = 99');

  await expect(migrate(connection)).rejects.toThrow('schema version 99 is newer');

  expect(await readSchemaVersion(connection)).toBe(99);
  expect(await readSchema(connection)).toEqual([['CREATE TABLE projects (name)']]);
});

test('a migration that fails at its last statement is rolled back', async () => {
  const connection = await createSqlJsConnection();
  await connection.execute('create table tags (name)');

  await expect(migrate(connection)).rejects.toThrow('already exists');

  expect(await readSchemaVersion(connection)).toBe(0);
  expect(await readSchema(connection)).toEqual([['CREATE TABLE tags (name)']]);
});
