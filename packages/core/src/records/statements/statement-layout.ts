import { z } from 'zod';

import * as field from '../fields';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const STATEMENT_FIELDS = [
  'date',
  'description',
  'moneyIn',
  'moneyOut',
  'amount',
  'direction',
  'balance',
] as const;
export type StatementField = (typeof STATEMENT_FIELDS)[number];

const statementMappingSchema = z.object({
  /** Positions from 0. A field that the file lacks is left out. */
  columns: z.partialRecord(z.enum(STATEMENT_FIELDS), z.int().min(0)),
  /** Null while a date such as 02/12/26 could as well be read another way. */
  dateOrder: z.enum(DATE_ORDERS).nullable(),
  /** The file calls money in a debit, or writes it with a minus. */
  reversed: z.boolean(),
});

export type StatementMapping = z.infer<typeof statementMappingSchema>;

/** How an account's last statement was read. It is used again for a file with the same headings. */
export const statementLayoutSchema = z.object({
  accountId: field.id,
  headings: field.longText,
  mapping: statementMappingSchema,
});
