import { sql } from 'kysely';

import { openTestShop, rupees } from './shop';
import {
  type Database,
  dueOn,
  inTransaction,
  listRecords,
  saveRecord,
  stockValuesOn,
} from '../src/books';

/** What core relies on from any build of SQLite. `test` and `expect` are the caller's runner's. */
export function checkDriver(openDatabase: () => Promise<Database>, { test, expect }) {
  test('it runs the write path, dues and stock value', async () => {
    const shop = await openTestShop({}, await openDatabase());
    const party = await shop.addParty();
    const invoice = await shop.sell(await shop.addItem({ openingStock: 10 }), 2, { party });

    await shop.pay(party, rupees(100));

    expect(await dueOn(shop.books, invoice.id)).toBe(rupees(136));
    expect(await stockValuesOn(shop.books, invoice.date)).toMatchObject([{ value: rupees(480) }]);
  });

  test('a throw rolls its transaction back', async () => {
    const { books } = await openTestShop({}, await openDatabase());

    const saving = inTransaction(books, async (books) => {
      await saveRecord(books, 'godown', { name: 'Back room' });
      throw new Error('Changed my mind');
    });

    await expect(saving).rejects.toThrow('Changed my mind');
    expect(await listRecords(books, 'godown')).toHaveLength(1);
  });

  test('a read never sees half of a transaction', async () => {
    const { books } = await openTestShop({}, await openDatabase());
    let reading;

    await inTransaction(books, async (inside) => {
      await saveRecord(inside, 'godown', { name: 'Back room' });
      reading = listRecords(books, 'godown');
      await saveRecord(inside, 'godown', { name: 'Loft' });
    });

    expect(await reading).toHaveLength(3);
  });

  test('large integers, Indian text and null come back as they went in', async () => {
    const db = await openDatabase();

    const { rows } = await sql`select ${2 ** 53 - 1} as a, ${'चीनी ₹'} as b, ${null} as c`.execute(
      db,
    );

    expect(rows).toEqual([{ a: 2 ** 53 - 1, b: 'चीनी ₹', c: null }]);
  });
}
