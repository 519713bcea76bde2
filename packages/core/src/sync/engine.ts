import { createStore } from 'zustand/vanilla';

import { type Books, countPending } from '../books';
import { readBookmark } from './bookmark';
import { asProblem, type Send, sendFor } from './http';
import { unsentMediaKeys } from './media';
import { delayAfter, portionAfterTimeout } from './pace';
import { openReplica } from './replica';
import { runRound } from './round';
import { createAborter, runAfter } from './runtime';

import type { SettingsStore } from './ports';
import type { PullReply } from './protocol';
import type { Sync, SyncStatus } from './status';
import type { Problem } from '../problems';

export interface EngineServices {
  books: Books;
  /** Sends as the person who is signed in. */
  send: Send;
  settings: SettingsStore;
  deviceName: string;
  isOnScreen(): boolean;
}

export interface SyncEngine extends Sync {
  /** Resolves when the rounds asked for so far have ended. */
  idle(): Promise<void>;
  /** Gives up the call in flight. Once this resolves, the engine never touches the books again. */
  stop(): Promise<void>;
}

export async function countUnsent(books: Books): Promise<number> {
  return (await countPending(books)) + (await unsentMediaKeys(books)).length;
}

/** Runs one round at a time. It is idle until first asked to sync, and then keeps its own time. */
export async function createSyncEngine(services: EngineServices): Promise<SyncEngine> {
  const { books, settings, deviceName } = services;
  const aborter = createAborter();
  const send = sendFor(books, (call) => services.send({ ...call, signal: aborter.signal }));

  const opening: SyncStatus = {
    pending: await countUnsent(books),
    syncing: false,
    problem: null,
    lastSyncedAt: readBookmark(settings, books, await openReplica(books)).syncedAt,
    revision: 0,
    progress: null,
    numbersHeld: false,
  };
  const status = createStore(() => opening);

  let lastRound = Promise.resolve();
  let isRoundWaiting = false;
  let cancelTimer: (() => void) | undefined;
  let failures = 0;
  let portion = 1;

  async function onBooksChanged(): Promise<void> {
    const pending = await countUnsent(books);
    status.setState(({ revision }) => ({ pending, revision: revision + 1 }));
  }

  function onPage({ done, total, numbersHeld }: PullReply): void {
    const isLong = done < total || status.getState().progress !== null;
    status.setState({ numbersHeld, progress: isLong ? { done, total } : null });
  }

  function succeed(pending: number): void {
    failures = 0;
    portion = 1;
    const lastSyncedAt = books.clock.now();
    status.setState({ syncing: false, problem: null, progress: null, pending, lastSyncedAt });
  }

  function fail(problem: Problem): void {
    failures += 1;
    if (problem.code === 'sync.timedOut') portion = portionAfterTimeout(portion);
    status.setState({ syncing: false, problem });
  }

  async function takeTurn(): Promise<void> {
    isRoundWaiting = false;
    if (aborter.signal.aborted) return;
    cancelTimer?.();
    status.setState({ syncing: true });
    try {
      status.setState({ pending: await countUnsent(books) });
      await runRound({ books, send, settings, deviceName, portion, onBooksChanged, onPage });
      succeed(await countUnsent(books));
    } catch (error) {
      fail(asProblem(error));
    }
    cancelTimer = runAfter(delayAfter(failures, services.isOnScreen()), () => void syncNow());
  }

  /** A round under way may have missed the newest change, so callers share the one after it. */
  function syncNow(): Promise<void> {
    if (!isRoundWaiting) lastRound = lastRound.then(takeTurn);
    isRoundWaiting = true;
    return lastRound;
  }

  async function noteLocalChange(): Promise<void> {
    if (aborter.signal.aborted) return;
    status.setState({ pending: await countUnsent(books) });
    void syncNow();
  }

  async function stop(): Promise<void> {
    aborter.abort();
    await lastRound;
    cancelTimer?.();
  }

  return { status, syncNow, noteLocalChange, stop, idle: () => lastRound };
}
