import { sql } from 'kysely';

import { POSTING_KINDS } from './blockers';
import { totalsHaveMoved, watchedTotals } from './changed-filings';
import { type Check, checkOf, findBills, findExpenses } from './finding';
import { UNDER_GST } from '../gst/figures';
import { numberRuns } from '../gstr1/number-runs';

import type { Books } from '../../books';
import type { Period } from '../../dates';
import type { Filing } from '../../records';

export async function takeSnapshot(books: Books, period: Period): Promise<Filing['snapshot']> {
  const runs: Filing['snapshot']['runs'][] = [];
  for (const kind of POSTING_KINDS) runs.push(await numberRuns(books, kind, period));

  const { lastSave } = await books.db
    .selectFrom('records')
    .select(({ fn }) => fn.max<number | null>('updatedAt').as('lastSave'))
    .where('table', 'in', ['document', 'expense'])
    .where('deleted', 'in', [0, 1])
    .where((eb) => eb.between('date', period.from, period.to))
    .executeTakeFirstOrThrow();
  return { totals: await watchedTotals(books, period), runs: runs.flat(), lastSave: lastSave ?? 0 };
}

/** An edit that was made before the filing and synced after it is counted, but cannot be named. */
export async function checkLateChanges(books: Books, filing: Filing): Promise<Check> {
  const { runs, lastSave } = filing.snapshot;
  const wasFiled = sql`exists (
    select 1 from json_each(${JSON.stringify(runs)}) as run
    where run.value ->> 'kind' = kind and sequence between run.value ->> 'first' and run.value ->> 'last'
  )`;
  const bills = await findBills(
    books,
    sql`kind in (${sql.join(POSTING_KINDS)}) and date between ${filing.from} and ${filing.to}
      and state in ('issued', 'cancelled') and ${UNDER_GST}
      and (not ${wasFiled} or (select updatedAt from records where key = source) > ${lastSave})`,
  );
  const expenses = await findExpenses(books, filing, sql`updatedAt > ${lastSave}`);

  const check = checkOf('late', [...bills, ...expenses]);
  return check.count === 0 && (await totalsHaveMoved(books, filing))
    ? { ...check, count: 1 }
    : check;
}
