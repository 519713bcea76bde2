import { type Day, formatDay } from '../dates';
import { Problem } from '../problems';
import { DOCUMENT_RULES, type Version } from '../records';
import { listRecords } from './read';

import type { Books } from './books';
import type { LocalChange } from './local-change';

/** The day on which a version counts in a GST return, if it does. */
function taxDay(version: Version | undefined): Day | null {
  if (version?.table === 'expense' && version.data.gst?.claimsCredit) return version.data.date;
  if (version?.table !== 'document') return null;
  const { state, kind, date } = version.data;
  return state === 'issued' && DOCUMENT_RULES[kind].posts ? date : null;
}

/** Refuses a change to anything that a filed return has reported. */
export async function guardFiledPeriods(
  books: Books,
  changes: readonly LocalChange[],
): Promise<void> {
  const days = changes
    .flatMap(({ before, after }) => [taxDay(before), taxDay(after)])
    .filter((day) => day !== null);
  if (days.length === 0) return;

  for (const { from, to } of await listRecords(books, 'filing')) {
    if (days.some((day) => day >= from && day <= to)) {
      throw new Problem('common.periodFiled', { from: formatDay(from), to: formatDay(to) });
    }
  }
}
