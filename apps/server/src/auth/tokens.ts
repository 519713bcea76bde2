import { createHash, randomBytes } from 'node:crypto';

import { v7 } from 'uuid';

import { Problem } from '@bahi/core/problems';

import { DAY, HOUR } from '../durations';

import type { Services } from '../services';
import type { AccountsDatabase, AccountTables } from '../storage/accounts';
import type { Tokens } from '@bahi/core/sync';

const TOKEN_LIFE = HOUR;
const REFRESH_LIFE = 180 * DAY;

type Pair = AccountTables['tokens'];

function hashOf(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

async function issuePair(
  db: AccountsDatabase,
  login: Pick<Pair, 'loginId' | 'phone' | 'deviceId' | 'issuedAt'>,
): Promise<Tokens> {
  const tokens = { token: randomToken(), refreshToken: randomToken() };
  const hashes = { tokenHash: hashOf(tokens.token), refreshHash: hashOf(tokens.refreshToken) };
  await db
    .insertInto('tokens')
    .values({ ...login, ...hashes, used: 0 })
    .execute();
  return tokens;
}

/**
 * Using a pair shows that it arrived, and only that ends the login's other pairs. So a refresh
 * whose reply was lost can simply be made again.
 */
async function putInUse(db: AccountsDatabase, pair: Pair): Promise<void> {
  await db
    .deleteFrom('tokens')
    .where('loginId', '=', pair.loginId)
    .where('tokenHash', '!=', pair.tokenHash)
    .execute();
  await db
    .updateTable('tokens')
    .set({ used: 1, deviceId: pair.deviceId })
    .where('tokenHash', '=', pair.tokenHash)
    .execute();
}

/** Makes the account too, if this is the number's first sign-in. */
export function beginLogin({ accounts, clock }: Services, phone: string): Promise<Tokens> {
  const now = clock.now();
  return accounts.transaction().execute(async (db) => {
    const account = { id: v7(), phone, createdAt: now };
    await db.insertInto('accounts').orIgnore().values(account).execute();
    await db
      .deleteFrom('tokens')
      .where('phone', '=', phone)
      .where('issuedAt', '<=', now - REFRESH_LIFE)
      .execute();
    return issuePair(db, { loginId: v7(), phone, deviceId: null, issuedAt: now });
  });
}

export function refreshLogin({ accounts, clock }: Services, refreshToken: string): Promise<Tokens> {
  const now = clock.now();
  return accounts.transaction().execute(async (db) => {
    const pair = await db
      .selectFrom('tokens')
      .selectAll()
      .where('refreshHash', '=', hashOf(refreshToken))
      .where('issuedAt', '>', now - REFRESH_LIFE)
      .executeTakeFirst();
    if (!pair) throw new Problem('sync.signedOut');

    if (!pair.used) await putInUse(db, pair);
    return issuePair(db, { ...pair, issuedAt: now });
  });
}

/** The phone number that a bearer token stands for. A login works on one device only. */
export async function phoneOfToken(
  { accounts, clock }: Services,
  token: string,
  deviceId: string | null,
): Promise<string> {
  const pair = await accounts
    .selectFrom('tokens')
    .selectAll()
    .where('tokenHash', '=', hashOf(token))
    .executeTakeFirst();
  if (!pair || pair.issuedAt + TOKEN_LIFE <= clock.now()) throw new Problem('sync.signedOut');

  const boundTo = pair.deviceId ?? deviceId;
  if (deviceId !== null && deviceId !== boundTo) throw new Problem('sync.signedOut');
  if (!pair.used || boundTo !== pair.deviceId) {
    await accounts.transaction().execute((db) => putInUse(db, { ...pair, deviceId: boundTo }));
  }
  return pair.phone;
}

/** An expired token can still end its own login. */
export async function endLogin({ accounts }: Services, token: string): Promise<void> {
  const login = accounts
    .selectFrom('tokens')
    .select('loginId')
    .where('tokenHash', '=', hashOf(token));
  await accounts.deleteFrom('tokens').where('loginId', 'in', login).execute();
}
