import { getBusiness } from '../business';
import { today } from '../dates';
import { type Bill, emptyBill } from './bill';

import type { Books } from '../books';
import type { DocumentKind } from '../records';

export async function startBill(books: Books, kind: DocumentKind): Promise<Bill> {
  return emptyBill(await getBusiness(books), kind, books.newId(), today(books.clock));
}
