import { type Books, inTransaction } from '@bahi/core/books';

import { giveOnKhata, supplyHostel, tidyStock, writeOrders } from './odd-jobs';
import { emptyDrawer, payRunningCosts } from './running-costs';
import { setUpShop } from './set-up';
import { employStaff } from './staff';
import { restock, sellAtCounter, sellOnCredit, settleUp } from './trade';

const DAYS_OF_TRADE = 90;
const DAY_MS = 24 * 60 * 60 * 1000;

async function tradeOneDay(books: Books, day: number): Promise<void> {
  if (day % 7 === 0) await restock(books, day / 7);
  for (let sale = 0; sale < 2 + (day % 4); sale += 1) await sellAtCounter(books, day * 6 + sale);
  if (day % 2 === 0) await sellOnCredit(books, day / 2);
  if (day % 3 === 2) await settleUp(books, 'customer', Math.floor(day / 3));
  if (day % 7 === 3) await settleUp(books, 'supplier', day);
  if (day % 14 === 13) await emptyDrawer(books);
  await payRunningCosts(books);
}

/** Fills empty books with a made-up kirana shop and three months of its trade, up to today. */
export function tradeDemoShop(books: Books): Promise<void> {
  return inTransaction(books, async (books) => {
    const firstDay = books.clock.now() - DAYS_OF_TRADE * DAY_MS;
    const onDay = (day: number): Books => ({
      ...books,
      clock: { now: () => firstDay + day * DAY_MS },
    });

    await setUpShop(onDay(0));
    for (let day = 0; day <= DAYS_OF_TRADE; day += 1) await tradeOneDay(onDay(day), day);

    const lately = onDay(DAYS_OF_TRADE - 2);
    await writeOrders(lately);
    await supplyHostel(lately);
    await giveOnKhata(lately);
    await tidyStock(lately);
    await employStaff(books);
  });
}
