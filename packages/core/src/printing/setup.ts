import { type Books, findRecord, inTransaction, saveRecord } from '../books';
import { idFromCause, type PrintSetup, printSetupSchema } from '../records';

function printSetupId(books: Books): string {
  return idFromCause(books.businessId, 'printSetup');
}

export async function getPrintSetup(books: Books): Promise<PrintSetup> {
  return printSetupSchema.parse((await findRecord(books, 'printSetup', printSetupId(books))) ?? {});
}

export function updatePrintSetup(books: Books, changes: Partial<PrintSetup>): Promise<void> {
  return inTransaction(books, async (books) => {
    const setup = await getPrintSetup(books);
    await saveRecord(books, 'printSetup', { ...setup, ...changes }, printSetupId(books));
  });
}
