import { MATCH_WITHIN_DAYS, type Pair, pairUp } from './pairing';
import { freePostings, type MoneyPosting, periodCovering } from './postings';
import { type Books, FIRST_PAGE, getRecord, listOf, type Page } from '../books';
import { type Day, plusDays } from '../dates';
import { type Paise, sumOf } from '../money';
import { type Entry, withEntries } from '../parties';

import type { StatementLineState } from '../records';

export type NamedPosting = MoneyPosting & Entry;

interface OpenLine {
  id: string;
  date: Day;
  amount: Paise;
}

export interface StatementRow extends OpenLine {
  description: string;
  state: StatementLineState;
  /** What a matched line is matched with, or the one posting suggested for an open line. */
  postings: NamedPosting[];
  /** Whether the suggestion is the only one possible. */
  sure: boolean;
  /** It was matched, but what it was matched with has changed since. */
  reopened: boolean;
}

export interface Reconciliation {
  accountName: string;
  total: number;
  /** How many lines are matched or ignored. */
  done: number;
  /** How many open lines have a sure suggestion. */
  sure: number;
}

/** Lines of different amounts never compete, so those of some amounts can be paired by themselves. */
export async function suggestMatches(
  books: Books,
  accountId: string,
  amounts?: readonly Paise[],
): Promise<Pair<OpenLine, MoneyPosting>[]> {
  let open = books.db
    .selectFrom('statementLines')
    .select(['id', 'date', 'amount'])
    .where('accountId', '=', accountId)
    .where('state', '=', 'unmatched');
  if (amounts) open = open.where('amount', 'in', listOf(amounts));
  const lines = await open.orderBy('date').orderBy('source').execute();

  const period = periodCovering(lines);
  if (!period) return [];
  const reach = {
    from: plusDays(period.from, -MATCH_WITHIN_DAYS),
    to: plusDays(period.to, MATCH_WITHIN_DAYS),
  };
  const wanted = [...new Set(lines.map((line) => line.amount))];
  return pairUp(lines, await freePostings(books, accountId, reach, wanted));
}

export async function getReconciliation(books: Books, accountId: string): Promise<Reconciliation> {
  const { name } = await getRecord(books, 'moneyAccount', accountId);
  const states = await books.db
    .selectFrom('statementLines')
    .select(({ fn }) => ['state', fn.countAll<number>().as('count')])
    .where('accountId', '=', accountId)
    .groupBy('state')
    .execute();

  const pairs = await suggestMatches(books, accountId);
  return {
    accountName: name,
    total: sumOf(states, ({ count }) => count),
    done: sumOf(states, ({ state, count }) => (state === 'unmatched' ? 0 : count)),
    sure: pairs.filter((pair) => pair.sure).length,
  };
}

/** Newest first. */
export async function listStatementLines(
  books: Books,
  { accountId, state }: { accountId: string; state: StatementLineState },
  page: Page = FIRST_PAGE,
): Promise<StatementRow[]> {
  const lines = await books.db
    .selectFrom('statementLines')
    .select(['source', 'id', 'date', 'description', 'amount', 'state'])
    .where('accountId', '=', accountId)
    .where('state', '=', state)
    .orderBy('date', 'desc')
    .orderBy('source', 'desc')
    .limit(page.limit)
    .offset(page.offset)
    .execute();
  const claims = await books.db
    .selectFrom('statementMatches')
    .select(['source', 'recordId as id', 'date', 'amount'])
    .where('source', 'in', listOf(lines.map((line) => line.source)))
    .execute();

  const amounts = lines.map((line) => line.amount);
  const pairs = state === 'unmatched' ? await suggestMatches(books, accountId, amounts) : [];
  const pairOf = new Map(pairs.map((pair) => [pair.line.id, pair]));
  const suggested = lines.flatMap(({ source, id }) => {
    const pair = pairOf.get(id);
    return pair ? { source, ...pair.posting } : [];
  });
  const shown = await withEntries(books, state === 'matched' ? claims : suggested);

  return lines.map(({ source, ...line }) => ({
    ...line,
    postings: shown.filter((posting) => posting.source === source),
    sure: pairOf.get(line.id)?.sure ?? false,
    reopened: state === 'unmatched' && claims.some((claim) => claim.source === source),
  }));
}
