import { z } from 'zod';

import { sumOf } from '../money';
import { checked, Problem } from '../problems';
import * as field from './fields';
import { stampSchema } from './stamp';
import { type DataOf, isTable, RECORD_RULES, type Table } from './tables';

import type { Posting } from './posting';
import type { Stamp } from './stamp';
import type { Day } from '../dates';

/** One saved state of a record. It is what a device stores and what sync carries. */
export type Version<T extends Table = Table> = {
  [Name in T]: Stamp & { table: Name; id: string; data: DataOf<Name> };
}[T];

/** A version whose data has not been looked into yet. */
export const envelopeSchema = stampSchema.extend({
  table: z.custom<Table>(isTable),
  id: field.id,
  data: z.unknown(),
});

export type Envelope<T extends Table = Table> = Stamp & { table: T; id: string; data: unknown };

/** Checks an envelope's data against the rules of its table, or throws a Problem. */
export function checkVersion<T extends Table>(envelope: Envelope<T>): Version<T> {
  const rules = RECORD_RULES[envelope.table];
  if (envelope.deleted && rules.permanent) throw new Problem('common.cannotDelete');
  return { ...envelope, data: checked(rules.schema, envelope.data) };
}

export function dateOf<T extends Table>(version: Version<T>): Day | null {
  return RECORD_RULES[version.table].dateOf?.(version.data) ?? null;
}

/** What a version posts, without the parts that come to nothing. Throws unless it balances. */
export function postingOf<T extends Table>(version: Version<T>): Posting {
  const { post } = RECORD_RULES[version.table];
  if (version.deleted || !post) return {};

  const posting = post(version.data, version.id);
  const entries = posting.entries?.filter((entry) => entry.debit !== entry.credit) ?? [];
  if (sumOf(entries, (entry) => entry.debit - entry.credit) !== 0) {
    throw new Problem('common.doesNotAddUp');
  }

  return {
    entries,
    moves: posting.moves?.filter((move) => move.qty !== 0),
    lots: posting.lots?.filter((lot) => lot.qty > 0),
    lotReturns: posting.lotReturns,
    debt: posting.debt && posting.debt.amount > 0 ? posting.debt : undefined,
    settlements: posting.settlements?.filter((settlement) => settlement.amount > 0),
  };
}
