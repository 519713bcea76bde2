import { type Books, findRecord, inTransaction, type Saved, saveRecord } from '../books';
import { getBusiness } from '../business';
import { today } from '../dates';
import { type Bill, emptyBill, priceBill, taxSplitOf } from './bill';
import { proposeNumber } from './numbering';

import type { Document, DocumentKind } from '../records';

export async function startBill(books: Books, kind: DocumentKind): Promise<Bill> {
  return emptyBill(await getBusiness(books), kind, books.newId(), today(books.clock));
}

/** Prices, numbers and saves a bill. Issuing it again is an edit, and keeps its number. */
export function issueBill(books: Books, bill: Bill): Promise<Saved<Document>> {
  return inTransaction(books, async (books) => {
    const previous = await findRecord(books, 'document', bill.id);
    const document: Saved<Document> = {
      ...bill,
      ...priceBill(bill),
      tax: taxSplitOf(bill),
      state: 'issued',
      number: previous?.number ?? (await proposeNumber(books, bill.kind, bill.date)),
      madeBy: previous?.madeBy ?? books.user.phone,
    };
    await saveRecord(books, 'document', document, bill.id);
    return document;
  });
}
