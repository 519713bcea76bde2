import { sql } from 'kysely';
import { z } from 'zod';

import { accountForMode } from '../banking';
import {
  type Books,
  deleteRecord,
  getRecord,
  inTransaction,
  listOf,
  type Saved,
  saveRecord,
} from '../books';
import { type Day, today } from '../dates';
import { type Paise, sumOf, typedMoney, typedMoneyOrBlank } from '../money';
import { Problem } from '../problems';
import { type InputOf, type SalaryAdvance, salaryAdvanceSchema } from '../records';
import { readStaffRecords } from './read';

/** What an employee owed at the end of a day on which that changed. */
interface Owing {
  employeeId: string;
  date: Day;
  owed: Paise;
  /** Recovered or paid back on that day. */
  cameBack: Paise;
}

/** Oldest first. */
export async function readOwings(books: Books, employeeIds: readonly string[]): Promise<Owing[]> {
  const { rows } = await sql<Owing>`
    select holderId as employeeId, date, sum(credit) as cameBack,
      sum(sum(debit - credit)) over (partition by holderId order by date) as owed
    from ledgerEntries where holderId in ${listOf(employeeIds)} and account = 'staffAdvances'
    group by holderId, date order by date`.execute(books.db);
  return rows;
}

/** The most that can come back on a day: what was owed by then, and has not come back since. */
export function recoverableOn(owings: readonly Owing[], day: Day): Paise {
  const owedThen = owings.filter(({ date }) => date <= day).at(-1)?.owed ?? 0;
  const owedLater = owings.filter(({ date }) => date > day).map(({ owed }) => owed);
  return Math.max(0, Math.min(owedThen, ...owedLater));
}

/**
 * What the instalments of an employee's open advances add up to on a day. Money that came back went
 * to each advance's instalment first, and the rest to the oldest advance.
 */
export function instalmentsOn(
  given: readonly SalaryAdvance[],
  owings: readonly Owing[],
  day: Day,
): Paise {
  const open = given.map((advance) => ({ ...advance }));
  const instalmentOf = ({ amount, instalment }: SalaryAdvance): Paise =>
    Math.min(amount, instalment ?? amount);
  const wholeOf = ({ amount }: SalaryAdvance): Paise => amount;

  for (const { date, cameBack } of owings.filter((owing) => owing.date <= day)) {
    let rest = cameBack;
    for (const shareOf of [instalmentOf, wholeOf]) {
      for (const advance of open.filter((advance) => advance.date <= date)) {
        const taken = Math.min(rest, shareOf(advance));
        advance.amount -= taken;
        rest -= taken;
      }
    }
  }
  return sumOf(open, instalmentOf);
}

async function isOutstanding(
  books: Books,
  { employeeId, date, amount }: InputOf<'salaryAdvance'>,
): Promise<boolean> {
  return amount <= recoverableOn(await readOwings(books, [employeeId]), date);
}

export const advanceFormSchema = salaryAdvanceSchema.extend({
  amount: typedMoney,
  instalment: typedMoneyOrBlank,
});

export type AdvanceFormValues = z.input<typeof advanceFormSchema>;

export async function advanceFormValues(
  books: Books,
  employeeId: string,
): Promise<AdvanceFormValues> {
  return {
    employeeId,
    direction: 'given',
    date: today(books.clock),
    accountId: await accountForMode(books, 'cash'),
    amount: '',
    instalment: '',
    note: '',
  };
}

/** An advance given, or handed back in money. */
export function addAdvance(books: Books, advance: InputOf<'salaryAdvance'>): Promise<string> {
  return inTransaction(books, async (books) => {
    if (advance.direction === 'returned' && !(await isOutstanding(books, advance))) {
      throw new Problem('payroll.moreThanOwed', { field: 'amount' });
    }
    return saveRecord(books, 'salaryAdvance', advance);
  });
}

export function deleteAdvance(books: Books, id: string): Promise<void> {
  return inTransaction(books, async (books) => {
    const advance = await getRecord(books, 'salaryAdvance', id);
    if (advance.direction === 'given' && !(await isOutstanding(books, advance))) {
      throw new Problem('payroll.advanceRecovered');
    }
    await deleteRecord(books, id);
  });
}

export async function advancesGivenBy(books: Books, day: Day): Promise<Saved<SalaryAdvance>[]> {
  const given = await readStaffRecords(books, 'salaryAdvance', { having: { direction: 'given' } });
  return given.filter((advance) => advance.date <= day);
}
