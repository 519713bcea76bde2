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

import type { Books } from '../books';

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

/** One more than the highest sequence that this device knows or has ever proposed. */
export async function proposeNumber(
  books: Books,
  kind: DocumentKind,
  date: Day,
): Promise<DocumentNumber> {
  const year = financialYearOf(date);
  const series = seriesOf(await getBusiness(books), kind, year);
  const known = await books.db
    .selectFrom('sequences')
    .select('highest')
    .where('kind', '=', kind)
    .where('year', '=', year)
    .executeTakeFirst();

  const proposal = {
    prefix: expandPrefix(series.prefix, year),
    width: series.width,
    start: series.start,
    sequence: Math.max(series.start, (known?.highest ?? 0) + 1),
  };
  return {
    ...proposal,
    confirmed: false,
    provisional: `${sequenceText(proposal)}-${books.device.suffix}`,
  };
}
