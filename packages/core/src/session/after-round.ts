import { findRecord } from '../books';
import { type Account, membershipsOf, updateMembership } from './account';
import { changeRole, loseRole } from './leave';
import { showChosenBusiness } from './show';

import type { Shelved } from './shelf';
import type { Problem } from '../problems';

/** Acts on what a round of sync found out: a role that changed, a new name, a finished restore. */
export async function actOnRound(
  account: Account,
  shelved: Shelved,
  problem: Problem | null,
): Promise<void> {
  if (problem?.code === 'sync.roleRemoved') {
    await loseRole(account, shelved);
    if (membershipsOf(account).length === 0) account.state.setState({ problem });
  } else if (problem?.code === 'sync.roleChanged') {
    await changeRole(account, shelved, problem.details.role === 'owner' ? 'owner' : 'biller');
  } else {
    const business = await findRecord(shelved.books, 'business', shelved.books.businessId);
    if (business) updateMembership(account, business.id, { name: business.name });
  }
  await showChosenBusiness(account);
}
