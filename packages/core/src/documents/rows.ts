import { type RawBuilder, sql } from 'kysely';

import { type Books, listOf, type Page } from '../books';
import { type Day, today } from '../dates';
import { type BillFacts, type BillStatus, statusOf } from './status';

/** A document as a list shows it. */
export interface BillRow extends BillFacts {
  id: string;
  /** Blank for a draft. */
  number: string;
  date: Day;
  /** Blank when it has no party. */
  partyName: string;
  status: BillStatus;
}

export type Sql = RawBuilder<unknown>;

// SQLite keeps no statistics here, and would walk all the books by date to find a rare draft. So
// each query names the index that holds the fewest rows it does not want.
export type Way =
  | 'documentsByDate'
  | 'documentsByKind'
  | 'documentsByParty'
  | 'draftDocuments'
  | 'cancelledDocuments'
  | 'dueDebtsByDate'
  | 'lookUp';

function tablesFor(way: Way): Sql {
  const debts = sql`left join debts on debts.source = bill.source`;
  if (way === 'lookUp') return sql`documents as bill not indexed ${debts}`;
  if (way !== 'dueDebtsByDate') return sql`documents as bill indexed by ${sql.id(way)} ${debts}`;
  return sql`debts indexed by dueDebtsByDate
    cross join documents as bill on bill.source = debts.source`;
}

/** The condition that goes with the `lookUp` way. */
export function withIdIn(ids: readonly string[]): Sql {
  return sql`bill.source in (select source from documents where id in ${listOf(ids)})`;
}

/** The documents that meet all the conditions, newest first. Conditions name `bill` and `debts`. */
export async function readRows(
  books: Books,
  way: Way,
  conditions: Sql[],
  page: Page,
): Promise<BillRow[]> {
  const leader = sql.id(way === 'dueDebtsByDate' ? 'debts' : 'bill');
  const { rows } = await sql<Omit<BillRow, 'status'>>`
    with page as materialized (
      select bill.source from ${tablesFor(way)}
      where ${sql.join([sql`true`, ...conditions], sql` and `)}
      order by ${leader}.date desc, ${leader}.id desc
      limit ${page.limit} offset ${page.offset}
    )
    select bill.id, kind, state, number, bill.date, partyName, grandTotal as total,
      coalesce(due, 0) as due, dueDate,
      (select toId from conversions where fromId = bill.id) as convertedToId,
      (select coalesce(sum(grandTotal), 0) from documents
        where originalId = bill.id and state = 'issued') as returned
    from page cross join documents as bill using (source) left join debts using (source)
    order by bill.date desc, bill.id desc`.execute(books.db);

  const day = today(books.clock);
  return rows.map((row) => {
    // A biller is sent no payments, and must not be told that a bill since paid is overdue.
    if (books.user.role === 'biller' && row.due > 0) return { ...row, due: 0, status: 'onCredit' };
    return { ...row, status: statusOf(row, day) };
  });
}
