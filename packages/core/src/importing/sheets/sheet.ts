import { type Columns, withField } from '../table/headings';

import type { Percent } from '../../money';
import type { Table } from '../table/table';

export type SheetKind = 'items' | 'parties';

export const SHEET_FIELDS = {
  items: [
    'name',
    'salePrice',
    'purchasePrice',
    'mrp',
    'opening',
    'unit',
    'gstRate',
    'barcode',
    'hsn',
    'category',
    'reorderLevel',
    'batch',
    'expiry',
    'batchMrp',
    'batchTracked',
    'godown',
    'openingValue',
    'taxIncluded',
    'purchaseTaxIncluded',
    'cgstRate',
    'altUnit',
    'packSize',
    'pricedPer',
    'kind',
    'apparel',
    'id',
  ],
  parties: [
    'name',
    'phone',
    'balance',
    'toGet',
    'toGive',
    'side',
    'partyType',
    'gstin',
    'state',
    'address',
    'creditLimit',
    'creditDays',
    'composition',
    'id',
  ],
} as const;

export type SheetField = (typeof SHEET_FIELDS)[SheetKind][number];

/** What a sheet can leave unsaid, and is asked rather than guessed. */
export interface Answers {
  /** A row with a name and nothing else may be a heading or a footnote. */
  bareNames: 'add' | 'leaveOut';
  /** A row that agrees with a record only in part, as in its name but not its phone. */
  lookalikes: 'same' | 'different';
  gstRate: Percent;
  taxIncluded: 'yes' | 'no';
  /** Which of an item's two units is the bigger. */
  pack: 'mainUnit' | 'secondUnit';
  negativeStock: 'zero' | 'leaveOut';
  partyType: 'customers' | 'suppliers' | 'byBalance';
  /** How the sheet writes what the shop owes a supplier, where it has no Dr or Cr. */
  supplierBalance: 'plain' | 'minus';
}

export type Question = keyof Answers;

/** A file of items or parties, and how it is to be read. */
export interface Sheet {
  kind: SheetKind;
  table: Table;
  columns: Columns<SheetField>;
  answers: Partial<Answers>;
}

/** Says what a column holds, or with null that it is not used. */
export function withSheetField(sheet: Sheet, column: number, field: SheetField | null): Sheet {
  const columns = withField(sheet.columns, column, field);
  // The value that was found belongs to the quantity that was found with it.
  const replacesQuantity = field === 'opening' && (sheet.columns.opening ?? column) !== column;
  if (replacesQuantity) delete columns.openingValue;
  return { ...sheet, columns };
}
