import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  Button,
  ChipsField,
  FormScreen,
  LoadedScreen,
  Pair,
  Section,
  showError,
  TextField,
  ToggleField,
} from '@/components';
import { useAlertPermission } from '@/features/stock/hooks/useAlertPermission';
import { useEditedId } from '@/navigation/useRouteId';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import {
  type ItemEntry,
  itemFormSchema,
  itemFormValues,
  mustChooseGstRate,
  type ItemToEdit,
  newItemFormValues,
  saveItem,
} from '@bahi/core/items';
import { unitLabel } from '@bahi/i18n';

import { FindingFields } from '../components/FindingFields';
import { GstRateField } from '../components/GstRateField';
import { SecondUnitFields } from '../components/SecondUnitFields';
import { BatchFields, StockFields } from '../components/StockFields';
import { TaxDetailFields } from '../components/TaxDetailFields';
import { UnitField } from '../components/UnitField';
import { useItemToEdit } from '../hooks/useItems';

function ItemForm({ item, moved, business, categories }: ItemToEdit): ReactNode {
  const t = useText();
  const saveEntry = useBooksAction(saveItem);
  const alertPermission = useAlertPermission();
  const [showsMore, setShowsMore] = useState(item !== null);
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: item ? itemFormValues(item) : newItemFormValues(business),
  });
  const { control } = form;
  const [stocked, altUnit, perAltUnit] = useWatch({
    control,
    name: ['stocked', 'altUnit', 'pricedPerAltUnit'],
  });
  const perPack = t('counter.picker.pricePer', { unit: unitLabel(t, altUnit) });
  const chargesGst = business.scheme === 'regular';
  const needsRate = mustChooseGstRate(business.scheme);
  const kinds = [
    { value: true, label: t('items.goods') },
    { value: false, label: t('items.service') },
  ];

  async function save(entry: ItemEntry): Promise<void> {
    const saved = await saveEntry(entry, item?.id);
    // Whoever sets a reorder level has just asked to be alerted.
    if (saved.reorderLevel !== null) alertPermission.askOnce().catch(showError);
  }

  return (
    <FormScreen title={t(item ? 'items.edit' : 'items.add')} form={form} onSave={save}>
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('items.fields.name')}
        autoFocus={!item}
      />
      <ChipsField control={control} name="stocked" label={t('items.fields.kind')} options={kinds} />
      <Pair>
        <TextField
          control={control}
          name="salePrice"
          kind="money"
          label={t('items.fields.salePrice')}
          hint={perAltUnit && altUnit !== '' ? perPack : undefined}
        />
        <UnitField control={control} />
      </Pair>
      <Pair>
        <TextField
          control={control}
          name="purchasePrice"
          kind="money"
          label={t('items.fields.purchasePrice')}
          hint={chargesGst ? t('items.hints.purchasePrice') : undefined}
        />
        {needsRate && <GstRateField control={control} />}
      </Pair>
      {chargesGst && (
        <ToggleField control={control} name="taxIncluded" label={t('items.fields.taxIncluded')} />
      )}
      {stocked && <StockFields control={control} takesOpening={!moved} />}

      {showsMore ? (
        <Section title={t('common.moreDetails')}>
          <Pair>
            <TextField control={control} name="mrp" kind="money" label={t('items.fields.mrp')} />
            <TextField control={control} name="hsn" kind="digits" label={t('items.fields.hsn')} />
          </Pair>
          <FindingFields form={form} categories={categories} />
          <SecondUnitFields control={control} />
          {stocked && <BatchFields control={control} takesOpening={!moved} />}
          {chargesGst && <TaxDetailFields control={control} />}
          {/* An unregistered shop still pays GST on purchases. */}
          {!needsRate && <GstRateField control={control} />}
        </Section>
      ) : (
        <Button
          variant="plain"
          icon="chevron-down"
          label={t('common.moreDetails')}
          onPress={() => setShowsMore(true)}
        />
      )}
    </FormScreen>
  );
}

export function ItemFormScreen(): ReactNode {
  const id = useEditedId();
  return (
    <LoadedScreen query={useItemToEdit(id)}>{(loaded) => <ItemForm {...loaded} />}</LoadedScreen>
  );
}
