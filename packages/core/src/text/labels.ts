/**
 * How core gets words from its caller. A folder lists the keys it needs as `Key`, so the type
 * checker proves that the translations have them all.
 */
export type Labels<Key extends string> = (
  key: Key,
  values?: Record<string, string | number>,
) => string;
