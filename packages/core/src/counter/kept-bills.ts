import { z } from 'zod';

import { type Books, findRecord, readVersions } from '../books';
import { type Bill, startBill, withParty } from '../documents';
import { documentLineSchema, field } from '../records';

// The cart and the bills on hold are not records: they belong to one person on one device.

export interface HeldBill {
  bill: Bill;
  heldAt: number;
}

export interface OpenBills {
  cart: Bill;
  held: HeldBill[];
}

/** Storage that is written at once, so that it outlives the app being killed. */
export interface DeviceStorage {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
}

const keptLineSchema = documentLineSchema
  .omit({ taxable: true, cgst: true, sgst: true, igst: true })
  .extend({ autoBatch: z.boolean().optional() });

const keptBillSchema = z.object({
  id: field.id,
  party: z.object({ id: field.id }).nullable(),
  lines: z.array(keptLineSchema),
  billDiscount: z.int(),
});

const keptSchema = z.object({
  cart: keptBillSchema,
  held: z.array(z.object({ bill: keptBillSchema, heldAt: z.number() })),
});

function keyOf(books: Books): string {
  return `counter.${books.user.phone}.${books.businessId}`;
}

/** The same goods as a bill of today, with the shop and the customer as they now stand. */
export async function upToDate(books: Books, kept: z.infer<typeof keptBillSchema>): Promise<Bill> {
  const party = kept.party && (await findRecord(books, 'party', kept.party.id));
  const bill = withParty(await startBill(books, 'cashSale'), party);
  return { ...bill, id: kept.id, lines: kept.lines, billDiscount: kept.billDiscount };
}

export function keepBills(books: Books, storage: DeviceStorage, { cart, held }: OpenBills): void {
  storage.set(keyOf(books), JSON.stringify({ cart, held }));
}

export async function restoreBills(books: Books, storage: DeviceStorage): Promise<OpenBills> {
  const kept = keptSchema.safeParse(JSON.parse(storage.get(keyOf(books)) ?? 'null')).data;
  if (!kept) return { cart: await startBill(books, 'cashSale'), held: [] };

  // A cart has the id that its sale will have. If the books know it, the app died just after saving.
  const sold = (await readVersions(books, [kept.cart.id])).size > 0;
  const cart = sold ? await startBill(books, 'cashSale') : await upToDate(books, kept.cart);
  const held: HeldBill[] = [];
  for (const { bill, heldAt } of kept.held)
    held.push({ bill: await upToDate(books, bill), heldAt });
  return { cart, held };
}
