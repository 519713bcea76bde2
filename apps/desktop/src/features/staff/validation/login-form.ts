import { z } from 'zod';

import { ROLES } from '@bahi/core/books';
import { mobileFormSchema } from '@bahi/core/business';
import { field } from '@bahi/core/records';

export const loginFormSchema = mobileFormSchema.extend({
  name: field.shortText,
  role: z.enum(ROLES),
});
