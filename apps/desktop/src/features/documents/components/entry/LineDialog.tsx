import { FieldRow, MoneyField, Select, SelectField, TextField, ToggleField } from '@/components';
import { useText } from '@/providers/text';
import {
  asksForBatch,
  type Bill,
  inUnit,
  type NewLine,
  rateUnit,
  taxSplitOf,
  withChangedLine,
  withLine,
  withReturnLine,
} from '@bahi/core/documents';
import { GST_RATE_OPTIONS } from '@bahi/core/gst';
import { unitsOf } from '@bahi/core/items';
import { baseQuantity, type Item } from '@bahi/core/records';
import { unitLabel, unitOptions } from '@bahi/i18n';

import { BatchFields } from './BatchFields';
import { type BillDialogProps, EntryDialog } from './EntryDialog';
import { useGodownOptions } from '../../hooks/useEntryQueries';
import { type LineForm, useLineForm } from '../../hooks/useLineForm';

import type { OpenedLine } from '../../hooks/useOpenLine';
import type { ReactNode } from 'react';

const FIXED = { readOnly: true, variant: 'filled', tabIndex: -1, rightSection: <span /> };

interface FieldsProps extends LineForm {
  bill: Bill;
  item: Item | null;
}

function QuantityFields({ form, line, rework, bill, item }: FieldsProps): ReactNode {
  const t = useText();
  const units = item?.altUnit
    ? unitsOf(item).map(({ unit }) => ({ value: unit, label: unitLabel(t, unit) }))
    : unitOptions(t, line.unit);
  const isUnitFixed = item ? !item.altUnit : !!bill.returnable;

  return (
    <FieldRow>
      <TextField
        data-autofocus
        control={form.control}
        name="qty"
        inputMode="decimal"
        label={t('common.quantity')}
      />
      <Select
        label={t('items.fields.unit')}
        {...(isUnitFixed && FIXED)}
        options={units}
        value={line.unit}
        onChange={(unit) => rework((line) => (item ? inUnit(line, item, unit) : { ...line, unit }))}
      />
    </FieldRow>
  );
}

function PriceFields({ form: { control }, line, bill, item }: FieldsProps): ReactNode {
  const t = useText();
  const unit = unitLabel(t, rateUnit(line).unit);
  const isTaxed = taxSplitOf(bill) !== 'none';

  return (
    <>
      <FieldRow>
        <MoneyField
          control={control}
          name="rate"
          label={item ? t('documents.line.ratePer', { unit }) : t('documents.line.rate')}
        />
        {item && bill.kind === 'purchaseBill' && (
          <MoneyField control={control} name="mrp" label={t('items.fields.mrp')} />
        )}
        <TextField
          control={control}
          name="discount"
          inputMode="decimal"
          rightSection="%"
          label={t('documents.line.discount')}
        />
        {isTaxed && !line.apparel && (
          <SelectField
            control={control}
            name="gstRate"
            label={t('items.fields.gstRate')}
            options={GST_RATE_OPTIONS}
          />
        )}
        {!item && bill.shop.gstin !== '' && (
          <TextField
            control={control}
            name="hsn"
            inputMode="numeric"
            label={t('items.fields.hsn')}
          />
        )}
      </FieldRow>
      {isTaxed && (
        <ToggleField control={control} name="taxIncluded" label={t('documents.line.taxIncluded')} />
      )}
    </>
  );
}

/** All of a line. A return keeps its bill's prices and batch, so those are left out. */
export function LineDialog({
  bill,
  change,
  line,
  item,
  onClose,
}: BillDialogProps & OpenedLine): ReactNode {
  const t = useText();
  const godowns = useGodownOptions();
  const { key } = line;
  const left = bill.returnable?.left.find((each) => each.key === key);
  const lineForm = useLineForm(line, {
    needsBatch: !!item && asksForBatch(bill, item),
    atMost: left && baseQuantity(left),
  });
  const { control } = lineForm.form;

  function withEntered(bill: Bill, entered: NewLine): Bill {
    if (key === undefined) return withLine(bill, entered);
    return left ? withReturnLine(bill, { ...entered, key }) : withChangedLine(bill, key, entered);
  }

  return (
    <EntryDialog
      title={item ? line.name : t('documents.editor.unlisted')}
      form={lineForm.form}
      onDone={(entered) => change((bill) => withEntered(bill, entered))}
      onClose={onClose}
    >
      {!item && !left && (
        <TextField
          data-autofocus
          control={control}
          name="name"
          label={t('common.name')}
          description={t('documents.editor.unlistedHint')}
        />
      )}
      <QuantityFields {...lineForm} bill={bill} item={item} />
      {!left && item?.batchTracked && <BatchFields {...lineForm} bill={bill} item={item} />}
      {!left && <PriceFields {...lineForm} bill={bill} item={item} />}
      <FieldRow>
        {line.godownId !== null && godowns.length > 0 && (
          <SelectField
            control={control}
            name="godownId"
            label={t('documents.line.godown')}
            options={godowns}
          />
        )}
        <TextField
          control={control}
          name="note"
          label={t('common.note')}
          placeholder={t('documents.line.noteHint')}
        />
      </FieldRow>
    </EntryDialog>
  );
}
