import { readVersions, type Saved, storeVersions } from '@bahi/core/books';
import {
  type Bill,
  issueBill,
  reopenBill,
  saveDraft,
  startBill,
  withItem,
  withParty,
} from '@bahi/core/documents';
import { type Envelope, type Item, nextStamp, type Party } from '@bahi/core/records';

import type { Phone } from './world';

/** A draft invoice for one of the item, on credit. */
export async function draftOn({ books }: Phone, item: Saved<Item>, party: Saved<Party>) {
  return saveDraft(books, withItem(withParty(await startBill(books, 'invoice'), party), item));
}

/** Issues a draft, or edits an issued bill. */
export async function issueOn({ books }: Phone, bill: { id: string }, changes: Partial<Bill> = {}) {
  return issueBill(books, { ...(await reopenBill(books, bill.id)), ...changes });
}

export function inCash({ shop }: Phone, amount: number): Partial<Bill> {
  return { money: [{ accountId: shop.cashId, mode: 'cash', amount }] };
}

/** Saves and queues a record as an app would that lacked the device's own guards. */
export async function saveUnguarded(
  { books }: Phone,
  edit: Pick<Envelope, 'table' | 'id' | 'data'>,
) {
  const previous = (await readVersions(books, [edit.id])).get(edit.id);
  const saver = { deviceId: books.device.id, author: books.user.phone, now: books.clock.now() };
  const written = await storeVersions(books, [{ ...edit, ...nextStamp(previous, saver, false) }]);
  const queued = written.map(({ source }) => ({ source }));
  await books.db.insertInto('outbox').orIgnore().values(queued).execute();
}
