import { Autocomplete, Box, Divider, SimpleGrid } from '@mantine/core';
import { type Control, useWatch } from 'react-hook-form';

import {
  FieldRow,
  MoneyField,
  SegmentsField,
  SelectField,
  TextField,
  ToggleField,
  useField,
} from '@/components';
import { useText } from '@/providers/text';
import { GST_RATE_OPTIONS } from '@bahi/core/gst';
import {
  type ItemEntry,
  type ItemFormValues,
  type ItemToEdit,
  ZERO_TREATMENTS,
} from '@bahi/core/items';
import { unitLabel, unitOptions } from '@bahi/i18n';

import { QuantityField } from './QuantityField';

import type { KeyboardEvent, PropsWithChildren, ReactNode } from 'react';

type ItemFieldsProps = ItemToEdit & { control: Control<ItemFormValues, unknown, ItemEntry> };

function Quarters({ children }: PropsWithChildren): ReactNode {
  return (
    <SimpleGrid cols={4} spacing="sm">
      {children}
    </SimpleGrid>
  );
}

function Half({ children }: PropsWithChildren): ReactNode {
  return <Box style={{ gridColumn: 'span 2' }}>{children}</Box>;
}

/** A scanner ends with Enter, which must not save a form that is half filled in. */
function ignoreEnter(event: KeyboardEvent): void {
  if (event.key === 'Enter') event.preventDefault();
}

function Naming({ control, categories }: ItemFieldsProps): ReactNode {
  const t = useText();
  const category = useField({ control, name: 'category' });
  const kinds = [
    { value: true, label: t('items.goods') },
    { value: false, label: t('items.service') },
  ];

  return (
    <Quarters>
      <Half>
        <TextField control={control} name="name" label={t('items.fields.name')} data-autofocus />
      </Half>
      <Autocomplete
        {...category}
        value={String(category.value)}
        label={t('items.fields.category')}
        data={categories}
        openOnFocus={false}
      />
      <SegmentsField
        control={control}
        name="stocked"
        label={t('items.fields.kind')}
        options={kinds}
      />
    </Quarters>
  );
}

function Prices({ control, business }: ItemFieldsProps): ReactNode {
  const t = useText();
  const gstRate = useWatch({ control, name: 'gstRate' });
  const chargesGst = business.scheme === 'regular';

  return (
    <>
      <Quarters>
        <MoneyField control={control} name="salePrice" label={t('items.fields.salePrice')} />
        <MoneyField
          control={control}
          name="purchasePrice"
          label={t('items.fields.purchasePrice')}
          description={chargesGst && t('items.hints.purchasePrice')}
        />
        <MoneyField control={control} name="mrp" label={t('items.fields.mrp')} />
        <SelectField
          control={control}
          name="gstRate"
          label={t('items.fields.gstRate')}
          options={GST_RATE_OPTIONS}
        />
        <Half>
          <TextField
            control={control}
            name="barcode"
            label={t('items.fields.barcode')}
            onKeyDown={ignoreEnter}
          />
        </Half>
        <TextField control={control} name="hsn" label={t('items.fields.hsn')} />
        {chargesGst && gstRate === 0 && (
          <SelectField
            control={control}
            name="zeroTreatment"
            label={t('items.fields.zeroTreatment')}
            options={ZERO_TREATMENTS.map((value) => ({
              value,
              label: t(`items.treatments.${value}`),
            }))}
          />
        )}
      </Quarters>
      {chargesGst && (
        <FieldRow>
          <ToggleField control={control} name="taxIncluded" label={t('items.fields.taxIncluded')} />
          <ToggleField
            control={control}
            name="apparel"
            label={t('items.fields.apparel')}
            description={t('items.hints.apparel')}
          />
        </FieldRow>
      )}
    </>
  );
}

function Units({ control }: ItemFieldsProps): ReactNode {
  const t = useText();
  const [unit, altUnit] = useWatch({ control, name: ['unit', 'altUnit'] });
  const pricedPer = [
    { value: false, label: unitLabel(t, unit) },
    { value: true, label: unitLabel(t, altUnit) },
  ];

  return (
    <Quarters>
      <SelectField
        control={control}
        name="unit"
        label={t('items.fields.unit')}
        options={unitOptions(t, unit)}
      />
      <SelectField
        control={control}
        name="altUnit"
        label={t('items.fields.altUnit')}
        options={[{ value: '', label: t('items.none') }, ...unitOptions(t, altUnit)]}
      />
      {altUnit !== '' && (
        <>
          <QuantityField
            control={control}
            name="altFactor"
            label={t('items.fields.altFactor', { unit: unitLabel(t, altUnit) })}
            unit={unit}
          />
          <SegmentsField
            control={control}
            name="pricedPerAltUnit"
            label={t('items.fields.pricedPer')}
            options={pricedPer}
          />
        </>
      )}
    </Quarters>
  );
}

function Stock({ control, moved }: ItemFieldsProps): ReactNode {
  const t = useText();
  const {
    stocked,
    unit = '',
    altUnit,
    pricedPerAltUnit,
    batchTracked,
    openingQty,
  } = useWatch({ control });
  if (!stocked) return null;

  return (
    <>
      <ToggleField control={control} name="batchTracked" label={t('items.fields.batchTracked')} />
      <Quarters>
        <QuantityField
          control={control}
          name="reorderLevel"
          label={t('items.fields.reorderLevel')}
          description={t('items.hints.reorderLevel')}
          unit={unit}
        />
        {!moved && (
          <QuantityField
            control={control}
            name="openingQty"
            label={t('items.fields.opening')}
            description={t('items.hints.opening')}
            unit={(pricedPerAltUnit && altUnit) || unit}
          />
        )}
        {!moved && batchTracked && openingQty !== '' && (
          <>
            <TextField control={control} name="openingBatch" label={t('items.fields.batch')} />
            <TextField
              control={control}
              name="openingExpiry"
              label={t('items.fields.expiry')}
              description={t('items.hints.expiry')}
            />
          </>
        )}
      </Quarters>
    </>
  );
}

export function ItemFields(props: ItemFieldsProps): ReactNode {
  return (
    <>
      <Naming {...props} />
      <Prices {...props} />
      <Divider color="var(--divider)" />
      <Units {...props} />
      <Stock {...props} />
    </>
  );
}
