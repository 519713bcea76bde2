import {
  FigureRow,
  FormSheet,
  Pair,
  Select,
  SelectField,
  Text,
  TextField,
  ToggleField,
} from '@/components';
import { useText } from '@/providers/text';
import {
  asksForBatch,
  type Bill,
  lastRateText,
  lineAmount,
  type NewLine,
  rateUnit,
  taxSplitOf,
} from '@bahi/core/documents';
import { GST_RATE_OPTIONS } from '@bahi/core/gst';
import { formatMoney } from '@bahi/core/money';
import { unitLabel, unitOptions } from '@bahi/i18n';

import { BatchFields } from './BatchFields';
import { GodownField } from './GodownField';
import { QuantityField, UnitSwitch } from './QuantityFields';
import { useLastRates } from '../../hooks/useEditorQueries';
import { useLineForm } from '../../hooks/useLineForm';

import type { Saved } from '@bahi/core/books';
import type { Item } from '@bahi/core/records';
import type { ReactNode } from 'react';

interface LineSheetProps {
  bill: Bill;
  line: NewLine;
  /** Null for something that is not in the item list. */
  item: Saved<Item> | null;
  onDone: (line: NewLine) => void;
  onRemove?: () => void;
  onClose: () => void;
}

export function LineSheet({ bill, line: opened, item, ...sheet }: LineSheetProps): ReactNode {
  const t = useText();
  const lineForm = useLineForm(opened, { needsBatch: !!item && asksForBatch(bill, item) });
  const { form, line, typed, rework } = lineForm;
  const { control } = form;
  const lastRate = useLastRates(bill, [line])?.get(line.itemId ?? '');
  const isTaxed = taxSplitOf(bill) !== 'none';
  const amount = typed ? formatMoney(lineAmount(typed)) : '–';

  return (
    <FormSheet
      {...sheet}
      form={form}
      title={line.name || t('documents.editor.unlisted')}
      summary={<FigureRow strong label={t('common.amount')} value={amount} />}
    >
      {!item && (
        <TextField
          control={control}
          name="name"
          label={t('common.name')}
          hint={t('documents.editor.unlistedHint')}
          autoFocus={line.name === ''}
        />
      )}
      <UnitSwitch {...lineForm} item={item} />
      <Pair>
        <QuantityField {...lineForm} />
        <TextField
          control={control}
          name="rate"
          kind="money"
          label={
            item
              ? t('documents.line.ratePer', { unit: unitLabel(t, rateUnit(line).unit) })
              : t('documents.line.rate')
          }
        />
      </Pair>
      {lastRate && (
        <Text variant="small" tone="secondary">
          {lastRateText(t, lastRate)}
        </Text>
      )}
      {item?.batchTracked && <BatchFields {...lineForm} bill={bill} item={item} />}
      {item && bill.kind === 'purchaseBill' && (
        <TextField control={control} name="mrp" kind="money" label={t('items.fields.mrp')} />
      )}
      <Pair>
        <TextField
          control={control}
          name="discount"
          kind="percent"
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
      </Pair>
      {isTaxed && (
        <ToggleField control={control} name="taxIncluded" label={t('documents.line.taxIncluded')} />
      )}
      {!item && (
        <Pair>
          <Select
            label={t('items.fields.unit')}
            options={unitOptions(t, line.unit)}
            value={line.unit}
            onChange={(unit) => rework((line) => ({ ...line, unit }))}
          />
          {bill.shop.gstin !== '' && (
            <TextField control={control} name="hsn" kind="digits" label={t('items.fields.hsn')} />
          )}
        </Pair>
      )}
      {line.godownId !== null && <GodownField control={control} name="godownId" />}
      <TextField
        control={control}
        name="note"
        label={t('common.note')}
        placeholder={t('documents.line.noteHint')}
      />
    </FormSheet>
  );
}
