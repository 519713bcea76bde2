import { balanceOfLines, creditOfLines, type Line } from './ledger';

import type { Paise } from '../../money';
import type { AccountGroup } from '../../records';

const TRADING_GROUPS: AccountGroup[] = ['sales', 'purchases', 'income', 'expense'];

/** Whether the account closes into profit, and so starts each financial year afresh. */
export function isTrading(line: Line): boolean {
  return line.account === 'openingStock' || TRADING_GROUPS.includes(line.group);
}

/** The stock of the day before, plus the opening stock that was entered inside the period. */
export function openingStockOf(lines: Line[], stockBefore: Paise): Paise {
  return stockBefore + balanceOfLines(lines.filter((line) => line.account === 'openingStock'));
}

/** The profit of a period, from what its accounts moved by and its stock at either end. */
export function profitOf(lines: Line[], stockBefore: Paise, stockAfter: Paise): Paise {
  return creditOfLines(lines.filter(isTrading)) + stockAfter - stockBefore;
}
