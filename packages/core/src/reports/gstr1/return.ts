import { sql } from 'kysely';

import { type NumberRun, numberRuns } from './number-runs';
import { getBusiness } from '../../business';
import { type Paise, sumOf } from '../../money';
import {
  groupsOf,
  mergeFigures,
  type ReturnScope,
  SHOP_GSTIN,
  taxSums,
  UNDER_GST,
} from '../gst/figures';
import { classedSales, type HsnRow, hsnRows, suppliesIn, type Supply } from '../gst/supplies';

import type { Books } from '../../books';
import type { Day, Period } from '../../dates';
import type { Treatment } from '../../gst';
import type { DocumentKind } from '../../records';
import type { RateFigures } from '../gst/purchases';

/** An invoice or credit note that the return lists by itself. A note's figures are positive. */
export interface ListedBill {
  section: 'b2b' | 'b2cl' | 'cdnr' | 'cdnur';
  number: string;
  date: Day;
  partyName: string;
  partyGstin: string;
  placeOfSupply: string;
  tax: Supply['tax'];
  grandTotal: Paise;
  /** Its taxed lines, summed by rate. */
  rates: RateFigures[];
}

export interface NilRow extends Record<Exclude<Treatment, 'taxable'>, Paise> {
  interState: boolean;
  registered: boolean;
}

/** The rows of table 13 that a shop's documents go under. */
const DOCUMENT_NATURES: { code: number; label: string; kinds: DocumentKind[] }[] = [
  { code: 1, label: 'Invoices for outward supply', kinds: ['invoice', 'cashSale'] },
  { code: 5, label: 'Credit Note', kinds: ['creditNote'] },
  {
    code: 12,
    label: 'Delivery Challan in case other than by way of supply (excluding at S no. 9 to 11)',
    kinds: ['challan'],
  },
];

export type IssuedRun = NumberRun & { code: number; label: string };

/** GSTR-1 in the books' own units. The JSON and the workbook are two ways of writing it. */
export interface Gstr1 {
  gstin: string;
  period: Period;
  bills: ListedBill[];
  b2cs: Supply[];
  nil: NilRow[];
  hsnB2b: HsnRow[];
  hsnB2c: HsnRow[];
  issued: IssuedRun[];
}

/** A bill that has only untaxed lines is not listed, since table 8 reports those. */
async function listedBills(books: Books, period: ReturnScope): Promise<ListedBill[]> {
  const { rows } = await sql<Omit<ListedBill, 'rates'> & { rates: string }>`
    select iif(sign > 0, saleClass, iif(saleClass = 'b2b', 'cdnr', 'cdnur')) as section,
      number, date, partyName, partyGstin, sales.placeOfSupply, sales.tax, grandTotal, (
        select json_group_array(json_object(
          'gstRate', gstRate, 'taxable', taxable, 'igst', igst, 'cgst', cgst, 'sgst', sgst
        )) from (
          select gstRate, ${taxSums(sql`1`)} from documentLines as lines
          where source = sales.source and gstRate > 0 group by gstRate order by gstRate desc
        )
      ) as rates
    from (${classedSales(period)}) as sales cross join documents using (source)
    where saleClass <> 'b2cs' order by date, sequence`.execute(books.db);

  return rows
    .map((row): ListedBill => ({ ...row, rates: JSON.parse(row.rates) }))
    .filter((bill) => bill.rates.length > 0);
}

function isB2b(supply: Supply): boolean {
  return supply.saleClass === 'b2b';
}

function nilRows(supplies: Supply[]): NilRow[] {
  const rows = groupsOf(supplies, (supply) => `${supply.tax} ${isB2b(supply)}`).map((group) => {
    const valueOf = (treatment: Treatment): Paise =>
      sumOf(group, (supply) => (supply.treatment === treatment ? supply.taxable : 0));
    return {
      interState: group[0].tax === 'interState',
      registered: isB2b(group[0]),
      nilRated: valueOf('nilRated'),
      exempt: valueOf('exempt'),
      nonGst: valueOf('nonGst'),
    };
  });
  return rows.filter((row) => row.nilRated !== 0 || row.exempt !== 0 || row.nonGst !== 0);
}

async function issuedRuns(books: Books, period: ReturnScope): Promise<IssuedRun[]> {
  const issued: IssuedRun[][] = [];
  for (const { code, label, kinds } of DOCUMENT_NATURES) {
    for (const kind of kinds) {
      const runs = await numberRuns(books, kind, period);
      issued.push(runs.map((run) => ({ ...run, code, label })));
    }
  }
  return issued.flat();
}

/** The return as the books stand, whether or not it is fit to file. */
export async function readGstr1(books: Books, period: ReturnScope): Promise<Gstr1> {
  const supplies = await suppliesIn(books, period);
  const small = supplies.filter(
    (supply) => supply.saleClass === 'b2cs' && supply.treatment === 'taxable',
  );
  // The portal refuses a blank code, and the consumers' HSN table may be incomplete.
  const coded = supplies.filter((supply) => supply.hsn !== '');
  return {
    gstin: (await getBusiness(books)).gstin,
    period,
    bills: await listedBills(books, period),
    b2cs: mergeFigures(
      small,
      (supply) => `${supply.tax} ${supply.placeOfSupply} ${supply.gstRate}`,
    ),
    nil: nilRows(supplies),
    hsnB2b: hsnRows(coded.filter(isB2b)),
    hsnB2c: hsnRows(coded.filter((supply) => !isB2b(supply))),
    issued: await issuedRuns(books, period),
  };
}

/** One return for each GSTIN that the shop issued documents under, which may not be today's. */
export async function readGstr1ByGstin(books: Books, period: Period): Promise<Gstr1[]> {
  const kinds = DOCUMENT_NATURES.flatMap((nature) => nature.kinds);
  const { rows } = await sql<{ gstin: string }>`
    select distinct ${SHOP_GSTIN} as gstin from documents
    where kind in (${sql.join(kinds)}) and date between ${period.from} and ${period.to}
      and state <> 'draft' and ${UNDER_GST}`.execute(books.db);

  const returns: Gstr1[] = [];
  for (const { gstin } of rows) {
    const gstr1 = await readGstr1(books, rows.length > 1 ? { ...period, gstin } : period);
    returns.push({ ...gstr1, gstin });
  }
  return returns;
}

export function billsUnder(gstr1: Gstr1, section: ListedBill['section']): ListedBill[] {
  return gstr1.bills.filter((bill) => bill.section === section);
}

/**
 * Writes a return in as many parts as it takes for each to fit. A later upload replaces a summary
 * table whole, so the summaries all go in the first part and only the bills are shared out.
 */
export function writeInParts<Part>(
  gstr1: Gstr1,
  write: (part: Gstr1) => Part,
  fits: (part: Part) => boolean,
): Part[] {
  const whole = write(gstr1);
  if (fits(whole) || gstr1.bills.length < 2) return [whole];

  const half = Math.floor(gstr1.bills.length / 2);
  const noSummaries = { b2cs: [], nil: [], hsnB2b: [], hsnB2c: [], issued: [] };
  return [
    ...writeInParts({ ...gstr1, bills: gstr1.bills.slice(0, half) }, write, fits),
    ...writeInParts({ ...gstr1, ...noSummaries, bills: gstr1.bills.slice(half) }, write, fits),
  ];
}
