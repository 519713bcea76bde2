import { confirm, Sheet, Text } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { layout, space } from '@/theme';
import { updateItem } from '@bahi/core/items';

import { ItemList } from './ItemList';

import type { Saved } from '@bahi/core/books';
import type { Item } from '@bahi/core/records';
import type { ReactNode } from 'react';

interface GiveBarcodeSheetProps {
  barcode: string;
  onGiven: (item: Saved<Item>) => unknown;
  onClose: () => void;
}

/** Puts a barcode on an item that is already listed, such as one from a catalogue. */
export function GiveBarcodeSheet({ barcode, onGiven, onClose }: GiveBarcodeSheetProps): ReactNode {
  const t = useText();
  const update = useBooksAction(updateItem);

  function confirmReplacing(item: Item): Promise<boolean> {
    return confirm({
      title: item.name,
      message: `${t('items.fields.barcode')}: ${item.barcode} → ${barcode}`,
      confirmLabel: t('common.save'),
    });
  }

  async function give(item: Saved<Item>): Promise<void> {
    if (item.barcode !== '' && !(await confirmReplacing(item))) return;
    await onGiven(await update(item.id, { barcode }));
  }

  return (
    <Sheet title={t('counter.picker.title')} onClose={onClose} scroll={false}>
      <Text tone="secondary" style={[layout.gutter, { paddingBottom: space.sm }]}>
        {`${t('items.fields.barcode')}: ${barcode}`}
      </Text>
      <ItemList onPick={give} />
    </Sheet>
  );
}
