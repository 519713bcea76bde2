import { type Books, findRecords, getRecord, runSql, type Saved } from '../books';
import { financialYearLabel, financialYearOf } from '../dates';
import { Problem } from '../problems';
import {
  baseQuantity,
  type Document,
  DOCUMENT_RULES,
  type DocumentKind,
  type DocumentLine,
  type Item,
  moneyWith,
  taxOf,
} from '../records';
import { type Bill, isSale } from './bill';
import { itemIdsOf } from './lines';
import { type ReturnableLine, returnableLines } from './return-pricing';
import { returnsAgainst } from './returns';
import { convertedInto, paymentsOn } from './ties';

import type { Paise } from '../money';

/** Refuses what is wrong with a bill by itself, whatever else the books hold. */
export function guardBill(bill: Bill, total: Paise): void {
  if (isSale(bill) && bill.shop.scheme === 'composition') {
    if (bill.placeOfSupply !== bill.shop.stateCode) throw new Problem('documents.ownStateOnly');
  }
  if (bill.dueDate && bill.dueDate < bill.date) throw new Problem('documents.dueBeforeDate');
  if (bill.original && bill.date < bill.original.date) {
    throw new Problem('documents.returnBeforeBill');
  }
  // Only a party's khata can hold an advance.
  const takesAdvance = bill.party !== null && !DOCUMENT_RULES[bill.kind].isReturn;
  if (!takesAdvance && moneyWith(bill) > total) throw new Problem('documents.moneyAboveTotal');
}

/** Goods that were billed before their item was tracked stay in no batch, also when they return. */
export async function itemsLackingBatch(books: Books, bill: Bill): Promise<Saved<Item>[]> {
  if (!DOCUMENT_RULES[bill.kind].posts || bill.original?.id) return [];
  const lines = bill.lines.filter(
    ({ godownId, batch, autoBatch }) => godownId !== null && !batch && autoBatch !== false,
  );
  const tracked = await runSql<{ id: string }>(
    books.db,
    'select items.id from json_each(?) cross join items on items.id = value where batchTracked',
    [JSON.stringify(itemIdsOf(lines))],
  );
  const ids = tracked.map((item) => item.id);
  return [...(await findRecords(books, 'item', ids)).values()];
}

export async function guardBatches(books: Books, bill: Bill): Promise<void> {
  const [item] = await itemsLackingBatch(books, bill);
  if (item) throw new Problem('documents.batchNeeded', { name: item.name });
}

export async function guardNotConverted(books: Books, id: string): Promise<void> {
  if (await convertedInto(books, id)) throw new Problem('documents.alreadyConverted');
}

/** The source of a conversion and the kind that it becomes, if it can still be converted. */
export async function convertible(
  books: Books,
  id: string,
): Promise<{ source: Saved<Document>; kind: DocumentKind }> {
  const source = await getRecord(books, 'document', id);
  const kind = DOCUMENT_RULES[source.kind].convertsTo;
  if (!kind || source.state !== 'issued') throw new Problem('documents.cannotConvert');
  await guardNotConverted(books, id);
  return { source, kind };
}

export async function guardNoPayments(books: Books, billId: string): Promise<void> {
  if ((await paymentsOn(books, billId)).length > 0) throw new Problem('documents.hasPayments');
}

function stillCovers({ line: was, back }: ReturnableLine, line: DocumentLine | undefined): boolean {
  return (
    line?.itemId === was.itemId &&
    line.batch?.id === was.batch?.id &&
    line.gstRate === was.gstRate &&
    baseQuantity(line) >= Math.min(back.qty, baseQuantity(was)) &&
    line.taxable >= Math.min(back.taxable, was.taxable) &&
    taxOf(line) >= Math.min(taxOf(back), taxOf(was))
  );
}

function guardReturned(issued: Document, edited: Document, returns: Document[]): void {
  const sameFooting =
    edited.party?.id === issued.party?.id &&
    edited.placeOfSupply === issued.placeOfSupply &&
    edited.tax === issued.tax &&
    !!edited.claimsCredit === !!issued.claimsCredit;
  if (!sameFooting) throw new Problem('documents.hasReturns');
  if (returns.some(({ date }) => date < edited.date)) {
    throw new Problem('documents.returnBeforeBill');
  }

  const lines = new Map(edited.lines.map((line) => [line.key, line]));
  for (const [key, sold] of returnableLines({ original: issued, returns })) {
    if (sold.back.qty > 0 && !stillCovers(sold, lines.get(key))) {
      throw new Problem('documents.belowReturned', { name: sold.line.name });
    }
  }
}

/** An edit keeps what the number stands for, and all that returns and payments rest on. */
export async function guardEdit(
  books: Books,
  issued: Document,
  edited: Saved<Document>,
): Promise<void> {
  const year = financialYearOf(issued.date);
  if (edited.kind !== issued.kind) throw new Problem('documents.kindIsFixed');
  if (financialYearOf(edited.date) !== year) {
    throw new Problem('documents.yearIsFixed', { year: financialYearLabel(year) });
  }

  await guardNotConverted(books, edited.id);
  if (edited.party?.id !== issued.party?.id) await guardNoPayments(books, edited.id);
  const returns = await returnsAgainst(books, edited.id);
  if (returns.length > 0) guardReturned(issued, edited, returns);
}
