import { expect, test } from 'vitest';

import { migrate } from '.';
import { openTestDatabase } from '../../test/database';

const tableNames = async (db) => (await db.introspection.getTables()).map((table) => table.name);

test('a file gets only the migrations it has not had', async () => {
  const db = openTestDatabase();
  await migrate(db, [['create table first (a)']]);

  await migrate(db, [['create table first (a)'], ['create table second (a)']]);

  expect(await tableNames(db)).toEqual(['first', 'second']);
});

test('a migration that fails halfway leaves nothing behind', async () => {
  const db = openTestDatabase();

  await expect(migrate(db, [['create table first (a)', 'not sql']])).rejects.toThrow(
    'syntax error',
  );

  expect(await tableNames(db)).toEqual([]);
});

test('a file from a newer app is refused', async () => {
  const db = openTestDatabase();
  await migrate(db, [[], []]);

  await expect(migrate(db, [[]])).rejects.toThrow('common.appTooOld');
});
