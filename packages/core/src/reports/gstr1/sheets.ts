import { decimal, returnQuantity } from './json';
import { runLength } from './number-runs';
import { billsUnder, type Gstr1, type ListedBill, type NilRow, writeInParts } from './return';
import { dateLabel, placeLabel, unitLabel } from './template-labels';
import { type Paise, sumOf } from '../../money';
import { taxOf } from '../../records';

import type { Worksheet } from '../../workbooks';
import type { RateFigures } from '../gst/purchases';
import type { HsnRow } from '../gst/supplies';
import type { Cell } from '../table';

// The workbook of GSTN's Returns Offline Tool, after its template V2.1. Row 1 is a title, row 2
// names the totals, row 3 holds them and row 4 has the column titles.

const ROWS_THE_TOOL_TAKES = 19_000;

interface Field<Row> {
  title: string;
  cell: (row: Row) => Cell;
  total?: { title: string; of: (rows: Row[]) => number };
}

/** A bill has one row for each of its rates. */
type BillRow = RateFigures & { placeOfSupply: string; bill: ListedBill };

function fixed(title: string, value: Cell = null): Field<unknown> {
  return { title, cell: () => value };
}

function amount<Row>(title: string, totalTitle: string, paise: (row: Row) => Paise): Field<Row> {
  return {
    title,
    cell: (row) => decimal(paise(row)),
    total: { title: totalTitle, of: (rows) => decimal(sumOf(rows, paise)) },
  };
}

function tally<Row>(title: string, totalTitle: string, cell: (row: Row) => number): Field<Row> {
  return { title, cell, total: { title: totalTitle, of: (rows) => sumOf(rows, cell) } };
}

function distinct<Row>(title: string, totalTitle: string, cell: (row: Row) => string): Field<Row> {
  return { title, cell, total: { title: totalTitle, of: (rows) => new Set(rows.map(cell)).size } };
}

/** Each row repeats its bill's value, and the total counts it once. */
function billValue(title: string): Field<BillRow> {
  const billsOf = (rows: BillRow[]): ListedBill[] => [...new Set(rows.map((row) => row.bill))];
  return {
    title,
    cell: ({ bill }) => decimal(bill.grandTotal),
    total: {
      title: `Total ${title}`,
      of: (rows) => decimal(sumOf(billsOf(rows), (bill) => bill.grandTotal)),
    },
  };
}

const PLACE: Field<{ placeOfSupply: string }> = {
  title: 'Place Of Supply',
  cell: (row) => placeLabel(row.placeOfSupply),
};
const REVERSE_CHARGE = fixed('Reverse Charge', 'N');
const PART_RATE = fixed('Applicable % of Tax Rate');
const E_COMMERCE = fixed('E-Commerce GSTIN');
const RATE: Field<RateFigures> = { title: 'Rate', cell: (row) => decimal(row.gstRate) };
const TAXABLE = amount<RateFigures>('Taxable Value', 'Total Taxable Value', (row) => row.taxable);
const CESS = amount<unknown>('Cess Amount', 'Total Cess', () => 0);

const RECIPIENT: Field<BillRow>[] = [
  distinct('GSTIN/UIN of Recipient', 'No. of Recipients', ({ bill }) => bill.partyGstin),
  { title: 'Receiver Name', cell: ({ bill }) => bill.partyName },
];

const INVOICE: Field<BillRow>[] = [
  distinct('Invoice Number', 'No. of Invoices', ({ bill }) => bill.number),
  { title: 'Invoice date', cell: ({ bill }) => dateLabel(bill.date) },
  billValue('Invoice Value'),
  PLACE,
];

const NOTE: Field<BillRow>[] = [
  distinct('Note Number', 'No. of Notes', ({ bill }) => bill.number),
  { title: 'Note Date', cell: ({ bill }) => dateLabel(bill.date) },
  fixed('Note Type', 'C'),
  PLACE,
];

const NOTE_FIGURES: Field<BillRow>[] = [billValue('Note Value'), PART_RATE, RATE, TAXABLE, CESS];

const NIL: Field<NilRow>[] = [
  {
    title: 'Description',
    cell: ({ interState, registered }) =>
      `${interState ? 'Inter' : 'Intra'}-State supplies to ${registered ? '' : 'un'}registered persons`,
  },
  amount('Nil Rated Supplies', 'Total Nil Rated Supplies', (row) => row.nilRated),
  amount(
    'Exempted(other than nil rated/non GST supply)',
    'Total Exempted Supplies',
    (row) => row.exempt,
  ),
  amount('Non-GST Supplies', 'Total Non-GST Supplies', (row) => row.nonGst),
];

