import type { Books, Tables } from '../books';

export type Replica = Tables['replica'];

/** The device that makes a business is its first, so it knows its suffix with no signal. */
export const FIRST_SUFFIX = 'A';
const SECOND_SUFFIX = 'B';

export function readReplica({ db }: Books): Promise<Replica> {
  return db.selectFrom('replica').selectAll().executeTakeFirstOrThrow();
}

export async function updateReplica({ db }: Books, changes: Partial<Replica>): Promise<void> {
  await db.updateTable('replica').set(changes).execute();
}

async function beginReplica({ db, device, user, newId }: Books): Promise<void> {
  await db
    .insertInto('replica')
    .values({ id: newId(), deviceId: device.id, role: user.role, complete: 0 })
    .execute();
}

/**
 * The device that the file came from may still be billing, so the books stay shut until this one has
 * joined and caught up. Unsent work keeps its stamps, and counts once if both devices send it.
 */
function takeOverCopy(books: Books, { generation }: Replica): Promise<void> {
  // A server that has never met the business would give away the suffix that its founder prints.
  const suffix = generation === null ? SECOND_SUFFIX : null;
  return updateReplica(books, {
    id: books.newId(),
    deviceId: books.device.id,
    suffix,
    complete: 0,
  });
}

/** Reads how a file stands with the server. A new file is empty and has not joined. */
export async function openReplica(books: Books): Promise<Replica> {
  const found = await books.db.selectFrom('replica').selectAll().executeTakeFirst();
  if (!found) await beginReplica(books);
  else if (found.deviceId !== books.device.id) await takeOverCopy(books, found);
  return readReplica(books);
}

/** Marks a file as a business made on this device, which can bill before it has joined. */
export async function foundReplica(books: Books): Promise<void> {
  await openReplica(books);
  await updateReplica(books, { suffix: FIRST_SUFFIX, complete: 1 });
}
