import type { Day, Month } from '../../dates';
import type { Paise, Quantity } from '../../money';
import type { DocumentKind, DocumentLine, DocumentRules } from '../../records';

export interface DocumentLineTables {
  /** The lines of documents that post. A return's figures are positive. */
  documentLines: Pick<
    DocumentLine,
    | 'key'
    | 'itemId'
    | 'name'
    | 'hsn'
    | 'unit'
    | 'qty'
    | 'gstRate'
    | 'treatment'
    | 'taxable'
    | 'cgst'
    | 'sgst'
    | 'igst'
  > & {
    source: number;
    kind: DocumentKind;
    date: Day;
    baseQty: Quantity;
    /** What it adds to sales or purchases. */
    value: Paise;
  };
  /** Lines summed by month and item, net of returns. Lines of no item share a blank id. */
  tradeMonths: {
    trade: DocumentRules['trade'];
    month: Month;
    itemId: string;
    lines: number;
    qty: Quantity;
    value: Paise;
  };
}
