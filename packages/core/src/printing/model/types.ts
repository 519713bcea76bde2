import type { StateKey, UnitKey } from '../../gst';
import type { DocumentKind, MoneyPart, Template } from '../../records';
import type { Labels } from '../../text';

type PaperWord =
  | 'bill'
  | 'draft'
  | 'cancelled'
  | 'notTaxInvoice'
  | 'number'
  | 'firstIssuedAs'
  | 'dueDate'
  | 'originalBill'
  | 'supplierBill'
  | 'placeOfSupply'
  | 'vehicle'
  | 'ewayBill'
  | 'customer'
  | 'supplier'
  | 'deliverTo'
  | 'item'
  | 'quantity'
  | 'rate'
  | 'discount'
  | 'batch'
  | 'expiry'
  | 'taxable'
  | 'subtotal'
  | 'roundOff'
  | 'paid'
  | 'refunded'
  | 'returned'
  | 'due'
  | 'tendered'
  | 'change'
  | 'inWords'
  | 'bankDetails'
  | 'terms'
  | 'scanToPay'
  | 'forShop'
  | 'signatory'
  | 'page';

/** Words in the language of printed bills, which need not be the screen's. */
export type PaperLabels = Labels<
  | `printing.paper.${PaperWord}`
  | `printing.message.${'total' | 'due' | 'upi'}`
  | `common.kinds.${DocumentKind}`
  | `common.modes.${MoneyPart['mode']}`
  | `common.${'amount' | 'date' | 'note' | 'phone' | 'total'}`
  | StateKey
  | UnitKey
>;

export interface Fact {
  label: string;
  value: string;
}

export interface Address {
  heading: string;
  name: string;
  lines: string[];
}

export interface Heading {
  title: string;
  /** The title in the bill's own language, where the law fixes an English one. Else blank. */
  localTitle: string;
  /** Such as a composition dealer's prescribed words. May be blank. */
  declaration: string;
  /** Draft or Cancelled. Blank on a bill that stands. */
  stamp: string;
  /** The marking of each copy that the law asks for. With none, there is one blank marking. */
  copies: [string, ...string[]];
}

export interface PrintLine {
  serial: string;
  name: string;
  /** Note, batch, expiry and MRP. May be blank. */
  details: string;
  hsn: string;
  quantity: string;
  rate: string;
  discount: string;
  taxable: string;
  gstRate: string;
  amount: string;
  /** For narrow paper, in place of columns: `HSN 8539, GST 18%`. May be blank. */
  taxNote: string;
  /** For narrow paper too: `2 pcs x 100.00 - 10% + GST`. */
  working: string;
}

export interface LineColumn {
  key: keyof PrintLine;
  heading: string;
}

export interface TaxTable {
  headings: string[];
  rows: string[][];
}

export interface Totals {
  /** What adds up to the total. */
  sums: Fact[];
  total: Fact;
  /** What was paid and what is left. */
  settlement: Fact[];
  inWords: Fact;
}

/** A document as finished text. HTML, native views and thermal paper all draw this. */
export interface PrintModel extends Heading, Totals {
  template: Template;
  language: string;
  /** What to call a file of it, before `safeFileName`. */
  name: string;
  /** Its number and date. */
  reference: string;
  shop: { name: string; lines: string[]; logo: string | null };
  addresses: Address[];
  facts: Fact[];
  columns: LineColumn[];
  lines: PrintLine[];
  taxTable: TaxTable | null;
  upi: { link: string; id: string; caption: string } | null;
  /** Bank details, notes and terms. */
  remarks: Fact[];
  signature: { forShop: string; image: string | null; caption: string };
  pageLabel: (page: number, pages: number) => string;
}
