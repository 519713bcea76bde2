import { type Books, type Edit, findRecords, inTransaction, saveRecords } from '../books';
import { asItemPrice } from './line-units';
import { itemIdsOf } from './lines';
import { taxOn } from './pricing';

import type { Document, DocumentLine, Item } from '../records';

export const ITEM_PRICES = ['purchasePrice', 'mrp', 'salePrice'] as const;

type Prices = Pick<Item, (typeof ITEM_PRICES)[number]>;

export interface NewPrices {
  itemId: string;
  name: string;
  before: Prices;
  after: Prices;
}

/** An item that sells at its MRP goes on doing so. */
function pricesFrom(purchase: Document, line: DocumentLine, item: Item): Prices {
  const rate = asItemPrice(line.rate, line, item);
  const mrp = line.mrp ? asItemPrice(line.mrp, line, item) : item.mrp;
  return {
    purchasePrice: taxOn(rate, line.gstRate, purchase.tax, line.taxIncluded).taxable,
    mrp,
    salePrice: item.mrp !== null && item.salePrice === item.mrp ? mrp : item.salePrice,
  };
}

/** The items whose prices differ from those on a purchase bill. Free goods set no price. */
export async function newPricesOn(books: Books, purchase: Document): Promise<NewPrices[]> {
  if (purchase.kind !== 'purchaseBill') return [];
  const paidFor = purchase.lines.filter((line) => line.taxable > 0);
  const items = await findRecords(books, 'item', itemIdsOf(paidFor));
  const lastLines = new Map(paidFor.map((line) => [line.itemId, line]));

  return [...lastLines.values()].flatMap((line) => {
    const item = items.get(line.itemId ?? '');
    if (!item) return [];
    const after = pricesFrom(purchase, line, item);
    const differs = ITEM_PRICES.some((price) => after[price] !== item[price]);
    return differs ? { itemId: item.id, name: item.name, before: item, after } : [];
  });
}

export function adoptPrices(books: Books, changes: readonly NewPrices[]): Promise<void> {
  return inTransaction(books, async (books) => {
    const items = await findRecords(books, 'item', itemIdsOf(changes));
    const edits = changes.flatMap(({ itemId, after }): Edit[] => {
      const item = items.get(itemId);
      return item ? [{ table: 'item', id: itemId, data: { ...item, ...after } }] : [];
    });
    await saveRecords(books, edits);
  });
}
