import { BANKING_RECORDS } from './banking';
import { BUSINESS_RECORDS } from './business';
import { DOCUMENT_RECORDS } from './documents';
import { PARTY_RECORDS } from './parties';
import { PAYROLL_RECORDS } from './payroll';
import { STATEMENT_RECORDS } from './statements';
import { STOCK_RECORDS } from './stock';
import { SYNC_RECORDS } from './sync';

import type { RecordRules } from './rules';
import type { z } from 'zod';

/** Rises whenever an older app could misread, or would drop, something in a newer record. */
export const RECORD_FORMAT = 1;

const ALL_RECORDS = {
  ...BANKING_RECORDS,
  ...BUSINESS_RECORDS,
  ...DOCUMENT_RECORDS,
  ...PARTY_RECORDS,
  ...PAYROLL_RECORDS,
  ...STATEMENT_RECORDS,
  ...STOCK_RECORDS,
  ...SYNC_RECORDS,
};

/** A kind of record, which sync calls a table. */
export type Table = keyof typeof ALL_RECORDS;

type DataByTable = { [T in Table]: z.output<(typeof ALL_RECORDS)[T]['schema']> };
type InputByTable = { [T in Table]: z.input<(typeof ALL_RECORDS)[T]['schema']> };

export type DataOf<T extends Table> = DataByTable[T];

/** A record's data as it is handed in, where fields that have defaults may be left out. */
export type InputOf<T extends Table> = InputByTable[T];

export const RECORD_RULES: { [T in Table]: RecordRules<DataOf<T>> } = ALL_RECORDS;

export function isTable(name: unknown): name is Table {
  return typeof name === 'string' && Object.hasOwn(RECORD_RULES, name);
}
