import { Problem } from '../problems';
import { countUnsent, createOffice, keepOnlyUnsent, sendFor } from '../sync';
import { type Account, membershipsOf, setMemberships, updateMembership } from './account';

import type { Shelved } from './shelf';
import type { Books, Role } from '../books';

// The ways in which books come off a device. None of them drops anything unsent.

/** What would be lost with the file: queued changes, and those that the server refused. */
async function countOnlyHere(books: Books): Promise<number> {
  const refusals = await books.db.selectFrom('refusals').select('id').execute();
  return refusals.length + (await countUnsent(books));
}

/** Screens must let go of the books before these are emptied or closed. */
function takeOffScreen({ state }: Account, { sync }: Shelved): void {
  if (state.getState().business?.sync === sync) {
    state.setState({ stage: 'starting', business: null });
  }
}

export async function changeRole(account: Account, shelved: Shelved, role: Role): Promise<void> {
  const { businessId } = shelved.books;
  takeOffScreen(account, shelved);
  await shelved.sync.stop();
  try {
    await keepOnlyUnsent(shelved.books, role);
  } finally {
    await account.shelf.close(shelved);
  }
  updateMembership(account, businessId, { role });
  await account.shelf.open({ businessId, role });
}

/** Unsent bills stay in the file, and go out if the person is given a role again. */
export async function loseRole(account: Account, shelved: Shelved): Promise<void> {
  const { books } = shelved;
  takeOffScreen(account, shelved);
  await shelved.sync.stop();

  if ((await countOnlyHere(books)) === 0) {
    await account.shelf.remove(shelved);
  } else {
    await keepOnlyUnsent(books, books.user.role).finally(() => account.shelf.close(shelved));
  }
  const others = membershipsOf(account).filter(({ businessId }) => businessId !== books.businessId);
  setMemberships(account, others);
}

/** Removes every file of the account, or throws and removes none. */
export async function wipeFiles(account: Account): Promise<void> {
  const { shelf, notebook, line } = account;
  if (notebook.read().files.some((businessId) => !shelf.find(businessId))) {
    throw new Problem('sync.unsentWithoutRole');
  }
  for (const { books } of shelf.all()) {
    if ((await countOnlyHere(books)) > 0) throw new Problem('sync.unsentWork');
  }
  // A device that has not just synced could hold the only copy of what a restored server lost.
  for (const { sync } of shelf.all()) {
    const { problem } = sync.status.getState();
    if (problem) throw problem;
  }

  const offices = shelf.all().map(({ books }) => ({ books, send: sendFor(books, line.send) }));
  for (const shelved of shelf.all()) {
    takeOffScreen(account, shelved);
    await shelf.remove(shelved);
  }
  notebook.erase();

  // If the signal drops now, the device only lingers in the owner's list until they remove it.
  await Promise.allSettled(
    offices.map(({ books, send }) => createOffice(send).removeDevice(books.device.id)),
  );
}
