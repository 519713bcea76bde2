import { type Books, type Edit, inTransaction, listOf, saveAutomaticRecords } from '../books';
import { getBusiness } from '../business';
import { Problem } from '../problems';
import { idFromCause, type InputOf, type ShopType } from '../records';
import { allGoods, type CatalogueGood, catalogueOf, type GoodId, type GroupId } from './shops';

import type { Labels } from '../text';

type CatalogueLabels = Labels<`catalogues.goods.${GoodId}` | `catalogues.groups.${GroupId}`>;

export interface OfferedItem {
  /** The same on every device and in every language, which is what prevents duplicates. */
  id: string;
  item: InputOf<'item'> & { category: string };
  /** The shop has it already, from a catalogue or under the same name. */
  added: boolean;
}

export interface OfferedGroup {
  name: string;
  items: OfferedItem[];
}

/** These quote a price and add tax to it. The rest sell at the price on the shelf. */
const QUOTE_BEFORE_TAX: ShopType[] = ['wholesaler', 'distributor', 'services'];

async function offer(
  books: Books,
  catalogue: CatalogueGood[],
  t: CatalogueLabels,
): Promise<OfferedItem[]> {
  const taxIncluded = !QUOTE_BEFORE_TAX.includes((await getBusiness(books)).shopType);
  const goods = catalogue.map(({ id, group, details }) => ({
    id: idFromCause(books.businessId, 'catalogue', id),
    item: {
      ...details,
      taxIncluded,
      name: t(`catalogues.goods.${id}`),
      category: t(`catalogues.groups.${group}`),
    },
  }));

  const ids = listOf(goods.map((good) => good.id));
  const names = listOf(goods.map((good) => good.item.name));
  const held = await books.db
    .selectFrom('items')
    .select(['id', 'name'])
    .where((eb) => eb.or([eb('id', 'in', ids), eb('name', 'in', names)]))
    .execute();
  const heldIds = new Set(held.map((item) => item.id));
  const heldNames = new Set(held.map((item) => item.name.toLowerCase()));

  return goods.map(({ id, item }) => ({
    id,
    item,
    added: heldIds.has(id) || heldNames.has(item.name.toLowerCase()),
  }));
}

/** A shop type's catalogue, in the caller's language. */
export async function offerCatalogue(
  books: Books,
  shopType: ShopType,
  t: CatalogueLabels,
): Promise<OfferedGroup[]> {
  const offered = await offer(books, catalogueOf(shopType), t);
  const categories = new Set(offered.map(({ item }) => item.category));
  return [...categories].map((name) => ({
    name,
    items: offered.filter(({ item }) => item.category === name),
  }));
}

/**
 * Adds the ticked items, with no prices, and returns how many were new. They are saved as the
 * app's own work, so adding them on a second phone never wipes a price set on the first.
 */
export function addFromCatalogue(
  books: Books,
  ticked: ReadonlySet<string>,
  t: CatalogueLabels,
): Promise<number> {
  return inTransaction(books, async (books) => {
    if (books.user.role !== 'owner') throw new Problem('common.ownerOnly');

    const edits = (await offer(books, allGoods(), t))
      .filter(({ id, added }) => ticked.has(id) && !added)
      .map(({ id, item }): Edit => ({ table: 'item', id, data: item }));
    return saveAutomaticRecords(books, edits);
  });
}
