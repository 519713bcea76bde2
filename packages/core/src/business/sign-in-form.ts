import { z } from 'zod';

import { latinDigits, parseMobileNumber } from '../text';

export const mobileFormSchema = z.object({
  phone: z.string().transform(parseMobileNumber).pipe(z.string('sync.notAMobile')),
});

export const CODE_LENGTH = 6;

export const codeFormSchema = z.object({
  code: z
    .string()
    .trim()
    .overwrite(latinDigits)
    .regex(/^\d{6}$/, 'sync.notACode'),
});
