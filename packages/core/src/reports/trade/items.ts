import { sql } from 'kysely';

import { netTradeLabel } from './bills';
import { listOf } from '../../books';
import { type Paise, type Quantity, sumOf } from '../../money';
import { splitByMonths } from '../months';
import { ranking, type ReportBody, type ReportRequest, summedTable } from '../report';
import { column, type ReportRow } from '../table';
import { billsIn, SIGN, type Trade } from './daily';
import { unbilledNote } from './unbilled';
import { unitCells } from './unit-cells';
import { dotted } from '../../text';

/** Lines of no item come as one, which has only a value. */
interface ItemTrade {
  id: string | null;
  name: string;
  unit: string | null;
  qty: Quantity | null;
  value: Paise;
}

async function tradeByItem(
  { books, period, t }: ReportRequest,
  trade: Trade,
): Promise<ItemTrade[]> {
  const { months, edges } = splitByMonths(period);
  const parts = [
    sql`
      select itemId, ${sql.ref(`${trade}Qty`)} as qty, ${sql.ref(`${trade}Value`)} as value
      from itemMonths where month in ${listOf(months)}`,
    ...edges.map(
      (edge) => sql`
        select coalesce(itemId, ''), ${SIGN} * baseQty, ${SIGN} * value
        from documents cross join documentLines using (source) where ${billsIn(trade, edge)}`,
    ),
  ];
  const { rows } = await sql<ItemTrade>`
    select id, coalesce(name, ${t('reports.lines.noItem')}) as name, unit,
      iif(id is null, null, qty) as qty, value
    from (
      select itemId, sum(qty) as qty, sum(value) as value
      from (${sql.join(parts, sql` union all `)}) group by itemId
    ) as sums left join items on id = itemId
    where sums.qty <> 0 or value <> 0
    order by value desc, name`.execute(books.db);
  return rows;
}

export async function byItem(request: ReportRequest, trade: Trade): Promise<ReportBody> {
  const { business, t } = request;
  const items = await tradeByItem(request, trade);
  const columns = [
    column(t('reports.columns.item'), 'text', 'title'),
    column(t('common.quantity'), 'quantity', 'detail'),
    column(t('reports.columns.unit'), 'text', 'unit'),
    column(t('reports.columns.value'), 'money', 'figure'),
  ];
  const unitCell = unitCells(t);
  const rows = items.map(({ id, name, qty, unit, value }): ReportRow => ({
    cells: [name, qty, unit && unitCell(unit, qty ?? 0), value],
    link: id ? { table: 'item', id } : undefined,
  }));
  const beforeGst = business.scheme === 'regular' ? t('reports.lines.beforeGst') : undefined;
  return {
    headline: {
      label: netTradeLabel(t, trade),
      amount: sumOf(items, (item) => item.value),
      caption: beforeGst,
    },
    chart: ranking(items.map(({ name, value }) => ({ label: name, amount: value }))),
    ...summedTable(t, columns, rows),
    note: dotted(beforeGst, await unbilledNote(request, trade)) || undefined,
  };
}
