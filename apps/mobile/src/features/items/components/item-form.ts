import type { ItemEntry, ItemFormValues } from '@bahi/core/items';
import type { Control } from 'react-hook-form';

/** What each part of an item's form is handed. */
export interface ItemFormProps {
  control: Control<ItemFormValues, unknown, ItemEntry>;
}
