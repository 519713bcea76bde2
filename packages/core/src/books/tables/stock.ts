import type { Flag } from './records';
import type { Day, Month } from '../../dates';
import type { Paise, Quantity } from '../../money';
import type { Batch, Item, Lot, LotReturn } from '../../records';

interface Shelf {
  itemId: string;
  godownId: string;
  /** Blank for goods in no batch. */
  batchId: string;
}

/** Moves, and lines net of returns. Lines of no item share a blank id. */
interface ItemMonth {
  itemId: string;
  month: Month;
  qtyIn: Quantity;
  qtyOut: Quantity;
  saleLines: number;
  saleQty: Quantity;
  saleValue: Paise;
  purchaseQty: Quantity;
  purchaseValue: Paise;
}

export interface StockTables {
  items: Pick<Item, 'name' | 'category' | 'hsn' | 'unit' | 'reorderLevel'> & {
    source: number;
    id: string;
    searchKey: string;
    barcodeKey: string;
    stocked: Flag;
    batchTracked: Flag;
    archived: Flag;
  };
  batches: Batch & { source: number; id: string };
  stockMoves: { itemId: string; date: Day; source: number; position: number; qty: Quantity };
  /**
   * An item's totals for each month, and then for each shelf with the month 'all'. They lie side by
   * side so that a sale changes one page for each item. Read them through the two views below.
   */
  itemTotals: Shelf & ItemMonth;
  stockLevels: Shelf & { qty: Quantity };
  itemMonths: ItemMonth;
  /** What the stock was worth at the end of a financial year, until a record changes that. */
  closingStocks: { date: Day; worth: Paise };
  lots: Lot & { source: number; recordId: string; date: Day };
  lotReturns: LotReturn & { source: number; position: number; date: Day };
}
