import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormDialog, LoadedDialog } from '@/components';
import { useBooksAction, useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import { nameOrBarcode } from '@bahi/core/counter';
import {
  getItemToEdit,
  itemFormSchema,
  itemFormValues,
  type ItemToEdit,
  newItemFormValues,
  saveItem,
} from '@bahi/core/items';

import { ItemFields } from './ItemFields';

import type { Saved } from '@bahi/core/books';
import type { Item } from '@bahi/core/records';
import type { ReactNode } from 'react';

interface ItemFormProps {
  /** Becomes a new item's name or barcode. */
  searched?: string;
  /** A scanned code, which may have letters. */
  barcode?: string;
  onSaved?: (item: Saved<Item>) => unknown;
  onClose: () => void;
}

function ItemForm({
  start,
  searched = '',
  barcode,
  ...dialog
}: ItemFormProps & { start: ItemToEdit }): ReactNode {
  const t = useText();
  const save = useBooksAction(saveItem);
  const { item, business } = start;
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: item
      ? itemFormValues(item)
      : newItemFormValues(business, barcode ? { barcode } : nameOrBarcode(searched)),
  });

  return (
    <FormDialog
      {...dialog}
      title={t(item ? 'items.edit' : 'items.add')}
      size={860}
      form={form}
      onSave={(entry) => save(entry, item?.id)}
    >
      <ItemFields {...start} control={form.control} />
    </FormDialog>
  );
}

/** Without an id, the item is new. */
export function ItemDialog({ id, ...props }: ItemFormProps & { id?: string }): ReactNode {
  const query = useBooksQuery(['itemToEdit', id], (books) => getItemToEdit(books, id));
  return (
    <LoadedDialog query={query} onClose={props.onClose}>
      {(start) => <ItemForm {...props} start={start} />}
    </LoadedDialog>
  );
}
