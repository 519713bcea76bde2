import { type RawBuilder, sql } from 'kysely';

import { TO_GET, TO_GIVE } from '../records';

// A refund hands back money that had come in, so it makes no debt. If that money is later taken out
// of the books, or two devices each refund it, the party owes more than all its debts come to.

/** In SQL over `parties`: the side on which a balance is owed, and is no advance. */
export const OWING_SIDE = sql`iif(parties.type = 'customer', ${sql.lit(TO_GET)}, ${sql.lit(TO_GIVE)})`;

/** In SQL over `parties`: the `source` or `date` of its last refund, among those up to a day. */
export function lastRefund(column: 'source' | 'date', upTo = '9999'): RawBuilder<unknown> {
  return sql`(
    select ${sql.ref(column)} from ledgerEntries as entry
    where holderId = parties.id and date <= ${upTo} and ${OWING_SIDE} * (debit - credit) > 0
      and not exists (select 1 from debts where source = entry.source and side = ${OWING_SIDE})
      and not exists (select 1 from documents where source = entry.source and kind not in ('creditNote', 'purchaseReturn'))
    order by date desc, source desc limit 1
  )`;
}

/** Selects such money as a due on the last refund, with the `partyId` that owes it. */
const OVER_REFUNDED = sql`
  select records.id, partyId, side, records.date, records.date as dueDate, due from (
    select parties.id as partyId, ${OWING_SIDE} as side, ${OWING_SIDE} * balance - (
      select coalesce(sum(due), 0) from debts where partyId = parties.id and due > 0
    ) as due
    from parties cross join balances on account = 'party' and holderId = parties.id
    where ${OWING_SIDE} * balance > 0
  )
  cross join parties on parties.id = partyId
  cross join records on key = ${lastRefund('source')}
  where due > 0`;

/** Selects all that is due, on debts and on refunds. */
export const ALL_DUES = sql`
  select id, partyId, side, date, dueDate, due from debts where due > 0
  union all ${OVER_REFUNDED}`;
