import { ownDate, recordRules } from '../rules';
import { batchSchema } from './batch';
import { godownSchema } from './godown';
import { itemSchema } from './item';
import { manufactureSchema, postManufacture } from './manufacture';
import { openingStockSchema, postOpeningStock } from './opening-stock';
import { recipeSchema } from './recipe';
import { postStockAdjustment, stockAdjustmentSchema } from './stock-adjustment';
import { postStockTransfer, stockTransferSchema } from './stock-transfer';

export * from './batch';
export * from './godown';
export * from './item';
export * from './manufacture';
export * from './opening-stock';
export * from './recipe';
export * from './stock-adjustment';
export * from './stock-transfer';

export const STOCK_RECORDS = {
  item: recordRules({ schema: itemSchema, permanent: true }),
  godown: recordRules({ schema: godownSchema, permanent: true }),
  batch: recordRules({ schema: batchSchema, permanent: true }),
  recipe: recordRules({ schema: recipeSchema }),
  openingStock: recordRules({
    schema: openingStockSchema,
    dateOf: ownDate,
    post: postOpeningStock,
  }),
  stockAdjustment: recordRules({
    schema: stockAdjustmentSchema,
    dateOf: ownDate,
    post: postStockAdjustment,
  }),
  stockTransfer: recordRules({
    schema: stockTransferSchema,
    dateOf: ownDate,
    post: postStockTransfer,
  }),
  manufacture: recordRules({ schema: manufactureSchema, dateOf: ownDate, post: postManufacture }),
};
