import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button, FormSheet, Pair, TextField, ToggleField } from '@/components';
import { GstRateField } from '@/features/items/components/GstRateField';
import { UnitField } from '@/features/items/components/UnitField';
import { useBusiness } from '@/providers/business';
import { useBooksAction } from '@/providers/queries';
import { useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import {
  type ItemEntry,
  itemFormSchema,
  mustChooseGstRate,
  newItemFormValues,
  saveItem,
} from '@bahi/core/items';
import { type Business, type Item, itemSchema } from '@bahi/core/records';

import { GiveBarcodeSheet } from './GiveBarcodeSheet';

import type { Saved } from '@bahi/core/books';

interface NewItemSheetProps {
  name?: string;
  barcode?: string;
  onAdded: (item: Saved<Item>) => unknown;
  /** Takes what a biller describes, who may sell it but can save no item. */
  onUnlisted?: (item: Item) => unknown;
  onClose: () => void;
}

/** What is not saved cannot be asked for its price later. */
const pricedItemSchema = itemFormSchema.refine((item) => item.salePrice !== null, {
  path: ['salePrice'],
  error: 'common.required',
});

function NewItemForm({
  business,
  name = '',
  barcode = '',
  onAdded,
  onUnlisted,
  onClose,
}: NewItemSheetProps & { business: Business }): ReactNode {
  const t = useText();
  const isOwner = useIsOwner();
  const save = useBooksAction(saveItem);
  const [isListed, setIsListed] = useState(false);
  const takeUnlisted = isOwner ? undefined : onUnlisted;
  const form = useForm({
    resolver: zodResolver(takeUnlisted ? pricedItemSchema : itemFormSchema),
    defaultValues: newItemFormValues(business, { name, barcode, taxIncluded: true }),
  });
  const { control } = form;

  /** Closes first, since the item may open a sheet of its own. */
  async function finish(item: Saved<Item>): Promise<void> {
    onClose();
    await onAdded(item);
  }

  async function add(item: ItemEntry): Promise<void> {
    if (takeUnlisted) await takeUnlisted(itemSchema.parse(item));
    else await finish(await save(item));
  }

  if (isListed) {
    return (
      <GiveBarcodeSheet barcode={barcode} onGiven={finish} onClose={() => setIsListed(false)} />
    );
  }

  return (
    <FormSheet
      title={t('counter.picker.newItem')}
      form={form}
      doneLabel={t('counter.picker.addToBill')}
      onDone={add}
      onClose={onClose}
    >
      {isOwner && barcode !== '' && (
        <Button
          variant="tinted"
          icon="search"
          label={t('counter.scan.giveToItem')}
          onPress={() => setIsListed(true)}
        />
      )}
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('items.fields.name')}
        autoFocus={name === ''}
      />
      <Pair>
        <TextField
          control={control}
          name="salePrice"
          kind="money"
          label={t('items.fields.salePrice')}
          autoFocus={name !== ''}
        />
        <UnitField control={control} />
      </Pair>
      {mustChooseGstRate(business.scheme) && <GstRateField control={control} />}
      {business.scheme === 'regular' && (
        <ToggleField control={control} name="taxIncluded" label={t('items.fields.taxIncluded')} />
      )}
    </FormSheet>
  );
}

/** Adds an item without leaving the bill, and closes itself. */
export function NewItemSheet(props: NewItemSheetProps): ReactNode {
  const business = useBusiness().data;
  return business && <NewItemForm business={business} {...props} />;
}