const HSN: Field<HsnRow>[] = [
  distinct('HSN', 'No. of HSN', (row) => row.hsn),
  fixed('Description'),
  { title: 'UQC', cell: (row) => unitLabel(row.unitCode) },
  { title: 'Total Quantity', cell: returnQuantity },
  amount('Total Value', 'Total Value', (row) => row.taxable + taxOf(row)),
  RATE,
  TAXABLE,
  amount('Integrated Tax Amount', 'Total Integrated Tax', (row) => row.igst),
  amount('Central Tax Amount', 'Total Central Tax', (row) => row.cgst),
  amount('State/UT Tax Amount', 'Total State/UT Tax', (row) => row.sgst),
  CESS,
];

function sheet<Row>(
  name: string,
  title: string,
  rows: Row[],
  fields: Field<NoInfer<Row>>[],
): Worksheet {
  return {
    name,
    widths: fields.map(
      (field) => Math.max(field.title.length, field.total?.title.length ?? 0, 16) + 2,
    ),
    rows: [
      [title],
      fields.map((field) => field.total?.title ?? null),
      fields.map((field) => field.total?.of(rows) ?? null),
      fields.map((field) => field.title),
      ...rows.map((row) => fields.map((field) => field.cell(row))),
    ],
  };
}

function sheetsOf(gstr1: Gstr1): Worksheet[] {
  const rowsOf = (section: ListedBill['section']): BillRow[] =>
    billsUnder(gstr1, section).flatMap((bill) =>
      bill.rates.map((rate) => ({ ...rate, placeOfSupply: bill.placeOfSupply, bill })),
    );

  return [
    sheet('b2b,sez,de', 'Summary For B2B, SEZ, DE (4A, 4B, 6B, 6C)', rowsOf('b2b'), [
      ...RECIPIENT,
      ...INVOICE,
      REVERSE_CHARGE,
      PART_RATE,
      fixed('Invoice Type', 'Regular B2B'),
      E_COMMERCE,
      RATE,
      TAXABLE,
      CESS,
    ]),
    sheet('b2cl', 'Summary For B2CL(5)', rowsOf('b2cl'), [
      ...INVOICE,
      PART_RATE,
      RATE,
      TAXABLE,
      CESS,
      E_COMMERCE,
    ]),
    sheet('b2cs', 'Summary For B2CS(7)', gstr1.b2cs, [
      fixed('Type', 'OE'),
      PLACE,
      PART_RATE,
      RATE,
      TAXABLE,
      CESS,
      E_COMMERCE,
    ]),
    sheet('cdnr', 'Summary For CDNR(9B)', rowsOf('cdnr'), [
      ...RECIPIENT,
      ...NOTE,
      REVERSE_CHARGE,
      fixed('Note Supply Type', 'Regular B2B'),
      ...NOTE_FIGURES,
    ]),
    sheet('cdnur', 'Summary For CDNUR(9B)', rowsOf('cdnur'), [
      fixed('UR Type', 'B2CL'),
      ...NOTE,
      ...NOTE_FIGURES,
    ]),
    sheet(
      'exemp',
      'Summary For Nil rated, exempted and non GST outward supplies (8)',
      gstr1.nil,
      NIL,
    ),
    sheet('hsn(b2b)', 'Summary For HSN(12)', gstr1.hsnB2b, HSN),
    sheet('hsn(b2c)', 'Summary For HSN(12)', gstr1.hsnB2c, HSN),
    sheet('docs', 'Summary of documents issued during the tax period (13)', gstr1.issued, [
      { title: 'Nature of Document', cell: (run) => run.label },
      { title: 'Sr. No. From', cell: (run) => run.from },
      { title: 'Sr. No. To', cell: (run) => run.to },
      tally('Total Number', 'Total Number', runLength),
      tally('Cancelled', 'Total Cancelled', (run) => run.cancelled),
    ]),
  ];
}

/** The sheets of each workbook to import. */
export function gstr1Workbooks(gstr1: Gstr1): Worksheet[][] {
  const fits = (sheets: Worksheet[]): boolean =>
    sumOf(sheets, ({ rows }) => rows.length) <= ROWS_THE_TOOL_TAKES;
  return writeInParts(gstr1, sheetsOf, fits);
}
