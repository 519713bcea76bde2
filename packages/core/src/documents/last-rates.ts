import { sql } from 'kysely';

import { type Books, findRecords, listOf } from '../books';
import { DOCUMENT_KINDS, type DocumentLine } from '../records';
import { type Bill, isPayable, isPurchase } from './bill';
import { rateUnit } from './line-units';

import type { NewLine } from './lines';
import type { Day } from '../dates';

export interface LastRate {
  date: Day;
  line: DocumentLine;
}

/** Going no further back keeps this as quick for the busiest party as for a new one. */
const BILLS_LOOKED_AT = 300;

/** For each of these items, its line on the party's latest other bill that had it. */
export async function lastRates(
  books: Books,
  bill: Bill,
  itemIds: string[],
): Promise<Map<string, LastRate>> {
  const rates = new Map<string, LastRate>();
  if (!bill.party || itemIds.length === 0) return rates;

  const kinds = DOCUMENT_KINDS.filter(
    (kind) => isPayable({ kind }) && isPurchase({ kind }) === isPurchase(bill),
  );
  // SQLite takes the other columns from the row that has the maximum.
  const { rows } = await sql<{ itemId: string; id: string; key: number }>`
    select itemId, recent.id, key, max(recent.date || recent.id) from (
      select source, id, date from documents indexed by documentsByParty
      where partyId = ${bill.party.id} and kind in ${listOf(kinds)} and id <> ${bill.id}
      order by date desc, id desc limit ${BILLS_LOOKED_AT}
    ) as recent cross join documentLines using (source)
    where +itemId in ${listOf(itemIds)}
    group by itemId`.execute(books.db);

  const documents = await findRecords(
    books,
    'document',
    rows.map((row) => row.id),
  );
  for (const { itemId, id, key } of rows) {
    const document = documents.get(id);
    const line = document?.lines.find((billed) => billed.key === key);
    if (document && line) rates.set(itemId, { date: document.date, line });
  }
  return rates;
}

export function isSameRate(a: NewLine, b: NewLine): boolean {
  return a.rate === b.rate && a.discount === b.discount && rateUnit(a).unit === rateUnit(b).unit;
}
