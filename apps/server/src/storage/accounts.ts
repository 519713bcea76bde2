import type { Flag, Migration, Role } from '@bahi/core/books';
import type { Kysely } from 'kysely';

/** Who may do what. Restoring a backup leaves all of this as it is. */
export interface AccountTables {
  accounts: { id: string; phone: string; createdAt: number };
  codes: { phone: string; hash: string; expiresAt: number; triesLeft: number };
  codeRequests: { phone: string; address: string; requestedAt: number };
  /** A login has one pair of tokens in use, and any that were issued since and not yet used. */
  tokens: {
    tokenHash: string;
    refreshHash: string;
    loginId: string;
    phone: string;
    /** The device that first used the login. No other can. */
    deviceId: string | null;
    issuedAt: number;
    used: Flag;
  };
  businesses: { id: string; accountId: string; createdAt: number };
  /** A removed role stays as null, so that the person's devices can be told of it. */
  roles: { businessId: string; phone: string; name: string; role: Role | null };
  /** A removed device stays, so that its suffix is never given to another. */
  devices: {
    businessId: string;
    id: string;
    phone: string;
    name: string;
    suffix: string;
    /** The last generation to which it had sent all that it holds. */
    generation: string;
    lastSeenAt: number;
    removed: Flag;
  };
}

export type AccountsDatabase = Kysely<AccountTables>;

/** Add to the end. A migration that has been released is never changed. */
export const ACCOUNT_MIGRATIONS: Migration[] = [
  [
    `create table accounts (
      id text primary key, phone text not null unique, createdAt integer not null
    )`,

    `create table codes (
      phone text primary key, hash text not null, expiresAt integer not null,
      triesLeft integer not null
    )`,
    `create table codeRequests (
      phone text not null, address text not null, requestedAt integer not null
    )`,
    'create index requestsByTime on codeRequests (requestedAt)',
    'create index requestsByPhone on codeRequests (phone, requestedAt)',

    `create table tokens (
      tokenHash text primary key, refreshHash text not null unique, loginId text not null,
      phone text not null, deviceId text, issuedAt integer not null, used integer not null
    )`,
    'create index tokensByPhone on tokens (phone)',
    'create index tokensByLogin on tokens (loginId)',

    `create table businesses (
      id text primary key, accountId text not null, createdAt integer not null
    )`,
    `create table roles (
      businessId text not null, phone text not null, name text not null, role text,
      primary key (businessId, phone)
    ) without rowid`,
    'create index rolesByPhone on roles (phone)',

    `create table devices (
      businessId text not null, id text not null, phone text not null, name text not null,
      suffix text not null, generation text not null, lastSeenAt integer not null,
      removed integer not null,
      primary key (businessId, id), unique (businessId, suffix)
    ) without rowid`,
  ],
];
