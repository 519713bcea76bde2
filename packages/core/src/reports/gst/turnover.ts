import { sql } from 'kysely';

import { stateTaxName } from '../../gst';
import {
  formatPercent,
  HUNDRED_PERCENT,
  type Paise,
  type Percent,
  shareOf,
  sumOf,
} from '../../money';
import { statementColumns, totalRow } from '../accounts/statement';
import { heldRows, type ReportBody, type ReportRequest } from '../report';
import { billsIn, SIGN } from '../trade/daily';

import type { Flag } from '../../books';
import type { ShopType } from '../../records';
import type { ReportLink } from '../table';

/** Rule 7: a trader pays on taxable goods alone, and these pay on their whole turnover. */
const TRADER_LEVY: Percent = 100;
const WHOLE_TURNOVER_LEVIES: Partial<Record<ShopType, Percent>> = {
  bakery: 100,
  cafe: 500,
  services: 600,
};

/** A composition dealer's sales net of returns, and the levy on them. */
export async function turnover({ books, business, period, t }: ReportRequest): Promise<ReportBody> {
  const { rows } = await sql<{ taxed: Flag; value: Paise }>`
    select gstRate > 0 as taxed, sum(${SIGN} * taxable) as value
    from documents cross join documentLines using (source)
    where ${billsIn('sale', period)}
      and (select data ->> '$.shop.scheme' from records where records.key = documents.source) = 'composition'
    group by taxed`.execute(books.db);
  const total = sumOf(rows, (row) => row.value);
  const taxable = sumOf(rows, (row) => (row.taxed ? row.value : 0));

  const wholeRate = WHOLE_TURNOVER_LEVIES[business.shopType];
  const rate = wholeRate ?? TRADER_LEVY;
  const half = shareOf(wholeRate ? total : taxable, rate, 2 * HUNDRED_PERCENT);
  const link: ReportLink = { report: 'salesByItem', period };

  return {
    headline: { label: t('reports.lines.turnover'), amount: total },
    columns: statementColumns(t),
    rows: heldRows([
      { cells: [t('reports.lines.taxableSales'), taxable], link },
      { cells: [t('reports.lines.exemptSales'), total - taxable], link },
      totalRow(t('reports.lines.turnover'), total),
      { cells: ['CGST', half] },
      { cells: [stateTaxName(business.stateCode), half] },
      totalRow(t('reports.lines.levy', { rate: formatPercent(rate) }), 2 * half),
    ]),
    note: t('reports.notes.turnover'),
  };
}
