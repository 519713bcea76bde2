import { runLength } from './number-runs';
import {
  billsUnder,
  type Gstr1,
  type IssuedRun,
  type ListedBill,
  type NilRow,
  writeInParts,
} from './return';
import { shareOf } from '../../money';
import { groupsOf } from '../gst/figures';

import type { Day } from '../../dates';
import type { TaxSplit } from '../../gst';
import type { RateFigures } from '../gst/purchases';
import type { HsnRow, Supply } from '../gst/supplies';

// GSTN's "GSTR-1 save" schema, version 4.1, as its Returns Offline Tool writes it. The portal
// refuses unknown keys, nulls and empty sections.

const TOOL_VERSION = 'GST3.2.4';
const PORTAL_FILE_BYTES = 5_000_000;

/** Paise as rupees, or a rate in hundredths as a percentage. */
export function decimal(hundredths: number): number {
  return hundredths / 100;
}

/** The return allows a quantity two decimals. */
export function returnQuantity(row: HsnRow): number {
  return decimal(shareOf(row.qty, 1, 10));
}

function dateText(day: Day): string {
  return `${day.slice(8)}-${day.slice(5, 7)}-${day.slice(0, 4)}`;
}

/** JSON leaves out a key whose value is undefined. */
function unlessEmpty(rows: object[]): object[] | undefined {
  return rows.length > 0 ? rows : undefined;
}

function taxDetails({ taxable, gstRate, igst, cgst, sgst }: RateFigures, tax: TaxSplit): object {
  const [txval, rt] = [decimal(taxable), decimal(gstRate)];
  if (tax === 'interState') return { txval, rt, iamt: decimal(igst), csamt: 0 };
  return { txval, rt, camt: decimal(cgst), samt: decimal(sgst), csamt: 0 };
}

function items({ rates, tax }: ListedBill): object[] {
  return rates.map((rate) => ({ num: rate.gstRate + 1, itm_det: taxDetails(rate, tax) }));
}

function invoice(bill: ListedBill, details?: object): object {
  return {
    inum: bill.number,
    idt: dateText(bill.date),
    val: decimal(bill.grandTotal),
    itms: items(bill),
    ...details,
  };
}

function creditNote(bill: ListedBill, details: object): object {
  return {
    ntty: 'C',
    nt_num: bill.number,
    nt_dt: dateText(bill.date),
    val: decimal(bill.grandTotal),
    itms: items(bill),
    ...details,
  };
}

function regularSupply(bill: ListedBill): object {
  return { pos: bill.placeOfSupply, rchrg: 'N', inv_typ: 'R' };
}

function smallSales(supply: Supply): object {
  return {
    sply_ty: supply.tax === 'interState' ? 'INTER' : 'INTRA',
    typ: 'OE',
    pos: supply.placeOfSupply,
    ...taxDetails(supply, supply.tax),
  };
}

function nilRow(row: NilRow): object {
  return {
    sply_ty: (row.interState ? 'INTR' : 'INTRA') + (row.registered ? 'B2B' : 'B2C'),
    nil_amt: decimal(row.nilRated),
    expt_amt: decimal(row.exempt),
    ngsup_amt: decimal(row.nonGst),
  };
}

function hsnRow(row: HsnRow, index: number): object {
  return {
    num: index + 1,
    hsn_sc: row.hsn,
    uqc: row.unitCode,
    qty: returnQuantity(row),
    rt: decimal(row.gstRate),
    txval: decimal(row.taxable),
    iamt: decimal(row.igst),
    camt: decimal(row.cgst),
    samt: decimal(row.sgst),
    csamt: 0,
  };
}

function issuedRun(run: IssuedRun, index: number): object {
  return {
    num: index + 1,
    from: run.from,
    to: run.to,
    totnum: runLength(run),
    cancel: run.cancelled,
    net_issue: runLength(run) - run.cancelled,
  };
}

function upload(gstr1: Gstr1): string {
  const { gstin, period, nil, hsnB2b, hsnB2c, issued } = gstr1;
  const b2b = groupsOf(billsUnder(gstr1, 'b2b'), (bill) => bill.partyGstin).map((bills) => ({
    ctin: bills[0].partyGstin,
    inv: bills.map((bill) => invoice(bill, regularSupply(bill))),
  }));
  const b2cl = groupsOf(billsUnder(gstr1, 'b2cl'), (bill) => bill.placeOfSupply).map((bills) => ({
    pos: bills[0].placeOfSupply,
    inv: bills.map((bill) => invoice(bill)),
  }));
  const cdnr = groupsOf(billsUnder(gstr1, 'cdnr'), (note) => note.partyGstin).map((notes) => ({
    ctin: notes[0].partyGstin,
    nt: notes.map((note) => creditNote(note, regularSupply(note))),
  }));
  const cdnur = billsUnder(gstr1, 'cdnur').map((note) =>
    creditNote(note, { typ: 'B2CL', pos: note.placeOfSupply }),
  );
  const hsn = {
    hsn_b2b: unlessEmpty(hsnB2b.map(hsnRow)),
    hsn_b2c: unlessEmpty(hsnB2c.map(hsnRow)),
  };
  const documents = groupsOf(issued, (run) => run.code).map((runs) => ({
    doc_num: runs[0].code,
    docs: runs.map(issuedRun),
  }));

  return JSON.stringify({
    gstin,
    // A quarter goes by its last month.
    fp: period.to.slice(5, 7) + period.to.slice(0, 4),
    version: TOOL_VERSION,
    hash: 'hash',
    b2b: unlessEmpty(b2b),
    b2cl: unlessEmpty(b2cl),
    b2cs: unlessEmpty(gstr1.b2cs.map(smallSales)),
    cdnr: unlessEmpty(cdnr),
    cdnur: unlessEmpty(cdnur),
    nil: unlessEmpty(nil) && { inv: nil.map(nilRow) },
    hsn: unlessEmpty([...hsnB2b, ...hsnB2c]) && hsn,
    doc_issue: unlessEmpty(documents) && { doc_det: documents },
  });
}

/** The files to upload. They hold no names, so they are ASCII and each character is a byte. */
export function gstr1Uploads(gstr1: Gstr1, mostBytes: number = PORTAL_FILE_BYTES): string[] {
  return writeInParts(gstr1, upload, (text) => text.length <= mostBytes);
}
