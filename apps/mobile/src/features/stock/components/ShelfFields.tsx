import { type Control, useWatch } from 'react-hook-form';

import { Card, FigureRow, type Option, Pair, SelectField } from '@/components';
import { NewBatchFields } from '@/features/items/components/NewBatchFields';
import { useText } from '@/providers/text';
import { expiryText, stockText } from '@bahi/core/items';
import {
  type ItemStock,
  NEW_BATCH,
  qtyAt,
  type StockChange,
  type StockChangeValues,
} from '@bahi/core/stock';

import type { Translate } from '@bahi/i18n';
import type { ReactNode } from 'react';

interface ShelfFieldsProps {
  control: Control<StockChangeValues, unknown, StockChange>;
  kind: StockChange['kind'];
  stock: ItemStock;
}

function batchOptions(
  { item, batches, shelves }: ItemStock,
  t: Translate,
): Option<string | null>[] {
  const holdsStock = (id: string | null): boolean => shelves.some((shelf) => shelf.batchId === id);
  const options: Option<string | null>[] = batches
    .filter((batch) => holdsStock(batch.id))
    .map(({ id, code, expiry }) => ({
      value: id,
      label: code,
      hint: expiry ? t('stock.expires', { expiry: expiryText(expiry) }) : undefined,
    }));

  if (!item.batchTracked || holdsStock(null))
    options.push({ value: null, label: t('stock.noBatch') });
  if (item.batchTracked) options.push({ value: NEW_BATCH, label: t('stock.newBatch') });
  return options;
}

/** Says which godown and batch are meant, where there is a choice, and shows what they hold. */
export function ShelfFields({ control, kind, stock }: ShelfFieldsProps): ReactNode {
  const t = useText();
  const [godownId, batchId] = useWatch({ control, name: ['godownId', 'batchId'] });
  const batches = batchOptions(stock, t);
  const godowns = stock.godowns.map(({ id, name, qty, archived }) => ({
    value: id,
    label: name,
    hint: stockText(stock.item, qty),
    archived,
  }));
  const onShelf = stockText(stock.item, qtyAt(stock.shelves, { godownId, batchId }));

  return (
    <>
      {godowns.length > 1 && (
        <Pair>
          <SelectField
            control={control}
            name="godownId"
            label={t(kind === 'transfer' ? 'common.from' : 'stock.godowns.one')}
            options={godowns}
          />
          {kind === 'transfer' && (
            <SelectField
              control={control}
              name="toGodownId"
              label={t('common.to')}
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
