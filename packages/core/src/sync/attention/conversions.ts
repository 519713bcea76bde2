import { unlessAccepted } from './acceptance';

import type { Concern } from './concern';
import type { Books } from '../../books';

async function doubleConversionOf(books: Books, subjectId: string): Promise<Concern[]> {
  const bills = await books.db
    .selectFrom('conversions')
    .select('toId')
    .where('fromId', '=', subjectId)
    .orderBy('toId')
    .execute();
  const otherIds = bills.map(({ toId }) => toId);
  return unlessAccepted(books, { kind: 'doubleConversion', subjectId, otherIds });
}

export async function listDoubleConversions(books: Books): Promise<Concern[]> {
  const sources = await books.db
    .selectFrom('conversions')
    .select('fromId')
    .groupBy('fromId')
    .having(({ fn }) => fn.countAll(), '>', 1)
    .execute();
  return (await Promise.all(sources.map(({ fromId }) => doubleConversionOf(books, fromId)))).flat();
}
