import { sql } from 'kysely';
import { z } from 'zod';

import { type Books, inTransaction } from '../books';
import { getBusiness, updateBusiness } from '../business';
import { financialYearOf, financialYearPeriod, today } from '../dates';
import { Problem } from '../problems';
import {
  DOCUMENT_KINDS,
  type DocumentKind,
  expandPrefix,
  sequenceText,
  seriesSchema,
} from '../records';
import { latinDigits } from '../text';
import { highestSequence, proposeNumber, seriesOf } from './numbering';

/** How one kind is numbered in the current financial year. */
export interface Numbering {
  kind: DocumentKind;
  year: number;
  /** As the owner typed it, `{FY}` included. */
  prefix: string;
  width: number;
  next: number;
}

export function nextNumberText({ prefix, year, width, next }: Numbering): string {
  return sequenceText({ prefix: expandPrefix(prefix, year), width, sequence: next });
}

export async function listNumbering(books: Books): Promise<Numbering[]> {
  const business = await getBusiness(books);
  const day = today(books.clock);
  const year = financialYearOf(day);
  const rows: Numbering[] = [];
  for (const kind of DOCUMENT_KINDS) {
    const { prefix, width } = seriesOf(business, kind, year);
    const { sequence } = await proposeNumber(books, kind, day);
    rows.push({ kind, year, prefix, width, next: sequence });
  }
  return rows;
}

const numberingFields = z.object({
  prefix: z.string().toUpperCase().pipe(seriesSchema.shape.prefix),
  /** Zeros in front set how wide every number is: `0042`. */
  next: z
    .string()
    .trim()
    .overwrite(latinDigits)
    .regex(/^(?!0+$)\d{1,5}$/, 'documents.notASequence'),
});

type NumberingFormValues = z.input<typeof numberingFields>;

export function numberingFormValues({ prefix, width, next }: Numbering): NumberingFormValues {
  return { prefix, next: String(next).padStart(width, '0') };
}

export function numberingFormSchema(current: Numbering): z.ZodType<Numbering, NumberingFormValues> {
  return numberingFields.transform(({ prefix, next }) => ({
    ...current,
    prefix,
    next: Number(next),
    width: next.startsWith('0') ? next.length : Math.min(current.width, next.length),
  }));
}

/** `A` and `A1` clash too, since both can make the number `A11`. */
function clash(a: string, b: string): boolean {
  const [shorter = '', longer = ''] = [a.toUpperCase(), b.toUpperCase()].sort();
  return longer.startsWith(shorter) && /^\d*$/.test(longer.slice(shorter.length));
}

/** No two documents of a year may share a number, so no two kinds may ever share a prefix in it. */
async function guardPrefix(books: Books, wanted: Numbering, all: Numbering[]): Promise<void> {
  const { kind, year } = wanted;
  const prefix = expandPrefix(wanted.prefix, year);
  const isSet = all.some(
    (other) => other.kind !== kind && clash(prefix, expandPrefix(other.prefix, year)),
  );
  const used = await books.db
    .selectFrom('documents')
    .select('id')
    .where('kind', '<>', kind)
    .where('date', '>=', financialYearPeriod(year).from)
    .where(sql<boolean>`upper(number) glob ${`${prefix.toUpperCase()}[0-9]*`}`)
    .limit(1)
    .executeTakeFirst();
  if (isSet || used) throw new Problem('documents.prefixTaken', { prefix });
}

export function saveNumbering(books: Books, wanted: Numbering): Promise<void> {
  const { kind, year, prefix, width, next } = wanted;
  return inTransaction(books, async (books) => {
    await guardPrefix(books, wanted, await listNumbering(books));
    const highest = await highestSequence(books, kind, year);
    if (next <= highest) throw new Problem('documents.numberUsed', { highest: String(highest) });

    const { series } = await getBusiness(books);
    const chosen = { prefix, width, start: next, startYear: year };
    await updateBusiness(books, { series: { ...series, [kind]: chosen } });
  });
}
