import { type Books, listRecords, type Role } from '../books';
import { DOCUMENT_KINDS, type DocumentKind, type Party } from '../records';
import { type Bill, isPayable, isPurchase } from './bill';
import { paidInFullBy } from './money';

// Which fields and choices an editor offers.

export function kindsFor(role: Role): DocumentKind[] {
  return DOCUMENT_KINDS.filter((kind) => role === 'owner' || !isPurchase({ kind }));
}

export function partyTypeOf(bill: Pick<Bill, 'kind'>): Party['type'] {
  return isPurchase(bill) ? 'supplier' : 'customer';
}

export function hasPlaceOfSupply(bill: Bill): boolean {
  return !isPurchase(bill) && bill.shop.gstin !== '';
}

export function mayClaimCredit(bill: Bill): boolean {
  return isPurchase(bill) && bill.shop.scheme === 'regular' && !bill.returnable;
}

export function hasDueDate(bill: Bill): boolean {
  return isPayable(bill) && !paidInFullBy(bill);
}

/** Empty for a shop with one godown, which never sees the word. */
export async function godownOptions(books: Books): Promise<{ value: string; label: string }[]> {
  const inUse = (await listRecords(books, 'godown')).filter((godown) => !godown.archived);
  return inUse.length > 1 ? inUse.map(({ id, name }) => ({ value: id, label: name })) : [];
}
