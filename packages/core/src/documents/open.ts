import { z } from 'zod';

import { accountForMode } from '../banking';
import { type Books, findRecord, getRecord } from '../books';
import { Problem } from '../problems';
import { DOCUMENT_KINDS, field, type PaymentMode } from '../records';
import { withBatches } from './batches';
import { type Bill, isPurchase, type PayWay, withParty } from './bill';
import { copyOf, startConversion } from './copy';
import { reopenBill } from './reopen';
import { startReturn } from './returns';
import { startBill } from './start';

const optionalId = field.id.optional().catch(undefined);

/** What the editor is asked to open, as it comes in a link. */
export const billRequestSchema = z.object({
  kind: z.enum(DOCUMENT_KINDS).catch('invoice'),
  partyId: optionalId,
  /** A draft or an issued document to edit. */
  id: optionalId,
  copyId: optionalId,
  convertId: optionalId,
  returnId: optionalId,
});

export type BillRequest = z.infer<typeof billRequestSchema>;

export async function payWayFor(books: Books, mode: PaymentMode): Promise<PayWay> {
  return { mode, accountId: await accountForMode(books, mode) };
}

async function requestedBill(books: Books, request: BillRequest): Promise<Bill> {
  const { kind, partyId, id, copyId, convertId, returnId } = request;
  if (id) return reopenBill(books, id);
  if (convertId) return startConversion(books, convertId);
  if (returnId) return startReturn(books, returnId);
  if (copyId) return copyOf(books, await getRecord(books, 'document', copyId));

  const party = partyId ? await findRecord(books, 'party', partyId) : null;
  return withParty(await startBill(books, kind), party);
}

/** The bill that the editor starts on. It is paid in cash for as long as it has no party. */
export async function openBill(books: Books, request: BillRequest): Promise<Bill> {
  const bill = await requestedBill(books, request);
  if (isPurchase(bill) && books.user.role !== 'owner') throw new Problem('common.ownerOnly');
  return withBatches(books, { ...bill, payBy: bill.payBy ?? (await payWayFor(books, 'cash')) });
}
