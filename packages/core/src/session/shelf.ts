import { type Books, openBooks, type Role } from '../books';
import { forgetUnfinished } from '../documents';
import {
  createSyncEngine,
  FIRST_SUFFIX,
  foundReplica,
  openReplica,
  removeBookmark,
  type Send,
  type SyncEngine,
} from '../sync';

import type { Notebook } from './notes';
import type { Membership, SessionServices } from './types';

export interface Shelved {
  books: Books;
  sync: SyncEngine;
}

/** An account's files on this device. All stay open and syncing, whichever one is on screen. */
export interface Shelf {
  all(): Shelved[];
  find(businessId: string | null): Shelved | undefined;
  open(membership: Pick<Membership, 'businessId' | 'role'>): Promise<Shelved>;
  /** Makes the file of a new business. Nothing is left of it if `setUp` throws. */
  create(setUp: (books: Books) => Promise<void>): Promise<Shelved>;
  close(shelved: Shelved): Promise<void>;
  remove(shelved: Shelved): Promise<void>;
}

interface ShelfOwner {
  phone: string;
  deviceId: string;
  send: Send;
  notebook: Notebook;
  onOpened(shelved: Shelved): void;
}

export function createShelf(services: SessionServices, owner: ShelfOwner): Shelf {
  const { databases, settings, clock, newId, deviceName } = services;
  const { phone, deviceId, send, notebook } = owner;
  const shelf = new Map<string | null, Shelved>();

  function fileName(businessId: string): string {
    return `${phone.replace('+', '')}-${businessId}`;
  }

  /** The role counts only for a new file. An older one holds the view it was pulled under. */
  async function openFile(businessId: string, role: Role): Promise<Books> {
    const db = await databases.open(fileName(businessId));
    const device = { id: deviceId, suffix: FIRST_SUFFIX };
    try {
      const user = { phone, role };
      const books = await openBooks({ db, businessId, user, device, clock, newId });
      return { ...books, user: { phone, role: (await openReplica(books)).role } };
    } catch (error) {
      await db.destroy();
      throw error;
    }
  }

  async function shelve(books: Books): Promise<Shelved> {
    const isOnScreen = (): boolean => notebook.read().openId === books.businessId;
    const sync = await createSyncEngine({ books, send, settings, deviceName, isOnScreen });
    const shelved = { books, sync };
    shelf.set(books.businessId, shelved);
    notebook.write({ files: [...new Set([...notebook.read().files, books.businessId])] });
    owner.onOpened(shelved);
    return shelved;
  }

  async function create(setUp: (books: Books) => Promise<void>): Promise<Shelved> {
    const books = await openFile(newId(), 'owner');
    try {
      await foundReplica(books);
      await setUp(books);
    } catch (error) {
      await books.db.destroy();
      await databases.remove(fileName(books.businessId));
      throw error;
    }
    return shelve(books);
  }

  async function close({ books, sync }: Shelved): Promise<void> {
    shelf.delete(books.businessId);
    await sync.stop();
    await books.db.destroy();
  }

  async function remove(shelved: Shelved): Promise<void> {
    const { businessId } = shelved.books;
    await close(shelved);
    await databases.remove(fileName(businessId));
    removeBookmark(settings, shelved.books);
    forgetUnfinished(shelved.books, settings);
    notebook.write({ files: notebook.read().files.filter((id) => id !== businessId) });
  }

  return {
    all: () => [...shelf.values()],
    find: (businessId) => shelf.get(businessId),
    open: async ({ businessId, role }) =>
      shelf.get(businessId) ?? shelve(await openFile(businessId, role)),
    create,
    close,
    remove,
  };
}
