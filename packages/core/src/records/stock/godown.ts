import { z } from 'zod';

import * as field from '../fields';

export const godownSchema = z.object({ name: field.name, archived: z.boolean().default(false) });

export type Godown = z.infer<typeof godownSchema>;
