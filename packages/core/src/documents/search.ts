import { sql } from 'kysely';

import { type Books, listOf } from '../books';
import { getBusiness } from '../business';
import { financialYearOf, today } from '../dates';
import { DOCUMENT_KINDS, type DocumentKind, expandPrefix } from '../records';
import { latinDigits, searchWords } from '../text';
import { seriesOf } from './numbering';

const LONGEST_SEQUENCE = 8;

/** `INV-0042` and `inv42` are both a run of letters and a run of digits. */
function runsOf(text: string): string[] {
  return (
    latinDigits(text)
      .toLowerCase()
      .match(/\d+|[^\d\s/#-]+/g) ?? []
  );
}

/** A prefix may end in digits, so any tail of a run of digits can be the sequence. */
function sequencesIn(runs: string[]): number[] {
  return runs
    .filter((run) => /^\d+$/.test(run))
    .flatMap((run) =>
      Array.from({ length: LONGEST_SEQUENCE }, (_, at) => Number(run.slice(-at - 1))),
    );
}

/** The ids of the documents with this number: confirmed, provisional or the supplier's. */
export async function idsNumbered(books: Books, search: string): Promise<string[]> {
  const runs = runsOf(search);
  const sequences = listOf(sequencesIn(runs));
  const { rows } = await sql<{ id: string; numbers: string }>`
    select id, lower(number || ' ' || provisionalNumber || ' ' || coalesce(supplierNumber, '')) as numbers
    from documents where source in (
      select source from documents where sequence in ${sequences}
      union all select source from documents where proposedSequence in ${sequences}
      union all select source from documents where supplierNumber = ${search} collate nocase
    )`.execute(books.db);
  return rows.filter((row) => runs.every((run) => row.numbers.includes(run))).map((row) => row.id);
}

export async function partiesNamed(books: Books, search: string): Promise<string[]> {
  const words = searchWords(search);
  if (words.length === 0) return [];
  const parties = await books.db
    .selectFrom('parties')
    .select('id')
    .where((eb) => eb.and(words.map((word) => eb('searchKey', 'like', `%${word}%`))))
    .execute();
  return parties.map((party) => party.id);
}

/** The kinds whose numbers start this way, so that `INV-00` finds invoices while it is typed. */
export async function kindsNumbered(books: Books, search: string): Promise<DocumentKind[]> {
  const business = await getBusiness(books);
  const year = financialYearOf(today(books.clock));
  const typed = runsOf(search).join('').replace(/0+$/, '');
  return DOCUMENT_KINDS.filter((kind) => {
    const prefix = expandPrefix(seriesOf(business, kind, year).prefix, year);
    return typed !== '' && runsOf(prefix).join('').startsWith(typed);
  });
}
