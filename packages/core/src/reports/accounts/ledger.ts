import { type RawBuilder, sql } from 'kysely';

import { accountTotals, type Books, listRecords, type Tables } from '../../books';
import { type Day, monthOf, monthPeriod, type Period } from '../../dates';
import { type Paise, sumOf } from '../../money';
import { type Account, ACCOUNT_GROUPS, type AccountGroup, type LedgerEntry } from '../../records';

import type { ReportName } from '../names';
import type { ReportRequest } from '../report';
import type { ReportLink } from '../table';

/** One line of a financial statement. */
export interface Line {
  account: Account;
  group: AccountGroup;
  name: string;
  /** Debits less credits. */
  balance: Paise;
  link?: ReportLink;
}

const CHART_ORDER = Object.keys(ACCOUNT_GROUPS);

/** The report behind an account. The rest are found in the Day Book. */
const BREAKDOWNS: Partial<Record<Account, ReportName>> = {
  sales: 'salesByBill',
  salesReturns: 'salesByBill',
  purchases: 'purchasesByBill',
  purchaseReturns: 'purchasesByBill',
  expense: 'expenseEntries',
};

export function lineOf(account: Account, name: string, balance: Paise, link?: ReportLink): Line {
  return { account, group: ACCOUNT_GROUPS[account], name, balance, link };
}

export function balanceOfLines(lines: Line[]): Paise {
  return sumOf(lines, (line) => line.balance);
}

/** Credits less debits. */
export function creditOfLines(lines: Line[]): Paise {
  return sumOf(lines, (line) => -line.balance);
}

/** Without those that come to nothing. */
export function inChartOrder(lines: Line[]): Line[] {
  return lines
    .filter((line) => line.balance !== 0)
    .sort((a, b) => CHART_ORDER.indexOf(a.account) - CHART_ORDER.indexOf(b.account));
}

/** The names of the cash and bank accounts and of the expense categories, by id. */
export async function holderNames(books: Books): Promise<Map<string, string>> {
  const holders = [
    ...(await listRecords(books, 'moneyAccount')),
    ...(await listRecords(books, 'expenseCategory')),
  ];
  return new Map(holders.map(({ id, name }) => [id, name]));
}

function linkOf({ account, holderId }: Tables['balances'], period: Period): ReportLink {
  if (account === 'money') return { table: 'moneyAccount', id: holderId };
  return { report: BREAKDOWNS[account] ?? 'dayBook', period };
}

/** Sums the totals that several periods have for one account and holder. */
function netByHolder(totals: LedgerEntry[]): Tables['balances'][] {
  const nets = new Map<string, Tables['balances']>();
  for (const { account, holderId, debit, credit } of totals) {
    const soFar = nets.get(account + holderId)?.balance ?? 0;
    nets.set(account + holderId, { account, holderId, balance: soFar + debit - credit });
  }
  return [...nets.values()];
}

/**
 * What each account moved by. Each cash or bank account and each expense category has its own
 * line. Employees share one for each side. The lines link to the request's period.
 */
export async function linesFrom(
  { books, period, t }: ReportRequest,
  totals: LedgerEntry[],
): Promise<Line[]> {
  const names = await holderNames(books);
  const lines = new Map<string, Line>();
  for (const total of netByHolder(totals)) {
    const { account, holderId, balance } = total;
    const key = names.has(holderId) ? holderId : `${account} ${Math.sign(balance)}`;
    const name = names.get(holderId) ?? t(`reports.accounts.${account}`);
    const soFar = lines.get(key)?.balance ?? 0;
    lines.set(key, lineOf(account, name, soFar + balance, linkOf(total, period)));
  }
  return inChartOrder([...lines.values()].sort((a, b) => a.name.localeCompare(b.name)));
}

export async function ledgerLines(request: ReportRequest, dates: Period): Promise<Line[]> {
  return linesFrom(request, await accountTotals(request.books, dates));
}

/** Selects each party's `partyId` and its `balance` at the end of a day. */
export function partyBalancesOn(day: Day): RawBuilder<unknown> {
  const month = monthOf(day);
  const monthEnd = monthPeriod(month).to;
  const restOfMonth = sql`(
    select coalesce(sum(debit - credit), 0) from ledgerEntries
    where holderId = balances.holderId and date > ${day} and date <= ${monthEnd}
  )`;
  return sql`
    select holderId as partyId, balance - ${day < monthEnd ? restOfMonth : sql.lit(0)} - (
      select coalesce(sum(change), 0) from partyMonths
      where partyId = balances.holderId and month > ${month}
    ) as balance
    from balances where account = 'party'`;
}
