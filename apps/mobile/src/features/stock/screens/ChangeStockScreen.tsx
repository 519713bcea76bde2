import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { ChipsField, DateField, FormScreen, LoadedScreen, TextField } from '@/components';
import { QuantityField } from '@/features/items/components/QuantityField';
import { useBooksAction } from '@/providers/queries';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import { unitsOf } from '@bahi/core/items';
import { WRITE_OFF_REASONS } from '@bahi/core/records';
import {
  changeStock,
  type ItemStock,
  NEW_BATCH,
  overdrawsShelf,
  STOCK_CHANGES,
  type StockChange,
  stockChangeSchema,
  stockChangeValues,
} from '@bahi/core/stock';
import { unitLabel } from '@bahi/i18n';

import { ShelfFields } from '../components/ShelfFields';
import { useConfirmBelowZero } from '../hooks/useConfirmBelowZero';
import { useItemStock } from '../hooks/useStock';

import type { ReactNode } from 'react';

const params = z.object({
  itemId: z.string().catch(''),
  kind: z.enum(STOCK_CHANGES).catch('count'),
});

function ChangeForm({ kind, stock }: { kind: StockChange['kind']; stock: ItemStock }): ReactNode {
  const t = useText();
  const save = useBooksAction(changeStock);
  const confirmBelowZero = useConfirmBelowZero();
  const defaultValues = stockChangeValues(kind, stock, useToday());
  const form = useForm({ resolver: zodResolver(stockChangeSchema(kind, stock)), defaultValues });
  const { control } = form;
  const unit = useWatch({ control, name: 'unit' });
  const units = unitsOf(stock.item).map(({ unit }) => ({ value: unit, label: unitLabel(t, unit) }));
  const reasons = WRITE_OFF_REASONS.map((value) => ({ value, label: t(`stock.reasons.${value}`) }));

  return (
    <FormScreen
      title={t(`stock.actions.${kind}`)}
      subtitle={stock.item.name}
      form={form}
      beforeSave={(change) => confirmBelowZero(overdrawsShelf(stock, change))}
      onSave={save}
    >
      <ShelfFields control={control} kind={kind} stock={stock} />
      {kind === 'writeOff' && (
        <ChipsField control={control} name="reason" label={t('stock.reason')} options={reasons} />
      )}
      <QuantityField
        control={control}
        name="qty"
        label={t(kind === 'count' ? 'stock.counted' : 'common.quantity')}
        unit={unit}
        autoFocus={defaultValues.batchId !== NEW_BATCH}
      />
      {units.length > 1 && (
        <ChipsField control={control} name="unit" label={t('items.fields.unit')} options={units} />
      )}
      {kind === 'opening' && (
        <TextField
          control={control}
          name="cost"
          kind="money"
          label={t('stock.cost')}
          hint={t('stock.costHint')}
        />
      )}
      {kind !== 'count' && <DateField control={control} name="date" label={t('common.date')} />}
      {kind !== 'opening' && (
        <TextField
          control={control}
          name="note"
          label={t(kind === 'count' ? 'stock.reason' : 'common.note')}
        />
      )}
    </FormScreen>
  );
}

export function ChangeStockScreen(): ReactNode {
  const { itemId, kind } = params.parse(useLocalSearchParams());
  return (
    <LoadedScreen query={useItemStock(itemId)}>
      {(stock) => <ChangeForm kind={kind} stock={stock} />}
    </LoadedScreen>
  );
}
