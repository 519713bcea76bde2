import { type Books, deleteRecord, getRecord, inTransaction, saveRecord } from '../books';
import { formatRupees } from '../money';
import { Problem } from '../problems';
import { moneyWith } from '../records';
import { guardNoPayments, guardNotConverted } from './guards';
import { returnsAgainst } from './returns';

async function guardNothingRestsOn(books: Books, id: string): Promise<void> {
  await guardNoPayments(books, id);
  if ((await returnsAgainst(books, id)).length > 0) throw new Problem('documents.hasReturns');
  await guardNotConverted(books, id);
}

/** Undoes all that a document did, the money taken with it too. It keeps its number. */
export function cancelDocument(books: Books, id: string): Promise<void> {
  return inTransaction(books, async (books) => {
    const document = await getRecord(books, 'document', id);
    if (document.state === 'cancelled') return;
    await guardNothingRestsOn(books, id);
    await saveRecord(books, 'document', { ...document, state: 'cancelled' }, id);
  });
}

/** A draft goes without trace. An issued document leaves its number, listed as cancelled. */
export function deleteDocument(books: Books, id: string): Promise<void> {
  return inTransaction(books, async (books) => {
    const document = await getRecord(books, 'document', id);
    if (document.state === 'issued') {
      await guardNothingRestsOn(books, id);
      const money = moneyWith(document);
      if (money > 0) throw new Problem('documents.holdsMoney', { amount: formatRupees(money) });
    }
    await deleteRecord(books, id);
  });
}
