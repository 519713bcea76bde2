import { getBusiness } from '../business';
import { sumOf } from '../money';
import { Problem } from '../problems';
import { countUnsent } from '../sync';
import { type Account, membershipsOf, setMemberships } from './account';
import { showChosenBusiness } from './show';

import type { Books } from '../books';

export async function chooseBusiness(account: Account, businessId: string): Promise<void> {
  const membership = membershipsOf(account).find((each) => each.businessId === businessId);
  if (!membership) throw new Problem('sync.noAccess');

  const { sync } = await account.shelf.open(membership);
  account.notebook.write({ openId: businessId });
  void sync.syncNow();
  await showChosenBusiness(account);
}

export async function addBusiness(
  account: Account,
  setUp: (books: Books) => Promise<void>,
): Promise<void> {
  const { books } = await account.shelf.create(setUp);
  const { id: businessId, name } = await getBusiness(books);
  setMemberships(account, [...membershipsOf(account), { businessId, name, role: 'owner' }]);
  await chooseBusiness(account, businessId);
}

export async function syncEveryBusiness({ shelf }: Account): Promise<void> {
  await Promise.all(shelf.all().map(({ sync }) => sync.syncNow()));
}

export async function countAllUnsent({ shelf }: Account): Promise<number> {
  const counts = await Promise.all(shelf.all().map(({ books }) => countUnsent(books)));
  return sumOf(counts, (count) => count);
}
