import { randomInt } from 'node:crypto';

import { sql } from 'kysely';

import { Problem } from '@bahi/core/problems';
import { RESEND_CODE_SECONDS } from '@bahi/core/sync';

import { DAY, HOUR, SECOND } from '../durations';

import type { AccountsDatabase, AccountTables } from '../storage/accounts';

export type CodeRequest = AccountTables['codeRequests'];

export interface CodeRules {
  makeCode(phone: string): string;
  /** Counts a request, or throws if it is one too many. */
  admit(db: AccountsDatabase, request: CodeRequest): Promise<void>;
}

const PER_PHONE_PER_DAY = 10;

/** Mobile networks put many phones behind one address. */
const PER_ADDRESS_PER_HOUR = 60;

export const DEFAULT_CODES_PER_HOUR = 1000;

async function guardPhone(db: AccountsDatabase, request: CodeRequest): Promise<void> {
  const today = await db
    .selectFrom('codeRequests')
    .select('requestedAt')
    .where('phone', '=', request.phone)
    .orderBy('requestedAt', 'desc')
    .execute();
  if (today.length >= PER_PHONE_PER_DAY) throw new Problem('sync.tooManyCodes');

  const waited = (request.requestedAt - (today[0]?.requestedAt ?? 0)) / SECOND;
  if (waited < RESEND_CODE_SECONDS) {
    throw new Problem('sync.waitForCode', { seconds: Math.ceil(RESEND_CODE_SECONDS - waited) });
  }
}

async function guardHour(db: AccountsDatabase, request: CodeRequest, limit: number): Promise<void> {
  const { inAll, fromAddress } = await db
    .selectFrom('codeRequests')
    .select([
      sql<number>`count(*)`.as('inAll'),
      sql<number>`count(*) filter (where address = ${request.address})`.as('fromAddress'),
    ])
    .where('requestedAt', '>', request.requestedAt - HOUR)
    .executeTakeFirstOrThrow();
  if (inAll >= limit || fromAddress >= PER_ADDRESS_PER_HOUR) throw new Problem('sync.tooBusy');
}

export function codeRules(codesPerHour = DEFAULT_CODES_PER_HOUR): CodeRules {
  return {
    makeCode: () => String(randomInt(1_000_000)).padStart(6, '0'),

    async admit(db, request) {
      const dayAgo = request.requestedAt - DAY;
      await db.deleteFrom('codeRequests').where('requestedAt', '<=', dayAgo).execute();
      await guardPhone(db, request);
      await guardHour(db, request, codesPerHour);
      await db.insertInto('codeRequests').values(request).execute();
    },
  };
}
