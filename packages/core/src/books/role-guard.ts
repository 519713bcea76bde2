import { Problem } from '../problems';
import { billerMaySave } from '../records';

import type { Books } from './books';
import type { LocalChange } from './local-change';

/** Refuses at once what the server would refuse from a biller later. */
export function guardRole({ user }: Books, changes: readonly LocalChange[]): void {
  if (user.role === 'owner') return;
  if (!changes.every(({ before, after }) => billerMaySave(user.phone, before, after))) {
    throw new Problem('common.ownerOnly');
  }
}
