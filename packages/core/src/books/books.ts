import { runTransaction } from './driver';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';

import type { Database } from './tables';
import type { Clock } from '../dates';

export const ROLES = ['owner', 'biller'] as const;
export type Role = (typeof ROLES)[number];

/** One business's books as one person has them open on one device. Every core function takes it. */
export interface Books {
  db: Database;
  businessId: string;
  user: { phone: string; role: Role };
  /** The suffix marks numbers issued here until the server confirms them. */
  device: { id: string; suffix: string };
  clock: Clock;
  /** Makes a UUIDv7. */
  newId: () => string;
}

export async function openBooks(books: Books): Promise<Books> {
  await migrate(books.db, MIGRATIONS);
  return books;
}

/**
 * Runs the work all or nothing, joining the transaction that is already open if there is one.
 * The work must use the books it is handed: a query on the outer ones waits for it forever.
 */
export function inTransaction<Result>(
  books: Books,
  work: (books: Books) => Promise<Result>,
): Promise<Result> {
  if (books.db.isTransaction) return work(books);
  return runTransaction(books.db, (db) => work({ ...books, db }));
}
