import {
  type Books,
  getRecord,
  inTransaction,
  type Saved,
  saveRecord,
  saveRecords,
} from '../books';
import { today } from '../dates';
import { type Business, idFromCause, type InputOf, type MoneyAccount, schemesOf } from '../records';

export type BusinessDetails = Omit<InputOf<'business'>, 'defaultGodownId'>;

/** What to call the things that every new business starts with, in the owner's language. */
export interface StarterNames {
  cash: string;
  bank: string;
  godown: string;
}

/** The id of the cash or bank account that the business started with. */
export function starterAccountId(books: Books, kind: MoneyAccount['kind']): string {
  return idFromCause(books.businessId, 'account', kind);
}

export function createBusiness(
  books: Books,
  details: BusinessDetails,
  names: StarterNames,
): Promise<void> {
  const openingDate = today(books.clock);
  const defaultGodownId = idFromCause(books.businessId, 'godown');
  return saveRecords(books, [
    { table: 'business', id: books.businessId, data: { ...details, defaultGodownId } },
    { table: 'godown', id: defaultGodownId, data: { name: names.godown } },
    {
      table: 'moneyAccount',
      id: starterAccountId(books, 'cash'),
      data: { kind: 'cash', name: names.cash, openingDate },
    },
    {
      table: 'moneyAccount',
      id: starterAccountId(books, 'bank'),
      data: { kind: 'bank', name: names.bank, openingDate },
    },
  ]);
}

export function getBusiness(books: Books): Promise<Saved<Business>> {
  return getRecord(books, 'business', books.businessId);
}

async function hasBills({ db }: Books): Promise<boolean> {
  return (await db.selectFrom('documents').select('id').limit(1).execute()).length > 0;
}

export function updateBusiness(books: Books, changes: Partial<Business>): Promise<void> {
  return inTransaction(books, async (books) => {
    const business = await getBusiness(books);
    const changed = { ...business, ...changes };
    if (changed.scheme !== business.scheme && (await hasBills(books))) {
      changed.formerSchemes = schemesOf(business);
    }
    await saveRecord(books, 'business', changed, business.id);
  });
}
