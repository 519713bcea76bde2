import { z } from 'zod';

import { checked, LIMITS, Problem } from '@bahi/core/problems';
import {
  checkVersion,
  confirmedNumberOf,
  envelopeSchema,
  postingOf,
  type Version,
  withNumber,
} from '@bahi/core/records';

import type { Member } from '../auth/caller';

/** Only the ids are checked here. Any other fault refuses one change, and the rest go through. */
export const pushBody = z.object({
  changes: z
    .array(z.unknown())
    .max(LIMITS.pushChanges, 'sync.pushTooLarge')
    .pipe(z.array(z.looseObject({ id: z.string().max(100) })))
    .refine((changes) => new Set(changes.map(({ id }) => id)).size === changes.length),
});

export type Change = z.infer<typeof pushBody>['changes'][number];

/** A biller's word that a number is confirmed counts only while catching up after a restore. */
function mayClaimNumbers({ role, device }: Member, generation: string): boolean {
  return role === 'owner' || device.generation !== generation;
}

/** Checks a change as every device will when it pulls it. Returns the fault if there is one. */
export function readChange(change: Change, sender: Member, generation: string): Version | Problem {
  const { deviceId, phone: author } = sender;
  const firstSave = { deleted: false, deviceId, author, seen: { [deviceId]: 1 } };
  try {
    const version = checkVersion(checked(envelopeSchema, { ...firstSave, ...change }));
    postingOf(version);

    const claim = confirmedNumberOf(version);
    if (!claim || mayClaimNumbers(sender, generation)) return version;
    return withNumber(version, { ...claim, confirmed: false });
  } catch (error) {
    return error instanceof Problem ? error : new Problem('common.invalid', {}, { cause: error });
  }
}
