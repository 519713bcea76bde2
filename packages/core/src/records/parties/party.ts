import { z } from 'zod';

import * as field from '../fields';
import { credit, debit, type Posting, TO_GET, TO_GIVE } from '../posting';

import type { Scheme } from '../../gst';

export const partySchema = z.object({
  type: z.enum(['customer', 'supplier']),
  name: field.name,
  phone: field.phone.default(''),
  gstin: field.gstin.default(''),
  /** A composition supplier has a GSTIN and yet charges no tax. */
  composition: z.boolean().default(false),
  stateCode: field.stateCode,
  address: field.longText.default(''),
  /** Positive when the party owes the shop. */
  openingBalance: field.signedPaise.default(0),
  openingDate: field.day,
  creditLimit: field.paise.nullable().default(null),
  creditDays: z.int().min(0).max(999, 'common.tooLarge').nullable().default(null),
  archived: z.boolean().default(false),
});

export type Party = z.infer<typeof partySchema>;

export function schemeOfParty(party: Pick<Party, 'gstin' | 'composition'>): Scheme {
  if (party.gstin === '') return 'unregistered';
  return party.composition ? 'composition' : 'regular';
}

export function postParty({ openingBalance, openingDate }: Party, id: string): Posting {
  return {
    entries: [debit('party', openingBalance, id), credit('capital', openingBalance)],
    debt: {
      partyId: id,
      side: openingBalance < 0 ? TO_GIVE : TO_GET,
      amount: Math.abs(openingBalance),
      dueDate: openingDate,
    },
  };
}
