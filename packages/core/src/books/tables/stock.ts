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
  stockMoves: Shelf & { source: number; position: number; date: Day; qty: Quantity };
  stockLevels: Shelf & { qty: Quantity };
  /** Moves, and lines net of returns, by item and month. Lines of no item share a blank id. */
  itemMonths: {
    itemId: string;
    month: Month;
    qtyIn: Quantity;
    qtyOut: Quantity;
    saleLines: number;
    saleQty: Quantity;
    saleValue: Paise;
    purchaseQty: Quantity;
    purchaseValue: Paise;
  };
  /** What the stock was worth at the end of a financial year, until a record changes that. */
  closingStocks: { date: Day; worth: Paise };
  lots: Lot & { source: number; recordId: string; date: Day };
  lotReturns: LotReturn & { source: number; position: number; date: Day };
}
