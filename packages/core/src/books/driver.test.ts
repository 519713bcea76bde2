import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { listRecords, saveRecords } from '.';
import { openTestDatabase } from '../../test/database';
import { checkDriver } from '../../test/driver-contract';
import { openTestShop } from '../../test/shop';

checkDriver(async () => openTestDatabase(), { test, expect });

test('a full disk is reported as such, and keeps what was saved before', async () => {
  const { books } = await openTestShop();
  await sql`pragma max_page_count = 1`.execute(books.db);
  const godowns = Array.from({ length: 200 }, () => ({
    table: 'godown',
    id: books.newId(),
    data: { name: 'Loft' },
  }));

  await expect(saveRecords(books, godowns)).rejects.toThrow('disk is full');

  expect(await listRecords(books, 'godown')).toMatchObject([{ name: 'Shop' }]);
});
