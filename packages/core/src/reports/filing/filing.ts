import { BLOCKING_CHECKS, checkNumbers, refuseIfBlocked } from './blockers';
import { checkLateChanges, takeSnapshot } from './late-changes';
import { WARNING_CHECKS } from './warnings';
import {
  type Books,
  deleteRecord,
  inTransaction,
  listRecords,
  type Saved,
  saveRecord,
} from '../../books';
import { type Day, formatDay, type Period, today } from '../../dates';
import { checked, Problem } from '../../problems';
import { periodBefore, returnPeriod, returnPeriodSchema, spanOf } from '../gstr1/periods';
import { readGstr1 } from '../gstr1/return';
import { type Gstr1Summary, summariseGstr1 } from '../gstr1/summary';

import type { Check } from './finding';
import type { Filing } from '../../records';

function covers(outer: Period, inner: Period): boolean {
  return outer.from <= inner.from && inner.to <= outer.to;
}

/** Two devices can each mark one period, and a month can lie inside a filed quarter. */
async function filingsOver(books: Books, period: Period): Promise<Saved<Filing>[]> {
  return (await listRecords(books, 'filing')).filter((filing) => covers(filing, period));
}

/** The last month that has ended, or the last quarter for a shop that last filed a quarter. */
export async function periodToFile(books: Books): Promise<Period> {
  const last = (await listRecords(books, 'filing')).pop();
  return periodBefore(returnPeriod(last ? spanOf(last) : 'month', today(books.clock)));
}

export interface ReturnReview {
  period: Period;
  summary: Gstr1Summary;
  /** The filed month or quarter that this period is, or lies inside. */
  filed: Period | null;
  /** Only those that found something. */
  checks: Check[];
}

export async function reviewReturn(books: Books, period: Period): Promise<ReturnReview> {
  const filings = await filingsOver(books, period);
  const late: Check[] = [];
  for (const filing of filings) late.push(await checkLateChanges(books, filing));

  const checks = late.filter((check) => check.count > 0).slice(0, 1);
  for (const check of [...BLOCKING_CHECKS, ...WARNING_CHECKS])
    checks.push(await check(books, period));
  return {
    period,
    summary: summariseGstr1(await readGstr1(books, period)),
    filed: filings[0] ?? null,
    checks: checks.filter((check) => check.count > 0),
  };
}

/** Only a period that is over, since its guard would otherwise stop today's billing. */
export function canBeFiledOn(day: Day, period: Period): boolean {
  return period.to < day;
}

/** Guards the period from edits. Marking it again accepts whatever has changed since. */
export function markFiled(books: Books, dates: Period): Promise<void> {
  return inTransaction(books, async (books) => {
    const period = checked(returnPeriodSchema, dates);
    if (!canBeFiledOn(today(books.clock), period))
      throw new Problem('reports.notOver', { date: formatDay(period.to) });
    refuseIfBlocked(await checkNumbers(books, period));

    for (const earlier of await listRecords(books, 'filing')) {
      if (covers(period, earlier)) await deleteRecord(books, earlier.id);
    }
    await saveRecord(books, 'filing', { ...period, snapshot: await takeSnapshot(books, period) });
  });
}

export function reopenPeriod(books: Books, period: Period): Promise<void> {
  return inTransaction(books, async (books) => {
    for (const filing of await filingsOver(books, period)) await deleteRecord(books, filing.id);
  });
}
