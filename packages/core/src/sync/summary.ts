import { type Books, readVersions } from '../books';
import {
  dateOf,
  type Document,
  type DocumentKind,
  moneyWith,
  numberText,
  type Table,
  type Version,
} from '../records';

import type { Day } from '../dates';
import type { Paise } from '../money';

/** Enough of any version of any record to show it in a list. */
export interface RecordSummary {
  table: Table;
  id: string;
  /** Set for a document. */
  kind: DocumentKind | null;
  /** Records other than documents are `issued` until deleted. */
  state: Document['state'] | 'deleted';
  /** Blank unless it is an issued document. */
  number: string;
  /** Its own name, or a document's party. Blank if it has none. */
  name: string;
  date: Day | null;
  amount: Paise | null;
  /** What changed hands with a document. */
  moneyTaken: Paise;
  /** The phone number that saved this version. */
  author: string;
}

export function summaryOf(version: Version): RecordSummary {
  const { table, id, author, deleted } = version;
  const summary: RecordSummary = {
    table,
    id,
    author,
    kind: null,
    state: deleted ? 'deleted' : 'issued',
    number: '',
    name: 'name' in version.data ? version.data.name : '',
    date: dateOf(version),
    amount: 'amount' in version.data ? version.data.amount : null,
    moneyTaken: 0,
  };
  if (version.table !== 'document') return summary;

  const document = version.data;
  return {
    ...summary,
    kind: document.kind,
    state: deleted ? 'deleted' : document.state,
    number: numberText(document.number),
    name: document.party?.name ?? '',
    amount: document.grandTotal,
    moneyTaken: moneyWith(document),
  };
}

/** In the order of the ids, without any that are not in the books. */
export async function summariesOf(books: Books, ids: string[]): Promise<RecordSummary[]> {
  const versions = await readVersions(books, ids);
  return ids.flatMap((id) => versions.get(id) ?? []).map(summaryOf);
}
