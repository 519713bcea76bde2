import { suggestMatches } from './lines';
import { freePostings, type MoneyPosting, periodCovering, withoutPostings } from './postings';
import {
  type Books,
  chunksOf,
  deleteRecord,
  type Edit,
  findRecords,
  getRecord,
  inTransaction,
  listOf,
  type Saved,
  saveRecord,
  saveRecords,
} from '../books';
import { bankChargesCategory, type CategoryLabels } from '../expenses';
import { ONE_RUPEE, type Paise, sumOf } from '../money';
import { Problem } from '../problems';

import type { StatementLine } from '../records';

/** What a match leaves over. */
export interface MatchSum {
  total: Paise;
  /** What the bank kept of money in, or took on top of money out. */
  charges: Paise;
  /** What is still to be explained. A match needs this to be 0. */
  missing: Paise;
}

type Claim = StatementLine['matches'][number];

const LONGEST_NOTE = 200;

export function noteFrom(line: StatementLine): string {
  return line.description.slice(0, LONGEST_NOTE);
}

export function sumMatch(line: { amount: Paise }, postings: readonly MoneyPosting[]): MatchSum {
  const total = sumOf(postings, (posting) => posting.amount);
  if (postings.length === 0) return { total, charges: 0, missing: Math.abs(line.amount) };
  const over = total - line.amount;
  return { total, charges: Math.max(over, 0), missing: Math.max(-over, 0) };
}

/** Charges above both ₹50 and a twentieth of the total are more likely a wrong tick than a fee. */
export function hasUnlikelyCharges({ total, charges }: MatchSum): boolean {
  return charges > Math.max(50 * ONE_RUPEE, Math.abs(total) / 20);
}

/** Throws if the line has been matched meanwhile, as on another device. */
export async function getOpenLine(books: Books, lineId: string): Promise<Saved<StatementLine>> {
  const line = await getRecord(books, 'statementLine', lineId);
  const { state } = await books.db
    .selectFrom('records')
    .innerJoin('statementLines', 'source', 'key')
    .select('state')
    .where('records.id', '=', lineId)
    .executeTakeFirstOrThrow();
  if (state === 'matched') throw new Problem('common.changedElsewhere');
  return line;
}

function claimOn({ id, date, amount }: MoneyPosting): Claim {
  return { recordId: id, date, amount, isCharges: false };
}

/** Bank charges stand only as long as the match that made them. */
async function deleteCharges(
  books: Books,
  lines: readonly StatementLine[],
  claimedAnew: readonly string[] = [],
): Promise<void> {
  const claims = lines.flatMap((line) => line.matches).filter((claim) => claim.isCharges);
  const ids = claims.map((claim) => claim.recordId).filter((id) => !claimedAnew.includes(id));
  for (const id of (await findRecords(books, 'expense', ids)).keys()) await deleteRecord(books, id);
}

/** Open lines that still claim one of these records give way, or they would spoil the new match. */
async function saveMatches(books: Books, matches: ReadonlyMap<string, Claim[]>): Promise<void> {
  const recordIds = [...matches.values()].flat().map((claim) => claim.recordId);
  const claimants = await books.db
    .selectFrom('statementMatches as claim')
    .crossJoin('statementLines as line')
    .select('line.id')
    .whereRef('line.source', '=', 'claim.source')
    .where('recordId', 'in', listOf(recordIds))
    .where('state', '=', 'unmatched')
    .execute();

  const lineIds = [...matches.keys(), ...claimants.map((line) => line.id)];
  const lines = [...(await findRecords(books, 'statementLine', lineIds)).values()];
  const edits = lines.map(({ id, ...line }): Edit => {
    const data = { ...line, ignored: false, matches: matches.get(id) ?? [] };
    return { table: 'statementLine', id, data };
  });
  await deleteCharges(books, lines, recordIds);
  await saveRecords(books, edits);
}

async function guardFree(
  books: Books,
  accountId: string,
  postings: readonly MoneyPosting[],
): Promise<void> {
  const period = periodCovering(postings);
  const amounts = postings.map((posting) => posting.amount);
  const free = period ? await freePostings(books, accountId, period, amounts) : [];
  if (withoutPostings(postings, free).length > 0) throw new Problem('reconciliation.notFree');
}

/** Matches a line with one posting or several. What the bank kept is saved as bank charges. */
export function matchLine(
  books: Books,
  lineId: string,
  postings: readonly MoneyPosting[],
  t: CategoryLabels,
): Promise<void> {
  return inTransaction(books, async (books) => {
    const line = await getOpenLine(books, lineId);
    const { accountId, date } = line;
    const { charges, missing } = sumMatch(line, postings);
    if (missing > 0) throw new Problem('common.doesNotAddUp');
    await guardFree(books, accountId, postings);

    const claims = postings.map(claimOn);
    if (charges > 0) {
      const categoryId = await bankChargesCategory(books, t);
      const expense = { date, categoryId, accountId, amount: charges, note: noteFrom(line) };
      const recordId = await saveRecord(books, 'expense', expense);
      claims.push({ recordId, date, amount: -charges, isCharges: true });
    }
    await saveMatches(books, new Map([[lineId, claims]]));
  });
}

/** Confirms every suggestion that is the only one possible, and returns how many there were. */
export function confirmSureMatches(books: Books, accountId: string): Promise<number> {
  return inTransaction(books, async (books) => {
    const sure = (await suggestMatches(books, accountId)).filter((pair) => pair.sure);
    for (const chunk of chunksOf(sure)) {
      await saveMatches(
        books,
        new Map(chunk.map(({ line, posting }) => [line.id, [claimOn(posting)]])),
      );
    }
    return sure.length;
  });
}

/** Unmatches a line, or stops ignoring it. Bank charges that its match made are deleted. */
export function reopenLine(books: Books, lineId: string): Promise<void> {
  return inTransaction(books, (books) => saveMatches(books, new Map([[lineId, []]])));
}

export function ignoreLine(books: Books, lineId: string): Promise<void> {
  return inTransaction(books, async (books) => {
    const line = await getOpenLine(books, lineId);
    await deleteCharges(books, [line]);
    await saveRecord(books, 'statementLine', { ...line, ignored: true, matches: [] }, lineId);
  });
}
