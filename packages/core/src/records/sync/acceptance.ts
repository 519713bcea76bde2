import { z } from 'zod';

import * as field from '../fields';

/** The owner's word that a double conversion or an excess return of this document may stand. */
export const acceptanceSchema = z.object({ documentId: field.id });
