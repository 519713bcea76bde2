import { sql } from 'kysely';

import { unlessAccepted } from './acceptance';

import type { Concern } from './concern';
import type { Books } from '../../books';

interface Excess {
  kind: 'excessSalary' | 'excessRecovery';
  employeeId: string;
  /** A JSON list. */
  recordIds: string;
}

const OVERPAID_MONTHS = sql`
  select 'excessSalary' as kind, holderId as employeeId, json_group_array(id) as recordIds
  from records cross join ledgerEntries on source = key
  where "table" in ('payslip', 'salaryPayment') and deleted = 0 and account = 'salariesPayable'
  group by holderId, data ->> 'month' having sum(debit - credit) > 0`;

/** Each recovery is held to what was owed on its day, so a later advance cannot hide an excess. */
const OVER_RECOVERED_ADVANCES = sql`
  with entries as materialized (
    select id, holderId, credit,
      sum(debit - credit) over (partition by holderId order by records.date) as owed
    from records cross join ledgerEntries on source = key
    where "table" in ('payslip', 'salaryAdvance') and deleted = 0 and account = 'staffAdvances'
  )
  select 'excessRecovery' as kind, holderId as employeeId, json_group_array(id) as recordIds
  from entries where owed < 0 and credit > 0 group by holderId`;

/** Salary paid beyond its payslip, and an advance recovered beyond what was given. */
export async function listExcessStaffPay(books: Books): Promise<Concern[]> {
  const concerns: Concern[] = [];
  for (const query of [OVERPAID_MONTHS, OVER_RECOVERED_ADVANCES]) {
    const { rows } = await sql<Excess>`${query}`.execute(books.db);
    for (const { kind, employeeId, recordIds } of rows) {
      const otherIds: string[] = JSON.parse(recordIds).sort();
      concerns.push(...(await unlessAccepted(books, { kind, subjectId: employeeId, otherIds })));
    }
  }
  return concerns;
}
