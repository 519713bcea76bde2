import { type RawBuilder, sql } from 'kysely';

import { type Day, today } from '../dates';
import { type BillFacts, type BillStatus, statusOf } from './status';

import type { Books, Page } from '../books';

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
  | { index: 'documentsByDate' | 'draftDocuments' | 'cancelledDocuments' | 'dueDebtsByDate' }
  | { index: 'documentsByKind' | 'documentsByParty'; each: readonly string[] }
  | { index: 'id'; each: readonly string[] };

/** A query for the keys of the newest documents that pass a test: at least `count`, if there are. */
function newest(way: Way, test: Sql, count: number): Sql {
  const debts = sql`left join debts on debts.source = bill.source`;
  const latest = sql`order by bill.date desc, bill.id desc limit ${count}`;

  if (way.index === 'id') {
    return sql`select bill.source from json_each(${JSON.stringify(way.each)}) as wanted
      cross join documents as bill on bill.id = wanted.value ${debts} where ${test}`;
  }
  if (way.index === 'dueDebtsByDate') {
    return sql`select bill.source from debts indexed by dueDebtsByDate
      cross join documents as bill on bill.source = debts.source
      where ${test} order by debts.date desc, debts.id desc limit ${count}`;
  }

  const walk = sql`select bill.source from documents as bill indexed by ${sql.id(way.index)} ${debts}`;
  if (!('each' in way)) return sql`${walk} where ${test} ${latest}`;

  // These indexes are in date order only within one kind or party, so each gives its own newest.
  const column = sql.ref(way.index === 'documentsByKind' ? 'bill.kind' : 'bill.partyId');
  return sql`select found.source from json_each(${JSON.stringify(way.each)}) as wanted
    cross join documents as found
    where found.source in (${walk} where ${column} = wanted.value and ${test} ${latest})`;
}

/** The documents that meet all the conditions, newest first. Conditions name `bill` and `debts`. */
export async function readRows(
  books: Books,
  way: Way,
  conditions: Sql[],
  { offset, limit }: Page,
): Promise<BillRow[]> {
  const test = sql.join([sql`true`, ...conditions], sql` and `);
  const { rows } = await sql<Omit<BillRow, 'status'>>`
    with page as materialized (
      select source from (${newest(way, test, offset + limit)}) cross join documents using (source)
      order by date desc, id desc limit ${limit} offset ${offset}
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
