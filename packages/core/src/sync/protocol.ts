import { z } from 'zod';

import { ROLES } from '../books';
import { isProblemCode, type Problem } from '../problems';
import { documentNumberSchema, envelopeSchema, field } from '../records';

// What the server answers. It writes to these types, and devices check its replies against them.

export const HEADERS = {
  business: 'x-business-id',
  device: 'x-device-id',
  format: 'x-record-format',
  generation: 'x-generation',
} as const;

/** The most records that one pull brings. */
export const PULL_PAGE = 2000;

/** How long a phone number waits between two codes. */
export const RESEND_CODE_SECONDS = 30;

const role = z.enum(ROLES);
const problemCode = z.custom<Problem['code']>(
  (code) => typeof code === 'string' && isProblemCode(code),
);

export const problemReply = z.object({
  code: problemCode,
  details: z.record(z.string(), z.union([z.string(), z.number()])),
});

export const tokensReply = z.object({ token: z.string(), refreshToken: z.string() });

const membershipSchema = z.object({ businessId: field.id, name: z.string(), role });

export const rolesReply = z.object({ roles: z.array(membershipSchema) });

export const joinReply = z.object({ suffix: z.string(), generation: z.string() });

const pushResult = z.discriminatedUnion('outcome', [
  z.object({
    id: z.string(),
    outcome: z.literal('stored'),
    number: documentNumberSchema.nullable(),
  }),
  z.object({ id: z.string(), outcome: z.literal('stale'), copy: envelopeSchema.nullable() }),
  z.object({
    id: z.string(),
    outcome: z.literal('refused'),
    reason: problemCode,
    copy: envelopeSchema.nullable(),
  }),
]);

export const pushReply = z.object({ role, results: z.array(pushResult) });

export const pullReply = z.object({
  role,
  changes: z.array(envelopeSchema),
  cursor: z.string(),
  /** How far the cursor is along the business's changes. The last page has `done` at `total`. */
  done: z.int(),
  total: z.int(),
  /** After a restore: no numbers are given until every device has sent what it holds. */
  numbersHeld: z.boolean(),
  /** For a biller, on the last page: the credit still free, by party. */
  freeCredit: z.record(z.string(), z.number()).optional(),
});

export const staffReply = z.object({
  staff: z.array(z.object({ phone: z.string(), name: z.string(), role })),
});

export const devicesReply = z.object({
  devices: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      phone: z.string(),
      suffix: z.string(),
      lastSeenAt: z.number(),
      isThisDevice: z.boolean(),
      /** New numbers wait for this device to sync, or to be removed. */
      awaited: z.boolean(),
    }),
  ),
});

export const historyReply = z.object({
  versions: z.array(
    z.object({
      receivedAt: z.number(),
      outcome: z.enum(['stored', 'stale', 'refused']),
      deviceName: z.string(),
      version: envelopeSchema,
    }),
  ),
});

export type Tokens = z.infer<typeof tokensReply>;
export type RolesReply = z.infer<typeof rolesReply>;
export type JoinReply = z.infer<typeof joinReply>;
export type PushResult = z.infer<typeof pushResult>;
export type PushReply = z.infer<typeof pushReply>;
export type PullReply = z.infer<typeof pullReply>;
export type HistoryReply = z.infer<typeof historyReply>;
export type StaffMember = z.infer<typeof staffReply>['staff'][number];
export type Device = z.infer<typeof devicesReply>['devices'][number];
