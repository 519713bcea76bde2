import { makeDueDrafts } from '@bahi/core/recurring';

import type { OpenBusiness, Session } from '@bahi/core/session';

/** Makes the drafts that are due, and resolves to whether there were any. */
export async function catchUp({
  books,
  sync,
}: Pick<OpenBusiness, 'books' | 'sync'>): Promise<boolean> {
  // Another phone may have paused or stopped a schedule. With no signal this simply returns.
  await sync.syncNow();
  if ((await makeDueDrafts(books)) === 0) return false;
  await sync.noteLocalChange();
  return true;
}

/** The same with no screen, for the business that was open last. */
export async function catchUpInBackground(session: Session): Promise<void> {
  await session.start();
  const { business } = session.state.getState();
  if (business && (await catchUp(business))) await business.sync.syncNow();
}
