import { nameKey, openDirectory } from './directory';
import { itemIn } from './item-row';
import { holds, type Outcome, type Planner } from './plan';
import { planShelf, readShelves } from './shelves';
import { type Books, type Edit, listRecords, type Saved } from '../../books';
import { getBusiness } from '../../business';
import { itemChangeProblem } from '../../items';
import { Problem } from '../../problems';
import { barcodeKey, type Item } from '../../records';
import { likeliestDateOrder } from '../table/date-order';
import { cellAt } from '../table/row';

import type { Cells } from './cells';
import type { Sheet } from './sheet';

interface ItemOutcome extends Outcome {
  item: Item;
  firstRow: number;
}

/** An item's first row gives its details. Further rows put it in other batches or godowns. */
export async function planItems(books: Books, { table, columns }: Sheet): Promise<Planner> {
  const { scheme } = await getBusiness(books);
  const items = await listRecords(books, 'item');
  const shelves = await readShelves(books);
  const dateOrder = likeliestDateOrder(table.rows.map((row) => cellAt(row, columns.expiry)));

  const known = new Map(items.map((item) => [item.id, item]));
  const identities = items.map(({ id, name, barcode }) => ({
    id,
    name,
    code: barcodeKey(barcode),
  }));
  const identify = openDirectory(books, identities, { codesAreUnique: true });
  const onSale = items.filter((item) => !item.archived);
  const barcodeHolders = new Map(onSale.map((item) => [barcodeKey(item.barcode), item.name]));
  const shelfRows = new Map<string, number>();
  const outcomes = new Map<string, ItemOutcome>();

  async function guardChange(before: Saved<Item> | undefined, item: Item): Promise<void> {
    const code = barcodeKey(item.barcode);
    const isNewCode = code !== '' && code !== barcodeKey(before?.barcode ?? '');
    const holder = isNewCode && barcodeHolders.get(code);
    if (holder) throw new Problem('items.barcodeTaken', { name: holder });

    const problem = before && (await itemChangeProblem(books, before, item));
    if (problem) throw problem;
  }

  async function addItem(cells: Cells, id: string): Promise<void> {
    const before = known.get(id);
    const item = itemIn(cells, before, scheme);
    await guardChange(before, item);
    const shelf = planShelf(cells, shelves, { ...item, id }, dateOrder);

    const own: Edit[] = holds(before, item) ? [] : [{ table: 'item', id, data: item }];
    barcodeHolders.set(barcodeKey(item.barcode), item.name);
    shelfRows.set(shelf.key, cells.row);
    outcomes.set(id, {
      item,
      firstRow: cells.row,
      name: item.name,
      isNew: !before,
      amount: shelf.cost,
      edits: [...own, ...shelf.edits],
    });
  }

  function addShelf(cells: Cells, id: string, outcome: ItemOutcome): void {
    const item = itemIn(cells, outcome.item, scheme);
    const differs = nameKey(item.name) !== nameKey(outcome.name) || item.unit !== outcome.item.unit;
    if (differs) throw new Problem('importing.repeats', { row: outcome.firstRow });
    if (item.batchTracked !== outcome.item.batchTracked) {
      throw new Problem('importing.batchOnSomeRows');
    }

    const shelf = planShelf(cells, shelves, { ...item, id }, dateOrder);
    const earlierRow = shelfRows.get(shelf.key);
    if (earlierRow) throw new Problem('importing.repeats', { row: earlierRow });
    shelfRows.set(shelf.key, cells.row);
    outcome.amount += shelf.cost;
    outcome.edits.push(...shelf.edits);
  }

  return {
    add(cells, name) {
      const id = identify(cells, { name, code: barcodeKey(cells.code('barcode') ?? '') });
      const outcome = outcomes.get(id);
      return outcome ? addShelf(cells, id, outcome) : addItem(cells, id);
    },
    outcomes: () => [...outcomes.values()],
  };
}
