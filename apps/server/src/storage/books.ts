import type { Migration } from '@bahi/core/books';
import type { Paise } from '@bahi/core/money';
import type { PushResult } from '@bahi/core/sync';
import type { Kysely } from 'kysely';

/** The businesses' records. Restoring a backup rolls these back, and devices then fill them in. */
export interface BookTables {
  /** One row, made afresh by every restore. */
  generation: { id: string };
  /** The newest record format that each business has been sent. */
  formats: { businessId: string; format: number };
  /** Every version that was sent, in order. Rows are never changed or removed. */
  versions: {
    businessId: string;
    position: number;
    id: string;
    /** `numbered` marks a stored version that was given its number later. */
    outcome: PushResult['outcome'] | 'numbered';
    receivedAt: number;
    sentBy: string;
    /** JSON */
    body: string;
  };
  /** Which version of each record stands. Its position is the pull cursor. */
  records: {
    businessId: string;
    id: string;
    position: number;
    /** The kind and financial year of an issued document. */
    series: string | null;
    /** Null in a series while the document waits for its number. */
    sequence: number | null;
  };
  /** Every sequence from `start` up to, but not including, `next` is taken. */
  counters: { businessId: string; series: string; start: number; next: number };
  parties: { businessId: string; id: string; balance: Paise; creditLimit: Paise | null };
  media: { businessId: string; key: string; bytes: Buffer };
}

export type BooksDatabase = Kysely<BookTables>;

/** Add to the end. A migration that has been released is never changed. */
export const BOOK_MIGRATIONS: Migration[] = [
  [
    'create table generation (id text not null)',
    'insert into generation values (lower(hex(randomblob(16))))',
    'create table formats (businessId text primary key, format integer not null) without rowid',

    `create table versions (
      businessId text not null, position integer not null, id text not null,
      outcome text not null, receivedAt integer not null, sentBy text not null, body text not null,
      primary key (businessId, position)
    )`,
    'create index versionsByRecord on versions (id, businessId, position)',

    `create table records (
      businessId text not null, id text not null, position integer not null,
      series text, sequence integer,
      primary key (businessId, id)
    )`,
    'create unique index recordsByPosition on records (businessId, position)',
    'create unique index recordsByNumber on records (businessId, series, sequence) where sequence is not null',
    'create index recordsAwaitingNumbers on records (businessId, position) where series is not null and sequence is null',

    `create table counters (
      businessId text not null, series text not null, start integer not null, next integer not null,
      primary key (businessId, series, start)
    ) without rowid`,

    `create table parties (
      businessId text not null, id text not null, balance integer not null, creditLimit integer,
      primary key (businessId, id)
    ) without rowid`,

    `create table media (
      businessId text not null, key text not null, bytes blob not null,
      primary key (businessId, key)
    )`,
  ],
];
