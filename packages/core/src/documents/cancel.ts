import {
  type Books,
  deleteRecord,
  getRecord,
  inTransaction,
  type Saved,
  saveRecord,
} from '../books';
import { formatRupees } from '../money';
import { Problem } from '../problems';
import { type Document, moneyWith } from '../records';
import { guardNoPayments, guardNotConverted } from './guards';
import { returnsAgainst } from './returns';

/** Refuses while payments, returns or a converted bill rest on the document. */
export async function guardCancel(books: Books, id: string): Promise<void> {
  await guardNoPayments(books, id);
  if ((await returnsAgainst(books, id)).length > 0) throw new Problem('documents.hasReturns');
  await guardNotConverted(books, id);
}

/** Undoes all that a document did, the money taken with it too. It keeps its number. */
export function cancelDocument(books: Books, id: string): Promise<void> {
  return inTransaction(books, async (books) => {
    const document = await getRecord(books, 'document', id);
    if (document.state === 'cancelled') return;
    await guardCancel(books, id);
    await saveRecord(books, 'document', { ...document, state: 'cancelled' }, id);
  });
}

export async function guardDelete(books: Books, document: Saved<Document>): Promise<void> {
  if (document.state !== 'issued') return;
  await guardCancel(books, document.id);
  const money = moneyWith(document);
  if (money > 0) throw new Problem('documents.holdsMoney', { amount: formatRupees(money) });
}

/** A draft goes without trace. An issued document leaves its number, listed as cancelled. */
export function deleteDocument(books: Books, id: string): Promise<void> {
  return inTransaction(books, async (books) => {
    await guardDelete(books, await getRecord(books, 'document', id));
    await deleteRecord(books, id);
  });
}
