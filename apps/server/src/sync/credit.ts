import { sql } from 'kysely';

import { chunksOf } from '@bahi/core/books';
import { postingOf, type Version } from '@bahi/core/records';

import type { Shop } from './records';
import type { Paise } from '@bahi/core/money';

export interface Replaced {
  before: Version | undefined;
  after: Version;
}

function balanceChanges(replaced: Replaced[]): Map<string, Paise> {
  const changes = new Map<string, Paise>();

  function count(version: Version, sign: 1 | -1): void {
    for (const { account, holderId, debit, credit } of postingOf(version).entries ?? []) {
      if (account !== 'party') continue;
      changes.set(holderId, (changes.get(holderId) ?? 0) + sign * (debit - credit));
    }
  }

  for (const { before, after } of replaced) {
    if (before) count(before, -1);
    count(after, 1);
  }
  return changes;
}

/** Keeps each party's balance and credit limit in step with the records that were just stored. */
export async function trackCredit({ db, businessId }: Shop, replaced: Replaced[]): Promise<void> {
  const balances = [...balanceChanges(replaced)]
    .filter(([, change]) => change !== 0)
    .map(([id, balance]) => ({ businessId, id, balance, creditLimit: null }));
  for (const chunk of chunksOf(balances)) {
    await db
      .insertInto('parties')
      .values(chunk)
      .onConflict((conflict) => conflict.doUpdateSet({ balance: sql`balance + excluded.balance` }))
      .execute();
  }

  const limits = replaced.flatMap(({ after: { table, id, data } }) =>
    table === 'party' ? { businessId, id, balance: 0, creditLimit: data.creditLimit } : [],
  );
  for (const chunk of chunksOf(limits)) {
    await db
      .insertInto('parties')
      .values(chunk)
      .onConflict((conflict) => conflict.doUpdateSet({ creditLimit: sql`excluded.creditLimit` }))
      .execute();
  }
}

/** It stops at zero, so a biller never learns by how much a party is over its limit. */
export async function freeCredit({ db, businessId }: Shop): Promise<Record<string, Paise>> {
  const rows = await db
    .selectFrom('parties')
    .select(['id', sql<Paise>`max(0, creditLimit - balance)`.as('free')])
    .where('businessId', '=', businessId)
    .where('creditLimit', 'is not', null)
    .execute();
  return Object.fromEntries(rows.map(({ id, free }) => [id, free]));
}
