import { sql } from 'kysely';

import { type Books, findRecords } from '../books';
import { financialYearOf, formatDay } from '../dates';
import { formatRupees, ONE_RUPEE, sumOf } from '../money';
import { baseQuantity, DOCUMENT_RULES, taxOf } from '../records';
import { isExpiredOn } from './batches';
import { type Bill, type BillLine, isPurchase, isSale, priceBill, takesFromStock } from './bill';
import { guardCreditLimit, overCreditLimit } from './credit';
import { guardBatches, guardBill } from './guards';
import { itemIdsOf } from './lines';
import { moneyOf } from './money';
import { lineAmount, type PricedDocument } from './pricing';
import { everStocked, shelfOf, shelvesWithout, takeFrom } from './shelves';
import { Problem, type ProblemDetails } from '../problems';

/** Something to confirm before saving. Its words are `documents.warnings.<reason>`. */
export interface BillWarning {
  reason:
    | 'creditLimit'
    | 'negativeStock'
    | 'expiredBatch'
    | 'aboveMrp'
    | 'noAddress'
    | 'repeatedBill'
    | 'noOriginal'
    | 'lateCreditNote';
  details: ProblemDetails;
}

export interface WarningOptions {
  checksStock?: boolean;
}

type Priced = PricedDocument<BillLine>;

/** From this taxable value, GST rule 46 wants an unregistered buyer's name and address too. */
const ADDRESS_FROM = 50_000 * ONE_RUPEE;

async function creditLimit(books: Books, bill: Bill, priced: Priced): Promise<BillWarning[]> {
  const sale = { ...bill, grandTotal: priced.grandTotal, money: moneyOf(bill, priced.grandTotal) };
  await guardCreditLimit(books, sale);
  const over = await overCreditLimit(books, sale);
  if (over === 0 || !bill.party) return [];
  return [{ reason: 'creditLimit', details: { name: bill.party.name, over: formatRupees(over) } }];
}

/** Many shops never enter stock, and are not asked about it on every bill. */
async function negativeStock(books: Books, bill: Bill): Promise<BillWarning[]> {
  if (!takesFromStock(bill)) return [];
  const lines = bill.lines.filter((line) => line.itemId !== null && line.godownId !== null);
  const before = await shelvesWithout(books, bill.id, itemIdsOf(lines));
  const after = new Map(before);
  for (const line of lines) takeFrom(after, shelfOf(line), baseQuantity(line));

  const short = lines.filter((line) => (after.get(shelfOf(line)) ?? 0) < 0);
  const items = await findRecords(books, 'item', await everStocked(books, itemIdsOf(short)));
  const byShelf = new Map(short.map((line) => [shelfOf(line), line]));
  return [...byShelf].flatMap(([shelf, line]) => {
    const item = items.get(line.itemId ?? '');
    if (!item) return [];
    const name = line.batch ? `${line.name} (${line.batch.code})` : line.name;
    return {
      reason: 'negativeStock',
      details: { name, qty: before.get(shelf) ?? 0, unit: item.unit },
    };
  });
}

function goesToCustomer(bill: Bill): boolean {
  return !isPurchase(bill) && !DOCUMENT_RULES[bill.kind].isReturn;
}

async function expiredBatches(books: Books, bill: Bill): Promise<BillWarning[]> {
  if (!goesToCustomer(bill)) return [];
  const batchIds = bill.lines.flatMap((line) => line.batch?.id ?? []);
  const known = await findRecords(books, 'batch', batchIds);

  return bill.lines.flatMap((line) => {
    const batch = known.get(line.batch?.id ?? '') ?? line.batch;
    if (!batch?.expiry || !isExpiredOn(bill.date, batch)) return [];
    const details = { name: line.name, batch: batch.code, date: formatDay(batch.expiry) };
    return { reason: 'expiredBatch', details };
  });
}

function aboveMrp(bill: Bill, priced: Priced): BillWarning[] {
  if (!goesToCustomer(bill)) return [];
  return priced.lines.flatMap((line) => {
    if (!line.mrp) return [];
    // A rate worked back from the MRP can round to a paisa over it once tax is added.
    const highest = line.taxIncluded || taxOf(line) === 0 ? line.mrp : line.mrp + 1;
    const allowed = lineAmount({ ...line, rate: highest, discount: 0 });
    if (line.taxable + taxOf(line) <= allowed) return [];
    return { reason: 'aboveMrp', details: { name: line.name, mrp: formatRupees(line.mrp) } };
  });
}

function lawWantsAddress(bill: Bill, priced: Priced): boolean {
  if (bill.shop.scheme === 'unregistered' || isPurchase(bill)) return false;
  if (bill.kind === 'creditNote') return taxOf(priced) > 0;
  if (!isSale(bill)) return bill.kind === 'challan';
  if (bill.party?.gstin) return true;
  const taxed = priced.lines.filter((line) => taxOf(line) > 0);
  return sumOf(taxed, (line) => line.taxable) >= ADDRESS_FROM;
}

function noAddress(bill: Bill, priced: Priced): BillWarning[] {
  const isMissing = !bill.party?.address && lawWantsAddress(bill, priced);
  return isMissing ? [{ reason: 'noAddress', details: {} }] : [];
}

/** Suppliers start their numbers again each April, so only the same year's bill is a repeat. */
async function repeatedBill(books: Books, bill: Bill): Promise<BillWarning[]> {
  const number = bill.supplierBill?.number.trim();
  if (bill.kind !== 'purchaseBill' || !number) return [];

  const namesakes = await books.db
    .selectFrom('documents')
    .select(['id', 'state', 'partyId', 'date'])
    .where(sql<boolean>`supplierNumber = ${number} collate nocase`)
    .execute();
  const years = [bill.date, bill.supplierBill?.date ?? bill.date].map(financialYearOf);
  const repeat = namesakes.find(
    ({ id, state, partyId, date }) =>
      id !== bill.id &&
      state === 'issued' &&
      partyId === (bill.party?.id ?? null) &&
      years.includes(financialYearOf(date)),
  );
  if (!repeat) return [];
  return [{ reason: 'repeatedBill', details: { number, date: formatDay(repeat.date) } }];
}

/** Tax comes back only against a named invoice, until 30 November after its financial year. */
function doubtfulCreditNote(bill: Bill, priced: Priced): BillWarning[] {
  if (bill.kind !== 'creditNote' || taxOf(priced) === 0) return [];
  if (!bill.original?.number.trim()) return [{ reason: 'noOriginal', details: {} }];
  const lastDay = `${financialYearOf(bill.original.date) + 1}-11-30`;
  if (bill.date <= lastDay) return [];
  return [{ reason: 'lateCreditNote', details: { date: formatDay(lastDay) } }];
}

/** What a person should confirm before this bill is saved. Throws for what they may not override. */
export async function billWarnings(
  books: Books,
  bill: Bill,
  { checksStock = true }: WarningOptions = {},
): Promise<BillWarning[]> {
  if (bill.lines.length === 0) throw new Problem('common.noLines');
  const priced = priceBill(bill);
  guardBill(bill, priced.grandTotal);
  await guardBatches(books, bill);
  return [
    ...(await creditLimit(books, bill, priced)),
    ...(await repeatedBill(books, bill)),
    ...(await expiredBatches(books, bill)),
    ...noAddress(bill, priced),
    ...doubtfulCreditNote(bill, priced),
    ...aboveMrp(bill, priced),
    ...(checksStock ? await negativeStock(books, bill) : []),
  ];
}
