import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, useWatch } from 'react-hook-form';

import {
  confirm,
  DateField,
  FieldRow,
  FigureRow,
  FormDialog,
  MoneyField,
  SelectField,
  TextField,
} from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import { stockLabel, unitsOf } from '@bahi/core/items';
import { WRITE_OFF_REASONS } from '@bahi/core/records';
import {
  batchOptions,
  changeStock,
  type ItemStock,
  NEW_BATCH,
  overdrawsShelf,
  qtyAt,
  type StockChange,
  stockChangeSchema,
  stockChangeValues,
  type StockChangeValues,
} from '@bahi/core/stock';
import { unitLabel } from '@bahi/i18n';

import { QuantityField } from './QuantityField';

import type { ReactNode } from 'react';

interface Changing {
  kind: StockChange['kind'];
  stock: ItemStock;
}

/** Says which godown and batch are meant, where there is a choice, and shows what they hold. */
function ShelfFields({
  control,
  kind,
  stock,
}: Changing & { control: Control<StockChangeValues, unknown, StockChange> }): ReactNode {
  const t = useText();
  const [godownId, batchId] = useWatch({ control, name: ['godownId', 'batchId'] });
  const godowns = stock.godowns.map(({ id, name, archived }) => ({
    value: id,
    label: name,
    archived,
  }));
  const batches = batchOptions(stock, t);

  return (
    <>
      <FieldRow>
        {godowns.length > 1 && (
          <SelectField
            control={control}
            name="godownId"
            label={t(kind === 'transfer' ? 'stock.godowns.from' : 'stock.godowns.one')}
            options={godowns}
          />
        )}
        {kind === 'transfer' && (
          <SelectField
            control={control}
            name="toGodownId"
            label={t('stock.godowns.to')}
            options={godowns.filter((godown) => !godown.archived)}
          />
        )}
        {batches.length > 1 && (
          <SelectField
            control={control}
            name="batchId"
            label={t('stock.batch')}
            options={batches}
          />
        )}
      </FieldRow>
      {batchId === NEW_BATCH ? (
        <FieldRow>
          <TextField control={control} name="batchCode" label={t('items.fields.batch')} />
          <TextField
            control={control}
            name="expiry"
            label={t('items.fields.expiry')}
            description={t('items.hints.expiry')}
          />
        </FieldRow>
      ) : (
        <FigureRow
          label={t('stock.inBooks')}
          value={stockLabel(t, stock.item, qtyAt(stock.shelves, { godownId, batchId }))}
        />
      )}
    </>
  );
}

export function ChangeStockDialog({
  kind,
  stock,
  onClose,
}: Changing & { onClose: () => void }): ReactNode {
  const t = useText();
  const save = useBooksAction(changeStock);
  const form = useForm({
    resolver: zodResolver(stockChangeSchema(kind, stock)),
    defaultValues: stockChangeValues(kind, stock, useToday()),
  });
  const { control } = form;
  const unit = useWatch({ control, name: 'unit' });
  const units = unitsOf(stock.item).map((each) => ({
    value: each.unit,
    label: unitLabel(t, each.unit),
  }));

  async function confirmIfShort(change: StockChange): Promise<boolean> {
    if (!overdrawsShelf(stock, change)) return true;
    return confirm({
      title: t('stock.belowZero.title'),
      message: t('stock.belowZero.message'),
      confirmLabel: t('stock.belowZero.confirm'),
    });
  }

  return (
    <FormDialog
      title={`${t(`stock.actions.${kind}`)} · ${stock.item.name}`}
      size={800}
      form={form}
      beforeSave={confirmIfShort}
      onSave={save}
      onClose={onClose}
    >
      <ShelfFields control={control} kind={kind} stock={stock} />
      <FieldRow>
        <QuantityField
          control={control}
          name="qty"
          label={t(kind === 'count' ? 'stock.counted' : 'common.quantity')}
          unit={unit}
          data-autofocus
        />
        {units.length > 1 && (
          <SelectField
            control={control}
            name="unit"
            label={t('items.fields.unit')}
            options={units}
          />
        )}
        {kind === 'writeOff' && (
          <SelectField
            control={control}
            name="reason"
            label={t('stock.reason')}
            options={WRITE_OFF_REASONS.map((value) => ({
              value,
              label: t(`stock.reasons.${value}`),
            }))}
          />
        )}
        {kind !== 'count' && <DateField control={control} name="date" label={t('common.date')} />}
      </FieldRow>
      {kind === 'opening' ? (
        <MoneyField
          control={control}
          name="cost"
          label={t('stock.cost')}
          description={t('stock.costHint')}
        />
      ) : (
        <TextField control={control} name="note" label={t('common.note')} />
      )}
    </FormDialog>
  );
}
