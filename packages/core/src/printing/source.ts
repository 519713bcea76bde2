import {
  type Books,
  dueOn,
  findRecord,
  getRecord,
  readMedia,
  readVersions,
  type Saved,
} from '../books';
import { getBusiness } from '../business';
import { knownAs } from '../documents';
import { type Paise, sumOf } from '../money';
import { wentOutProvisional } from '../sync';
import { getPrintSetup } from './setup';

import type { Document, PrintSetup } from '../records';

/** What a bill takes from the business as it is today, so that money goes to today's account. */
export interface Stationery extends PrintSetup {
  /** Data URIs. */
  logo: string | null;
  signature: string | null;
  upiId: string;
  bankDetails: string;
}

/** All that the books know about a document that is to be printed. */
export interface PrintSource {
  document: Saved<Document>;
  stationery: Stationery;
  /** Null when this device cannot know. */
  due: Paise | null;
  /** What returns have taken off the bill. */
  returned: Paise;
  /** The provisional number, when the buyer holds a copy that shows it. */
  firstIssuedAs: string | null;
  /** Where the party can be reached today, which may not be the number on the bill. */
  partyPhone: string;
}

export async function readStationery(books: Books): Promise<Stationery> {
  const { logoKey, signatureKey, upiId, bankDetails } = await getBusiness(books);
  return {
    ...(await getPrintSetup(books)),
    logo: await readMedia(books, logoKey),
    signature: await readMedia(books, signatureKey),
    upiId,
    bankDetails,
  };
}

async function readReturned({ db }: Books, id: string): Promise<Paise> {
  const returns = await db
    .selectFrom('settlements')
    .innerJoin('documents', 'documents.source', 'settlements.source')
    .select('settlements.amount')
    .where('settlements.debtId', '=', id)
    .where('documents.id', '!=', id)
    .execute();
  return sumOf(returns, ({ amount }) => amount);
}

/** A return made offline holds its bill's provisional number, and must print the confirmed one. */
async function readDocument(books: Books, id: string): Promise<Saved<Document>> {
  const document = await getRecord(books, 'document', id);
  const { original } = document;
  if (!original?.id) return document;

  const bill = await findRecord(books, 'document', original.id);
  if (!bill) return document;
  return { ...document, original: { ...original, number: knownAs(bill).number } };
}

/** How long a bill is taken to be still at the counter, and not yet paid anywhere else. */
const AT_THE_COUNTER = 30 * 60_000;

/** A biller is sent no payments, so their later copy must not ask for money that may have come. */
async function readDue(books: Books, id: string): Promise<Paise | null> {
  const due = await dueOn(books, id);
  if (due === 0 || books.user.role === 'owner') return due;

  const savedAt = (await readVersions(books, [id])).get(id)?.updatedAt ?? 0;
  return books.clock.now() - savedAt < AT_THE_COUNTER ? due : null;
}

export async function readPrintSource(books: Books, id: string): Promise<PrintSource> {
  const document = await readDocument(books, id);

  const party = document.party && (await findRecord(books, 'party', document.party.id));
  const { number } = document;
  const wasRenumbered = number?.confirmed && (await wentOutProvisional(books, id));

  return {
    document,
    stationery: await readStationery(books),
    due: await readDue(books, id),
    returned: await readReturned(books, id),
    firstIssuedAs: wasRenumbered ? number.provisional : null,
    partyPhone: party?.phone ?? '',
  };
}
