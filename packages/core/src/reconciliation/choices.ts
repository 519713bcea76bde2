import { MATCH_WITHIN_DAYS } from './pairing';
import { freePostings, postingKey } from './postings';
import { type Books, getRecord, type Saved } from '../books';
import { type Day, daysBetween, plusDays } from '../dates';
import { type Paise, sumOf } from '../money';
import { withEntries } from '../parties';

import type { NamedPosting } from './lines';
import type { StatementLine } from '../records';

/** How far back a person can look for a line's entries. A cheque is good for three months. */
export const LOOK_BACK_DAYS = [MATCH_WITHIN_DAYS, 15, 90] as const;

export type PostingChoice = NamedPosting & { key: string };

export interface DayOfPostings {
  date: Day;
  total: Paise;
  postings: PostingChoice[];
}

export interface MatchChoices {
  line: Saved<StatementLine>;
  /** The nearest to the line first. */
  days: DayOfPostings[];
}

/** The free postings that move money the way a line does, for a person to choose among. */
export async function getMatchChoices(
  books: Books,
  lineId: string,
  daysBack: number = MATCH_WITHIN_DAYS,
): Promise<MatchChoices> {
  const line = await getRecord(books, 'statementLine', lineId);
  const period = {
    from: plusDays(line.date, -daysBack),
    to: plusDays(line.date, MATCH_WITHIN_DAYS),
  };
  const free = await freePostings(books, line.accountId, period);
  const sameWay = free.filter((posting) => Math.sign(posting.amount) === Math.sign(line.amount));

  const copies = new Map<string, number>();
  const byDay = new Map<Day, PostingChoice[]>();
  for (const posting of await withEntries(books, sameWay)) {
    const copy = (copies.get(postingKey(posting)) ?? 0) + 1;
    copies.set(postingKey(posting), copy);
    const ofDay = byDay.get(posting.date) ?? [];
    ofDay.push({ ...posting, key: `${postingKey(posting)} ${copy}` });
    byDay.set(posting.date, ofDay);
  }

  const gap = ({ date }: DayOfPostings): number => Math.abs(daysBetween(date, line.date));
  const days = [...byDay].map(([date, postings]) => ({
    date,
    total: sumOf(postings, (posting) => posting.amount),
    postings,
  }));
  return { line, days: days.sort((a, b) => gap(a) - gap(b)) };
}

/** Ticks these postings, or unticks them if all of them were ticked. */
export function withToggled(
  ticked: ReadonlySet<string>,
  postings: readonly PostingChoice[],
): ReadonlySet<string> {
  const keys = new Set(postings.map((posting) => posting.key));
  const wereAllTicked = postings.every((posting) => ticked.has(posting.key));
  return new Set(
    wereAllTicked ? [...ticked].filter((key) => !keys.has(key)) : [...ticked, ...keys],
  );
}

export function tickedPostings(
  { days }: MatchChoices,
  ticked: ReadonlySet<string>,
): PostingChoice[] {
  return days.flatMap((day) => day.postings).filter((posting) => ticked.has(posting.key));
}
