import { type Selectable, sql } from 'kysely';

import { listOf } from '../bulk';

import type { Day } from '../../dates';
import type { Posting, Version } from '../../records';
import type { Database, Tables } from '../tables';

export interface Written {
  /** The record's key. */
  source: number;
  version: Version;
  /** Blank for a record that posts nothing. */
  date: Day;
  posting: Posting;
}

export interface Write {
  written: Written[];
  /** The earlier versions of those records that had one, with what they had posted. */
  replaced: Written[];
}

/** Brings some derived tables in line with records that have just been stored. */
export type Derivation = (db: Database, write: Write) => Promise<void>;

type DerivedTable = {
  [Name in keyof Tables]: Tables[Name] extends { source: number } ? Name : never;
}[keyof Tables];

/** Removes the rows that earlier versions left in a table, and returns them. */
export async function takeOut<Name extends DerivedTable>(
  db: Database,
  table: Name,
  records: { source: number }[],
): Promise<Selectable<Tables[Name]>[]> {
  if (records.length === 0) return [];
  const sources = records.map((record) => record.source);
  const { rows } = await sql<Selectable<Tables[Name]>>`
    delete from ${sql.table(table)} where source in ${listOf(sources)} returning *`.execute(db);
  return rows;
}
