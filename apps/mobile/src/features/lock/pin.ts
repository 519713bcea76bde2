import { compareSync, hashSync, setRandomFallback } from 'bcryptjs';
import { z } from 'zod';

import { writeSetting } from '@/stores/settings';

import { lockSetting } from './setting';

import type { Services } from '@/services/types';

export const PIN_LENGTH = 4;
const TRIES = 5;

/** A PIN is guarded by the secure store and the limit on tries. A higher cost would only slow the owner. */
const BCRYPT_COST = 6;

/** The count is kept with the hash, so a restart gives no fresh tries. */
const storedPin = z.object({ hash: z.string(), triesLeft: z.int() });
type StoredPin = z.infer<typeof storedPin>;

function secretKey(phone: string): string {
  return `pin.${phone.replace('+', '')}`;
}

function store({ secrets }: Services, phone: string, pin: StoredPin): Promise<void> {
  return secrets.set(secretKey(phone), JSON.stringify(pin));
}

export async function savePin(services: Services, phone: string, pin: string): Promise<void> {
  // Hermes has no Web Crypto for bcrypt to take its salt from.
  setRandomFallback((count) => [...services.randomBytes(count)]);
  await store(services, phone, { hash: hashSync(pin, BCRYPT_COST), triesLeft: TRIES });
}

export function removeLock({ secrets, settings }: Services, phone: string): Promise<void> {
  writeSetting(settings, lockSetting(phone), 'off');
  return secrets.remove(secretKey(phone));
}

/**
 * A phone set up from another's backup gets its settings but not its secrets, and so a lock that
 * no PIN opens. Call this only while signed out.
 */
export async function removeLockWithoutPin(services: Services, phone: string): Promise<void> {
  if ((await services.secrets.get(secretKey(phone))) === null) await removeLock(services, phone);
}

export async function tryPin(
  services: Services,
  phone: string,
  pin: string,
): Promise<{ isRight: boolean; triesLeft: number }> {
  const json = await services.secrets.get(secretKey(phone));
  const stored = json === null ? null : storedPin.parse(JSON.parse(json));
  if (!stored || stored.triesLeft === 0) return { isRight: false, triesLeft: 0 };

  // The try is used up before it is judged, so killing the app cannot win it back.
  await store(services, phone, { ...stored, triesLeft: stored.triesLeft - 1 });
  if (!compareSync(pin, stored.hash)) return { isRight: false, triesLeft: stored.triesLeft - 1 };

  await store(services, phone, { ...stored, triesLeft: TRIES });
  return { isRight: true, triesLeft: TRIES };
}
