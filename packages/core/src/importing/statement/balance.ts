import { badRow } from '../table/row';

import type { Transaction, Transactions } from './rows';
import type { Paise } from '../../money';

/** A transaction, with how far the running balance moved across it if that is known. */
interface Step {
  transaction: Transaction;
  change: Paise | null;
}

export interface BalanceCheck {
  /** How many rows move the running balance by their amount. */
  agreeing: number;
  /** How many move it by their amount the other way. */
  opposite: number;
  /** The first row that does not agree. */
  brokenAt: number | null;
}

function stepsOf({ transactions, openingBalance }: Transactions): Step[] {
  let before = openingBalance;
  return transactions.map((transaction) => {
    const { balance, amount } = transaction;
    const change = before === null || balance === null ? null : balance - before;
    // Some banks print the balance only on a day's last row.
    before = balance ?? (before === null ? null : before + amount);
    return { transaction, change };
  });
}

export function checkBalance(found: Transactions): BalanceCheck {
  const known = stepsOf(found).filter((step) => step.change !== null);
  const broken = known.filter((step) => step.change !== step.transaction.amount);
  return {
    agreeing: known.length - broken.length,
    opposite: broken.filter((step) => step.change === -step.transaction.amount).length,
    brokenAt: broken[0]?.transaction.row.number ?? null,
  };
}

/** The dates tell whether a file runs newest first, and within one day the balance does. */
export function oldestFirst(found: Transactions): Transactions {
  const turned = { ...found, transactions: [...found.transactions].reverse() };
  const firstDate = found.transactions[0]?.date ?? '';
  const lastDate = turned.transactions[0]?.date ?? '';
  if (firstDate !== lastDate) return firstDate < lastDate ? found : turned;

  const asWritten = checkBalance(found);
  const asTurned = checkBalance(turned);
  const moreAgree = asTurned.agreeing - asWritten.agreeing;
  const moreFit = moreAgree + asTurned.opposite - asWritten.opposite;
  return (moreFit || moreAgree) > 0 ? turned : found;
}

/** Where no row says which way its money went, a falling balance marks the withdrawals. */
export function directedByBalance(found: Transactions): Transactions {
  const saysDirections = found.transactions.some((transaction) => transaction.directed);
  if (saysDirections || checkBalance(found).opposite === 0) return found;

  const transactions: Transaction[] = [];
  const unreadable = [...found.unreadable];
  for (const { transaction, change } of stepsOf(found)) {
    if (change !== null && Math.abs(change) === transaction.amount) {
      transactions.push({ ...transaction, amount: change });
    } else {
      unreadable.push(badRow(transaction.row, 'importing.noDirection'));
    }
  }
  return { ...found, transactions, unreadable: unreadable.sort((a, b) => a.row - b.row) };
}
