import type { Notebook } from './notes';
import type { Shelf } from './shelf';
import type { SignedIn } from './signed-in';
import type { Membership, SessionState } from './types';
import type { StoreApi } from 'zustand/vanilla';

/** All that a session holds while someone is signed in. */
export interface Account {
  line: SignedIn;
  notebook: Notebook;
  shelf: Shelf;
  state: StoreApi<SessionState>;
}

export function membershipsOf({ notebook }: Account): Membership[] {
  return notebook.read().memberships ?? [];
}

export function setMemberships({ notebook, state }: Account, memberships: Membership[]): void {
  notebook.write({ memberships });
  const isNews = JSON.stringify(memberships) !== JSON.stringify(state.getState().memberships);
  if (isNews) state.setState({ memberships });
}

export function updateMembership(
  account: Account,
  businessId: string,
  changes: Partial<Membership>,
): void {
  const memberships = membershipsOf(account).map((membership) =>
    membership.businessId === businessId ? { ...membership, ...changes } : membership,
  );
  setMemberships(account, memberships);
}
