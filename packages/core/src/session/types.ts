import type { Books, Database, Role } from '../books';
import type { Clock } from '../dates';
import type { Problem } from '../problems';
import type { Network, Office, SecretStore, SettingsStore, Sync } from '../sync';
import type { StoreApi } from 'zustand/vanilla';

export interface Databases {
  /** The name is safe as a file name. Several are open at once, one for each business. */
  open(name: string): Promise<Database>;
  /** The database must be closed first. */
  remove(name: string): Promise<void>;
}

export interface SessionServices {
  serverUrl: string;
  /** What the owner sees in the list of devices. */
  deviceName: string;
  clock: Clock;
  newId: () => string;
  settings: SettingsStore;
  secrets: SecretStore;
  databases: Databases;
  network: Network;
}

export interface Membership {
  businessId: string;
  name: string;
  role: Role;
}

export interface OpenBusiness {
  books: Books;
  sync: Sync;
  office: Office;
}

export interface SessionState {
  stage: 'starting' | 'signedOut' | 'needsBusiness' | 'restoring' | 'open';
  /** Who is signed in, or who last was. */
  phone: string | null;
  memberships: Membership[];
  /** Set while the stage is `open`. */
  business: OpenBusiness | null;
  /** Set while the stage is `restoring`: records received, out of about `total`. */
  restore: { done: number; total: number } | null;
  /** Why the person was signed out, or why starting or restoring has stopped. */
  problem: Problem | null;
}

/** Who is signed in on a device and which business is open. Phone and desktop share it. */
export interface Session {
  state: StoreApi<SessionState>;
  /** Opens what was open last, without waiting for the server. Also retries a stopped restore. */
  start(): Promise<void>;
  requestCode(phone: string): Promise<void>;
  signIn(phone: string, code: string): Promise<void>;
  /** Forgets the tokens. The books stay on the device, unsent work included. */
  signOut(): Promise<void>;
  /** For a shared computer. Sends everything first, and refuses if anything would be lost. */
  signOutAndWipe(): Promise<void>;
  /** Changes that the server does not have yet, over all businesses on this device. */
  countUnsent(): Promise<number>;
  /** Makes a business, runs `setUp` on its empty books, and opens it. */
  addBusiness(setUp: (books: Books) => Promise<void>): Promise<void>;
  switchTo(businessId: string): Promise<void>;
  /** Asks the server which businesses the person belongs to. With no signal the list stays. */
  refreshMemberships(): Promise<void>;
  /** Stops syncing and closes the database. */
  stop(): Promise<void>;
}
