import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { databaseOver, listRecords, saveRecords } from '.';
import { openTestDatabase } from '../../test/database';
import { connectionTo } from '../../test/device';
import { checkDriver } from '../../test/driver-contract';
import { openTestShop } from '../../test/shop';

const openOwnDriver = () => databaseOver(connectionTo(new Sqlite(':memory:')));

describe("Kysely's driver for better-sqlite3", () => {
  checkDriver(async () => openTestDatabase(), { test, expect });
});

describe('the driver that the phone and desktop build on', () => {
  checkDriver(async () => openOwnDriver(), { test, expect });

  test('a full disk is reported as such, and keeps what was saved before', async () => {
    const { books } = await openTestShop({}, openOwnDriver());
    await sql`pragma max_page_count = 1`.execute(books.db);
    const godowns = Array.from({ length: 200 }, () => ({
      table: 'godown',
      id: books.newId(),
      data: { name: 'Loft' },
    }));

    await expect(saveRecords(books, godowns)).rejects.toThrow('disk is full');

    expect(await listRecords(books, 'godown')).toMatchObject([{ name: 'Shop' }]);
  });
});
