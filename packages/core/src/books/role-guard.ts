import { Problem } from '../problems';

import type { Books } from './books';
import type { LocalChange } from './local-change';

/** Refuses at once what the server would refuse from a biller later. */
export function guardRole(books: Books, changes: readonly LocalChange[]): void {
  if (books.user.role === 'owner') return;
  if (changes.some(({ after }) => after.table !== 'document' && after.table !== 'party')) {
    throw new Problem('common.ownerOnly');
  }
}
