import { type ReactNode, useState } from 'react';

import { Sheet } from '@/components';
import { useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import { nameOrBarcode } from '@bahi/core/counter';

import { ItemList, type ItemListProps } from './ItemList';
import { NewItemSheet } from './NewItemSheet';

import type { Saved } from '@bahi/core/books';
import type { Item } from '@bahi/core/records';

interface ItemPickerProps extends Omit<ItemListProps, 'onAddNew'> {
  onClose: () => void;
}

/** Picks an item or adds a new one, and closes itself. */
export function ItemPicker({ price, onPick, onClose }: ItemPickerProps): ReactNode {
  const t = useText();
  const isOwner = useIsOwner();
  const [adding, setAdding] = useState<string | null>(null);

  function pick(item: Saved<Item>): unknown {
    onClose();
    return onPick(item);
  }

  return (
    <>
      <Sheet title={t('counter.picker.title')} onClose={onClose} scroll={false}>
        <ItemList price={price} onPick={pick} onAddNew={isOwner ? setAdding : undefined} />
      </Sheet>
      {adding !== null && (
        <NewItemSheet {...nameOrBarcode(adding)} onAdded={pick} onClose={() => setAdding(null)} />
      )}
    </>
  );
}
