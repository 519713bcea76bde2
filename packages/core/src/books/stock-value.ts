import { sql } from 'kysely';

import { type Day, monthOf, monthPeriod } from '../dates';
import { type Paise, type Quantity, shareOf, sumOf } from '../money';
import { type Books, inTransaction } from './books';

export interface StockValue {
  itemId: string;
  qty: Quantity;
  value: Paise;
}

/** An item's quantity over all godowns and batches. */
export async function stockOf(books: Books, itemId: string): Promise<Quantity> {
  const { qty } = await books.db
    .selectFrom('stockLevels')
    .select(({ fn }) => fn.sum<Quantity | null>('qty').as('qty'))
    .where('itemId', '=', itemId)
    .executeTakeFirstOrThrow();
  return qty ?? 0;
}

/** The oldest lot that the stock reaches into, with the totals from the newest lot down to it. */
type Reach = [qty: Quantity, cost: Paise, qtySoFar: Quantity, costSoFar: Paise];

function valueOf(onHand: Quantity, [qty, cost, qtySoFar, costSoFar]: Reach): Paise {
  if (onHand >= qtySoFar) return costSoFar;
  const fromOldestLot = onHand - (qtySoFar - qty);
  return costSoFar - cost + shareOf(cost, fromOldestLot, qty);
}

/**
 * What was on hand at the end of a day, and its worth: first in, first out, so at the cost of the
 * newest lots that cover it. Negative stock is worth nothing. All items, unless one is named.
 */
export async function stockValuesOn(
  books: Books,
  day: Day,
  onlyItemId?: string,
): Promise<StockValue[]> {
  const monthEnd = monthPeriod(monthOf(day)).to;
  const wanted = onlyItemId ? sql`itemId = ${onlyItemId}` : sql`true`;
  const lotsOfItem = sql`
    select lots.qty - coalesce(returned.qty, 0) as qty, lots.cost - coalesce(returned.cost, 0) as cost,
      date, recordId, lots.lineKey
    from lots left join returned on purchaseId = recordId and returned.lineKey = lots.lineKey
    where lots.itemId = onHand.itemId and date <= ${day}`;

  const { rows } = await sql<{ itemId: string; qty: Quantity; reach: string | null }>`
    with onHand as materialized (
      select itemId, sum(qty) - (
        select coalesce(sum(iif(month > ${monthOf(day)}, qtyIn - qtyOut, (
          select sum(qty) from stockMoves
          where itemId = stockLevels.itemId and date > ${day} and date <= ${monthEnd}
        ))), 0)
        from itemMonths where itemId = stockLevels.itemId and month >= ${monthOf(day)}
      ) as qty
      from stockLevels where ${wanted} group by itemId
    ),
    returned as materialized (
      select purchaseId, lineKey, sum(qty) as qty, sum(cost) as cost
      from lotReturns where date <= ${day} group by purchaseId, lineKey
    )
    select itemId, qty, iif(qty <= 0, null, coalesce(
      (select json_array(qty, cost, qtySoFar, costSoFar) from (
         select qty, cost, sum(qty) over newestFirst as qtySoFar, sum(cost) over newestFirst as costSoFar
         from (${lotsOfItem})
         window newestFirst as (order by date desc, recordId desc, lineKey desc rows unbounded preceding)
       ) where qtySoFar >= onHand.qty limit 1),
      (select json_array(0, 0, total(qty), total(cost)) from (${lotsOfItem}))
    )) as reach
    from onHand`.execute(books.db);

  return rows.map(({ itemId, qty, reach }) => ({
    itemId,
    qty,
    value: reach ? valueOf(qty, JSON.parse(reach)) : 0,
  }));
}

/** Before its first lot, stock is worth nothing, and there is no need to go through the items. */
async function hasLotsBy({ db }: Books, day: Day): Promise<boolean> {
  const lots = db.selectFrom('lots').select('date').where('date', '<=', day);
  return (await lots.limit(1).executeTakeFirst()) !== undefined;
}

/** What all the stock was worth at the end of a day. */
export async function stockWorthOn(books: Books, day: Day): Promise<Paise> {
  if (!(await hasLotsBy(books, day))) return 0;
  return sumOf(await stockValuesOn(books, day), (stock) => stock.value);
}

/**
 * The same for the last day of a financial year, which every statement of the next year starts
 * from. It is remembered, and the write path forgets it when a back-dated record changes it.
 */
export function closingStockOn(books: Books, date: Day): Promise<Paise> {
  return inTransaction(books, async (books) => {
    if (!(await hasLotsBy(books, date))) return 0;
    const known = await books.db
      .selectFrom('closingStocks')
      .select('worth')
      .where('date', '=', date)
      .executeTakeFirst();
    if (known) return known.worth;

    const worth = await stockWorthOn(books, date);
    await books.db.insertInto('closingStocks').values({ date, worth }).execute();
    return worth;
  });
}
