/**
 * How core gets words from its caller. A folder lists the keys it needs as `Key`, so the type
 * checker proves that the translations have them all.
 */
export type Labels<Key extends string> = (
  key: Key,
  values?: Record<string, string | number>,
) => string;

/** What an app asks in a dialog before it goes on. */
export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** What follows cannot be undone. */
  danger?: boolean;
}
