import { type Books, runSql } from '../books';
import { getBusiness } from '../business';
import { type Day, financialYearOf } from '../dates';
import {
  type Business,
  DOCUMENT_RULES,
  type DocumentKind,
  type DocumentNumber,
  expandPrefix,
  sequenceText,
  type Series,
} from '../records';

/** A kind's series as it stands in one financial year. */
export function seriesOf(business: Business, kind: DocumentKind, year: number): Series {
  const chosen = business.series[kind];
  return {
    prefix: chosen?.prefix ?? DOCUMENT_RULES[kind].defaultPrefix,
    width: chosen?.width ?? 4,
    start: chosen?.startYear === year ? chosen.start : 1,
    startYear: year,
  };
}

export async function highestSequence(
  books: Books,
  kind: DocumentKind,
  year: number,
): Promise<number> {
  const [known] = await runSql<{ highest: number }>(
    books.db,
    'select highest from sequences where kind = ? and year = ?',
    [kind, year],
  );
  return known?.highest ?? 0;
}

/** One more than the highest sequence that this device knows or has ever proposed. */
export async function proposeNumber(
  books: Books,
  kind: DocumentKind,
  date: Day,
): Promise<DocumentNumber> {
  const year = financialYearOf(date);
  const series = seriesOf(await getBusiness(books), kind, year);
  const proposal = {
    prefix: expandPrefix(series.prefix, year),
    width: series.width,
    start: series.start,
    sequence: Math.max(series.start, (await highestSequence(books, kind, year)) + 1),
  };
  return {
    confirmed: false,
    provisional: `${sequenceText(proposal)}-${books.device.suffix}`,
    ...proposal,
  };
}
