import { type Books, findRecords, getRecord, type Saved } from '../books';
import { ONE_UNIT, type Quantity } from '../money';
import { Problem } from '../problems';
import { baseQuantity, type Document, DOCUMENT_RULES, moneyWith, numberText } from '../records';
import { forBaseQuantity } from './line-units';
import { itemIdsOf, withoutLine } from './lines';
import { type Returnable, returnableLines } from './return-pricing';
import { startBill } from './start';

import type { Bill, BillLine } from './bill';
import type { Day } from '../dates';

/** The issued returns against a bill, oldest first. */
export async function returnsAgainst(books: Books, billId: string): Promise<Saved<Document>[]> {
  const rows = await books.db
    .selectFrom('documents')
    .select(['id', 'state'])
    .where('originalId', '=', billId)
    .execute();
  const ids = rows.filter((row) => row.state === 'issued').map((row) => row.id);
  const returns = await findRecords(books, 'document', ids);
  return ids.sort().flatMap((id) => returns.get(id) ?? []);
}

/** Ties a return to its bill as that stands now, whose registration, party and tax it must share. */
export async function withReturnable(books: Books, bill: Bill): Promise<Bill> {
  const billId = bill.original?.id;
  if (!billId) return bill;

  const original = await getRecord(books, 'document', billId);
  if (original.state !== 'issued' || DOCUMENT_RULES[original.kind].returnedBy !== bill.kind) {
    throw new Problem('documents.cannotReturn');
  }
  const returns = (await returnsAgainst(books, billId)).filter(({ id }) => id !== bill.id);
  const { gstin, scheme } = original.shop;
  return {
    ...bill,
    shop: gstin === bill.shop.gstin && scheme === bill.shop.scheme ? bill.shop : original.shop,
    party: original.party && {
      ...original.party,
      address: bill.party?.address || original.party.address,
    },
    placeOfSupply: original.placeOfSupply,
    claimsCredit: original.claimsCredit,
    original: { id: billId, ...knownAs(original) },
    returnable: { original, returns, left: await linesLeft(books, { original, returns }) },
  };
}

/** A supplier knows a purchase by their own number for it. */
export function knownAs(document: Document): { number: string; date: Day } {
  if (document.supplierBill?.number) return document.supplierBill;
  return { number: numberText(document.number), date: document.date };
}

/** A credit note or purchase return against a bill, with nothing on it yet. */
export async function startReturn(books: Books, billId: string): Promise<Bill> {
  const original = await getRecord(books, 'document', billId);
  const kind = DOCUMENT_RULES[original.kind].returnedBy;
  if (!kind) throw new Problem('documents.cannotReturn');

  // What was paid for on the spot is refunded the same way. Otherwise the return lessens the due.
  const [paid] = original.money;
  return withReturnable(books, {
    ...(await startBill(books, kind)),
    original: { id: billId, ...knownAs(original) },
    payBy: paid && { accountId: paid.accountId, mode: paid.mode },
    paidInFull: moneyWith(original) >= original.grandTotal,
  });
}

/** A return's line has the key of the line that it takes back. */
function comingBack(line: BillLine): BillLine {
  return { ...line, originalKey: line.key };
}

/** What is left of a broken pack is counted in its pieces. */
async function linesLeft(books: Books, returnable: Returnable): Promise<BillLine[]> {
  const items = await findRecords(books, 'item', itemIdsOf(returnable.original.lines));
  return [...returnableLines(returnable).values()]
    .filter(({ left }) => left > 0)
    .map(({ line, left }) => forBaseQuantity(comingBack(line), items.get(line.itemId ?? ''), left));
}

/** Puts a line on a return, in the order of its bill. */
export function withReturnLine(bill: Bill, line: BillLine): Bill {
  const others = withoutLine(bill, line.key);
  if (line.qty <= 0) return others;
  return { ...bill, lines: [...others.lines, line].sort((a, b) => a.key - b.key) };
}

/** Takes back so much of one line of the bill, in the unit that it was billed in. */
export function withReturned(bill: Bill, lineKey: number, qty: Quantity): Bill {
  const sold = bill.returnable?.original.lines.find((line) => line.key === lineKey);
  if (!sold) throw new Problem('common.notFound');
  return withReturnLine(bill, { ...comingBack(sold), qty });
}

export function withAllReturned(bill: Bill): Bill {
  return { ...bill, lines: bill.returnable?.left ?? bill.lines };
}

/** The keys of the lines of which all that is left is on this return. */
export function fullyReturned(bill: Bill): Set<number> {
  const returning = new Map(bill.lines.map((line) => [line.key, baseQuantity(line)]));
  const linesLeft = bill.returnable?.left ?? [];
  const full = linesLeft.filter((left) => (returning.get(left.key) ?? 0) >= baseQuantity(left));
  return new Set(full.map((line) => line.key));
}

/** One more or one less of a line that is left, and never more than all of it. */
export function withReturnStep(bill: Bill, left: BillLine, step: 1 | -1): Bill {
  const line = bill.lines.find(({ key }) => key === left.key) ?? { ...left, qty: 0 };
  const stepped = { ...line, qty: line.qty + step * ONE_UNIT };
  return withReturnLine(bill, baseQuantity(stepped) > baseQuantity(left) ? left : stepped);
}
