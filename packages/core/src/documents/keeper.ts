import { z } from 'zod';

import { DOCUMENT_KINDS } from '../records';
import { type BillRequest, billRequestSchema } from './open';
import { unfinishedText } from './unfinished';

import type { Books } from '../books';
import type { Bill } from './bill';

// Each unfinished bill is kept under the link that opened it. A short list names them all, so
// that a notice need not read a long bill again on each change to it.

/** Storage that is written at once, so that it outlives the app. */
interface DeviceStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
}

const entrySchema = z.object({
  key: z.string(),
  request: billRequestSchema,
  kind: z.enum(DOCUMENT_KINDS),
  partyName: z.string(),
});

export type UnfinishedBill = z.infer<typeof entrySchema>;

export const unfinishedListSchema = z.array(entrySchema).catch([]);

export function unfinishedListKey({ user, businessId }: Books): string {
  return `unfinishedBills.${user.phone}.${businessId}`;
}

export function listUnfinished(books: Books, settings: DeviceStore): UnfinishedBill[] {
  return unfinishedListSchema.parse(JSON.parse(settings.get(unfinishedListKey(books)) ?? '[]'));
}

export interface Keeper {
  read: () => string | undefined;
  keep: (bill: Bill) => void;
  drop: () => void;
}

export function keeperFor(books: Books, settings: DeviceStore, request: BillRequest): Keeper {
  const listKey = unfinishedListKey(books);
  const { kind, partyId, id, copyId, convertId, returnId } = request;
  const key = [listKey, id ?? kind, partyId, copyId, convertId, returnId].join('.');
  const others = (): UnfinishedBill[] =>
    listUnfinished(books, settings).filter((entry) => entry.key !== key);

  return {
    read: () => settings.get(key),
    keep(bill) {
      settings.set(key, unfinishedText(books, bill));
      const entry = { key, request, kind: bill.kind, partyName: bill.party?.name ?? '' };
      settings.set(listKey, JSON.stringify([...others(), entry]));
    },
    drop() {
      settings.remove(key);
      settings.set(listKey, JSON.stringify(others()));
    },
  };
}

/** For when the books are taken off the device. */
export function forgetUnfinished(books: Books, settings: DeviceStore): void {
  for (const { key } of listUnfinished(books, settings)) settings.remove(key);
  settings.remove(unfinishedListKey(books));
}
