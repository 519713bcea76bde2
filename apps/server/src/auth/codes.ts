import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

import { Problem } from '@bahi/core/problems';

import { MINUTE } from '../durations';

import type { Services } from '../services';

const VALID_FOR = 5 * MINUTE;
const TRIES = 5;

/** Six digits are easy to find from a plain hash. The key is never stored, so no backup holds it. */
const KEY = randomBytes(32);

function hashOf(phone: string, code: string): string {
  return createHmac('sha256', KEY).update(`${phone} ${code}`).digest('hex');
}

/** Codes from before a restart were hashed with another key, and would be called wrong. */
export async function voidAllCodes({ accounts }: Services): Promise<void> {
  await accounts.deleteFrom('codes').execute();
}

export async function sendCode(services: Services, phone: string, address: string): Promise<void> {
  const now = services.clock.now();
  const code = services.codeRules.makeCode(phone);
  const row = { phone, hash: hashOf(phone, code), expiresAt: now + VALID_FOR, triesLeft: TRIES };

  await services.accounts.transaction().execute(async (db) => {
    await services.codeRules.admit(db, { phone, address, requestedAt: now });
    await db.deleteFrom('codes').where('expiresAt', '<=', now).execute();
    await db.insertInto('codes').orReplace().values(row).execute();
  });

  const outcome = await services.sms.sendCode(phone, code);
  if (outcome === 'refused') throw new Problem('sync.smsFailed');
}

/** Throws unless the code is right. A right code works once. */
export async function redeemCode(services: Services, phone: string, code: string): Promise<void> {
  // The try is spent before the code is looked at, so that guesses sent together cannot share one.
  const attempt = await services.accounts
    .updateTable('codes')
    .set((eb) => ({ triesLeft: eb('triesLeft', '-', 1) }))
    .where('phone', '=', phone)
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', services.clock.now())
    .returning(['hash', 'triesLeft'])
    .executeTakeFirst();
  if (!attempt) throw new Problem('sync.codeExpired');

  const { hash, triesLeft } = attempt;
  if (!timingSafeEqual(Buffer.from(hash), Buffer.from(hashOf(phone, code)))) {
    throw new Problem(triesLeft > 0 ? 'sync.wrongCode' : 'sync.noTriesLeft', { triesLeft });
  }

  const { numDeletedRows } = await services.accounts
    .deleteFrom('codes')
    .where('phone', '=', phone)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw new Problem('sync.codeExpired');
}
