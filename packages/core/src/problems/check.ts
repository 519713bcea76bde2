import { Problem } from './problem';

import type { z } from 'zod';

export function isProblemCode(text: string): text is Problem['code'] {
  return /^[a-zA-Z]+\.[a-zA-Z0-9]+$/.test(text);
}

/** Parses a value, or throws its first fault as a Problem. A rule's message is its problem code. */
export function checked<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const message = result.error.issues[0]?.message ?? '';
  const field = result.error.issues[0]?.path.join('.') ?? '';
  const code = isProblemCode(message) ? message : 'common.invalid';
  throw new Problem(code, { field }, { cause: result.error });
}
