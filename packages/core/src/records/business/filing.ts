import { z } from 'zod';

import * as field from '../fields';

/** A period whose GST return has been filed, which guards its documents from edits. */
export const filingSchema = z.object({ from: field.day, to: field.day });

export type Filing = z.infer<typeof filingSchema>;
