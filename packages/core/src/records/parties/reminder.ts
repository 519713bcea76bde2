import { z } from 'zod';

import * as field from '../fields';

/** When a party was last reminded to pay. Each party has at most one. */
export const reminderSchema = z.object({ partyId: field.id, date: field.day });
