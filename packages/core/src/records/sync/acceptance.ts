import { z } from 'zod';

import * as field from '../fields';

/** The owner's word that what two devices both did to this document or employee may stand. */
export const acceptanceSchema = z.object({ subjectId: field.id });
