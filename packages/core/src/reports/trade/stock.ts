import { sql } from 'kysely';

import { type Books, listOf, type StockValue, stockValuesOn } from '../../books';
import { type Quantity, sumOf } from '../../money';
import { splitByMonths } from '../months';
import { recordsIn } from '../records-in';
import { type Headline, heldRows, type ReportBody, type ReportRequest } from '../report';
import { column, type ReportRow } from '../table';
import { itemTable, unitCells } from './item-table';

import type { Day, Period } from '../../dates';
import type { ReportLabels } from '../labels';

type ItemStock = StockValue & { id: string; name: string; unit: string };

interface Movement {
  itemId: string;
  qtyIn: Quantity;
  qtyOut: Quantity;
}

/** Every item that has ever moved, by name. */
export async function itemStockOn(books: Books, day: Day): Promise<ItemStock[]> {
  const stocks = new Map((await stockValuesOn(books, day)).map((stock) => [stock.itemId, stock]));
  const items = await books.db
    .selectFrom('items')
    .select(['id', 'name', 'unit'])
    .orderBy('name')
    .execute();
  return items.flatMap(({ id, name, unit }) => {
    const stock = stocks.get(id);
    return stock ? { ...stock, id, name, unit } : [];
  });
}

function headlineOf(t: ReportLabels, items: ItemStock[]): Headline {
  return {
    label: t('reports.lines.stockValue'),
    amount: sumOf(items, (item) => item.value),
    caption: t('reports.items', { count: items.filter((item) => item.qty > 0).length }),
  };
}

export async function stockSummary({ books, period, t }: ReportRequest): Promise<ReportBody> {
  const items = (await itemStockOn(books, period.to)).filter((item) => item.qty !== 0);
  return {
    headline: headlineOf(t, items),
    ...itemTable(t, items),
    note: t('reports.notes.stock'),
  };
}

/** A transfer between godowns is taken back out, since those goods neither came nor went. */
async function movementsIn(books: Books, period: Period): Promise<Map<string, Movement>> {
  const { months, edges } = splitByMonths(period);
  const parts = [
    sql`select itemId, qtyIn, qtyOut from itemMonths where month in ${listOf(months)}`,
    ...edges.map(
      ({ from, to }) => sql`
        select itemId, max(qty, 0), max(-qty, 0) from items cross join stockMoves on itemId = id
        where date between ${from} and ${to}`,
    ),
    sql`
      select data ->> 'itemId', -(data ->> 'qty'), -(data ->> 'qty') from records
      where ${recordsIn('stockTransfer', period)}`,
  ];
  const { rows } = await sql<Movement>`
    select itemId, sum(qtyIn) as qtyIn, sum(qtyOut) as qtyOut
    from (${sql.join(parts, sql` union all `)}) group by itemId`.execute(books.db);
  return new Map(rows.map((row) => [row.itemId, row]));
}

export async function stockMovement({ books, period, t }: ReportRequest): Promise<ReportBody> {
  const items = await itemStockOn(books, period.to);
  const movements = await movementsIn(books, period);
  const unitCell = unitCells(t);
  const rows = items.flatMap(({ itemId, name, unit, qty }): ReportRow[] => {
    const { qtyIn, qtyOut } = movements.get(itemId) ?? { qtyIn: 0, qtyOut: 0 };
    if (qty === 0 && qtyIn === 0 && qtyOut === 0) return [];
    const cells = [name, unitCell(unit, qty), qty - qtyIn + qtyOut, qtyIn, qtyOut, qty];
    return [{ cells, link: { table: 'item', id: itemId } }];
  });
  return {
    headline: headlineOf(t, items),
    columns: [
      column(t('reports.columns.item'), 'text', 'title'),
      column(t('reports.columns.unit'), 'text', 'unit'),
      column(t('reports.columns.opening'), 'quantity', 'detail'),
      column(t('reports.columns.in'), 'quantity', 'detail'),
      column(t('reports.columns.out'), 'quantity', 'detail'),
      column(t('reports.columns.closing'), 'quantity', 'figure'),
    ],
    rows: heldRows(rows),
  };
}
