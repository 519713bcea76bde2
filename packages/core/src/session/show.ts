import { createOffice, readReplica, sendFor } from '../sync';
import { type Account, membershipsOf } from './account';

import type { Shelved } from './shelf';

export function showRestore({ state }: Account, { sync }: Shelved): void {
  const { progress, problem, syncing } = sync.status.getState();
  state.setState({
    stage: 'restoring',
    business: null,
    restore: progress ?? { done: 0, total: 0 },
    problem: syncing ? null : problem,
  });
}

async function showShelved(account: Account, shelved: Shelved): Promise<void> {
  const { sync } = shelved;
  const { complete, suffix } = await readReplica(shelved.books);
  const shown = account.state.getState().business;
  if (shown?.sync === sync && shown.books.device.suffix === suffix) return;
  if (!complete || suffix === null) return showRestore(account, shelved);

  const books = { ...shelved.books, device: { ...shelved.books.device, suffix } };
  const business = { books, sync, office: createOffice(sendFor(books, account.line.send)) };
  account.state.setState({ stage: 'open', business, restore: null, problem: null });
}

/** Puts the business that was chosen last on screen, or else the first. It needs no signal. */
export async function showChosenBusiness(account: Account): Promise<void> {
  const { notebook, shelf, state } = account;
  const memberships = membershipsOf(account);
  const { openId } = notebook.read();
  const chosen = memberships.find(({ businessId }) => businessId === openId) ?? memberships[0];

  notebook.write({ openId: chosen?.businessId ?? null });
  if (chosen) await showShelved(account, await shelf.open(chosen));
  else state.setState({ stage: 'needsBusiness', business: null, restore: null });
}

/** Unsent work must reach the server from the businesses that are not on screen too. */
export async function openOtherBusinesses(account: Account): Promise<void> {
  const { files } = account.notebook.read();
  for (const membership of membershipsOf(account)) {
    if (files.includes(membership.businessId)) await account.shelf.open(membership);
  }
}
