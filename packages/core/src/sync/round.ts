import { type Books, findRecord, type Role } from '../books';
import { LIMITS, Problem } from '../problems';
import { RECORD_FORMAT } from '../records';
import { readBookmark, saveBookmark } from './bookmark';
import { ask, hasCode, type Send, withHeaders } from './http';
import { downloadMedia, uploadMedia } from './media';
import { HEADERS, joinReply, PULL_PAGE, type PullReply, pullReply, pushReply } from './protocol';
import { takePage } from './pull';
import { nextChanges, takeResults } from './push';
import { enterGeneration, readReplica, type Replica, updateReplica } from './replica';

import type { SettingsStore } from './ports';

/** One full exchange with the server: all that is queued goes out, and all that is new comes in. */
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

/** Makes every call name the business, the device and the record format. */
export function sendFor(books: Pick<Books, 'businessId' | 'device'>, send: Send): Send {
  return withHeaders(send, {
    [HEADERS.business]: books.businessId,
    [HEADERS.device]: books.device.id,
    [HEADERS.format]: String(RECORD_FORMAT),
  });
}

function inGeneration(send: Send, { generation }: Replica): Send {
  return generation === null ? send : withHeaders(send, { [HEADERS.generation]: generation });
}

/** An owner's view and a biller's must never mix in one file. */
function guardRole(books: Books, role: Role): void {
  if (role !== books.user.role) throw new Problem('sync.roleChanged', { role });
}

async function join(round: Round, url: '/businesses' | '/devices'): Promise<void> {
  const replica = await readReplica(round.books);
  const data = { deviceName: round.deviceName, suffix: replica.suffix };
  const send = inGeneration(round.send, replica);
  const { suffix, generation } = await ask(send, joinReply, { method: 'POST', url, data });
  await updateReplica(round.books, { suffix, generation: replica.generation ?? generation });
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

async function exchange(unnamed: Round): Promise<void> {
  const { books } = unnamed;
  const replica = await readReplica(books);
  const round = { ...unnamed, send: inGeneration(unnamed.send, replica) };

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

/** Puts right what a device can by itself when the server has forgotten something. */
async function recoverFrom(error: unknown, round: Round): Promise<void> {
  if (hasCode(error, 'sync.serverRestored')) {
    await enterGeneration(round.books, String(error.details.generation));
    await round.onBooksChanged();
  } else if (hasCode(error, 'sync.unknownDevice')) {
    await join(round, '/devices');
  } else if (hasCode(error, 'sync.unknownBusiness') && round.books.user.role === 'owner') {
    await join(round, '/businesses');
  } else {
    throw error;
  }
}

/** A server that lost its disk needs two: one to join again, and one for its new generation. */
const MOST_RECOVERIES = 2;

export async function runRound(round: Round): Promise<void> {
  const { generation, complete } = await readReplica(round.books);
  // Books that are complete without ever having met the server were made on this device.
  if (generation === null) await join(round, complete ? '/businesses' : '/devices');

  for (let recoveries = 0; recoveries < MOST_RECOVERIES; recoveries += 1) {
    try {
      return await exchange(round);
    } catch (error) {
      await recoverFrom(error, round);
    }
  }
  return exchange(round);
}
