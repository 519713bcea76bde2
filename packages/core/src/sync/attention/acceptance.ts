import { type Books, findRecord } from '../../books';
import { idFromCause } from '../../records';
import { summariesOf } from '../summary';

import type { Concern } from './concern';

// What one device would have refused, two offline devices can both do. Both records stand until
// the owner cancels one, or accepts them.

interface Double extends Pick<Concern, 'kind' | 'excess'> {
  subjectId: string;
  otherIds: string[];
}

/** Its id follows from the records involved, so a further one raises the matter afresh. */
export async function unlessAccepted(books: Books, double: Double): Promise<Concern[]> {
  const { subjectId, otherIds, ...details } = double;
  const id = idFromCause(subjectId, details.kind, ...otherIds);
  if (await findRecord(books, 'acceptance', id)) return [];

  const [subject] = await summariesOf(books, [subjectId]);
  if (!subject) return [];
  const others = await summariesOf(books, otherIds);
  return [{ ...details, id, subject, others, choices: ['accept'] }];
}
