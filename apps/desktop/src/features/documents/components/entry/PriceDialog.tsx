import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormDialog, MoneyField, ToggleField } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import { namePrice, priceFormSchema, priceFormValues } from '@bahi/core/counter';
import { priceUnit } from '@bahi/core/items';
import { unitLabel } from '@bahi/i18n';

import type { Saved } from '@bahi/core/books';
import type { Item } from '@bahi/core/records';
import type { ReactNode } from 'react';

interface PriceDialogProps {
  item: Saved<Item>;
  chargesGst: boolean;
  onPriced: (item: Saved<Item>) => void;
  onClose: () => void;
}

/** Asks the price of an item that has none. */
export function PriceDialog({ item, chargesGst, onPriced, onClose }: PriceDialogProps): ReactNode {
  const t = useText();
  const isOwner = useIsOwner();
  const savePrice = useBooksAction(namePrice);
  const form = useForm({
    resolver: zodResolver(priceFormSchema),
    defaultValues: priceFormValues(item),
  });

  return (
    <FormDialog
      title={item.name}
      size="sm"
      form={form}
      saveLabel={t('counter.picker.addToBill')}
      onSave={(price) => savePrice(item, price)}
      onSaved={onPriced}
      onClose={onClose}
    >
      <MoneyField
        data-autofocus
        control={form.control}
        name="salePrice"
        label={t('counter.picker.pricePer', { unit: unitLabel(t, priceUnit(item).unit) })}
        description={t(isOwner ? 'counter.picker.priceRemembered' : 'counter.picker.priceOnce')}
        onFocus={({ target }) => target.select()}
      />
      {chargesGst && (
        <ToggleField
          control={form.control}
          name="taxIncluded"
          label={t('items.fields.taxIncluded')}
        />
      )}
    </FormDialog>
  );
}
