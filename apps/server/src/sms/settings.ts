import { z } from 'zod';

function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message would quote the text, which holds a password.
    context.addIssue('Not valid JSON');
    return z.NEVER;
  }
}

const json = z.string().transform(parseJson);

function namesPhoneAndCode(fields: unknown): boolean {
  const text = JSON.stringify(fields);
  return text.includes('{phone}') && text.includes('{code}');
}

export const smsSettingsSchema = z.object({
  SMS_URL: z.url({ protocol: /^https?$/ }),
  SMS_METHOD: z.enum(['GET', 'POST']).default('POST'),
  SMS_ENCODING: z.enum(['form', 'json', 'query']).default('form'),
  SMS_HEADERS: json.pipe(z.record(z.string(), z.string())).default({}),
  SMS_FIELDS: json
    .pipe(z.record(z.string(), z.json()))
    .refine(namesPhoneAndCode, 'Must use both {phone} and {code}'),
  SMS_ACCEPTED_STATUS: z.coerce.number().int().min(200).max(299).optional(),
  SMS_ACCEPTED_TEXT: z.string().default(''),
});

export type SmsSettings = z.infer<typeof smsSettingsSchema>;
