import type { SettingsStore } from './ports';
import type { Replica } from './replica';
import type { Books } from '../books';

/** Where a device has got to in pulling one business. */
export interface Bookmark {
  replicaId: string;
  cursor: string;
  syncedAt: number | null;
}

function keyOf(books: Books): string {
  return `sync.${books.user.phone}.${books.businessId}`;
}

/** A bookmark that was saved for another file, role or generation counts for nothing. */
export function readBookmark(settings: SettingsStore, books: Books, replica: Replica): Bookmark {
  const saved: Bookmark | null = JSON.parse(settings.get(keyOf(books)) ?? 'null');
  if (saved?.replicaId === replica.id) return saved;
  return { replicaId: replica.id, cursor: '', syncedAt: null };
}

export function saveBookmark(settings: SettingsStore, books: Books, bookmark: Bookmark): void {
  settings.set(keyOf(books), JSON.stringify(bookmark));
}

export function removeBookmark(settings: SettingsStore, books: Books): void {
  settings.remove(keyOf(books));
}
