import { sql } from 'kysely';

import { unlessAccepted } from './acceptance';
import { type Books, findRecords } from '../../books';
import { quantityIn } from '../../documents';

import type { Concern } from './concern';
import type { Quantity } from '../../money';

interface ExcessLine {
  billId: string;
  billKey: number;
  qty: Quantity;
}

/** A bill that was cancelled meanwhile has no lines, so all that came back against it is excess. */
async function excessLines({ db }: Books): Promise<ExcessLine[]> {
  const { rows } = await sql<ExcessLine>`
    select billId, billKey, returned.qty - coalesce(billed.baseQty, 0) as qty
    from (select billId, billKey, sum(qty) as qty from returnedLines group by billId, billKey) as returned
    cross join documents as bill on bill.id = billId
    left join documentLines as billed on billed.source = bill.source and billed.key = billKey
    where returned.qty > coalesce(billed.baseQty, 0)`.execute(db);
  return rows;
}

async function excessReturnOf(books: Books, billId: string, all: ExcessLine[]): Promise<Concern[]> {
  const standing = await books.db
    .selectFrom('documents')
    .select('id')
    .where('originalId', '=', billId)
    .where('state', '=', 'issued')
    .execute();
  const otherIds = standing.map(({ id }) => id).sort();
  const returns = await findRecords(books, 'document', otherIds);
  const lines = [...returns.values()].flatMap((document) => document.lines);

  const excess = all
    .filter((line) => line.billId === billId)
    .flatMap(({ billKey, qty }) => {
      const line = lines.find(({ originalKey }) => originalKey === billKey);
      return line ? { name: line.name, qty: quantityIn(line, qty), unit: line.unit } : [];
    });
  return unlessAccepted(books, { kind: 'excessReturn', subjectId: billId, otherIds, excess });
}

export async function listExcessReturns(books: Books): Promise<Concern[]> {
  const lines = await excessLines(books);
  const billIds = [...new Set(lines.map(({ billId }) => billId))];
  return (await Promise.all(billIds.map((id) => excessReturnOf(books, id, lines)))).flat();
}
