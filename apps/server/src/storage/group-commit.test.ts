import { expect, test } from 'vitest';

import { openStorage } from './storage';

test('work that fails is undone, and the rest of its group is kept', async () => {
  const { books, commit } = await openStorage({ accounts: ':memory:', books: ':memory:' });
  function write(businessId: string) {
    return commit(async (db) => {
      await db.insertInto('formats').values({ businessId, format: 1 }).execute();
      if (businessId === 'b') throw new Error('This one fails after writing');
    });
  }

  const outcomes = await Promise.allSettled(['a', 'b', 'c'].map(write));

  const kept = await books.selectFrom('formats').select('businessId').execute();
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(kept).toEqual([{ businessId: 'a' }, { businessId: 'c' }]);
});
