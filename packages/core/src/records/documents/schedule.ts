import { z } from 'zod';

import * as field from '../fields';

/** A recurring invoice. Its next date is derived from the drafts that it has made. */
export const scheduleSchema = z.object({
  templateId: field.id,
  frequency: z.enum(['weekly', 'monthly']),
  firstDate: field.day,
  endDate: field.day.nullable().default(null),
  active: z.boolean().default(true),
});

export type Schedule = z.infer<typeof scheduleSchema>;
