import { type Control, useController, useWatch } from 'react-hook-form';

import { Card, FigureRow, Pair, Select, SelectField } from '@/components';
import { NewBatchFields } from '@/features/items/components/NewBatchFields';
import { useText } from '@/providers/text';
import { stockLabel } from '@bahi/core/items';
import {
  batchOptions,
  type ItemStock,
  NEW_BATCH,
  qtyAt,
  type StockChange,
  type StockChangeValues,
} from '@bahi/core/stock';

import type { ReactNode } from 'react';

interface ShelfFieldsProps {
  control: Control<StockChangeValues, unknown, StockChange>;
  kind: StockChange['kind'];
  stock: ItemStock;
}

/** Says which godown and batch are meant, where there is a choice, and shows what they hold. */
export function ShelfFields({ control, kind, stock }: ShelfFieldsProps): ReactNode {
  const t = useText();
  const [godownId, batchId] = useWatch({ control, name: ['godownId', 'batchId'] });
  const from = useController({ control, name: 'godownId' }).field;
  const to = useController({ control, name: 'toGodownId' }).field;
  const batches = batchOptions(stock, t);
  const godowns = stock.godowns.map(({ id, name, qty, archived }) => ({
    value: id,
    label: name,
    hint: stockLabel(t, stock.item, qty),
    archived,
  }));
  const onShelf = stockLabel(t, stock.item, qtyAt(stock.shelves, { godownId, batchId }));

  /** Choosing where the goods were going turns the move around. */
  function chooseGodown(id: string): void {
    from.onChange(id);
    if (id === to.value) to.onChange(godownId);
  }

  return (
    <>
      {godowns.length > 1 && (
        <Pair>
          <Select
            label={t(kind === 'transfer' ? 'stock.godowns.from' : 'stock.godowns.one')}
            options={godowns}
            value={godownId}
            onChange={chooseGodown}
          />
          {kind === 'transfer' && (
            <SelectField
              control={control}
              name="toGodownId"
              label={t('stock.godowns.to')}
              options={godowns.filter((godown) => !godown.archived)}
            />
          )}
        </Pair>
      )}
      {batches.length > 1 && (
        <SelectField control={control} name="batchId" label={t('stock.batch')} options={batches} />
      )}
      {batchId === NEW_BATCH && (
        <NewBatchFields control={control} codeName="batchCode" expiryName="expiry" />
      )}
      {batchId !== NEW_BATCH && kind !== 'opening' && (
        <Card>
          <FigureRow strong label={t('stock.inBooks')} value={onShelf} />
        </Card>
      )}
    </>
  );
}
