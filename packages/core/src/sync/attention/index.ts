import { listClashes, settleClash } from './clashes';
import { listDoubleConversions } from './conversions';
import { listRefusals, settleRefusal } from './refusals';
import { listExcessReturns } from './returns';
import { listExcessStaffPay } from './staff-pay';
import { type Books, inTransaction, saveRecord } from '../../books';
import { Problem } from '../../problems';

import type { Choice, Concern } from './concern';

export type { Choice, Concern } from './concern';

/** "Needs attention". A biller is shown only what was refused from their own device. */
export async function listConcerns(books: Books): Promise<Concern[]> {
  const refusals = await listRefusals(books);
  if (books.user.role !== 'owner') return refusals;
  return [
    ...refusals,
    ...(await listClashes(books)),
    ...(await listDoubleConversions(books)),
    ...(await listExcessReturns(books)),
    ...(await listExcessStaffPay(books)),
  ];
}

export function settleConcern(books: Books, concern: Concern, choice: Choice): Promise<void> {
  return inTransaction(books, async (books) => {
    const { kind, id, subject, choices } = concern;
    if (!choices.includes(choice)) throw new Problem('common.invalid');

    if (kind === 'refusal') await settleRefusal(books, id, choice);
    else if (kind === 'clash') await settleClash(books, id, choice);
    else await saveRecord(books, 'acceptance', { subjectId: subject.id }, id);
  });
}
