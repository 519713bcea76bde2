import { balanceOf, type Books, findRecord, freeCreditOf, type Saved } from '../books';
import { formatRupees, type Paise } from '../money';
import { Problem } from '../problems';
import { type Document, moneyWith } from '../records';
import { isSale } from './bill';

export type Sale = Pick<Saved<Document>, 'id' | 'kind' | 'party' | 'money' | 'grandTotal'>;

/** Zero for a walk-in, and for a biller, whose books do not hold balances. */
export async function knownBalance(books: Books, partyId: string | undefined): Promise<Paise> {
  return partyId && books.user.role === 'owner' ? balanceOf(books, 'party', partyId) : 0;
}

async function creditLeft(books: Books, partyId: string): Promise<Paise | null> {
  if (books.user.role === 'biller') return freeCreditOf(books, partyId);
  const limit = (await findRecord(books, 'party', partyId))?.creditLimit ?? null;
  return limit === null ? null : limit - (await balanceOf(books, 'party', partyId));
}

/** How far past the limit a sale takes its customer. Zero unless it adds to what they owe. */
export async function overCreditLimit(books: Books, sale: Sale): Promise<Paise> {
  if (!sale.party || !isSale(sale)) return 0;
  const left = await creditLeft(books, sale.party.id);
  if (left === null) return 0;

  const before = await books.db
    .selectFrom('debts')
    .select(['partyId', 'amount'])
    .where('id', '=', sale.id)
    .executeTakeFirst();
  const owedBefore = before?.partyId === sale.party.id ? before.amount : 0;
  const added = sale.grandTotal - moneyWith(sale) - owedBefore;
  return added > 0 ? Math.max(0, added - left) : 0;
}

/** The owner is only warned of a credit limit. A biller is held to it. */
export async function guardCreditLimit(books: Books, sale: Sale): Promise<void> {
  if (books.user.role === 'owner' || !sale.party) return;
  const over = await overCreditLimit(books, sale);
  if (over > 0) {
    throw new Problem('documents.overLimit', { name: sale.party.name, over: formatRupees(over) });
  }
}
