import { sql } from 'kysely';

import { type ReturnScope, underGstin } from '../gst/figures';

import type { Books } from '../../books';
import type { DocumentKind } from '../../records';

/** In SQL over `documents`: false for one that the server refused and the owner then threw away. */
export const HOLDS_ITS_NUMBER = sql<boolean>`(confirmed or state <> 'deleted' or source in (select source from outbox))`;

/** Numbers of one kind of document that follow each other without a break. */
export interface NumberRun {
  kind: DocumentKind;
  first: number;
  last: number;
  from: string;
  to: string;
  /** A deleted bill counts as cancelled, since its number stays used. */
  cancelled: number;
}

export function runLength({ first, last }: NumberRun): number {
  return last - first + 1;
}

function prefixOf(number: string): string {
  return number.replace(/\d+$/, '');
}

export async function numberRuns(
  books: Books,
  kind: DocumentKind,
  period: ReturnScope,
): Promise<NumberRun[]> {
  const documents = await books.db
    .selectFrom('documents')
    .select(['sequence', 'number', 'state'])
    .where('kind', '=', kind)
    .where((eb) => eb.between('date', period.from, period.to))
    .where('sequence', 'is not', null)
    .where(underGstin(period))
    .where(HOLDS_ITS_NUMBER)
    .$narrowType<{ sequence: number }>()
    .orderBy('sequence')
    .execute();

  const runs: NumberRun[] = [];
  for (const { sequence, number, state } of documents) {
    const cancelled = state === 'issued' ? 0 : 1;
    const run = runs[runs.length - 1];
    if (run?.last === sequence - 1 && prefixOf(run.to) === prefixOf(number)) {
      run.last = sequence;
      run.to = number;
      run.cancelled += cancelled;
    } else {
      runs.push({ kind, first: sequence, last: sequence, from: number, to: number, cancelled });
    }
  }
  return runs;
}
