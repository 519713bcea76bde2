import { sql } from 'kysely';

import {
  type Books,
  findRecord,
  inTransaction,
  type Saved,
  savedFromRow,
  chunksOf,
} from '../books';
import { type Day, plusDays, today } from '../dates';
import { lineForItem, saveDraft, startBill, withLine, withParty } from '../documents';
import { NEEDS_REORDER, ON_HAND, priceUnit } from '../items';
import { ONE_UNIT, type Quantity } from '../money';
import { LIMITS } from '../problems';

import type { Document, Item } from '../records';

/** An order older than this has most likely been forgotten, and no longer holds an item back. */
const ORDER_STANDS_DAYS = 30;

interface LowItem {
  item: Saved<Item>;
  onHand: Quantity;
  /** These four tell of its last purchase from a named supplier, and are null without one. */
  supplierId: string | null;
  purchaseId: string | null;
  boughtOn: Day | null;
  bought: Quantity | null;
}

async function lowItems(books: Books): Promise<LowItem[]> {
  const { rows } = await sql<Omit<LowItem, 'item'> & { id: string; data: string }>`
    select items.id, records.data, ${ON_HAND} as onHand,
      purchase.partyId as supplierId, purchase.id as purchaseId, purchase.date as boughtOn,
      (select sum(qty) from lots where source = purchase.source and itemId = items.id) as bought
    from items cross join records on records.key = items.source
    left join documents as purchase on purchase.source = (
      select lots.source from lots cross join documents on documents.source = lots.source
      where itemId = items.id and documents.partyId is not null
      order by lots.date desc, recordId desc limit 1
    )
    where ${NEEDS_REORDER} order by items.name`.execute(books.db);
  return rows.map(({ id, data, ...low }) => ({ ...low, item: savedFromRow<Item>({ id, data }) }));
}

/** Each item's newest purchase order that has not been turned into a bill. */
async function standingOrders(books: Books): Promise<Map<string | null, Saved<Document>>> {
  const rows = await books.db
    .selectFrom('documents')
    .innerJoin('records', 'records.key', 'documents.source')
    .select(['records.id', 'records.data'])
    .where('kind', '=', 'purchaseOrder')
    .where('documents.date', '>=', plusDays(today(books.clock), -ORDER_STANDS_DAYS))
    .where('state', 'in', ['draft', 'issued'])
    .where('documents.id', 'not in', books.db.selectFrom('conversions').select('fromId'))
    .orderBy('documents.date')
    .orderBy('documents.id')
    .execute();
  const orders = rows.map((row) => savedFromRow<Document>(row));
  return new Map(orders.flatMap((order) => order.lines.map((line) => [line.itemId, order])));
}

/** A purchase after the order has filled it, even if it was not made by converting the order. */
function isAwaited({ boughtOn, purchaseId }: LowItem, order: Saved<Document> | undefined): boolean {
  if (!order) return false;
  return boughtOn === null || `${order.date} ${order.id}` > `${boughtOn} ${purchaseId}`;
}

/** As much as last time, or enough to reach twice the reorder level, in whole priced units. */
function qtyToOrder({ item, onHand, bought }: LowItem): Quantity {
  const wanted = Math.max(bought ?? 0, 2 * (item.reorderLevel ?? 0) - onHand, 1);
  return Math.ceil(wanted / priceUnit(item).factor) * ONE_UNIT;
}

async function draftOrder(
  books: Books,
  supplierId: string | null,
  low: LowItem[],
): Promise<string> {
  const supplier = supplierId ? await findRecord(books, 'party', supplierId) : null;
  let order = withParty(
    await startBill(books, 'purchaseOrder'),
    supplier?.archived ? null : supplier,
  );
  for (const entry of low)
    order = withLine(order, lineForItem(order, entry.item, qtyToOrder(entry)));
  return (await saveDraft(books, order)).id;
}

/**
 * Drafts a purchase order to the last supplier of each low item, and returns their ids. Items never
 * bought share a draft with no supplier, and items already on order are left out.
 */
export function draftPurchaseOrders(books: Books): Promise<string[]> {
  return inTransaction(books, async (books) => {
    const orders = await standingOrders(books);
    const wanted = (await lowItems(books)).filter(
      (low) => !isAwaited(low, orders.get(low.item.id)),
    );

    const ids: string[] = [];
    for (const supplierId of new Set(wanted.map((low) => low.supplierId))) {
      const theirs = wanted.filter((low) => low.supplierId === supplierId);
      for (const lines of chunksOf(theirs, LIMITS.documentLines)) {
        ids.push(await draftOrder(books, supplierId, lines));
      }
    }
    return ids;
  });
}
