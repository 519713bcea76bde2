import { type Books, type Edit, findRecords } from '../books';
import { asItemPrice } from './line-units';
import { itemIdsOf } from './lines';

import type { Document, DocumentLine } from '../records';

function batchDetails({ batch, mrp }: DocumentLine): string {
  return [batch?.id, batch?.expiry, mrp].join();
}

/**
 * The batches that a document names for the first time. A purchase also corrects the expiry and
 * MRP of a known batch, but only from lines that changed, so editing an old one undoes nothing.
 */
export async function batchEdits(
  books: Books,
  document: Document,
  issued: Document | null,
): Promise<Edit[]> {
  const unchanged = new Set(issued?.lines.map(batchDetails));
  const lines = document.lines.filter((line) => line.batch && !unchanged.has(batchDetails(line)));
  if (lines.length === 0) return [];

  const items = await findRecords(books, 'item', itemIdsOf(lines));
  const batchIds = lines.flatMap((line) => line.batch?.id ?? []);
  const batches = await findRecords(books, 'batch', batchIds);

  const edits = new Map<string, Edit>();
  for (const line of lines) {
    const item = items.get(line.itemId ?? '');
    if (!item || !line.batch) continue;

    const { id, code } = line.batch;
    const known = batches.get(id);
    const expiry = line.batch.expiry ?? known?.expiry ?? null;
    const mrp = line.mrp === undefined ? (known?.mrp ?? null) : asItemPrice(line.mrp, line, item);
    const differs = known?.expiry !== expiry || known.mrp !== mrp;
    if (!known || (differs && document.kind === 'purchaseBill')) {
      edits.set(id, { table: 'batch', id, data: { itemId: item.id, code, expiry, mrp } });
    }
  }
  return [...edits.values()];
}
