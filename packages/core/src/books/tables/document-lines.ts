import type { Paise, Quantity } from '../../money';
import type { DocumentLine } from '../../records';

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
    baseQty: Quantity;
    /** What it adds to sales or purchases. */
    value: Paise;
  };
}
