import { type Books, getRecord, type Saved } from '../books';
import { getBusiness } from '../business';
import { hasMoved } from './changes';
import { listItemCategories } from './list';

import type { Business, Item } from '../records';

/** All that an item's form starts from. */
export interface ItemToEdit {
  /** Null for a new one. */
  item: Saved<Item> | null;
  /** Stock has come in or gone out, so the time for opening stock in the form is past. */
  moved: boolean;
  business: Business;
  categories: string[];
}

export async function getItemToEdit(books: Books, id: string | undefined): Promise<ItemToEdit> {
  return {
    item: id ? await getRecord(books, 'item', id) : null,
    moved: id ? await hasMoved(books, id) : false,
    business: await getBusiness(books),
    categories: await listItemCategories(books),
  };
}
