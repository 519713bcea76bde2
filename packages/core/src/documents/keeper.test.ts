import { expect, test } from 'vitest';

import { billRequestSchema, forgetUnfinished, keeperFor, listUnfinished, openBill } from '.';
import { openTestShop } from '../../test/shop';

async function shopWithTwoUnfinishedBills() {
  const { books } = await openTestShop();
  const stored = new Map();
  const settings = {
    get: (key) => stored.get(key),
    set: (key, value) => stored.set(key, value),
    remove: (key) => stored.delete(key),
  };

  async function leaveUnfinished(kind) {
    const request = billRequestSchema.parse({ kind });
    const keeper = keeperFor(books, settings, request);
    keeper.keep(await openBill(books, request));
    return keeper;
  }
  await leaveUnfinished('estimate');
  return { books, stored, settings, invoice: await leaveUnfinished('invoice') };
}

test('finishing one bill leaves the others kept', async () => {
  const { books, settings, invoice } = await shopWithTwoUnfinishedBills();

  invoice.drop();

  expect(listUnfinished(books, settings)).toMatchObject([{ kind: 'estimate' }]);
});

test('forgetting unfinished bills leaves nothing of them on the device', async () => {
  const { books, stored, settings } = await shopWithTwoUnfinishedBills();

  forgetUnfinished(books, settings);

  expect(stored.size).toBe(0);
});
