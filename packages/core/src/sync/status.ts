import type { Problem } from '../problems';
import type { StoreApi } from 'zustand/vanilla';

export interface SyncStatus {
  /** Changes saved on this device that the server does not have yet. */
  pending: number;
  syncing: boolean;
  /** Why the last try failed. Null once one has succeeded. */
  problem: Problem | null;
  lastSyncedAt: number | null;
  /** Rises whenever sync has changed the books, so that screens know to read them again. */
  revision: number;
  /** Set while a pull of several pages is under way: records received, out of about `total`. */
  progress: { done: number; total: number } | null;
  /** The server was restored, and confirms no numbers until every device has synced or is removed. */
  numbersHeld: boolean;
}

/** Keeps one open business in step with the server. */
export interface Sync {
  status: StoreApi<SyncStatus>;
  /** Call after a local save. Counts what is pending and sends it, without waiting for the server. */
  noteLocalChange(): Promise<void>;
  /** Pushes and pulls now, whatever the backoff. A failure shows in the status and is not thrown. */
  syncNow(): Promise<void>;
}
