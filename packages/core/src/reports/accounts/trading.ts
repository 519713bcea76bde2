import { balanceOfLines, creditOfLines, type Line } from './ledger';
import { type Books, stockValuesOn } from '../../books';
import { type Day, monthOf } from '../../dates';
import { type Paise, sumOf } from '../../money';

import type { AccountGroup } from '../../records';

const TRADING_GROUPS: AccountGroup[] = ['sales', 'purchases', 'income', 'expense'];

/** Whether the account closes into profit, and so starts each financial year afresh. */
export function isTrading(line: Line): boolean {
  return line.account === 'openingStock' || TRADING_GROUPS.includes(line.group);
}

export async function stockWorthOn(books: Books, day: Day): Promise<Paise> {
  // In a shop's first year there is no earlier stock, and valuing it is the slow part.
  const moved = await books.db
    .selectFrom('stockMonths')
    .select('month')
    .where('month', '<=', monthOf(day))
    .limit(1)
    .executeTakeFirst();
  return moved ? sumOf(await stockValuesOn(books, day), (stock) => stock.value) : 0;
}

/** The stock of the day before, plus the opening stock that was entered inside the period. */
export function openingStockOf(lines: Line[], stockBefore: Paise): Paise {
  return stockBefore + balanceOfLines(lines.filter((line) => line.account === 'openingStock'));
}

/** The profit of a period, from what its accounts moved by and its stock at either end. */
export function profitOf(lines: Line[], stockBefore: Paise, stockAfter: Paise): Paise {
  return creditOfLines(lines.filter(isTrading)) + stockAfter - stockBefore;
}
