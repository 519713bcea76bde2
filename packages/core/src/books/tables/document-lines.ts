import type { Day } from '../../dates';
import type { Paise, Quantity } from '../../money';
import type { DocumentKind, DocumentLine } from '../../records';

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
}
