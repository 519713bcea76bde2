import {
  type Books,
  inTransaction,
  readVersions,
  type Saved,
  saveRecord,
  saveRecords,
} from '../books';
import { Problem } from '../problems';
import { type Bill, priceBill, taxSplitOf } from './bill';
import { guardCreditLimit } from './credit';
import { convertible, guardBatches, guardBill, guardEdit } from './guards';
import { moneyOf } from './money';
import { batchEdits } from './new-batches';
import { proposeNumber } from './numbering';
import { withReturnable } from './returns';

import type { Document } from '../records';

/** What the bill replaces. A version that arrived while it was open is never written over. */
async function previousOf(books: Books, bill: Bill): Promise<Document | null> {
  const version = (await readVersions(books, [bill.id])).get(bill.id);
  if (!version) return null;
  if (version.table !== 'document' || version.deleted) throw new Problem('common.notFound');
  if (bill.openedFrom !== undefined && bill.openedFrom !== version.updatedAt) {
    throw new Problem('common.changedElsewhere');
  }
  if (version.data.state === 'cancelled') throw new Problem('documents.isCancelled');
  return version.data;
}

/** The record that a bill makes, priced and without a number. */
export function draftOf(books: Books, bill: Bill, madeBy = books.user.phone): Saved<Document> {
  const { godownId, printedTotal, payBy, paidInFull, returnable, openedFrom, ...fields } = bill;
  const priced = priceBill(bill);
  return Object.assign(fields, priced, {
    supplierBill: bill.supplierBill?.number.trim() ? bill.supplierBill : undefined,
    original: bill.original?.number.trim() ? bill.original : undefined,
    money: moneyOf(bill, priced.grandTotal),
    tax: taxSplitOf(bill),
    state: 'draft' as const,
    number: null,
    madeBy,
  });
}

/** Prices, numbers and saves a bill. Issuing it again is an edit, and keeps its number. */
export function issueBill(books: Books, written: Bill): Promise<Saved<Document>> {
  return inTransaction(books, async (books) => {
    const previous = await previousOf(books, written);
    const issued = previous?.state === 'issued' ? previous : null;
    const bill = await withReturnable(books, written);
    const document = draftOf(books, bill, previous?.madeBy);
    document.state = 'issued';
    document.number = issued?.number ?? (await proposeNumber(books, bill.kind, bill.date));

    guardBill(bill, document.grandTotal);
    if (issued) await guardEdit(books, issued, document);
    else if (bill.sourceId) await convertible(books, bill.sourceId);
    await guardBatches(books, bill);
    await guardCreditLimit(books, document);

    await saveRecords(books, [
      ...(await batchEdits(books, document, issued)),
      { table: 'document', id: bill.id, data: document },
    ]);
    return document;
  });
}

/** Keeps a bill for later. A draft has no number and leaves the books and the stock alone. */
export function saveDraft(books: Books, bill: Bill): Promise<Saved<Document>> {
  return inTransaction(books, async (books) => {
    const previous = await previousOf(books, bill);
    const draft = draftOf(books, await withReturnable(books, bill), previous?.madeBy);
    await saveRecord(books, 'document', draft, bill.id);
    return draft;
  });
}
