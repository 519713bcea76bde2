import { z } from 'zod';

import * as field from '../fields';

export const FREQUENCIES = ['weekly', 'monthly'] as const;

/** A recurring invoice. Its next date is derived from the drafts that it has made. */
export const scheduleSchema = z.object({
  templateId: field.id,
  frequency: z.enum(FREQUENCIES),
  /** Every date is counted from this one, so neither a short month nor a late run shifts them. */
  firstDate: field.day,
  endDate: field.day.nullable().default(null),
  active: z.boolean().default(true),
  /** Earlier dates get no draft: they came before it was set up, or during a pause. */
  notBefore: field.day.nullable().default(null),
});

export type Schedule = z.infer<typeof scheduleSchema>;
