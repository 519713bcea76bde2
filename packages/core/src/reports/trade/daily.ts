import { type RawBuilder, sql } from 'kysely';

import { type Day, daysBetween, type Period, plusDays, today } from '../../dates';
import { type Paise, sumOf } from '../../money';
import { DOCUMENT_KINDS, DOCUMENT_RULES, type DocumentRules } from '../../records';

import type { Books } from '../../books';

export type Trade = DocumentRules['trade'];

const TREND_DAYS = 7;
const RETURN_KINDS = DOCUMENT_KINDS.filter((kind) => DOCUMENT_RULES[kind].isReturn);

/** In SQL over `documents`: -1 for a return and 1 for a bill. */
export const SIGN = sql<
  1 | -1
>`iif(documents.kind in (${sql.join(RETURN_KINDS.map(sql.lit))}), -1, 1)`;

/** In SQL over `documents`: the bills and returns that stand in the books for a period. */
export function billsIn(trade: Trade, { from, to }: Period): RawBuilder<boolean> {
  const kinds = DOCUMENT_KINDS.filter(
    (kind) => DOCUMENT_RULES[kind].posts && DOCUMENT_RULES[kind].trade === trade,
  );
  return sql<boolean>`documents.kind in (${sql.join(kinds)})
    and documents.date between ${from} and ${to} and documents.state = 'issued'`;
}

/** All with tax. */
export interface BillSums {
  bills: number;
  returned: Paise;
  /** Net of what was returned. */
  total: Paise;
}

/** The SQL columns of `BillSums`. */
export const BILL_SUMS = sql`
  count(*) filter (where ${SIGN} > 0) as bills,
  sum(iif(${SIGN} < 0, grandTotal, 0)) as returned,
  sum(${SIGN} * grandTotal) as total`;

export type DayOfTrade = BillSums & { date: Day };

/** Only the days that have a bill or a return, in order. */
export async function tradeByDay(
  books: Books,
  trade: Trade,
  period: Period,
): Promise<DayOfTrade[]> {
  const { rows } = await sql<DayOfTrade>`
    select date, ${BILL_SUMS} from documents where ${billsIn(trade, period)}
    group by date order by date`.execute(books.db);
  return rows;
}

export function withQuietDays(days: DayOfTrade[], { from, to }: Period): DayOfTrade[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => {
    const date = plusDays(from, index);
    return days.find((day) => day.date === date) ?? { date, bills: 0, returned: 0, total: 0 };
  });
}

export interface SalesTrend {
  /** The last week, ending today. */
  days: DayOfTrade[];
  total: Paise;
}

export async function getSalesTrend(books: Books): Promise<SalesTrend> {
  const to = today(books.clock);
  const week = { from: plusDays(to, 1 - TREND_DAYS), to };
  const days = await tradeByDay(books, 'sale', week);
  return { days: withQuietDays(days, week), total: sumOf(days, (day) => day.total) };
}
