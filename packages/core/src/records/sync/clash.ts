import { z } from 'zod';

import { documentSchema } from '../documents';
import * as field from '../fields';
import { idFromCause } from '../ids';
import { paymentSchema } from '../parties';
import { hasSeen, stampSchema } from '../stamp';
import { stageOf, STAGES } from '../winner';

import type { Version } from '../version';

/** A bill or a payment that was replaced by a version made without knowledge of it. */
export const clashSchema = z.object({
  loser: z.discriminatedUnion('table', [
    stampSchema.extend({ table: z.literal('document'), id: field.id, data: documentSchema }),
    stampSchema.extend({ table: z.literal('payment'), id: field.id, data: paymentSchema }),
  ]),
});

export type Clash = z.infer<typeof clashSchema>;

/** The version, if goods or money may have changed hands on the strength of it. */
export function asDeal(version: Version): Clash['loser'] | null {
  if (version.table !== 'document' && version.table !== 'payment') return null;
  return stageOf(version) === STAGES.issued ? version : null;
}

/** The record that keeps a loser, if it needs keeping. Whoever notices it arrives at one id. */
export function clashBetween(
  winner: Version,
  replaced: Version,
): { table: 'clash'; id: string; data: Clash } | null {
  const loser = asDeal(replaced);
  if (!loser || hasSeen(winner, loser)) return null;
  const id = idFromCause(loser.id, 'clash', loser.deviceId, loser.updatedAt);
  return { table: 'clash', id, data: { loser } };
}
