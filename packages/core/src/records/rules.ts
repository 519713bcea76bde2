import type { Posting } from './posting';
import type { Day } from '../dates';
import type { z } from 'zod';

/** What the write path knows about one kind of record. */
export interface RecordRules<Data, Input = unknown> {
  schema: z.ZodType<Data, Input>;
  /** The day it belongs to in the books. Every record that posts has one. */
  dateOf?: (data: Data) => Day;
  post?: (data: Data, id: string) => Posting;
  /** Others refer to it, so it can be archived but never deleted. */
  permanent?: true;
}

export function recordRules<Data, Input>(
  rules: RecordRules<Data, Input>,
): RecordRules<Data, Input> {
  return rules;
}

export function ownDate(data: { date: Day }): Day {
  return data.date;
}
