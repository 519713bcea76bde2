import { z } from 'zod';

import { DOCUMENT_KINDS } from '../documents/kinds';
import * as field from '../fields';

/** The books of a period as they were filed: just enough to notice what sync brings in later. */
const snapshotSchema = z.object({
  /** The ledger's totals that only bills, returns and claimed expenses can move. */
  totals: z.array(z.int()).max(50),
  /** The sequences of its bills, as unbroken runs. */
  runs: z.array(z.object({ kind: z.enum(DOCUMENT_KINDS), first: z.int(), last: z.int() })),
  /** The latest `updatedAt` among its bills and expenses. */
  lastSave: z.int(),
});

/** A period whose GST return has been filed, which guards its documents from edits. */
export const filingSchema = z.object({
  from: field.day,
  to: field.day,
  snapshot: snapshotSchema.default({ totals: [], runs: [], lastSave: 0 }),
});

export type Filing = z.infer<typeof filingSchema>;
