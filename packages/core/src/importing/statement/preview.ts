import { type BalanceCheck, checkBalance, directedByBalance, oldestFirst } from './balance';
import { withdrawalIn } from './movement';
import { readTransactions, type Transaction, type Transactions } from './rows';
import { type Paise, sumOf } from '../../money';
import { periodCovering } from '../../reconciliation';

import type { Period } from '../../dates';
import type { StatementLine, StatementMapping } from '../../records';
import type { BadRow } from '../table/row';
import type { Table } from '../table/table';

export type BankLine = Pick<StatementLine, 'date' | 'description' | 'amount'>;

export interface Statement {
  mapping: StatementMapping;
  /** Oldest first. Money in is positive. */
  lines: BankLine[];
  unreadable: BadRow[];
}

export interface StatementPreview extends Statement {
  moneyIn: Paise;
  moneyOut: Paise;
  period: Period | null;
  balance: BalanceCheck;
  /** Nothing in the file tells money in from money out, so every row was read the same way. */
  undirected: boolean;
}

export function lacksStatementColumns({ columns }: Pick<StatementMapping, 'columns'>): boolean {
  const amount = columns.amount ?? columns.moneyIn ?? columns.moneyOut;
  return columns.date === undefined || amount === undefined;
}

function turning(found: Transactions, turns: (transaction: Transaction) => boolean): Transactions {
  const transactions = found.transactions.map((transaction) =>
    turns(transaction) ? { ...transaction, amount: -transaction.amount } : transaction,
  );
  return { ...found, transactions };
}

/** A minus on the odd withdrawal reverses it, but some banks write every withdrawal with one. */
function withPlainWithdrawals(found: Transactions, { columns }: StatementMapping): Transactions {
  const signs = sumOf(found.transactions, ({ row }) => Math.sign(withdrawalIn(row, columns)));
  return signs < 0 ? turning(found, ({ row }) => withdrawalIn(row, columns) !== 0) : found;
}

/** Reads a table just as the mapping says, and tells how that squares with the running balance. */
export function previewStatement(table: Table, mapping: StatementMapping): StatementPreview {
  const asWritten = withPlainWithdrawals(readTransactions(table, mapping), mapping);
  const directed = directedByBalance(oldestFirst(asWritten));
  const found = turning(directed, () => mapping.reversed);

  const { transactions, unreadable } = found;
  const lines = transactions.map(({ date, description, amount }) => ({
    date,
    description,
    amount,
  }));
  const balance = checkBalance(found);
  const saysDirections = balance.agreeing > 0 || transactions.some((each) => each.directed);
  return {
    mapping,
    lines,
    unreadable,
    moneyIn: sumOf(lines, (line) => Math.max(line.amount, 0)),
    moneyOut: sumOf(lines, (line) => Math.max(-line.amount, 0)),
    period: periodCovering(lines),
    balance,
    undirected: lines.length > 1 && !saysDirections,
  };
}
