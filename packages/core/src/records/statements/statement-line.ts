import { z } from 'zod';

import { LIMITS } from '../../problems';
import * as field from '../fields';

const matchSchema = z.object({
  recordId: field.id,
  date: field.day,
  amount: field.signedPaise,
  /** The record is the bank charges that this match made. */
  isCharges: z.boolean().default(false),
});

/** One row of a bank statement, and what the owner has matched it with. */
export const statementLineSchema = z.object({
  accountId: field.id,
  date: field.day,
  description: field.longText,
  /** Positive for money in. */
  amount: field.signedPaise,
  ignored: z.boolean().default(false),
  /** Each record with what it had posted to the account. If that changes, the line is open again. */
  matches: z.array(matchSchema).max(LIMITS.documentLines, 'common.tooManyLines').default([]),
});

export type StatementLine = z.infer<typeof statementLineSchema>;

export const STATEMENT_LINE_STATES = ['unmatched', 'matched', 'ignored'] as const;
export type StatementLineState = (typeof STATEMENT_LINE_STATES)[number];
