import { type Books, findRecord, type Role } from '../books';
import { LIMITS, Problem } from '../problems';
import { readBookmark, saveBookmark } from './bookmark';
import { ask, inGeneration, type Send } from './http';
import { downloadMedia, uploadMedia } from './media';
import { PULL_PAGE, type PullReply, pullReply, pushReply } from './protocol';
import { takePage } from './pull';
import { nextChanges, takeResults } from './push';
import { readReplica, type Replica, updateReplica } from './replica';

import type { SettingsStore } from './ports';

export interface Round {
  books: Books;
  send: Send;
  settings: SettingsStore;
  deviceName: string;
  /** The part of a full push or page to try at a time, from above 0 to 1. */
  portion: number;
  onBooksChanged(): Promise<void>;
  onPage(page: PullReply): void;
}

/** An owner's view and a biller's must never mix in one file. */
function guardRole(books: Books, role: Role): void {
  if (role !== books.user.role) throw new Problem('sync.roleChanged', { role });
}

async function pushAll({ books, send, portion, onBooksChanged }: Round): Promise<void> {
  for (;;) {
    const changes = await nextChanges(books, Math.ceil(LIMITS.pushChanges * portion));
    if (changes.length === 0) return;

    const call = { method: 'POST', url: '/sync/push', data: { changes } };
    const { role, results } = await ask(send, pushReply, call);
    guardRole(books, role);
    await takeResults(books, changes, results);
    await onBooksChanged();
  }
}

async function pullPage(round: Round, replica: Replica): Promise<PullReply> {
  const { books, settings } = round;
  const bookmark = readBookmark(settings, books, replica);
  const params = { since: bookmark.cursor, limit: Math.ceil(PULL_PAGE * round.portion) };
  const page = await ask(round.send, pullReply, { url: '/sync/pull', params });
  guardRole(books, page.role);

  const changedRecords = await takePage(books, page);
  const syncedAt = page.done < page.total ? bookmark.syncedAt : books.clock.now();
  saveBookmark(settings, books, { ...bookmark, cursor: page.cursor, syncedAt });

  // Free credit moves with records that a biller is never sent.
  const changedCredit = page.freeCredit !== undefined && page.cursor !== bookmark.cursor;
  if (changedRecords || changedCredit) await round.onBooksChanged();
  round.onPage(page);
  return page;
}

async function markComplete(books: Books): Promise<void> {
  const business = await findRecord(books, 'business', books.businessId);
  if (!business) throw new Problem('sync.nothingYet');
  await updateReplica(books, { complete: 1 });
}

/** All that is queued goes out, and all that is new comes in. */
export async function exchange(unnamed: Round): Promise<void> {
  const { books } = unnamed;
  const replica = await readReplica(books);
  const round = { ...unnamed, send: inGeneration(unnamed.send, replica.generation) };

  // Every pull follows a finished push: a restored server takes it to mean "I have sent it all".
  let page: PullReply;
  do {
    await pushAll(round);
    page = await pullPage(round, replica);
  } while (page.done < page.total);

  await uploadMedia(books, round.send);
  if (await downloadMedia(books, round.send)) await round.onBooksChanged();
  if (!replica.complete) await markComplete(books);
}
