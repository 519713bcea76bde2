import { sql } from 'kysely';

import { netTradeLabel } from './bills';
import { listOf } from '../../books';
import { sumOf } from '../../money';
import { dotted } from '../../text';
import { splitByMonths } from '../months';
import { ranking, type ReportBody, type ReportRequest } from '../report';
import { billsIn, SIGN, type Trade } from './daily';
import { type ItemFigures, itemTable } from './item-table';
import { unbilledNote } from './unbilled';

async function tradeByItem(
  { books, period, t }: ReportRequest,
  trade: Trade,
): Promise<ItemFigures[]> {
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
  const { rows } = await sql<ItemFigures>`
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
  const beforeGst = business.scheme === 'regular' ? t('reports.lines.beforeGst') : undefined;
  return {
    headline: {
      label: netTradeLabel(t, trade),
      amount: sumOf(items, (item) => item.value),
      caption: beforeGst,
    },
    chart: ranking(items.map(({ name, value }) => ({ label: name, amount: value }))),
    ...itemTable(t, items),
    note: dotted(beforeGst, await unbilledNote(request, trade)) || undefined,
  };
}
