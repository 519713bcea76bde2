import { sql } from 'kysely';

import { type Day, monthOf, monthPeriod } from '../dates';
import { type Paise, type Quantity, shareOf, sumOf } from '../money';
import { type Books, inTransaction } from './books';
import { listOf } from './bulk';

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

type NetLot = [qty: Quantity, cost: Paise];

interface Holding {
  itemId: string;
  qty: Quantity;
  /** Newest first, less what was returned out of them. None are read unless there is stock. */
  lots: NetLot[];
}

/** Most stock lies in an item's last few lots. Where it does not, this many times more are read. */
const LOTS_AT_A_TIME = 8;

async function readHoldings(
  books: Books,
  day: Day,
  mostLots: number,
  itemIds?: string[],
): Promise<Holding[]> {
  const month = monthOf(day);
  const wanted = itemIds ? sql`itemId in ${listOf(itemIds)}` : sql`true`;
  const { rows } = await sql<Omit<Holding, 'lots'> & { lots: string }>`
    with onHand as materialized (
      select itemId, sum(qty) - (
        select coalesce(sum(iif(month > ${month}, qtyIn - qtyOut, (
          select sum(qty) from stockMoves
          where itemId = stockLevels.itemId and date > ${day} and date <= ${monthPeriod(month).to}
        ))), 0)
        from itemMonths where itemId = stockLevels.itemId and month >= ${month}
      ) as qty
      from stockLevels where ${wanted} group by itemId
    ),
    returned as materialized (
      select purchaseId, lineKey, sum(qty) as qty, sum(cost) as cost
      from lotReturns where date <= ${day} group by purchaseId, lineKey
    )
    select itemId, qty, (
      select json_group_array(json_array(qty, cost)) from (
        select lots.qty - coalesce(returned.qty, 0) as qty, lots.cost - coalesce(returned.cost, 0) as cost
        from lots left join returned on purchaseId = recordId and returned.lineKey = lots.lineKey
        where onHand.qty > 0 and lots.itemId = onHand.itemId and date <= ${day}
        order by date desc, recordId desc, lots.lineKey desc limit ${sql.lit(mostLots)}
      )
    ) as lots
    from onHand`.execute(books.db);
  return rows.map(({ itemId, qty, lots }) => ({ itemId, qty, lots: JSON.parse(lots) }));
}

/** Each with lots enough to cover its stock, or with all that it has. */
async function holdingsOn(
  books: Books,
  day: Day,
  itemIds?: string[],
  mostLots = LOTS_AT_A_TIME,
): Promise<Holding[]> {
  const holdings = await readHoldings(books, day, mostLots, itemIds);
  const shortIds = holdings
    .filter(({ qty, lots }) => lots.length === mostLots && sumOf(lots, ([qty]) => qty) < qty)
    .map((holding) => holding.itemId);
  if (shortIds.length === 0) return holdings;

  const deeper = await holdingsOn(books, day, shortIds, mostLots * LOTS_AT_A_TIME);
  const byItem = new Map(deeper.map((holding) => [holding.itemId, holding]));
  return holdings.map((holding) => byItem.get(holding.itemId) ?? holding);
}

function valueOf(holding: Holding): Paise {
  let left = holding.qty;
  let value = 0;
  for (const [qty, cost] of holding.lots) {
    if (qty >= left) return value + shareOf(cost, left, qty);
    value += cost;
    left -= qty;
  }
  return value;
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
  const holdings = await holdingsOn(books, day, onlyItemId ? [onlyItemId] : undefined);
  return holdings.map((holding) => ({
    itemId: holding.itemId,
    qty: holding.qty,
    value: valueOf(holding),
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
