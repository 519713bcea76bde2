import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button, Sheet, TextField, ToggleField, usePress } from '@/components';
import { useBusiness } from '@/providers/business';
import { useBooksAction } from '@/providers/queries';
import { useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import { namePrice, priceFormSchema, priceFormValues } from '@bahi/core/counter';
import { priceUnit } from '@bahi/core/items';
import { unitLabel } from '@bahi/i18n';

import type { Saved } from '@bahi/core/books';
import type { Item } from '@bahi/core/records';
import type { ReactNode } from 'react';

interface PriceSheetProps {
  item: Saved<Item>;
  onPriced: (item: Saved<Item>) => unknown;
  onClose: () => void;
}

/** Asks the price of an item that has none, and closes itself. */
export function PriceSheet({ item, onPriced, onClose }: PriceSheetProps): ReactNode {
  const t = useText();
  const isOwner = useIsOwner();
  const chargesGst = useBusiness().data?.scheme === 'regular';
  const savePrice = useBooksAction(namePrice);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(priceFormSchema),
    defaultValues: priceFormValues(item),
  });

  const { press: submit } = usePress(
    handleSubmit(async (price) => {
      const priced = await savePrice(item, price);
      onClose();
      await onPriced(priced);
    }),
  );

  return (
    <Sheet
      title={item.name}
      onClose={onClose}
      footer={<Button label={t('counter.picker.addToBill')} onPress={submit} />}
    >
      <TextField
        control={control}
        name="salePrice"
        kind="money"
        label={t('counter.picker.pricePer', { unit: unitLabel(t, priceUnit(item).unit) })}
        hint={t(isOwner ? 'counter.picker.priceRemembered' : 'counter.picker.priceOnce')}
        autoFocus
        onSubmitEditing={submit}
      />
      {chargesGst && (
        <ToggleField control={control} name="taxIncluded" label={t('items.fields.taxIncluded')} />
      )}
    </Sheet>
  );
}
